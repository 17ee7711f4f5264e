import { commonAdapters } from '@ronde/mobile/src/adapters';
import { start } from '@ronde/mobile/src/start';
import { DevFrame } from './phone/dev-frame';
import { createLocalPush } from './phone/local-push';
import { standIns } from './phone/stand-ins';

const real = commonAdapters();

start(
  {
    ...real,
    clock: standIns.clock,
    motion: standIns.motion.around(real.motion),
    nfc: standIns.nfc,
    ...standIns.network.around(real),
    push: createLocalPush(real.notifications, real.newId()),
  },
  DevFrame,
);

// For the browser's console, and for tests that drive the app from outside.
Object.assign(globalThis, { standIns });
