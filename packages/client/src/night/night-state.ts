import type { HeldAssignment } from '@ronde/contract';
import { AUTO_CLOSE_AFTER, ownNight, SECOND, type OwnNight, type OwnShift } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import type { Readable } from '../support/store';
import { workOf } from './work';

/** For what only drifts with time: "overdue", and which date is today. */
const REVIEW_INTERVAL = 30 * SECOND;

export interface NightState extends OwnNight<HeldAssignment> {
  /** The latest shift, if it ran into its 14 hours and the person has not said that it is over. */
  autoClosed: OwnShift | null;
}

interface LiveNight {
  state: Readable<NightState>;
  /** The state, brought up to date first if a timer has slept through its moment. */
  current: () => NightState;
}

function nextChangeAt({ activeShift, currentBreak }: NightState): number {
  const closesAt = (activeShift?.startAt ?? Infinity) + AUTO_CLOSE_AFTER;
  return Math.min(closesAt, currentBreak?.endAt ?? Infinity);
}

/** Nothing of the night is stored: it follows from the snapshot, the outbox and the time. */
export function watchNight(core: AccountCore): LiveNight {
  const { userId, outbox, scope, time, foreground } = core;
  let cancelTimer: (() => void) | undefined;

  function judge(): NightState {
    const account = core.state.getState();
    const now = time.factTime();
    const work = workOf(account, outbox.state.getState());
    const own = ownNight(work, { userId, zone: account.organisation.zone, now });
    const latest = own.shifts.at(-1);
    const unanswered =
      latest?.state === 'auto_closed' && latest.events.every(({ kind }) => kind !== 'end');
    const night = { ...own, autoClosed: unanswered ? latest : null };
    cancelTimer?.();
    cancelTimer = scope.after(Math.min(nextChangeAt(night) - now, REVIEW_INTERVAL), update);
    return night;
  }

  function update(): void {
    state.setState(judge());
  }

  const state = createStore(judge);
  outbox.state.subscribe(({ pending, sent }, before) => {
    if (pending !== before.pending || sent !== before.sent) update();
  });
  core.state.subscribe(({ snapshot, places }, before) => {
    if (snapshot !== before.snapshot || places !== before.places) update();
  });
  scope.onClose(foreground.subscribe(update));

  return {
    state,
    current() {
      if (time.factTime() >= nextChangeAt(state.getState())) update();
      return state.getState();
    },
  };
}
