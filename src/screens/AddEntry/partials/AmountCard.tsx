import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {Input} from '@components/atoms/Input';
import {Text} from '@components/atoms/Text';
import {TYPOGRAPHY} from '@constants/theme';
import {useFormField} from '@hooks/useFormField';
import {useFund} from '@hooks/useFund';
import {useTheme} from '@hooks/useTheme';
import {styles} from '../styles';
import type {EntryFormProps} from '../types';
import {useAmountPreview} from '../useAmountPreview';
import {OpenPledgeChip} from './OpenPledgeChip';

interface AmountCardProps extends EntryFormProps {
  offersOpenPledge: boolean;
}

const MAX_FULL_SIZE_LENGTH = 7;

function getFontSize(textLength: number): number {
  const scale = Math.min(1, MAX_FULL_SIZE_LENGTH / textLength);
  return Math.max(
    TYPOGRAPHY.input.fontSize,
    TYPOGRAPHY.display.fontSize * scale,
  );
}

export function AmountCard({
  form,
  offersOpenPledge,
}: AmountCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {currency} = useFund().fund;
  const {field, errorMessage} = useFormField({
    control: form.control,
    name: 'amount',
  });
  const amount = useAmountPreview(form);
  const label = t('entryForm.fields.amount', {currency});
  const hint = amount
    ? t('entryForm.amountPreview', {amount})
    : t('entryForm.amountHint');

  return (
    <Card style={styles.amountCard}>
      <Text aria-hidden variant="caption" color="muted">
        {label}
      </Text>
      <Input
        ref={field.ref}
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        accessibilityHint={errorMessage ?? hint}
        variant="display"
        autoFocus
        inputMode="decimal"
        autoComplete="off"
        placeholder="0"
        // Already over three times the body size, and it must fit on one line.
        allowFontScaling={false}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[
          styles.amountInput,
          {color: colors.primary, fontSize: getFontSize(field.value.length)},
        ]}
      />
      <FieldMessage error={errorMessage} hint={hint} align="center" />
      {offersOpenPledge && (
        <OpenPledgeChip form={form} onFill={field.onChange} />
      )}
    </Card>
  );
}
