import type { Invite, ListedUser, User } from '@ronde/contract';
import { useTranslation } from 'react-i18next';
import { useApi, useMe, useWrite } from '../../runtime';
import { useAttempt, useConfirm, type Action } from '../../ui';
import { ACCOUNT_QUERIES, canTakeCode } from './use-users';

export type OpenSheet =
  | { kind: 'form'; user?: User }
  | ({ kind: 'invite' } & Invite)
  | { kind: 'code'; user: User }
  | { kind: 'slips' };

/** What an admin can do to an account, as it now stands. */
export function useUserActions(open: (sheet: OpenSheet) => void): (user: ListedUser) => Action[] {
  const { t } = useTranslation();
  const api = useApi();
  const me = useMe().user;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const resend = useWrite((id: string) => api.resendInvite({ params: { id } }), ACCOUNT_QUERIES);
  const setActive = useWrite(
    ({ id, active }: Pick<User, 'id' | 'active'>) =>
      api.updateUser({ params: { id }, body: { active } }),
    ACCOUNT_QUERIES,
  );

  return (user) => {
    const { id, displayName: name, active, joined, email, invitation } = user;

    async function onceConfirmed(
      what: 'signOut' | 'deactivate',
      act: () => Promise<unknown>,
    ): Promise<void> {
      const agreed = await confirm({
        title: t(`employees.${what}.question`, { name }),
        message: t(`employees.${what}.effect`),
        confirmLabel: t(`employees.${what}.label`),
        danger: what === 'deactivate',
      });
      if (agreed) await attempt(act(), t(`employees.${what}.done`, { name }));
    }

    const actions: Action[] = [
      { label: t('common.edit'), icon: 'pencil', onPress: () => open({ kind: 'form', user }) },
    ];
    if (active && !joined && email)
      actions.push({
        label: t(invitation ? 'employees.resend' : 'employees.sendInvite'),
        icon: 'mail',
        onPress: () =>
          attempt(resend.mutateAsync(id).then((invite) => open({ kind: 'invite', ...invite }))),
      });
    if (canTakeCode(user))
      actions.push({
        label: t('employees.giveCode'),
        icon: 'qr-code',
        onPress: () => open({ kind: 'code', user }),
      });
    if (id === me.id) return actions;

    if (active && joined)
      actions.push({
        label: t('employees.signOut.label'),
        icon: 'log-out',
        onPress: () => onceConfirmed('signOut', () => api.signOutUser({ params: { id } })),
      });
    actions.push(
      active
        ? {
            label: t('employees.deactivate.label'),
            icon: 'user-x',
            danger: true,
            onPress: () =>
              onceConfirmed('deactivate', () => setActive.mutateAsync({ id, active: false })),
          }
        : {
            label: t('employees.reactivate'),
            icon: 'user-check',
            onPress: () =>
              attempt(
                setActive.mutateAsync({ id, active: true }),
                t('employees.reactivated', { name }),
              ),
          },
    );
    return actions;
  };
}
