import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from '@components/atoms/Text';
import {DetailRow} from '@components/molecules/DetailRow';
import {useHasLargeText} from '@hooks/useHasLargeText';

interface TermRowProps {
  label: string;
  value: string;
  valueWithPending: string;
}

export function TermRow({
  label,
  value,
  valueWithPending,
}: TermRowProps): ReactElement {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  if (valueWithPending === value) {
    return <DetailRow label={label} value={value} />;
  }
  return (
    <DetailRow
      label={label}
      value={
        <View style={hasLargeText ? styles.belowLabel : styles.besideLabel}>
          <Text variant="bodyStrong">{value}</Text>
          <Text variant="caption" color="muted">
            {t('settings.terms.pending', {value: valueWithPending})}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  belowLabel: {width: '100%'},
  besideLabel: {maxWidth: '100%', alignItems: 'flex-end'},
});
