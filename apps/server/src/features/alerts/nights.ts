import type { NightOutcome, StopOutcome } from '@ronde/rules';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ShiftRow } from '../../db/tables/figures';
import { readCrewWork } from '../figures/service';

/** The routes that a shift is working, in their order, judged as of `at`. */
export async function readNightsOf(db: Db, shift: ShiftRow, at: number): Promise<NightOutcome[]> {
  const { id, orgId, userId, workDate } = shift;
  const { outcomes } = await readCrewWork(db, orgId, { userIds: [userId], dates: [workDate] }, at);
  return outcomes
    .filter(({ assignment, shiftIds }) => assignment.userId === userId && shiftIds.includes(id))
    .sort((a, b) => (a.expectedEndAt ?? 0) - (b.expectedEndAt ?? 0));
}

/** Empty if they can't be read: a safety alert matters more than its next stop. */
export async function readStopsOf(
  { db, clock, log }: Context,
  shift: ShiftRow,
): Promise<StopOutcome[]> {
  try {
    return (await readNightsOf(db, shift, clock.now())).flatMap(({ stops }) => stops);
  } catch (error) {
    log.error({ err: error, shift: shift.id }, 'could not read the route for an alert');
    return [];
  }
}
