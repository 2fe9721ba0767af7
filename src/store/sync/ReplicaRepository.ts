import type {FundSummary} from '@db/local/FundCache';
import type {Checkpoint} from '@ledger/faults';
import {getHeadCheckpoint, type Fund} from '@ledger/funds';
import {getFault, isVerified, type Replica} from '@ledger/replica';
import {verifyFundInSlices} from '@ledger/verify';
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

/** Holds one fund's replica and checkpoint, in step with the store and device storage. */
export class ReplicaRepository {
  replica: Replica | null = null;
  /** The newest fund document that verified. It outlives the cache. */
  checkpointFund: Fund | null = null;

  private storedReplica: Replica | null = null;
  private isLoaded = false;
  private isClosed = false;

  constructor(
    private readonly fundId: string,
    private readonly summary: FundSummary | null,
    private readonly context: SessionContext,
    private readonly queue: DraftQueue,
  ) {}

  getCheckpoints(): Checkpoint[] {
    return this.checkpointFund ? [getHeadCheckpoint(this.checkpointFund)] : [];
  }

  /** Shows the cached entries at once, then rehashes them. A damaged cache is dropped. */
  async loadOnce(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const {storage} = this.context;
    this.checkpointFund =
      (await storage.checkpoints.read(this.fundId)) ??
      this.summary?.verifiedFund ??
      null;
    const cached =
      this.summary && (await storage.cache.readReplica(this.summary));
    this.publish(cached);
    if (cached && (await isCacheIntact(cached))) {
      this.storedReplica = cached;
      await this.queue
        .removeSettled(this.fundId, cached.entries)
        .catch(error => this.reportStorageError(error));
    } else {
      this.publish(null);
    }
    this.isLoaded = true;
  }

  /** Publishes `replica`. Only a verified one moves the checkpoint, so it never moves back. */
  async save(replica: Replica): Promise<void> {
    const {fund, entries, verdict} = replica;
    const next = isVerified(verdict)
      ? {...replica, verified: {fund, entries}}
      : replica;
    if (isVerified(verdict)) {
      this.checkpointFund = fund;
    }
    this.publish(next);
    // A first download is stored once, when its verdict is known.
    const isAwaitingFirstVerdict =
      next.verified === null && getFault(verdict) === null;
    if (!this.isClosed && !isAwaitingFirstVerdict) {
      // A full disk must not stop the fund from updating on screen.
      await this.persist(next).catch(error => this.reportStorageError(error));
    }
  }

  close(): void {
    this.isClosed = true;
  }

  private publish(replica: Replica | null): void {
    this.replica = replica;
    if (!this.isClosed) {
      this.context.dispatch(
        replica ? setFundState(replica) : removeFundState(this.fundId),
      );
    }
  }

  private async persist(replica: Replica): Promise<void> {
    const {storage} = this.context;
    if (isVerified(replica.verdict)) {
      await storage.checkpoints.write(replica.fund);
    }
    await storage.cache.writeReplica(replica, this.storedReplica);
    this.storedReplica = replica;
    await this.queue.removeSettled(this.fundId, replica.entries);
  }

  private reportStorageError(error: unknown): void {
    this.context.reportError(error, {
      operation: 'storage',
      fundId: this.fundId,
    });
  }
}
