import type {Database, FundView} from '@db/Backend';
import type {FundSnapshot} from '@ledger/integrity/replica';
import {subscribeWithRetry} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';

// A listener is billed in full at every reconnect, so its window is capped, and
// moves forward once the fund has grown by `MAX_WINDOW_LAG` entries.
const WINDOW_LIMIT = 600;
const MAX_WINDOW_LAG = 300;

/** Listens to the newest entries of one fund. */
export class FundWatcher {
  private subscription: {fromSeq: number; unsubscribe: Unsubscribe} | null =
    null;
  private isWindowExpired = false;
  private isStopped = false;

  /** `onChange` receives null when the listener cannot give a complete snapshot. */
  constructor(
    private readonly fundId: string,
    private readonly database: Database,
    private readonly onChange: (snapshot: FundSnapshot | null) => void,
  ) {}

  /** Infinity until the first `watchFrom`. */
  getFromSeq(): number {
    return this.subscription?.fromSeq ?? Infinity;
  }

  /** Ensures that the listener covers `fromSeq` and every later entry. */
  watchFrom(fromSeq: number): void {
    const previous = this.subscription;
    const isCovered =
      previous &&
      !this.isWindowExpired &&
      fromSeq >= previous.fromSeq &&
      fromSeq < previous.fromSeq + MAX_WINDOW_LAG;
    if (this.isStopped || isCovered) {
      return;
    }
    const unsubscribe = subscribeWithRetry<FundView>(
      observer =>
        this.database.watchFund(
          this.fundId,
          {fromSeq, limit: WINDOW_LIMIT},
          observer,
        ),
      {
        next: ({fund, entries, people}) => {
          const isComplete = fund !== null && entries.length < WINDOW_LIMIT;
          this.onChange(
            isComplete
              ? {fund, entries, people, fromSeq, arePeopleAtHead: true}
              : null,
          );
        },
        error: () => this.onChange(null),
      },
    );
    this.subscription = {fromSeq, unsubscribe};
    this.isWindowExpired = false;
    // Detaching last lets the SDK keep the targets that both listeners share.
    previous?.unsubscribe();
  }

  /** Makes the next `watchFrom` move the listener, even if it covers that seq. */
  expireWindow(): void {
    this.isWindowExpired = true;
  }

  stop(): void {
    this.isStopped = true;
    this.subscription?.unsubscribe();
  }
}
