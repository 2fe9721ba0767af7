import type {ReactElement} from 'react';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {ICONS, type IconName} from './icons';

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

// The Material icon names that Paper and its date picker request.
const ICON_BY_MATERIAL_NAME: Record<string, IconName> = {
  check: 'check',
  'chevron-left': 'chevronLeft',
  'chevron-right': 'chevronRight',
  close: 'xmark',
  'menu-down': 'chevronDown',
  'menu-up': 'chevronUp',
};

// Material glyphs include padding that FontAwesome glyphs lack.
const SIZE_RATIO = 0.75;

export function renderPaperIcon({
  name,
  size,
  color,
}: PaperIconProps): ReactElement {
  return (
    <FontAwesomeIcon
      icon={ICONS[ICON_BY_MATERIAL_NAME[name] ?? 'circle']}
      size={size * SIZE_RATIO}
      color={color}
    />
  );
}
