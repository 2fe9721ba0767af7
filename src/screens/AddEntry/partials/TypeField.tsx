import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {useFund} from '@hooks/useFund';
import {MONEY_TYPES, type MoneyType} from '@ledger/documents/entries';
import {NOBODY_ID} from '@ledger/forms/entryForm';
import {listRecordableTypes} from '@ledger/recording/roles';
import type {EntryFormProps} from '../types';

export function TypeField({form}: EntryFormProps): ReactElement {
  const {t} = useTranslation();
  const {role} = useFund();
  const {field} = useController({control: form.control, name: 'type'});
  // The selected type stays listed if the role is lost while the form is open.
  const types = MONEY_TYPES.filter(
    type => type === field.value || listRecordableTypes(role).includes(type),
  );

  function selectType(type: MoneyType): void {
    if (type === 'pledge' && form.getValues('personId') === NOBODY_ID) {
      form.setValue('personId', '');
    }
    field.onChange(type);
  }

  return (
    <SegmentedControl
      label={t('entryForm.fields.type')}
      options={types.map(type => ({
        value: type,
        label: t(`trail.types.${type}`),
      }))}
      value={field.value}
      onChange={selectType}
    />
  );
}
