import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Tests start the built programs, and the built task thread, which loads far sooner than its source. */
export default function buildServer() {
  execSync('npm run -s build:server', { cwd: resolve(import.meta.dirname, '../..') });
}
