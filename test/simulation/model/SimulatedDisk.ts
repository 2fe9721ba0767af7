import type {KeyValueStorage} from '@services/storage/KeyValueStorage';
import {createEmitter} from '../../../dev/createEmitter';
import {createMemoryStorage} from '../../support/memoryServices';
import type {FaultInjector} from './FaultInjector';
import {sleep} from './sleep';

const SQLITE_MAX_VARIABLE_COUNT = 999;

/** Concurrent calls finish in any order, as they can in AsyncStorage. */
export class SimulatedDisk {
  readonly items = new Map<string, string>();
  /** Emits the keys of each completed write or removal, before the app learns of it. */
  readonly writes = createEmitter<string[]>();
  /** The disk is full once this many more `setMany` calls have succeeded. */
  remainingWriteCount = Infinity;

  constructor(private readonly faults: FaultInjector) {}

  /** Once `isProcessAlive` returns false, no call takes effect or settles. */
  openStorage(isProcessAlive: () => boolean): KeyValueStorage {
    const storage = createMemoryStorage(this.items);
    const blockIfKilled = () =>
      isProcessAlive() ? undefined : new Promise<never>(() => {});
    const runCall = async <Result>(
      keys: string[],
      call: () => Promise<Result>,
    ) => {
      if (keys.length > SQLITE_MAX_VARIABLE_COUNT) {
        throw new Error(`Too many SQL variables: ${keys.length}`);
      }
      await sleep(this.faults.getStorageDelayMs());
      await blockIfKilled();
      return call().finally(blockIfKilled);
    };

    return {
      getAllKeys: () => runCall([], storage.getAllKeys),
      getMany: keys => runCall(keys, () => storage.getMany(keys)),
      setMany: values =>
        runCall(Object.keys(values), async () => {
          this.reserveSpace();
          await storage.setMany(values);
          this.writes.emit(Object.keys(values));
        }),
      removeMany: keys =>
        runCall(keys, async () => {
          await storage.removeMany(keys);
          this.writes.emit(keys);
        }),
    };
  }

  listKeys(substring: string) {
    return [...this.items.keys()].filter(key => key.includes(substring));
  }

  private reserveSpace() {
    if (this.remainingWriteCount === 0) {
      this.faults.record('fullDisk');
      throw new Error('The disk is full');
    }
    this.remainingWriteCount -= 1;
  }
}
