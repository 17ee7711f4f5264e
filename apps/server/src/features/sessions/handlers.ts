import { sessionEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { endSessions, signIn, toMe } from './service';

export const sessionHandlers = implement(sessionEndpoints, {
  login: (ctx, { body, request }) => signIn(ctx, body, request.ip),

  logout: (ctx, { caller }) =>
    ctx.write((tx) => endSessions(tx, { userId: caller.userId, id: caller.session.id })),

  getMe: ({ clock }, { caller }) => toMe(caller, clock.now()),
});
