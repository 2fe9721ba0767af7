import {listUnreversedSpending} from '@ledger/queries/categories';
import {formatFingerprint} from '@ledger/integrity/hash';
import {resolvePersonId} from '@ledger/queries/links';
import {getUnattributedTotals} from '@ledger/queries/roster';
import {cleanCell} from '@ledger/sheets/cells';
import {getCollectedPercent, sumAmounts} from '@ledger/queries/totals';
import {describeDeadline} from '@utils/describeDeadline';
import {describeEntry} from '@utils/describeEntry';
import {joinParts} from '@utils/joinParts';
import type {ReportData} from './prepareReport';

const MAX_GIVER_COUNT = 40;
const MAX_SPENDING_COUNT = 10;
const PROGRESS_SEGMENT_COUNT = 10;
const TOTAL_NAMES = [
  'pledged',
  'collected',
  'spent',
  'remaining',
  'stillToRaise',
] as const;

interface LineItem {
  label: string;
  amountMinor: number;
}

/** `cleanCell` keeps a user's text from adding lines or reversing the digits after it. */
function formatLineItem(
  {label, amountMinor}: LineItem,
  {formatters, currency}: ReportData,
): string {
  return `${cleanCell(label)}: ${formatters.formatMoney(amountMinor, currency)}`;
}

/** Replaces all but the last `maxCount` items with one item that holds their sum. */
function collapseEarlierItems(
  items: LineItem[],
  maxCount: number,
  getLabel: (count: number) => string,
): LineItem[] {
  const earlierItems = items.slice(0, -maxCount);
  if (earlierItems.length <= 1) {
    return items;
  }
  const amountMinor = sumAmounts(earlierItems);
  return [
    {label: getLabel(earlierItems.length), amountMinor},
    ...items.slice(-maxCount),
  ];
}

/** In order of first contribution, as a list in a chat grows. */
function listGivers(report: ReportData): LineItem[] {
  const {t, entries, links, totals, totalsById, getPersonName} = report;
  const giverIds = new Set(
    entries.flatMap(({type, memberId}) =>
      type === 'contribution' && memberId !== null
        ? resolvePersonId(links, memberId)
        : [],
    ),
  );
  const givers = [...giverIds]
    .map(id => ({id, amountMinor: totalsById.get(id)?.collected ?? 0}))
    .filter(({amountMinor}) => amountMinor !== 0)
    .map(({id, amountMinor}, index) => ({
      label: `${index + 1}. ${getPersonName(id)}`,
      amountMinor,
    }));
  const items = collapseEarlierItems(givers, MAX_GIVER_COUNT, count =>
    t('reports.update.earlierGivers', {count}),
  );
  const {collected} = getUnattributedTotals(totals.collected, totalsById);
  return collected === 0
    ? items
    : [...items, {label: t('reports.otherIncome'), amountMinor: collected}];
}

function listSpending(report: ReportData): LineItem[] {
  const items = listUnreversedSpending(report.entries).map(entry => ({
    label: `• ${describeEntry(entry, report)}`,
    amountMinor: entry.amountMinor,
  }));
  return collapseEarlierItems(items, MAX_SPENDING_COUNT, count =>
    report.t('reports.update.earlierSpending', {count}),
  );
}

function listTotals({t, totals}: ReportData): LineItem[] {
  return TOTAL_NAMES.map(name => ({
    label: t(`dashboard.totals.${name}`),
    amountMinor: totals[name],
  }));
}

function formatSection(
  heading: string,
  items: LineItem[],
  report: ReportData,
): string | null {
  const lines = items.map(item => formatLineItem(item, report));
  return lines.length > 0 ? [heading.toUpperCase(), ...lines].join('\n') : null;
}

function drawProgressBar(percent: number): string {
  const filledCount = Math.floor((percent * PROGRESS_SEGMENT_COUNT) / 100);
  return Array.from({length: PROGRESS_SEGMENT_COUNT}, (_, index) =>
    index < filledCount ? '●' : '○',
  ).join('');
}

function formatProgress(report: ReportData): string {
  const {t, formatters, fund, currency, totals, today} = report;
  const percent = getCollectedPercent(totals.collected, fund.targetMinor);
  return [
    cleanCell(fund.name),
    joinParts([
      formatters.formatCalendarDate(today),
      fund.status === 'archived'
        ? t('dashboard.archived')
        : describeDeadline(fund.deadline, today, t),
    ]),
    `${drawProgressBar(percent)} ${formatters.formatPercent(percent / 100)}`,
    t('reports.progress', {
      collected: formatters.formatMoney(totals.collected, currency),
      target: formatters.formatMoney(fund.targetMinor, currency),
    }),
  ].join('\n');
}

function formatIntegrity({t, fund, status}: ReportData): string {
  return [
    joinParts([
      t(`reports.statuses.${status}`),
      t('reports.entryCount', {count: fund.headSeq}),
    ]),
    `${t('integrity.fingerprint')}: ${formatFingerprint(fund.headHash)}`,
  ].join('\n');
}

/** Plain text for a chat. It names givers only, never who owes. */
export function composeUpdate(report: ReportData): string {
  const {t, warning} = report;
  return joinParts(
    [
      warning && `⚠️ ${warning}`,
      formatProgress(report),
      formatSection(t('reports.totals'), listTotals(report), report),
      formatSection(t('reports.update.givers'), listGivers(report), report),
      formatSection(t('reports.update.spending'), listSpending(report), report),
      formatIntegrity(report),
    ],
    '\n\n',
  );
}
