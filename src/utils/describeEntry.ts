import type {TFunction} from 'i18next';
import type {EntryContent} from '@ledger/documents/entries';
import {
  getMoneyDetails,
  getSettingsChange,
  type TermsChange,
} from '@ledger/documents/payloads';
import type {Formatters} from './formatters';
import {joinParts} from './joinParts';

export interface EntryTextContext {
  t: TFunction;
  formatters: Formatters;
  currency: string;
  getPersonName: (personId: string) => string;
}

function describeTermsChange(
  {name, targetMinor, deadline, description}: TermsChange,
  {t, formatters, currency}: EntryTextContext,
): string {
  return joinParts([
    name !== undefined && t('trail.terms.name', {value: name}),
    targetMinor !== undefined &&
      t('trail.terms.targetMinor', {
        value: formatters.formatMoney(targetMinor, currency),
      }),
    deadline !== undefined &&
      t('trail.terms.deadline', {
        value: formatters.formatCalendarDate(deadline),
      }),
    description !== undefined && t('trail.terms.description'),
  ]);
}

function describeSettings(
  content: EntryContent,
  context: EntryTextContext,
): string | null {
  const {t, getPersonName} = context;
  const change = getSettingsChange(content);
  if (change === null) {
    return null;
  }
  switch (change.kind) {
    case 'terms':
      return describeTermsChange(change, context);
    case 'archive':
      return t('trail.titles.archive');
    case 'link':
      return t('trail.titles.link', {
        name: getPersonName(change.personId),
        targetName: getPersonName(change.targetId),
      });
    default:
      return t(`trail.titles.${change.kind}`, {
        name: getPersonName(change.personId),
      });
  }
}

function findTitle(
  content: EntryContent,
  context: EntryTextContext,
): string | null {
  const {t, getPersonName} = context;
  const {type, memo, memberId, reversesSeq} = content;
  switch (type) {
    case 'settings':
      return describeSettings(content, context);
    case 'reversal':
      return reversesSeq === null
        ? null
        : t('trail.titles.reversal', {seq: reversesSeq});
    case 'spending':
      return content.recipient;
    default:
      return memo || memberId === null
        ? memo
        : t(`trail.titles.${type}`, {name: getPersonName(memberId)});
  }
}

/** The title of an entry or draft. Falls back to the name of its type. */
export function describeEntry(
  content: EntryContent,
  context: EntryTextContext,
): string {
  return (
    findTitle(content, context) || context.t(`trail.types.${content.type}`)
  );
}

/** Who recorded `content`, for whom, at what time, and which entry it corrects. */
export function describeOrigin(
  content: EntryContent,
  timestamp: number,
  {t, formatters, getPersonName}: EntryTextContext,
): string {
  const {actorId, memberId} = content;
  const {correctsSeq} = getMoneyDetails(content);
  const actorName = getPersonName(actorId);
  return joinParts([
    memberId === null || memberId === actorId
      ? actorName
      : t('trail.row.onBehalf', {actorName, name: getPersonName(memberId)}),
    formatters.formatTime(timestamp),
    correctsSeq !== undefined && t('trail.row.corrects', {seq: correctsSeq}),
  ]);
}
