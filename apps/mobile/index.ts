import { commonAdapters } from './src/adapters';
import { createNfc } from './src/adapters/nfc';
import { createPushChannel } from './src/adapters/push-channel';
import { start } from './src/start';

const common = commonAdapters();

start({
  ...common,
  push: createPushChannel(common.notifications),
  nfc: createNfc(),
});
