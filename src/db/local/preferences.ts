import * as v from 'valibot';
import type {ScopedStorage} from './ScopedStorage';
import {createStoredValue, type StoredValue} from './storedValue';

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
