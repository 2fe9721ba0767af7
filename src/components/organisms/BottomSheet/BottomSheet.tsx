import {useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {defineStyles, RADIUS, SPACING} from '@constants/theme';
import {useOverlay} from '@hooks/useOverlay';
import {useStyles} from '@hooks/useStyles';
import {useAndroidDismiss} from './useAndroidDismiss';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called after the closing animation, when the screen can take focus again. */
  onHidden?: () => void;
  /** Keeps the height constant while the content changes. */
  fullHeight?: boolean;
  /** Content that can overflow must be a list or a `ScrollView`. */
  children: ReactNode;
}

/** Dismiss the keyboard before opening it: it avoids only a keyboard that opens later. */
export function BottomSheet({
  visible,
  title,
  onClose,
  onHidden,
  fullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  // Stays true during the closing animation.
  const [isPresented, setIsPresented] = useState(false);

  function handleDismiss(): void {
    setIsPresented(false);
    onHidden?.();
  }

  useAndroidDismiss(visible, handleDismiss);
  useOverlay(visible || isPresented, onClose);

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsPresented(true)}
      onDismiss={handleDismiss}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, {paddingTop: insets.top + SPACING.xl}]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            fullHeight && styles.fullHeight,
            {
              paddingBottom: insets.bottom + SPACING.sm,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}>
          <View style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="figure"
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="xmark"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  title: {flex: 1, paddingVertical: SPACING.xs},
}));
