import type {ReactElement} from 'react';
import {addDays} from 'date-fns/addDays';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@components/organisms/DateField';
import {useFieldError} from '@hooks/useFieldError';
import {useToday} from '@hooks/useToday';
import {parseCalendarDate, toCalendarDate} from '@ledger/calendar';
import type {TermsControl} from '../useTermsForm';

export function DeadlineField({
  control,
}: {
  control: TermsControl;
}): ReactElement {
  const {t} = useTranslation();
  const formatError = useFieldError();
  const today = useToday();
  const {field, fieldState} = useController({control, name: 'deadline'});
  const errorCode = fieldState.error?.message;
  return (
    <DateField
      label={t('createFund.fields.deadline')}
      value={field.value}
      min={toCalendarDate(addDays(parseCalendarDate(today), 1))}
      error={errorCode && formatError(errorCode)}
      onChange={field.onChange}
    />
  );
}
