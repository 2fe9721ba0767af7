import type {ReactElement, ReactNode} from 'react';
import {useDrawerProgress} from '@react-navigation/drawer';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';
import {useStyles} from '@hooks/useStyles';
import {DRAWER_WIDTH, themedStyles} from '../styles';

interface DrawerPanelProps {
  isOpen: boolean;
  children: ReactNode;
}

/**
 * The visible surface inside the navigator's transparent container. That
 * container always slides, so with reduced motion the panel cancels its offset
 * and cross-fades in place.
 */
export function DrawerPanel({
  isOpen,
  children,
}: DrawerPanelProps): ReactElement {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const hasReducedMotion = useHasReducedMotion();
  const progress = useDrawerProgress();
  const transitionStyle = useAnimatedStyle(() => {
    const containerOffset = (progress.value - 1) * DRAWER_WIDTH;
    return {
      opacity: hasReducedMotion ? progress.value : 1,
      transform: [{translateX: hasReducedMotion ? -containerOffset : 0}],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        styles.panel,
        !isOpen && styles.closedPanel,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
        transitionStyle,
      ]}>
      {children}
    </Animated.View>
  );
}
