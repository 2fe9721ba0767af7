import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {useFundSelector} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import type {FundCopy} from '@ledger/integrity/replica';
import {composeUpdate} from '@reports/composeUpdate';
import {prepareReport, type ReportData} from '@reports/prepareReport';
import {selectPendingDrafts} from '@store/drafts/draftSelectors';
import {selectReplica} from '@store/funds/fundSelectors';
import {selectChainStatus} from '@store/funds/integritySelectors';

interface ExportContent {
  report: ReportData;
  updateText: string;
  /** Null unless the fund is Broken and this device verified it earlier. */
  verifiedCopy: FundCopy | null;
  pendingCount: number;
}

/** Null until the fund's entries are in memory. */
export function useExport(): ExportContent | null {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const replica = useFundSelector(selectReplica);
  const status = useFundSelector(selectChainStatus);
  const pendingCount = useFundSelector(selectPendingDrafts).length;

  return useMemo(() => {
    if (!replica) {
      return null;
    }
    const report = prepareReport({...replica, status, today}, t, formatters);
    return {
      report,
      updateText: composeUpdate(report),
      verifiedCopy: status === 'broken' ? replica.verified : null,
      pendingCount,
    };
  }, [formatters, pendingCount, replica, status, t, today]);
}
