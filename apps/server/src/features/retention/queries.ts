import type { RetentionKind } from '@ronde/contract';
import { DAY } from '@ronde/rules';
import {
  expressionBuilder,
  sql,
  type Expression,
  type ExpressionBuilder,
  type SqlBool,
} from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

/** Few enough that a transaction takes milliseconds, with all that goes along with each row. */
export const BATCH_SIZE = 200;

/** How long the record of a delivery, or of an invitation that ran out, stays of use. */
const LEFTOVERS_KEPT = 30 * DAY;

/** Some rows of one table. */
export interface Rows {
  table: keyof Tables;
  key: string[];
  where: Expression<SqlBool>;
}

function rows<Table extends keyof Tables>(
  table: Table,
  conditions: (eb: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>[],
  key = ['id'],
): Rows {
  const eb = expressionBuilder<Tables, Table>();
  return { table, key, where: eb.and(conditions(eb)) };
}

function isGone(table: keyof Tables, id: Expression<string>): Expression<SqlBool> {
  return sql`not exists (select 1 from ${sql.table(table)} as kept where kept.id = ${id})`;
}

export async function countRows(db: Db, { table, where }: Rows): Promise<number> {
  const query = sql<{
    count: number;
  }>`select count(*) as count from ${sql.table(table)} where ${where}`;
  return (await query.execute(db)).rows[0]?.count ?? 0;
}

/** Answers with how many went. */
export async function deleteBatch(db: Db, { table, key, where }: Rows): Promise<number> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const batch = sql`select ${columns} from ${sql.table(table)} where ${where} limit ${BATCH_SIZE}`;
  const deletion = sql`delete from ${sql.table(table)} where (${columns}) in (${batch})`;
  // Checked again on the row itself, in case it was reopened meanwhile.
  const { numAffectedRows = 0 } = await sql`${deletion} and (${where}) is true`.execute(db);
  return Number(numAffectedRows);
}

type Expired = (orgId: string, before: number) => [main: Rows, ...Rows[]];

/** What has outlived each period. Shifts and nights are not here: they go week by week. */
export const expiredRows: Record<RetentionKind, Expired> = {
  work: (orgId, before) => [
    rows('refusals', (eb) => [
      eb('orgId', '=', orgId),
      eb('refusedAt', '<', before),
      eb(
        'userId',
        'not in',
        eb
          .selectFrom('reviewItems as item')
          .select('item.userId')
          .where((item) =>
            item.and({ 'item.orgId': orgId, kind: 'refused_upload', settledAt: null }),
          ),
      ),
    ]),
    rows('reviewItems', (eb) => [eb.and({ orgId, shiftId: null }), eb('settledAt', '<', before)]),
  ],

  // Drills stay, since the set-up checklist rests on them.
  alerts: (orgId, before) => [
    rows('alerts', (eb) => [
      eb.and({ orgId, state: 'resolved', drill: false }),
      eb('resolvedAt', '<', before),
    ]),
  ],

  tickets: (orgId, before) => [
    rows('tickets', (eb) => [
      eb('orgId', '=', orgId),
      eb('status', 'in', ['done', 'cancelled']),
      eb('updatedAt', '<', before),
    ]),
    rows('ticketMoves', (eb) => [
      eb('orgId', '=', orgId),
      eb('syncedAt', '<', before),
      isGone('tickets', eb.ref('ticketId')),
    ]),
    rows('ticketReports', (eb) => [
      eb('orgId', '=', orgId),
      eb('syncedAt', '<', before),
      isGone('tickets', eb.ref('ticketReports.id')),
    ]),
  ],

  messages: (orgId, before) => [
    rows('messages', (eb) => [
      eb(
        'channelId',
        'in',
        eb.selectFrom('channels').select('channels.id').where('orgId', '=', orgId),
      ),
      eb('sentAt', '<', before),
    ]),
  ],

  notifications: (orgId, before) => [
    rows(
      'events',
      (eb) => [
        eb('userId', 'in', eb.selectFrom('users').select('id').where('orgId', '=', orgId)),
        eb('sentAt', '<', before),
      ],
      ['userId', 'position'],
    ),
  ],

  audit: (orgId, before) => [
    rows('auditEntries', (eb) => [eb('orgId', '=', orgId), eb('at', '<', before)]),
  ],
};

/** What is of no more use to any organisation, whatever its periods. */
export function leftovers(now: number): Rows[] {
  const longAgo = now - LEFTOVERS_KEPT;
  return [
    rows('sessions', (eb) => [eb('expiresAt', '<=', now)]),
    rows('attempts', (eb) => [eb('forgottenAt', '<=', now)], ['source', 'target']),
    rows('accountTokens', (eb) => [eb('expiresAt', '<', longAgo)]),
    rows('jobs', (eb) => [
      eb('state', 'in', ['done', 'failed']),
      eb('dueAt', '<', longAgo),
      eb('finishedAt', '<', longAgo),
      // An alert shows who was told and how for as long as it is kept.
      isGone('alerts', sql`replace(cause, 'alert:', '')`),
    ]),
  ];
}
