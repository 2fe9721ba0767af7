import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {useFundSelector} from '@hooks/useFund';
import {suggestCategories} from '@ledger/queries/categories';
import {selectUsedCategories} from '@store/drafts/entryFormSelectors';
import {styles} from '../styles';
import type {EntryFormProps} from '../types';
import {EntryTextField} from './EntryTextField';

const MAX_SUGGESTION_COUNT = 6;

export function CategoryField({form}: EntryFormProps): ReactElement {
  const {t} = useTranslation();
  const usedCategories = useFundSelector(selectUsedCategories);
  const query = useWatch({control: form.control, name: 'category'});
  const suggestions = suggestCategories(usedCategories, query);
  return (
    <View>
      <EntryTextField form={form} name="category" />
      <View style={styles.suggestions}>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(category => (
          <Chip
            key={category}
            icon="tag"
            label={category}
            aria-label={t('entryForm.useCategory', {category})}
            onPress={() =>
              form.setValue('category', category, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
    </View>
  );
}
