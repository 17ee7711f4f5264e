import { toInstant, type Sticker, type StickerInput } from '@ronde/contract';
import { groupBy } from '@ronde/rules';
import type { Tx } from '../../context';
import type { Db } from '../../db/database';
import type { StickerRow } from '../../db/tables/places';
import { newId } from '../../ids';
import { found, Problem } from '../../problem';
import { beginPlacesChange } from './changes';
import { findLiveRoom, findLiveSticker, findStickersIn, saveSticker } from './queries';

function toSticker({ orgId, deletedAt, createdAt, ...sticker }: StickerRow): Sticker {
  return { ...sticker, createdAt: toInstant(createdAt) };
}

async function store({ db }: Tx, sticker: StickerRow): Promise<Sticker> {
  const { id, orgId, roomId, tagUid } = sticker;
  found(await findLiveRoom(db, { orgId, id: roomId }), 'room_not_found');
  const twin = await findLiveSticker(db, { orgId, tagUid });
  if (twin && twin.id !== id) {
    const { roomNumber } = found(await findLiveRoom(db, { orgId, id: twin.roomId }));
    throw new Problem('tag_in_use', { room: roomNumber });
  }
  await saveSticker(db, sticker);
  return toSticker(sticker);
}

export async function createSticker(tx: Tx, orgId: string, input: StickerInput): Promise<Sticker> {
  await beginPlacesChange(tx, orgId);
  return store(tx, { ...input, id: newId(), orgId, createdAt: tx.now, deletedAt: null });
}

export async function updateSticker(
  tx: Tx,
  orgId: string,
  id: string,
  changes: Partial<StickerInput>,
): Promise<Sticker> {
  await beginPlacesChange(tx, orgId);
  return store(tx, { ...found(await findLiveSticker(tx.db, { orgId, id })), ...changes });
}

export async function deleteSticker(tx: Tx, orgId: string, id: string): Promise<void> {
  await beginPlacesChange(tx, orgId);
  const sticker = found(await findLiveSticker(tx.db, { orgId, id }));
  await saveSticker(tx.db, { ...sticker, deletedAt: tx.now });
}

export async function stickersByRoom(
  db: Db,
  orgId: string,
  roomIds: string[],
): Promise<Map<string, Sticker[]>> {
  const stickers = await findStickersIn(db, orgId, roomIds);
  return groupBy(stickers.map(toSticker), ({ roomId }) => roomId);
}
