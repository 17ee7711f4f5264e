import type { Reach } from '@ronde/contract';
import type { AlertKind, AlertState, ProtectionState } from '@ronde/rules';

export interface AlertRow {
  id: string;
  orgId: string;
  userId: string;
  kind: AlertKind;
  drill: boolean;
  state: AlertState;
  raisedAt: number;
  receivedAt: number;
  shiftId: string | null;
  /** Set for lateness, and unique with `kind`: once per rule per assignment. */
  assignmentId: string | null;
  lastRoomId: string | null;
  lastRoomAt: number | null;
  nextRoomId: string | null;
  sensorSilent: boolean;
  /** Set for `no_contact`, and unique with `shiftId`: one alert for one silence. */
  silentSince: number | null;
  contactRenewedAt: number | null;
  okAt: number | null;
  handledBy: string | null;
  acknowledgedAt: number | null;
  resolvedBy: string | null;
  resolvedAt: number | null;
  note: string;
}

export interface AlertRecipientRow {
  alertId: string;
  userId: string;
  toldAt: number;
  /** Which channels could reach them at the time. */
  reach: Partial<Reach>;
}

/** What a shift's phone last said, apart from its uploads. Overwritten, so it keeps no trail. */
export interface WatchRow {
  shiftId: string;
  contactAt: number | null;
  heartbeatAt: number | null;
  motion: ProtectionState | null;
  motionSince: number | null;
  battery: number | null;
  /** The last heartbeat that showed motion, and the last with nothing pending. */
  movedAt: number | null;
  caughtUpAt: number | null;
  /** The `caughtUpAt` as of which its routes were last checked for lateness. */
  judgedUpTo: number | null;
  /** When they were reminded to end the shift. */
  remindedAt: number | null;
}
