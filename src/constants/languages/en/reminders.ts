export const reminders = {
  title: 'Deadline reminders',
  daysBefore_one: '{{count}} day before',
  daysBefore_other: '{{count}} days before',
  onTheDay: 'On the day',
  passed: 'Already passed for this deadline',
  blocked: 'Won’t appear until you allow notifications',
  notificationsOff: 'Notifications off – open settings',
  notification: {
    today: 'The deadline is today.',
    upcoming_one: 'The deadline is tomorrow.',
    upcoming_other: 'The deadline is in {{count}} days.',
  },
} as const;
