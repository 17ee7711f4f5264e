/*
 * The phone's clock may be wrong, and may be changed with no server in reach. Its offset is learnt
 * at each contact, and in between the wall clock is held against the monotonic one:
 *
 * - Where it has fallen behind, it was set back.
 * - Where it has run ahead, it was set forward or the phone slept. To take sleep for a change would
 *   backdate honest work, so a change is believed only if the phone was awake throughout, or if it
 *   puts a wrong clock right.
 * - A restart loses the monotonic clock. The offset stands, unless time would have run backwards.
 * - Each sleep and restart stays in doubt until the next contact. If that shows the time to be out,
 *   the one that best explains it is blamed, and what was dated since is corrected.
 */
import { correctTime, SECOND } from '@ronde/rules';
import type { Clock } from './ports';
import { createHolds } from './support/holds';
import type { Shelf } from './support/shelf';

/** The two clocks part by this little without anyone touching them. */
const DRIFT = 2 * SECOND;
const DOUBTS_KEPT = 50;

export interface Reading {
  phoneTime: number;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

/** A stretch that only the wall clock measured. */
interface Doubt {
  /** When it ended, by `now`. */
  at: number;
  length: number;
  /** It may have left `now` behind, and not only ahead. */
  mayLag: boolean;
}

/** `now` was out from `since` onwards, and `by` must be added to what it said. */
export interface Hindsight {
  since: number;
  by: number;
}

export interface Time {
  /** The server's time, as well as the phone can tell. A change of its clock doesn't move it. */
  now: () => number;
  /** The time that a fact made now would have: the phone's own, unless its clock is wrong. */
  factTime: () => number;
  read(): Reading;
  /** From the answer to a call that was made at `askedAt`, by `now`. */
  learn(serverTime: number, askedAt: number): void;
  /** The next contact may bring a hindsight. */
  inDoubt(): boolean;
  onHindsight(listener: (hindsight: Hindsight) => void): () => void;
  /** Vouches that the phone doesn't sleep, until the function that it answers with is called. */
  holdAwake(): () => void;
}

function isRight(offset: number): boolean {
  return !correctTime(0, offset).clockSkew;
}

function offsetAfterRestart(last: Reading | undefined, phoneTime: number): number {
  if (!last || phoneTime >= last.phoneTime - DRIFT) return last?.clockOffsetMs ?? 0;
  const justAfterLast = last.phoneTime + last.clockOffsetMs + 1;
  return Math.max(0, justAfterLast - phoneTime);
}

/** A plain sleep never leaves `now` behind, and no doubt puts it ahead by more than its length. */
function blame(doubts: readonly Doubt[], error: number): Doubt | undefined {
  if (isRight(error)) return undefined;
  return doubts
    .filter(({ length, mayLag }) =>
      error < 0 ? mayLag : length > error || isRight(length - error),
    )
    .sort((a, b) => a.length - b.length)[0];
}

export function createTime(clock: Clock, shelf: Shelf): Time {
  let wall = clock.now();
  let monotonic = clock.monotonic();
  const last = shelf.read<Reading>('clock');
  let offset = offsetAfterRestart(last, wall);
  let doubts = shelf.read<Doubt[]>('clock-doubts') ?? [];
  const awake = createHolds();
  const listeners = new Set<(hindsight: Hindsight) => void>();
  if (last) doubt(wall - last.phoneTime, true);

  function doubt(length: number, mayLag: boolean): void {
    if (isRight(length)) return;
    doubts = [...doubts, { at: wall + offset, length, mayLag }].slice(-DOUBTS_KEPT);
    shelf.tryWrite('clock-doubts', doubts);
  }

  /** `error` is how far `now` has turned out to be ahead. */
  function settleDoubts(error: number): void {
    const cause = blame(doubts, error);
    doubts = [];
    shelf.remove('clock-doubts');
    if (cause) listeners.forEach((listener) => listener({ since: cause.at, by: -error }));
  }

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
    if (jump < -DRIFT || (jump > DRIFT && (awake.state.getState() || putRight))) {
      offset -= jump;
      save();
      // A slow clock that slept for about as long as it is slow looks just like one put right.
      if (jump > 0 && !awake.state.getState()) doubt(offset + jump, true);
    } else {
      doubt(jump, false);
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
      const error = serverTime <= now() && serverTime >= askedAt ? 0 : wall + offset - serverTime;
      offset -= error;
      if (error !== 0) save();
      const latest = doubts.at(-1);
      if (latest && (error !== 0 || askedAt >= latest.at)) settleDoubts(error);
    },
    inDoubt: () => doubts.length > 0,
    onHindsight(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    holdAwake() {
      now();
      const release = awake.hold();
      return () => {
        now();
        release();
      };
    },
  };
}
