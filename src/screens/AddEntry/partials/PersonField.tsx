import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@components/molecules/SelectField';
import {useFormField} from '@hooks/useFormField';
import {useFund, useFundSelector} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import {NOBODY_ID} from '@ledger/forms/entryForm';
import {createUuid, toGuestId} from '@ledger/ids';
import {resolvePersonId} from '@ledger/queries/links';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';
import type {EntryFormProps, PersonPickerState} from '../types';
import {PersonPicker} from './PersonPicker';

interface PersonFieldProps extends EntryFormProps {
  picker: PersonPickerState;
  onPickerChange: (state: PersonPickerState) => void;
}

export function PersonField({
  form,
  picker,
  onPickerChange,
}: PersonFieldProps): ReactElement | null {
  const {t} = useTranslation();
  const {role, userId} = useFund();
  const getPersonName = usePersonName();
  const links = useFundSelector(selectLinksWithPending);
  const {control} = form;
  const {field, errorMessage} = useFormField({control, name: 'personId'});
  const [type, newGuestName] = useWatch({
    control,
    name: ['type', 'newGuestName'],
  });
  const personId = resolvePersonId(links, field.value);

  // Someone who stops being an organizer keeps the field, to select themselves.
  if (role !== 'organizer' && personId === userId) {
    return null;
  }

  function describeSelection(): {value: string; hint?: string} {
    if (personId === NOBODY_ID) {
      return {
        value: t('members.nobody'),
        hint: t('entryForm.person.nobodyHint'),
      };
    }
    if (newGuestName !== '') {
      return {value: newGuestName, hint: t('entryForm.person.newGuestHint')};
    }
    return {value: personId === '' ? '' : getPersonName(personId)};
  }

  function selectPerson(id: string, guestName = ''): void {
    form.setValue('newGuestName', guestName, {shouldDirty: true});
    field.onChange(id);
  }

  function focusEmptyAmount(): void {
    if (form.getValues('amount') === '' && form.getValues('personId') !== '') {
      form.setFocus('amount');
    }
  }

  return (
    <>
      <SelectField
        {...describeSelection()}
        label={t('entryForm.fields.person')}
        placeholder={t('entryForm.person.placeholder')}
        error={errorMessage}
        onPress={() => onPickerChange({isOpen: true})}
      />
      <PersonPicker
        {...picker}
        selectedId={personId}
        allowsNobody={type === 'contribution'}
        onSelect={selectPerson}
        onAdd={name => selectPerson(toGuestId(createUuid()), name)}
        onClose={() => onPickerChange({...picker, isOpen: false})}
        onHidden={focusEmptyAmount}
      />
    </>
  );
}
