export const members = {
  title: 'Members',
  subtitle: 'and their totals',
  aloneMessage:
    'Only you so far. Invite the others, or record for people without the app.',
  search: 'Search people',
  noMatchesTitle: 'Nobody found',
  order: {label: 'Sort by', name: 'By name', outstanding: 'Who still owes'},
  groups: {
    everyone_one: '{{number}} person',
    everyone_other: '{{number}} people',
    owing_one: '{{number}} person still owes',
    owing_other: '{{number}} people still owe',
    settled_one: '{{number}} person owes nothing',
    settled_other: '{{number}} people owe nothing',
  },
  kinds: {
    organizer: 'Organizer',
    member: 'Member',
    guest: 'Without the app',
    removed: 'No longer in the fund',
  },
  ownName: '{{name}} (you)',
  linkedNames: 'Also {{names}}',
  nobody: 'Nobody in particular',
  nobodyHint: 'A sale, an anonymous gift, an opening balance',
  totals: {
    pledged: 'Pledged',
    collected: 'Collected',
    outstanding: 'Outstanding',
  },
  amounts: {
    pledged: 'Pledged {{amount}}',
    collected: 'Collected {{amount}}',
    outstanding: 'Owes {{amount}}',
  },
  amountWithPending: '{{amount}}\nincl. pending',
  amountsWithPending: 'Incl. pending: {{amounts}}',
} as const;
