import { MINUTE, SECOND } from '@ronde/rules';
import type { StoreApi } from 'zustand/vanilla';
import type { NetworkSignal } from '../ports';
import type { AccountCore, AccountState } from './core';
import { setOnline } from './session';

const IN_HAND_INTERVAL = MINUTE;
const IN_POCKET_INTERVAL = 5 * MINUTE;
const REST = 10 * SECOND;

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
