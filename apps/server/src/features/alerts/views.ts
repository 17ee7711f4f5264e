import { toInstant, type Alert } from '@ronde/contract';
import { indexById } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AlertRow } from '../../db/tables/safety';
import { together } from '../../db/together';
import { found } from '../../problem';
import { findNightNames } from '../assignments/service';
import { findRoomLabels } from '../places/service';
import { findPeople } from '../users/service';

type Reference =
  'userId' | 'handledBy' | 'resolvedBy' | 'lastRoomId' | 'nextRoomId' | 'assignmentId';

/** Alerts as people read them, with names and places. */
export async function describeAlerts(
  db: Db,
  { id: orgId, settings }: OrganisationRow,
  rows: AlertRow[],
): Promise<Alert[]> {
  if (rows.length === 0) return [];
  const named = (...columns: Reference[]): string[] =>
    rows.flatMap((row) => columns.flatMap((column) => row[column] ?? []));
  const [people, rooms, nights] = await together([
    findPeople(db, orgId, named('userId', 'handledBy', 'resolvedBy')).then(indexById),
    findRoomLabels(db, orgId, named('lastRoomId', 'nextRoomId')),
    findNightNames(db, named('assignmentId')),
  ]);

  return rows.map(({ kind, ...row }) => ({
    kind,
    ...row,
    ...(kind === 'sos' || kind === 'inactivity'
      ? { type: kind, ruleType: null }
      : { type: 'rule', ruleType: kind }),
    ruleId: kind === 'sos' ? null : settings.alertRules[kind].id,
    userName: found(people.get(row.userId)).displayName,
    userPhone: found(people.get(row.userId)).phone,
    lastRoom: rooms.get(row.lastRoomId ?? '') ?? null,
    nextRoom: rooms.get(row.nextRoomId ?? '') ?? null,
    routeName: nights.get(row.assignmentId ?? '')?.routeName ?? null,
    handledByName: people.get(row.handledBy ?? '')?.displayName ?? null,
    resolvedByName: people.get(row.resolvedBy ?? '')?.displayName ?? null,
    raisedAt: toInstant(row.raisedAt),
    receivedAt: toInstant(row.receivedAt),
    lastRoomAt: toInstant(row.lastRoomAt),
    silentSince: toInstant(row.silentSince),
    contactRenewedAt: toInstant(row.contactRenewedAt),
    okAt: toInstant(row.okAt),
    acknowledgedAt: toInstant(row.acknowledgedAt),
    resolvedAt: toInstant(row.resolvedAt),
  }));
}

export async function describeAlert(
  db: Db,
  organisation: OrganisationRow,
  row: AlertRow,
): Promise<Alert> {
  const [alert] = await describeAlerts(db, organisation, [row]);
  return found(alert);
}
