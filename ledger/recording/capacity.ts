import type {Draft} from './drafts';
import type {Fund} from '../documents/funds';
import {LIMITS} from '../limits';

/** The counters of a fund that have a limit. */
export type FundUsage = Pick<
  Fund,
  'headSeq' | 'amountSumMinor' | 'peopleCount'
>;

export function canAddPerson(peopleCount: number): boolean {
  return peopleCount < LIMITS.peoplePerFund;
}

export function hasCapacity(
  {headSeq, amountSumMinor, peopleCount}: FundUsage,
  draft: Draft,
  addsPerson: boolean,
): boolean {
  const isMoney = 'amountMinor' in draft;
  const entryCount = isMoney && draft.correctsSeq !== null ? 2 : 1;
  return (
    headSeq + entryCount <= LIMITS.entriesPerFund &&
    (!isMoney || Number.isSafeInteger(amountSumMinor + draft.amountMinor)) &&
    (!addsPerson || canAddPerson(peopleCount))
  );
}
