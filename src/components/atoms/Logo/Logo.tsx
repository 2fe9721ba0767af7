import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '@hooks/useTheme';

/** The same drawing as assets/logo.svg, which is the source of the app icon. */
export function Logo({size = 72}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.brandSurface} />
        <Path
          fill={colors.lime}
          d="M27 21h42a4 4 0 0 1 0 8H27a4 4 0 0 1 0-8zM30 33h36c7 5 11 12 11 20 0 14-10 23-22 23H41c-12 0-22-9-22-23 0-8 4-15 11-20z"
        />
        <Path
          fill="none"
          stroke={colors.brandSurface}
          strokeWidth={3.5}
          strokeLinecap="round"
          d="M36 44v21M44 44v21M52 44v21M60 44v21M30 61l36-13"
        />
      </Svg>
    </View>
  );
}
