import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { RoomRow, StickerRow } from '../../db/tables/places';

const BATCH_SIZE = 500;

export interface Batch {
  rooms: RoomRow[];
  stickers: StickerRow[];
}

/**
 * Packs rows as they come. Kept as objects, 100,000 would fill the memory of both threads, and
 * stall the main one while it received them.
 */
export class BatchPacker {
  private readonly batches: Uint8Array[] = [];
  private readonly open: Batch = { rooms: [], stickers: [] };
  private rowCount = 0;

  addRoom(room: RoomRow): void {
    if (this.open.rooms.push(room) === BATCH_SIZE)
      this.pack({ rooms: this.open.rooms.splice(0), stickers: [] });
  }

  addSticker(sticker: StickerRow): void {
    if (this.open.stickers.push(sticker) === BATCH_SIZE)
      this.pack({ rooms: [], stickers: this.open.stickers.splice(0) });
  }

  finish(): { batches: Uint8Array[]; rowCount: number } {
    this.pack(this.open);
    return { batches: this.batches, rowCount: this.rowCount };
  }

  private pack(batch: Batch): void {
    this.rowCount += batch.rooms.length + batch.stickers.length;
    this.batches.push(deflateRawSync(JSON.stringify(batch), { level: 1 }));
  }
}

export function unpackBatch(bytes: Uint8Array): Batch {
  return JSON.parse(inflateRawSync(bytes).toString()) as Batch;
}
