import type { Alert, AlertInput } from '@ronde/contract';
import { ALERT_STATES } from '@ronde/rules';
import type { Shelf } from '../support/shelf';

const KEY = 'alerts';
const STAGES = ['unsent', ...ALERT_STATES] as const;

/** An alert as the phone that raised it knows it. */
export interface OwnAlert {
  body: AlertInput;
  /** By `time.now`, while the body's times are by the phone's clock. */
  raisedAt: number;
  stage: (typeof STAGES)[number];
  /** The name of whoever acknowledged it. */
  handledBy: string | null;
  /** Nobody took it up in time. */
  overdue: boolean;
}

/** The server has yet to hear of it, or of its "I'm OK now". */
export function isUnsent({ stage, body }: OwnAlert): boolean {
  return stage === 'unsent' || body.okAt != null;
}

export function awaitsHelp({ stage, body }: OwnAlert): boolean {
  return (stage === 'unsent' || stage === 'open') && body.okAt == null;
}

/** Answers can cross, so an alert never goes back a stage. */
export function withAnswer(alert: OwnAlert, { state, handledByName }: Alert): OwnAlert {
  const isNews = STAGES.indexOf(state) > STAGES.indexOf(alert.stage);
  return isNews ? { ...alert, stage: state, handledBy: handledByName } : alert;
}

export function loadAlerts(storage: Shelf): OwnAlert[] {
  return storage.read<OwnAlert[]>(KEY) ?? [];
}

/** A full disk must not stop an alert from going. */
export function saveAlerts(storage: Shelf, alerts: readonly OwnAlert[]): void {
  storage.tryWrite(KEY, alerts);
}
