import {Mutex} from 'async-mutex';
import * as v from 'valibot';
import type {StoredDraft} from '@db/local/DraftStorage';
import {draftSchema, type NewDraft} from '@ledger/recording/drafts';
import type {Entry} from '@ledger/documents/entries';
import type {FundDetails} from '@ledger/documents/funds';
import {LIMITS} from '@ledger/limits';
import {RetryingTask} from '@utils/RetryingTask';
import type {SessionContext} from '../session/SessionContext';
import {selectHasClientId} from './draftSelectors';
import {
  addDrafts,
  removeDrafts,
  replaceDrafts,
  type QueuedDraft,
} from './draftsSlice';
import {
  applyResult,
  filterByState,
  listClientIds,
  markFailed,
  toQueuedDraft,
} from './queuedDrafts';

/** Stores drafts and sends each fund's in order, until committed or refused. */
export class DraftQueue {
  private readonly sendTasks = new Map<string, RetryingTask>();
  private readonly writeLock = new Mutex();
  private lastCreatedAt = 0;
  private isStopped = false;

  constructor(private readonly context: SessionContext) {}

  start(storedDrafts: StoredDraft[], lastCreatedAt: number): void {
    this.lastCreatedAt = lastCreatedAt;
    this.context.dispatch(addDrafts(storedDrafts.map(toQueuedDraft)));
    new Set(storedDrafts.map(({fundId}) => fundId)).forEach(fundId =>
      this.startSending(fundId),
    );
  }

  resume(): void {
    this.sendTasks.forEach(task => task.restartBackOff());
  }

  stop(): void {
    this.isStopped = true;
    this.sendTasks.forEach(task => task.stop());
  }

  /** Resolves once all of `drafts` are on disk. Skips a clientId that is pending or committed. */
  add(fund: FundDetails, drafts: readonly NewDraft[]): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const {dispatch, getState} = this.context;
      const hasClientId = selectHasClientId(getState(), fund.id);
      const queuedDrafts = drafts
        .filter(({clientId}) => !hasClientId(clientId))
        .map(draft =>
          toQueuedDraft({
            fundId: fund.id,
            fundName: fund.name,
            currency: fund.currency,
            draft: v.parse(draftSchema, {
              ...draft,
              createdAt: this.allocateCreatedAt(),
            }),
            refusal: null,
          }),
        );
      await this.writeOrRollBack(queuedDrafts);
      // Importing a row again replaces its failed draft.
      dispatch(removeDrafts(listClientIds(queuedDrafts)));
      dispatch(addDrafts(queuedDrafts));
      this.startSending(fund.id);
    });
  }

  deleteFailed(clientIds: readonly string[]): Promise<void> {
    const selectedIds = new Set(clientIds);
    return this.removeWhere(
      ({draft, state}) => state === 'failed' && selectedIds.has(draft.clientId),
    );
  }

  /** Fails the drafts of a fund that no longer exists, even those that it had accepted. */
  failVanished(fundId: string): Promise<void> {
    return this.recordFailures(
      this.listDrafts(fundId)
        .filter(({state}) => state !== 'failed')
        .map(queued => markFailed(queued, 'vanished')),
    );
  }

  /** Call once `entries` are on disk, so that a restart finds the draft or its entry. */
  async removeReplicated(
    fundId: string,
    entries: readonly Entry[],
  ): Promise<void> {
    if (this.listDrafts(fundId).length > 0) {
      const clientIds = new Set(entries.map(entry => entry.clientId));
      await this.removeWhere(
        queued =>
          queued.fundId === fundId && clientIds.has(queued.draft.clientId),
      );
    }
  }

  /** A removed member will never see the entries of their committed drafts. */
  async removeCommittedIfAccessLost(fundId: string): Promise<void> {
    const {storage, getState} = this.context;
    const isRemoved = (): boolean =>
      getState().funds.access[fundId] === 'removed';
    if (isRemoved()) {
      // Until the cached fund is deleted, a restart would show it without these drafts.
      await storage.cache.waitForWrites();
      await this.removeWhere(
        queued =>
          queued.fundId === fundId &&
          queued.state === 'committed' &&
          isRemoved(),
      );
    }
  }

  private listDrafts(fundId: string): QueuedDraft[] {
    return this.context
      .getState()
      .drafts.filter(queued => queued.fundId === fundId);
  }

  private getQueuedIds(): Set<string> {
    return new Set(listClientIds(this.context.getState().drafts));
  }

  /** A large import takes several writes, and the disk can fill between them. */
  private async writeOrRollBack(drafts: QueuedDraft[]): Promise<void> {
    const {storage} = this.context;
    try {
      await storage.drafts.write(drafts, this.lastCreatedAt);
    } catch (error) {
      const queuedIds = this.getQueuedIds();
      await storage.drafts.remove(
        listClientIds(drafts).filter(id => !queuedIds.has(id)),
      );
      throw error;
    }
  }

  /** Rises strictly, even when the device clock goes back. */
  private allocateCreatedAt(): number {
    this.lastCreatedAt = Math.max(Date.now(), this.lastCreatedAt + 1);
    return this.lastCreatedAt;
  }

  private removeWhere(
    predicate: (queued: QueuedDraft) => boolean,
  ): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const clientIds = listClientIds(
        this.context.getState().drafts.filter(predicate),
      );
      if (clientIds.length > 0) {
        await this.context.storage.drafts.remove(clientIds);
        this.context.dispatch(removeDrafts(clientIds));
      }
    });
  }

  private startSending(fundId: string): void {
    if (this.isStopped) {
      return;
    }
    const task =
      this.sendTasks.get(fundId) ??
      new RetryingTask(
        () => this.sendNextBatch(fundId),
        error => this.context.reportError(error, {operation: 'commit', fundId}),
      );
    this.sendTasks.set(fundId, task);
    task.run();
  }

  private async sendNextBatch(fundId: string): Promise<void> {
    const {server, userId, dispatch} = this.context;
    const batch = filterByState(this.listDrafts(fundId), 'pending')
      .slice(0, LIMITS.draftsPerCommit)
      .map((queued): QueuedDraft => ({
        ...queued,
        state: 'syncing',
        attempts: queued.attempts + 1,
      }));
    if (batch.length === 0) {
      await this.removeCommittedIfAccessLost(fundId);
      return;
    }
    dispatch(replaceDrafts(batch));
    try {
      const drafts = batch.map(({draft}) => draft);
      const {results} = await server.call('commitEntry', {
        fundId,
        actorId: userId,
        drafts,
      });
      const answered = batch.map(queued => applyResult(queued, results));
      dispatch(replaceDrafts(filterByState(answered, 'committed')));
      await this.recordFailures(filterByState(answered, 'failed'));
    } catch (error) {
      dispatch(
        replaceDrafts(
          filterByState(this.listDrafts(fundId), 'syncing').map(queued => ({
            ...queued,
            state: 'pending',
            lastError: String(error),
          })),
        ),
      );
      throw error;
    }
    this.startSending(fundId);
  }

  /** A draft is shown as Failed only once a restart can no longer send it again. */
  private async recordFailures(failedDrafts: QueuedDraft[]): Promise<void> {
    if (failedDrafts.length === 0 || this.isStopped) {
      return;
    }
    await this.writeLock.runExclusive(async () => {
      const {storage, dispatch} = this.context;
      // Writing a draft that has left the queue would bring it back at the next start.
      const queuedIds = this.getQueuedIds();
      const queuedDrafts = failedDrafts.filter(({draft}) =>
        queuedIds.has(draft.clientId),
      );
      await storage.drafts.write(queuedDrafts, this.lastCreatedAt);
      dispatch(replaceDrafts(queuedDrafts));
    });
  }
}
