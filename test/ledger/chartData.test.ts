import {addDays} from 'date-fns/addDays';
import {toCalendarDate} from '@ledger/calendar';
import {
  computeChartData,
  getCollectedHistory,
  getProgressShares,
} from '@ledger/queries/chartData';
import type {Entry} from '@ledger/documents/entries';
import {computeTotals} from '@ledger/queries/totals';
import {buildChain, START_TIME} from './buildChain';

const createPayment = (amountMinor: number, paidOn: string) => ({
  amountMinor,
  payload: {paidOn},
});

async function computeHistory(entries: Entry[], minEndDate = '2027-01-01') {
  const {collectedByDate} = await computeChartData(entries, async () => {});
  return getCollectedHistory(collectedByDate, minEndDate);
}

describe('collected history', () => {
  test('is null without contributions', async () => {
    const {entries} = buildChain([{type: 'pledge', amountMinor: 10}]);
    expect(await computeHistory(entries)).toBeNull();
  });

  test('rises from zero for a single contribution', async () => {
    const {entries} = buildChain([{amountMinor: 40}]);
    expect(await computeHistory(entries)).toMatchObject({
      endDate: toCalendarDate(START_TIME),
      samples: [0, 40],
    });
  });

  test('follows the date of payment, not the order of recording', async () => {
    const {entries} = buildChain([
      createPayment(5, '2027-01-03'),
      createPayment(10, '2027-01-01'),
    ]);
    expect((await computeHistory(entries))?.samples).toEqual([0, 10, 10, 15]);
  });

  test('extends to minEndDate', async () => {
    const {entries} = buildChain([createPayment(10, '2027-01-01')]);
    expect((await computeHistory(entries, '2027-01-03'))?.samples).toEqual([
      0, 10, 10, 10,
    ]);
  });

  test('omits a reversed contribution', async () => {
    const {entries} = buildChain([
      createPayment(1200, '2027-01-01'),
      {type: 'reversal', reversesSeq: 1, amountMinor: 1200},
      createPayment(120, '2027-01-01'),
    ]);
    expect((await computeHistory(entries))?.samples).toEqual([0, 120]);
  });

  test('omits an entry whose timestamps are beyond the calendar', async () => {
    const [entry] = buildChain([{amountMinor: 40}]).entries;
    const tampered = {...entry!, createdAt: 8.64e15, committedAt: 8.64e15};
    expect((await computeHistory([entry!, tampered]))?.samples).toEqual([
      0, 40,
    ]);
  });

  test('reduces 10,000 entries over three years to 49 samples that end at the total', async () => {
    const [template] = buildChain([{amountMinor: 3}]).entries;
    const entries = Array.from({length: 10_000}, (_, index) => ({
      ...template!,
      seq: index + 1,
      createdAt: addDays(START_TIME, -(index % 1100)).getTime(),
    }));

    const {samples} = (await computeHistory(entries))!;

    expect([samples.length, samples[0], samples.at(-1)]).toEqual([
      49, 0, 30_000,
    ]);
  });
});

test.each([
  ['within the target', 60, 20, {remaining: 40, spent: 20, stillToRaise: 40}],
  ['over the target', 150, 20, {remaining: 130, spent: 20, stillToRaise: 0}],
  ['overspent', 60, 90, {remaining: 0, spent: 60, stillToRaise: 40}],
])('progress shares of a fund %s', (_state, collected, spent, expected) => {
  const {entries} = buildChain([
    {amountMinor: collected},
    {type: 'spending', amountMinor: spent},
  ]);
  expect(getProgressShares(computeTotals(entries, 100))).toEqual(expected);
});
