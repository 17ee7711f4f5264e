import { heartbeatEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { isOnShift, saveHeartbeat } from './queries';
import { watchesSilence } from './silence';

export const watchHandlers = implement(heartbeatEndpoints, {
  async sendHeartbeat(ctx, { caller, body }) {
    const known = await isOnShift(ctx.db, caller.userId, body.shiftId);
    if (known) await ctx.write(({ db, now }) => saveHeartbeat(db, body, now));
    return { known, watched: known && watchesSilence(caller.organisation) };
  },
});
