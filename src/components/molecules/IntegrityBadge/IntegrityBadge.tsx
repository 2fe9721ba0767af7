import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import type {IntegrityStatus} from '@ledger/integrity/replica';

const APPEARANCE_BY_STATUS = {
  verified: {icon: 'shieldHalved', tone: 'moneyIn'},
  pending: {icon: 'arrowsRotate', tone: 'muted'},
  broken: {icon: 'triangleExclamation', tone: 'alarm'},
} as const;

interface IntegrityBadgeProps {
  status: IntegrityStatus;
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
