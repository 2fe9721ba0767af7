import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '@constants/theme';
import {ToastContext, type ShowToast} from '@context/ToastContext';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';

interface Toast {
  id: number;
  message: string;
}

const TOAST_DURATION_MS = 4000;

// PaperProvider resets `animation.scale` in a custom theme, so Snackbar gets its own.
const NO_ANIMATION_THEME = {animation: {scale: 0}};

/** Shows toasts at the top, where the keyboard cannot cover them. */
export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const hasReducedMotion = useHasReducedMotion();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>(message => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast(previous => ({id: (previous?.id ?? 0) + 1, message}));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Snackbar
            key={toast.id}
            visible
            role="status"
            accessibilityLiveRegion="none"
            pointerEvents="none"
            theme={hasReducedMotion ? NO_ANIMATION_THEME : undefined}
            duration={TOAST_DURATION_MS}
            onDismiss={() => setToast(null)}
            wrapperStyle={{top: insets.top}}
            style={styles.toast}>
            {toast.message}
          </Snackbar>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // On iOS, Snackbar does not pass `pointerEvents` to its outer view.
  overlay: {pointerEvents: 'none'},
  toast: {
    // Covers both lines of the screen's heading.
    minHeight: 68,
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
