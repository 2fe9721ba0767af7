import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {FormScrollView} from '@components/molecules/FormScrollView';
import {defineStyles, RADIUS, SPACING} from '@constants/theme';
import type {ConfirmOptions} from '@context/ConfirmContext';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useOverlay} from '@hooks/useOverlay';
import {useStyles} from '@hooks/useStyles';

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm: () => void;
  onCancel: () => void;
  /** Android back, a tap outside, a link or a notification. Defaults to `onCancel`. */
  onDismiss?: () => void;
  /** Blocks cancellation and dismissal. */
  busy?: boolean;
  /** Form fields. */
  children?: ReactNode;
}

/** Uses a portal because iOS cannot present a native modal while another is closing. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);

  function requestDismissal(): void {
    if (!busy) {
      onDismiss();
    }
  }

  useAnnouncement(title);
  useOverlay(true, requestDismissal);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.overlay}>
          <Modal
            visible
            onDismiss={requestDismissal}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.wrapper}
            contentContainerStyle={styles.surface}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={styles.dialog}>
              <FormScrollView contentContainerStyle={styles.content}>
                <Text role="heading" aria-level={2} variant="figure">
                  {title}
                </Text>
                {message ? <Text color="muted">{message}</Text> : null}
                {children}
                <View style={styles.actions}>
                  <ButtonRow>
                    <Button
                      variant="outline"
                      label={cancelLabel ?? t('common.cancel')}
                      disabled={busy}
                      onPress={onCancel}
                    />
                    <Button
                      variant={destructive ? 'danger' : 'primary'}
                      label={confirmLabel}
                      busy={busy}
                      onPress={onConfirm}
                    />
                  </ButtonRow>
                </View>
              </FormScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  overlay: {flex: 1},
  wrapper: {padding: SPACING.lg},
  surface: {flexShrink: 1, borderRadius: RADIUS.sheet},
  dialog: {
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: {gap: SPACING.md, padding: SPACING.xl},
  actions: {marginTop: SPACING.sm},
}));
