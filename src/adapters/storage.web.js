import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const store = createStore('metwell', 'entries');

/** AsyncStorage's interface over IndexedDB. Its own web version is limited to 5 MB by localStorage. */
export const storage = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (keyList) => delMany(keyList, store),
  async multiGet(keyList) {
    const values = await getMany(keyList, store);
    return keyList.map((key, index) => [key, values[index] ?? null]);
  },
};
