import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ReducedMotionContext} from '@context/ReducedMotionContext';

/** Follows the device setting. Reanimated's `useReducedMotion` reads it only at launch. */
export function ReducedMotionProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isEnabled}>{children}</ReducedMotionContext>
  );
}
