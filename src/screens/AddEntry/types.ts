import type {UseFormReturn} from 'react-hook-form';
import type {EntryFormValues, ParsedEntryForm} from '@ledger/forms/entryForm';

export interface EntryFormProps {
  form: UseFormReturn<EntryFormValues, unknown, ParsedEntryForm>;
}

export interface PersonPickerState {
  isOpen: boolean;
  /** Confirms the previous entry, since the picker covers toasts. */
  savedMessage?: string;
}
