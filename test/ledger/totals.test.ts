import type {EntryContent} from '@ledger/documents/entries';
import {computeRunningBalances, computeTotals} from '@ledger/queries/totals';
import {buildChain} from './buildChain';

const createPledge = (memberId: string, amountMinor: number) => ({
  type: 'pledge' as const,
  memberId,
  amountMinor,
});
const createContribution = (memberId: string | null, amountMinor: number) => ({
  type: 'contribution' as const,
  memberId,
  amountMinor,
});
const createLink = (personId: string, targetId: string) => ({
  type: 'settings' as const,
  payload: {kind: 'link', personId, targetId},
});

function getTotalsOf(...contents: Partial<EntryContent>[]) {
  return computeTotals(buildChain(contents).entries, 1000);
}

test('the running balance is collected minus spent', () => {
  const {entries} = buildChain([
    createPledge('ben', 200),
    createContribution('ben', 150),
    {type: 'spending', amountMinor: 100},
    {type: 'reversal', amountMinor: 100, reversesSeq: 3},
  ]);

  expect(computeRunningBalances(entries)).toEqual([0, 150, 50, 150]);
});

test('overspending makes Remaining negative', () => {
  expect(getTotalsOf({type: 'spending', amountMinor: 30}).remaining).toBe(-30);
});

test('Still to raise stops at zero', () => {
  expect(getTotalsOf(createContribution(null, 1200)).stillToRaise).toBe(0);
});

describe('outstanding pledges', () => {
  test.each(['ana', null])(
    'are not settled by a contribution from %s',
    memberId => {
      expect(
        getTotalsOf(createPledge('ben', 200), createContribution(memberId, 500))
          .outstanding,
      ).toBe(200);
    },
  );

  test('return when the contribution is reversed', () => {
    const reversal = {
      type: 'reversal' as const,
      memberId: 'ben',
      amountMinor: 150,
      reversesSeq: 2,
    };

    expect(
      getTotalsOf(
        createPledge('ben', 200),
        createContribution('ben', 150),
        reversal,
      ).outstanding,
    ).toBe(200);
  });

  const splitGiver = [
    createPledge('guest-a', 200),
    createContribution('ben', 150),
  ];

  test('merge through a path of links', () => {
    expect(
      getTotalsOf(
        ...splitGiver,
        createLink('guest-a', 'guest-b'),
        createLink('guest-b', 'ben'),
      ).outstanding,
    ).toBe(50);
  });

  test('ignore a link that would close a cycle', () => {
    const links = [
      createLink('guest-a', 'guest-b'),
      createLink('guest-b', 'ben'),
      createLink('guest-b', 'guest-a'),
    ];

    expect(getTotalsOf(...splitGiver, ...links).outstanding).toBe(50);
  });

  test('separate again after an unlink', () => {
    const unlink = {
      type: 'settings' as const,
      payload: {kind: 'unlink', personId: 'guest-a'},
    };

    expect(
      getTotalsOf(...splitGiver, createLink('guest-a', 'ben'), unlink)
        .outstanding,
    ).toBe(200);
  });
});
