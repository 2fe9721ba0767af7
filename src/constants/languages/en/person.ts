export const person = {
  record: 'Record for this person',
  recordOwn: 'Record for yourself',
  formerNames_one: 'Former name',
  formerNames_other: 'Former names',
  linkedName: 'Linked name, counted in these totals',
  linkedTo: 'Linked to {{name}}. These entries count in their totals.',
  balanceHint: 'Below each amount is the whole fund’s balance.',
  emptyTitle: 'No entries yet',
  emptyMessage: 'Pledges and contributions from {{name}} will appear here.',
  reminder: {
    title: 'Send a reminder',
    hint: 'A private message about the {{amount}} still open',
    message:
      'Hi {{name}}, thank you for pledging {{pledged}} to “{{fundName}}”. Just a friendly reminder that {{outstanding}} is still open.',
    deadline: 'We hope to have everything in by {{date}}.',
    closing: 'If you’ve already given it, please let me know. Thank you!',
  },
  promote: {
    title: 'Make organizer',
    hint: 'They can then manage the fund',
    question: 'Make {{name}} an organizer?',
    message:
      'They will be able to record for anyone, reverse entries, change the terms, archive the fund and remove members, you included.',
    confirm: 'Make organizer',
    success: '{{name}} is now an organizer',
  },
  remove: {
    title: 'Remove from fund',
    hint: 'Their entries stay in the record',
    question: 'Remove {{name}}?',
    message:
      'They lose access to this fund; their entries and totals stay. The invite code changes, so the old one stops working for everyone.',
    confirm: 'Remove',
    success: '{{name}} was removed. The invite code has changed.',
  },
  rename: {
    title: 'Rename',
    hint: 'The former name stays visible',
    field: 'Name',
  },
  link: {
    title: 'Link to a member or duplicate',
    hint: 'If they joined later or are listed twice',
    pickerTitle: 'Who is {{name}}?',
    question: 'Link {{name}} to {{targetName}}?',
    message:
      'Their totals are added together under {{targetName}}. No entry changes, and you can unlink them later.',
    confirm: 'Link',
  },
  unlink: {
    title: 'Unlink',
    hint: 'Count this name separately again',
    question: 'Unlink {{name}}?',
    message: '{{name}} gets separate totals again. No entry changes.',
    confirm: 'Unlink',
    success: '{{name}} has separate totals again',
  },
} as const;
