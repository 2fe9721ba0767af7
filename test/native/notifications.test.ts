import {
  emitNativeEvent,
  flushPromises,
  startNativeRuntime,
} from './support/startNativeRuntime';

const REMINDER = {
  id: 'fund-1:7',
  fundId: 'fund-1',
  title: 'Roof repair',
  body: '7 days left',
  channelName: 'Recordatorios',
  timestamp: Date.UTC(2100, 0, 1, 9),
};
const EVENT_DETAIL = {notification: {data: {fundId: 'fund-1'}}};

let nativeModule;

function createSubject() {
  const {
    createNotifeeNotifications,
  } = require('@services/notifications/createNotifeeNotifications');
  return createNotifeeNotifications();
}

function createSettings(statusName) {
  const {AuthorizationStatus} = require('@notifee/react-native');
  return {authorizationStatus: AuthorizationStatus[statusName]};
}

function createEvent(typeName) {
  const {EventType} = require('@notifee/react-native');
  return {type: EventType[typeName], detail: EVENT_DETAIL};
}

async function scheduleReminder(overrides = {}) {
  await createSubject().schedule({...REMINDER, ...overrides});
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

describe('on android', () => {
  beforeEach(() => {
    nativeModule = startNativeRuntime('android').NotifeeApiModule;
  });

  test('schedule sets an inexact alarm that fires while the device is idle', async () => {
    const {AlarmType} = require('@notifee/react-native');

    const {trigger} = await scheduleReminder();

    expect(trigger).toMatchObject({
      timestamp: REMINDER.timestamp,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('schedule creates the channel under its translated name', async () => {
    const {notification} = await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        name: 'Recordatorios',
      }),
    );
  });

  test('a reminder launches the app with its fund id', async () => {
    const {notification} = await scheduleReminder();

    expect(notification).toMatchObject({
      id: 'fund-1:7',
      data: {fundId: 'fund-1'},
      android: {pressAction: {launchActivity: 'default'}},
    });
  });

  test('markup in a fund name is escaped', async () => {
    const {notification} = await scheduleReminder({title: 'Tea & <b>cake'});

    expect(notification.title).toBe('Tea &amp; &lt;b>cake');
  });

  test('hasPermission is false when only the channel is blocked', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue(
      createSettings('AUTHORIZED'),
    );
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await createSubject().hasPermission()).toBe(false);
  });

  test('openSettings opens the notification settings', async () => {
    await createSubject().openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });

  test('the press that launched the app reaches a later listener', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(EVENT_DETAIL);
    const notifications = createSubject();
    await flushPromises();
    const listener = jest.fn();

    notifications.onPress(listener);

    expect(listener.mock.calls).toEqual([['fund-1']]);
  });
});

describe('on ios', () => {
  beforeEach(() => {
    nativeModule = startNativeRuntime('ios').NotifeeApiModule;
  });

  test('markup in a fund name is passed unchanged', async () => {
    const {notification} = await scheduleReminder({title: 'Tea & <b>cake'});

    expect(notification.title).toBe('Tea & <b>cake');
  });

  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('requestPermission maps %s to %s', async (statusName, expected) => {
    nativeModule.requestPermission.mockResolvedValue(
      createSettings(statusName),
    );

    expect(await createSubject().requestPermission()).toBe(expected);
  });

  test('hasPermission does not prompt', async () => {
    await createSubject().hasPermission();

    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test("openSettings opens the app's page in Settings", async () => {
    await createSubject().openSettings();

    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  });

  test('getScheduledIds lists the trigger notifications', async () => {
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['fund-1:7']);

    expect(await createSubject().getScheduledIds()).toEqual(['fund-1:7']);
  });

  test.each([[['fund-1:7']], [[]]])(
    'cancel(%j) cancels only those ids',
    async ids => {
      await createSubject().cancel(ids);

      expect(
        nativeModule.cancelTriggerNotificationsWithIds,
      ).toHaveBeenCalledWith(ids);
    },
  );

  test.each([
    'app.notifee.notification-event',
    'app.notifee.notification-event-background',
  ])('a press emitted as %s reports the fund id', eventName => {
    const listener = jest.fn();
    createSubject().onPress(listener);

    emitNativeEvent(eventName, createEvent('PRESS'));

    expect(listener.mock.calls).toEqual([['fund-1']]);
  });

  test('a delivery is not reported as a press', () => {
    const listener = jest.fn();
    createSubject().onPress(listener);

    emitNativeEvent('app.notifee.notification-event', createEvent('DELIVERED'));

    expect(listener).not.toHaveBeenCalled();
  });
});
