import type {TFunction} from 'i18next';
import type {Fund} from '@ledger/documents/funds';
import {formatLabeledValue} from '@utils/entryFields';
import {joinParts} from '@utils/joinParts';
import type {Report} from './buildReport';
import type {DifferenceText} from './describeDifference';

function formatDifference(difference: DifferenceText, t: TFunction): string {
  const rows =
    'fields' in difference
      ? difference.fields
      : difference.comparisons.map(({label, source, expected, current}) => ({
          label,
          value: t(`integrity.evidence.${source}`, {expected, current}),
        }));
  return [difference.heading, ...rows.map(formatLabeledValue)].join('\n');
}

/** The report as plain text for the share sheet. */
export function composeEvidence(
  fund: Fund,
  report: Report,
  t: TFunction,
): string {
  const summary = [
    {
      label: t(`common.integrityStatus.${report.status}`),
      value: report.message,
    },
    ...report.summary,
    {label: t('entryDetail.fields.fundId'), value: fund.id},
  ];
  return joinParts(
    [
      t('integrity.evidence.title', {name: fund.name}),
      summary.map(formatLabeledValue).join('\n'),
      ...report.differences.map(difference => formatDifference(difference, t)),
      report.differencesNote,
      report.status !== 'broken' && t('integrity.advice.meaning'),
    ],
    '\n\n',
  );
}
