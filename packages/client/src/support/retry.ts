import { MINUTE, SECOND } from '@ronde/rules';
import type { Scope } from './scope';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = MINUTE;

/** Jittered, so that a crew who lost the server together don't come back together. */
export function backoff(failures: number): number {
  const wait = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - 1));
  return Math.round(wait * (0.6 + 0.4 * Math.random()));
}

/**
 * Answers with a function that makes an attempt now, unless one is under way. An attempt that
 * throws is made again after a wait that grows, for as long as the scope lasts.
 */
export function retrying(scope: Scope, attempt: () => Promise<void>): () => void {
  let running = false;
  let askedAgain = false;
  let failures = 0;
  let cancelWait: (() => void) | undefined;

  async function run(): Promise<void> {
    askedAgain = running;
    if (running || scope.closed) return;
    cancelWait?.();
    running = true;
    failures = await attempt().then(
      () => 0,
      () => failures + 1,
    );
    running = false;
    if (askedAgain) void run();
    else if (failures > 0) cancelWait = scope.after(backoff(failures), () => void run());
  }

  return () => void run();
}
