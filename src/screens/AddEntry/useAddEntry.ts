import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import {useForm, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useRouteParams} from '@hooks/useRouteParams';
import {useToast} from '@hooks/useToast';
import {
  createEntryFormSchema,
  getNextEntryValues,
  type EntryFormValues,
  type ParsedEntryForm,
} from '@ledger/forms/entryForm';
import {createUuid} from '@ledger/ids';
import type {EntryFormProps, PersonPickerState} from './types';
import {useDraftSummary} from './useDraftSummary';
import {useSaveEntry} from './useSaveEntry';

const TEXT_FIELDS = [
  'amount',
  'newGuestName',
  'recipient',
  'receiptNote',
  'memo',
  'category',
] as const;

/** The person field cannot take focus, so the keyboard could cover its error. */
function revealPersonError(errors: FieldErrors<EntryFormValues>): void {
  if (errors.personId) {
    Keyboard.dismiss();
  }
}

interface AddEntryState extends EntryFormProps {
  correctsSeq: number | null;
  personPicker: PersonPickerState;
  setPersonPicker(state: PersonPickerState): void;
  canSave: boolean;
  errorMessage: string | undefined;
  saveAndClose(): void;
  saveAndContinue(): void;
}

export function useAddEntry(initialValues: EntryFormValues): AddEntryState {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {correctsSeq = null} = useRouteParams<'AddEntry'>();
  const {fund, userId, isArchived} = useFund();
  const {locale} = useFormatters();
  const showToast = useToast();
  const summarizeDraft = useDraftSummary();
  const action = useAction();
  const {saveEntry, refusal} = useSaveEntry(correctsSeq);
  // One id for each filling of the form, so repeated taps save one entry.
  const [clientId, setClientId] = useState(createUuid);
  const [personPicker, setPersonPicker] = useState<PersonPickerState>({
    isOpen: false,
  });

  const schema = useMemo(
    () => createEntryFormSchema({currency: fund.currency, locale}),
    [fund.currency, locale],
  );
  const form = useForm<EntryFormValues, unknown, ParsedEntryForm>({
    resolver: valibotResolver(schema),
    defaultValues: initialValues,
  });
  const {dirtyFields, isDirty} = form.formState;
  const allowLeaving = useDiscardGuard(
    TEXT_FIELDS.some(name => dirtyFields[name]),
  );

  function closeForm(savedMessage: string): void {
    showToast(savedMessage);
    allowLeaving();
    navigation.goBack();
  }

  function clearForm(savedMessage: string): void {
    const nextValues = getNextEntryValues(form.getValues(), userId);
    form.reset(nextValues, {keepFieldsRef: true});
    setClientId(createUuid());
    if (nextValues.type !== 'spending' && nextValues.personId === '') {
      Keyboard.dismiss();
      setPersonPicker({isOpen: true, savedMessage});
    } else {
      showToast(savedMessage);
      form.setFocus('amount');
    }
  }

  function submitForm(onSaved: (savedMessage: string) => void): Promise<void> {
    return action.run(async () => {
      // `handleSubmit` updates the form state last, so a reset must follow it.
      let savedMessage: string | undefined;
      await form.handleSubmit(async parsedForm => {
        const draft = await saveEntry(parsedForm, clientId);
        if (draft) {
          savedMessage = t('entryForm.saved', {summary: summarizeDraft(draft)});
        }
      }, revealPersonError)();
      if (savedMessage) {
        onSaved(savedMessage);
      }
    });
  }

  const shownRefusal = isArchived ? 'archived' : refusal;
  return {
    form,
    correctsSeq,
    personPicker,
    setPersonPicker,
    canSave: !isArchived && (correctsSeq === null || isDirty),
    errorMessage: shownRefusal
      ? t(`entryForm.refusal.${shownRefusal}`)
      : action.errorMessage,
    saveAndClose: () => submitForm(closeForm),
    saveAndContinue: () => submitForm(clearForm),
  };
}
