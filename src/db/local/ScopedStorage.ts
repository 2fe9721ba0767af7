import type {KeyValueStorage} from '@services/storage/KeyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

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
    const fullKeys = keys.map(key => this.prefix + key);
    const items = await this.storage.getMany(fullKeys);
    return fullKeys.map(key => parseJson(items[key]));
  }

  /** Atomic. */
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

  remove(keys: readonly string[]): Promise<void> {
    return this.storage.removeMany(keys.map(key => this.prefix + key));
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
}

export function createProjectStorage(
  storage: KeyValueStorage,
  projectId: string,
): ScopedStorage {
  return new ScopedStorage(storage, `v${STORAGE_FORMAT_VERSION}/${projectId}/`);
}
