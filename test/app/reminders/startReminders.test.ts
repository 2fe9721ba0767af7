/** @jest-environment <rootDir>/test/app/reminders/TimeZoneEnvironment.ts */
import type {UnknownAction} from '@reduxjs/toolkit';
import {DEFAULT_USER_PREFERENCES} from '@db/local/preferences';
import type {Fund} from '@ledger/documents/funds';
import type {LocalNotification} from '@services/notifications/Notifications';
import {enterForeground, setLanguage} from '@store/app/appSlice';
import {createAppStore} from '@store/createAppStore';
import {removeFundState, setFundState} from '@store/funds/fundsSlice';
import {selectHasNotificationPermission} from '@store/reminders/remindersSlice';
import {startReminders} from '@store/reminders/startReminders';
import type {Services} from '@store/Services';
import {
  restoreSession,
  setPreferences,
  setUser,
} from '@store/session/sessionSlice';
import {buildChain, START_TIME} from '../../ledger/buildChain';

const {fund} = buildChain([], {deadline: '2027-02-06'});

const restoreWithReminder = restoreSession({
  profile: null,
  preferences: {...DEFAULT_USER_PREFERENCES, reminderOffsets: {[fund.id]: [1]}},
});

function setFund(changes: Partial<Fund> = {}) {
  return setFundState({
    fund: {...fund, ...changes},
    entries: [],
    people: {memberships: [], guests: []},
    verdict: {
      fault: null,
      alarm: null,
      checkedAt: 0,
      auditedAt: 0,
      witnessedHeads: [],
    },
    verified: null,
  });
}

function createFakeNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  return {
    getScheduled: () => [...scheduled.values()],
    hasPermission: jest.fn(async () => true),
    getScheduledIds: async () => [...scheduled.keys()],
    schedule: jest.fn(async (notification: LocalNotification) => {
      // The delay lets a test change the store during a call.
      await new Promise(resolve => setTimeout(resolve, 10));
      scheduled.set(notification.id, notification);
    }),
    cancel: jest.fn(async (ids: string[]) =>
      ids.forEach(id => scheduled.delete(id)),
    ),
  };
}

function startDevice(notifications = createFakeNotifications()) {
  const store = createAppStore({
    projectId: 'test',
    notifications,
    locale: {getLanguageTags: () => ['en-US']},
    crashReporter: {captureError: jest.fn()},
  } as unknown as Services);
  store.dispatch(startReminders());

  async function dispatchAndSettle(...actions: UnknownAction[]) {
    actions.forEach(action => store.dispatch(action));
    await jest.runAllTimersAsync();
  }

  return {store, notifications, dispatchAndSettle};
}

async function startWithReminder(notifications = createFakeNotifications()) {
  const device = startDevice(notifications);
  await device.dispatchAndSettle(
    setUser('ana'),
    setFund(),
    restoreWithReminder,
  );
  return device;
}

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({now: START_TIME});
});

test('schedules an enabled reminder', async () => {
  const {notifications} = await startWithReminder();

  expect(notifications.getScheduled()).toEqual([
    {
      id: `${fund.id}:2027-02-06:1`,
      fundId: fund.id,
      timestamp: Date.parse('2027-02-05T09:00Z'),
      title: 'Roof repair',
      body: 'The deadline is tomorrow.',
      channelName: 'Deadline reminders',
    },
  ]);
});

test.each([
  [
    'deadline',
    setFund({deadline: '2027-02-08'}),
    {timestamp: Date.parse('2027-02-07T09:00Z')},
  ],
  ['name', setFund({name: 'New roof'}), {title: 'New roof'}],
  ['language', setLanguage('es'), {body: 'La fecha límite es mañana.'}],
])(
  'replaces the notification when the %s changes',
  async (_, action, expected) => {
    const {notifications, dispatchAndSettle} = await startWithReminder();

    await dispatchAndSettle(action);

    expect(notifications.getScheduled()).toMatchObject([expected]);
  },
);

test('follows a time-zone change on return to the foreground', async () => {
  const {notifications, dispatchAndSettle} = await startWithReminder();

  setTimeZone('Asia/Tokyo');
  await dispatchAndSettle(enterForeground());

  expect(notifications.getScheduled()).toMatchObject([
    {timestamp: Date.parse('2027-02-05T09:00+09:00')},
  ]);
});

test.each([
  ['disabling the reminder', setPreferences(DEFAULT_USER_PREFERENCES)],
  ['archiving', setFund({status: 'archived'})],
  ['leaving or removal', removeFundState(fund.id)],
  ['sign-out', setUser(null)],
])('cancels the notification on %s', async (_, action) => {
  const {notifications, dispatchAndSettle} = await startWithReminder();

  await dispatchAndSettle(action);

  expect(notifications.getScheduled()).toEqual([]);
});

test('cancels nothing at any stage of a restart', async () => {
  const {notifications} = await startWithReminder();

  const {dispatchAndSettle} = startDevice(notifications);
  await dispatchAndSettle();
  await dispatchAndSettle(setUser('ana'), enterForeground());
  await dispatchAndSettle(setFund());
  await dispatchAndSettle(restoreWithReminder);

  expect(notifications.cancel).not.toHaveBeenCalled();
});

test('does not reschedule for a new entry', async () => {
  const {notifications, dispatchAndSettle} = await startWithReminder();
  notifications.schedule.mockClear();

  await dispatchAndSettle(setFund({headSeq: 1}));

  expect(notifications.schedule).not.toHaveBeenCalled();
});

test('cancels a notification that was being scheduled during sign-out', async () => {
  const {store, notifications, dispatchAndSettle} = await startWithReminder();
  store.dispatch(setFund({deadline: '2027-02-08'}));
  await jest.advanceTimersByTimeAsync(1);

  await dispatchAndSettle(setUser(null));

  expect(notifications.getScheduled()).toEqual([]);
});

test('retries after the device rejects a call', async () => {
  const {notifications, dispatchAndSettle} = await startWithReminder();
  notifications.schedule.mockRejectedValueOnce(new Error('Database locked'));

  await dispatchAndSettle(setFund({name: 'New roof'}));

  expect(notifications.getScheduled()).toMatchObject([{title: 'New roof'}]);
});

describe('without permission', () => {
  function startWithoutPermission() {
    const notifications = createFakeNotifications();
    notifications.hasPermission.mockResolvedValue(false);
    return startWithReminder(notifications);
  }

  test('records the denial and schedules nothing', async () => {
    const {store, notifications} = await startWithoutPermission();

    expect(selectHasNotificationPermission(store.getState())).toBe(false);
    expect(notifications.getScheduled()).toEqual([]);
  });

  test('schedules on return to the foreground once it is granted', async () => {
    const {notifications, dispatchAndSettle} = await startWithoutPermission();

    notifications.hasPermission.mockResolvedValue(true);
    await dispatchAndSettle(enterForeground());

    expect(notifications.getScheduled()).toHaveLength(1);
  });
});
