import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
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
    const isHeldInPlace = hasReducedMotion && progress.value > 0;
    const containerOffset = (progress.value - 1) * DRAWER_WIDTH;
    return {
      opacity: isHeldInPlace ? progress.value : 1,
      transform: [{translateX: isHeldInPlace ? -containerOffset : 0}],
    };
  });
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.drawer, !isOpen && styles.closedDrawer]}>
      <Animated.View style={[styles.panel, safeAreaPadding, transitionStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}
