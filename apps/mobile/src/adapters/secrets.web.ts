import type { SecretStore } from '@ronde/client';
import { storage } from './storage';

const named = (key: string): string => `secret:${key}`;
const later = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);

/** A browser has no keychain. The server's content security policy keeps other scripts away. */
export function createSecrets(): SecretStore {
  // Tabs share one store. After a sign-in in another, this one would write over it with old news.
  addEventListener('storage', ({ key, newValue }) => {
    if (key?.startsWith(named('')) && newValue !== null) location.reload();
  });
  return {
    get: (key) => later(() => storage.get(named(key)) ?? null),
    set: (key, value) => later(() => storage.set(named(key), value)),
    remove: (key) => later(() => storage.remove(named(key))),
  };
}
