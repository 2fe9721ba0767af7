import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Entry} from '@ledger/documents/entries';
import {mapInSlices} from '@ledger/mapInSlices';
import {getEntryDate} from '@ledger/queries/entryDates';
import {getMoneyDetails} from '@ledger/documents/payloads';
import {
  computeRunningBalances,
  getBalanceChange,
  indexReversals,
} from '@ledger/queries/totals';
import {getSignedAmount} from '@ledger/queries/trail';
import {describeEntry} from '@utils/describeEntry';
import {createPause} from '@utils/timeSlicing';
import type {ReportData} from '../prepareReport';
import {html, isolateText, type Html, type HtmlContent} from './html';
import {renderTable} from './renderTable';

function renderTitle(entry: Entry, report: ReportData): HtmlContent {
  // Without its memo, the title of a pledge or contribution names the giver.
  const title = describeEntry({...entry, memo: null}, report);
  // A sentence keeps the page's direction, even if it starts with an Arabic name.
  return entry.type === 'spending' ? isolateText(title) : title;
}

function renderDetails(
  entry: Entry,
  actorText: string,
  reversalSeq: number | undefined,
  {t}: ReportData,
): Html {
  const {category, correctsSeq} = getMoneyDetails(entry);
  const details = [
    entry.type === 'spending' && t('trail.types.spending'),
    category,
    entry.memo,
    entry.receiptNote,
    actorText,
    correctsSeq && t('trail.row.corrects', {seq: correctsSeq}),
    reversalSeq && t('reports.statement.reversedBy', {seq: reversalSeq}),
  ]
    .flatMap(detail => (detail ? isolateText(detail) : []))
    .map((detail, index) => (index === 0 ? detail : [' · ', detail]));
  return html`<small class="details">${details}</small>`;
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
  const amount =
    getBalanceChange(entry, entries) === 0
      ? html`<i class="muted"
          >${formatters.formatMoney(amountMinor, currency)}</i
        >`
      : formatters.formatSignedMoney(amountMinor, currency);
  return isReversed ? html`<s>${amount}</s>` : amount;
}

export async function renderTrailTable(report: ReportData): Promise<Html> {
  const {t, formatters, currency, entries, getPersonName} = report;
  const balances = computeRunningBalances(entries);
  const reversals = indexReversals(entries);
  // Thousands of entries share a few dates and actors.
  const formatDate = weakMapMemoize(formatters.formatCalendarDate);
  const describeActor = weakMapMemoize((actorId: string) =>
    t('reports.statement.recordedBy', {name: getPersonName(actorId)}),
  );
  const rows = await mapInSlices(entries, createPause(), (entry, index) => {
    const reversalSeq = reversals.get(entry.seq);
    return [
      String(entry.seq),
      formatDate(getEntryDate(entry)),
      [
        renderTitle(entry, report),
        renderDetails(entry, describeActor(entry.actorId), reversalSeq, report),
      ],
      renderAmount(entry, reversalSeq !== undefined, report),
      formatters.formatMoney(balances[index] ?? 0, currency),
    ];
  });
  return renderTable({
    title: t('reports.statement.trail'),
    columns: [
      {label: '#', kind: 'short'},
      {label: t('reports.statement.date'), kind: 'short'},
      {label: t('reports.statement.entry'), kind: 'text'},
      {label: t('entryDetail.fields.amountMinor'), kind: 'amount'},
      {label: t('reports.statement.balance'), kind: 'amount'},
    ],
    rows,
    emptyMessage: t('trail.emptyTitle'),
  });
}
