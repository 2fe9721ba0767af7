/** Resolves to `ok`, or to the reason of a refusal. Other errors are rethrown. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    error => error.details?.reason ?? Promise.reject(error),
  );
}

export async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function createArray<Item>(
  length: number,
  createItem: (index: number) => Item,
) {
  return Array.from({length}, (_, index) => createItem(index));
}
