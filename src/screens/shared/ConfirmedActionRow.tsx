import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {useAction} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useTheme} from '@hooks/useTheme';
import {useToast} from '@hooks/useToast';
import type {IconName} from '@icons/icons';
import {selectIsOnline} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';
import {joinParts} from '@utils/joinParts';

interface ConfirmedActionRowProps {
  icon: IconName;
  /** The group of translations for the row, its dialog and its toast. */
  textKey:
    | `person.${'promote' | 'remove' | 'unlink'}`
    | `settings.${'stepDown' | 'leave' | 'archive'}`;
  /** The person or fund that the texts name. */
  name: string;
  /** A further paragraph in the dialog. */
  warning?: string;
  onConfirm: () => Promise<unknown>;
  destructive?: boolean;
  requiresConnection?: boolean;
  /** Disables the row and replaces its hint. */
  disabledReason?: string;
}

/** Asks before it runs `onConfirm`, and shows its progress and error in place. */
export function ConfirmedActionRow({
  icon,
  textKey,
  name,
  warning,
  onConfirm,
  destructive = false,
  requiresConnection = false,
  disabledReason,
}: ConfirmedActionRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {run, isBusy, errorMessage} = useAction();
  const offlineReason =
    requiresConnection && !isOnline ? t('settings.needsConnection') : undefined;
  const reason = disabledReason ?? offlineReason;

  async function confirmAction(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${textKey}.question`, {name}),
      message: joinParts([t(`${textKey}.message`, {name}), warning], '\n\n'),
      confirmLabel: t(`${textKey}.confirm`),
      destructive,
    });
    if (isConfirmed) {
      await run(async () => {
        await onConfirm();
        showToast(t(`${textKey}.success`, {name}));
      });
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={destructive ? 'moneyOut' : 'accent'}
        title={t(`${textKey}.title`)}
        subtitle={reason ?? t(`${textKey}.hint`)}
        aria-busy={isBusy}
        disabled={reason !== undefined || isBusy}
        onPress={confirmAction}
        trailing={
          isBusy && <ActivityIndicator aria-hidden color={colors.primary} />
        }
      />
      <RowError message={errorMessage} />
    </>
  );
}
