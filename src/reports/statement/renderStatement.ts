import {formatFingerprint} from '@ledger/integrity/hash';
import type {LabeledValue} from '@utils/entryFields';
import {joinParts} from '@utils/joinParts';
import type {ReportData} from '../prepareReport';
import {html, isolateText, type Html} from './html';
import {renderTrailTable} from './renderTrailTable';
import {STYLESHEET} from './stylesheet';
import {renderCategoryTable, renderPeopleTable} from './summaryTables';

const TOTAL_NAMES = [
  'collected',
  'spent',
  'remaining',
  'pledged',
  'outstanding',
  'stillToRaise',
] as const;

function renderTiles(tiles: LabeledValue[]): Html {
  const items = tiles.map(
    ({label, value}) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

function renderHeader({t, formatters, fund, today, warning}: ReportData): Html {
  const subtitle = joinParts([
    t('reports.statement.subtitle', {
      date: formatters.formatCalendarDate(today),
    }),
    fund.status === 'archived' && t('dashboard.archived'),
  ]);
  return html`<header>
      <h1>${isolateText(fund.name)}</h1>
      ${subtitle}
    </header>
    ${warning && html`<p class="warning">${warning}</p>`}`;
}

function renderTerms({t, formatters, fund, currency}: ReportData): Html {
  const tiles = renderTiles([
    {
      label: t('common.terms.targetMinor'),
      value: formatters.formatMoney(fund.targetMinor, currency),
    },
    {
      label: t('common.terms.deadline'),
      value: formatters.formatCalendarDate(fund.deadline),
    },
    {
      label: t('common.terms.currency'),
      value: `${formatters.getCurrencyName(currency)} (${currency})`,
    },
  ]);
  return html`<h2>${t('settings.terms.heading')}</h2>
    <p>${isolateText(fund.description)}</p>
    ${tiles}`;
}

function renderTotals({t, formatters, currency, totals}: ReportData): Html {
  const tiles = TOTAL_NAMES.map(name => ({
    label: t(`dashboard.totals.${name}`),
    value: formatters.formatMoney(totals[name], currency),
  }));
  return html`<h2>${t('reports.totals')}</h2>
    ${renderTiles(tiles)}`;
}

function renderIntegrity({t, fund, status, warning}: ReportData): Html {
  const tiles = renderTiles([
    {
      label: t('reports.statement.status'),
      value: t(`reports.statuses.${status}`),
    },
    {
      label: t('reports.statement.trail'),
      value: t('reports.entryCount', {count: fund.headSeq}),
    },
    {
      label: t('integrity.fingerprint'),
      value: formatFingerprint(fund.headHash),
    },
  ]);
  const note = warning
    ? html`<p class="warning">${warning}</p>`
    : html`<p class="muted">${t('integrity.advice.meaning')}</p>`;
  return html`<h2>${t('reports.statement.integrity')}</h2>
    ${tiles}
    <p>${t('reports.statement.headHash')}: <code>${fund.headHash}</code></p>
    <p>${t('entryDetail.fields.fundId')}: <code>${fund.id}</code></p>
    ${note}`;
}

function renderSignatures({t}: ReportData): Html {
  const lines = (['preparedBy', 'checkedBy'] as const).map(
    signer =>
      html`<div class="signature">
        <small>${t(`reports.statement.${signer}`)}</small>
        <small>${t('reports.statement.signature')}</small>
        <small>${t('reports.statement.date')}</small>
      </div>`,
  );
  return html`<h2>${t('reports.statement.signatures')}</h2>
    ${lines}`;
}

/** A self-contained HTML document for the PDF renderer. */
export async function renderStatement(report: ReportData): Promise<string> {
  return html`<!doctype html>
    <html lang="${report.formatters.language}">
      <head>
        <meta charset="utf-8" />
        <title>${report.fund.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderHeader(report)}
        <section>${renderTerms(report)}</section>
        <section>${renderTotals(report)}</section>
        <section>${await renderPeopleTable(report)}</section>
        <section>${await renderCategoryTable(report)}</section>
        <section>${await renderTrailTable(report)}</section>
        <footer>${renderIntegrity(report)} ${renderSignatures(report)}</footer>
      </body>
    </html>`.markup;
}
