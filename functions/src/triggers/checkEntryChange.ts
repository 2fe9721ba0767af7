import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {toEntry, toFund} from '@ledger/documents/snapshots';
import {getFundRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {auditFund} from '../integrity/auditFund';
import {KeyedMutex} from '../common/KeyedMutex';

// A rewritten chain emits an event per entry. Handled serially, all but the
// first few find an alarm that already names an earlier entry.
const eventMutex = new KeyedMutex();

/**
 * Handles an updated or deleted entry, which is either tampering or its repair.
 * `versions` holds the entry before the write and, unless deleted, after it.
 */
export function checkEntryChange(
  dependencies: Dependencies,
  fundId: string,
  versions: readonly DocumentSnapshot[],
): Promise<void> {
  const changedSeq = Math.min(...versions.map(version => toEntry(version).seq));
  return eventMutex.runExclusive(fundId, async () => {
    const fund = toFund(await getFundRef(dependencies.firestore, fundId).get());
    if (!fund) {
      return;
    }
    const {alarm} = fund;
    const hasEarlierEntryFault =
      alarm !== null &&
      alarm.kind !== 'headMismatch' &&
      alarm.firstBadSeq !== null &&
      alarm.firstBadSeq < changedSeq;
    if (!hasEarlierEntryFault) {
      await auditFund(dependencies, fundId);
    }
  });
}
