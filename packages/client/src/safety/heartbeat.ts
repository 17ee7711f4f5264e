import { MINUTE } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import type { ClientServices } from '../ports';
import { switchFor } from '../support/holds';
import type { Readable } from '../support/store';
import type { Duty } from './duty';
import type { Monitor } from './monitor';

interface HeartbeatParts {
  core: AccountCore;
  services: ClientServices;
  duty: Duty;
  monitor: Monitor;
}

/**
 * Tells the server each minute that this phone is alive. A beat that fails is dropped: sent late,
 * it would be a lie. Answers with whether the shift's start is stuck on the phone.
 */
export function startHeartbeat({
  core,
  services,
  duty,
  monitor,
}: HeartbeatParts): Readable<boolean> {
  const { api, outbox, scope } = core;
  const unheardOf = createStore(() => false);
  let battery: number | undefined;
  let movedSinceLastBeat = false;
  let lastBeatFailed = false;

  /** For the next beat, so that none ever waits for the battery. */
  function readBattery(): void {
    services.batteryPercent().then(
      (percent) => (battery = percent),
      () => (battery = undefined),
    );
  }

  function beat(): void {
    const { shiftId } = duty.state.getState();
    const { protection } = monitor.state.getState();
    if (!shiftId || scope.closed) return;
    const motion = protection === 'still' && movedSinceLastBeat ? 'moving' : protection;
    const pending = outbox.state.getState().pending.length;
    movedSinceLastBeat = false;
    lastBeatFailed = false;
    readBattery();
    api.sendHeartbeat({ body: { shiftId, motion, pending, battery } }).then(
      ({ known, movedAt }) => {
        // It may have been ended on another device.
        if (!known) void core.refresh();
        if (movedAt) duty.hearOfMotion(Date.parse(movedAt));
      },
      () => (lastBeatFailed = true),
    );
  }

  const setBeating = switchFor(() => {
    beat();
    const stops = [
      scope.every(MINUTE, beat),
      // A stairwell's few seconds of signal may fall between two beats.
      services.network.subscribe((connected) => connected && beat()),
      core.state.subscribe(({ online }, before) => {
        if (online && !before.online && lastBeatFailed) beat();
      }),
      monitor.state.subscribe(({ protection }, before) => {
        movedSinceLastBeat ||= protection === 'moving';
        if ((protection === 'not_monitored') !== (before.protection === 'not_monitored')) beat();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  });

  function review(): void {
    const { shiftId, elsewhere } = duty.state.getState();
    const { pending, stalled } = outbox.state.getState();
    const startIsPending = pending.some(
      ({ call, item }) =>
        call === 'uploadShiftEvents' && item.kind === 'start' && item.shiftId === shiftId,
    );
    unheardOf.setState(startIsPending && (stalled || !core.state.getState().online));
    setBeating(shiftId !== null && !elsewhere && !startIsPending && !scope.closed);
  }

  readBattery();
  review();
  for (const store of [duty.state, outbox.state, core.state]) store.subscribe(review);
  scope.onClose(review);
  return unheardOf;
}
