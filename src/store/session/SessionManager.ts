import type {Store} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {
  createDevicePreferences,
  type DevicePreferences,
} from '@db/local/preferences';
import {
  createProjectStorage,
  type ScopedStorage,
} from '@db/local/ScopedStorage';
import type {StoredValue} from '@db/local/storedValue';
import {createUserStorage} from '@db/local/userStorage';
import type {Unsubscribe} from '@utils/unsubscribe';
import {setLanguage} from '../app/appSlice';
import type {Services} from '../Services';
import type {RootState} from '../types';
import {setUser} from './sessionSlice';
import {UserSession} from './UserSession';

/** Keeps exactly one `UserSession` running for whoever is signed in. */
export class SessionManager {
  current: UserSession | null = null;

  private readonly projectStorage: ScopedStorage;
  private readonly preferences: StoredValue<DevicePreferences>;
  private readonly transitions = new Mutex();

  constructor(
    private readonly services: Services,
    private readonly getStore: () => Store<RootState>,
  ) {
    this.projectStorage = createProjectStorage(
      services.storage,
      services.projectId,
    );
    this.preferences = createDevicePreferences(this.projectStorage);
  }

  start(): Unsubscribe {
    this.runTransition(async () => {
      const {language, lastUserId} = await this.preferences.read();
      this.getStore().dispatch(setLanguage(language));
      // Restoring the Firebase session waits for the network; the cache must not.
      if (lastUserId !== null) {
        this.replaceSession(lastUserId);
      }
    });
    const unsubscribe = this.services.auth.onUserChange(userId =>
      this.runTransition(() => this.switchUser(userId)),
    );
    return () => {
      unsubscribe();
      this.runTransition(async () => this.stopSession());
    };
  }

  requireCurrent(): UserSession {
    if (!this.current) {
      throw new Error('No user is signed in');
    }
    return this.current;
  }

  saveDevicePreferences(): Promise<void> {
    const {app, session} = this.getStore().getState();
    return this.preferences.write({
      language: app.language,
      lastUserId: session.userId,
    });
  }

  private runTransition(transition: () => Promise<void>): void {
    this.transitions
      .runExclusive(transition)
      .catch(error =>
        this.services.crashReporter.captureError(error, {operation: 'storage'}),
      );
  }

  private async switchUser(userId: string | null): Promise<void> {
    const previous = this.current;
    if (previous?.context.userId === userId) {
      return;
    }
    this.replaceSession(userId);
    try {
      await previous?.context.storage.clearForSignOut();
    } finally {
      // Saved last, so that the next start finishes an interrupted sign-out.
      await this.saveDevicePreferences();
    }
  }

  private replaceSession(userId: string | null): void {
    this.stopSession();
    this.getStore().dispatch(setUser(userId));
    if (userId !== null) {
      const storage = createUserStorage(this.projectStorage, userId);
      this.current = new UserSession(
        userId,
        storage,
        this.services,
        this.getStore(),
      );
    }
  }

  private stopSession(): void {
    this.current?.stop();
    this.current = null;
  }
}
