import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';

const APPEARANCE_BY_STATUS = {
  verified: {icon: 'shieldHalved', tone: 'moneyIn'},
  pending: {icon: 'arrowsRotate', tone: 'muted'},
  broken: {icon: 'triangleExclamation', tone: 'alarm'},
} as const;

interface IntegrityBadgeProps {
  status: keyof typeof APPEARANCE_BY_STATUS;
  onPress?: () => void;
}

export function IntegrityBadge({
  status,
  onPress,
}: IntegrityBadgeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Chip
      {...APPEARANCE_BY_STATUS[status]}
      label={t(`common.integrityStatus.${status}`)}
      onPress={onPress}
    />
  );
}
