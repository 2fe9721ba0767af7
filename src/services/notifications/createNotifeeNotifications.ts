import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createBufferedEmitter} from '../createBufferedEmitter';
import type {LocalNotification, Notifications} from './Notifications';

const CHANNEL_ID = 'reminders';

async function canShowReminders({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function scheduleNotification({
  id,
  fundId,
  title,
  body,
  channelName,
  timestamp,
}: LocalNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: toNotifeeText(title),
      body: toNotifeeText(body),
      data: {fundId},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Inexact, because an exact alarm needs a permission that is off by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** On Android, Notifee parses the title and body as HTML. */
function toNotifeeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function listenForPresses(onPress: (fundId: string) => void): void {
  function reportPress(notification: Notification | undefined): void {
    const fundId = notification?.data?.fundId;
    if (typeof fundId === 'string') {
      onPress(fundId);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
  }
}

/** Call while the entry point loads: Notifee needs its background handler then. */
export function createNotifeeNotifications(): Notifications {
  const pressedFundIds = createBufferedEmitter<string>();
  listenForPresses(pressedFundIds.emit);

  return {
    hasPermission: async () =>
      canShowReminders(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      canShowReminders(await notifee.requestPermission()),
    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    schedule: scheduleNotification,
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    onPress: pressedFundIds.subscribe,
  };
}
