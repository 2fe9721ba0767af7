import type {Database} from '@db/Backend';
import type {Fund} from '@ledger/documents/funds';
import type {FundSnapshot} from '@ledger/integrity/replica';
import {RequestError} from '@utils/RequestError';

async function fetchExistingFund(
  database: Database,
  fundId: string,
): Promise<Fund> {
  const fund = await database.fetchFund(fundId);
  if (!fund) {
    throw new RequestError('not-found');
  }
  return fund;
}

/**
 * Reads the fund and its entries from `fromSeq` with direct requests. Commits may
 * land meanwhile, so the head is read before and after: if it moved, only what
 * the first head covers is judged, and the listener delivers the rest.
 */
export async function fetchSnapshot(
  database: Database,
  fundId: string,
  fromSeq: number,
  onProgress: (progress: number) => void,
): Promise<FundSnapshot> {
  const fund = await fetchExistingFund(database, fundId);
  const expectedCount = Math.max(1, fund.headSeq - fromSeq + 1);
  const [entries, people] = await Promise.all([
    database.fetchEntries(fundId, fromSeq, count =>
      onProgress(Math.min(1, count / expectedCount)),
    ),
    database.fetchPeople(fundId),
  ]);
  const hasHeadMoved =
    (await fetchExistingFund(database, fundId)).headSeq > fund.headSeq;
  return {
    fund,
    fromSeq,
    entries: hasHeadMoved
      ? entries.filter(({seq}) => seq <= fund.headSeq)
      : entries,
    people,
    arePeopleAtHead: !hasHeadMoved,
  };
}
