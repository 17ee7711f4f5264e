// "Can't clean" about a room that was scanned. The sticker is often on the outside of the locked
// door, so the cleaner's word outranks the scan.
import { inTimeOrder, type ScanFact, type SkipFact } from './facts';
import { openingScan } from './scanning';
import type { Visit } from './visits';

export interface ShiftWork {
  userId: string;
  scans: readonly ScanFact[];
  skips: readonly SkipFact[];
  visits: readonly Visit[];
}

/** Going in after all, or saying so on the card. Reading the sticker on the way out is neither. */
function wentOnAfter({ scanIds }: Visit, { scans }: ShiftWork, at: number): boolean {
  return scans.some(
    (scan) =>
      scan.at > at &&
      (scan.kind === 'arrive' || scan.followUpOf != null) &&
      scanIds.includes(scan.id),
  );
}

/**
 * Of one room's planned stops, the one that a "Can't clean" at `at` empties: the person's latest,
 * unless they have left the room and it has a stop to come, which the reason then explains.
 */
export function stopTakenBack<S extends { visit: (Visit & { userId: string }) | null }>(
  stopsOfRoom: readonly S[],
  shift: ShiftWork,
  at: number,
): S | null {
  const made = stopsOfRoom.flatMap(({ visit }) => (visit && visit.startAt <= at ? visit : []));
  const latest = made
    .filter(({ userId }) => userId === shift.userId)
    .sort((a, b) => a.startAt - b.startAt)
    .pop();
  if (!latest || wentOnAfter(latest, shift, at)) return null;
  const opening = openingScan(shift.scans.filter((scan) => scan.at <= at));
  const hasLeft = !opening || !latest.scanIds.includes(opening.id);
  if (hasLeft && made.length < stopsOfRoom.length) return null;
  return stopsOfRoom.find(({ visit }) => visit === latest) ?? null;
}

export function fillsAStop({ scanIds }: Visit, stops: readonly { visit: Visit | null }[]): boolean {
  return stops.some(({ visit }) => visit?.scanIds[0] === scanIds[0]);
}

/** For a visit that fills no stop: the "Can't clean" that was the last word on it. */
export function skipAfter(visit: Visit, shift: ShiftWork): SkipFact | null {
  const { roomId, startAt } = visit;
  const next = shift.visits.find((later) => later.roomId === roomId && later.startAt > startAt);
  const skip = inTimeOrder(shift.skips)
    .filter(({ at }) => at >= startAt && at < (next?.startAt ?? Infinity))
    .filter((each) => each.roomId === roomId)
    .pop();
  return skip && !wentOnAfter(visit, shift, skip.at) ? skip : null;
}

/** The open room, unless the person has said that they can't clean it. */
export function roomInHand(shift: ShiftWork | null): string | undefined {
  const visit = shift?.visits[shift.visits.length - 1];
  return shift && visit && !skipAfter(visit, shift) ? openingScan(shift.scans)?.roomId : undefined;
}
