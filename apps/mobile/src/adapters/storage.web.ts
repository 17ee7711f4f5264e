import type { KeyValueStore } from '@ronde/client';

/** Merely naming `localStorage` throws in a browser that denies it. */
function ifAllowed(): Storage | undefined {
  try {
    return localStorage;
  } catch {
    return undefined;
  }
}

/** MMKV's own web version falls back to memory in silence, and would confirm a scan that it loses. */
export const storage: KeyValueStore = {
  get: (key) => ifAllowed()?.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => ifAllowed()?.removeItem(key),
  keys: () => Object.keys(ifAllowed() ?? {}),
};
