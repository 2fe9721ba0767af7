import {mapInSlices} from '@ledger/mapInSlices';

const ITEMS = Array.from({length: 120}, (_, index) => `item ${index}`);

test('returns what Array.map returns', async () => {
  const appendIndex = (item: string, index: number) => `${item}:${index}`;

  expect(await mapInSlices(ITEMS, jest.fn(), appendIndex)).toEqual(
    ITEMS.map(appendIndex),
  );
});

test('awaits pause after every 50 items', async () => {
  const transform = jest.fn();
  const mappedCounts: number[] = [];
  async function recordMappedCount() {
    await Promise.resolve();
    mappedCounts.push(transform.mock.calls.length);
  }

  await mapInSlices(ITEMS, recordMappedCount, transform);

  expect(mappedCounts).toEqual([50, 100]);
});
