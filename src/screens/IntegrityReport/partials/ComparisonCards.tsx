import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import type {Comparison} from '../describeDifference';
import {styles} from '../styles';

const MAX_FIGURE_LENGTH = 9;

export function ComparisonCards({
  label,
  source,
  expected,
  current,
}: Comparison): ReactElement {
  const {t} = useTranslation();
  const isShort =
    Math.max(expected.length, current.length) <= MAX_FIGURE_LENGTH;
  const variant = isShort ? 'figure' : 'bodyStrong';
  const sentence = t(`integrity.evidence.${source}`, {expected, current});
  const sides = [
    {title: t(`integrity.expected.${source}`), value: expected, color: 'text'},
    {title: t('integrity.current'), value: current, color: 'alarm'},
  ] as const;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${sentence}`}
      style={styles.comparison}>
      <Text variant="bodyStrong" style={styles.comparisonLabel}>
        {label}
      </Text>
      {sides.map(({title, value, color}) => (
        <Card key={title} style={styles.comparisonCard}>
          <Text color="muted">{title}</Text>
          <Text variant={variant} color={color}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}
