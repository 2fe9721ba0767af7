import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SelectField,
  type SelectFieldProps,
} from '@components/molecules/SelectField';
import {useFormatters} from '@hooks/useFormatters';
import {DatePicker, type DatePickerProps} from '../DatePicker';

interface DateFieldProps
  extends
    Pick<SelectFieldProps, 'error'>,
    Omit<DatePickerProps, 'visible' | 'onClose'> {
  /** Shows a button that calls `onChange` with an empty string. */
  clearable?: boolean;
}

export function DateField({
  label,
  value,
  onChange,
  min,
  max,
  clearable = false,
  error,
}: DateFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        error={error}
        icon="calendar"
        value={value && formatCalendarDate(value)}
        placeholder={t('common.selectDate')}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange('') : undefined}
      />
      <DatePicker
        visible={isOpen}
        label={label}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
