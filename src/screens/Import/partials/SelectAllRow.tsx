import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {ChoiceRow} from './ChoiceRow';

interface SelectAllRowProps {
  selectedCount: number;
  rowCount: number;
  onPress: () => void;
}

export function SelectAllRow({
  selectedCount,
  rowCount,
  onPress,
}: SelectAllRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <ChoiceRow
      role="checkbox"
      first
      checked={selectedCount === rowCount}
      title={t('sheetImport.preview.allRows')}
      subtitle={t('sheetImport.preview.selectedCount', {
        selected: formatNumber(selectedCount),
        total: formatNumber(rowCount),
      })}
      onPress={onPress}
    />
  );
}
