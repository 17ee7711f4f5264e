import { passwordEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { schedule } from '../../jobs/schedule';
import { redeemToken } from '../invites/service';
import { changePassword, resetRequest } from './service';

export const passwordHandlers = implement(passwordEndpoints, {
  async requestPasswordReset(ctx, { body }) {
    await ctx.write((tx) => schedule(tx, resetRequest, body));
    return { canSend: ('email' in body ? ctx.mailer : ctx.sms) !== null };
  },

  resetPassword: (ctx, { body }) =>
    redeemToken(ctx, { secret: body.token, purpose: 'reset' }, body),

  changePassword: (ctx, { caller, body }) => changePassword(ctx, caller, body),
});
