export const profile = {
  title: 'Your',
  subtitle: 'profile',
  displayName: 'Your name',
  displayNameHint: 'People in your funds see this name, never your e-mail.',
  saveName: 'Save name',
  nameSaved: 'Name saved',
  language: 'Language',
  deviceLanguage: 'Device',
  account: 'Account',
  privacyPolicy: {
    action: 'Privacy policy',
    failed: 'The browser didn’t open. You can read it at {{url}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'To sign in again you’ll need a connection and a new code.',
    unsent_one:
      '{{count}} entry hasn’t synced. It stays on this phone until you sign in again with the same account.',
    unsent_other:
      '{{count}} entries haven’t synced. They stay on this phone until you sign in again with the same account.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your sign-in, e-mail address and name, and can’t be undone. Your entries stay in each fund under “Former member”. Their memos stay too, with any names written in them.',
    unsent_one: '{{count}} entry on this phone hasn’t synced and will be lost.',
    unsent_other:
      '{{count}} entries on this phone haven’t synced and will be lost.',
    inProgress: 'Deleting your account…',
    done: 'Your account was deleted',
    blockedTitle: 'Hand over your funds first',
    blockedMessage_one:
      'You are the only organizer of this fund. Make someone else an organizer, or archive it, before you delete your account.',
    blockedMessage_other:
      'You are the only organizer of these funds. In each one, make someone else an organizer, or archive it, before you delete your account.',
  },
} as const;
