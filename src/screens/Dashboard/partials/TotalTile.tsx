import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Money} from '@components/atoms/Money';
import {Text} from '@components/atoms/Text';
import type {Tone} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import type {IconName} from '@icons/icons';
import {joinParts} from '@utils/joinParts';
import {styles} from '../styles';

interface TotalTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  currency: string;
  amountMinor: number;
  amountWithPendingMinor: number;
  isOverspent: boolean;
  isUnverified: boolean;
  fullWidth: boolean;
}

export const TotalTile = memo(function TotalTileView({
  label,
  icon,
  tone,
  currency,
  amountMinor,
  amountWithPendingMinor,
  isOverspent,
  isUnverified,
  fullWidth,
}: TotalTileProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const warning = joinParts([
    isOverspent && t('dashboard.overspent'),
    isUnverified && t('dashboard.unverifiedTotal'),
  ]);
  const pendingText =
    amountWithPendingMinor === amountMinor
      ? ''
      : t('dashboard.includingPending', {
          amount: formatMoney(amountWithPendingMinor, currency),
        });
  const figures = [formatMoney(amountMinor, currency), warning, pendingText];

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${joinParts(figures, ', ')}`}
      style={[styles.tile, fullWidth && styles.fullWidth]}>
      <View style={styles.tileHeading}>
        <IconTile
          round
          size={30}
          icon={icon}
          tone={isOverspent ? 'alarm' : tone}
        />
        <Text variant="caption" color="muted" style={styles.fill}>
          {label}
        </Text>
      </View>
      <Money
        variant="figure"
        color={isOverspent ? 'alarm' : 'text'}
        amountMinor={amountMinor}
        currency={currency}
      />
      {warning !== '' && (
        <Text variant="captionStrong" color="alarm">
          {warning}
        </Text>
      )}
      {pendingText !== '' && (
        <Text variant="caption" color="muted">
          {pendingText}
        </Text>
      )}
    </Card>
  );
});
