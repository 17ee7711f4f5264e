import { clock as realClock } from '@ronde/mobile/src/adapters/clock';
import { createMotionSwitch } from './motion-switch';
import { createNetworkSwitch } from './network-switch';
import { createStandInNfc } from './nfc';
import { createSkippableClock } from './skippable-clock';

const clock = createSkippableClock(realClock);

/** The entry point hands these to the app, and the panel's sections work them. */
export const standIns = {
  clock,
  motion: createMotionSwitch(clock),
  network: createNetworkSwitch(),
  nfc: createStandInNfc(),
};
