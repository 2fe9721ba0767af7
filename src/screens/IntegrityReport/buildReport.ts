import type {Findings} from '@ledger/integrity/diagnosis';
import type {Fund} from '@ledger/documents/funds';
import {formatFingerprint} from '@ledger/integrity/hash';
import type {IntegrityStatus} from '@ledger/integrity/replica';
import type {EntryTextContext} from '@utils/describeEntry';
import type {LabeledValue} from '@utils/entryFields';
import {chooseAdvice} from './chooseAdvice';
import {describeDifference, type DifferenceText} from './describeDifference';

// Tampering can touch every entry, and neither a screen nor a message holds them all.
const MAX_DIFFERENCE_COUNT = 25;

interface ReportInput {
  fund: Fund;
  status: IntegrityStatus;
  /** The status of the committed entries alone. */
  chainStatus: IntegrityStatus;
  findings: Findings | null;
  pendingCount: number;
  checkedAt: number;
}

/** The report in words, shared by the screen and the evidence text. */
export interface Report {
  status: IntegrityStatus;
  message: string;
  summary: LabeledValue[];
  differences: DifferenceText[];
  /** Says why `differences` is incomplete. */
  differencesNote: string | null;
  advice: string[];
  shouldOfferNewFund: boolean;
}

function describeStatus(
  {findings, chainStatus, pendingCount}: ReportInput,
  {t}: EntryTextContext,
): string {
  if (findings) {
    return t(`integrity.causes.${findings.cause}`, {
      seq: findings.firstBadSeq ?? '',
    });
  }
  if (chainStatus === 'pending') {
    return t('integrity.awaitingCheck');
  }
  return pendingCount > 0
    ? t('integrity.pendingDrafts', {count: pendingCount})
    : t('integrity.verified');
}

function listSummaryRows(
  {fund, findings, checkedAt}: ReportInput,
  {t, formatters}: EntryTextContext,
): LabeledValue[] {
  const rows = [
    {
      label: t('integrity.firstFailingEntry'),
      value: findings?.firstBadSeq ? `#${findings.firstBadSeq}` : '',
    },
    {
      label: t('integrity.kind'),
      value: findings ? t(`integrity.kinds.${findings.kind}`) : '',
    },
    {
      label: t('integrity.latestEntry'),
      value: !findings && fund.headSeq > 0 ? `#${fund.headSeq}` : '',
    },
    {
      label: t('integrity.fingerprint'),
      value: formatFingerprint(fund.headHash),
    },
    {
      label: t('integrity.lastChecked'),
      value: formatters.formatDateTime(checkedAt),
    },
  ];
  return rows.filter(({value}) => value !== '');
}

function describeOmissions(
  {cause, differences}: Findings,
  {t}: EntryTextContext,
): string | null {
  if (differences.length > MAX_DIFFERENCE_COUNT) {
    return t('integrity.truncated', {
      shownCount: MAX_DIFFERENCE_COUNT,
      totalCount: differences.length,
    });
  }
  if (cause === 'unsealed') {
    return t('integrity.unknownEntry');
  }
  const hasNoOriginal = differences.every(({kind}) => kind === 'noOriginal');
  return hasNoOriginal && cause !== 'vanished'
    ? t('integrity.noOriginal')
    : null;
}

export function buildReport(
  input: ReportInput,
  context: EntryTextContext,
): Report {
  const {status, findings} = input;
  const {keys, shouldOfferNewFund} = chooseAdvice(findings);
  return {
    status,
    message: describeStatus(input, context),
    summary: listSummaryRows(input, context),
    differences: (findings?.differences ?? [])
      .slice(0, MAX_DIFFERENCE_COUNT)
      .map(difference => describeDifference(difference, context)),
    differencesNote: findings && describeOmissions(findings, context),
    advice: keys.map(key => context.t(`integrity.advice.${key}`)),
    shouldOfferNewFund,
  };
}
