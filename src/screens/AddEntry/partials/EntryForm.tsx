import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormNote} from '@components/atoms/FormNote';
import {Banner} from '@components/molecules/Banner';
import {useFund} from '@hooks/useFund';
import type {EntryFormValues} from '@ledger/forms/entryForm';
import {FundScreen} from '@screens/shared/FundScreen';
import {useAddEntry} from '../useAddEntry';
import {AmountCard} from './AmountCard';
import {EntryTextField} from './EntryTextField';
import {OptionalFields} from './OptionalFields';
import {PersonField} from './PersonField';
import {SaveButtons} from './SaveButtons';
import {TypeField} from './TypeField';

export function EntryForm({
  initialValues,
}: {
  initialValues: EntryFormValues;
}): ReactElement {
  const {t} = useTranslation();
  const {fund} = useFund();
  const {form, correctsSeq, ...model} = useAddEntry(initialValues);
  const type = useWatch({control: form.control, name: 'type'});
  const isCorrection = correctsSeq !== null;

  return (
    <FundScreen
      title={t(isCorrection ? 'entryForm.correction.title' : 'entryForm.title')}
      subtitle={
        isCorrection
          ? t('entryForm.correction.subtitle', {seq: correctsSeq})
          : t('entryForm.subtitle')
      }
      banners={
        model.errorMessage && (
          <Banner variant="error" message={model.errorMessage} />
        )
      }
      footer={
        <SaveButtons
          form={form}
          isCorrection={isCorrection}
          disabled={!model.canSave}
          onSave={model.saveAndClose}
          onSaveAndContinue={model.saveAndContinue}
        />
      }>
      {isCorrection && (
        <Banner
          variant="info"
          message={t('entryForm.correction.explanation', {seq: correctsSeq})}
        />
      )}
      <TypeField form={form} />
      <AmountCard
        form={form}
        offersOpenPledge={type === 'contribution' && !isCorrection}
      />
      {type === 'spending' ? (
        <EntryTextField form={form} name="recipient" />
      ) : (
        <PersonField
          form={form}
          picker={model.personPicker}
          onPickerChange={model.setPersonPicker}
        />
      )}
      <EntryTextField form={form} name="memo" />
      <OptionalFields form={form} />
      <FormNote text={t('entryForm.visibilityNote', {name: fund.name})} />
    </FundScreen>
  );
}
