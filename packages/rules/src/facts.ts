export const SHIFT_EVENT_KINDS = ['start', 'end', 'break_start', 'break_end'] as const;
export type ShiftEventKind = (typeof SHIFT_EVENT_KINDS)[number];

export const SCAN_KINDS = ['arrive', 'done'] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

export const SKIP_REASONS = ['locked', 'occupied', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

interface Fact {
  id: string;
  shiftId: string;
  /** When it happened, after `correctTime`. */
  at: number;
  /** Whether `correctTime` moved it. */
  clockSkew?: boolean;
}

export interface ShiftEventFact extends Fact {
  kind: ShiftEventKind;
  /** The chosen length of a `break_start`. */
  minutes?: number | null;
}

export interface ScanFact extends Fact {
  kind: ScanKind;
  roomId: string;
  /** Null when the room was picked by hand. */
  stickerId: string | null;
  /** The read on whose card the other button was pressed. */
  followUpOf?: string | null;
  inService: boolean;
}

/** "Can't clean". */
export interface SkipFact extends Fact {
  roomId: string;
  reason: SkipReason;
  note?: string | null;
}

/** A supervisor's version of a shift. It outranks the shift's events, which stay as they are. */
export interface ShiftCorrection {
  startAt: number;
  endAt: number;
  breaks: { startAt: number; endAt: number; minutes: number }[];
}

/** Code-point order, which unlike `localeCompare` is the same on every device. */
export function compareIds(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Oldest first. Ties are broken by content, so the order of arrival never shows. */
export function inTimeOrder<T extends { id: string; at: number; followUpOf?: string | null }>(
  facts: readonly T[],
): T[] {
  return [...facts].sort(
    (a, b) =>
      a.at - b.at ||
      Number(a.followUpOf != null) - Number(b.followUpOf != null) ||
      compareIds(a.id, b.id),
  );
}
