// What phones upload. These rows are only ever added.
import type { BREAK_MINUTES, ScanKind, ShiftEventKind, SkipReason } from '@ronde/rules';

/** What is kept of every item of a queued call. */
export interface QueuedRow {
  id: string;
  orgId: string;
  userId: string;
  /** By the phone's clock. */
  reportedAt: number;
  /** The time that figures use. */
  at: number;
  clockSkew: boolean;
  syncedAt: number;
}

export interface ShiftEventRow extends QueuedRow {
  shiftId: string;
  kind: ShiftEventKind;
  minutes: (typeof BREAK_MINUTES)[number] | null;
}

/** The code, building, floor and `inService` are kept as they were, so later edits change no night. */
export interface ScanRow extends QueuedRow {
  shiftId: string;
  kind: ScanKind;
  roomId: string;
  stickerId: string | null;
  followUpOf: string | null;
  employeeCode: string;
  buildingId: string;
  floor: string;
  inService: boolean;
}

export interface SkipRow extends QueuedRow {
  shiftId: string;
  roomId: string;
  reason: SkipReason;
  note: string | null;
}

export interface RefusalRow {
  id: string;
  orgId: string;
  userId: string;
  call: string;
  itemId: string | null;
  item: string;
  /** Of the call and the item, so that one sent again is kept once. */
  fingerprint: string;
  reason: string;
  message: string;
  refusedAt: number;
}
