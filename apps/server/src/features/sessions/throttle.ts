// Guesses are counted for each pair of a source and an account, never for an account alone, so a
// stranger can use up nobody's allowance but their own. The source is a network address, except
// that a device on which the account has signed in before is a source by itself: it gets in even
// while a stranger, or a whole crew, is guessing from the same Wi-Fi.
import { MINUTE, SECOND } from '@ronde/rules';
import type { Context, Tx } from '../../context';
import { fingerprint } from '../../ids';
import { Problem } from '../../problem';
import {
  countAttempt,
  countTargets,
  forgetAttempts,
  forgetOldAttempts,
  type Attempt,
} from './throttle-queries';

const WINDOW = 15 * MINUTE;
const MOST_GUESSES = 10;
/** More accounts than a crew can be fumbling at once, and too few to try one password on a list. */
const MOST_TARGETS = 200;

// What was typed as a name may be a password.
const stored = ({ source, target }: Attempt): Attempt => ({ source, target: fingerprint(target) });

/** Counts one attempt, and answers with how long it must wait: 0 when it is within the allowance. */
export async function waitAfter({ db, now }: Tx, attempt: Attempt, most: number): Promise<number> {
  await forgetOldAttempts(db, now);
  const { count, forgottenAt } = await countAttempt(db, stored(attempt), now + WINDOW);
  const isOver = count > most || (await countTargets(db, attempt.source)) > MOST_TARGETS;
  return isOver ? forgottenAt - now : 0;
}

/** Runs `guess` if the allowance permits. It counts before it runs, and is forgotten if it succeeds. */
export async function throttled<T>(
  ctx: Context,
  attempt: Attempt,
  guess: () => Promise<T>,
): Promise<T> {
  await ctx.write(async (tx) => {
    const wait = await waitAfter(tx, attempt, MOST_GUESSES);
    if (wait > 0) throw new Problem('too_fast', { seconds: Math.ceil(wait / SECOND) });
  });
  const result = await guess();
  await ctx.write(({ db }) => forgetAttempts(db, stored(attempt)));
  return result;
}
