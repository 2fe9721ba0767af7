import type {Entry} from '@ledger/entries';
import {getEntryDate} from '@ledger/entryDates';
import {getMoneyDetails} from '@ledger/payloads';
import {computeRunningBalances, indexReversals} from '@ledger/totals';
import {getSignedAmount} from '@ledger/trail';
import {describeEntry} from '@utils/describeEntry';
import type {ReportData} from '../prepareReport';
import {html, isolateText, type Html, type HtmlContent} from './html';
import {renderTable} from './renderTable';

function renderDescription(
  entry: Entry,
  reversalSeq: number | undefined,
  report: ReportData,
): Html {
  const {t, getPersonName} = report;
  const {category, correctsSeq} = getMoneyDetails(entry);
  // Without its memo, the title of a pledge or contribution names the giver.
  const title = describeEntry({...entry, memo: null}, report);
  const details = [
    entry.type === 'spending' && t('trail.types.spending'),
    category,
    entry.memo,
    entry.receiptNote,
    t('reports.statement.recordedBy', {name: getPersonName(entry.actorId)}),
    correctsSeq && t('trail.row.corrects', {seq: correctsSeq}),
    reversalSeq && t('reports.statement.reversedBy', {seq: reversalSeq}),
  ]
    .flatMap(detail => (detail ? isolateText(detail) : []))
    .map((detail, index) => (index === 0 ? detail : [' · ', detail]));
  return html`${isolateText(title)}<small class="details">${details}</small>`;
}

function renderAmount(
  entry: Entry,
  isReversed: boolean,
  {formatters, currency, entries}: ReportData,
): HtmlContent {
  const amountMinor = getSignedAmount(entry, entries);
  if (amountMinor === null) {
    return '';
  }
  const text =
    entry.type === 'pledge'
      ? formatters.formatMoney(amountMinor, currency)
      : formatters.formatSignedMoney(amountMinor, currency);
  return isReversed ? html`<s>${text}</s>` : text;
}

export function renderTrailTable(report: ReportData): Html {
  const {t, formatters, currency, entries} = report;
  const balances = computeRunningBalances(entries);
  const reversals = indexReversals(entries);
  return renderTable({
    title: t('reports.statement.trail'),
    columns: [
      {label: '#', kind: 'short'},
      {label: t('reports.statement.date'), kind: 'short'},
      {label: t('reports.statement.entry'), kind: 'text'},
      {label: t('entryDetail.fields.amountMinor'), kind: 'amount'},
      {label: t('reports.statement.balance'), kind: 'amount'},
    ],
    rows: entries.map((entry, index) => [
      String(entry.seq),
      formatters.formatCalendarDate(getEntryDate(entry)),
      renderDescription(entry, reversals.get(entry.seq), report),
      renderAmount(entry, reversals.has(entry.seq), report),
      formatters.formatMoney(balances[index] ?? 0, currency),
    ]),
    emptyMessage: t('trail.emptyTitle'),
  });
}
