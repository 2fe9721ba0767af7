import {millisecondsInWeek} from 'date-fns/constants';
import {isVerified, type FundSnapshot} from '@ledger/integrity/replica';
import {RetryingTask} from '@utils/RetryingTask';
import {updateActivity, type SyncActivity} from '../funds/fundsSlice';
import type {SessionContext} from '../session/SessionContext';
import {fetchAccess} from './fetchAccess';
import {fetchSnapshot} from './fetchSnapshot';
import {FundWatcher} from './FundWatcher';
import type {ReplicaRepository} from './ReplicaRepository';
import {ReplicaUpdater} from './ReplicaUpdater';
import {SyncStep} from './SyncStep';

const LIVE_ENTRY_COUNT = 200;

/** Decides when one fund is listened to, read and audited, and retries what fails. */
export class FundSync {
  private readonly task: RetryingTask;
  private readonly watcher: FundWatcher;
  private readonly updater: ReplicaUpdater;
  private liveSnapshot: FundSnapshot | null = null;
  private loadAttempt = Promise.resolve();
  private isStarted = false;
  private isLoaded = false;
  private isOpen = false;
  private isStopped = false;

  private readonly auditStep = new SyncStep();
  private readonly serverCheckStep = new SyncStep();
  private readonly readStep = new SyncStep();

  constructor(
    private readonly fundId: string,
    private readonly repository: ReplicaRepository,
    private readonly context: SessionContext,
    private readonly onRemoved: () => void,
  ) {
    this.updater = new ReplicaUpdater(repository, context.server);
    this.task = new RetryingTask(
      () => this.sync(),
      error => context.reportError(error, {operation: 'sync', fundId}),
    );
    this.watcher = new FundWatcher(fundId, context.database, snapshot => {
      this.liveSnapshot = snapshot;
      if (snapshot === null) {
        this.readStep.request();
      }
      this.task.run();
    });
  }

  /** Requests made earlier wait for this call. Resolves once the cache has loaded or failed to. */
  async start(): Promise<void> {
    if (!this.isStarted) {
      this.isStarted = true;
      this.task.run();
    }
    await Promise.allSettled([this.loadAttempt]);
  }

  /** Starts at once, widens the listener to the newest known entries, and audits if the last audit is old. */
  open(): void {
    this.isStarted = true;
    this.isOpen = true;
    this.task.run();
  }

  /** Narrows the listener to new entries. */
  close(): void {
    this.isOpen = false;
    this.watcher.expireWindow();
    this.task.run();
  }

  requestAudit(): void {
    this.auditStep.request();
    this.setActivity({isAuditing: true, hasFailed: false, progress: 0});
    this.task.run();
  }

  requestRead(): void {
    this.readStep.request();
    this.task.run();
  }

  resume(): void {
    this.task.restartBackOff();
  }

  stop(): void {
    this.isStopped = true;
    this.task.stop();
    this.watcher.stop();
    this.repository.stop();
  }

  private async sync(): Promise<void> {
    if (!this.isStarted) {
      return;
    }
    await this.loadOnce();
    try {
      // Live updates continue even while an audit cannot finish.
      await this.auditIfDue().finally(() => this.followListener());
      this.setActivity({hasFailed: false});
    } catch (error) {
      await this.handleFailure();
      throw error;
    }
  }

  private async loadOnce(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    this.loadAttempt = this.repository.load();
    await this.loadAttempt;
    this.isLoaded = true;
    const {replica} = this.repository;
    if (!replica || !isVerified(replica.verdict)) {
      this.auditStep.request();
    }
  }

  private async auditIfDue(): Promise<void> {
    if (this.isWeeklyAuditDue()) {
      this.auditStep.request();
    }
    await this.auditStep.runIfDue(async () => {
      this.setActivity({isAuditing: true, progress: 0});
      await this.updater.applyDirectRead(await this.readFrom(1), {
        shouldReuseHashes: false,
      });
      this.serverCheckStep.request();
    });
    await this.serverCheckStep.runIfDue(async () => {
      await this.updater.checkWithServer();
      this.setActivity({isAuditing: this.auditStep.isDue});
    });
  }

  private isWeeklyAuditDue(): boolean {
    const auditedAt = this.repository.replica?.verdict.auditedAt ?? 0;
    return (
      this.isOpen &&
      !this.serverCheckStep.isDue &&
      Math.abs(Date.now() - auditedAt) > millisecondsInWeek
    );
  }

  private async followListener(): Promise<void> {
    if (!this.repository.replica) {
      return;
    }
    // Until the audit has run, the replica may hold cached entries that were never rehashed.
    const options = {shouldReuseHashes: !this.auditStep.isDue};
    const snapshot = this.liveSnapshot;
    this.liveSnapshot = null;
    if (
      snapshot &&
      !(await this.updater.tryApplyLiveSnapshot(snapshot, options))
    ) {
      this.readStep.request();
    }
    await this.readStep.runIfDue(async () => {
      this.setActivity({isConfirming: true});
      const fromSeq = Math.min(
        this.getWindowStart(),
        this.watcher.getFromSeq(),
      );
      if (
        await this.updater.applyDirectRead(
          await this.readFrom(fromSeq),
          options,
        )
      ) {
        this.requestAudit();
      }
      this.setActivity({isConfirming: false});
    });
    this.watcher.watchFrom(this.getWindowStart());
  }

  private getWindowStart(): number {
    const {replica} = this.repository;
    const lastKnownSeq = Math.min(
      replica?.entries.at(-1)?.seq ?? 0,
      replica?.fund.headSeq ?? 0,
    );
    return Math.max(1, lastKnownSeq + 1 - (this.isOpen ? LIVE_ENTRY_COUNT : 0));
  }

  private async readFrom(fromSeq: number): Promise<FundSnapshot> {
    const snapshot = await fetchSnapshot(
      this.context.database,
      this.fundId,
      fromSeq,
      progress => this.setActivity({progress}),
    );
    this.setActivity({isMissing: false});
    return snapshot;
  }

  private async handleFailure(): Promise<void> {
    this.setActivity({hasFailed: true});
    const {database, userId} = this.context;
    const access = await fetchAccess(database, this.fundId, userId);
    if (this.isStopped) {
      return;
    }
    if (access === 'removed') {
      this.onRemoved();
    } else if (access === 'missing') {
      this.auditStep.request();
      this.updater.markVanished();
      this.setActivity({isMissing: true, isAuditing: false, hasFailed: false});
    }
  }

  private setActivity(changes: Partial<SyncActivity>): void {
    if (!this.isStopped) {
      this.context.dispatch(updateActivity({fundId: this.fundId, changes}));
    }
  }
}
