import type { AlertInput } from '@ronde/contract';
import { correctTime, isInFuture, isSafetyKind, nextRepeatAt, nextStop } from '@ronde/rules';
import type { Caller, Context, Tx } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import type { AlertRow } from '../../db/tables/safety';
import { newId } from '../../ids';
import type { JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { Problem } from '../../problem';
import { findRoomLabels } from '../places/service';
import { noteContact } from '../watch/service';
import { announce } from './announce';
import { readStopsOf } from './nights';
import { changeAlert, findAlert, findShiftAt, insertAlert } from './queries';

export const alertRepeat: JobKind<{ orgId: string; alertId: string }> = { name: 'alert-repeat' };

type NewAlert = Pick<AlertRow, 'userId' | 'kind'> & Partial<AlertRow>;

/** Stores an alert and tells people of it. Null when it had been raised already. */
export async function raiseAlert(
  ctx: Context,
  tx: Tx,
  organisation: OrganisationRow,
  alert: NewAlert,
): Promise<AlertRow | null> {
  const row: AlertRow = {
    id: newId(),
    orgId: organisation.id,
    drill: false,
    state: 'open',
    raisedAt: tx.now,
    receivedAt: tx.now,
    shiftId: null,
    assignmentId: null,
    lastRoomId: null,
    lastRoomAt: null,
    nextRoomId: null,
    sensorSilent: false,
    silentSince: null,
    contactRenewedAt: null,
    okAt: null,
    handledBy: null,
    acknowledgedAt: null,
    resolvedBy: null,
    resolvedAt: null,
    note: '',
    ...alert,
  };
  if (!(await insertAlert(tx.db, row))) return null;
  await announce(ctx, tx, organisation, row);
  if (isSafetyKind(row.kind)) {
    const timing = { dueAt: nextRepeatAt(row.receivedAt, tx.now), urgent: true };
    await schedule(tx, alertRepeat, { orgId: row.orgId, alertId: row.id }, timing);
  }
  return row;
}

/** Puts the phone's times on the server's clock. One that can't be true becomes null. */
function timeReader(
  { clockOffsetMs, sentAt }: AlertInput,
  now: number,
): (time?: string) => number | null {
  const offset = clockOffsetMs ?? (sentAt ? now - Date.parse(sentAt) : 0);
  return (time = '') => {
    const { at } = correctTime(Date.parse(time), offset);
    return at > 0 && !isInFuture(at, now) ? at : null;
  };
}

/** The phone's word comes first: it may hold scans that the shift's rows lack. */
async function locate(
  ctx: Context,
  caller: Caller,
  sent: Pick<AlertRow, 'raisedAt' | 'lastRoomId' | 'lastRoomAt'>,
): Promise<Pick<AlertRow, 'shiftId' | 'lastRoomId' | 'lastRoomAt' | 'nextRoomId'>> {
  const shift = await findShiftAt(ctx.db, caller, sent.raisedAt);
  const isOurRoom = (await findRoomLabels(ctx.db, caller.orgId, [sent.lastRoomId ?? ''])).size > 0;
  const lastRoomId = isOurRoom ? sent.lastRoomId : (shift?.lastRoomId ?? null);
  const scannedAt = shift?.lastRoomId === lastRoomId ? shift.lastScanAt : null;
  return {
    shiftId: shift?.id ?? null,
    lastRoomId,
    lastRoomAt: (isOurRoom ? sent.lastRoomAt : null) ?? scannedAt,
    nextRoomId: (shift && nextStop(await readStopsOf(ctx, shift))?.roomId) ?? null,
  };
}

/** Takes a phone's alert whatever the modules and rules say now: the phone judged it worth sending. */
export async function receiveAlert(
  ctx: Context,
  caller: Caller,
  input: AlertInput,
): Promise<AlertRow> {
  const { id, type: kind, lastRoomId = null, sensorSilent = false } = input;
  const { userId, orgId, organisation } = caller;
  const now = ctx.clock.now();
  const timeOf = timeReader(input, now);
  const raisedAt = timeOf(input.raisedAt) ?? now;
  const okAt = input.okAt ? (timeOf(input.okAt) ?? now) : null;
  const place = await locate(ctx, caller, {
    raisedAt,
    lastRoomId,
    lastRoomAt: timeOf(input.lastRoomAt),
  });

  return ctx.write(async (tx) => {
    const alert = { id, userId, kind, raisedAt, sensorSilent, okAt, ...place };
    const raised = await raiseAlert(ctx, tx, organisation, alert);
    if (raised) await noteContact(tx.db, orgId, [userId], tx.now);
    const stored = raised ?? (await findAlert(tx.db, orgId, id));
    if (stored?.userId !== userId) throw new Problem('id_reused');
    return okAt !== null && stored.okAt === null ? changeAlert(tx.db, id, { okAt }) : stored;
  });
}
