import { resolve } from 'node:path';

export const WEB_ROOT = resolve(import.meta.dirname, '../../apps/mobile/dist');
export const WORKER_FILE = resolve(import.meta.dirname, '../../apps/server/dist/worker.js');
