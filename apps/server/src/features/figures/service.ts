// Guarantee: once a transaction has called the right `refresh…`, every summary is what the rules
// make of the stored facts, whatever order and batches those came in.
import { addDays, groupBy, localDate, type ShiftCorrection } from '@ronde/rules';
import type { Context, Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { ShiftRow } from '../../db/tables/figures';
import { getOrganisation, zoneOf } from '../organisations/service';
import { findShiftsById } from '../shifts/service';
import { findCrew, lockCrew, rangeAround, scopeOf } from './crews';
import { placeShifts } from './placing';
import { findWorkedDates, type Scope } from './queries';
import { blankSummary, summarise } from './summaries';
import { saveShifts } from './summary-queries';

export { findCrew, lockCrew, rangeAround, scopeOf };
export { wholeCrew } from './crews';
export { findRecordedSpans } from './placing';
export { readCrewWork, readNights, readOutcomes, readTimelines } from './reading';
export type { AssignmentOutcome, CrewWork, ShiftTimeline } from './reading';

type Organisation = Pick<OrganisationRow, 'id' | 'timezone'>;
type NewShift = Pick<ShiftRow, 'id' | 'userId' | 'startAt'>;

/**
 * Locks people, together with whoever shares their night at the time given. Taking these locks at
 * once keeps two of a crew who upload together from waiting for each other.
 */
export async function lockWithCrews(
  tx: Tx,
  organisation: Organisation,
  people: { userId: string; at: number }[],
): Promise<void> {
  const zone = zoneOf(organisation);
  const { userIds, dates } = scopeOf(
    people.map(({ userId, at }) => ({ userId, date: localDate(zone, Math.min(at, tx.now)) })),
  );
  const withEves = dates.flatMap((date) => [addDays(date, -1), date]);
  const crew = await findCrew(tx.db, organisation.id, { userIds, dates: withEves });
  await tx.lock('users', ...crew.userIds);
}

/** After a change that moves no shift: new scans, or new stops. */
export async function refreshSummaries(tx: Tx, orgId: string, scope: Scope): Promise<void> {
  if (scope.dates.length > 0) await summarise(tx, await lockCrew(tx, orgId, scope));
}

/** After a change that can move a shift's end or date: its events, or who holds what and when. */
export async function refreshShifts(
  tx: Tx,
  organisation: Organisation,
  scope: Scope,
): Promise<void> {
  if (scope.dates.length === 0) return;
  const crew = await lockCrew(tx, organisation.id, scope);
  const touched = await placeShifts(tx, crew, zoneOf(organisation));
  const further = touched.filter((date) => !crew.dates.includes(date));
  // A shift that changed date can take a colleague's, or the next one, along with it.
  if (further.length === 0) return summarise(tx, crew);
  return refreshShifts(tx, organisation, {
    userIds: crew.userIds,
    dates: [...crew.dates, ...further],
  });
}

function provisional(organisation: Organisation, shift: NewShift): ShiftRow {
  return {
    ...shift,
    ...blankSummary(shift),
    orgId: organisation.id,
    workDate: localDate(zoneOf(organisation), shift.startAt),
    endAt: null,
    state: 'active',
    correction: null,
  };
}

/** Makes rows for facts to point at. `refreshShifts` must follow, once those are stored. */
export async function openShifts(
  tx: Tx,
  organisation: Organisation,
  shifts: NewShift[],
): Promise<ShiftRow[]> {
  const rows = shifts.map((shift) => provisional(organisation, shift));
  await saveShifts(tx.db, rows);
  return rows;
}

/** Puts a correction in force. With an id that is new, it adds a shift that no phone recorded. */
export async function correctShift(
  tx: Tx,
  organisation: Organisation,
  { id, userId }: Pick<ShiftRow, 'id' | 'userId'>,
  correction: ShiftCorrection,
): Promise<void> {
  await tx.lock('users', userId);
  const corrected = {
    ...provisional(organisation, { id, userId, startAt: correction.startAt }),
    correction,
  };
  const dates = [corrected, ...(await findShiftsById(tx.db, [id]))].map((shift) => shift.workDate);
  await saveShifts(tx.db, [corrected]);
  await refreshShifts(tx, organisation, { userIds: [userId], dates });
}

/** Recomputes every summary from the facts, one date to a transaction, while the server runs. */
export async function rebuildFigures(ctx: Context, orgId: string): Promise<void> {
  const organisation = await getOrganisation(ctx.db, orgId);
  for (const ofDate of groupBy(await findWorkedDates(ctx.db, orgId), ({ date }) => date).values()) {
    await ctx.write((tx) => refreshShifts(tx, organisation, scopeOf(ofDate)));
  }
}
