const ITEMS_PER_SLICE = 50;

/** As `items.map`, awaiting `pause` between slices so that the screen can draw. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  pause: () => Promise<void>,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % ITEMS_PER_SLICE === 0) {
      await pause();
    }
  }
  return results;
}
