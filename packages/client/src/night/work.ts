import type { HeldAssignment, ScanItem } from '@ronde/contract';
import { correctTime, type OwnWork, type ScanFact } from '@ronde/rules';
import type { PlaceIndex } from '../account/places';
import type { Holdings } from '../account/snapshot-cache';
import { unsettledItems, type OutboxState } from '../outbox/outbox';

const NO_WORK: OwnWork<HeldAssignment> = {
  events: [],
  scans: [],
  skips: [],
  corrections: [],
  assignments: [],
  colleagueShifts: [],
};

function timed(instant: string, clockOffsetMs?: number | null): ReturnType<typeof correctTime> {
  return correctTime(Date.parse(instant), clockOffsetMs ?? 0);
}

export function toScanFact(item: ScanItem, places: PlaceIndex): ScanFact {
  const { id, shiftId, roomId, stickerId, kind, followUpOf = null } = item;
  const { at, clockSkew } = timed(item.scannedAt, item.clockOffsetMs);
  const inService = (places.room(roomId)?.rolloutStatus ?? 'active') === 'active';
  return { id, shiftId, roomId, stickerId, kind, followUpOf, at, clockSkew, inService };
}

/** The server's facts, then the phone's own. Where both have one, the rules take the first. */
export function workOf(
  { snapshot, places }: Holdings,
  outbox: OutboxState,
): OwnWork<HeldAssignment> {
  const known = snapshot?.work ?? NO_WORK;
  const events = unsettledItems(outbox, 'uploadShiftEvents');
  const scans = unsettledItems(outbox, 'uploadScans');
  const skips = unsettledItems(outbox, 'uploadSkips');
  return {
    ...known,
    events: [
      ...known.events,
      ...events.map((item) => ({ ...item, ...timed(item.at, item.clockOffsetMs) })),
    ],
    scans: [...known.scans, ...scans.map((item) => toScanFact(item, places))],
    skips: [
      ...known.skips,
      ...skips.map((item) => ({ ...item, ...timed(item.at, item.clockOffsetMs) })),
    ],
  };
}
