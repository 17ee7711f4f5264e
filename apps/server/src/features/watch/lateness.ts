import { brokenRouteRules, nextStop, nightState, startsLate } from '@ronde/rules';
import type { Context } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { raiseAlert, readNightsOf } from '../alerts/service';
import { notify } from '../notifications/service';
import { checkEach } from './check-each';
import {
  findAwaitedNights,
  findOverstayers,
  findShiftsLeftEarly,
  findShiftsToJudge,
  markJudged,
  markReminded,
  type CaughtUpShift,
} from './queries';
import { endShiftReminder } from './text';

/** Judging reads a night's scans. With more phones than this allows for, each waits its turn. */
const JUDGED_PER_PATROL = 200;

export async function checkStarts(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await checkEach(ctx, await findAwaitedNights(ctx.db, now), async (night, organisation) => {
    const { enabled, threshold } = organisation.settings.alertRules.late_start;
    if (!enabled || !startsLate(night.plannedStartAt, threshold, now)) return;
    const alert = { kind: 'late_start', userId: night.userId, assignmentId: night.id } as const;
    await ctx.write((tx) => raiseAlert(ctx, tx, organisation, alert));
  });
}

async function judgeRoutes(
  ctx: Context,
  shift: CaughtUpShift,
  organisation: OrganisationRow,
): Promise<void> {
  const { userId, caughtUpAt } = shift;
  const rules = organisation.settings.alertRules;
  const nights = await readNightsOf(ctx.db, shift, caughtUpAt);
  const alerts = nights
    .filter((night) => nightState({ ...night.assignment, ...night }, ctx.clock.now()) !== 'over')
    .flatMap((night) =>
      brokenRouteRules(night, caughtUpAt, rules.route_overrun.threshold).map((kind) => ({
        kind,
        userId,
        shiftId: shift.id,
        assignmentId: night.assignment.id,
        lastRoomId: shift.lastRoomId,
        lastRoomAt: shift.lastScanAt,
        nextRoomId: nextStop(night.stops)?.roomId ?? null,
      })),
    )
    .filter(({ kind }) => rules[kind].enabled);
  await ctx.write(async (tx) => {
    for (const alert of alerts) await raiseAlert(ctx, tx, organisation, alert);
    await markJudged(tx.db, shift.id, caughtUpAt);
  });
}

export async function checkRoutes(ctx: Context): Promise<void> {
  const shifts = [
    ...(await findShiftsToJudge(ctx.db, JUDGED_PER_PATROL)),
    ...(await findShiftsLeftEarly(ctx.db, ctx.clock.now(), JUDGED_PER_PATROL)),
  ];
  await checkEach(ctx, shifts, (shift, organisation) => judgeRoutes(ctx, shift, organisation));
}

export async function remindToEndShifts(ctx: Context): Promise<void> {
  for (const { shiftId, ...person } of await findOverstayers(ctx.db, ctx.clock.now())) {
    await ctx.write(async (tx) => {
      if (!(await markReminded(tx.db, shiftId, tx.now))) return;
      await notify(tx, [person], {
        event: { type: 'shift_reminder', shiftId },
        text: (language) => endShiftReminder[language],
        cause: `shift:${shiftId}`,
      });
    });
  }
}
