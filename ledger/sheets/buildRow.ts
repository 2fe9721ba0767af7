import type {MoneyType} from '../documents/entries';
import {MAX_LENGTH} from '../limits';
import {countCharacters} from '../text';
import type {CellAmount} from './readAmounts';
import type {ColumnMeaning, SheetRow, SkipReason} from './types';
import {
  matchMoneyType,
  matchQualifier,
  matchStatus,
  matchType,
  mentionsSettledPayment,
} from './vocabulary';

/** A record's text by column meaning; empty cells are absent. */
export type Fields = Partial<Record<ColumnMeaning, string>>;

type RowContent = Omit<SheetRow, 'line' | 'date' | 'isYearAssumed'>;

function resolveType(
  fields: Fields,
  {amountMinor, columnType}: CellAmount,
  defaultType: MoneyType,
): {type: MoneyType} | SkipReason {
  const statedType =
    columnType ?? matchMoneyType(fields.type || fields.status || '');
  if (amountMinor < 0) {
    return (statedType ?? 'spending') === 'spending'
      ? {type: 'spending'}
      : 'ambiguousSign';
  }
  if (fields.type && !statedType && !matchType(fields.type)) {
    return 'unknownType';
  }
  return {type: statedType ?? defaultType};
}

function checkPayment(
  {status, type, memo = ''}: Fields,
  {columnType}: CellAmount,
): SkipReason | null {
  if (!status) {
    const isTypeStated = Boolean(columnType ?? type);
    return !isTypeStated && matchQualifier(memo)?.status === 'unpaid'
      ? 'notPaid'
      : null;
  }
  if (matchStatus(status) === 'unpaid') {
    return 'notPaid';
  }
  const isKnown =
    matchStatus(status) || matchType(status) || mentionsSettledPayment(status);
  return isKnown ? null : 'unknownStatus';
}

function checkText(row: RowContent): SkipReason | null {
  if (row.name === '' && row.type !== 'contribution') {
    return 'missingName';
  }
  const limits: [string | null, number, SkipReason][] = [
    row.type === 'spending'
      ? [row.name, MAX_LENGTH.recipient, 'recipientTooLong']
      : [row.name, MAX_LENGTH.displayName, 'nameTooLong'],
    [row.memo, MAX_LENGTH.memo, 'memoTooLong'],
    [row.category, MAX_LENGTH.category, 'categoryTooLong'],
    [row.receiptNote, MAX_LENGTH.receiptNote, 'receiptNoteTooLong'],
  ];
  const [, , reason = null] =
    limits.find(
      ([text, maxLength]) => countCharacters(text ?? '') > maxLength,
    ) ?? [];
  return reason;
}

/** Combines one amount with its record's text, or returns why it cannot be recorded. */
export function buildRow(
  fields: Fields,
  amount: CellAmount,
  defaultType: MoneyType,
): RowContent | SkipReason {
  const resolved = resolveType(fields, amount, defaultType);
  if (typeof resolved === 'string') {
    return resolved;
  }
  const {type} = resolved;
  const paymentProblem =
    type === 'pledge' ? null : checkPayment(fields, amount);
  if (paymentProblem) {
    return paymentProblem;
  }

  const row: RowContent = {
    columnIndex: amount.columnIndex,
    type,
    name: fields.name || fields.recipient || '',
    amountMinor: Math.abs(amount.amountMinor),
    memo: fields.memo || null,
    category: null,
    receiptNote: null,
    entryId: fields.entryId || null,
    personId: fields.personId || null,
  };
  if (type === 'spending') {
    const recipient = fields.recipient || fields.name;
    // A bank statement names the recipient only in its description.
    row.name = recipient || fields.memo || fields.category || '';
    row.memo = recipient ? row.memo : null;
    row.category = fields.category || null;
    row.receiptNote = fields.receiptNote || null;
  }
  return checkText(row) ?? row;
}
