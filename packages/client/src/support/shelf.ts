import type { KeyValueStore } from '../ports';

const KEPT = 'kept/';
const CACHED = 'cached/';

/** JSON values under one prefix of the phone's store. */
export interface Shelf {
  /** Undefined for a value that is missing or damaged. */
  read<T>(key: string): T | undefined;
  /** Throws when the value could not be saved. */
  write(key: string, value: unknown): void;
  /** Says whether the value was saved. */
  tryWrite(key: string, value: unknown): boolean;
  remove(key: string): void;
  keys(startingWith?: string): string[];
}

function attempt<T>(operation: () => T): T | undefined {
  try {
    return operation();
  } catch {
    return undefined;
  }
}

function shelf(store: KeyValueStore, prefix: string, save: KeyValueStore['set']): Shelf {
  function write(key: string, value: unknown): true {
    save(prefix + key, JSON.stringify(value));
    return true;
  }
  return {
    read: <T>(key: string) => attempt(() => JSON.parse(store.get(prefix + key) ?? '') as T),
    write,
    tryWrite: (key, value) => attempt(() => write(key, value)) ?? false,
    remove: (key) => attempt(() => store.remove(prefix + key)),
    keys: (startingWith = '') =>
      (attempt(() => store.keys()) ?? [])
        .filter((key) => key.startsWith(prefix + startingWith))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Other people's copies go first, then the largest. */
function evictionOrder(store: KeyValueStore, owner: string): string[] {
  return store
    .keys()
    .filter((key) => key.startsWith(CACHED))
    .map((key) => ({ key, own: key.startsWith(CACHED + owner), size: store.get(key)?.length ?? 0 }))
    .sort((a, b) => Number(a.own) - Number(b.own) || b.size - a.size)
    .map(({ key }) => key);
}

/** For what exists nowhere else. When the store is full, cached values give way to it. */
export function keptShelf(store: KeyValueStore, owner: string): Shelf {
  return shelf(store, `${KEPT}${owner}/`, (key, value) => {
    let evictable: string[] | undefined;
    for (;;) {
      try {
        return store.set(key, value);
      } catch (error) {
        const next = (evictable ??= evictionOrder(store, owner)).shift();
        if (next === undefined) throw error;
        store.remove(next);
      }
    }
  });
}

/** For copies of what the server holds. */
export function cachedShelf(store: KeyValueStore, owner: string): Shelf {
  return shelf(store, `${CACHED}${owner}/`, (key, value) => store.set(key, value));
}
