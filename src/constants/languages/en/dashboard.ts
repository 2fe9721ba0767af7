export const dashboard = {
  archived: 'Archived',
  archivedNotice:
    'This fund is archived. You can read and export its record, but not add to it.',
  deadlineDate: 'Was due {{date}}',
  unverified: 'These totals are unverified',
  unverifiedTotal: 'Unverified',
  overspent: 'Overspent',
  failedDrafts_one: '{{count}} entry couldn’t be recorded.',
  failedDrafts_other: '{{count}} entries couldn’t be recorded.',
  reviewFailedDrafts: 'See why',
  collectedCaption: 'collected',
  progress: '{{percent}} of the target collected',
  progressLabel: 'Progress towards the target',
  aboveTarget: '{{amount}} above the target',
  targetReached: 'Target reached',
  add: {
    pledge: 'Add pledge',
    contribution: 'Add contribution',
    spending: 'Add spending',
  },
  totals: {
    collected: 'Collected',
    remaining: 'Remaining',
    target: 'Target',
    spent: 'Spent',
    pledged: 'Pledged',
    outstanding: 'Outstanding pledges',
    stillToRaise: 'Still to raise',
  },
  includingPending: '{{amount}} incl. pending',
  loadingCharts: 'Drawing the charts…',
  history: {
    title: 'Collected over time',
    target: 'Target {{amount}}',
    empty: 'Nothing collected yet. The first contribution starts this chart.',
    summary:
      '{{collected}} of {{target}} collected between {{firstDate}} and {{lastDate}}.',
    singleDateSummary:
      '{{collected}} of {{target}} collected on {{firstDate}}.',
  },
  categories: {
    title: 'Spending by category',
    empty: 'Nothing spent yet. Spending will be shown here by category.',
    summary:
      '{{spent}} spent. The largest share is {{category}}, at {{percent}}.',
    uncategorized: 'No category',
    more: '{{count}} more categories',
  },
  about: 'About this fund',
} as const;
