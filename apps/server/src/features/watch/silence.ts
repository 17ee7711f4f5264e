import { THRESHOLD_LIMITS } from '@ronde/contract';
import {
  lastContactAt,
  MINUTE,
  minutesOutOfSignal,
  nextStop,
  noContactDeadline,
  type Uptime,
} from '@ronde/rules';
import { hasModule } from '../../access';
import type { Context } from '../../context';
import type { OrganisationRow } from '../../db/tables/accounts';
import { raiseAlert, readStopsOf } from '../alerts/service';
import { checkEach } from './check-each';
import { findNoSignalRooms, findSilentShifts, type SilentShift } from './queries';
import { recordUptime } from './uptime';

export function watchesSilence(organisation: OrganisationRow): boolean {
  return (
    hasModule(organisation, 'inactivity') && organisation.settings.alertRules.no_contact.enabled
  );
}

/** Raises the alert if it is due. Otherwise answers with the earliest that it can be. */
async function checkSilence(
  ctx: Context,
  shift: SilentShift,
  organisation: OrganisationRow,
  uptimes: Uptime[],
): Promise<number> {
  const silence = {
    since: lastContactAt(shift),
    thresholdMinutes: organisation.settings.alertRules.no_contact.threshold,
    breaks: shift.breaks,
    uptimes,
  };
  // The route can only put the deadline off, so it isn't read before then.
  const earliest = noContactDeadline({ ...silence, noSignalMinutes: 0 });
  if (earliest > ctx.clock.now()) return earliest;

  const stops = await readStopsOf(ctx, shift);
  const noSignal = await findNoSignalRooms(
    ctx.db,
    stops.map(({ roomId }) => roomId),
  );
  const noSignalMinutes = minutesOutOfSignal(stops, shift.lastRoomId, noSignal);
  const deadline = noContactDeadline({ ...silence, noSignalMinutes });
  if (deadline > ctx.clock.now()) return deadline;

  await ctx.write(async (tx) => {
    // An upload since the shift was read ends the silence, and may be what shortened the deadline.
    if ((await findSilentShifts(tx.db, silence.since, shift.id)).length === 0) return;
    await raiseAlert(ctx, tx, organisation, {
      kind: 'no_contact',
      userId: shift.userId,
      shiftId: shift.id,
      silentSince: silence.since,
      lastRoomId: shift.lastRoomId,
      lastRoomAt: shift.lastScanAt,
      nextRoomId: nextStop(stops)?.roomId ?? null,
    });
  });
  return Infinity;
}

/** Raises the no-contact alerts that are due, and answers when to look again: `until` at the latest. */
export async function checkSilences(ctx: Context, until: number): Promise<number> {
  const uptimes = await recordUptime(ctx);
  const shifts = await findSilentShifts(ctx.db, until - THRESHOLD_LIMITS.no_contact.min * MINUTE);
  let againAt = until;
  await checkEach(ctx, shifts, async (shift, organisation) => {
    if (watchesSilence(organisation))
      againAt = Math.min(againAt, await checkSilence(ctx, shift, organisation, uptimes));
  });
  return againAt;
}
