import { commonAdapters } from './src/adapters';
import { createNfc } from './src/adapters/nfc';
import { start } from './src/start';

start({
  ...commonAdapters(),
  nfc: createNfc(),
});
