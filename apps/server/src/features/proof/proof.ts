// All that a proof may say. The writers are handed nothing else, so no name, duration or note can
// reach a customer.
import { MAX_PROOF_STOPS, type DateRange, type RoomLabel } from '@ronde/contract';
import {
  compareFloors,
  compareNaturally,
  EVIDENCE,
  evidenceOf,
  groupBy,
  isPlanned,
  missReasonOf,
  percentOf,
  sumBy,
  type Evidence,
  type MissReason,
  type Zone,
} from '@ronde/rules';
import { sortBy } from 'es-toolkit';
import type { Db } from '../../db/database';
import { found, Problem } from '../../problem';
import { readOutcomes, type AssignmentOutcome } from '../figures/service';
import { findRoomLabels } from '../places/service';
import { findBuilding, findCountedNights, type ProofScope } from './queries';

export const GRADES = [...EVIDENCE, 'missed'] as const;
export type Grade = (typeof GRADES)[number];

type Outcome =
  | { grade: Evidence; scannedAt: number; reason: null }
  | { grade: 'missed'; scannedAt: null; reason: MissReason };

export type ProofStop = Outcome & { date: string; room: RoomLabel };

export interface Letterhead {
  company: string;
  timezone: string;
  zone: Zone;
}

export interface Proof extends Letterhead, DateRange {
  building: { name: string; address: string | null };
  madeAt: number;
  /** By floor, then room, then date. */
  stops: ProofStop[];
}

export interface Tally extends Record<Grade, number> {
  planned: number;
  scanned: number;
  percent: number | null;
}

export function tallyOf(stops: readonly ProofStop[]): Tally {
  const counts = { nfc: 0, corrected_time: 0, manual: 0, missed: 0 };
  for (const { grade } of stops) counts[grade] += 1;
  const scanned = stops.length - counts.missed;
  return { ...counts, planned: stops.length, scanned, percent: percentOf(scanned, stops.length) };
}

/** By date, then floor, then room. */
export function nightByNight<Stop extends ProofStop>(stops: readonly Stop[]): Stop[] {
  return sortBy(stops, ['date']);
}

function outcomesIn(
  { assignment, stops }: AssignmentOutcome,
  { buildingId, now }: ProofScope,
): (Outcome & { date: string; roomId: string })[] {
  return stops
    .filter((stop) => stop.buildingId === buildingId && isPlanned(stop))
    .map((stop) => ({
      date: assignment.date,
      roomId: stop.roomId,
      ...(stop.visit
        ? { grade: evidenceOf(stop.visit), scannedAt: stop.visit.startAt, reason: null }
        : { grade: 'missed', scannedAt: null, reason: missReasonOf(stop, assignment, now) }),
    }));
}

export async function readProof(db: Db, scope: ProofScope, letterhead: Letterhead): Promise<Proof> {
  const { orgId, from, to, now } = scope;
  const building = found(await findBuilding(db, scope), 'building_not_found');
  const nights = await findCountedNights(db, scope);
  if (sumBy(nights, ({ planned }) => planned) > MAX_PROOF_STOPS)
    throw new Problem('proof_too_long');

  // One date at a time, so that only one night's scans are ever in memory.
  const judged = [];
  for (const ofDate of groupBy(sortBy(nights, ['date']), ({ date }) => date).values()) {
    const outcomes = await readOutcomes(db, orgId, ofDate, now);
    judged.push(outcomes.flatMap((outcome) => outcomesIn(outcome, scope)));
  }

  const byRoom = groupBy(judged.flat(), ({ roomId }) => roomId);
  const rooms = await findRoomLabels(db, orgId, [...byRoom.keys()]);
  const stops = [...rooms.values()]
    .sort((a, b) => compareFloors(a.floor, b.floor) || compareNaturally(a.roomNumber, b.roomNumber))
    .flatMap((room) => found(byRoom.get(room.id)).map((outcome) => ({ ...outcome, room })));
  return { ...letterhead, from, to, building, madeAt: now, stops };
}
