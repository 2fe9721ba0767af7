export const join = {
  title: 'Join',
  subtitle: 'a fund',
  codeHint: 'Ask someone in the fund for its six-digit code.',
  find: 'Find fund',
  notice:
    'Everyone in the fund will see your name and what you record, but never your e-mail address.',
  refusals: {
    'not-found': {
      title: 'Code not found',
      message: 'Check the digits, or ask for the fund’s current code.',
    },
    'already-member': {
      title: 'Already a member',
      message: 'You’ll find this fund in your list.',
    },
    archived: {
      title: 'Fund archived',
      message:
        'It is closed to new members. Ask its organizer for a statement.',
    },
  },
} as const;
