import type {Entry, EntryContent} from '../documents/entries';
import {getMoneyDetails} from '../documents/payloads';
import {foldText} from '../text';
import {indexReversals} from './totals';

export interface CategoryTotal {
  /** The first spelling used; null for spending without a category. */
  category: string | null;
  amountMinor: number;
}

function sumByCategory(spending: readonly EntryContent[]): CategoryTotal[] {
  const totals = new Map<string, CategoryTotal>();
  // A fund has few distinct spellings, so each is folded once.
  const keysBySpelling = new Map<string, string>();
  for (const content of spending) {
    const {category = ''} = getMoneyDetails(content);
    const key = keysBySpelling.get(category) ?? foldText(category);
    keysBySpelling.set(category, key);
    const total = totals.get(key) ?? {
      category: key === '' ? null : category,
      amountMinor: 0,
    };
    total.amountMinor += content.amountMinor;
    totals.set(key, total);
  }
  return [...totals.values()].sort(
    (first, second) => second.amountMinor - first.amountMinor,
  );
}

export function listUnreversedSpending(entries: readonly Entry[]): Entry[] {
  const reversals = indexReversals(entries);
  return entries.filter(
    ({type, seq}) => type === 'spending' && !reversals.has(seq),
  );
}

/** Largest first, net of reversals. Categories merge ignoring case and accents. */
export function sumSpendingByCategory(
  entries: readonly Entry[],
): CategoryTotal[] {
  return sumByCategory(listUnreversedSpending(entries));
}

/** The categories of committed and pending spending, largest first. */
export function listUsedCategories(
  entries: readonly Entry[],
  pendingContents: readonly EntryContent[],
): string[] {
  return sumByCategory([
    ...listUnreversedSpending(entries),
    ...pendingContents.filter(({type}) => type === 'spending'),
  ]).flatMap(({category}) => category ?? []);
}

/** The `categories` that contain `query`, except one that equals it. */
export function suggestCategories(
  categories: readonly string[],
  query: string,
): string[] {
  const foldedQuery = foldText(query);
  return categories.filter(
    category => category !== query && foldText(category).includes(foldedQuery),
  );
}
