import { commonAdapters } from './src/adapters';
import { start } from './src/start';

start({
  ...commonAdapters(),
});
