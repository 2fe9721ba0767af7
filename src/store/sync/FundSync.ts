import {HEAD_FAULT} from '@ledger/faults';
import {LIMITS} from '@ledger/limits';
import {
  hasVerdictChanged,
  isVerified,
  updateVerdict,
  verifySnapshot,
  type FundSnapshot,
  type Replica,
} from '@ledger/replica';
import {RetryingTask} from '@utils/RetryingTask';
import {createPause} from '@utils/timeSlicing';
import {updateActivity, type SyncActivity} from '../funds/fundsSlice';
import type {SessionContext} from '../session/SessionContext';
import {fetchSnapshot} from './fetchSnapshot';
import {FundWatcher} from './FundWatcher';
import type {ReplicaRepository} from './ReplicaRepository';

const LIVE_ENTRY_COUNT = 200;
const AUDIT_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Keeps one fund's replica current and decides its verdict.
 *
 * A listener's snapshot can extend the replica but never change the verdict,
 * because it may be stale. A direct read can make the fund Broken. Only an audit
 * followed by the server's check of the seal can make it Verified.
 */
export class FundSync {
  private readonly task: RetryingTask;
  private readonly watcher: FundWatcher;
  private liveSnapshot: FundSnapshot | null = null;
  private liveEntryCount = 0;
  private isStopped = false;

  // Outstanding steps. Each stays set until it succeeds.
  private isAuditAgeCheckDue = true;
  private isAuditDue = false;
  private isServerCheckDue = false;
  private isReadDue = false;

  constructor(
    private readonly fundId: string,
    private readonly repository: ReplicaRepository,
    private readonly context: SessionContext,
    private readonly onRemoved: () => void,
  ) {
    this.task = new RetryingTask(
      () => this.sync(),
      error => context.reportError(error, {operation: 'sync', fundId}),
    );
    this.watcher = new FundWatcher(fundId, context.database, snapshot => {
      this.liveSnapshot = snapshot;
      this.isReadDue ||= snapshot === null;
      this.task.run();
    });
  }

  /** Widens the listener to the newest known entries, and audits if the last audit is old. */
  open(): void {
    this.liveEntryCount = LIVE_ENTRY_COUNT;
    this.isAuditAgeCheckDue = true;
    this.task.run();
  }

  requestAudit(): void {
    this.isAuditDue = true;
    this.setActivity({isAuditing: true, hasFailed: false, progress: 0});
    this.task.run();
  }

  requestRead(): void {
    this.isReadDue = true;
    this.task.run();
  }

  resume(): void {
    this.task.restartBackOff();
  }

  stop(): void {
    this.isStopped = true;
    this.task.stop();
    this.watcher.stop();
    this.repository.close();
  }

  private async sync(): Promise<void> {
    await this.repository.loadOnce();
    try {
      // Live updates continue even while an audit cannot finish.
      await this.auditIfDue().finally(() => this.followListener());
      this.setActivity({hasFailed: false, isMissing: false});
    } catch (error) {
      this.setActivity({hasFailed: true});
      await this.checkAccess();
      throw error;
    }
  }

  private async auditIfDue(): Promise<void> {
    this.isAuditDue ||= this.isAuditAgeCheckDue && this.isAuditOutdated();
    this.isAuditAgeCheckDue = false;
    if (this.isAuditDue) {
      this.setActivity({isAuditing: true, progress: 0});
      await this.readAndVerify({fromSeq: 1, shouldReuseHashes: false});
      this.isAuditDue = false;
      this.isServerCheckDue = true;
    }
    if (this.isServerCheckDue && this.repository.replica) {
      await this.checkWithServer(this.repository.replica);
      this.isServerCheckDue = false;
      this.setActivity({isAuditing: this.isAuditDue});
    }
  }

  private isAuditOutdated(): boolean {
    const verdict = this.repository.replica?.verdict;
    if (!verdict || !isVerified(verdict)) {
      return true;
    }
    const isOpen = this.liveEntryCount > 0;
    return (
      isOpen &&
      Math.abs(Date.now() - (verdict.auditedAt ?? 0)) > AUDIT_INTERVAL_MS
    );
  }

  private async checkWithServer(replica: Replica): Promise<void> {
    const {fault, alarm: knownAlarm} = replica.verdict;
    const checkpoints = [
      ...this.repository.getCheckpoints(),
      ...(knownAlarm?.checkpoints ?? []),
    ];
    const {alarm} = await this.context.server.call('checkFund', {
      fundId: this.fundId,
      checkpoints: checkpoints.slice(0, LIMITS.checkpointsPerCheck),
      hasFault: fault !== null || knownAlarm !== null,
    });
    await this.repository.save(
      updateVerdict(replica, {alarm, auditedAt: Date.now()}),
    );
  }

  private async followListener(): Promise<void> {
    if (!this.repository.replica) {
      return;
    }
    await this.applyLiveSnapshot(this.repository.replica);
    if (this.isReadDue) {
      await this.confirmByRead();
    }
    this.watcher.watchFrom(this.getWindowStart());
  }

  private getWindowStart(): number {
    const {replica} = this.repository;
    const lastKnownSeq = Math.min(
      replica?.entries.at(-1)?.seq ?? 0,
      replica?.fund.headSeq ?? 0,
    );
    return Math.max(1, lastKnownSeq + 1 - this.liveEntryCount);
  }

  private async applyLiveSnapshot(replica: Replica): Promise<void> {
    const snapshot = this.liveSnapshot;
    this.liveSnapshot = null;
    if (!snapshot) {
      return;
    }
    const next = await this.verify(snapshot, true);
    if (
      snapshot.fund.headSeq < replica.fund.headSeq ||
      hasVerdictChanged(replica, next)
    ) {
      this.isReadDue = true;
    } else {
      await this.repository.save(next);
    }
  }

  private async confirmByRead(): Promise<void> {
    this.setActivity({isConfirming: true});
    // Cleared first, because the listener may ask for another read during this one.
    this.isReadDue = false;
    try {
      const fromSeq = Math.min(
        this.getWindowStart(),
        this.watcher.getFromSeq(),
      );
      const hasChanged = await this.readAndVerify({
        fromSeq,
        shouldReuseHashes: true,
      });
      if (hasChanged) {
        this.requestAudit();
      }
    } catch (error) {
      this.isReadDue = true;
      throw error;
    }
    this.setActivity({isConfirming: false});
  }

  /** Resolves to whether the verdict changed, which voids the last audit. */
  private async readAndVerify(options: {
    fromSeq: number;
    shouldReuseHashes: boolean;
  }): Promise<boolean> {
    const snapshot = await fetchSnapshot(
      this.context.database,
      this.fundId,
      options.fromSeq,
      progress => this.setActivity({progress}),
    );
    const previous = this.repository.replica;
    const next = await this.verify(snapshot, options.shouldReuseHashes);
    const hasChanged = previous !== null && hasVerdictChanged(previous, next);
    await this.repository.save(
      hasChanged ? updateVerdict(next, {auditedAt: null}) : next,
    );
    return hasChanged;
  }

  private verify(
    snapshot: FundSnapshot,
    shouldReuseHashes: boolean,
  ): Promise<Replica> {
    return verifySnapshot(this.repository.replica, snapshot, {
      checkpoints: this.repository.getCheckpoints(),
      shouldReuseHashes,
      pause: createPause(),
    });
  }

  /** A failed read proves nothing; the user's own membership tells removal from deletion. */
  private async checkAccess(): Promise<void> {
    const {database, userId} = this.context;
    const membership = await database.fetchMembership(this.fundId, userId);
    if (this.isStopped) {
      return;
    }
    if (membership?.status === 'removed') {
      this.onRemoved();
    } else if (!membership || !(await database.fetchFund(this.fundId))) {
      await this.markMissing();
    }
  }

  private async markMissing(): Promise<void> {
    this.isAuditDue = true;
    this.setActivity({isMissing: true, isAuditing: false, hasFailed: false});
    const {replica, checkpointFund} = this.repository;
    const fund = replica?.fund ?? checkpointFund;
    if (fund) {
      await this.repository.save({
        fund,
        entries: [],
        people: {memberships: [], guests: []},
        verified: null,
        ...replica,
        verdict: {
          fault: HEAD_FAULT,
          alarm: replica?.verdict.alarm ?? null,
          checkedAt: Date.now(),
          auditedAt: null,
        },
      });
    }
  }

  private setActivity(changes: Partial<SyncActivity>): void {
    if (!this.isStopped) {
      this.context.dispatch(updateActivity({fundId: this.fundId, changes}));
    }
  }
}
