import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './KeyValueStorage';

// Reads and removals bind one SQLite variable per key, and Android 11 and older
// allow 999. Writes run one statement per item.
const MAX_KEYS_PER_CALL = 900;

function splitKeys(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

export function createDeviceStorage(): KeyValueStorage {
  // The library's default export is its legacy store, capped at 6 MB on Android.
  const storage = createAsyncStorage('tallypot');
  return {
    async getMany(keys) {
      const batches = await Promise.all(
        splitKeys(keys).map(batch => storage.getMany(batch)),
      );
      return Object.fromEntries(
        batches.flatMap(items => Object.entries(items)),
      );
    },
    setMany: items => storage.setMany(items),
    async removeMany(keys) {
      await Promise.all(
        splitKeys(keys).map(batch => storage.removeMany(batch)),
      );
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
