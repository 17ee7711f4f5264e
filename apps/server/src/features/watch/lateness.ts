import { brokenRouteRules, groupBy, nextStop, nightState, startsLate } from '@ronde/rules';
import { chunk, partition, uniqBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { raiseAlert, readNightsOf } from '../alerts/service';
import { readNights } from '../figures/service';
import { checkEach } from './check-each';
import {
  findAwaitedNights,
  findShiftsLeftEarly,
  findShiftsToJudge,
  markJudged,
  type CaughtUpShift,
} from './lateness-queries';

/** Judging reads a night's scans. With more phones than this allows for, each waits its turn. */
const JUDGED_PER_PATROL = 2000;
const READ_TOGETHER = 25;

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
    await markJudged(tx.db, [shift]);
  });
}

/**
 * A route that is on time at one instant was on time before it, so all are first judged together, as
 * of the latest. Answers with those that are behind, and need judging as of their own.
 */
async function clearThoseOnTime(
  ctx: Context,
  shifts: CaughtUpShift[],
  { id, settings }: OrganisationRow,
): Promise<CaughtUpShift[]> {
  const at = Math.max(...shifts.map(({ caughtUpAt }) => caughtUpAt));
  const nights = shifts.map(({ userId, workDate }) => ({ userId, date: workDate }));
  const { outcomes } = await readNights(ctx.db, id, nights, at);
  const behindIds = outcomes
    .filter(
      (night) =>
        brokenRouteRules(night, at, settings.alertRules.route_overrun.threshold).length > 0,
    )
    .flatMap(({ shiftIds }) => shiftIds);
  const [behind, onTime] = partition(shifts, (shift) => behindIds.includes(shift.id));
  await ctx.write(({ db }) => markJudged(db, onTime));
  return behind;
}

export async function checkRoutes(ctx: Context): Promise<void> {
  const shifts = [
    ...(await findShiftsToJudge(ctx.db, JUDGED_PER_PATROL)),
    ...(await findShiftsLeftEarly(ctx.db, ctx.clock.now(), JUDGED_PER_PATROL)),
  ];
  const batches = [
    ...groupBy(
      uniqBy(shifts, ({ id }) => id),
      ({ orgId }) => orgId,
    ),
  ].flatMap(([orgId, own]) =>
    chunk(own, READ_TOGETHER).map((part) => ({ id: orgId, orgId, part })),
  );
  await checkEach(ctx, batches, async ({ part }, organisation) => {
    // If that fails, judging each alone finds the one at fault.
    const behind = await clearThoseOnTime(ctx, part, organisation).catch(() => part);
    await checkEach(ctx, behind, (shift) => judgeRoutes(ctx, shift, organisation));
  });
}
