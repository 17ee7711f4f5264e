import { HOUR } from '@ronde/rules';
import type { AccountCore, Phone } from '../account/core';
import type { Night } from '../night/night';
import { switchFor } from '../support/holds';
import type { Readable } from '../support/store';
import { createAlertSender, type AlertSender, type AlertsState } from './alert-sender';
import { createDuty, type DutyState } from './duty';
import { startHeartbeat } from './heartbeat';
import { createMonitor, type Monitor, type MonitorState } from './monitor';
import { isUnsent } from './own-alert';

/** An End that stays in the outbox looks like a silent phone, and would wake a supervisor. */
const AWAKE_AFTER_END = 2 * HOUR;

export interface Safety
  extends Pick<Monitor, 'touch' | 'confirmOk'>, Pick<AlertSender, 'sayOk' | 'dismissResolved'> {
  duty: Readable<DutyState>;
  monitor: Readable<MonitorState>;
  alerts: Readable<AlertsState>;
  /** The shift has begun, and the server could not be told. */
  unheardOf: Readable<boolean>;
  raiseSos: () => void;
}

export function createSafety({ services, awake }: Phone, core: AccountCore, night: Night): Safety {
  const sender = createAlertSender(core, night, services.network);
  const duty = createDuty(core, night);
  const raise = (sensorSilent: boolean): void => sender.raise('inactivity', sensorSilent);
  const monitor = createMonitor({ core, services, night, duty, raise });
  const unheardOf = startHeartbeat({ core, services, duty, monitor });

  function mustStayAwake(): boolean {
    const { shiftId, elsewhere } = duty.state.getState();
    if (shiftId && !elsewhere) return true;
    if (sender.state.getState().alerts.some(isUnsent)) return true;
    const endAt = night.state.getState().shifts.at(-1)?.endAt ?? -Infinity;
    const hasPending = core.outbox.state.getState().pending.length > 0;
    return hasPending && core.time.factTime() < endAt + AWAKE_AFTER_END;
  }

  const keepAwake = switchFor(awake.hold);
  const review = (): void => keepAwake(!core.scope.closed && mustStayAwake());
  review();
  for (const store of [duty.state, sender.state, night.state]) store.subscribe(review);
  core.scope.onClose(review);

  return {
    duty: duty.state,
    monitor: monitor.state,
    alerts: sender.state,
    unheardOf,
    touch: monitor.touch,
    confirmOk: monitor.confirmOk,
    sayOk: sender.sayOk,
    dismissResolved: sender.dismissResolved,
    raiseSos() {
      sender.raise('sos');
      monitor.yieldToSos();
    },
  };
}
