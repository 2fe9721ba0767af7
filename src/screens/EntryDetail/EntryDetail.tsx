import {useState, type ReactElement} from 'react';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import {DetailCard} from '@components/organisms/DetailCard';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {listEntryFields} from '@utils/entryFields';
import {FundScreen} from '@screens/shared/FundScreen';
import {EntryActions} from './partials/EntryActions';
import {EntrySummary} from './partials/EntrySummary';
import {HashSection} from './partials/HashSection';
import {RelatedEntries} from './partials/RelatedEntries';
import {ReversalSheet} from './partials/ReversalSheet';
import {useEntryDetail} from './useEntryDetail';

export function EntryDetail(): ReactElement {
  const textContext = useEntryTextContext();
  const {t} = textContext;
  const {seq, entry, entries, isLoading, reversalState, canReverse} =
    useEntryDetail();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = {
    title: t('entryDetail.title', {seq}),
    subtitle: t('entryDetail.subtitle'),
  };

  if (!entry) {
    return (
      <FundScreen {...heading}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="circleQuestion"
            title={t('entryDetail.missingTitle')}
            message={t('entryDetail.missingMessage')}
          />
        )}
      </FundScreen>
    );
  }

  return (
    <FundScreen
      {...heading}
      footer={
        canReverse && (
          <EntryActions entry={entry} onReverse={() => setIsSheetOpen(true)} />
        )
      }>
      <EntrySummary
        entry={entry}
        entries={entries}
        reversalState={reversalState}
      />
      <RelatedEntries entry={entry} entries={entries} />
      <DetailCard rows={listEntryFields(entry, textContext)} />
      <HashSection entry={entry} entries={entries} />
      <ReversalSheet
        entry={entry}
        reversalState={reversalState}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </FundScreen>
  );
}
