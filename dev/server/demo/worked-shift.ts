import { hash, randomUUID } from 'node:crypto';
import { toInstant, type ScanItem, type ShiftEventItem, type SkipItem } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import type { DemoRoom } from './demo';
import { expectedMinutesOf, type Post } from './rota';

export interface Outbox {
  events: ShiftEventItem[];
  scans: ScanItem[];
  skips: SkipItem[];
}

export type Mishap = 'forgot_end' | 'long_break' | 'wrong_clock' | 'swept_route';

interface Plan {
  /** The same seed gives the same night. */
  seed: string;
  rooms: DemoRoom[];
  habits: Post['habits'];
  plannedStartAt: number;
  mishap?: Mishap;
}

/** Its sticker is dead, so it is always picked by hand. */
const UNREADABLE_ROOM = 'Mail room';

/** Room 304 of the tower, whose tenant often locks it. */
const LOCKED_ROOM = 'Legal library';

/** From 0 up to 1. */
export function luckOf(seed: string): number {
  return hash('sha1', seed, 'buffer').readUInt32BE() / 2 ** 32;
}

/** What a cleaner's phone has recorded of one shift by `now`. */
export function workShift(
  { seed, rooms, habits, plannedStartAt, mishap }: Plan,
  now: number,
): Outbox {
  const outbox: Outbox = { events: [], scans: [], skips: [] };
  const common = {
    shiftId: randomUUID(),
    clockOffsetMs: mishap === 'wrong_clock' ? -47 * MINUTE : 0,
  };
  let draws = 0;
  const between = (low: number, high: number): number =>
    low + (high - low) * luckOf(`${seed} ${draws++}`);
  let time = plannedStartAt;
  const pass = (minutes: number): number => (time += Math.round(minutes * MINUTE));
  const onPhone = (): string => toInstant(time - common.clockOffsetMs);

  function event(kind: ShiftEventItem['kind'], minutes?: 15 | 30): void {
    if (time <= now)
      outbox.events.push({ ...common, id: randomUUID(), kind, minutes, at: onPhone() });
  }

  function scan(kind: ScanItem['kind'], { id: roomId, name, sticker }: DemoRoom): void {
    const stickerId = sticker && name !== UNREADABLE_ROOM ? sticker.id : null;
    if (time <= now)
      outbox.scans.push({
        ...common,
        id: randomUUID(),
        kind,
        roomId,
        stickerId,
        scannedAt: onPhone(),
      });
  }

  function miss({ id: roomId }: DemoRoom, reason?: SkipItem['reason']): void {
    if (reason && time <= now)
      outbox.skips.push({ ...common, id: randomUUID(), roomId, reason, at: onPhone() });
  }

  function rest(minutes: 15 | 30): void {
    event('break_start', minutes);
    pass(mishap === 'long_break' ? minutes + 19 : between(minutes - 3, minutes + 2));
    event('break_end');
  }

  pass(between(-6, 6));
  event('start');
  rooms.forEach((room, index) => {
    if (index === Math.floor(rooms.length / 2)) rest(rooms.length > 18 ? 30 : 15);
    pass(between(0.5, 2));
    if (room.name === LOCKED_ROOM && luckOf(seed) < 0.25) return miss(room, 'locked');
    if (between(0, 1) < habits.misses)
      return miss(room, (['locked', 'locked', 'occupied'] as const)[Math.floor(between(0, 4))]);
    scan('arrive', room);
    pass(
      mishap === 'swept_route' ? 0.6 : expectedMinutesOf(room) * habits.pace * between(0.7, 1.3),
    );
    scan('done', room);
  });
  pass(between(8, 20));
  if (mishap !== 'forgot_end') event('end');
  return outbox;
}
