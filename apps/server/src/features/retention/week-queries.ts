import type { DateRange } from '@ronde/contract';
import { SAFETY_KINDS, type ReviewKind } from '@ronde/rules';
import type { Db } from '../../db/database';

export interface Night {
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

export async function countShifts(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
  userIds?: readonly string[],
): Promise<number> {
  const { count } = await db
    .selectFrom('shifts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where((eb) => eb.between('workDate', from, to))
    .where((eb) => eb.and(userIds ? [eb('userId', 'in', userIds)] : []))
    .executeTakeFirstOrThrow();
  return count;
}

/** Shifts that are under way, wait for review, or have a safety alert that is not resolved. */
export async function findOpenNights(
  db: Db,
  orgId: string,
  reviewKinds: ReviewKind[],
): Promise<Night[]> {
  const shifts = db.selectFrom('shifts').select(['shifts.userId', 'workDate as date']);
  const active = await shifts.where((eb) => eb.and({ orgId, state: 'active' })).execute();
  const inReview = await shifts
    .innerJoin('reviewItems', 'reviewItems.shiftId', 'shifts.id')
    .where('reviewItems.orgId', '=', orgId)
    .where('settledAt', 'is', null)
    .where('kind', 'in', reviewKinds)
    .execute();
  const alerted = await shifts
    .innerJoin('alerts', 'alerts.shiftId', 'shifts.id')
    .where('alerts.orgId', '=', orgId)
    .where('alerts.state', 'in', ['open', 'acknowledged'])
    .where('kind', 'in', SAFETY_KINDS)
    .execute();
  return [...active, ...inReview, ...alerted];
}

export async function deleteWork(db: Db, work: Work[]): Promise<void> {
  for (const table of ['shifts', 'assignments'] as const) {
    const ids = work.filter((item) => item.table === table).map(({ id }) => id);
    await db.deleteFrom(table).where('id', 'in', ids).execute();
  }
}
