import type { ListedUser } from '@ronde/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, QueryView, Screen } from '../../ui';
import { useAskedToAdd } from '../../widgets/use-asked-to-add';
import { ActivationSheet } from './activation-sheet';
import { EmployeeSheet } from './employee-sheet';
import { EmployeeTable } from './employee-table';
import { InviteSheet } from './invite-sheet';
import { SlipsSheet } from './slips-sheet';
import type { OpenSheet } from './use-user-actions';
import { useUsers } from './use-users';
import { isUndelivered } from './user-status';

export function EmployeesScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useUsers();
  const [sheet, setSheet] = useState<OpenSheet | undefined>(
    useAskedToAdd() ? { kind: 'form' } : undefined,
  );
  const close = (): void => setSheet(undefined);
  return (
    <Screen
      fill
      title={t('navigation.employees')}
      mainAction={{
        label: t('employees.invite'),
        icon: 'user-plus',
        onPress: () => setSheet({ kind: 'form' }),
      }}
      actions={[
        {
          label: t('employees.import'),
          icon: 'upload',
          onPress: () => router.push('/import?kind=staff'),
        },
        {
          label: t('employees.printSlips'),
          icon: 'printer',
          disabled: !users.data,
          onPress: () => setSheet({ kind: 'slips' }),
        },
      ]}
    >
      <QueryView query={users}>
        {(all) => (
          <>
            <UndeliveredBanner users={all.filter(isUndelivered)} />
            <EmployeeTable users={all} open={setSheet} />
          </>
        )}
      </QueryView>
      {sheet?.kind === 'form' && <EmployeeSheet user={sheet.user} onClose={setSheet} />}
      {sheet?.kind === 'invite' && <InviteSheet invite={sheet} onClose={close} />}
      {sheet?.kind === 'code' && <ActivationSheet user={sheet.user} onClose={close} />}
      {sheet?.kind === 'slips' && <SlipsSheet users={users.data ?? []} onClose={close} />}
    </Screen>
  );
}

function UndeliveredBanner({ users }: { users: ListedUser[] }): ReactNode {
  const { t } = useTranslation();
  if (users.length === 0) return null;
  const hasNoMailer = users.some(
    ({ invitation }) => invitation?.by === 'mail' && invitation.state === 'not_set_up',
  );
  return (
    <Banner
      tone="wait"
      icon="mail"
      title={t('employees.undelivered', { count: users.length })}
      message={t(hasNoMailer ? 'employees.noMailerHint' : 'employees.undeliveredHint')}
    />
  );
}
