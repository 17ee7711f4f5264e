/** A key-value store in memory. Set `capacity`, in characters, to fill it up. */
export function createTestStorage(entries = {}) {
  const values = new Map<string, string>(Object.entries(entries));
  const storage = {
    capacity: Infinity,
    used: () => [...values.values()].reduce((sum, value) => sum + value.length, 0),
    get: (key) => values.get(key),
    set(key, value) {
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (storage.capacity < Infinity && storage.used() + growth > storage.capacity)
        throw new Error('The store is full.');
      values.set(key, value);
    },
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
  };
  return storage;
}

export function createTestSecrets() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
