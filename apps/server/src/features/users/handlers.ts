import { userEndpoints } from '@ronde/contract';
import { idsOf } from '@ronde/rules';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { found } from '../../problem';
import { readInvitations, revokeMisdirectedTokens } from '../invites/service';
import { deleteDevicesOf } from '../notifications/service';
import { freeComingNights } from '../schedule/service';
import { accessTopic, endSessions } from '../sessions/service';
import { findUser, pageOfUsers } from './queries';
import { changeUser, createUser, toUser, updateUser } from './service';

export const userHandlers = implement(userEndpoints, {
  listPeople: async ({ db }, { caller, query }) =>
    mapPage(await pageOfUsers(db, caller.orgId, query), (row) => {
      const { id, displayName, role, active, joined } = toUser(row);
      return { id, displayName, role, active, joined };
    }),

  async listUsers(ctx, { caller: { orgId }, query }) {
    const page = await pageOfUsers(ctx.db, orgId, query);
    const invitations = await readInvitations(ctx, orgId, idsOf(page.items));
    return mapPage(page, (user) => ({
      ...toUser(user),
      invitation: invitations.get(user.id) ?? null,
    }));
  },

  createUser: (ctx, { caller: { orgId, user }, body }) =>
    ctx.write(async (tx) =>
      toUser(await createUser(tx, orgId, { language: user.language, ...body })),
    ),

  signOutUser: (ctx, { caller: { orgId }, params: { id } }) =>
    ctx.write(async (tx) =>
      endSessions(tx, { userId: found(await findUser(tx.db, { orgId, id })).id }),
    ),

  updateMe: (ctx, { caller, body }) =>
    ctx.write(async ({ db }) => toUser(await changeUser(db, caller.user, body))),

  updateUser: (ctx, { caller: { orgId }, params: { id }, body }) =>
    ctx.write(async (tx) => {
      const before = found(await findUser(tx.db, { orgId, id }));
      const user = await updateUser(tx, orgId, id, body);
      // A deactivated person's sessions stay, to tell them why; they must not come back to life.
      if (user.active && !before.active) await endSessions(tx, { userId: id });
      if (!user.active) await deleteDevicesOf(tx.db, id);
      if (!user.active) await freeComingNights(tx, orgId, { userId: id });
      await revokeMisdirectedTokens(tx.db, before, user);
      tx.signal(accessTopic(id));
      return toUser(user);
    }),
});
