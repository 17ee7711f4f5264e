import { commonAdapters } from '@ronde/mobile/src/adapters';
import { start } from '@ronde/mobile/src/start';
import { DevFrame } from './phone/dev-frame';
import { forgetEarlierRuns } from './phone/earlier-runs';
import { createLocalPush } from './phone/local-push';
import { standIns } from './phone/stand-ins';

const real = commonAdapters();
forgetEarlierRuns(real.storage, process.env.EXPO_PUBLIC_DEMO_RUN);

start(
  {
    ...real,
    clock: standIns.clock,
    motion: standIns.motion.around(real.motion),
    nfc: standIns.nfc,
    ...standIns.network.around(real),
    push: createLocalPush(real.notifications, `local:${real.newId()}`),
  },
  DevFrame,
);

// For the browser's console, and for tests that drive the app from outside.
Object.assign(globalThis, { standIns });
