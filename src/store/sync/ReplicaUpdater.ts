import type {ServerApi} from '@db/Backend';
import {getHeadCheckpoint} from '@ledger/documents/funds';
import {LIMITS} from '@ledger/limits';
import {
  hasVerdictChanged,
  markVanished,
  updateVerdict,
  verifySnapshot,
  type FundSnapshot,
  type Replica,
} from '@ledger/integrity/replica';
import {createPause} from '@utils/timeSlicing';
import type {ReplicaRepository} from './ReplicaRepository';

interface HashingOptions {
  shouldReuseHashes: boolean;
}

/**
 * Applies what the server reports to one fund's replica.
 *
 * A listener's snapshot can extend the replica but never change the verdict,
 * because it may be stale. A direct read can make the fund Broken. Only the
 * server's check of the seal, which follows an audit, can make it Verified.
 */
export class ReplicaUpdater {
  constructor(
    private readonly repository: ReplicaRepository,
    private readonly server: ServerApi,
  ) {}

  /** Resolves to false, and changes nothing, if a direct read must confirm `snapshot`. */
  async tryApplyLiveSnapshot(
    snapshot: FundSnapshot,
    options: HashingOptions,
  ): Promise<boolean> {
    const previous = this.repository.replica;
    if (!previous || snapshot.fund.headSeq < previous.fund.headSeq) {
      return false;
    }
    const next = await this.verify(snapshot, options);
    if (hasVerdictChanged(previous, next)) {
      return false;
    }
    this.repository.save(next);
    return true;
  }

  /** Resolves to whether the verdict changed, which voids the last audit. */
  async applyDirectRead(
    snapshot: FundSnapshot,
    options: HashingOptions,
  ): Promise<boolean> {
    const previous = this.repository.replica;
    const next = await this.verify(snapshot, options);
    const hasChanged = previous !== null && hasVerdictChanged(previous, next);
    this.repository.save(
      hasChanged ? updateVerdict(next, {auditedAt: null}) : next,
    );
    return hasChanged;
  }

  async checkWithServer(): Promise<void> {
    const {replica} = this.repository;
    if (!replica) {
      return;
    }
    const {fund, verdict} = replica;
    const checkpoints = [
      ...this.repository.getCheckpoints(),
      ...verdict.witnessedHeads,
      ...(verdict.alarm?.checkpoints ?? []),
    ];
    const {alarm} = await this.server.call('checkFund', {
      fundId: fund.id,
      checkpoints: checkpoints.slice(0, LIMITS.checkpointsPerCheck),
      hasFault: verdict.fault !== null || verdict.alarm !== null,
    });
    const isClean = verdict.fault === null && alarm === null;
    this.repository.save(
      updateVerdict(replica, {
        alarm,
        auditedAt: Date.now(),
        witnessedHeads: isClean
          ? [getHeadCheckpoint(fund)]
          : verdict.witnessedHeads,
      }),
    );
  }

  /** Does nothing for a fund that this device never saw. */
  markVanished(): void {
    const {replica, checkpointFund} = this.repository;
    const fund = replica?.fund ?? checkpointFund;
    if (fund) {
      this.repository.save(markVanished(replica, fund));
    }
  }

  private verify(
    snapshot: FundSnapshot,
    options: HashingOptions,
  ): Promise<Replica> {
    return verifySnapshot(this.repository.replica, snapshot, {
      ...options,
      checkpoints: this.repository.getCheckpoints(),
      pause: createPause(),
    });
  }
}
