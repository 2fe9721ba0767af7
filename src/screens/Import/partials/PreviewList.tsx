import type {ReactElement} from 'react';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {Avatar} from '@components/atoms/Avatar';
import {ListRow} from '@components/molecules/ListRow';
import {LIST_CONTENT_STYLE} from '@components/templates/ScreenTemplate';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import type {ColumnMeaning, Sheet} from '@ledger/sheets/types';
import {isLastInCard, type PreviewItem} from '../previewItems';
import type {ImportPlanState} from '../useImportPlan';
import {usePreviewItems} from '../usePreviewItems';
import type {RowSelection} from '../useRowSelection';
import {ColumnRow} from './ColumnRow';
import {SectionRow} from './SectionRow';
import {SelectAllRow} from './SelectAllRow';
import {ImportedRow, SelectableRow} from './SheetRows';
import {SkippedLine} from './SkippedLine';

interface PreviewListProps {
  sheet: Sheet;
  planState: ImportPlanState;
  selection: RowSelection;
  header: ReactElement;
}

const KEEP_SCROLL_OFFSET = {disabled: true};

export function PreviewList({
  sheet,
  planState,
  selection,
  header,
}: PreviewListProps): ReactElement {
  const textContext = useEntryTextContext();
  const {choices, changeChoices, plan} = planState;
  const {summary, isSelected, toggleRow, toggleAll} = selection;
  const {items, setExpanded} = usePreviewItems(
    sheet,
    planState,
    summary.newPeople,
  );

  function changeMeaning(columnIndex: number, newMeaning: ColumnMeaning): void {
    // The section stays open when the change resolves the problem that opened it.
    setExpanded('columns', true);
    changeChoices({
      meanings: choices.meanings.map((meaning, index) =>
        index === columnIndex ? newMeaning : meaning,
      ),
    });
  }

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<PreviewItem>): ReactElement {
    const last = isLastInCard(items, index);
    switch (item.kind) {
      case 'section':
        return (
          <SectionRow
            {...item}
            onPress={() => setExpanded(item.name, !item.isExpanded)}
          />
        );
      case 'column':
        return (
          <ColumnRow
            {...item}
            meaning={choices.meanings[item.columnIndex] ?? 'ignored'}
            onChange={meaning => changeMeaning(item.columnIndex, meaning)}
            last={last}
          />
        );
      case 'person':
        return (
          <ListRow
            leading={<Avatar name={item.person.displayName} />}
            title={item.person.displayName}
            last={last}
          />
        );
      case 'imported':
        return (
          <ImportedRow row={item.row} textContext={textContext} last={last} />
        );
      case 'skipped':
        return <SkippedLine {...item.row} last={last} />;
      case 'selectAll':
        return (
          <SelectAllRow
            selectedCount={summary.drafts.length}
            rowCount={plan.newRows.length}
            onPress={toggleAll}
          />
        );
      case 'planned':
        return (
          <SelectableRow
            planned={item.planned}
            isSelected={isSelected(item.planned.row)}
            onToggle={toggleRow}
            textContext={textContext}
            last={last}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={item => item.kind}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
    />
  );
}
