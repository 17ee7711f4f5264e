import { MINUTE } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountCore } from '../account/core';
import type { Night } from '../night/night';
import type { Readable } from '../support/store';

const KEY = 'shift-elsewhere';
const CARRIED_KEY = 'shift-carried';

/** Two heartbeats. A device that has not reported motion since may have died. */
const MOVED_LATELY = 2 * MINUTE;

export interface DutyState {
  /** The active shift, while its owner is signed in here. */
  shiftId: string | null;
  /** It is being worked with another device. */
  elsewhere: boolean;
}

export interface Duty {
  state: Readable<DutyState>;
  /** This device is being carried. */
  claim: () => void;
  /** Some device, perhaps this one, reported motion to the server then. */
  hearOfMotion: (at: number) => void;
}

/**
 * Decides whether this is the device that its owner carries. A browser left open at the desk sees
 * the same shift, and must neither raise an alert nor vouch for a phone that has died. A device
 * stands down only on proof: a start or a scan made elsewhere since it last opened, moved or
 * scanned, or else motion elsewhere in a shift in which it has neither moved nor scanned. Pressing
 * Start shift or Break doesn't show that it is carried.
 */
export function createDuty(core: AccountCore, night: Night): Duty {
  const { outbox, storage, time } = core;
  const seen = new Set<string>();
  const state = createStore<DutyState>(() => ({ shiftId: null, elsewhere: false }));
  let claimedAt = time.factTime();
  let leftShiftId = storage.read<string | null>(KEY) ?? null;
  let carriedShiftId = storage.read<string | null>(CARRIED_KEY) ?? null;

  function leaveToOthers(shiftId: string | null): void {
    if (shiftId !== leftShiftId) storage.tryWrite(KEY, shiftId);
    leftShiftId = shiftId;
  }

  function publish(): void {
    const { activeShift } = night.state.getState();
    const shiftId = activeShift && !core.state.getState().signedOut ? activeShift.id : null;
    const next = { shiftId, elsewhere: shiftId !== null && shiftId === leftShiftId };
    if (!shallow(next, state.getState())) state.setState(next);
  }

  function claim(): void {
    const shiftId = night.state.getState().activeShift?.id ?? null;
    if (shiftId !== carriedShiftId) storage.tryWrite(CARRIED_KEY, shiftId);
    carriedShiftId = shiftId;
    claimedAt = time.factTime();
    leaveToOthers(null);
    publish();
  }

  function hearOfMotion(at: number): void {
    const { shiftId } = state.getState();
    if (shiftId === carriedShiftId || time.now() - at > MOVED_LATELY) return;
    leaveToOthers(shiftId);
    publish();
  }

  function readFacts(): void {
    const { events = [], scans = [] } = night.state.getState().activeShift ?? {};
    const queued = new Set(outbox.state.getState().pending.map(({ item }) => item.id));
    const starts = events.filter(({ kind }) => kind === 'start');
    for (const { id, at, shiftId, kind } of [...starts, ...scans]) {
      if (seen.has(id)) continue;
      seen.add(id);
      const madeHere = queued.has(id);
      if (madeHere && kind !== 'start') claim();
      if (!madeHere && at > claimedAt) leaveToOthers(shiftId);
    }
    publish();
  }

  readFacts();
  night.state.subscribe(readFacts);
  core.state.subscribe(publish);
  return { state, claim, hearOfMotion };
}
