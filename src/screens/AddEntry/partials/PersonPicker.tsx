import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Banner} from '@components/molecules/Banner';
import {PickerSheet} from '@components/organisms/PickerSheet';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {canAddPerson} from '@ledger/recording/capacity';
import {displayNameSchema} from '@ledger/fields';
import {LIMITS} from '@ledger/limits';
import {selectPeople} from '@store/funds/peopleSelectors';
import {describeFormError} from '@utils/describeFormError';
import {styles} from '../styles';
import type {PersonPickerState} from '../types';
import {usePersonOptions} from '../usePersonOptions';

interface PersonPickerProps extends PersonPickerState {
  selectedId: string;
  allowsNobody: boolean;
  onSelect: (personId: string) => void;
  onAdd: (name: string) => void;
  onClose: () => void;
  onHidden: () => void;
}

export function PersonPicker({
  isOpen,
  savedMessage,
  selectedId,
  allowsNobody,
  onAdd,
  ...handlers
}: PersonPickerProps): ReactElement {
  const {t} = useTranslation();
  const {role} = useFund();
  const {formatNumber} = useFormatters();
  const peopleCount = useFundSelector(selectPeople).size;
  const {options, describeOption} = usePersonOptions(allowsNobody);
  useAnnouncement(isOpen ? savedMessage : undefined);

  function validateName(name: string): string | undefined {
    if (!canAddPerson(peopleCount)) {
      return t('entryForm.person.limitReached', {
        limit: formatNumber(LIMITS.peoplePerFund),
      });
    }
    return v.is(displayNameSchema, name)
      ? undefined
      : describeFormError('displayName', t);
  }

  return (
    <PickerSheet
      {...handlers}
      visible={isOpen}
      title={t('entryForm.fields.person')}
      header={
        savedMessage && (
          <View style={styles.pickerHeader}>
            <Banner variant="success" message={savedMessage} />
          </View>
        )
      }
      searchable
      searchLabel={t('entryForm.person.search')}
      options={options}
      describeOption={describeOption}
      selectedValue={selectedId}
      onAdd={role === 'organizer' ? onAdd : undefined}
      validateAddition={validateName}
    />
  );
}
