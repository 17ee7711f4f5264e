import { sessionEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { addressOf } from '../../http/request-limit';
import { endSessions } from './service';
import { signIn, toMe } from './sign-in';

export const sessionHandlers = implement(sessionEndpoints, {
  login: (ctx, { body, request }) => signIn(ctx, body, addressOf(request)),

  logout: (ctx, { caller }) =>
    ctx.write((tx) => endSessions(tx, { userId: caller.userId, id: caller.session.id })),

  getMe: ({ clock }, { caller }) => toMe(caller, clock.now()),
});
