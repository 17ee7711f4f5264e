import type { Alert } from '@ronde/contract';
import { isSafetyKind } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useAcknowledge } from '../../features/alerts/queries';
import { useAttempt, type Action } from '../../ui';
import { useCall } from '../use-call';

/** The alert's next move, and a call to its person. */
export function useAlertActions(
  alert: Alert,
  onResolve: () => void,
): { move?: Action; call: ReturnType<typeof useCall> } {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const acknowledge = useAcknowledge(alert.id);
  const call = useCall(alert.userName, alert.drill ? null : alert.userPhone);
  const moves: Partial<Record<Alert['state'], Action>> = {
    open: {
      label: t('alerts.acknowledge'),
      icon: 'hand',
      danger: isSafetyKind(alert.kind),
      loading: acknowledge.isPending,
      onPress: () => attempt(acknowledge.mutateAsync()),
    },
    acknowledged: { label: t('alerts.resolve'), icon: 'check', onPress: onResolve },
  };
  return { move: moves[alert.state], call };
}
