import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {splitIntoChunks} from '@utils/splitIntoChunks';
import type {KeyValueStorage} from './KeyValueStorage';

// Reads and removals bind one SQLite variable per key, and Android 11 and older
// allow 999. Writes run one statement per item.
const MAX_KEYS_PER_CALL = 900;

export function createDeviceStorage(): KeyValueStorage {
  // The library's default export is its legacy store, capped at 6 MB on Android.
  const storage = createAsyncStorage('tallypot');
  return {
    async getMany(keys) {
      const batches = await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(batch =>
          storage.getMany(batch),
        ),
      );
      return Object.fromEntries(
        batches.flatMap(items => Object.entries(items)),
      );
    },
    setMany: items => storage.setMany(items),
    async removeMany(keys) {
      await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(batch =>
          storage.removeMany(batch),
        ),
      );
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
