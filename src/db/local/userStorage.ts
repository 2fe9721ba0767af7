import {profileSchema, type Profile} from '@ledger/documents/people';
import {CheckpointStorage} from './CheckpointStorage';
import {DraftStorage} from './DraftStorage';
import {FundCache} from './FundCache';
import {createUserPreferences, type UserPreferences} from './preferences';
import type {ScopedStorage} from './ScopedStorage';
import {createStoredValue, type StoredValue} from './storedValue';

const PROFILE_KEY = 'profile';

export interface UserStorage {
  cache: FundCache;
  checkpoints: CheckpointStorage;
  drafts: DraftStorage;
  preferences: StoredValue<UserPreferences>;
  profile: StoredValue<Profile | null>;
  /** Keeps drafts, checkpoints, preferences and the copies of Broken funds, which are evidence. */
  clearForSignOut(): Promise<void>;
  clearAll(): Promise<void>;
}

export function createUserStorage(
  projectStorage: ScopedStorage,
  userId: string,
): UserStorage {
  const storage = projectStorage.createScope('users').createScope(userId);
  const cache = new FundCache(storage.createScope('cache'));
  const profile = createStoredValue<Profile | null>(
    storage,
    PROFILE_KEY,
    profileSchema,
    null,
  );

  return {
    cache,
    profile,
    checkpoints: new CheckpointStorage(storage.createScope('checkpoints')),
    drafts: new DraftStorage(storage.createScope('drafts')),
    preferences: createUserPreferences(storage),
    async clearForSignOut() {
      await cache.removeAllExceptBroken();
      await storage.remove([PROFILE_KEY]);
    },
    async clearAll() {
      await cache.waitForWrites();
      await storage.clear();
    },
  };
}
