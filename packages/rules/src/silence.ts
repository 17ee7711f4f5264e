// When the server, watching from afar, takes a silence to mean something.
import { breakTimeBefore, type Break } from './breaks';
import { sumBy } from './collections';
import type { StopOutcome } from './night-outcome';
import { excusedSilence } from './no-signal';
import { afterOutages, type Uptime } from './outages';
import { AUTO_CLOSE_AFTER, type ShiftSpan } from './shift-span';
import { MINUTE } from './units';

export interface Contact {
  /** When the server last stored one of the shift's events or scans. */
  lastSyncAt: number;
  /** The last heartbeat, alert or upload of any kind. */
  contactAt: number | null;
}

/** Reading is not contact: a browser left open elsewhere must not hide a dead phone. */
export function lastContactAt({ lastSyncAt, contactAt }: Contact): number {
  return Math.max(lastSyncAt, contactAt ?? 0);
}

type Stop = Pick<StopOutcome, 'roomId' | 'expectedMinutes' | 'state' | 'skip'>;

/** The work expected where there is no signal: in the last room, and at the next stops in a row. */
export function minutesOutOfSignal(
  stops: readonly Stop[],
  lastRoomId: string | null,
  noSignalRoomIds: ReadonlySet<string>,
): number {
  const runFrom = (index: number): number => {
    const ahead = stops.slice(index).filter(({ state, skip }) => state === 'pending' && !skip);
    const backInSignal = ahead.findIndex(({ roomId }) => !noSignalRoomIds.has(roomId));
    const run = backInSignal < 0 ? ahead : ahead.slice(0, backInSignal);
    return sumBy(run, ({ expectedMinutes }) => expectedMinutes);
  };
  const ofLastRoom = stops.filter(({ roomId }) => roomId === lastRoomId);
  const here =
    ofLastRoom.filter(({ state }) => state !== 'pending').pop() ??
    ofLastRoom.find(({ skip }) => skip);
  if (!here) return runFrom(0);
  // Someone who has passed a stop by may go back to it, or carry on from where they are.
  const ahead = Math.max(runFrom(0), runFrom(stops.indexOf(here)));
  return ahead + (noSignalRoomIds.has(here.roomId) ? here.expectedMinutes : 0);
}

interface Silence {
  since: number;
  thresholdMinutes: number;
  noSignalMinutes: number;
  breaks: readonly Break[];
  uptimes: readonly Uptime[];
}

export function noContactDeadline(silence: Silence): number {
  const { since, thresholdMinutes, noSignalMinutes, breaks, uptimes } = silence;
  const breakLeft = breakTimeBefore(breaks, Infinity) - breakTimeBefore(breaks, since);
  const limit = Math.max(thresholdMinutes, excusedSilence(noSignalMinutes)) * MINUTE + breakLeft;
  return afterOutages(since + limit, uptimes);
}

/** A phone can find signal again beside someone unconscious, so contact alone proves nothing. */
export function showsLifeSince(
  shift: ShiftSpan & Contact & { movedAt: number | null; lastScanAt: number | null },
  since: number,
): boolean {
  const { startAt, endAt, state, movedAt, lastScanAt, lastSyncAt } = shift;
  const closedByNextShift = endAt !== null && endAt < startAt + AUTO_CLOSE_AFTER;
  // A phone that runs a little fast dates a scan later than it arrived.
  const scannedAt = Math.min(lastScanAt ?? 0, lastSyncAt);
  return state === 'ended' || closedByNextShift || Math.max(movedAt ?? 0, scannedAt) > since;
}
