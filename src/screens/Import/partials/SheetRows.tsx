import {memo, type ReactElement} from 'react';
import {Money} from '@components/atoms/Money';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {APPEARANCE_BY_ENTRY_TYPE} from '@constants/entryAppearance';
import type {PlannedRow} from '@ledger/sheets/planImport';
import type {SheetRow} from '@ledger/sheets/types';
import type {EntryTextContext} from '@utils/describeEntry';
import {joinParts} from '@utils/joinParts';
import {ChoiceRow} from './ChoiceRow';

interface SheetRowProps {
  textContext: EntryTextContext;
  last: boolean;
}

interface SelectableRowProps extends SheetRowProps {
  planned: PlannedRow;
  isSelected: boolean;
  onToggle: (row: SheetRow) => void;
}

interface RowAmountProps {
  row: SheetRow;
  textContext: EntryTextContext;
  isMuted: boolean;
}

function describeDetails(
  row: SheetRow,
  {t, formatters}: EntryTextContext,
): string {
  return joinParts([
    t('sheetImport.preview.line', {line: row.line}),
    row.date && formatters.formatCalendarDate(row.date),
    row.memo,
    row.category,
    row.receiptNote,
  ]);
}

function RowAmount({row, textContext, isMuted}: RowAmountProps): ReactElement {
  const {type, amountMinor} = row;
  return (
    <>
      <Money
        amountMinor={type === 'spending' ? -amountMinor : amountMinor}
        currency={textContext.currency}
        signed={type !== 'pledge'}
        color={isMuted ? 'muted' : APPEARANCE_BY_ENTRY_TYPE[type].tone}
      />
      <Text variant="caption" color="muted">
        {textContext.t(`trail.types.${type}`)}
      </Text>
    </>
  );
}

export const ImportedRow = memo(function ImportedRowView({
  row,
  textContext,
  last,
}: SheetRowProps & {row: SheetRow}): ReactElement {
  return (
    <ListRow
      accessible
      last={last}
      title={row.name || textContext.t('members.nobody')}
      subtitle={describeDetails(row, textContext)}
      trailing={<RowAmount isMuted row={row} textContext={textContext} />}
    />
  );
});

export const SelectableRow = memo(function SelectableRowView({
  planned,
  isSelected,
  onToggle,
  textContext,
  last,
}: SelectableRowProps): ReactElement {
  const {t} = textContext;
  const {row, person} = planned;
  return (
    <ChoiceRow
      role="checkbox"
      last={last}
      checked={isSelected}
      onPress={() => onToggle(row)}
      title={person?.displayName || row.name || t('members.nobody')}
      subtitle={joinParts([
        describeDetails(row, textContext),
        person?.isNew && t('sheetImport.preview.newPerson'),
      ])}
      trailing={
        <RowAmount isMuted={!isSelected} row={row} textContext={textContext} />
      }
    />
  );
});
