import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Input} from '@components/atoms/Input';
import {Text} from '@components/atoms/Text';
import {defineStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '@constants/theme';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {useStyles} from '@hooks/useStyles';

interface SearchFieldProps {
  /** Also the placeholder. That cannot wrap, so large text shows it above the field. */
  label: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      {hasLargeText && (
        <Text aria-hidden variant="caption" color="muted">
          {label}
        </Text>
      )}
      <View style={styles.field}>
        <Icon name="magnifyingGlass" size={16} color="muted" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={hasLargeText ? undefined : label}
          value={value}
          onChangeText={onChangeText}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="circleXmark"
            size={18}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  container: {gap: SPACING.xs},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.track,
  },
  input: {flex: 1, minHeight: MIN_TOUCH_SIZE},
}));
