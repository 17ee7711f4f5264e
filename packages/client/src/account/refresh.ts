import type { StoreApi } from 'zustand/vanilla';
import { findLost } from '../outbox/lost';
import type { AccountCore, AccountState } from './core';
import type { SnapshotCache } from './snapshot-cache';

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
