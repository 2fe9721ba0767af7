import {useMemo, type ReactElement} from 'react';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {CardSegment} from '@components/atoms/CardSegment';
import {EmptyState} from '@components/molecules/EmptyState';
import {
  KEEP_SCROLL_OFFSET,
  LIST_CONTENT_STYLE,
} from '@components/templates/ScreenTemplate';
import type {RosterOrder, RosterRow} from '@ledger/queries/roster';
import {groupRows, type GroupedRow} from '../groupRows';
import {GroupHeading} from './GroupHeading';
import {PersonRow} from './PersonRow';

interface PeopleListProps {
  rows: readonly RosterRow[];
  order: RosterOrder;
  header: ReactElement;
  footer: ReactElement | null;
}

function renderItem({item}: {item: GroupedRow}): ReactElement {
  const {row, groupName, groupSize, first, last} = item;
  return (
    <>
      {first && <GroupHeading groupName={groupName} groupSize={groupSize} />}
      <CardSegment first={first} last={last}>
        <PersonRow row={row} first={first} last={last} />
      </CardSegment>
    </>
  );
}

function getItemKey({row}: GroupedRow): string {
  return row.person.id;
}

export function PeopleList({
  rows,
  order,
  header,
  footer,
}: PeopleListProps): ReactElement {
  const {t} = useTranslation();
  const items = useMemo(() => groupRows(rows, order), [rows, order]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          icon="magnifyingGlass"
          title={t('members.noMatchesTitle')}
          message={t('common.noMatches')}
        />
      }
    />
  );
}
