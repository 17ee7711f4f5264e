import { inviteEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { fingerprint } from '../../ids';
import { found } from '../../problem';
import { getOrganisation } from '../organisations/service';
import { findUser } from '../users/service';
import { findTokenHolder } from './queries';
import { inviteUser, redeemToken, sendInvite } from './service';

export const inviteHandlers = implement(inviteEndpoints, {
  invite: (ctx, { caller, body }) =>
    ctx.write((tx) =>
      inviteUser(tx, ctx.settings, caller.organisation, {
        language: caller.user.language,
        ...body,
      }),
    ),

  resendInvite: (ctx, { caller: { orgId, organisation }, params: { id } }) =>
    ctx.write(async (tx) =>
      sendInvite(tx, ctx.settings, organisation, found(await findUser(tx.db, { orgId, id }))),
    ),

  async checkLink({ db, clock }, { body: { token, purpose } }) {
    const holder = await findTokenHolder(db, { id: fingerprint(token), purpose }, clock.now());
    const { orgId, displayName, email, language } = found(holder, 'link_expired');
    return {
      displayName,
      email,
      language,
      organisationName: (await getOrganisation(db, orgId)).name,
    };
  },

  acceptInvite: (ctx, { body }) =>
    redeemToken(ctx, { secret: body.token, purpose: 'invite' }, body),
});
