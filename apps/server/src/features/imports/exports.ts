import type { ImportKind } from '@ronde/contract';
import { groupBy, indexById } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { Cell, Table } from '../../files/table';
import { found } from '../../problem';
import { findBuildings, findPlacedRooms, findRooms, findStaff, findTags } from './queries';
import { spellPlaces } from './sticker-place';
import { readStoredRoutes } from './stored-routes';
import type { ExportText } from './text';

type Field = keyof ExportText['column'];
type Export = (db: Db, orgId: string, text: ExportText) => Promise<Omit<Table, 'name'>>;

function tableOf<Item>(
  items: Item[],
  text: ExportText,
  cells: Partial<Record<Field, (item: Item) => Cell>>,
): Omit<Table, 'name'> {
  const readers = Object.values(cells);
  return {
    columns: Object.keys(cells).map((field) => ({ title: text.column[field as Field] })),
    rows: items.map((item) => readers.map((read) => read(item))),
  };
}

export const exportsByKind: Record<ImportKind, Export> = {
  async rooms(db, orgId, text) {
    const rooms = groupBy(await findRooms(db, orgId), ({ buildingId }) => buildingId);
    const tags = groupBy(await findTags(db, orgId), ({ roomId }) => roomId);
    const items = (await findBuildings(db, orgId)).flatMap((building) =>
      (rooms.get(building.id) ?? []).map((room) => ({ building, room })),
    );
    return tableOf(items, text, {
      building: ({ building }) => building.name,
      floor: ({ room }) => room.floor,
      roomNumber: ({ room }) => room.roomNumber,
      name: ({ room }) => room.name,
      floorCovering: ({ room }) => text.covering[room.floorCovering],
      tagUid: ({ room }) =>
        tags
          .get(room.id)
          ?.map(({ tagUid }) => tagUid)
          .join(', ') ?? null,
      stickerPlace: ({ room }) => spellPlaces(tags.get(room.id) ?? [], text),
      rolloutStatus: ({ room }) => text.rollout[room.rolloutStatus],
      indoor: ({ room }) => (room.indoor ? text.yes : text.no),
      noSignal: ({ room }) => (room.noSignal ? text.yes : text.no),
      instructions: ({ room }) => room.instructions,
      address: ({ building }) => building.address,
    });
  },

  async staff(db, orgId, text) {
    const staff = (await findStaff(db, orgId)).filter(({ active }) => active);
    return tableOf(staff, text, {
      displayName: (user) => user.displayName,
      email: (user) => user.email,
      phone: (user) => user.phone,
      role: (user) => text.role[user.role],
      employeeCode: (user) => user.employeeCode,
      language: (user) => text.language[user.language],
    });
  },

  async routes(db, orgId, text) {
    const rooms = indexById(await findPlacedRooms(db, orgId));
    const items = (await readStoredRoutes(db, orgId)).flatMap((route) =>
      route.stops.map((stop, index) => ({
        route,
        stop,
        index,
        room: found(rooms.get(stop.roomId)),
      })),
    );
    return tableOf(items, text, {
      route: ({ route }) => route.name,
      order: ({ index }) => index + 1,
      building: ({ room }) => room.building,
      floor: ({ room }) => room.floor,
      roomNumber: ({ room }) => room.roomNumber,
      expectedMinutes: ({ stop }) => stop.expectedMinutes,
      weekdays: ({ route, index }) =>
        index === 0 ? route.weekdays.map((day) => text.weekdays[day - 1]).join(', ') : null,
    });
  },
};
