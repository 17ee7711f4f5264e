import type { KeyValueStore } from '@ronde/client';

const KEY = 'demo-run';

/** Each `npm run dev` has a new database, which knows nothing of the accounts that a device holds. */
export function forgetEarlierRuns(storage: KeyValueStore, run: string | undefined): void {
  if (!run || storage.get(KEY) === run) return;
  for (const key of storage.keys()) storage.remove(key);
  storage.set(KEY, run);
}
