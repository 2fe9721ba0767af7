import type {NewDraft} from '../drafts';
import type {MoneyType} from '../entries';
import {deriveUuid, isGuestId} from '../ids';
import {LIMITS} from '../limits';
import {foldText} from '../text';
import {
  createPersonMatcher,
  type FundPeople,
  type MatchedPerson,
  type NamedPerson,
} from './matchPeople';
import type {SheetProblem, SheetRow, SkippedRow} from './types';

export interface ImportTarget extends FundPeople {
  /** Of every entry in the fund's ledger and every draft in its queue. */
  clientIds: ReadonlySet<string>;
}

export interface PlannedRow {
  row: SheetRow;
  /** Its clientId is unique within the plan. */
  draft: NewDraft;
  /** Null for spending and for money from nobody. */
  person: MatchedPerson | null;
}

export interface ImportPlan {
  newRows: PlannedRow[];
  alreadyImported: SheetRow[];
  /** Rows whose name fits several people. */
  skipped: SkippedRow[];
}

export interface ImportSummary {
  drafts: NewDraft[];
  newPeople: NamedPerson[];
  totals: Record<MoneyType, {rowCount: number; amountMinor: number}>;
  problem: SheetProblem | null;
}

/** Identifies a row by content, not line. Stored clientIds depend on this format. */
function getContentKey(row: SheetRow): string {
  const statedDate = row.isYearAssumed
    ? row.date?.slice('YYYY-'.length)
    : row.date;
  return (
    row.entryId ??
    JSON.stringify([
      row.type,
      foldText(row.name),
      row.amountMinor,
      statedDate,
      foldText(row.memo ?? ''),
    ])
  );
}

function toDraft(
  row: SheetRow,
  clientId: string,
  person: MatchedPerson | null,
): NewDraft {
  const {type, amountMinor, memo, category, receiptNote} = row;
  const common = {clientId, amountMinor, memo, paidOn: row.date};
  if (type === 'spending') {
    return {...common, type, recipient: row.name, category, receiptNote};
  }
  if (person === null) {
    return {...common, type: 'contribution', memberId: null};
  }
  const guestName = isGuestId(person.id) ? person.displayName : null;
  return {...common, type, memberId: person.id, guestName};
}

/**
 * Pass every row of the sheet, ticked or not: identical rows are told apart by
 * their occurrence number, which must not depend on the selection.
 */
export function planImport(
  rows: readonly SheetRow[],
  target: ImportTarget,
): ImportPlan {
  const plan: ImportPlan = {newRows: [], alreadyImported: [], skipped: []};
  const matchPerson = createPersonMatcher(rows, target);
  const occurrenceCounts = new Map<string, number>();
  for (const row of rows) {
    const contentKey = getContentKey(row);
    const occurrence = (occurrenceCounts.get(contentKey) ?? 0) + 1;
    occurrenceCounts.set(contentKey, occurrence);

    const clientId = deriveUuid(
      target.fundId,
      'import',
      contentKey,
      occurrence,
    );
    const isOwnEntry =
      occurrence === 1 &&
      row.entryId !== null &&
      target.clientIds.has(row.entryId);
    if (isOwnEntry || target.clientIds.has(clientId)) {
      plan.alreadyImported.push(row);
      continue;
    }
    const person =
      row.type === 'spending' || row.name === '' ? null : matchPerson(row);
    if (person === 'ambiguousName') {
      plan.skipped.push({line: row.line, text: row.name, reason: person});
    } else {
      plan.newRows.push({row, person, draft: toDraft(row, clientId, person)});
    }
  }
  return plan;
}

/** What Confirm records for the ticked rows. Cheap enough to run on every tick. */
export function summarizeImport(
  selectedRows: readonly PlannedRow[],
  target: ImportTarget,
): ImportSummary {
  const totals = {
    pledge: {rowCount: 0, amountMinor: 0},
    contribution: {rowCount: 0, amountMinor: 0},
    spending: {rowCount: 0, amountMinor: 0},
  };
  const newPeople = new Map<string, NamedPerson>();
  let amountSumMinor = 0;
  for (const {row, person} of selectedRows) {
    totals[row.type].rowCount += 1;
    totals[row.type].amountMinor += row.amountMinor;
    amountSumMinor += row.amountMinor;
    if (person?.isNew) {
      newPeople.set(person.id, person);
    }
  }

  let problem: SheetProblem | null = null;
  if (target.people.length + newPeople.size > LIMITS.peoplePerFund) {
    problem = 'tooManyPeople';
  } else if (
    target.clientIds.size + selectedRows.length > LIMITS.entriesPerFund ||
    !Number.isSafeInteger(amountSumMinor)
  ) {
    problem = 'fundFull';
  }
  return {
    drafts: selectedRows.map(({draft}) => draft),
    newPeople: [...newPeople.values()],
    totals,
    problem,
  };
}
