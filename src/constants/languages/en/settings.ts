export const settings = {
  title: 'Fund',
  subtitle: 'settings',
  needsConnection: 'Needs a connection',
  waitingForDrafts_one: 'Available once your pending entry has synced',
  waitingForDrafts_other:
    'Available once your {{count}} pending entries have synced',
  lastOrganizer:
    'You’re the only organizer. Make another member an organizer first.',
  terms: {
    heading: 'Terms',
    noDescription: 'None',
    pending: 'Pending: {{value}}',
    edit: 'Change deadline or terms',
    editHint: 'Everyone sees the change in the trail',
  },
  record: {
    heading: 'People and record',
    invite: 'Invite people',
    inviteHint: 'Share the six-digit code',
    integrity: 'Integrity report',
    integrityHint: 'Check that nothing was altered',
    export: 'Share or export',
    exportHint: 'An update, a statement or a spreadsheet',
    import: 'Import',
    importHint: 'From a spreadsheet or a chat list',
  },
  roleHeading: {organizer: 'You’re an organizer', member: 'You’re a member'},
  stepDown: {
    title: 'Step down as organizer',
    hint: 'Stay in the fund as a member',
    question: 'Step down as organizer?',
    message:
      'You will record only your own pledges and contributions. Only another organizer can give you the role back.',
    confirm: 'Step down',
    success: 'You’re now a member of {{name}}',
  },
  leave: {
    title: 'Leave fund',
    hint: 'Your entries stay in the record',
    question: 'Leave {{name}}?',
    message:
      'You will no longer see this fund. Your entries stay in its record, and you need a current invite code to come back.',
    unsentWarning_one:
      '{{count}} entry on this phone hasn’t synced. If you leave now, it won’t be recorded.',
    unsentWarning_other:
      '{{count}} entries on this phone haven’t synced. If you leave now, they won’t be recorded.',
    confirm: 'Leave',
    success: 'You left {{name}}',
  },
  archive: {
    title: 'Archive fund',
    hint: 'Makes it read-only for everyone',
    question: 'Archive {{name}}?',
    message:
      'This can’t be undone. Everyone can still read and export the record, but nobody can add to it or join. Entries still waiting on other members’ phones won’t be recorded.',
    confirm: 'Archive',
    success: '{{name}} is archived',
  },
} as const;
