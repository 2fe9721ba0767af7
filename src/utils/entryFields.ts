import type {EntryField} from '@ledger/integrity/differences';
import type {Entry} from '@ledger/documents/entries';
import {formatFingerprint} from '@ledger/integrity/hash';
import {getMoneyDetails, getSettingsChange} from '@ledger/documents/payloads';
import {describeEntry, type EntryTextContext} from './describeEntry';
import {joinParts} from './joinParts';

export interface LabeledValue {
  label: string;
  value: string;
}

export function formatLabeledValue({label, value}: LabeledValue): string {
  return `${label}: ${value}`;
}

function formatPayload(entry: Entry, context: EntryTextContext): string {
  if (entry.type === 'settings') {
    return describeEntry(entry, context);
  }
  const {category, paidOn, correctsSeq} = getMoneyDetails(entry);
  return joinParts([
    category,
    paidOn && context.formatters.formatCalendarDate(paidOn),
    correctsSeq !== undefined &&
      context.t('trail.row.corrects', {seq: correctsSeq}),
  ]);
}

/** Returns an empty string for an empty field. */
export function formatEntryField(
  entry: Entry,
  field: EntryField | 'committedAt',
  context: EntryTextContext,
): string {
  const {t, formatters, currency, getPersonName} = context;
  switch (field) {
    case 'type':
      return t(`trail.types.${entry.type}`);
    case 'amountMinor':
      return entry.amountMinor === 0
        ? ''
        : formatters.formatMoney(entry.amountMinor, currency);
    case 'seq':
    case 'reversesSeq':
      return entry[field] === null ? '' : `#${entry[field]}`;
    case 'actorId':
      return getPersonName(entry.actorId);
    case 'memberId':
      if (entry.memberId === null) {
        return entry.type === 'contribution' ? t('members.nobody') : '';
      }
      return getPersonName(entry.memberId);
    case 'createdAt':
    case 'committedAt':
      return formatters.formatDateTime(entry[field]);
    case 'prevHash':
    case 'hash':
      return formatFingerprint(entry[field]).trim();
    case 'payload':
      return formatPayload(entry, context);
    default:
      return entry[field] ?? '';
  }
}

/** The non-empty fields of `entry` in display order, without its hashes. */
export function listEntryFields(
  entry: Entry,
  context: EntryTextContext,
): LabeledValue[] {
  const {t, formatters} = context;
  const {category = '', paidOn} = getMoneyDetails(entry);
  const change = getSettingsChange(entry);
  const describeField = (field: EntryField | 'committedAt'): LabeledValue => ({
    label: t(`entryDetail.fields.${field}`),
    value: formatEntryField(entry, field, context),
  });
  return [
    describeField('type'),
    describeField('amountMinor'),
    describeField('memberId'),
    describeField('recipient'),
    {label: t('entryDetail.category'), value: category},
    describeField('receiptNote'),
    describeField('reversesSeq'),
    entry.type === 'reversal'
      ? {label: t('entryDetail.reason'), value: entry.memo ?? ''}
      : describeField('memo'),
    {
      label: t('entryDetail.newDescription'),
      value: change?.kind === 'terms' ? (change.description ?? '') : '',
    },
    {
      label: t('entryDetail.paidOn'),
      value: paidOn ? formatters.formatCalendarDate(paidOn) : '',
    },
    describeField('actorId'),
    describeField('createdAt'),
    describeField('committedAt'),
  ].filter(({value}) => value !== '');
}
