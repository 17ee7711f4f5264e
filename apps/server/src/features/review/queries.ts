import type { Page, PageQuery } from '@ronde/contract';
import type { ReviewKind } from '@ronde/rules';
import type { Tx } from '../../context';
import { incoming, writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import type { RefusalRow, ScanRow } from '../../db/tables/facts';
import type { ReviewItemRow } from '../../db/tables/timesheets';
import { newId } from '../../ids';

export type Finding = Omit<ReviewItemRow, 'id' | 'settledAt' | 'settledBy'>;

/** A subject has one item of each kind, which a new finding opens again. */
export function openItems(db: Db, findings: Finding[]): Promise<void> {
  const rows = findings.map((finding) => ({
    ...finding,
    id: newId(),
    detail: json(finding.detail),
  }));
  return writeAll(rows, (part) =>
    db
      .insertInto('reviewItems')
      .values(part)
      .onConflict((conflict) =>
        conflict
          .columns(['subject', 'kind'])
          .doUpdateSet({ ...incoming('detail', 'raisedAt'), settledAt: null, settledBy: null }),
      ),
  );
}

export async function settleItems(tx: Tx, ids: string[], settledBy: string): Promise<void> {
  await tx.db
    .updateTable('reviewItems')
    .set({ settledAt: tx.now, settledBy })
    .where('id', 'in', ids)
    .where('settledAt', 'is', null)
    .execute();
}

export async function deleteItems(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom('reviewItems').where('id', 'in', ids).execute();
}

/** Settled ones included. The subjects were found within the organisation. */
export function findItemsAbout(db: Db, subjects: string[]): Promise<ReviewItemRow[]> {
  return db.selectFrom('reviewItems').selectAll().where('subject', 'in', subjects).execute();
}

export async function findItems(db: Db, orgId: string, ids: string[]): Promise<ReviewItemRow[]> {
  const items = await db.selectFrom('reviewItems').selectAll().where('id', 'in', ids).execute();
  return items.filter((item) => item.orgId === orgId);
}

export function pageOfOpenItems(
  db: Db,
  orgId: string,
  kinds: ReviewKind[],
  page: PageQuery,
): Promise<Page<ReviewItemRow & { name: string | null; workDate: string | null }>> {
  const items = db
    .selectFrom('reviewItems as item')
    .leftJoin('users', 'users.id', 'item.userId')
    .leftJoin('shifts', 'shifts.id', 'item.shiftId')
    .selectAll('item')
    .select(['users.displayName as name', 'shifts.workDate'])
    .where('item.orgId', '=', orgId)
    .where('item.settledAt', 'is', null)
    .where('item.kind', 'in', kinds);
  return readPage(items, page, {
    by: [
      ['item.raisedAt', 'number'],
      ['item.id', 'text'],
    ],
    descending: true,
  });
}

export function countOpenItems(
  db: Db,
  orgId: string,
  kinds: ReviewKind[],
): Promise<{ kind: ReviewKind; count: number }[]> {
  return db
    .selectFrom('reviewItems')
    .select((eb) => ['kind', eb.fn.countAll<number>().as('count')])
    .where('orgId', '=', orgId)
    .where('settledAt', 'is', null)
    .where('kind', 'in', kinds)
    .groupBy('kind')
    .execute();
}

export function findRoomScans(
  db: Db,
  roomIds: string[],
  since: number,
): Promise<Pick<ScanRow, 'shiftId' | 'roomId' | 'stickerId' | 'at'>[]> {
  return db
    .selectFrom('scans')
    .select(['shiftId', 'roomId', 'stickerId', 'at'])
    .where('roomId', 'in', roomIds)
    .where('at', '>=', since)
    .execute();
}

export function findRefusals(
  db: Db,
  ids: string[],
): Promise<Pick<RefusalRow, 'orgId' | 'userId' | 'call' | 'reason'>[]> {
  return db
    .selectFrom('refusals')
    .select(['orgId', 'userId', 'call', 'reason'])
    .where('id', 'in', ids)
    .execute();
}
