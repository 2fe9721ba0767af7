import {serializeRecord} from '@ledger/integrity/record';
import type {FundCopy} from '@ledger/integrity/replica';
import {writeCsv} from '@ledger/sheets/writeCsv';
import type {TextFile} from '@services/sharing/Sharing';
import {describeEntry} from '@utils/describeEntry';
import {createPause} from '@utils/timeSlicing';
import {buildFileName} from './buildFileName';
import type {ReportData} from './prepareReport';

export async function buildCsvFile(report: ReportData): Promise<TextFile> {
  const {t, formatters, entries, currency, getPersonName, warning} = report;
  return {
    fileName: buildFileName('csv', report),
    mimeType: 'text/csv',
    text: await writeCsv({
      entries,
      currency,
      locale: formatters.locale,
      labels: t('sheetImport.csv', {returnObjects: true}),
      getPersonName,
      describeSettings: entry => describeEntry(entry, report),
      notice: warning,
      pause: createPause(),
    }),
  };
}

export function buildRecordFile(report: ReportData): TextFile {
  const {fund, entries, getPersonName, warning} = report;
  const people = [...report.people.keys()].map(id => ({
    id,
    displayName: getPersonName(id),
  }));
  return {
    fileName: buildFileName('record', report),
    mimeType: 'application/json',
    text: serializeRecord({fund, people, entries}, warning),
  };
}

/** The record of a Broken fund as this device last verified it. */
export function buildVerifiedRecordFile(
  report: ReportData,
  {fund, entries}: FundCopy,
): TextFile {
  const warning = report.t('reports.verifiedCopyWarning');
  return {
    ...buildRecordFile({...report, fund, entries, warning}),
    fileName: buildFileName('verifiedRecord', report),
  };
}
