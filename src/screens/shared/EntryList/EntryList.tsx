import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {CardSegment} from '@components/atoms/CardSegment';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Banner} from '@components/molecules/Banner';
import {DraftRow} from '@components/organisms/DraftRow';
import {
  KEEP_SCROLL_OFFSET,
  LIST_CONTENT_STYLE,
} from '@components/templates/ScreenTemplate';
import {SPACING} from '@constants/theme';
import {useDeleteDrafts} from '@hooks/useDeleteDrafts';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';
import {useToday} from '@hooks/useToday';
import {parseCalendarDate} from '@ledger/calendar';
import type {Entry} from '@ledger/documents/entries';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {selectEntries} from '@store/funds/fundSelectors';
import {DeleteFailedDraftsButton} from '../DeleteFailedDraftsButton';
import {ConnectedEntryRow} from './ConnectedEntryRow';
import {
  areOnSameDay,
  getItemKey,
  getItemTime,
  getItemType,
  type ListItem,
} from './listItems';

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

// A fraction of the list's visible height.
const FOLLOW_END_THRESHOLD = 0.2;

/** Entries and drafts of the fund on screen, virtualised and grouped by day. */
export function EntryList({
  entries,
  drafts,
  header,
  emptyState,
  startAtEnd = false,
  lastSeenSeq = null,
}: EntryListProps): ReactElement {
  const {userId} = useFund();
  const fundEntries = useFundSelector(selectEntries);
  const textContext = useEntryTextContext();
  const {formatters} = textContext;
  const startOfToday = parseCalendarDate(useToday()).getTime();
  const {deleteDrafts, errorMessage} = useDeleteDrafts();
  const hasReducedMotion = useHasReducedMotion();
  const followEnd = {
    autoscrollToBottomThreshold: FOLLOW_END_THRESHOLD,
    animateAutoScrollToBottom: !hasReducedMotion,
  };
  const items = useMemo(
    () => ([] as ListItem[]).concat(entries, drafts),
    [entries, drafts],
  );

  // Grouping compares neighbours, so only visible rows do any date arithmetic.
  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    const first = !areOnSameDay(item, items[index - 1]);
    const last = !areOnSameDay(item, items[index + 1]);
    const rowProps = {textContext, first, last};
    return (
      <>
        {first && (
          <SectionHeading
            inList
            title={formatters.formatDayHeading(getItemTime(item), startOfToday)}
          />
        )}
        <CardSegment first={first} last={last}>
          {'draft' in item ? (
            <DraftRow
              {...rowProps}
              draft={item.draft}
              refusal={item.refusal}
              actorId={userId}
              entries={fundEntries}
              onDelete={deleteDrafts}
            />
          ) : (
            <ConnectedEntryRow
              {...rowProps}
              entry={item}
              lastSeenSeq={lastSeenSeq}
            />
          )}
        </CardSegment>
      </>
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
        initialScrollIndex={
          startAtEnd && items.length > 0 ? items.length - 1 : undefined
        }
        maintainVisibleContentPosition={
          startAtEnd ? followEnd : KEEP_SCROLL_OFFSET
        }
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
