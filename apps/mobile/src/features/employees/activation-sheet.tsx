import type { ActivationCode, User } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { useAccount, useApi, useMe, useWrite } from '../../runtime';
import { Band, Facts, ListRow, Loading, Sheet, Text, useAttempt } from '../../ui';
import { usePrintSlips } from './use-print-slips';
import { ACCOUNT_QUERIES } from './use-users';
import { LiveStatus } from './user-status';

export function ActivationSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const attempt = useAttempt();
  const print = usePrintSlips();
  const issue = useWrite(
    (bySms: boolean) => api.issueActivationCodes({ body: { userIds: [user.id], bySms } }),
    ACCOUNT_QUERIES,
  );
  const issued = issue.data?.items[0];

  const ways = (
    <View>
      <ListRow
        icon="printer"
        title={t('employees.printSlip')}
        subtitle={t('employees.printSlipHint')}
        onPress={async () => (await print.mutateAsync([user.id])) && onClose()}
      />
      {user.phone !== null && (
        <ListRow
          icon="smartphone"
          title={t('employees.sendSms')}
          subtitle={format.phone(user.phone)}
          onPress={() => attempt(issue.mutateAsync(true))}
        />
      )}
      <ListRow
        icon="eye"
        title={t('employees.showCode')}
        onPress={() => attempt(issue.mutateAsync(false))}
      />
    </View>
  );

  return (
    <Sheet
      title={t('signIn.activationCode')}
      subtitle={user.displayName}
      onClose={onClose}
      mainAction={issued && { label: t('common.done'), onPress: onClose }}
    >
      {issued ? (
        <IssuedCode user={user} issued={issued} />
      ) : (
        <>
          <Text>{t('employees.codeIntro')}</Text>
          {issue.isPending || print.isPending ? <Loading compact /> : ways}
        </>
      )}
    </Sheet>
  );
}

function IssuedCode({ user, issued }: { user: User; issued: ActivationCode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { serverUrl } = useAccount();
  const { slug } = useMe().organisation;
  return (
    <>
      <LiveStatus userId={user.id} />
      <Band>
        <Text selectable variant="title" align="center">
          {issued.code}
        </Text>
      </Band>
      <Facts
        items={[
          { label: t('signIn.employeeCode'), value: user.employeeCode },
          { label: t('navigation.organisation'), value: slug },
          { label: t('signIn.serverAddress'), value: serverUrl },
          { label: t('employees.expires'), value: format.dateTime(issued.expiresAt) },
        ]}
      />
    </>
  );
}
