import type {TFunction} from 'i18next';
import type {PlannedReminder} from '@ledger/reminders';
import type {LocalNotification} from '@services/notifications/Notifications';

/** Names no amount: it would be stale on delivery and visible on the lock screen. */
export function composeNotification(
  {id, fundId, fundName, offsetDays, timestamp}: PlannedReminder,
  t: TFunction,
): LocalNotification {
  return {
    id,
    fundId,
    timestamp,
    title: fundName,
    body:
      offsetDays === 0
        ? t('reminders.notification.today')
        : t('reminders.notification.upcoming', {count: offsetDays}),
    channelName: t('reminders.title'),
  };
}
