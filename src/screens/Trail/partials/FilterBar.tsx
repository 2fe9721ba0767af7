import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {SearchField} from '@components/molecules/SearchField';
import {
  sortByLabel,
  type PickerOption,
} from '@components/organisms/PickerSheet';
import {SPACING} from '@constants/theme';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useFundSelector} from '@hooks/useFund';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {ENTRY_TYPES, type EntryType} from '@ledger/documents/entries';
import type {EntryFilter} from '@ledger/queries/entryFilter';
import {selectPeople} from '@store/funds/peopleSelectors';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';
import {FilterChip} from './FilterChip';

interface FilterBarProps {
  filter: EntryFilter;
  isSearchOpen: boolean;
  matchCount: number | null;
  onChange: (changes: Partial<EntryFilter>) => void;
}

export function FilterBar({
  filter,
  isSearchOpen,
  matchCount,
  onChange,
}: FilterBarProps): ReactElement {
  const {t, getPersonName} = useEntryTextContext();
  const hasLargeText = useHasLargeText();
  const people = useFundSelector(selectPeople);
  const links = useFundSelector(selectLinksWithPending);
  const matchSummary =
    matchCount === null
      ? undefined
      : t('trail.matchCount', {count: matchCount});
  useAnnouncement(matchSummary);

  const getTypeLabel = (type: EntryType): string => t(`trail.types.${type}`);

  function listTypeOptions(): PickerOption<EntryType>[] {
    return ENTRY_TYPES.map(type => ({value: type, label: getTypeLabel(type)}));
  }

  function listPersonOptions(): PickerOption[] {
    return sortByLabel(
      [...people.keys()]
        .filter(personId => !links.has(personId))
        .map(personId => ({value: personId, label: getPersonName(personId)})),
    );
  }

  return (
    <View style={styles.bar}>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('trail.search')}
          value={filter.query}
          onChangeText={query => onChange({query})}
        />
      )}
      {/* With large text, wrapped chips would leave no height for the list. */}
      <ScrollView
        horizontal={hasLargeText}
        scrollEnabled={hasLargeText}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipArea}
        contentContainerStyle={[
          styles.chips,
          !hasLargeText && styles.wrapping,
        ]}>
        <FilterChip
          title={t('trail.filters.type')}
          anyLabel={t('trail.filters.allTypes')}
          value={filter.type}
          getLabel={getTypeLabel}
          listOptions={listTypeOptions}
          onChange={type => onChange({type})}
        />
        <FilterChip
          title={t('trail.filters.person')}
          anyLabel={t('trail.filters.everyone')}
          value={filter.personId}
          getLabel={getPersonName}
          listOptions={listPersonOptions}
          onChange={personId => onChange({personId})}
        />
        {matchSummary ? (
          <Text variant="caption" color="muted">
            {matchSummary}
          </Text>
        ) : null}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SPACING.lg},
  chipArea: {flexGrow: 0, marginHorizontal: -SPACING.lg},
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  wrapping: {flexWrap: 'wrap'},
});
