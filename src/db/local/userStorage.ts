import {profileSchema, type Profile} from '@ledger/people';
import {getFault} from '@ledger/replica';
import {CheckpointStorage} from './CheckpointStorage';
import {DraftStorage} from './DraftStorage';
import {FundCache} from './FundCache';
import {
  createStoredValue,
  createUserPreferences,
  type StoredValue,
  type UserPreferences,
} from './preferences';
import type {ScopedStorage} from './ScopedStorage';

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
    'profile',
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
      for (const {fund, verdict} of await cache.readSummaries()) {
        if (getFault(verdict) === null) {
          await cache.remove(fund.id);
        }
      }
      await profile.write(null);
    },
    clearAll: () => storage.clear(),
  };
}
