import type {Store} from '@reduxjs/toolkit';
import type {UserStorage} from '@db/local/userStorage';
import type {Profile} from '@ledger/documents/people';
import {RequestError} from '@utils/RequestError';
import {RetryingTask} from '@utils/RetryingTask';
import {subscribeWithRetry} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';
import {DraftQueue} from '../drafts/DraftQueue';
import type {Services} from '../Services';
import {FundSyncManager} from '../sync/FundSyncManager';
import type {RootState} from '../types';
import type {SessionContext} from './SessionContext';
import {restoreSession, setProfile} from './sessionSlice';

/** The background work of one signed-in user: profile, draft queue and fund sync. */
export class UserSession {
  readonly context: SessionContext;
  readonly queue: DraftQueue;
  readonly funds: FundSyncManager;

  private readonly startTask: RetryingTask;
  private finalState: RootState | null = null;
  private unsubscribeProfile: Unsubscribe | null = null;
  private hasRequestedDeletion = false;

  constructor(
    userId: string,
    storage: UserStorage,
    private readonly services: Services,
    private readonly store: Store<RootState>,
  ) {
    this.context = {
      userId,
      storage,
      server: services.server,
      database: services.database,
      getState: () => this.finalState ?? store.getState(),
      dispatch: action => {
        if (!this.finalState) {
          store.dispatch(action);
        }
      },
      reportError(error, errorContext) {
        if (
          store.getState().app.isOnline ||
          errorContext.operation === 'storage'
        ) {
          services.crashReporter.captureError(error, errorContext);
        }
      },
    };
    this.queue = new DraftQueue(this.context);
    this.funds = new FundSyncManager(this.context, this.queue);
    this.startTask = new RetryingTask(
      () => this.start(),
      error => this.context.reportError(error, {operation: 'storage'}),
    );
    this.startTask.run();
  }

  /** Retries at once whatever is waiting out a back-off. */
  resume(): void {
    const {database, reportError} = this.context;
    database
      .reconnectListeners()
      .catch(error => reportError(error, {operation: 'sync'}));
    this.queue.resume();
    this.funds.resume();
  }

  stop(): void {
    this.finalState ??= this.store.getState();
    this.startTask.stop();
    this.unsubscribeProfile?.();
    this.queue.stop();
    this.funds.stop();
  }

  async deleteAccount(): Promise<void> {
    this.hasRequestedDeletion = true;
    try {
      await this.context.server.call('deleteAccount', {});
    } catch (error) {
      // After any other error, the server may still have deleted the account.
      if (error instanceof RequestError && error.reason === 'last-organizer') {
        this.hasRequestedDeletion = false;
      }
      throw error;
    }
    await this.eraseAndSignOut();
  }

  private async eraseAndSignOut(): Promise<void> {
    // Once this session has ended, `signOut` would apply to the next user.
    const isCurrentSession = this.finalState === null;
    this.stop();
    try {
      await this.context.storage.clearAll();
    } finally {
      if (isCurrentSession) {
        await this.services.auth.signOut();
      }
    }
  }

  private async start(): Promise<void> {
    const {storage, database, userId, dispatch, reportError} = this.context;
    const [profile, preferences, storedQueue, summaries, checkpointFundIds] =
      await Promise.all([
        storage.profile.read(),
        storage.preferences.read(),
        storage.drafts.read(),
        storage.cache.readSummaries(),
        storage.checkpoints.listFundIds(),
      ]);
    if (this.finalState) {
      return;
    }
    this.queue.start(storedQueue.drafts, storedQueue.lastCreatedAt);
    this.funds.start(summaries, checkpointFundIds);
    dispatch(restoreSession({profile, preferences}));
    this.unsubscribeProfile = subscribeWithRetry<Profile | null>(
      observer => database.watchProfile(userId, observer),
      {
        next: latest => {
          this.applyProfile(latest).catch(error =>
            reportError(error, {operation: 'storage'}),
          );
        },
        error: error => reportError(error, {operation: 'sync'}),
      },
    );
  }

  private async applyProfile(profile: Profile | null): Promise<void> {
    // The server creates the profile before the first sign-in, so its absence
    // means that the account was deleted.
    if (profile !== null) {
      this.context.dispatch(setProfile(profile));
      await this.context.storage.profile.write(profile);
    } else if (this.hasRequestedDeletion) {
      // The reply of `deleteAccount` may never arrive.
      await this.eraseAndSignOut();
    } else {
      // A database edit alone must not be able to erase drafts and checkpoints.
      await this.services.auth.signOut();
    }
  }
}
