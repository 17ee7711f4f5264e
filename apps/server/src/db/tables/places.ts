// Deleting a place only marks its row, since an offline phone may still hold scans of it.
import type { Building, Room, Sticker } from '@ronde/contract';
import type { RolloutStatus } from '@ronde/rules';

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
  /** Oldest first. */
  statusHistory: { since: number; status: RolloutStatus }[];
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

export type StagedRoomRow = Staged & Omit<RoomRow, 'deletedAt'>;
export type StagedStickerRow = Staged & Omit<StickerRow, 'deletedAt'>;
