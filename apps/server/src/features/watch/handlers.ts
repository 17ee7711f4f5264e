import { heartbeatEndpoints, toInstant } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { isActiveShiftOf, saveHeartbeat } from './queries';
import { watchesSilence } from './silence';

export const watchHandlers = implement(heartbeatEndpoints, {
  async sendHeartbeat(ctx, { caller, body }) {
    const known = await isActiveShiftOf(ctx.db, caller.userId, body.shiftId);
    if (!known) return { known, watched: false };
    const { movedAt } = await ctx.write(({ db, now }) => saveHeartbeat(db, body, now));
    return { known, watched: watchesSilence(caller.organisation), movedAt: toInstant(movedAt) };
  },
});
