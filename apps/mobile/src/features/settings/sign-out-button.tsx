import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useClient } from '../../runtime';
import { Button, useAttempt, useConfirm } from '../../ui';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { night } = useAccount();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function signOut(): Promise<void> {
    // A shift left open on a silent phone would page a supervisor.
    if (night.state.getState().activeShift) {
      const agreed = await confirm({
        title: t('settings.onShift'),
        message: t('settings.onShiftHint'),
        confirmLabel: t('settings.endAndSignOut'),
      });
      if (!agreed) return;
      night.endShift();
    }
    client.signOut();
  }

  return (
    <Button large icon="log-out" label={t('settings.signOut')} onPress={() => attempt(signOut())} />
  );
}
