import type { ProtectionState } from './alerts';
import { breakAt, type Break } from './breaks';
import { lastContactAt, type Contact } from './silence';
import { MINUTE } from './units';

const SILENT_AFTER = 5 * MINUTE;

/** How someone on shift stands, worst first. */
export const STANDINGS = [
  'alert',
  'silent',
  'unknown',
  'not_monitored',
  'still',
  'on_break',
  'moving',
] as const;
export type Standing = (typeof STANDINGS)[number];

interface Watched extends Contact {
  heartbeatAt: number | null;
  motion: ProtectionState | null;
  motionSince: number | null;
  breaks: readonly Break[];
  /** Of a safety alert that is not resolved. */
  alertRaisedAt: number | null;
}

/** An old heartbeat says nothing of the present, so it reads as unknown and never as moving. */
export function standingOf(shift: Watched, now: number): { standing: Standing; since: number } {
  const { alertRaisedAt, heartbeatAt, motion, motionSince } = shift;
  const contactAt = lastContactAt(shift);
  const rest = breakAt(shift.breaks, now);
  if (alertRaisedAt !== null) return { standing: 'alert', since: alertRaisedAt };
  if (now - contactAt >= SILENT_AFTER) return { standing: 'silent', since: contactAt };
  if (rest) return { standing: 'on_break', since: rest.startAt };
  if (heartbeatAt === null || motion === null || now - heartbeatAt >= SILENT_AFTER)
    return { standing: 'unknown', since: heartbeatAt ?? contactAt };
  return { standing: motion, since: motionSince ?? heartbeatAt };
}
