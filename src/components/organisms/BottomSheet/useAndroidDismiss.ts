import {useEffect, useEffectEvent, useRef} from 'react';
import {Platform} from 'react-native';

const FADE_DURATION_MS = 200;

/** Calls `onDismiss` once a `Modal` has faded out; Android does not emit that event. */
export function useAndroidDismiss(
  isVisible: boolean,
  onDismiss: (() => void) | undefined,
): void {
  const wasVisible = useRef(isVisible);
  const emitDismiss = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    const isClosing = wasVisible.current && !isVisible;
    wasVisible.current = isVisible;
    if (!isClosing || Platform.OS !== 'android') {
      return undefined;
    }
    const timer = setTimeout(() => emitDismiss(), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
}
