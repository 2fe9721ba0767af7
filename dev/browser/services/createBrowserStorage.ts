import {
  createStore,
  delMany,
  getMany,
  keys as getKeys,
  setMany,
} from 'idb-keyval';
import type {KeyValueStorage} from '@services/storage/KeyValueStorage';

export function createBrowserStorage(storageScope: string): KeyValueStorage {
  const store = createStore(storageScope, 'items');
  return {
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: items => setMany(Object.entries(items), store),
    removeMany: keys => delMany(keys, store),
    getAllKeys: () => getKeys<string>(store),
  };
}
