import {sumSpendingByCategory} from '@ledger/queries/categories';
import {
  buildRoster,
  getUnattributedTotals,
  PERSON_TOTAL_NAMES,
  sortRoster,
  type RosterRow,
} from '@ledger/queries/roster';
import type {PersonTotals} from '@ledger/queries/totals';
import {joinParts} from '@utils/joinParts';
import type {ReportData} from '../prepareReport';
import {html, isolateText, type Html, type HtmlContent} from './html';
import {renderTable} from './renderTable';

function renderPerson(
  {person, linkedPeople}: RosterRow,
  {t, getPersonName}: ReportData,
): Html {
  const names = linkedPeople.map(({id}) => getPersonName(id)).join(', ');
  const details = joinParts([
    t(`members.kinds.${person.kind}`),
    names && t('members.linkedNames', {names}),
  ]);
  return html`${isolateText(getPersonName(person.id))}
    <small>${details}</small>`;
}

export function renderPeopleTable(report: ReportData): Promise<Html> {
  const {t, formatters, currency, people, links, totals, totalsById} = report;
  const formatTotals = (amounts: PersonTotals): string[] =>
    PERSON_TOTAL_NAMES.map(name =>
      formatters.formatMoney(amounts[name], currency),
    );
  const committed = {links, totalsById};
  const roster = sortRoster(buildRoster(people, committed, committed), 'name');
  const rows: HtmlContent[][] = roster.map(row => [
    renderPerson(row, report),
    ...formatTotals(row.totals),
  ]);
  const unattributed = getUnattributedTotals(totals.collected, totalsById);
  if (unattributed.collected !== 0) {
    rows.push([t('reports.otherIncome'), ...formatTotals(unattributed)]);
  }
  return renderTable({
    title: t('reports.statement.people'),
    columns: [
      {label: t('reports.statement.name'), kind: 'text'},
      ...PERSON_TOTAL_NAMES.map(
        name => ({label: t(`members.totals.${name}`), kind: 'amount'}) as const,
      ),
    ],
    rows,
    totalRow: [t('reports.statement.total'), ...formatTotals(totals)],
  });
}

export function renderCategoryTable(report: ReportData): Promise<Html> {
  const {t, formatters, currency, entries, totals} = report;
  return renderTable({
    title: t('dashboard.categories.title'),
    columns: [
      {label: t('entryDetail.category'), kind: 'text'},
      {label: t('dashboard.totals.spent'), kind: 'amount'},
    ],
    rows: sumSpendingByCategory(entries).map(({category, amountMinor}) => [
      isolateText(category ?? t('dashboard.categories.uncategorized')),
      formatters.formatMoney(amountMinor, currency),
    ]),
    totalRow: [
      t('reports.statement.total'),
      formatters.formatMoney(totals.spent, currency),
    ],
    emptyMessage: t('reports.statement.noSpending'),
  });
}
