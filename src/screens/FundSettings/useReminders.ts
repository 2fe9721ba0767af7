import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useServices} from '@hooks/useServices';
import {getReminderTime, REMINDER_OFFSETS} from '@ledger/reminders';
import {selectForegroundCount} from '@store/app/appSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectHasNotificationPermission} from '@store/reminders/remindersSlice';
import {setReminderEnabled} from '@store/reminders/reminderThunks';
import {selectReminderOffsets} from '@store/session/sessionSlice';

interface ReminderOption {
  offsetDays: number;
  /** When the reminder appears, or why it will not. */
  description: string;
  isEnabled: boolean;
}

interface ReminderSettings {
  options: ReminderOption[];
  setEnabled(offsetDays: number, isEnabled: boolean): void;
  /** A reminder is enabled, but the system will not show it. */
  isBlocked: boolean;
  openSystemSettings(): void;
  errorMessage: string | undefined;
}

export function useReminders(): ReminderSettings {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const dispatch = useAppDispatch();
  const {notifications} = useServices();
  const {fund} = useFund();
  const enabledOffsets = useFundSelector(selectReminderOffsets);
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  const {run, isBusy, errorMessage} = useAction('reminders');
  // A reminder's time can pass while the app is in the background.
  useAppSelector(selectForegroundCount);

  // While busy, the system's permission prompt may still be unanswered.
  const isBlocked = enabledOffsets.length > 0 && !hasPermission && !isBusy;

  function describeReminder(offsetDays: number): string {
    const timestamp = getReminderTime(fund.deadline, offsetDays);
    if (timestamp <= Date.now()) {
      return t('reminders.passed');
    }
    return isBlocked && enabledOffsets.includes(offsetDays)
      ? t('reminders.blocked')
      : formatDateTime(timestamp);
  }

  return {
    options: REMINDER_OFFSETS.map(offsetDays => ({
      offsetDays,
      description: describeReminder(offsetDays),
      isEnabled: enabledOffsets.includes(offsetDays),
    })),
    setEnabled: (offsetDays, isEnabled) =>
      run(() => dispatch(setReminderEnabled(fund.id, offsetDays, isEnabled))),
    isBlocked,
    openSystemSettings: () => run(() => notifications.openSettings()),
    errorMessage,
  };
}
