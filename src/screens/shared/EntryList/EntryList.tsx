import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {Banner} from '@components/molecules/Banner';
import {
  KEEP_SCROLL_OFFSET,
  LIST_CONTENT_STYLE,
} from '@components/templates/ScreenTemplate';
import {SPACING} from '@constants/theme';
import {useDeleteDrafts} from '@hooks/useDeleteDrafts';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';
import {useIsAfterTransition} from '@hooks/useIsAfterTransition';
import {useOpenEntry} from '@hooks/useOpenEntry';
import {useToday} from '@hooks/useToday';
import {parseCalendarDate} from '@ledger/calendar';
import type {Entry} from '@ledger/documents/entries';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {DeleteFailedDraftsButton} from '../DeleteFailedDraftsButton';
import {EntryListItem} from './EntryListItem';
import {
  areOnSameDay,
  getItemKey,
  getItemType,
  type ListItem,
} from './listItems';
import {useListTail} from './useListTail';

interface EntryListProps {
  /** Any subset of `selectEntries`, in display order. */
  entries: readonly Entry[];
  /** Any subset of `selectFundDrafts`, shown after the entries. */
  drafts: readonly QueuedDraft[];
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Opens at the last row, and follows new rows while the end is in view. */
  startAtEnd?: boolean;
  /** Other people's entries after this seq are marked as new. */
  lastSeenSeq?: number | null;
}

// Multiples of the list's visible height.
const FOLLOW_END_THRESHOLD = 0.2;
const EXTEND_THRESHOLD = 5;

// FlashList's default on phones, in points.
const DRAW_DISTANCE = 250;

// To open at its end, FlashList computes the layout of every item several times.
const INITIAL_ITEM_COUNT = 500;

/** Entries and drafts of the fund on screen, virtualised and grouped by day. */
export function EntryList({
  entries,
  drafts,
  header,
  emptyState,
  startAtEnd = false,
  lastSeenSeq = null,
}: EntryListProps): ReactElement {
  const textContext = useEntryTextContext();
  const openEntry = useOpenEntry();
  const startOfToday = parseCalendarDate(useToday()).getTime();
  const {deleteDrafts, errorMessage} = useDeleteDrafts();
  const hasReducedMotion = useHasReducedMotion();
  const isAfterTransition = useIsAfterTransition();
  const followEnd = {
    autoscrollToBottomThreshold: FOLLOW_END_THRESHOLD,
    animateAutoScrollToBottom: !hasReducedMotion,
  };
  const allItems = useMemo(
    () => ([] as ListItem[]).concat(entries, drafts),
    [entries, drafts],
  );
  const {tail: items, extendTail} = useListTail(
    allItems,
    startAtEnd ? INITIAL_ITEM_COUNT : Infinity,
  );

  // Grouping compares neighbours, so only visible rows do any date arithmetic.
  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    return (
      <EntryListItem
        item={item}
        first={!areOnSameDay(item, items[index - 1])}
        last={!areOnSameDay(item, items[index + 1])}
        startOfToday={startOfToday}
        lastSeenSeq={lastSeenSeq}
        textContext={textContext}
        onOpen={openEntry}
        onDelete={deleteDrafts}
      />
    );
  }

  return (
    <>
      {errorMessage ? (
        <View style={styles.error}>
          <Banner variant="error" message={errorMessage} />
        </View>
      ) : null}
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={isAfterTransition ? DRAW_DISTANCE : 0}
        initialScrollIndex={
          startAtEnd && items.length > 0 ? items.length - 1 : undefined
        }
        maintainVisibleContentPosition={
          startAtEnd ? followEnd : KEEP_SCROLL_OFFSET
        }
        onStartReached={extendTail}
        onStartReachedThreshold={EXTEND_THRESHOLD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<DeleteFailedDraftsButton drafts={drafts} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
});
