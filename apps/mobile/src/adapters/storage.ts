import type { KeyValueStore } from '@ronde/client';
import { createMMKV, type MMKV } from 'react-native-mmkv';

let opened: MMKV | undefined;
const mmkv = (): MMKV => (opened ??= createMMKV({ id: 'ronde' }));

export const storage: KeyValueStore = {
  get: (key) => mmkv().getString(key),
  set: (key, value) => mmkv().set(key, value),
  remove: (key) => void mmkv().remove(key),
  keys: () => mmkv().getAllKeys(),
};
