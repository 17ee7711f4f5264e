import type { AlertReadiness } from '@ronde/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAttempt, useConfirm, type Action } from '../../ui';
import { useStartDrill } from './queries';

function follow({ id }: { id: string }): void {
  router.push(`/alerts/${id}`);
}

/** Sends a drill and opens it, or opens the one that still waits for an answer. */
export function useDrillAction(readiness?: AlertReadiness): Action | undefined {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const start = useStartDrill();
  if (!readiness) return undefined;

  const { responders, lastDrill } = readiness;
  if (lastDrill?.state === 'open')
    return { label: t('alertRules.drill.follow'), icon: 'siren', onPress: () => follow(lastDrill) };

  const hasSupervisor = responders.some(({ role, joined }) => role === 'supervisor' && joined);
  const question = {
    title: t('alertRules.drill.confirm'),
    message: t(hasSupervisor ? 'alertRules.drill.warning' : 'alertRules.drill.noSupervisor'),
    confirmLabel: t('common.send'),
  };
  return {
    label: t('alertRules.drill.send'),
    icon: 'siren',
    loading: start.isPending,
    async onPress() {
      if (await confirm(question)) await attempt(start.mutateAsync().then(follow));
    },
  };
}
