import {Mutex} from 'async-mutex';
import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {
  parseGuest,
  parseMembership,
  type FundPeople,
} from '@ledger/documents/people';
import {getFault, type Replica, type Verdict} from '@ledger/integrity/replica';
import {computeTotals, type Totals} from '@ledger/queries/totals';
import {addChecksum, readChecksummed} from './checksum';
import {readEntryChunks, writeEntryChunks} from './entryChunks';
import type {ScopedStorage} from './ScopedStorage';

interface Manifest {
  fund: Fund;
  verdict: Verdict;
  totals: Totals;
  verifiedFund: Fund | null;
  /** Null when the replica's entries are the verified ones. */
  disputedEntryCount: number | null;
}

/** Enough to draw a fund's card and totals before its entries are read. */
export interface FundSummary extends Manifest {
  people: FundPeople;
}

function getDisputedEntries(replica: Replica | null): readonly Entry[] | null {
  return replica && replica.entries !== replica.verified?.entries
    ? replica.entries
    : null;
}

/**
 * Stores replicas. Verified entries are only ever appended to; the server's
 * version of a Broken fund is stored beside them as "disputed".
 */
export class FundCache {
  private readonly manifests: ScopedStorage;
  // A write takes several storage calls, which must not interleave with a removal.
  private readonly writeLock = new Mutex();

  constructor(private readonly storage: ScopedStorage) {
    this.manifests = storage.createScope('manifests');
  }

  /** Leaves out a fund whose summary is damaged. */
  async readSummaries(): Promise<FundSummary[]> {
    const fundIds = await this.manifests.listKeys();
    const summaries = await Promise.all(
      fundIds.map(fundId => this.readSummary(fundId)),
    );
    return summaries.filter(summary => summary !== null);
  }

  /** Returns null if verified entries are missing. The caller must still rehash them. */
  async readReplica(summary: FundSummary): Promise<Replica | null> {
    const {fund, people, verdict, verifiedFund, disputedEntryCount} = summary;
    const scope = this.storage.createScope(fund.id);
    const verifiedEntries = await readEntryChunks(
      scope.createScope('verified'),
      verifiedFund?.headSeq ?? 0,
    );
    if (!verifiedEntries) {
      return null;
    }
    const disputedEntries =
      disputedEntryCount === null
        ? null
        : await readEntryChunks(
            scope.createScope('disputed'),
            disputedEntryCount,
          );
    return {
      fund,
      // Disputed entries can be downloaded again; the originals and the verdict cannot.
      entries: disputedEntries ?? verifiedEntries,
      people,
      verdict,
      verified: verifiedFund && {fund: verifiedFund, entries: verifiedEntries},
    };
  }

  /** Writes what differs from `stored`. */
  writeReplica(replica: Replica, stored: Replica | null): Promise<void> {
    return this.writeLock.runExclusive(() =>
      this.writeChanges(replica, stored),
    );
  }

  remove(fundId: string): Promise<void> {
    return this.writeLock.runExclusive(() =>
      this.removeKeys(key => key.includes(fundId)),
    );
  }

  /** Also removes damaged and half-written copies. */
  removeAllExceptBroken(): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const brokenFundIds = (await this.readSummaries())
        .filter(({verdict}) => getFault(verdict) !== null)
        .map(({fund}) => fund.id);
      await this.removeKeys(key => !brokenFundIds.some(id => key.includes(id)));
    });
  }

  /** Resolves once the writes and removals requested so far have ended. */
  waitForWrites(): Promise<void> {
    return this.writeLock.waitForUnlock();
  }

  private async removeKeys(predicate: (key: string) => boolean): Promise<void> {
    const keys = await this.storage.listKeys();
    await this.storage.remove(keys.filter(predicate));
  }

  /** The manifest goes last, so that after an interruption the previous one still applies. */
  private async writeChanges(
    replica: Replica,
    stored: Replica | null,
  ): Promise<void> {
    const {fund, people, verdict, verified} = replica;
    const scope = this.storage.createScope(fund.id);
    const disputedEntries = getDisputedEntries(replica);
    await writeEntryChunks(
      scope.createScope('verified'),
      verified?.entries ?? [],
      stored?.verified?.entries ?? [],
    );
    await writeEntryChunks(
      scope.createScope('disputed'),
      disputedEntries ?? [],
      getDisputedEntries(stored) ?? [],
    );
    if (
      people.memberships !== stored?.people.memberships ||
      people.guests !== stored.people.guests
    ) {
      await scope.write({
        memberships: people.memberships,
        guests: people.guests,
      });
    }
    const manifest: Manifest = {
      fund,
      verdict,
      totals: computeTotals(replica.entries, fund.targetMinor),
      verifiedFund: verified?.fund ?? null,
      disputedEntryCount: disputedEntries?.length ?? null,
    };
    await this.manifests.write({[fund.id]: addChecksum(manifest)});
  }

  private async readSummary(fundId: string): Promise<FundSummary | null> {
    const [stored, [memberships, guests]] = await Promise.all([
      this.manifests.read(fundId),
      this.storage.createScope(fundId).readMany(['memberships', 'guests']),
    ]);
    const manifest = readChecksummed<Manifest>(stored);
    if (!manifest || !Array.isArray(memberships) || !Array.isArray(guests)) {
      return null;
    }
    return {
      ...manifest,
      people: {
        memberships: memberships.map(parseMembership),
        guests: guests.map(parseGuest),
      },
    };
  }
}
