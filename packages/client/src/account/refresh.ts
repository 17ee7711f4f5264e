import { MINUTE, SECOND } from '@ronde/rules';
import type { StoreApi } from 'zustand/vanilla';
import { findLost } from '../outbox/lost';
import type { NetworkSignal } from '../ports';
import type { AccountCore, AccountState } from './core';
import { setOnline } from './session';
import type { SnapshotCache } from './snapshot-cache';

const IN_HAND_INTERVAL = MINUTE;
const IN_POCKET_INTERVAL = 5 * MINUTE;
const REST = 10 * SECOND;

interface RefreshParts extends Pick<AccountCore, 'outbox' | 'scope' | 'time'> {
  state: StoreApi<AccountState>;
  snapshots: SnapshotCache;
}

export function createRefresh(parts: RefreshParts): AccountCore['refresh'] {
  const { state, snapshots, outbox, scope, time } = parts;
  let latest = Promise.resolve(true);
  let waiting = false;

  async function refresh(): Promise<boolean> {
    waiting = false;
    if (scope.closed || state.getState().signedOut) return false;
    // Only what was acknowledged before the question is sure to be in the answer.
    const { sent } = outbox.state.getState();
    try {
      await snapshots.download();
    } catch {
      state.setState({ refreshFailed: true });
      return false;
    }
    const held = snapshots.held();
    if (scope.closed || !held.snapshot) return false;
    const { user, organisation, sessionExpiresAt, work } = held.snapshot;
    // Before the new snapshot takes the old one's place, on disk or on screen.
    const memory = {
      work: state.getState().snapshot?.work,
      sent,
      refused: outbox.state.getState().refused,
    };
    outbox.resend(findLost(memory, work, time.now()));
    const saved = snapshots.save();
    const me = { user, organisation, sessionExpiresAt };
    state.setState({ ...held, ...me, refreshedAt: time.now(), refreshFailed: false });
    outbox.settle(sent, saved);
    return true;
  }

  // One that is under way may predate what the caller has just changed, so callers share the next.
  return () => {
    if (!waiting) latest = latest.then(refresh, refresh);
    waiting = true;
    return latest;
  };
}

/** Uploads and refreshes at each moment when that may newly succeed, or bring something new. */
export function stayInTouch(
  { outbox, refresh, scope, foreground }: AccountCore,
  state: StoreApi<AccountState>,
  network: NetworkSignal,
): void {
  let resting = false;

  function catchUp(): void {
    // A moment later, so that an alert that waits for the same signal goes first.
    void Promise.resolve().then(() => {
      outbox.flush();
      return refresh();
    });
  }

  scope.onClose(
    network.subscribe((connected) => (connected ? catchUp() : setOnline(state, false))),
  );
  scope.onClose(foreground.subscribe((inHand) => inHand && catchUp()));
  state.subscribe(({ online }, before) => {
    if (!online || before.online || resting) return;
    // Behind a proxy that passes some calls and blocks others, each round would set off the next.
    resting = true;
    scope.after(REST, () => (resting = false));
    catchUp();
  });
  outbox.state.subscribe(({ pending }, before) => {
    if (pending.length === 0 && before.pending.length > 0) void refresh();
  });
  scope.every(IN_HAND_INTERVAL, () => foreground.getState() && void refresh());
  scope.every(IN_POCKET_INTERVAL, () => void refresh());
  catchUp();
}
