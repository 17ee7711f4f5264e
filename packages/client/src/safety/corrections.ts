import { SECOND } from '@ronde/rules';
import type { Clock } from '../ports';
import type { Time } from '../time';

/**
 * Answers with a function that says how far `time` has jumped since it was last called, beyond the
 * time that passed. Sleep is no jump: it stops the monotonic clock, but leaves the offset alone.
 */
export function watchCorrections(time: Time, clock: Clock): () => number {
  const read = (): { lead: number; offset: number } => ({
    lead: time.now() - clock.monotonic(),
    offset: time.now() - clock.now(),
  });
  let last = read();
  return () => {
    const before = last;
    last = read();
    const jump = Math.min(last.lead - before.lead, Math.max(0, last.offset - before.offset));
    return Math.abs(jump) > SECOND ? Math.round(jump) : 0;
  };
}
