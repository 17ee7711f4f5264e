import type { Db } from '../../db/database';
import { nameFrom, type ReadState } from './state';

export function findBuilding(
  db: Db,
  orgId: string,
  id = '',
): Promise<{ name: string; address: string | null } | undefined> {
  return db
    .selectFrom('buildings')
    .select(['name', 'address'])
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}

function countRooms(
  db: Db,
  scope: { orgId: string; buildingId?: string },
): Promise<{ rooms: number; activeRooms: number }> {
  return db
    .selectFrom('rooms')
    .select(({ fn }) => [
      fn.countAll<number>().as('rooms'),
      fn.countAll<number>().filterWhere('rolloutStatus', '=', 'active').as('activeRooms'),
    ])
    .where((eb) => eb.and({ ...scope, deletedAt: null }))
    .executeTakeFirstOrThrow();
}

const room: ReadState = async (db, { orgId, id = '' }) => {
  const fields = await db
    .selectFrom('rooms')
    .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
    .select(['floor', 'rolloutStatus', 'floorCovering', 'indoor', 'noSignal'])
    .select(['buildings.name as building', 'roomNumber', 'rooms.name'])
    .where('rooms.orgId', '=', orgId)
    .where('rooms.id', '=', id)
    .executeTakeFirst();
  return fields && { name: nameFrom(fields.building, fields.roomNumber, fields.name), fields };
};

export const placeStates = {
  room,

  async building(db, { orgId, id }) {
    const fields = await findBuilding(db, orgId, id);
    return fields && { name: fields.name, fields };
  },

  async rooms(db, { orgId, buildingId, floor }) {
    const building = await findBuilding(db, orgId, buildingId);
    if (!building) return undefined;
    return {
      name: building.name,
      facts: { floor },
      fields: await countRooms(db, { orgId, buildingId }),
    };
  },

  async allRooms(db, { orgId }) {
    const stickers = await db
      .selectFrom('stickers')
      .select((eb) => eb.fn.countAll<number>().as('stickers'))
      .where((eb) => eb.and({ orgId, deletedAt: null }))
      .executeTakeFirst();
    return { name: null, fields: { ...(await countRooms(db, { orgId })), ...stickers } };
  },

  async sticker(db, { orgId, id = '' }) {
    const sticker = await db
      .selectFrom('stickers')
      .select(['roomId', 'tagUid', 'mountedOn', 'label'])
      .where((eb) => eb.and({ orgId, id }))
      .executeTakeFirst();
    const place = sticker && (await room(db, { orgId, id: sticker.roomId }));
    if (!sticker || !place) return undefined;
    const { tagUid, mountedOn, label } = sticker;
    const roomNumber = place.fields?.roomNumber;
    return { name: place.name, fields: { tagUid, mountedOn, name: label || null, roomNumber } };
  },

  async ticket(db, { orgId, id = '' }) {
    const ticket = await db
      .selectFrom('tickets')
      .select(['roomId', 'title'])
      .where((eb) => eb.and({ orgId, id }))
      .executeTakeFirst();
    if (!ticket) return undefined;
    const place = await room(db, { orgId, id: ticket.roomId });
    return { name: nameFrom(ticket.title, place?.name) };
  },
} satisfies Record<string, ReadState>;
