import { MINUTE, SECOND } from './units';

/** A shorter pause, such as a restart, costs a phone one heartbeat at most. */
export const OUTAGE_AFTER = 30 * SECOND;

const OUTAGE_GRACE = 3 * MINUTE;

/** The time between two outages, in which some server could hear phones. */
export interface Uptime {
  startAt: number;
  endAt: number;
}

/**
 * Puts a deadline off until phones have had 3 minutes to come back from an outage. A further outage
 * pauses those minutes and doesn't renew them, so a server that keeps failing still raises the alert.
 * `uptimes` are oldest first, and the last is still going.
 */
export function afterOutages(deadline: number, uptimes: readonly Uptime[]): number {
  let left = OUTAGE_GRACE;
  let graceEndsAt = deadline;
  for (const { startAt, endAt } of uptimes) {
    if (left <= 0 || startAt + OUTAGE_GRACE <= deadline) continue;
    graceEndsAt = startAt + left;
    left -= endAt - startAt;
  }
  return graceEndsAt;
}
