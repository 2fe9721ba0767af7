import {memo, type ReactElement} from 'react';
import {CardSegment} from '@components/atoms/CardSegment';
import {SectionHeading} from '@components/atoms/SectionHeading';
import type {Entry} from '@ledger/documents/entries';
import type {EntryTextContext} from '@utils/describeEntry';
import {ConnectedDraftRow} from './ConnectedDraftRow';
import {ConnectedEntryRow} from './ConnectedEntryRow';
import {getItemTime, type ListItem} from './listItems';

interface EntryListItemProps {
  item: ListItem;
  /** The first row of its day, which also gets the day's heading. */
  first: boolean;
  last: boolean;
  startOfToday: number;
  lastSeenSeq: number | null;
  textContext: EntryTextContext;
  onOpen: (entry: Entry) => void;
  onDelete: (clientIds: readonly string[]) => void;
}

export const EntryListItem = memo(function EntryListItemView({
  item,
  startOfToday,
  lastSeenSeq,
  onOpen,
  onDelete,
  ...rowProps
}: EntryListItemProps): ReactElement {
  const {first, last, textContext} = rowProps;
  const {formatDayHeading} = textContext.formatters;
  return (
    <>
      {first && (
        <SectionHeading
          inList
          title={formatDayHeading(getItemTime(item), startOfToday)}
        />
      )}
      <CardSegment first={first} last={last}>
        {'draft' in item ? (
          <ConnectedDraftRow {...rowProps} queued={item} onDelete={onDelete} />
        ) : (
          <ConnectedEntryRow
            {...rowProps}
            entry={item}
            lastSeenSeq={lastSeenSeq}
            onPress={onOpen}
          />
        )}
      </CardSegment>
    </>
  );
});
