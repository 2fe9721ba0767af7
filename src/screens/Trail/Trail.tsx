import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import {EntryList} from '@screens/shared/EntryList';
import {FundScreen} from '@screens/shared/FundScreen';
import {FilterBar} from './partials/FilterBar';
import {useTrail} from './useTrail';
import {useTrailVisit} from './useTrailVisit';

export function Trail(): ReactElement {
  const {t} = useTranslation();
  const trail = useTrail();
  const lastSeenSeq = useTrailVisit();
  const heading = {title: t('trail.title'), subtitle: t('trail.subtitle')};

  if (trail.isLoading || trail.isEmpty) {
    return (
      <FundScreen {...heading} leading="menu">
        {trail.isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="link"
            title={t('trail.emptyTitle')}
            message={t('trail.emptyMessage')}
          />
        )}
      </FundScreen>
    );
  }

  return (
    <FundScreen
      {...heading}
      leading="menu"
      scrollable={false}
      trailing={
        <IconButton
          icon={trail.isSearchOpen ? 'xmark' : 'magnifyingGlass'}
          label={t(trail.isSearchOpen ? 'trail.closeSearch' : 'trail.search')}
          onPress={trail.toggleSearch}
        />
      }>
      <FilterBar
        filter={trail.filter}
        isSearchOpen={trail.isSearchOpen}
        matchCount={trail.matchCount}
        onChange={trail.updateFilter}
      />
      <EntryList
        key={trail.listKey}
        startAtEnd
        entries={trail.entries}
        drafts={trail.drafts}
        lastSeenSeq={lastSeenSeq}
        emptyState={
          <EmptyState
            icon="magnifyingGlass"
            title={t('trail.noMatchTitle')}
            message={t('trail.noMatchMessage')}>
            <Button
              variant="outline"
              label={t('trail.showAll')}
              onPress={trail.clearFilter}
            />
          </EmptyState>
        }
      />
    </FundScreen>
  );
}
