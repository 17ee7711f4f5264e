import { notificationEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { Problem } from '../../problem';
import { awaitEvents, positionOf, readEvents } from './feed';
import { deleteDevice, saveDevice, sessionExists } from './queries';
import { scheduleSessionReminder } from './session-reminder';

export const notificationHandlers = implement(notificationEndpoints, {
  registerDevice: (ctx, { caller: { userId, session }, body: { token = null } }) =>
    ctx.write(async (tx) => {
      await tx.lock('sessions', session.id);
      if (!(await sessionExists(tx.db, session.id))) throw new Problem('unauthenticated');
      await deleteDevice(tx.db, { sessionId: session.id });
      if (token) {
        await saveDevice(tx.db, { token, sessionId: session.id, registeredAt: tx.now });
        await scheduleSessionReminder(tx, session);
      }
      return { userId, token };
    }),

  async listEvents(ctx, { caller, query: { since, wait }, reply }) {
    const after = await positionOf(ctx, caller.userId, since);
    if (wait === 0) return readEvents(ctx, caller.userId, after);
    return awaitEvents(ctx, caller, { after, seconds: wait, response: reply.raw });
  },
});
