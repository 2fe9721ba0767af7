import {useMemo} from 'react';
import {useAction} from '@hooks/useAction';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useFundSelector} from '@hooks/useFund';
import {useServices} from '@hooks/useServices';
import {selectPendingDrafts} from '@store/drafts/draftSelectors';
import {selectReplica} from '@store/funds/fundSelectors';
import {
  selectChainStatus,
  selectFindings,
  selectIntegrityStatus,
} from '@store/funds/integritySelectors';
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
  const replica = useFundSelector(selectReplica);
  const status = useFundSelector(selectIntegrityStatus);
  const chainStatus = useFundSelector(selectChainStatus);
  const findings = useFundSelector(selectFindings);
  const pendingCount = useFundSelector(selectPendingDrafts).length;

  const report = useMemo(
    () =>
      replica === undefined
        ? null
        : buildReport(
            {
              fund: replica.fund,
              checkedAt: replica.verdict.checkedAt,
              status,
              chainStatus,
              findings,
              pendingCount,
            },
            textContext,
          ),
    [replica, status, chainStatus, findings, pendingCount, textContext],
  );

  function shareEvidence(): void {
    if (replica && report) {
      const evidence = composeEvidence(replica.fund, report, textContext.t);
      void run(() => sharing.shareText(evidence));
    }
  }

  return {report, shareEvidence, shareErrorMessage: errorMessage};
}
