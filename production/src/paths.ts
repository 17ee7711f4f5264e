import { resolve } from 'node:path';

export const WEB_ROOT = resolve(import.meta.dirname, '../../apps/mobile/dist');
