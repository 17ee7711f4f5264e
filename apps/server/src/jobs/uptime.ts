import { OUTAGE_AFTER } from '@ronde/rules';
import type { Clock } from '../ports/clock';

/** How long this server has been able to hear phones, so that its own absence isn't blamed on them. */
export interface OwnUptime {
  since(): number;
  /** Called every second or so, for as long as the process runs and the database works. */
  confirm(): void;
  /** A nearly full disk can refuse what phones send, and still take the jobs' small updates. */
  noteRefusedWrite(): void;
  isRefusingWrites(): boolean;
}

export function createUptime(clock: Clock): OwnUptime {
  let upSince = clock.now();
  // Elapsed time, since setting the clock is not an outage.
  let confirmedAt = performance.now();
  let refusedAt = -Infinity;

  function since(): number {
    const interrupted = performance.now() - confirmedAt > OUTAGE_AFTER;
    return interrupted ? clock.now() : Math.min(upSince, clock.now());
  }

  return {
    since,
    confirm() {
      upSince = since();
      confirmedAt = performance.now();
    },
    noteRefusedWrite() {
      upSince = clock.now();
      refusedAt = performance.now();
    },
    isRefusingWrites: () => performance.now() - refusedAt < OUTAGE_AFTER,
  };
}
