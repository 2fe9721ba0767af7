export const navigation = {
  tabs: {
    Dashboard: 'Overview',
    Trail: 'Trail',
    Members: 'Members',
    FundSettings: 'Settings',
  },
  appName: 'Tallypot',
  drawer: {
    allFunds: 'All funds',
    profile: 'Profile',
    current: 'Current',
    close: 'Close menu',
  },
  backToFunds: 'Back to your funds',
  formerMember: 'Former member',
  offline: 'You’re offline. New entries will sync later.',
  connectionRequired: 'You’re offline. This step needs a connection.',
  broken: 'Broken: this fund’s record was altered. See what changed.',
  statusChanged: '{{name}}: {{status}}',
  discard: {
    title: 'Discard what you typed?',
    message: 'It hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  fundUnavailable: {
    title: 'Fund',
    loading: 'Downloading and checking the record…',
    removedTitle: 'You’re no longer in this fund',
    removedMessage:
      'Your entries stay in its record. You can rejoin with a current invite code.',
    formClosed:
      'The form had to close. Anything you hadn’t saved in it was not recorded.',
    unsent_one:
      '{{count}} entry didn’t sync in time. You’ll find it with your funds.',
    unsent_other:
      '{{count}} entries didn’t sync in time. You’ll find them with your funds.',
    missingTitle: 'This fund isn’t available',
    missingMessage: 'The server has no such fund for your account.',
    waitingTitle: 'This fund isn’t on your phone yet',
    waitingMessage:
      'It will download as soon as Tallypot can reach the server.',
  },
} as const;
