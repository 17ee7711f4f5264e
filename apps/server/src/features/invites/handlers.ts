import { inviteEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { acceptInvite, inviteUser } from './service';

export const inviteHandlers = implement(inviteEndpoints, {
  invite: (ctx, { caller, body }) =>
    ctx.write((tx) =>
      inviteUser(tx, ctx.settings, caller.organisation, {
        language: caller.user.language,
        ...body,
      }),
    ),

  acceptInvite: (ctx, { body }) => acceptInvite(ctx, body.token, body.password),
});
