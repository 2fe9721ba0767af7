import type {Draft} from '@ledger/recording/drafts';
import type {EntryTextContext} from '@utils/describeEntry';
import {joinParts} from '@utils/joinParts';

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

/** The input that the row's title and subtitle omit, since a draft has no detail screen. */
export function describeDraftDetails(
  draft: Draft,
  {formatters}: EntryTextContext,
): string {
  if (draft.type === 'reversal') {
    return draft.memo ?? '';
  }
  if (draft.type === 'settings') {
    const {change} = draft;
    return joinParts([
      change.kind === 'rename' && change.displayName,
      change.kind === 'terms' && change.description,
    ]);
  }
  const spendingTexts =
    draft.type === 'spending'
      ? [draft.category, draft.memo, draft.receiptNote]
      : [];
  return joinParts([
    ...spendingTexts,
    draft.paidOn && formatters.formatCalendarDate(draft.paidOn),
  ]);
}
