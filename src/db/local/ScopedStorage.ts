import type {KeyValueStorage} from '@services/storage/KeyValueStorage';
import {splitIntoChunks} from '@utils/splitIntoChunks';

const STORAGE_FORMAT_VERSION = 1;

/** AsyncStorage binds one SQL variable per key; SQLite allows 999 on Android 11 and older. */
export const MAX_KEYS_PER_CALL = 999;

function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** JSON values under one key prefix. A missing or unparsable value reads as null. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.storage, `${this.prefix}${name}/`);
  }

  async read(key: string): Promise<unknown> {
    const [value] = await this.readMany([key]);
    return value;
  }

  async readMany(keys: readonly string[]): Promise<unknown[]> {
    const values: unknown[] = [];
    for (const fullKeys of this.toFullKeyChunks(keys)) {
      const items = await this.storage.getMany(fullKeys);
      values.push(...fullKeys.map(key => parseJson(items[key])));
    }
    return values;
  }

  /** Atomic. `values` has at most `MAX_KEYS_PER_CALL` keys. */
  write(values: Record<string, unknown>): Promise<void> {
    return this.storage.setMany(
      Object.fromEntries(
        Object.entries(values).map(([key, value]) => [
          this.prefix + key,
          JSON.stringify(value),
        ]),
      ),
    );
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const fullKeys of this.toFullKeyChunks(keys)) {
      await this.storage.removeMany(fullKeys);
    }
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async clear(): Promise<void> {
    await this.remove(await this.listKeys());
  }

  private toFullKeyChunks(keys: readonly string[]): string[][] {
    return splitIntoChunks(
      keys.map(key => this.prefix + key),
      MAX_KEYS_PER_CALL,
    );
  }
}

export function createProjectStorage(
  storage: KeyValueStorage,
  projectId: string,
): ScopedStorage {
  return new ScopedStorage(storage, `v${STORAGE_FORMAT_VERSION}/${projectId}/`);
}
