/*
 *              still too long                60 s
 *   watching ─────────────────▶ asking ─────────────▶ alerted
 *      ▲ ▲          I'm OK        │                      │
 *      │ └────────────────────────┘                      │
 *      └─────────────────────────────────────────────────┘
 *                    motion, a scan or a touch
 *
 * - The spell is on disk, so a restart neither resets the clock nor ends a countdown.
 * - Silence from the sensor is not motion: the clock runs on.
 * - A countdown that came due while the app was dead gets its full minute, since nobody saw it.
 */
import { MINUTE, SECOND, type ProtectionState } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountCore } from '../account/core';
import type { Night } from '../night/night';
import type { ClientServices } from '../ports';
import type { Readable } from '../support/store';
import { watchCorrections } from './corrections';
import type { Duty } from './duty';
import { createSensing } from './sensing';

const KEY = 'spell';
const COUNTDOWN = MINUTE;
const SENSOR_CHECK = 5 * SECOND;

interface Spell {
  shiftId: string;
  phase: 'watching' | 'asking' | 'alerted';
  /** When the phase began, or for `watching` the last sign of life. */
  since: number;
}

/** Instants are by `time.now`. */
export interface MonitorState {
  protection: ProtectionState;
  /** When "Are you OK?" will be asked, if nothing happens first. */
  askAt: number | null;
  /** While it is being asked, when the alert will go. */
  alertAt: number | null;
}

export interface Monitor {
  state: Readable<MonitorState>;
  touch: () => void;
  /** "I'm OK". */
  confirmOk: () => void;
  /** An SOS has answered the question, so a countdown has nothing left to raise. */
  yieldToSos: () => void;
}

interface MonitorParts {
  core: AccountCore;
  services: ClientServices;
  night: Night;
  duty: Duty;
  raise: (sensorSilent: boolean) => void;
}

export function createMonitor({ core, services, night, duty, raise }: MonitorParts): Monitor {
  const { scope, storage, time } = core;
  const state = createStore<MonitorState>(() => ({
    protection: 'not_monitored',
    askAt: null,
    alertAt: null,
  }));
  let spell = storage.read<Spell | null>(KEY) ?? null;
  const readCorrection = watchCorrections(time, services.clock);
  let cancelReview: (() => void) | undefined;

  const sensing = createSensing(services, () => {
    // The alarm's own vibration shakes the phone.
    if (spell?.phase === 'asking') sensing.forget();
    if (sensing.protection() !== 'moving') return review();
    duty.claim();
    signOfLife();
  });

  function save(next: Spell | null): void {
    if (next !== spell) storage.tryWrite(KEY, next);
    spell = next;
  }

  /** When the server corrects the phone's idea of the time, the spell moves with it. */
  function now(): number {
    const correction = readCorrection();
    if (spell && correction !== 0) save({ ...spell, since: spell.since + correction });
    return time.now();
  }

  function enter(phase: Spell['phase']): void {
    const since = now();
    if (spell) save({ ...spell, phase, since });
    review();
  }

  function signOfLife(): void {
    if (spell && spell.phase !== 'asking') enter('watching');
  }

  function followShift(): void {
    const { shiftId, elsewhere } = duty.state.getState();
    const enabled = core.state.getState().organisation.watchesInactivity;
    if (!shiftId || !enabled || elsewhere) save(null);
    else if (spell?.shiftId !== shiftId) save({ shiftId, phase: 'watching', since: now() });
    sensing.setOn(enabled && shiftId !== null);
  }

  function deadlineOf({ phase, since }: Spell): number {
    if (phase === 'alerted') return Infinity;
    if (phase === 'asking') return since + COUNTDOWN;
    const stillUntil = since + core.state.getState().organisation.inactivityMinutes * MINUTE;
    const breakLeft = (night.state.getState().currentBreak?.endAt ?? -Infinity) - time.factTime();
    return Math.max(stillUntil, time.now() + breakLeft);
  }

  function review(): void {
    if (scope.closed) return;
    followShift();
    const at = now();
    const deadline = spell ? deadlineOf(spell) : Infinity;
    if (at >= deadline) {
      sensing.forget();
      if (spell?.phase === 'watching') return enter('asking');
      // The alert is stored first: a crash in between repeats it, and can't lose it.
      raise(sensing.protection() === 'not_monitored');
      return enter('alerted');
    }

    const protection = spell ? sensing.protection() : 'not_monitored';
    const wait = Math.min(deadline - at, protection === 'not_monitored' ? Infinity : SENSOR_CHECK);
    cancelReview?.();
    if (wait < Infinity) cancelReview = scope.after(wait, review);
    const next: MonitorState = {
      protection,
      askAt: spell?.phase === 'watching' ? deadline : null,
      alertAt: spell?.phase === 'asking' ? deadline : null,
    };
    if (!shallow(next, state.getState())) state.setState(next);
  }

  review();
  duty.state.subscribe(review);
  core.state.subscribe(({ organisation }, before) => {
    if (organisation !== before.organisation) review();
  });
  night.state.subscribe(({ activeShift }, before) => {
    const hasNewFact = (activeShift?.lastFactAt ?? 0) > (before.activeShift?.lastFactAt ?? 0);
    if (hasNewFact) signOfLife();
    review();
  });
  scope.onClose(() => sensing.setOn(false));

  return {
    state,
    touch: signOfLife,
    confirmOk: () => enter('watching'),
    yieldToSos() {
      if (spell?.phase === 'asking') enter('alerted');
    },
  };
}
