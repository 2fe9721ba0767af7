import type {TFunction} from 'i18next';
import type {CalendarDate} from '@ledger/calendar';
import {replayLinks, type PersonLinks} from '@ledger/queries/links';
import {
  indexPeople,
  type FundPeople,
  type Person,
} from '@ledger/documents/people';
import type {FundCopy, IntegrityStatus} from '@ledger/integrity/replica';
import {
  getPersonTotals,
  getTotals,
  sumEntries,
  type PersonTotals,
  type Totals,
} from '@ledger/queries/totals';
import type {EntryTextContext} from '@utils/describeEntry';
import type {Formatters} from '@utils/formatters';

/** Committed data only, so that no pending draft can reach a report. */
interface ReportSource extends FundCopy {
  people: FundPeople;
  status: IntegrityStatus;
  today: CalendarDate;
}

/** The input of every report builder. */
export interface ReportData
  extends Omit<ReportSource, 'people'>, EntryTextContext {
  people: ReadonlyMap<string, Person>;
  links: PersonLinks;
  totals: Totals;
  totalsById: ReadonlyMap<string, PersonTotals>;
  /** Set when the fund is Broken. */
  warning: string | undefined;
}

export function prepareReport(
  {fund, entries, people, status, today}: ReportSource,
  t: TFunction,
  formatters: Formatters,
): ReportData {
  const peopleById = indexPeople(people);
  const sums = sumEntries(entries);
  const links = replayLinks(entries);
  return {
    fund,
    entries,
    status,
    today,
    people: peopleById,
    links,
    totals: getTotals(sums, links, fund.targetMinor),
    totalsById: getPersonTotals(sums, links),
    warning: status === 'broken' ? t('reports.brokenWarning') : undefined,
    t,
    formatters,
    currency: fund.currency,
    getPersonName: personId =>
      peopleById.get(personId)?.displayName ?? t('navigation.formerMember'),
  };
}
