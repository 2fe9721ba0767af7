import type {Difference, EntryField} from '@ledger/integrity/differences';
import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {formatFingerprint} from '@ledger/integrity/hash';
import type {FundSettings} from '@ledger/terms';
import {describeEntry, type EntryTextContext} from '@utils/describeEntry';
import {
  formatEntryField,
  listEntryFields,
  type LabeledValue,
} from '@utils/entryFields';
import {joinParts} from '@utils/joinParts';

export interface Comparison {
  label: string;
  /** Where `expected` comes from. */
  source: 'device' | 'chain';
  expected: string;
  current: string;
}

/** A difference in words: two versions of some fields, or the only version of an entry. */
export type DifferenceText =
  | {heading: string; comparisons: Comparison[]}
  | {heading: string; fields: LabeledValue[]};

function compareEntryField(
  original: Entry,
  altered: Entry,
  field: EntryField,
  context: EntryTextContext,
): Comparison {
  const label = context.t(`entryDetail.fields.${field}`);
  const emptyText = context.t('integrity.emptyValue');
  const expected = formatEntryField(original, field, context) || emptyText;
  const current = formatEntryField(altered, field, context) || emptyText;
  // Formatting can hide a change, such as a few seconds or a person's namesake.
  return expected === current
    ? {
        label,
        source: 'device',
        expected: JSON.stringify(original[field]),
        current: JSON.stringify(altered[field]),
      }
    : {label, source: 'device', expected, current};
}

function formatSetting(
  settings: FundSettings,
  field: keyof FundSettings,
  {t, formatters}: EntryTextContext,
): string {
  switch (field) {
    case 'targetMinor':
      return formatters.formatMoney(settings.targetMinor, settings.currency);
    case 'deadline':
      return formatters.formatCalendarDate(settings.deadline);
    case 'status':
      return t(`integrity.fundStatus.${settings.status}`);
    default:
      return settings[field] || t('integrity.emptyValue');
  }
}

function formatHead({headSeq, headHash}: Fund): string {
  return joinParts([`#${headSeq}`, formatFingerprint(headHash)]);
}

function formatEntryName(entry: Entry, context: EntryTextContext): string {
  return joinParts([`#${entry.seq}`, describeEntry(entry, context)]);
}

function listComparisons(
  difference: Exclude<Difference, {entry: Entry}>,
  context: EntryTextContext,
): Comparison[] {
  const {t, getPersonName} = context;
  switch (difference.kind) {
    case 'changed':
      return difference.fields.map(field =>
        compareEntryField(
          difference.expected,
          difference.current,
          field,
          context,
        ),
      );
    case 'organizers':
      return [
        {
          label: t('integrity.organizers'),
          source: 'chain',
          expected: difference.expectedIds.map(getPersonName).join(', '),
          current:
            difference.currentIds.map(getPersonName).join(', ') ||
            t('integrity.emptyValue'),
        },
      ];
    case 'head':
      return [
        {
          label: t('integrity.latestEntry'),
          source: 'device',
          expected: formatHead(difference.expected),
          current: formatHead(difference.current),
        },
      ];
    default:
      return difference.fields.map(field => ({
        label: t(`common.terms.${field}`),
        source: difference.source,
        expected: formatSetting(difference.expected, field, context),
        current: formatSetting(difference.current, field, context),
      }));
  }
}

export function describeDifference(
  difference: Difference,
  context: EntryTextContext,
): DifferenceText {
  const {t} = context;
  if ('entry' in difference) {
    return {
      heading: t(`integrity.headings.${difference.kind}`, {
        entry: formatEntryName(difference.entry, context),
      }),
      fields: listEntryFields(difference.entry, context),
    };
  }
  return {
    heading:
      difference.kind === 'changed'
        ? t('integrity.headings.changed', {
            entry: formatEntryName(difference.expected, context),
          })
        : t(`integrity.headings.${difference.kind}`),
    comparisons: listComparisons(difference, context),
  };
}
