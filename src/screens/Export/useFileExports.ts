import {useState} from 'react';
import {useAction} from '@hooks/useAction';
import {useServices} from '@hooks/useServices';
import type {FundCopy} from '@ledger/integrity/replica';
import {buildFileName, type FileKind} from '@reports/buildFileName';
import type {ReportData} from '@reports/prepareReport';
import {renderStatement} from '@reports/statement/renderStatement';
import {
  buildCsvFile,
  buildRecordFile,
  buildVerifiedRecordFile,
} from '@reports/textFiles';
import {waitForPaint} from '@utils/timeSlicing';

interface FileExport {
  kind: FileKind;
  buildAndShare: () => Promise<void>;
}

interface FileExports {
  files: FileExport[];
  /** Does nothing while another file is being exported. */
  exportFile: (file: FileExport) => Promise<void>;
  busyKind: FileKind | null;
  errorMessage: string | undefined;
}

export function useFileExports(
  report: ReportData,
  verifiedCopy: FundCopy | null,
): FileExports {
  const {pdf, sharing} = useServices();
  const {run, isBusy, errorMessage} = useAction('share');
  const [lastKind, setLastKind] = useState<FileKind | null>(null);

  async function shareStatement(): Promise<void> {
    const file = await pdf.renderPdf(
      await renderStatement(report),
      buildFileName('statement', report),
    );
    await sharing.sharePdfFile(file);
  }

  const files: FileExport[] = [
    {kind: 'statement', buildAndShare: shareStatement},
    {
      kind: 'csv',
      buildAndShare: async () =>
        sharing.shareTextFile(await buildCsvFile(report)),
    },
    {
      kind: 'record',
      buildAndShare: () => sharing.shareTextFile(buildRecordFile(report)),
    },
  ];
  if (verifiedCopy) {
    files.push({
      kind: 'verifiedRecord',
      buildAndShare: () =>
        sharing.shareTextFile(buildVerifiedRecordFile(report, verifiedCopy)),
    });
  }

  function exportFile({kind, buildAndShare}: FileExport): Promise<void> {
    return run(async () => {
      setLastKind(kind);
      await waitForPaint();
      await buildAndShare();
    });
  }

  return {files, exportFile, busyKind: isBusy ? lastKind : null, errorMessage};
}
