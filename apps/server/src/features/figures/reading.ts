import {
  asItEnded,
  groupBy,
  idsOf,
  judgeNights,
  timelineOf,
  type Holders,
  type NightOutcome,
  type Timeline,
} from '@ronde/rules';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import type { AssignmentRow } from '../../db/tables/planning';
import { together } from '../../db/together';
import { findCrew, scopeOf, withHolders, type Crew } from './crews';
import {
  findAssignments,
  findEvents,
  findScans,
  findShifts,
  findSkips,
  type Scope,
  type StoredEvent,
  type StoredScan,
  type StoredSkip,
} from './queries';

/** A shift with its facts, in no particular order, and all that follows from them. */
export interface ShiftTimeline extends ShiftRow, Timeline {
  events: StoredEvent[];
  scans: StoredScan[];
  skips: StoredSkip[];
}

export type AssignmentOutcome = NightOutcome<AssignmentRow & Holders>;

export interface CrewWork {
  shifts: ShiftTimeline[];
  outcomes: AssignmentOutcome[];
}

function byShift<Fact extends { shiftId: string }>(facts: Fact[]): Map<string, Fact[]> {
  return groupBy(facts, ({ shiftId }) => shiftId);
}

/** In the order of `shifts`, by three queries however many there are. */
export async function readTimelines(db: Db, shifts: ShiftRow[]): Promise<ShiftTimeline[]> {
  if (shifts.length === 0) return [];
  const ids = idsOf(shifts);
  const [events, scans, skips] = await together([
    findEvents(db, ids).then(byShift),
    findScans(db, ids).then(byShift),
    findSkips(db, ids).then(byShift),
  ]);
  return shifts.map((row) => {
    const shift = {
      events: events.get(row.id) ?? [],
      scans: scans.get(row.id) ?? [],
      skips: skips.get(row.id) ?? [],
      ...row,
    };
    return Object.assign(shift, timelineOf(shift));
  });
}

export async function judgeCrew(
  db: Db,
  crew: Crew,
  shiftRows: ShiftRow[],
  now: number,
): Promise<CrewWork> {
  const [shifts, assignments] = await together([
    readTimelines(db, shiftRows),
    findAssignments(db, crew.orgId, crew),
  ]);
  const nights = withHolders(assignments, crew.replacements).map((night) =>
    asItEnded(night, shifts),
  );
  return { shifts, outcomes: judgeNights(nights, shifts, now) };
}

/** The shifts and assignments of these people on these dates, and of all who share one with them. */
export async function readCrewWork(
  db: Db,
  orgId: string,
  scope: Scope,
  now: number,
): Promise<CrewWork> {
  const crew = await findCrew(db, orgId, scope);
  return judgeCrew(db, crew, await findShifts(db, orgId, crew), now);
}

/**
 * The same for nights scattered over people and dates. Read as one scope they would bring every
 * person's work on every date, so they are read by person or by date, whichever are fewer.
 */
export async function readNights(
  db: Db,
  orgId: string,
  nights: readonly { userId: string; date: string }[],
  now: number,
): Promise<CrewWork> {
  const { userIds, dates } = scopeOf(nights);
  const key = userIds.length < dates.length ? 'userId' : 'date';
  const parts: CrewWork[] = [];
  for (const group of groupBy(nights, (night) => night[key]).values()) {
    parts.push(await readCrewWork(db, orgId, scopeOf(group), now));
  }
  const shifts = parts.flatMap((part) => part.shifts);
  const outcomes = parts.flatMap((part) => part.outcomes);
  return {
    shifts: uniqBy(shifts, ({ id }) => id),
    outcomes: uniqBy(outcomes, ({ assignment }) => assignment.id),
  };
}

/** These assignments stop by stop, in their order, by six queries however many there are. */
export async function readOutcomes(
  db: Db,
  orgId: string,
  assignments: readonly Pick<AssignmentRow, 'id' | 'userId' | 'date'>[],
  now: number,
): Promise<AssignmentOutcome[]> {
  const { outcomes } = await readCrewWork(db, orgId, scopeOf(assignments), now);
  const byId = new Map(outcomes.map((outcome) => [outcome.assignment.id, outcome]));
  return assignments.flatMap(({ id }) => byId.get(id) ?? []);
}
