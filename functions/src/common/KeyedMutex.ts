import {Mutex} from 'async-mutex';

/** Runs tasks that share a key one at a time, within this process. */
export class KeyedMutex {
  private readonly mutexes = new Map<string, Mutex>();

  async runExclusive<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const mutex = this.mutexes.get(key) ?? new Mutex();
    this.mutexes.set(key, mutex);
    try {
      return await mutex.runExclusive(task);
    } finally {
      if (!mutex.isLocked()) {
        this.mutexes.delete(key);
      }
    }
  }
}
