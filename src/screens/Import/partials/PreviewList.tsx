import type {ReactElement} from 'react';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {Avatar} from '@components/atoms/Avatar';
import {CardSegment} from '@components/atoms/CardSegment';
import {ListRow} from '@components/molecules/ListRow';
import {
  KEEP_SCROLL_OFFSET,
  LIST_CONTENT_STYLE,
} from '@components/templates/ScreenTemplate';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useStyles} from '@hooks/useStyles';
import type {ColumnMeaning, Sheet} from '@ledger/sheets/types';
import {isFirstInCard, isLastInCard, type PreviewItem} from '../previewItems';
import {themedStyles} from '../styles';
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

export function PreviewList({
  sheet,
  planState,
  selection,
  header,
}: PreviewListProps): ReactElement {
  const styles = useStyles(themedStyles);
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

  function renderRow(item: PreviewItem, last: boolean): ReactElement {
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

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<PreviewItem>): ReactElement {
    const first = isFirstInCard(item);
    const last = isLastInCard(items, index);
    return (
      <CardSegment first={first} last={last} style={first && styles.cardStart}>
        {renderRow(item, last)}
      </CardSegment>
    );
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
