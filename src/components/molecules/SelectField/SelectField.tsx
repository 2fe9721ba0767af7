import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {FieldMessageProps} from '@components/atoms/FieldMessage';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useStyles} from '@hooks/useStyles';
import type {IconName} from '@icons/icons';
import {FieldFrame, fieldStyles} from '../FieldFrame';

export interface SelectFieldProps extends FieldMessageProps {
  label: string;
  /** The display text of the current selection. */
  value: string | null | undefined;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function SelectField({
  label,
  value,
  onPress,
  onClear,
  placeholder,
  icon = 'chevronDown',
  disabled = false,
  error,
  hint,
}: SelectFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(fieldStyles);
  const displayText = value || (placeholder ?? t('common.select'));

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        onPress={handlePress}
        disabled={disabled}
        style={styles.content}>
        <View style={styles.labelAndValue}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="input" color={value && !disabled ? 'text' : 'muted'}>
            {displayText}
          </Text>
        </View>
        {!disabled && <Icon name={icon} size={16} color="muted" />}
      </Touchable>
      {value && onClear ? (
        <IconButton
          icon="xmark"
          size={16}
          color="muted"
          label={t('common.clearField', {label})}
          disabled={disabled}
          onPress={onClear}
        />
      ) : null}
    </FieldFrame>
  );
}
