import * as v from 'valibot';
import type {ScopedStorage} from './ScopedStorage';

const devicePreferencesSchema = v.object({
  language: v.picklist(['device', 'en', 'es']),
  /** Lets the cache open before Firebase Authentication has restored the session. */
  lastUserId: v.nullable(v.string()),
});

/** Both records are keyed by fund id. */
const userPreferencesSchema = v.object({
  /** Days before the deadline. */
  reminderOffsets: v.record(v.string(), v.array(v.number())),
  lastSeenSeqs: v.record(v.string(), v.number()),
});

export type DevicePreferences = v.InferOutput<typeof devicePreferencesSchema>;
export type UserPreferences = v.InferOutput<typeof userPreferencesSchema>;

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
  reminderOffsets: {},
  lastSeenSeqs: {},
};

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

export function createDevicePreferences(
  projectStorage: ScopedStorage,
): StoredValue<DevicePreferences> {
  return createStoredValue(
    projectStorage,
    'preferences',
    devicePreferencesSchema,
    {language: 'device', lastUserId: null},
  );
}

export function createUserPreferences(
  userStorage: ScopedStorage,
): StoredValue<UserPreferences> {
  return createStoredValue(
    userStorage,
    'preferences',
    userPreferencesSchema,
    DEFAULT_USER_PREFERENCES,
  );
}
