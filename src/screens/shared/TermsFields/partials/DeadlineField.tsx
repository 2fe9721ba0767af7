import type {ReactElement} from 'react';
import {addDays} from 'date-fns/addDays';
import {useTranslation} from 'react-i18next';
import {DateField} from '@components/organisms/DateField';
import {useFormField} from '@hooks/useFormField';
import {useToday} from '@hooks/useToday';
import {parseCalendarDate, toCalendarDate} from '@ledger/calendar';
import type {TermsControl} from '../useTermsForm';

export function DeadlineField({
  control,
}: {
  control: TermsControl;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {field, errorMessage} = useFormField({control, name: 'deadline'});
  return (
    <DateField
      label={t('createFund.fields.deadline')}
      value={field.value}
      min={toCalendarDate(addDays(parseCalendarDate(today), 1))}
      error={errorMessage}
      onChange={field.onChange}
    />
  );
}
