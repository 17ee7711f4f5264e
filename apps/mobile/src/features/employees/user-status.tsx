import type { Invitation, ListedUser } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Status, type IconName } from '../../ui';
import { useUsers } from './use-users';

const CHANNEL_ICONS: Record<Invitation['by'], IconName> = {
  mail: 'mail',
  sms: 'smartphone',
  hand: 'qr-code',
};

export function isUndelivered({ invitation }: ListedUser): boolean {
  return invitation !== null && ['retrying', 'failed', 'not_set_up'].includes(invitation.state);
}

export function UserStatus({ user }: { user: ListedUser }): ReactNode {
  const { t } = useTranslation();
  const { active, joined, invitation } = user;
  if (!active) return <Status icon="user-x" label={t('vocabulary.deactivated')} />;
  if (joined && (!invitation || invitation.state === 'expired'))
    return <Status tone="good" label={t('employees.joined')} />;
  if (!invitation)
    return <Status tone="wait" icon="circle-dashed" label={t('employees.notInvited')} />;

  const { by, state } = invitation;
  if (state === 'sent')
    return <Status tone="accent" icon={CHANNEL_ICONS[by]} label={t(`employees.sent.${by}`)} />;
  if (state === 'sending') return <Status icon="hourglass" label={t('employees.sending')} />;
  return (
    <Status
      tone="wait"
      label={t(`employees.trouble.${state}`, { channel: t(`employees.channel.${by}`) })}
    />
  );
}

/** Follows a message that was just sent. */
export function LiveStatus({ userId }: { userId: string }): ReactNode {
  const user = useUsers().data?.find(({ id }) => id === userId);
  return user && <UserStatus user={user} />;
}
