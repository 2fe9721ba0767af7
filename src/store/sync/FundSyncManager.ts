import type {FundSummary} from '@db/local/FundCache';
import type {Membership} from '@ledger/documents/people';
import {subscribeWithRetry} from '@utils/subscribeWithRetry';
import {yieldToEventLoop} from '@utils/timeSlicing';
import type {Unsubscribe} from '@utils/unsubscribe';
import type {DraftQueue} from '../drafts/DraftQueue';
import {selectFunds} from '../funds/fundSelectors';
import {
  removeFundState,
  setFundState,
  updateAccess,
  updateActivity,
} from '../funds/fundsSlice';
import type {SessionContext} from '../session/SessionContext';
import {FundSync} from './FundSync';
import {ReplicaRepository} from './ReplicaRepository';

/** Runs a `FundSync` for each fund that the user belongs to or that this device has verified. */
export class FundSyncManager {
  private readonly syncs = new Map<string, FundSync>();
  /** Verified funds with no cached copy. They wait for the first list of memberships. */
  private uncachedFundIds: string[] = [];
  private openFundId: string | null = null;
  private unsubscribeMemberships: Unsubscribe | null = null;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly queue: DraftQueue,
  ) {}

  start(summaries: FundSummary[], checkpointFundIds: string[]): void {
    for (const summary of summaries) {
      this.context.dispatch(setFundState(summary));
      this.createSync(summary.fund.id, summary);
    }
    void this.startCachedSyncs();
    this.uncachedFundIds = checkpointFundIds.filter(id => !this.syncs.has(id));
    this.watchMemberships();
  }

  getSync(fundId: string): FundSync | undefined {
    return this.syncs.get(fundId);
  }

  openFund(fundId: string): void {
    if (this.openFundId !== null && this.openFundId !== fundId) {
      this.syncs.get(this.openFundId)?.close();
    }
    this.openFundId = fundId;
    this.syncs.get(fundId)?.open();
  }

  applyAccess(access: Record<string, Membership['status']>): void {
    const {dispatch, getState, reportError} = this.context;
    const previousAccess = getState().funds.access;
    dispatch(updateAccess(access));
    for (const [fundId, status] of Object.entries(access)) {
      if (status === 'active') {
        this.startUncachedSync(fundId);
      } else if (previousAccess[fundId] !== 'removed' && !this.isStopped) {
        this.removeFund(fundId).catch(error =>
          reportError(error, {operation: 'storage', fundId}),
        );
      }
    }
  }

  /** For a removal learned from a reply. The user may have rejoined since, so the list is read again. */
  applyRemoval(fundId: string): void {
    this.applyAccess({[fundId]: 'removed'});
    this.watchMemberships();
  }

  async forgetFund(fundId: string): Promise<void> {
    const {storage, dispatch} = this.context;
    await this.queue.failVanished(fundId);
    this.stopSync(fundId);
    // A membership can outlive its fund, which must not look like a first download.
    dispatch(updateActivity({fundId, changes: {isMissing: true}}));
    // The cache also holds the checkpoint, so an interruption here loses nothing.
    await storage.checkpoints.remove(fundId);
    await storage.cache.remove(fundId);
  }

  resume(): void {
    this.syncs.forEach(sync => sync.resume());
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeMemberships?.();
    this.syncs.forEach(sync => sync.stop());
    this.syncs.clear();
  }

  private watchMemberships(): void {
    if (this.isStopped) {
      return;
    }
    const {database, userId, reportError} = this.context;
    this.unsubscribeMemberships?.();
    this.unsubscribeMemberships = subscribeWithRetry<Membership[]>(
      observer => database.watchOwnMemberships(userId, observer),
      {
        next: memberships => this.applyMemberships(memberships),
        error: error => reportError(error, {operation: 'sync'}),
      },
    );
  }

  private applyMemberships(memberships: Membership[]): void {
    const access = Object.fromEntries(
      memberships.map(({fundId, status}) => [fundId, status]),
    );
    this.applyAccess(access);
    // A known fund that has no membership at all may have been deleted.
    for (const fundId of [...this.syncs.keys(), ...this.uncachedFundIds]) {
      if (access[fundId] === undefined) {
        this.startUncachedSync(fundId);
        this.syncs.get(fundId)?.requestRead();
      }
    }
    this.uncachedFundIds = [];
  }

  /** One at a time in list order, so that reading and rehashing the caches lets the screen draw. */
  private async startCachedSyncs(): Promise<void> {
    for (const {id} of selectFunds(this.context.getState())) {
      await yieldToEventLoop();
      await this.syncs.get(id)?.start();
    }
  }

  private startUncachedSync(fundId: string): void {
    if (!this.isStopped && !this.syncs.has(fundId)) {
      void this.createSync(fundId, null).start();
    }
  }

  private createSync(fundId: string, summary: FundSummary | null): FundSync {
    const repository = new ReplicaRepository(
      fundId,
      summary,
      this.context,
      this.queue,
    );
    const sync = new FundSync(fundId, repository, this.context, () =>
      this.applyRemoval(fundId),
    );
    this.syncs.set(fundId, sync);
    if (fundId === this.openFundId) {
      sync.open();
    }
    return sync;
  }

  private stopSync(fundId: string): void {
    this.syncs.get(fundId)?.stop();
    this.syncs.delete(fundId);
    this.context.dispatch(removeFundState(fundId));
  }

  /** The checkpoint stays, in case the user rejoins. */
  private async removeFund(fundId: string): Promise<void> {
    this.stopSync(fundId);
    await this.context.storage.cache.remove(fundId);
    await this.queue.removeCommittedIfAccessLost(fundId);
  }
}
