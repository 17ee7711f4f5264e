import type { AlertQuery, Page } from '@ronde/contract';
import { AUTO_CLOSE_AFTER, SAFETY_KINDS, type ShiftSpan } from '@ronde/rules';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { writeAll } from '../../db/bulk';
import type { Db } from '../../db/database';
import { json } from '../../db/json';
import { readPage } from '../../db/page';
import { insertIfNew } from '../../db/rows';
import type { Tables } from '../../db/tables';
import type { UserRow } from '../../db/tables/accounts';
import type { ShiftRow } from '../../db/tables/figures';
import type { AlertRecipientRow, AlertRow, WatchRow } from '../../db/tables/safety';

const UNRESOLVED = ['open', 'acknowledged'] as const;

function alertsOf(db: Db, orgId: string): SelectQueryBuilder<Tables, 'alerts', AlertRow> {
  return db.selectFrom('alerts').selectAll('alerts').where('alerts.orgId', '=', orgId);
}

/** False when this alert, or one for the same silence or lateness, already exists. */
export async function insertAlert(db: Db, row: AlertRow): Promise<boolean> {
  return insertIfNew(db.insertInto('alerts').values(row));
}

export function changeAlert(db: Db, id: string, changes: Partial<AlertRow>): Promise<AlertRow> {
  return db
    .updateTable('alerts')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findAlert(db: Db, orgId: string, id: string): Promise<AlertRow | undefined> {
  return alertsOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

export function pageOfAlerts(db: Db, orgId: string, query: AlertQuery): Promise<Page<AlertRow>> {
  const { state, about } = query;
  let alerts = alertsOf(db, orgId);
  if (state) alerts = alerts.where('state', 'in', state === 'unresolved' ? UNRESOLVED : [state]);
  if (about) alerts = alerts.where('kind', about === 'safety' ? 'in' : 'not in', SAFETY_KINDS);
  return readPage(alerts, query, {
    by: [
      ['receivedAt', 'number'],
      ['id', 'text'],
    ],
    descending: true,
  });
}

export function findCurrentAlerts(db: Db, orgId: string, now: number): Promise<AlertRow[]> {
  return alertsOf(db, orgId)
    .leftJoin('assignments', 'assignments.id', 'alerts.assignmentId')
    .where('state', 'in', UNRESOLVED)
    .where((eb) =>
      eb.or([eb('kind', 'in', SAFETY_KINDS), eb('closesAt', '>', now), eb('onShift', '=', true)]),
    )
    .orderBy('receivedAt', 'desc')
    .execute();
}

/** The latest first. */
export function findDrills(db: Db, orgId: string): Promise<AlertRow[]> {
  return alertsOf(db, orgId)
    .where('drill', '=', true)
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export function insertRecipients(db: Db, recipients: AlertRecipientRow[]): Promise<void> {
  const rows = recipients.map((row) => ({ ...row, reach: json(row.reach) }));
  return writeAll(rows, (part) => db.insertInto('alertRecipients').values(part));
}

export function findRecipients(
  db: Db,
  alertId: string,
): Promise<(AlertRecipientRow & Pick<UserRow, 'displayName' | 'role'>)[]> {
  return db
    .selectFrom('alertRecipients')
    .innerJoin('users', 'users.id', 'alertRecipients.userId')
    .selectAll('alertRecipients')
    .select(['displayName', 'role'])
    .where('alertId', '=', alertId)
    .orderBy('toldAt')
    .orderBy('sortKey')
    .execute();
}

/** The shift that holds `at` or, since a phone's clock may be wrong, the active one. */
export function findShiftAt(
  db: Db,
  { orgId, userId }: Pick<AlertRow, 'orgId' | 'userId'>,
  at: number,
): Promise<ShiftRow | undefined> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId }))
    .where('startAt', '>=', at - AUTO_CLOSE_AFTER)
    .where((eb) => eb('state', '=', 'active').or(eb('startAt', '<=', at).and('endAt', '>', at)))
    .orderBy('startAt')
    .limit(1)
    .executeTakeFirst();
}

type BrokenSilence = Pick<AlertRow, 'id' | 'contactRenewedAt'> & {
  silentSince: number;
} & ShiftSpan &
  Pick<ShiftRow, 'lastScanAt' | 'lastSyncAt'> &
  Pick<WatchRow, 'contactAt' | 'movedAt'>;

/** No-contact alerts that still worry someone, and whose shift has had news since. */
export function findBrokenSilences(db: Db): Promise<BrokenSilence[]> {
  return db
    .selectFrom('alerts')
    .innerJoin('shifts', 'shifts.id', 'alerts.shiftId')
    .leftJoin('watches', 'watches.shiftId', 'alerts.shiftId')
    .select(['alerts.id', 'silentSince', 'contactRenewedAt', 'contactAt', 'movedAt'])
    .select(['startAt', 'endAt', 'shifts.state', 'lastScanAt', 'lastSyncAt'])
    .where('alerts.state', 'in', UNRESOLVED)
    .where('kind', '=', 'no_contact')
    .where('okAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('contactAt', '>', eb.ref('silentSince')),
        eb('lastSyncAt', '>', eb.ref('silentSince')),
        eb('shifts.state', '<>', 'active'),
      ]),
    )
    .$narrowType<{ silentSince: NotNull }>()
    .execute();
}
