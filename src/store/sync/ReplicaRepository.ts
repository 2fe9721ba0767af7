import type {FundSummary} from '@db/local/FundCache';
import type {Checkpoint} from '@ledger/integrity/faults';
import {getHeadCheckpoint, type Fund} from '@ledger/documents/funds';
import {getFault, isVerified, type Replica} from '@ledger/integrity/replica';
import {verifyFundInSlices} from '@ledger/integrity/verify';
import {RetryingTask} from '@utils/RetryingTask';
import {createPause} from '@utils/timeSlicing';
import type {DraftQueue} from '../drafts/DraftQueue';
import {removeFundState, setFundState} from '../funds/fundsSlice';
import type {SessionContext} from '../session/SessionContext';

async function isCacheIntact({verified}: Replica): Promise<boolean> {
  const fault =
    verified &&
    (await verifyFundInSlices(
      {...verified, checkpoints: [], organizerIds: null},
      createPause(),
    ));
  return fault === null;
}

/** A first download is stored once, when its verdict is known. */
function isAwaitingFirstVerdict({verified, verdict}: Replica): boolean {
  return verified === null && getFault(verdict) === null;
}

/** Holds one fund's replica and checkpoint, in step with the store and device storage. */
export class ReplicaRepository {
  replica: Replica | null = null;
  /** The fund document in which the highest head first verified. It outlives the cache. */
  checkpointFund: Fund | null = null;

  // Writes run apart from sync, so that a full disk cannot stop updates on screen.
  private readonly persistTask: RetryingTask;
  private storedReplica: Replica | null = null;
  private storedCheckpointFund: Fund | null = null;
  private isStopped = false;

  constructor(
    private readonly fundId: string,
    private readonly summary: FundSummary | null,
    private readonly context: SessionContext,
    private readonly queue: DraftQueue,
  ) {
    this.persistTask = new RetryingTask(
      () => this.persist(),
      error => context.reportError(error, {operation: 'storage', fundId}),
    );
  }

  getCheckpoints(): Checkpoint[] {
    return this.checkpointFund ? [getHeadCheckpoint(this.checkpointFund)] : [];
  }

  async load(): Promise<void> {
    const {checkpoints} = this.context.storage;
    this.storedCheckpointFund = await checkpoints.read(this.fundId);
    this.checkpointFund =
      this.storedCheckpointFund ?? this.summary?.verifiedFund ?? null;
    if (this.summary) {
      await this.loadCache(this.summary);
    }
  }

  /** Publishes `replica` and stores it in the background. Only a verified one moves the checkpoint. */
  save(replica: Replica): void {
    const {fund, entries, verdict} = replica;
    if (isVerified(verdict)) {
      this.advanceCheckpoint(fund);
      this.publish({...replica, verified: {fund, entries}});
    } else {
      this.publish(replica);
    }
    this.persistTask.run();
  }

  stop(): void {
    this.isStopped = true;
    this.persistTask.stop();
  }

  /** Shows the cached entries at once, then rehashes them. A damaged cache is dropped. */
  private async loadCache(summary: FundSummary): Promise<void> {
    const cached = await this.context.storage.cache.readReplica(summary);
    this.publish(cached);
    if (cached && !(await isCacheIntact(cached))) {
      this.publish(null);
    }
    this.storedReplica = this.replica;
    // Finishes a `persist` that the previous process did not.
    this.persistTask.run();
  }

  /** An equal head is ignored, so that an altered seal cannot replace the valid one. */
  private advanceCheckpoint(fund: Fund): void {
    if (!this.checkpointFund || fund.headSeq > this.checkpointFund.headSeq) {
      this.checkpointFund = fund;
    }
  }

  private publish(replica: Replica | null): void {
    this.replica = replica;
    if (!this.isStopped) {
      this.context.dispatch(
        replica ? setFundState(replica) : removeFundState(this.fundId),
      );
    }
  }

  private async persist(): Promise<void> {
    const {storage} = this.context;
    const {replica, checkpointFund} = this;
    if (checkpointFund && checkpointFund !== this.storedCheckpointFund) {
      await storage.checkpoints.write(checkpointFund);
      this.storedCheckpointFund = checkpointFund;
    }
    // After `stop`, the cache may already have been removed.
    if (this.isStopped || !replica || isAwaitingFirstVerdict(replica)) {
      return;
    }
    if (replica !== this.storedReplica) {
      await storage.cache.writeReplica(replica, this.storedReplica);
      this.storedReplica = replica;
    }
    await this.queue.removeReplicated(this.fundId, replica.entries);
  }
}
