// Deleting a place only marks its row, since an offline phone may still hold scans of it.
import type { Building, Room, Sticker } from '@ronde/contract';
import type { History, RolloutStatus } from '@ronde/rules';

export interface TextKeys {
  matchKey: string;
  searchKey: string;
  sortKey: string;
}

export interface BuildingRow extends Building, TextKeys {
  deletedAt: number | null;
}

/** `archived` marks a deleted room that has scans. */
export interface RoomRow extends Room, TextKeys {
  orgId: string;
  statusHistory: History<{ status: RolloutStatus }>;
  /** Null until the room first moves. */
  placeHistory: History<Pick<Room, 'buildingId' | 'floor'>> | null;
  deletedAt: number | null;
}

export interface StickerRow extends Omit<Sticker, 'createdAt'> {
  orgId: string;
  createdAt: number;
  deletedAt: number | null;
}

/** Where a row waits until its whole import is ready. */
export interface Staged {
  importId: string;
  batch: number;
}

/** An import knows a room by its place, so it never moves one. */
export type StagedRoomRow = Staged & Omit<RoomRow, 'deletedAt' | 'placeHistory'>;
export type StagedStickerRow = Staged & Omit<StickerRow, 'deletedAt'>;
