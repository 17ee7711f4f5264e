import type { DateRange } from '@ronde/contract';
import { idsOf } from '@ronde/rules';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../context';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { findsMoreThan } from '../../db/rows';
import type { Tables } from '../../db/tables';
import type { ShiftRow } from '../../db/tables/figures';
import type { ApprovalRow, PastPayRulesRow, ShiftHistoryRow } from '../../db/tables/timesheets';
import { newId } from '../../ids';

/** Without `userIds`, everyone's. */
export interface Period extends DateRange {
  orgId: string;
  userIds?: readonly string[];
}

function shiftsOf(
  db: Db,
  { orgId, userIds, from, to }: Period,
): SelectQueryBuilder<Tables, 'shifts', object> {
  const shifts = db
    .selectFrom('shifts')
    .where('shifts.orgId', '=', orgId)
    .where((eb) => eb.between('shifts.workDate', from, to));
  return userIds ? shifts.where('shifts.userId', 'in', userIds) : shifts;
}

type WithApprovals = Omit<Tables, 'approvals'> & { approvals: Nullable<ApprovalRow> };

/**
 * A shift that changes date is sent back, so a standing approval has its shift's date. Unless it is
 * told so, PostgreSQL reads every approval ever made.
 */
function shiftsWithApprovals(
  db: Db,
  period: Period,
): SelectQueryBuilder<WithApprovals, 'shifts' | 'approvals', object> {
  return shiftsOf(db, period).leftJoin('approvals', (join) =>
    join
      .onRef('approvals.shiftId', '=', 'shifts.id')
      .on('approvals.orgId', '=', period.orgId)
      .on((eb) => eb.between('approvals.workDate', period.from, period.to)),
  );
}

const WHOSE = ['id', 'userId', 'workDate'] as const;
const HOURS = ['startAt', 'endAt', 'state', 'breaks', 'breakMs'] as const;
const PAY_COLUMNS = [...WHOSE, ...HOURS, 'factCount', 'correction'] as const;

export type ShiftToPay = Pick<ShiftRow, (typeof PAY_COLUMNS)[number]>;
export type SealedShift = ShiftToPay & Pick<ApprovalRow, 'seal'>;

export function findShiftsOf(db: Db, period: Period): Promise<SealedShift[]> {
  return shiftsWithApprovals(db, period)
    .select(PAY_COLUMNS.map((column) => `shifts.${column}` as const))
    .select('seal')
    .execute();
}

export async function findIdsInReview(db: Db, period: Period): Promise<string[]> {
  const shifts = await shiftsOf(db, period)
    .innerJoin('reviewItems', 'reviewItems.shiftId', 'shifts.id')
    .select('shifts.id')
    .where('reviewItems.orgId', '=', period.orgId)
    .where('settledAt', 'is', null)
    .execute();
  return idsOf(shifts);
}

export function hasMoreShiftsThan(db: Db, period: Period, count: number): Promise<boolean> {
  return findsMoreThan(count, shiftsOf(db, period).select('workDate'));
}

/** How many shifts are over and not approved, and the first of their dates. */
export function countUnapproved(
  db: Db,
  period: Period,
): Promise<{ count: number; from: string | null }> {
  return shiftsWithApprovals(db, period)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<string | null>('shifts.workDate').as('from'),
    ])
    .where('shifts.state', '!=', 'active')
    .where('approvals.seal', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function findEndPressedAt(db: Db, shiftId: string): Promise<number | null> {
  const end = await db
    .selectFrom('shiftEvents')
    .select('at')
    .where((eb) => eb.and({ shiftId, kind: 'end' }))
    .orderBy('at')
    .executeTakeFirst();
  return end?.at ?? null;
}

/** The seals of the shifts that stand approved, by shift, also of one that has just changed date. */
export async function findApprovals(db: Db, period: Period): Promise<Map<string, string>> {
  const approvals = await shiftsOf(db, period)
    .innerJoin('approvals', 'approvals.shiftId', 'shifts.id')
    .select(['shiftId', 'seal'])
    .execute();
  return new Map(approvals.flatMap(({ shiftId, seal }) => (seal ? [[shiftId, seal]] : [])));
}

export function saveApprovals(db: Db, approvals: ApprovalRow[]): Promise<void> {
  return writeAll(approvals, (part) =>
    db
      .insertInto('approvals')
      .values(part)
      .onConflict((conflict) =>
        conflict.column('shiftId').doUpdateSet(incoming('workDate', 'seal')),
      ),
  );
}

export async function withdrawApprovals(db: Db, shiftIds: string[]): Promise<void> {
  await db.updateTable('approvals').set({ seal: null }).where('shiftId', 'in', shiftIds).execute();
}

/** A shift that was sent back still counts: it may have been paid. */
export async function findLastApprovedDate(db: Db, orgId: string): Promise<string | null> {
  const { last } = await db
    .selectFrom('approvals')
    .select(({ fn }) => fn.max<string | null>('workDate').as('last'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return last;
}

export function findPastPayRules(db: Db, orgId: string): Promise<PastPayRulesRow[]> {
  return db
    .selectFrom('pastPayRules')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('until')
    .execute();
}

export async function insertPastPayRules(db: Db, row: PastPayRulesRow): Promise<void> {
  await db
    .insertInto('pastPayRules')
    .values({ ...row, rules: json(row.rules) })
    .execute();
}

type NewEntry = Pick<ShiftHistoryRow, 'orgId' | 'shiftId' | 'kind'> &
  Partial<Omit<ShiftHistoryRow, 'at'>>;

export function addHistory({ db, now }: Tx, entries: NewEntry[]): Promise<void> {
  const rows = entries.map(({ before, after, ...entry }) => ({
    id: newId(),
    ...entry,
    at: now,
    before: before ? json(before) : null,
    after: after ? json(after) : null,
  }));
  return writeAll(rows, (part) => db.insertInto('shiftHistory').values(part));
}

export function findHistory(db: Db, shiftId: string): Promise<ShiftHistoryRow[]> {
  return db
    .selectFrom('shiftHistory')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .orderBy('at')
    .orderBy('id')
    .execute();
}
