import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ListRow} from '@components/molecules/ListRow';
import {PickerSheet} from '@components/organisms/PickerSheet';
import {
  COLUMN_MEANINGS,
  type ColumnMeaning,
  type SheetColumn,
} from '@ledger/sheets/types';

interface ColumnRowProps {
  column: SheetColumn;
  columnIndex: number;
  meaning: ColumnMeaning;
  onChange: (meaning: ColumnMeaning) => void;
  last: boolean;
}

export function ColumnRow({
  column,
  columnIndex,
  meaning,
  onChange,
  last,
}: ColumnRowProps): ReactElement {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title =
    column.header || t('sheetImport.preview.column', {number: columnIndex + 1});
  return (
    <>
      <ListRow
        last={last}
        title={title}
        titleLineCount={2}
        subtitle={column.sample}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          <Chip
            dropdown
            tone={meaning === 'ignored' ? 'muted' : 'accent'}
            label={t(`sheetImport.meanings.${meaning}`)}
          />
        }
      />
      <PickerSheet
        visible={isPickerOpen}
        title={t('sheetImport.preview.columnQuestion', {name: title})}
        options={COLUMN_MEANINGS.map(value => ({
          value,
          label: t(`sheetImport.meanings.${value}`),
        }))}
        selectedValue={meaning}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
