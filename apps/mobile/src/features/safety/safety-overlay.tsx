import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Countdown } from './countdown';
import { OwnAlertTakeover } from './own-alert-takeover';
import { useOwnAlert } from './use-own-alert';

export function SafetyOverlay(): ReactNode {
  const alertAt = useStore(useAccount().safety.monitor, (monitor) => monitor.alertAt);
  const shown = useOwnAlert();
  if (alertAt !== null) return <Countdown alertAt={alertAt} />;
  return shown && !shown.folded && <OwnAlertTakeover {...shown} />;
}
