import {useState, type ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {DateField} from '@components/organisms/DateField';
import {useToday} from '@hooks/useToday';
import {styles} from '../styles';
import type {EntryFormProps} from '../types';
import {CategoryField} from './CategoryField';
import {EntryTextField} from './EntryTextField';

/** Stays expanded once opened, so that no value or error is ever hidden. */
export function OptionalFields({form}: EntryFormProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const type = useWatch({control: form.control, name: 'type'});
  const {field: paidOn} = useController({
    control: form.control,
    name: 'paidOn',
  });
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(['paidOn', 'category', 'receiptNote']).some(Boolean),
  );

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        compact
        icon="plus"
        label={t(`entryForm.showOptionalFields.${type}`)}
        onPress={() => setIsExpanded(true)}
        style={styles.detailsButton}
      />
    );
  }
  return (
    <>
      {type === 'spending' && (
        <>
          <CategoryField form={form} />
          <EntryTextField form={form} name="receiptNote" multiline />
        </>
      )}
      <DateField
        label={t(
          type === 'pledge'
            ? 'entryForm.fields.pledgedOn'
            : 'entryForm.fields.paidOn',
        )}
        value={paidOn.value}
        onChange={paidOn.onChange}
        max={today}
        clearable
      />
    </>
  );
}
