export const createFund = {
  title: 'New',
  subtitle: 'fund',
  submit: 'Create fund',
  fields: {
    name: 'Fund name',
    description: 'Description (optional)',
    descriptionPlaceholder: 'What is the money for?',
    currency: 'Currency',
    currencyHint: 'It can’t be changed once the fund is created.',
    currencySearch: 'Search by name or code',
    target: 'Target amount',
    parsedTarget: 'The target will be {{amount}}',
    deadline: 'Deadline',
  },
  secondFund: {
    title: 'Create a second fund?',
    message:
      'Your earlier try went through after all: “{{name}}” is in your funds. You can change its details in its settings.',
    confirm: 'Create another',
  },
  edit: {
    title: 'Edit',
    submit: 'Save changes',
    notice: 'Everyone in the fund will see this change in the trail.',
    saved: 'Changes saved',
    organizersOnly: 'Only an organizer can change these details.',
    archived: 'This fund is archived, so its details can’t be changed.',
  },
} as const;
