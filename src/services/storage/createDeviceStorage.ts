import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './KeyValueStorage';

export function createDeviceStorage(): KeyValueStorage {
  // The library's default export is its legacy store, capped at 6 MB on Android.
  return createAsyncStorage('tallypot');
}
