export const errors = {
  unexpected:
    'That didn’t work, and nothing was saved or sent. Check that your phone has free space and try again.',
  slowServer:
    'The server isn’t answering. Check your connection; Tallypot will keep trying.',
  retryInMinutes_one: 'Too many tries. Try again in {{count}} minute.',
  retryInMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  retryInHours_one: 'Too many tries. Try again in {{count}} hour.',
  retryInHours_other: 'Too many tries. Try again in {{count}} hours.',
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Everything you saved is safe.',
  },
  request: {
    offline: 'You need a connection for this. Connect and try again.',
    unreachable:
      'Tallypot couldn’t reach the server. Check your connection and try again.',
    unauthenticated: 'Your session has ended. Sign out and sign in again.',
    invalid:
      'The server didn’t accept these details. Check them, and your phone’s date.',
    'permission-denied': 'Your role in this fund doesn’t allow this.',
    'not-found': 'That fund or member no longer exists.',
    'already-member': 'Already a member',
    archived: 'Fund archived',
    'resource-exhausted': 'Too many tries. Wait a little and try again.',
    'wrong-code': 'That code is wrong. Check the e-mail and try again.',
    'expired-code': 'That code has expired. Ask for a new one.',
    'too-many-attempts': 'Too many wrong codes. Ask for a new one.',
    'mail-failed':
      'We couldn’t send the e-mail. Check the address and try again.',
    'last-organizer':
      'A fund needs an organizer. Make someone else an organizer first, or archive the fund.',
    'fund-full': 'This fund is full. Start a new one to continue.',
    'too-many-funds':
      'You are in too many active funds. Leave or archive one first.',
  },
} as const;
