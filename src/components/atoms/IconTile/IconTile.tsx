import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, type Tone} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import type {IconName} from '@icons/icons';
import {Icon} from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  label?: string;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 42,
  round = false,
  label,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        {width: size, height: size, backgroundColor: colors[`${tone}Tint`]},
      ]}>
      <Icon name={icon} color={tone} size={size / 2} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  round: {borderRadius: RADIUS.pill},
});
