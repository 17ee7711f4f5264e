import { DAY, OUTAGE_AFTER, type Uptime } from '@ronde/rules';
import type { Context } from '../../context';
import { findUptimes, keepUptimes, saveUptime } from './uptime-queries';

/**
 * Notes that phones can be heard now, and answers with the last day's uptimes. All servers share
 * them, so one that starts beside another, or comes straight back, has had no outage.
 */
export function recordUptime(ctx: Context): Promise<Uptime[]> {
  return ctx.write(async ({ db, now }) => {
    await keepUptimes(db, now - DAY, now);
    const last = (await findUptimes(db)).at(-1);
    const upSince = Math.min(ctx.uptime.since(), now);
    const continues = last && upSince - last.endAt <= OUTAGE_AFTER;
    await saveUptime(db, { startAt: continues ? last.startAt : upSince, endAt: now });
    return findUptimes(db);
  });
}
