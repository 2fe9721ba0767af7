export const integrity = {
  title: 'Integrity',
  subtitle: 'report',
  verified: 'Nothing was changed or removed since it was recorded.',
  awaitingCheck:
    'This phone found nothing wrong, and is waiting for the server to finish the check.',
  pendingDrafts_one:
    '{{count}} entry on this phone is waiting to sync. The rest of the record is verified.',
  pendingDrafts_other:
    '{{count}} entries on this phone are waiting to sync. The rest of the record is verified.',
  causes: {
    changed: 'Entry #{{seq}} was changed after it was recorded.',
    unlinked: 'Entry #{{seq}} no longer follows from the entry before it.',
    deleted: 'Entry #{{seq}} is missing from the record.',
    repeated: 'More than one entry has the number #{{seq}}.',
    pastHead:
      'Entry #{{seq}} comes after the point where the record says it ends.',
    rewritten: 'The record was rewritten at or before entry #{{seq}}.',
    terms:
      'The fund’s terms, status or people were changed without an entry in the trail.',
    forbidden:
      'Entry #{{seq}} wasn’t allowed. The fund was changed outside Tallypot to let it in.',
    unsealed: 'The record was added to or rewritten outside Tallypot.',
    unconfirmed:
      'Entry #{{seq}}, as this phone saw it, is no longer in the record. The server can’t confirm that it was genuine.',
    vanished: 'This fund has disappeared from the server.',
  },
  firstFailingEntry: 'First failing entry',
  kind: 'Kind',
  kinds: {
    gap: 'Gap',
    link: 'Bad link',
    content: 'Content mismatch',
    headMismatch: 'Missing',
  },
  latestEntry: 'Latest entry',
  fingerprint: 'Fingerprint',
  lastChecked: 'Last checked',
  headings: {
    changed: 'What changed in {{entry}}',
    deleted: 'Deleted, as this phone saw it: {{entry}}',
    added: 'Added since the record was last verified: {{entry}}',
    noOriginal: 'As it reads now: {{entry}}',
    forbidden: 'Not allowed: {{entry}}',
    newest: 'The newest entry: {{entry}}',
    terms: 'What changed in the fund',
    founding: 'What changed in the terms the fund began with',
    organizers: 'What changed in the roles',
    head: 'What changed at the end of the record',
  },
  expected: {device: 'This phone saw', chain: 'The trail says'},
  current: 'It now says',
  emptyValue: '(empty)',
  organizers: 'Organizers',
  fundStatus: {active: 'Active', archived: 'Archived'},
  truncated:
    'These are the first {{shownCount}} of {{totalCount}} differences.',
  unknownEntry:
    'Tallypot can’t tell which entries are genuine. Starting from the newest, check each one with the person who recorded it.',
  noOriginal:
    'This phone has no earlier copy of what changed. Ask someone who had the fund on their phone before to share their evidence.',
  aboutVerified: 'What Verified means',
  nextSteps: 'What the group can do',
  advice: {
    meaning:
      'Verified means the record is unaltered. It doesn’t prove that the money arrived or was spent as recorded.',
    fingerprint:
      'Two phones that show the same fingerprint hold the same entries. It changes with every new entry.',
    review:
      'Everyone in the fund sees this warning. Go over what changed together before trusting the totals.',
    notShared:
      'Other members may not see this warning. Share the evidence and check it with the people it names.',
    pauseRecording:
      'If you can, record nothing until this is fixed. A new entry can make the warning permanent.',
    restore:
      'Ask whoever runs your Tallypot server to undo the change without losing any genuine entry, then re-check. If the warning stays, export the record and start a new fund.',
    unsealed:
      'Ask whoever runs your Tallypot server to undo the change. Even then, a phone that received a false entry before the warning keeps the warning. If it stays, export the record and start a new fund.',
    unconfirmed:
      'This phone remembers what it saw, so removing a false entry doesn’t clear the warning here. The group can keep using the fund, or export the record and start a new one.',
    forbidden:
      'Tallypot never takes an entry out of the record, so expect this warning to stay. Export the record and start a new fund.',
    forked:
      'Other entries took the place of deleted ones. If any of them is genuine, a restore can’t clear this warning. Export the record and start a new fund.',
    vanished:
      'This phone keeps its own copy. Export it now, so that the group has the record.',
  },
  exportRecord: 'Export the record',
  startNewFund: 'Start a new fund',
  forget: {
    action: 'Remove from this phone',
    title: 'Remove {{name}} from this phone?',
    message:
      'This may be the last copy of the record, and it can’t be brought back. Export it first.',
    confirm: 'Remove',
  },
  shareEvidence: 'Share evidence',
  evidence: {
    title: 'Tallypot integrity report for {{name}}',
    device: 'This phone saw {{expected}}; it now says {{current}}',
    chain: 'The trail says {{expected}}; it now says {{current}}',
  },
  recheck: 'Re-check',
  recheckState: {
    offline: 'You need a connection to re-check.',
    running: 'Downloading and checking every entry…',
    failed:
      'The check couldn’t finish. Tallypot will keep trying, or you can re-check now.',
    finished: 'Re-check finished.',
  },
} as const;
