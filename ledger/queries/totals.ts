import {
  findEntry,
  isMoneyType,
  type Entry,
  type EntryContent,
  type MoneyType,
} from '../documents/entries';
import {replayLinks, resolvePersonId, type PersonLinks} from './links';

/** In minor units. */
export interface Totals {
  pledged: number;
  collected: number;
  spent: number;
  remaining: number;
  stillToRaise: number;
  outstanding: number;
}

export interface PersonTotals {
  pledged: number;
  collected: number;
  outstanding: number;
}

type AmountsByType = Record<MoneyType, number>;

/** Net amounts for the fund, and for each `memberId` before links are applied. */
interface Sums {
  fund: AmountsByType;
  byMemberId: ReadonlyMap<string, AmountsByType>;
}

/** What an entry adds to the total of one type; negative for a reversal. */
interface MoneyEffect {
  type: MoneyType;
  amountMinor: number;
}

const ZERO_AMOUNTS: AmountsByType = {pledge: 0, contribution: 0, spending: 0};
const ZERO_SUMS: Sums = {fund: ZERO_AMOUNTS, byMemberId: new Map()};
export const ZERO_PERSON_TOTALS: PersonTotals = {
  pledged: 0,
  collected: 0,
  outstanding: 0,
};

export function sumAmounts(items: readonly {amountMinor: number}[]): number {
  return items.reduce((sum, {amountMinor}) => sum + amountMinor, 0);
}

export function getMoneyEffect(
  content: EntryContent,
  entries: readonly Entry[],
): MoneyEffect | null {
  if (isMoneyType(content.type)) {
    return {type: content.type, amountMinor: content.amountMinor};
  }
  const original =
    content.reversesSeq === null
      ? undefined
      : findEntry(entries, content.reversesSeq);
  return original && isMoneyType(original.type)
    ? {type: original.type, amountMinor: -content.amountMinor}
    : null;
}

/** The signed change that `content` makes to the cash on hand. */
export function getBalanceChange(
  content: EntryContent,
  entries: readonly Entry[],
): number {
  const effect = getMoneyEffect(content, entries);
  if (effect === null || effect.type === 'pledge') {
    return 0;
  }
  return effect.type === 'contribution'
    ? effect.amountMinor
    : -effect.amountMinor;
}

/** Collected minus spent after each entry, by index. */
export function computeRunningBalances(entries: readonly Entry[]): number[] {
  let balance = 0;
  return entries.map(entry => {
    balance += getBalanceChange(entry, entries);
    return balance;
  });
}

/** Maps the seq of each reversed entry to the seq of its reversal. */
export function indexReversals(
  entries: readonly Entry[],
): ReadonlyMap<number, number> {
  const reversals = new Map<number, number>();
  for (const {seq, reversesSeq} of entries) {
    if (reversesSeq !== null) {
      reversals.set(reversesSeq, seq);
    }
  }
  return reversals;
}

/** Returns `sums` plus `contents`. Reversals find their originals in `entries`. */
export function addToSums(
  sums: Sums,
  contents: readonly EntryContent[],
  entries: readonly Entry[],
): Sums {
  if (contents.length === 0) {
    return sums;
  }
  const fund = {...sums.fund};
  const byMemberId = new Map(
    [...sums.byMemberId].map(([id, amounts]) => [id, {...amounts}]),
  );
  for (const content of contents) {
    const effect = getMoneyEffect(content, entries);
    if (effect === null) {
      continue;
    }
    fund[effect.type] += effect.amountMinor;
    if (content.memberId !== null) {
      const amounts = byMemberId.get(content.memberId) ?? {...ZERO_AMOUNTS};
      amounts[effect.type] += effect.amountMinor;
      byMemberId.set(content.memberId, amounts);
    }
  }
  return {fund, byMemberId};
}

export function sumEntries(entries: readonly Entry[]): Sums {
  return addToSums(ZERO_SUMS, entries, entries);
}

/** Totals by person id. A linked guest's amounts count for their target. */
export function getPersonTotals(
  sums: Sums,
  links: PersonLinks,
): ReadonlyMap<string, PersonTotals> {
  const totals = new Map<string, PersonTotals>();
  for (const [memberId, amounts] of sums.byMemberId) {
    const personId = resolvePersonId(links, memberId);
    const previous = totals.get(personId) ?? ZERO_PERSON_TOTALS;
    const pledged = previous.pledged + amounts.pledge;
    const collected = previous.collected + amounts.contribution;
    totals.set(personId, {
      pledged,
      collected,
      outstanding: Math.max(0, pledged - collected),
    });
  }
  return totals;
}

export function getTotals(
  sums: Sums,
  links: PersonLinks,
  targetMinor: number,
): Totals {
  const {pledge: pledged, contribution: collected, spending: spent} = sums.fund;
  const people = [...getPersonTotals(sums, links).values()];
  return {
    pledged,
    collected,
    spent,
    remaining: collected - spent,
    stillToRaise: Math.max(0, targetMinor - collected),
    outstanding: people.reduce((sum, person) => sum + person.outstanding, 0),
  };
}

export function computeTotals(
  entries: readonly Entry[],
  targetMinor: number,
): Totals {
  return getTotals(sumEntries(entries), replayLinks(entries), targetMinor);
}

/** Rounds down, so that 100 means that the target is reached. May exceed 100. */
export function getCollectedPercent(
  collected: number,
  targetMinor: number,
): number {
  return Number((BigInt(collected) * BigInt(100)) / BigInt(targetMinor));
}
