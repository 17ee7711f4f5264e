import { inTimeOrder, type ScanFact, type ScanKind } from './facts';
import { asItStoodAt, type History } from './history';
import { SECOND } from './units';
import type { RolloutStatus } from './vocabulary';

export const DUPLICATE_WINDOW = 30 * SECOND;

type Read = Pick<ScanFact, 'stickerId' | 'at' | 'followUpOf'>;

/** The arrive that opened the room the person is in, or null when they are between rooms. */
export function openingScan<T extends ScanFact>(shiftScans: readonly T[]): T | null {
  return inTimeOrder(shiftScans).reduce<T | null>((opening, scan) => {
    if (scan.kind === 'done') return null;
    return opening?.roomId === scan.roomId ? opening : scan;
  }, null);
}

/** A read closes the open room only by repeating the sticker, or the manual pick, that opened it. */
export function kindOfRead(
  read: Pick<ScanFact, 'roomId' | 'stickerId'>,
  shiftScans: readonly ScanFact[],
): ScanKind {
  const opening = openingScan(shiftScans);
  return opening?.roomId === read.roomId && opening.stickerId === read.stickerId
    ? 'done'
    : 'arrive';
}

function isStickerRead(scan: Read): boolean {
  return scan.stickerId !== null && scan.followUpOf == null;
}

/** `accepted` holds this person's stored scans, from any shift. */
export function isDuplicateRead(read: Read, accepted: readonly Read[]): boolean {
  return (
    isStickerRead(read) &&
    accepted.some(
      (other) =>
        Math.abs(other.at - read.at) < DUPLICATE_WINDOW &&
        other.stickerId === read.stickerId &&
        isStickerRead(other),
    )
  );
}

export function wasInService(history: History<{ status: RolloutStatus }>, at: number): boolean {
  return asItStoodAt(history, at)?.status === 'active';
}
