import type { HoursInput } from '@ronde/contract';
import {
  faultOf,
  isStruckOut,
  localDate,
  localTime,
  overlap,
  WORK_DATE_REACH,
  type ShiftCorrection,
} from '@ronde/rules';
import type { Caller, Tx } from '../../context';
import type { ShiftRow } from '../../db/tables/figures';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { correctShift, lockWithCrews, rangeAround } from '../figures/service';
import { notify } from '../notifications/service';
import { zoneOf } from '../organisations/service';
import { findDoubts, raiseDoubt, settleDoubts } from '../review/service';
import { getShift } from '../shifts/service';
import { findUser } from '../users/service';
import { lockShift } from './lock-shift';
import { addHistory, findShiftsOf } from './queries';
import { newsText, type News } from './text';
import { workedHoursOf } from './versions';

type ShiftKey = Pick<ShiftRow, 'id' | 'userId'>;

function toCorrection({ startAt, endAt, breaks }: HoursInput): ShiftCorrection {
  return {
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
    breaks: breaks
      .map((taken) => ({
        ...taken,
        startAt: Date.parse(taken.startAt),
        endAt: Date.parse(taken.endAt),
      }))
      .sort((a, b) => a.startAt - b.startAt),
  };
}

async function refuseOverlap(
  tx: Tx,
  { orgId, organisation }: Caller,
  { id, userId }: ShiftKey,
  correction: ShiftCorrection,
): Promise<void> {
  if (isStruckOut({ correction })) return;
  const zone = zoneOf(organisation);
  const dates = rangeAround([localDate(zone, correction.startAt)], WORK_DATE_REACH + 1);
  const nearby = await findShiftsOf(tx.db, { orgId, userIds: [userId], ...dates });
  const other = nearby.find(
    (shift) => shift.id !== id && !isStruckOut(shift) && overlap(shift, correction),
  );
  if (!other) return;
  throw new Problem('shifts_overlap', {
    shiftId: other.id,
    start: localTime(zone, other.startAt),
    end: localTime(zone, other.endAt ?? tx.now),
  });
}

async function tellOwner(tx: Tx, caller: Caller, shiftId: string, news: News): Promise<void> {
  const { orgId, userId, workDate } = await getShift(tx.db, caller, shiftId);
  if (userId === caller.userId) return;
  await notify(tx, [found(await findUser(tx.db, { orgId, id: userId }))], {
    event: { type: 'hours', shiftId },
    text: (language) => newsText(news, workDate, language),
    // Supervisors do this by day, when cleaners sleep.
    volume: 'quiet',
    cause: `shift:${shiftId}`,
  });
}

async function putInForce(
  tx: Tx,
  caller: Caller,
  shift: ShiftKey,
  input: HoursInput,
  before?: ShiftRow,
): Promise<void> {
  const correction = toCorrection(input);
  const fault = faultOf(correction, tx.now);
  if (fault) throw new Problem(fault);
  await refuseOverlap(tx, caller, shift, correction);

  const kind = before ? 'corrected' : 'added';
  // Ids order the history, and a correction comes before the sending back that it may cause.
  const entryId = newId();
  await correctShift(tx, caller.organisation, shift, correction);
  await addHistory(tx, [
    {
      id: entryId,
      orgId: caller.orgId,
      shiftId: shift.id,
      kind,
      authorId: caller.userId,
      note: input.reason,
      before: before && workedHoursOf(before),
      after: { ...correction, state: 'ended' },
    },
  ]);
  await tellOwner(tx, caller, shift.id, kind);
}

export async function addShift(
  tx: Tx,
  caller: Caller,
  id: string,
  { userId, ...input }: HoursInput & { userId: string },
): Promise<void> {
  found(await findUser(tx.db, { orgId: caller.orgId, id: userId }));
  await lockWithCrews(tx, caller.organisation, [{ userId, at: Date.parse(input.startAt) }]);
  await putInForce(tx, caller, { id, userId }, input);
}

export async function correctHours(
  tx: Tx,
  caller: Caller,
  id: string,
  { version, ...input }: HoursInput & { version: string },
): Promise<void> {
  const shift = await lockShift(tx, caller, id, version);
  await settleDoubts(tx, id, ['dispute', 'clock_skew'], caller.userId);
  await putInForce(tx, caller, shift, input, shift);
}

export async function disputeHours(
  tx: Tx,
  caller: Caller,
  id: string,
  { note }: { note: string },
): Promise<void> {
  const { orgId, userId } = caller;
  const shift = await lockShift(tx, caller, id);
  if (shift.userId !== userId) throw new Problem('not_found');
  const doubts = await findDoubts(tx.db, [id]);
  if (doubts.get(id)?.includes('dispute')) throw new Problem('dispute_open');
  await addHistory(tx, [{ orgId, shiftId: id, kind: 'disputed', authorId: userId, note }]);
  await raiseDoubt(tx, [shift], 'dispute', { note });
}

export async function answerDispute(
  tx: Tx,
  caller: Caller,
  id: string,
  { note }: { note: string },
): Promise<void> {
  const { orgId, userId } = caller;
  await lockShift(tx, caller, id);
  if (!(await settleDoubts(tx, id, ['dispute'], userId))) throw new Problem('no_dispute');
  await addHistory(tx, [{ orgId, shiftId: id, kind: 'answered', authorId: userId, note }]);
  await tellOwner(tx, caller, id, 'answered');
}
