import type { SecretStore } from '@ronde/client';
import { storage } from './storage';

const named = (key: string): string => `secret:${key}`;
const later = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);

/** A browser has no keychain. The server's content security policy keeps other scripts away. */
export const secrets: SecretStore = {
  get: (key) => later(() => storage.get(named(key)) ?? null),
  set: (key, value) => later(() => storage.set(named(key), value)),
  remove: (key) => later(() => storage.remove(named(key))),
};
