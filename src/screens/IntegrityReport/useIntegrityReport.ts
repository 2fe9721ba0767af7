import {useMemo} from 'react';
import {useAction} from '@hooks/useAction';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useServices} from '@hooks/useServices';
import {selectPendingDrafts} from '@store/drafts/draftSelectors';
import {selectReplica} from '@store/funds/fundSelectors';
import {
  selectChainStatus,
  selectIntegrityStatus,
} from '@store/funds/integritySelectors';
import {selectFindings} from '@store/funds/trailSelectors';
import {buildReport, type Report} from './buildReport';
import {composeEvidence} from './composeEvidence';

interface IntegrityReportState {
  /** Null until the fund's entries are in memory. */
  report: Report | null;
  shareEvidence: () => void;
  shareErrorMessage: string | undefined;
}

export function useIntegrityReport(): IntegrityReportState {
  const textContext = useEntryTextContext();
  const {sharing} = useServices();
  const {run, errorMessage} = useAction('share');
  const {fund} = useFund();
  const checkedAt = useFundSelector(selectReplica)?.verdict.checkedAt;
  const status = useFundSelector(selectIntegrityStatus);
  const chainStatus = useFundSelector(selectChainStatus);
  const findings = useFundSelector(selectFindings);
  const pendingCount = useFundSelector(selectPendingDrafts).length;

  const report = useMemo(
    () =>
      checkedAt === undefined
        ? null
        : buildReport(
            {fund, status, chainStatus, findings, pendingCount, checkedAt},
            textContext,
          ),
    [fund, status, chainStatus, findings, pendingCount, checkedAt, textContext],
  );

  function shareEvidence(): void {
    if (report) {
      const evidence = composeEvidence(fund, report, textContext.t);
      void run(() => sharing.shareText(evidence));
    }
  }

  return {report, shareEvidence, shareErrorMessage: errorMessage};
}
