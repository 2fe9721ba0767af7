import {isMoneyType, type Entry, type EntryContent} from '../documents/entries';
import type {Fund} from '../documents/funds';
import {hashEntry} from './hash';
import {getSettingsChange} from '../documents/payloads';
import {applySettingsChange} from '../terms';

/** Links `content` to the head. The caller seals the head of the returned fund. */
export function appendEntry(
  fund: Fund,
  content: EntryContent,
  committedAt: number,
): {fund: Fund; entry: Entry} {
  const linked = {
    ...content,
    fundId: fund.id,
    seq: fund.headSeq + 1,
    prevHash: fund.headHash,
    committedAt,
  };
  const entry = {...linked, hash: hashEntry(linked, fund.currency)};
  const change = getSettingsChange(entry);
  return {
    entry,
    fund: {
      ...(change ? applySettingsChange(fund, change) : fund),
      headSeq: entry.seq,
      headHash: entry.hash,
      amountSumMinor:
        fund.amountSumMinor + (isMoneyType(entry.type) ? entry.amountMinor : 0),
    },
  };
}
