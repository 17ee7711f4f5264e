/*
 * The phone's clock may be wrong, and may be changed with no server in reach. Its offset is learnt
 * at each contact, and in between the wall clock is held against the monotonic one:
 *
 * - Where it has fallen behind, it was set back.
 * - Where it has run ahead, it was set forward or the phone slept. To take sleep for a change would
 *   backdate honest work, so a change is believed only if the phone was awake throughout, or if it
 *   puts a wrong clock right.
 * - A restart loses the monotonic clock. The offset stands, unless time would have run backwards.
 */
import { correctTime, SECOND } from '@ronde/rules';
import type { Clock } from './ports';
import type { Shelf } from './support/shelf';

/** The two clocks part by this little without anyone touching them. */
const DRIFT = 2 * SECOND;

export interface Reading {
  phoneTime: number;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

export interface Time {
  /** The server's time, as well as the phone can tell. A change of its clock doesn't move it. */
  now: () => number;
  /** The time that a fact made now would have: the phone's own, unless its clock is wrong. */
  factTime: () => number;
  read(): Reading;
  /** From the answer to a call that was made at `askedAt`, by `now`. */
  learn(serverTime: number, askedAt: number): void;
  /** Vouches that the phone doesn't sleep, until the function that it answers with is called. */
  holdAwake(): () => void;
}

function isRight(offset: number): boolean {
  return !correctTime(0, offset).clockSkew;
}

function offsetAfterRestart(last: Reading | undefined, phoneTime: number): number {
  if (!last || phoneTime >= last.phoneTime - DRIFT) return last?.clockOffsetMs ?? 0;
  return Math.max(0, last.phoneTime + last.clockOffsetMs - phoneTime);
}

export function createTime(clock: Clock, shelf: Shelf): Time {
  let wall = clock.now();
  let monotonic = clock.monotonic();
  let offset = offsetAfterRestart(shelf.read<Reading>('clock'), wall);
  const holds = new Set<object>();

  function save(): Reading {
    const reading = { phoneTime: wall, clockOffsetMs: offset };
    shelf.tryWrite('clock', reading);
    return reading;
  }

  function now(): number {
    const expected = wall - monotonic;
    wall = clock.now();
    monotonic = clock.monotonic();
    const jump = Math.round(wall - monotonic - expected);
    const putRight = !isRight(offset) && isRight(offset - jump);
    if (jump < -DRIFT || (jump > DRIFT && (holds.size > 0 || putRight))) {
      offset -= jump;
      save();
    }
    return wall + offset;
  }

  return {
    now,
    factTime() {
      now();
      return correctTime(wall, offset).at;
    },
    read() {
      now();
      return save();
    },
    learn(serverTime, askedAt) {
      // The server read its clock at some point during the call, so a slow answer proves nothing.
      if (serverTime <= now() && serverTime >= askedAt) return;
      offset = serverTime - wall;
      save();
    },
    holdAwake() {
      const hold = {};
      now();
      holds.add(hold);
      return () => {
        now();
        holds.delete(hold);
      };
    },
  };
}
