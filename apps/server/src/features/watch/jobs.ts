// Two standing jobs work every deadline out afresh from the rows. So a changed threshold, module,
// route or replacement applies to running shifts by itself, and an upload has no timer to move.
import { SECOND } from '@ronde/rules';
import type { Tx } from '../../context';
import { onJob, type JobKind } from '../../jobs/job';
import { schedule } from '../../jobs/schedule';
import { noteRenewedContact } from '../alerts/service';
import { checkRoutes, checkStarts } from './lateness';
import { remindToEndShifts } from './reminders';
import { checkSilences } from './silence';

const PATROL_EVERY = 10 * SECOND;

// Apart, so that no amount of lateness holds up the search for a silent phone.
const safetyPatrol: JobKind<object> = { name: 'safety-patrol' };
const schedulePatrol: JobKind<object> = { name: 'schedule-patrol' };

export async function startPatrols(tx: Tx): Promise<void> {
  await schedule(tx, safetyPatrol, {}, { key: 'standing', urgent: true });
  await schedule(tx, schedulePatrol, {}, { key: 'standing' });
}

export const watchJobs = [
  onJob(safetyPatrol, async (ctx) => {
    const againAt = await checkSilences(ctx, ctx.clock.now() + PATROL_EVERY);
    await noteRenewedContact(ctx);
    return { againAt };
  }),
  onJob(schedulePatrol, async (ctx) => {
    const againAt = ctx.clock.now() + PATROL_EVERY;
    await checkStarts(ctx);
    await checkRoutes(ctx);
    await remindToEndShifts(ctx);
    return { againAt };
  }),
];
