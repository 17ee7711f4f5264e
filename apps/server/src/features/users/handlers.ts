import { userEndpoints } from '@ronde/contract';
import { mapPage } from '../../db/page';
import { implement } from '../../http/handlers';
import { deleteDevicesOf } from '../notifications/service';
import { freeComingNights } from '../schedule/service';
import { accessTopic, endSessions } from '../sessions/service';
import { findUser, pageOfUsers } from './queries';
import { toUser, updateUser } from './service';

export const userHandlers = implement(userEndpoints, {
  listPeople: async ({ db }, { caller, query }) =>
    mapPage(await pageOfUsers(db, caller.orgId, query), ({ id, displayName, role, active }) => ({
      id,
      displayName,
      role,
      active,
    })),

  listUsers: async ({ db }, { caller, query }) =>
    mapPage(await pageOfUsers(db, caller.orgId, query), toUser),

  updateUser: (ctx, { caller: { orgId }, params: { id }, body }) =>
    ctx.write(async (tx) => {
      const before = await findUser(tx.db, { orgId, id });
      const user = await updateUser(tx, orgId, id, body);
      // A deactivated person's sessions stay, to tell them why; they must not come back to life.
      if (user.active && !before?.active) await endSessions(tx, { userId: id });
      if (!user.active) await deleteDevicesOf(tx.db, id);
      if (!user.active) await freeComingNights(tx, orgId, { userId: id });
      tx.signal(accessTopic(id));
      return toUser(user);
    }),
});
