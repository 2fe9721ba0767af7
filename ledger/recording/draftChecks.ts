import type {DraftRefusal} from '../api';
import {toCalendarDate, type CalendarDate} from '../calendar';
import {hasCapacity, type FundUsage} from './capacity';
import {listPersonIds, type MoneyDraft} from './drafts';
import {
  findEntry,
  isMoneyType,
  type Entry,
  type EntryContent,
} from '../documents/entries';
import {getEntryDate} from '../queries/entryDates';
import type {FundDetails} from '../documents/funds';
import {resolvePersonId, type PersonLinks} from '../queries/links';
import type {Membership, Person} from '../documents/people';
import {computeOverspentBalance} from './overspend';
import {canCommitDraft} from './roles';
import {foldText} from '../text';
import {getBalanceChange, sumAmounts} from '../queries/totals';

/** What the device knows of a fund, pending drafts included, when a draft is saved. */
export interface DraftContext {
  fund: FundDetails & Pick<FundUsage, 'headSeq' | 'amountSumMinor'>;
  actor: Pick<Membership, 'userId' | 'role'>;
  entries: readonly Entry[];
  /** See `indexReversals`. */
  reversals: ReadonlyMap<number, number>;
  pendingContents: readonly EntryContent[];
  people: ReadonlyMap<string, Person>;
  links: PersonLinks;
  remainingMinor: number;
}

export type PredictedRefusal = Extract<
  DraftRefusal,
  'archived' | 'role' | 'already-reversed' | 'fund-full'
>;

function isReversed(seq: number, context: DraftContext): boolean {
  return (
    context.reversals.has(seq) ||
    context.pendingContents.some(({reversesSeq}) => reversesSeq === seq)
  );
}

function getUsage({fund, pendingContents, people}: DraftContext): FundUsage {
  return {
    headSeq: fund.headSeq + pendingContents.length,
    amountSumMinor:
      fund.amountSumMinor +
      sumAmounts(pendingContents.filter(({type}) => isMoneyType(type))),
    peopleCount: people.size,
  };
}

/** The reason for which the server would refuse `draft`, as far as the device can tell. */
export function predictRefusal(
  draft: MoneyDraft,
  context: DraftContext,
): PredictedRefusal | null {
  if (context.fund.status === 'archived') {
    return 'archived';
  }
  if (!canCommitDraft(context.actor, draft)) {
    return 'role';
  }
  if (draft.correctsSeq !== null && isReversed(draft.correctsSeq, context)) {
    return 'already-reversed';
  }
  const addsPerson = listPersonIds(draft).some(id => !context.people.has(id));
  return hasCapacity(getUsage(context), draft, addsPerson) ? null : 'fund-full';
}

/**
 * The negative Remaining that the spending `draft` would leave. Null if it is
 * covered, or if it is a correction that does not lower Remaining.
 */
export function getOverspentBalance(
  draft: MoneyDraft,
  {entries, remainingMinor}: DraftContext,
): number | null {
  if (draft.type !== 'spending') {
    return null;
  }
  const original =
    draft.correctsSeq === null
      ? undefined
      : findEntry(entries, draft.correctsSeq);
  const reversedChange = original ? getBalanceChange(original, entries) : 0;
  return computeOverspentBalance(
    remainingMinor,
    -reversedChange - draft.amountMinor,
  );
}

function hasSameParty(
  draft: MoneyDraft,
  {memberId, recipient}: EntryContent,
  links: PersonLinks,
): boolean {
  if (draft.type === 'spending') {
    return foldText(draft.recipient) === foldText(recipient ?? '');
  }
  if (draft.memberId === null || memberId === null) {
    return draft.memberId === memberId;
  }
  return (
    resolvePersonId(links, draft.memberId) === resolvePersonId(links, memberId)
  );
}

export function getDraftDate({paidOn, createdAt}: MoneyDraft): CalendarDate {
  return paidOn ?? toCalendarDate(createdAt);
}

/** Whether an unreversed or pending entry has the same type, party, amount and date. */
export function hasDuplicate(
  draft: MoneyDraft,
  context: DraftContext,
): boolean {
  const date = getDraftDate(draft);
  const isMatch = (content: EntryContent): boolean =>
    content.amountMinor === draft.amountMinor &&
    content.type === draft.type &&
    hasSameParty(draft, content, context.links) &&
    getEntryDate(content) === date;
  return (
    context.pendingContents.some(isMatch) ||
    context.entries.some(
      entry =>
        isMatch(entry) &&
        entry.seq !== draft.correctsSeq &&
        !isReversed(entry.seq, context),
    )
  );
}
