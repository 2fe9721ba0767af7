import {useMemo, useState} from 'react';

interface ListTail<Item> {
  tail: readonly Item[];
  /** Extends the tail to the whole list. */
  extendTail: () => void;
}

/** The last `minCount` items, and any that are appended later. */
export function useListTail<Item>(
  items: readonly Item[],
  minCount: number,
): ListTail<Item> {
  const maxStartIndex = Math.max(0, items.length - minCount);
  const [requestedStartIndex, setRequestedStartIndex] = useState(maxStartIndex);
  const startIndex = Math.min(requestedStartIndex, maxStartIndex);
  const tail = useMemo(() => items.slice(startIndex), [items, startIndex]);
  return {tail, extendTail: () => setRequestedStartIndex(0)};
}
