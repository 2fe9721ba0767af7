/** @jest-environment <rootDir>/test/app/reminders/TimeZoneEnvironment.ts */
import {getReminderTime, planReminders} from '@ledger/reminders';

function createReminder(deadline: string, offsetDays: number, fundId = 'roof') {
  return {fundId, fundName: 'Roof repair', deadline, offsetDays};
}

beforeEach(() => setTimeZone('UTC'));

describe('getReminderTime', () => {
  test.each([
    ['UTC', '2027-02-05T09:00Z'],
    ['America/Los_Angeles', '2027-02-05T17:00Z'],
    ['Asia/Kathmandu', '2027-02-05T03:15Z'],
    ['Pacific/Kiritimati', '2027-02-04T19:00Z'],
    ['Pacific/Pago_Pago', '2027-02-05T20:00Z'],
  ])('is 09:00 local time in %s', (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(getReminderTime('2027-02-06', 1)).toBe(Date.parse(expected));
  });

  test.each([
    ['Europe/Madrid', '2027-03-28', 1, '2027-03-27T09:00+01:00'],
    ['Europe/Madrid', '2027-03-28', 0, '2027-03-28T09:00+02:00'],
    ['Europe/Madrid', '2027-03-30', 7, '2027-03-23T09:00+01:00'],
    ['America/New_York', '2027-11-08', 7, '2027-11-01T09:00-04:00'],
    ['America/New_York', '2027-11-08', 1, '2027-11-07T09:00-05:00'],
    // This date has no midnight in Santiago.
    ['America/Santiago', '2027-09-05', 0, '2027-09-05T09:00-03:00'],
    ['America/Santiago', '2027-09-05', 1, '2027-09-04T09:00-04:00'],
  ])(
    'stays at 09:00 across a daylight-saving change: %s, deadline %s, offset %i',
    (timeZone, deadline, offsetDays, expected) => {
      setTimeZone(timeZone);

      expect(getReminderTime(deadline, offsetDays)).toBe(Date.parse(expected));
    },
  );
});

describe('planReminders', () => {
  test('omits reminders that are due now or earlier', () => {
    const reminders = [7, 1, 0].map(offset =>
      createReminder('2027-02-06', offset),
    );

    const plan = planReminders(reminders, Date.parse('2027-02-05T09:00Z'));

    expect(plan.map(({offsetDays}) => offsetDays)).toEqual([0]);
  });

  test('keeps the 50 soonest', () => {
    const laterReminders = Array.from({length: 60}, (_, index) =>
      createReminder('2027-06-01', 0, `later-${index}`),
    );
    const soonest = createReminder('2027-02-06', 0);

    const plan = planReminders(
      [...laterReminders, soonest],
      Date.parse('2027-01-01'),
    );

    expect(plan).toHaveLength(50);
    expect(plan[0]).toMatchObject(soonest);
  });
});
