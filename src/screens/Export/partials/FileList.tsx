import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {useTheme} from '@hooks/useTheme';
import type {IconName} from '@icons/icons';
import type {FundCopy} from '@ledger/integrity/replica';
import type {FileKind} from '@reports/buildFileName';
import type {ReportData} from '@reports/prepareReport';
import {useFileExports} from '../useFileExports';

const ICON_BY_KIND: Record<FileKind, IconName> = {
  statement: 'filePdf',
  csv: 'fileCsv',
  record: 'fileCode',
  verifiedRecord: 'shieldHalved',
};

interface FileListProps {
  report: ReportData;
  verifiedCopy: FundCopy | null;
}

export function FileList({report, verifiedCopy}: FileListProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {files, exportFile, busyKind, errorMessage} = useFileExports(
    report,
    verifiedCopy,
  );
  return (
    <Card padded={false}>
      {files.map(file => {
        const {kind} = file;
        const isBusy = kind === busyKind;
        return (
          <ListRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={t(`reports.files.${kind}.title`)}
            subtitle={t(
              isBusy
                ? 'reports.screen.preparing'
                : `reports.files.${kind}.hint`,
            )}
            aria-busy={isBusy}
            onPress={() => exportFile(file)}
            trailing={
              isBusy ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="shareNodes" size={16} color="muted" />
              )
            }
          />
        );
      })}
      <RowError message={errorMessage} />
    </Card>
  );
}
