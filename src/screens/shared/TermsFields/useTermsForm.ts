import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, type Control, type UseFormReturn} from 'react-hook-form';
import {useFormatters} from '@hooks/useFormatters';
import type {Terms} from '@ledger/documents/funds';
import {createTermsFormSchema, type TermsInput} from '@ledger/forms/termsForm';

export type TermsControl = Control<TermsInput, unknown, Terms>;

export function useTermsForm(
  defaultValues: TermsInput,
): UseFormReturn<TermsInput, unknown, Terms> {
  const {locale} = useFormatters();
  return useForm<TermsInput, unknown, Terms>({
    defaultValues,
    // The target's rules depend on the currency that is selected at that moment.
    resolver(values, context, options) {
      const schema = createTermsFormSchema({
        currency: values.currency,
        locale,
        currentDeadline: defaultValues.deadline,
      });
      return valibotResolver(schema)(values, context, options);
    },
  });
}
