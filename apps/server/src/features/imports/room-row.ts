import { buildingInput, roomInput, stickerInput, tagUid, type RoomInput } from '@ronde/contract';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Entry } from './entries';
import { placesOf, type StickerPlace } from './sticker-place';
import { coveringOf, rolloutOf, yesOrNo } from './values';

export interface RoomInFile {
  building: string;
  address?: string | null;
  floor: string;
  roomNumber: string;
  /** Undefined where the file says nothing, and null where it clears a field. */
  fields: Partial<RoomInput>;
  stickers: { tagUid: string; place?: StickerPlace }[];
}

const tagUids = z.array(tagUid);
const stickerPlaces = z.array(stickerInput.pick({ mountedOn: true, label: true }));
const listOf = (text: string): string[] => text.split(/\s*[,;\r\n]\s*/).filter(Boolean);

function readStickers(entry: Entry<'rooms'>): RoomInFile['stickers'] {
  const uids = entry.optional('tagUid', tagUids, listOf) ?? [];
  const places = entry.optional('stickerPlace', stickerPlaces, placesOf) ?? [];
  const stickers = uids.map((uid, index) => ({ tagUid: uid, place: places[index] }));
  return uniqBy(stickers, (sticker) => sticker.tagUid);
}

export function readRoom(entry: Entry<'rooms'>): RoomInFile {
  const { shape } = roomInput;
  return {
    roomNumber: entry.read('roomNumber', shape.roomNumber),
    building: entry.read('building', buildingInput.shape.name),
    floor: entry.read('floor', shape.floor),
    address: entry.optional('address', buildingInput.shape.address),
    fields: {
      name: entry.has('name') ? entry.read('name', shape.name) : undefined,
      instructions: entry.has('instructions')
        ? entry.read('instructions', shape.instructions)
        : undefined,
      floorCovering: entry.optional('floorCovering', shape.floorCovering, coveringOf),
      rolloutStatus: entry.optional('rolloutStatus', shape.rolloutStatus.unwrap(), rolloutOf),
      indoor: entry.optional('indoor', shape.indoor, yesOrNo),
      noSignal: entry.optional('noSignal', shape.noSignal.unwrap(), yesOrNo),
    },
    stickers: readStickers(entry),
  };
}
