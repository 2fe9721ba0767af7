import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {SearchField} from '@components/molecules/SearchField';
import {SPACING} from '@constants/theme';
import {containsLabel, searchOptions, type PickerOption} from './searchOptions';

export interface OptionListProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** A subtitle that is computed only for rendered rows and is not searched. */
  describeOption?: (value: Value) => string | undefined;
  searchable?: boolean;
  /** Defaults to "Search". */
  searchLabel?: string;
  /** Offers to add the search text when no option has that label. */
  onAdd?: (text: string) => void;
  /** Returns an error message if `text` cannot be added. */
  validateAddition?: (text: string) => string | undefined;
}

export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  onClose,
  describeOption,
  searchable = false,
  searchLabel,
  onAdd,
  validateAddition,
}: OptionListProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchOptions(options, query);
  const newLabel = query.trim();
  const isNewLabel = newLabel !== '' && !containsLabel(matches, newLabel);
  const additionError = isNewLabel ? validateAddition?.(newLabel) : undefined;
  const canAdd = onAdd !== undefined && isNewLabel && !additionError;

  function addOption(): void {
    onClose();
    onAdd?.(newLabel);
  }

  function selectOption(value: Value): void {
    onClose();
    onSelect(value);
  }

  function renderOption({item}: {item: PickerOption<Value>}): ReactElement {
    const isSelected = item.value === selectedValue;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={item.label}
        subtitle={item.description ?? describeOption?.(item.value)}
        icon={item.icon}
        trailing={isSelected && <Icon name="check" color="primary" />}
        onPress={() => selectOption(item.value)}
      />
    );
  }

  return (
    <>
      {searchable && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={searchLabel ?? t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
          <FieldMessage error={additionError} />
        </View>
      )}
      {canAdd && (
        <ListRow
          icon="plus"
          tone="moneyIn"
          title={t('common.addNamed', {name: newLabel})}
          onPress={addOption}
        />
      )}
      {isNewLabel && matches.length === 0 && !onAdd && (
        <Text color="muted" align="center" style={styles.noMatches}>
          {t('common.noMatches')}
        </Text>
      )}
      <FlatList
        data={matches}
        keyExtractor={option => option.value}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  noMatches: {padding: SPACING.xl},
});
