import type { DateRange } from '@ronde/contract';
import { isSafetyKind, type ReviewKind } from '@ronde/rules';
import type { Db } from '../../db/database';

interface Night {
  userId: string;
  date: string;
}

/** Shifts and assignments, each of which takes its own facts and figures along when it goes. */
export interface Work extends Night {
  table: 'shifts' | 'assignments';
  id: string;
}

/** The first date, from the one given, that has a shift or an assignment. */
export async function findNextDate(
  db: Db,
  orgId: string,
  from: string,
): Promise<string | undefined> {
  const shift = await db
    .selectFrom('shifts')
    .select((eb) => eb.fn.min<string | null>('workDate').as('date'))
    .where('orgId', '=', orgId)
    .where('workDate', '>=', from)
    .executeTakeFirstOrThrow();
  const night = await db
    .selectFrom('assignments')
    .select((eb) => eb.fn.min<string | null>('date').as('date'))
    .where('orgId', '=', orgId)
    .where('date', '>=', from)
    .executeTakeFirstOrThrow();
  return [shift, night].flatMap(({ date }) => date ?? []).sort()[0];
}

export async function findWork(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
  userIds?: readonly string[],
): Promise<Work[]> {
  const read = async (table: Work['table'], date: 'workDate' | 'date'): Promise<Work[]> => {
    const rows = await db
      .selectFrom(table)
      .select((eb) => ['id', 'userId', eb.ref(date).as('date')])
      .where('orgId', '=', orgId)
      .where((eb) => eb.between(date, from, to))
      .where((eb) => eb.and(userIds ? [eb('userId', 'in', userIds)] : []))
      .execute();
    return rows.map((row) => ({ table, ...row }));
  };
  return [...(await read('shifts', 'workDate')), ...(await read('assignments', 'date'))];
}

/** Shifts that are under way, wait for review, or have a safety alert that is not resolved. */
export async function findOpenNights(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
  reviewKinds: ReviewKind[],
): Promise<Night[]> {
  const shifts = db
    .selectFrom('shifts')
    .select(['shifts.userId', 'workDate as date'])
    .where('shifts.orgId', '=', orgId)
    .where((eb) => eb.between('workDate', from, to));
  const active = await shifts.where('state', '=', 'active').execute();
  const inReview = await shifts
    .innerJoin('reviewItems', 'reviewItems.shiftId', 'shifts.id')
    .where('settledAt', 'is', null)
    .where('kind', 'in', reviewKinds)
    .execute();
  const alerted = await shifts
    .innerJoin('alerts', 'alerts.shiftId', 'shifts.id')
    .select('kind')
    .where('alerts.state', '!=', 'resolved')
    .execute();
  return [...active, ...inReview, ...alerted.filter(({ kind }) => isSafetyKind(kind))];
}

export async function deleteWork(db: Db, work: Work[]): Promise<void> {
  for (const table of ['shifts', 'assignments'] as const) {
    const ids = work.filter((item) => item.table === table).map(({ id }) => id);
    await db.deleteFrom(table).where('id', 'in', ids).execute();
  }
}
