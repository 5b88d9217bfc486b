/** AsyncStorage's interface in memory. Set `isFull` to make writes fail. */
export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  const storage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
  };
  return storage;
}
