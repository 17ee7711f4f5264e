import type { Caller, Tx } from '../../context';
import type { AlertRow } from '../../db/tables/safety';
import { found, Problem } from '../../problem';
import { stopRetrying } from '../deliveries/service';
import { findNames } from '../users/service';
import { changeAlert, findAlert } from './queries';
import { causeOf } from './reach';

export async function lockAlert(tx: Tx, orgId: string, id: string): Promise<AlertRow | undefined> {
  await tx.lock('alerts', id);
  return findAlert(tx.db, orgId, id);
}

export async function acknowledgeAlert(tx: Tx, caller: Caller, id: string): Promise<AlertRow> {
  const { state, handledBy } = found(await lockAlert(tx, caller.orgId, id));
  if (state === 'resolved') throw new Problem('alert_resolved');
  if (handledBy) {
    const names = await findNames(tx.db, caller.orgId, [handledBy]);
    throw new Problem('alert_acknowledged', { name: found(names.get(handledBy)) });
  }
  return changeAlert(tx.db, id, {
    state: 'acknowledged',
    handledBy: caller.userId,
    acknowledgedAt: tx.now,
  });
}

export async function resolveAlert(
  tx: Tx,
  caller: Caller,
  id: string,
  note: string,
): Promise<AlertRow> {
  const alert = found(await lockAlert(tx, caller.orgId, id));
  if (alert.state === 'resolved') throw new Problem('alert_resolved');
  if (alert.state === 'open') throw new Problem('alert_not_acknowledged');
  // A channel that is mended hours later must not ring anyone for this.
  await stopRetrying(tx.db, causeOf(alert), tx.now);
  return changeAlert(tx.db, id, {
    state: 'resolved',
    resolvedBy: caller.userId,
    resolvedAt: tx.now,
    note,
  });
}
