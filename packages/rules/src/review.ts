// What asks for a person's judgement. Nothing here changes pay or compliance.
import { groupBy, sumBy, unique } from './collections';
import { isPlanned } from './compliance';
import type { ScanFact } from './facts';
import type { StopOutcome } from './night-outcome';
import { MINUTE } from './units';
import type { Role } from './vocabulary';

/** Most pressing first. */
export const REVIEW_KINDS = [
  'dispute',
  'auto_closed',
  'after_approval',
  'overlong_break',
  'clock_skew',
  'swept_route',
  'refused_upload',
  'dead_sticker',
] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** Only an answer, a correction or an approval settles these. */
const DECISIONS: readonly ReviewKind[] = ['dispute', 'auto_closed', 'after_approval'];
const ABOUT_HOURS_ALONE: readonly ReviewKind[] = [...DECISIONS, 'overlong_break'];

/** These put a shift's hours in doubt, so approving in bulk passes it by. */
export const DOUBTS: readonly ReviewKind[] = [...ABOUT_HOURS_ALONE, 'clock_skew'];

export function isDismissible(kind: ReviewKind): boolean {
  return !DECISIONS.includes(kind);
}

export function reviewKindsShown(timeModuleOn: boolean): ReviewKind[] {
  return REVIEW_KINDS.filter((kind) => timeModuleOn || !ABOUT_HOURS_ALONE.includes(kind));
}

const SWEEP_MIN_STOPS = 3;
const SWEEP_UNDER_PERCENT = 25;

export interface Sweep {
  shiftId: string;
  stops: number;
  /** Of the expected time, rounded down. */
  percent: number;
}

/**
 * The shifts that went through their stops of one night in under a quarter of the expected time.
 * A last stop that no scan closed counts on neither side: waiting there would hide a sweep.
 */
export function sweepsOf(stops: readonly StopOutcome[]): Sweep[] {
  const enough = Math.min(SWEEP_MIN_STOPS, stops.filter(isPlanned).length);
  const visits = stops
    .flatMap(({ visit, expectedMinutes }) => (visit ? [{ ...visit, expectedMinutes }] : []))
    .sort((a, b) => b.startAt - a.startAt);

  return [...groupBy(visits, ({ shiftId }) => shiftId)].flatMap(([shiftId, own]) => {
    const [last, ...earlier] = own;
    const firstAt = Math.min(...own.map(({ startAt }) => startAt));
    const tookMs = last.startAt - firstAt + (last.measured ? (last.durationMs ?? 0) : 0);
    const expectedMs =
      sumBy(last.measured ? own : earlier, (stop) => stop.expectedMinutes) * MINUTE;
    if (own.length < enough || tookMs * 100 >= expectedMs * SWEEP_UNDER_PERCENT) return [];
    return [{ shiftId, stops: own.length, percent: Math.floor((tookMs * 100) / expectedMs) }];
  });
}

type Read = Pick<ScanFact, 'shiftId' | 'roomId' | 'stickerId' | 'at'>;

/** Shifts in a row that must pick a room by hand before its sticker is in doubt. */
export const DEAD_STICKER_SHIFTS = 3;
const ROOMS_THAT_BLAME_THE_PHONE = 4;

/** The rooms that one shift picked by hand, unless it picked many and read no sticker at all. */
export function roomsPickedByHand(scans: readonly Read[]): string[] {
  const picks = scans.filter(({ stickerId }) => stickerId === null);
  const roomIds = unique(picks.map(({ roomId }) => roomId));
  const hasNoReader = picks.length === scans.length && roomIds.length >= ROOMS_THAT_BLAME_THE_PHONE;
  return hasNoReader ? [] : roomIds;
}

/** How many shifts have picked one room by hand since `since`, and since its sticker was last read. */
export function shiftsPickingByHand(scans: readonly Read[], since: number): number {
  const lastReadAt = Math.max(since, ...scans.filter((scan) => scan.stickerId).map(({ at }) => at));
  return unique(scans.filter(({ at }) => at > lastReadAt).map(({ shiftId }) => shiftId)).length;
}

/** Supervisors can correct their own hours, so someone else approves them. An admin may be alone. */
export function mayApprove(approver: { id: string; role: Role }, ownerId: string): boolean {
  return approver.id !== ownerId || approver.role === 'admin';
}
