import type {Entry} from '@ledger/entries';
import type {Fund} from '@ledger/funds';
import {parseGuest, parseMembership, type FundPeople} from '@ledger/people';
import type {Replica, Verdict} from '@ledger/replica';
import {computeTotals, type Totals} from '@ledger/totals';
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

  /** Returns null if entries are missing. The caller must still rehash them. */
  async readReplica(summary: FundSummary): Promise<Replica | null> {
    const {fund, people, verdict, verifiedFund, disputedEntryCount} = summary;
    const scope = this.storage.createScope(fund.id);
    const verifiedEntries = await readEntryChunks(
      scope.createScope('verified'),
      verifiedFund?.headSeq ?? 0,
    );
    const entries =
      disputedEntryCount === null
        ? verifiedEntries
        : await readEntryChunks(
            scope.createScope('disputed'),
            disputedEntryCount,
          );
    if (!verifiedEntries || !entries) {
      return null;
    }
    return {
      fund,
      entries,
      people,
      verdict,
      verified: verifiedFund && {fund: verifiedFund, entries: verifiedEntries},
    };
  }

  /** Writes what differs from `stored`. The manifest goes last, so an interruption is harmless. */
  async writeReplica(replica: Replica, stored: Replica | null): Promise<void> {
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

  async remove(fundId: string): Promise<void> {
    await this.manifests.remove([fundId]);
    await this.storage.createScope(fundId).clear();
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
