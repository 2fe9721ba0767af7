import * as v from 'valibot';
import type {ScopedStorage} from './ScopedStorage';

export interface StoredValue<Value> {
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
}

export function createStoredValue<Value>(
  storage: ScopedStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    async read() {
      const result = v.safeParse(schema, await storage.read(key));
      return result.success ? result.output : defaultValue;
    },
    write: value => storage.write({[key]: value}),
  };
}
