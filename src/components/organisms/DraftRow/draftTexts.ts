import type {Draft} from '@ledger/recording/drafts';
import type {EntryTextContext} from '@utils/describeEntry';
import {formatLabeledValue, type LabeledValue} from '@utils/entryFields';

/** A guest that only a failed draft adds is not among the fund's people. */
export function addDraftNames(
  context: EntryTextContext,
  draft: Draft,
): EntryTextContext {
  if (!('guestName' in draft) || draft.guestName === null) {
    return context;
  }
  const {memberId, guestName} = draft;
  return {
    ...context,
    getPersonName: personId =>
      personId === memberId ? guestName : context.getPersonName(personId),
  };
}

function listDraftDetails(
  draft: Draft,
  {t, formatters}: EntryTextContext,
): LabeledValue[] {
  if (draft.type === 'reversal') {
    return [{label: t('entryDetail.reason'), value: draft.memo ?? ''}];
  }
  if (draft.type === 'settings') {
    const {change} = draft;
    if (change.kind === 'rename') {
      return [{label: t('person.rename.field'), value: change.displayName}];
    }
    return change.kind === 'terms'
      ? [
          {
            label: t('entryDetail.newDescription'),
            value: change.description ?? '',
          },
        ]
      : [];
  }
  const paymentDate = {
    label: t('entryDetail.paidOn'),
    value: draft.paidOn ? formatters.formatCalendarDate(draft.paidOn) : '',
  };
  if (draft.type !== 'spending') {
    return [paymentDate];
  }
  return [
    {label: t('entryDetail.category'), value: draft.category ?? ''},
    {label: t('entryDetail.fields.memo'), value: draft.memo ?? ''},
    {
      label: t('entryDetail.fields.receiptNote'),
      value: draft.receiptNote ?? '',
    },
    paymentDate,
  ];
}

/** The input that the row's title and subtitle omit, since a draft has no detail screen. */
export function describeDraftDetails(
  draft: Draft,
  context: EntryTextContext,
): string {
  return listDraftDetails(draft, context)
    .filter(({value}) => value !== '')
    .map(formatLabeledValue)
    .join('\n');
}
