export const entryForm = {
  title: 'New',
  subtitle: 'entry',
  fields: {
    type: 'Type of entry',
    amount: 'Amount in {{currency}}',
    person: 'On behalf of',
    recipient: 'Recipient',
    memo: 'Memo',
    category: 'Category',
    receiptNote: 'Receipt note',
    paidOn: 'Date of payment',
    pledgedOn: 'Date of pledge',
  },
  showOptionalFields: {
    pledge: 'Add a date',
    contribution: 'Add a date of payment',
    spending: 'Add a category, receipt note or date',
  },
  amountHint: 'Only a record: no money is moved.',
  amountPreview: 'Will be recorded as {{amount}}',
  fillPledge: 'Fill in {{name}}’s open pledge: {{amount}}',
  fillOwnPledge: 'Fill in your open pledge: {{amount}}',
  useCategory: 'Use {{category}}',
  person: {
    placeholder: 'Choose a person',
    search: 'Search or add a name',
    you: 'You',
    linked: 'Recorded as {{name}}',
    openPledge: 'Open pledge: {{amount}}',
    nobodyHint: 'Counts as collected, and settles no one’s pledge.',
    newGuestHint: 'Will be added as a person without the app.',
    limitReached:
      'This fund has its limit of {{limit}} people. Choose someone already in it.',
  },
  visibilityNote:
    'Everyone in {{name}} will see this. It can be reversed, never edited.',
  record: 'Record',
  recordAmount: 'Record {{amount}}',
  saveAndAddAnother: 'Save and add another',
  saved: 'Saved: {{summary}}',
  summary: {
    pledge: '{{amount}} pledged by {{name}}',
    contribution: '{{amount}} from {{name}}',
    nobody: '{{amount}} from nobody in particular',
    spending: '{{amount}} paid to {{name}}',
  },
  duplicate: {
    title: 'Already recorded?',
    message: 'There is already an entry like this for {{date}}: {{summary}}.',
    confirm: 'Record again',
  },
  overspend: {
    title: 'Spend more than remains?',
    message:
      'Remaining, incl. pending:\n{{before}}\n\nAfter this entry:\n{{after}}',
    confirm: 'Record anyway',
  },
  correction: {
    title: 'Correct',
    subtitle: 'entry #{{seq}}',
    explanation:
      'Change what was wrong. Saving reverses #{{seq}} and records this in its place.',
    save: 'Save correction',
    missingTitle: 'This entry can’t be corrected',
    missingMessage:
      'Go back to the trail and choose a pledge, contribution or spending.',
  },
  refusal: {
    archived: 'This fund has been archived, so nothing more can be recorded.',
    role: 'You’re no longer an organizer. You can only record your own pledges and contributions.',
    'already-reversed':
      'This entry has already been reversed or corrected. Check the trail.',
    'fund-full':
      'This fund is full, so this can’t be recorded. Start a new fund to continue.',
  },
} as const;
