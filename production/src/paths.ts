import { resolve } from 'node:path';

// Right from production/src and from the bundles in dist/server alike.
export const WEB_ROOT = resolve(import.meta.dirname, '../../dist/web');
