import { activationEndpoints } from '@ronde/contract';
import { sendFile } from '../../files/send-file';
import { implement } from '../../http/handlers';
import { addressOf } from '../../http/request-limit';
import { Problem } from '../../problem';
import { redeemToken } from '../invites/service';
import { throttled } from '../sessions/service';
import { issueCodes, secretOf } from './service';
import { slipsTask } from './tasks';

export const activationHandlers = implement(activationEndpoints, {
  async issueActivationCodes(ctx, { caller, body }) {
    if (body.bySms && !ctx.sms) throw new Problem('sms_not_set_up');
    const items = await ctx.write((tx) => issueCodes(tx, ctx.settings, caller.orgId, body));
    return { items, nextCursor: null };
  },

  async printActivationSlips(ctx, { caller: { orgId, organisation }, body, reply }) {
    const codes = await ctx.write((tx) => issueCodes(tx, ctx.settings, orgId, body));
    const bytes = await ctx.tasks.run(slipsTask, {
      codes,
      organisation,
      serverUrl: ctx.settings.publicUrl,
    });
    return sendFile(reply, { name: `activation ${organisation.slug}`, format: 'pdf', bytes });
  },

  activate: (ctx, { body, request }) =>
    throttled(ctx, { source: addressOf(request), target: `activation:${body.employeeCode}` }, () =>
      redeemToken(ctx, { secret: secretOf(body), purpose: 'activation' }, body),
    ),
});
