import type { Building, Places, Room } from '@ronde/contract';
import { indexById } from '@ronde/rules';

export type PlacedRoom = Room & { buildingName: string };
export type HeldSticker = Places['stickers'][number];

export interface PlaceIndex {
  buildings: readonly Building[];
  rooms: readonly PlacedRoom[];
  stickers: readonly HeldSticker[];
  room: (id: string) => PlacedRoom | undefined;
  sticker: (id: string) => HeldSticker | undefined;
  /** Takes a normalised UID. */
  stickerByTag: (tagUid: string) => HeldSticker | undefined;
}

const NO_PLACES: Places = { buildings: [], rooms: [], stickers: [] };

export function indexPlaces(places = NO_PLACES): PlaceIndex {
  const { buildings, stickers } = places;
  const names = new Map(buildings.map(({ id, name }) => [id, name]));
  const rooms = places.rooms.map((room) => ({
    ...room,
    buildingName: names.get(room.buildingId) ?? '',
  }));
  const roomsById = indexById(rooms);
  const stickersById = indexById(stickers);
  const stickersByTag = new Map(stickers.map((sticker) => [sticker.tagUid, sticker]));
  return {
    buildings,
    rooms,
    stickers,
    room: (id) => roomsById.get(id),
    sticker: (id) => stickersById.get(id),
    stickerByTag: (tagUid) => stickersByTag.get(tagUid),
  };
}
