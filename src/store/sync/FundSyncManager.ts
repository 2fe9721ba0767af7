import type {FundSummary} from '@db/local/FundCache';
import type {Membership} from '@ledger/people';
import {subscribeWithRetry} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';
import type {DraftQueue} from '../drafts/DraftQueue';
import {removeFundState, setFundState, updateAccess} from '../funds/fundsSlice';
import type {SessionContext} from '../session/SessionContext';
import {FundSync} from './FundSync';
import {ReplicaRepository} from './ReplicaRepository';

/** Runs a `FundSync` for each fund that the user belongs to or that this device has verified. */
export class FundSyncManager {
  private readonly syncs = new Map<string, FundSync>();
  private openFundId: string | null = null;
  private unsubscribeMemberships: Unsubscribe | null = null;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly queue: DraftQueue,
  ) {}

  start(summaries: FundSummary[], checkpointFundIds: string[]): void {
    const {database, userId, dispatch, getState, reportError} = this.context;
    for (const summary of summaries) {
      dispatch(setFundState(summary));
      this.startSync(summary.fund.id, summary);
    }
    this.unsubscribeMemberships = subscribeWithRetry<Membership[]>(
      observer => database.watchOwnMemberships(userId, observer),
      {
        next: memberships => {
          this.applyAccess(
            Object.fromEntries(
              memberships.map(({fundId, status}) => [fundId, status]),
            ),
          );
          // A verified fund that has no membership at all may have been deleted.
          checkpointFundIds
            .filter(fundId => getState().funds.access[fundId] === undefined)
            .forEach(fundId => this.startSync(fundId, null));
        },
        error: error => reportError(error, {operation: 'sync'}),
      },
    );
  }

  getSync(fundId: string): FundSync | undefined {
    return this.syncs.get(fundId);
  }

  openFund(fundId: string): void {
    this.openFundId = fundId;
    this.syncs.get(fundId)?.open();
  }

  applyAccess(access: Record<string, Membership['status']>): void {
    this.context.dispatch(updateAccess(access));
    for (const [fundId, status] of Object.entries(access)) {
      if (status === 'active') {
        this.startSync(fundId, null);
      } else {
        this.removeFund(fundId).catch(error =>
          this.context.reportError(error, {operation: 'storage', fundId}),
        );
      }
    }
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

  private startSync(fundId: string, summary: FundSummary | null): void {
    if (this.isStopped || this.syncs.has(fundId)) {
      return;
    }
    const repository = new ReplicaRepository(
      fundId,
      summary,
      this.context,
      this.queue,
    );
    const sync = new FundSync(fundId, repository, this.context, () =>
      this.applyAccess({[fundId]: 'removed'}),
    );
    this.syncs.set(fundId, sync);
    if (fundId === this.openFundId) {
      sync.open();
    } else {
      sync.resume();
    }
  }

  /** The checkpoint stays, in case the user rejoins. */
  private async removeFund(fundId: string): Promise<void> {
    const sync = this.syncs.get(fundId);
    if (sync) {
      sync.stop();
      this.syncs.delete(fundId);
      this.context.dispatch(removeFundState(fundId));
      await Promise.all([
        this.context.storage.cache.remove(fundId),
        this.queue.removeUnobservable(),
      ]);
    }
  }
}
