import type { KeyValueStore } from '@ronde/client';
import { createMMKV, type MMKV } from 'react-native-mmkv';

let opened: MMKV | undefined;

/** A battery that dies in mid-write can leave a bad checksum, which must not cost the whole outbox. */
function mmkv(): MMKV {
  return (opened ??= createMMKV({ id: 'ronde', recoveryStrategy: 'recover-on-error' }));
}

export const storage: KeyValueStore = {
  get: (key) => mmkv().getString(key),
  set: (key, value) => mmkv().set(key, value),
  remove: (key) => void mmkv().remove(key),
  keys: () => mmkv().getAllKeys(),
};
