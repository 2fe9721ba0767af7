import type {NewDraft} from '../recording/drafts';
import type {MoneyType} from '../documents/entries';
import {isGuestId} from '../ids';
import {LIMITS} from '../limits';
import {computeOverspentBalance} from '../recording/overspend';
import type {IdentifiedRow} from './identifyRows';
import {
  createPersonMatcher,
  type KnownPeople,
  type MatchedPerson,
  type NamedPerson,
} from './matchPeople';
import type {SheetProblem, SheetRow, SkippedRow} from './types';

export interface ImportTarget extends KnownPeople {
  /** Of every entry in the fund's ledger and every draft in its queue. */
  clientIds: ReadonlySet<string>;
  /** Includes pending drafts. */
  remainingMinor: number;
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
  /** The resulting Remaining, if the import lowers it to a negative amount. */
  overspentBalance: number | null;
  problem: SheetProblem | null;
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

export function planImport(
  rows: readonly IdentifiedRow[],
  target: ImportTarget,
): ImportPlan {
  const plan: ImportPlan = {newRows: [], alreadyImported: [], skipped: []};
  const matchPerson = createPersonMatcher(
    rows.map(({row}) => row),
    target,
  );
  for (const {row, clientId, occurrence} of rows) {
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

/** What Confirm records for `selectedRows`. Cheap enough to run on each change of selection. */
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
  const changeMinor =
    totals.contribution.amountMinor - totals.spending.amountMinor;
  return {
    drafts: selectedRows.map(({draft}) => draft),
    newPeople: [...newPeople.values()],
    totals,
    overspentBalance: computeOverspentBalance(
      target.remainingMinor,
      changeMinor,
    ),
    problem,
  };
}
