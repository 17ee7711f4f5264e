import type { Invite } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../runtime';
import { Band, Sheet, Text, useAttempt } from '../../ui';
import { LiveStatus } from './user-status';

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const attempt = useAttempt();
  const { user, inviteUrl } = invite;
  return (
    <Sheet
      title={t('employees.invitationFor', { name: user.displayName })}
      subtitle={user.email ?? undefined}
      onClose={onClose}
      mainAction={{ label: t('common.done'), onPress: onClose }}
      otherAction={{
        label: t('employees.copyLink'),
        icon: 'copy',
        onPress: () => attempt(clipboard.copy(inviteUrl), t('common.copied')),
      }}
    >
      <LiveStatus userId={user.id} />
      <Text>{t('employees.linkHint')}</Text>
      <Band>
        <Text selectable variant="caption">
          {inviteUrl}
        </Text>
      </Band>
    </Sheet>
  );
}
