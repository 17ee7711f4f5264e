import { randomBytes } from 'node:crypto';
import { createApi } from '@ronde/client';
import { foundOrganisation } from '@ronde/server';

export const PASSWORD = 'mop and bucket 42';

export const uniqueEmail = () => `${randomBytes(6).toString('hex')}@example.com`;
export const uniqueTagUid = () => `04${randomBytes(6).toString('hex').toUpperCase()}`;
export const tokenIn = (text) => /token=([\w-]+)/.exec(text)[1];

/** Someone signed in: their user record, their `token`, and the `api` as they see it. */
export function actorOf(server, { user, token }) {
  return { ...user, token, api: createApi({ serverUrl: server.url, fetch, token }) };
}

/** An empty organisation in Toronto with its admin signed in, built through the real API. */
export async function createCompany(
  server,
  { name = 'Boreal Cleaning', timezone = 'America/Toronto' } = {},
) {
  async function accept({ inviteUrl }, { seenNotice = true } = {}) {
    const body = { token: tokenIn(inviteUrl), password: PASSWORD };
    const actor = actorOf(server, await server.api.acceptInvite({ body }));
    return seenNotice ? { ...actor, ...(await actor.api.markNoticeSeen({ body: {} })) } : actor;
  }
  const firstAdmin = { email: uniqueEmail(), displayName: 'Ada Admin', language: 'en' };
  const admin = await accept(
    await foundOrganisation(server.ctx, { name, timezone, admin: firstAdmin }),
  );
  let mainBuilding;

  async function addRoom(roomNumber, fields = {}) {
    const buildingId =
      fields.buildingId ??
      (
        await (mainBuilding ??= admin.api.createBuilding({
          body: { name: 'Main Hall', address: '1 King St' },
        }))
      ).id;
    const room = await admin.api.createRoom({
      body: { buildingId, floor: '1', roomNumber, floorCovering: 'tile', indoor: true, ...fields },
    });
    const sticker = await admin.api.createSticker({
      body: { roomId: room.id, tagUid: uniqueTagUid(), mountedOn: 'door', label: '' },
    });
    return { ...room, sticker };
  }

  return {
    orgId: admin.orgId,
    admin,
    /** They have seen the privacy notice, unless `seenNotice` is false. */
    addPerson: async (role = 'employee', { seenNotice, ...fields } = {}) =>
      accept(
        await admin.api.invite({
          body: { email: uniqueEmail(), displayName: `The ${role}`, role, ...fields },
        }),
        { seenNotice },
      ),
    /** An active room with one `sticker`, in Main Hall unless `buildingId` is given. */
    addRoom,
    addRooms: (...roomNumbers) => Promise.all(roomNumbers.map((roomNumber) => addRoom(roomNumber))),
  };
}
