import {startTransition, useEffect, useState} from 'react';

const TRANSITION_DURATION_MS = 350;

/** False while a screen opens, so that work it does not show yet can wait. */
export function useIsAfterTransition(): boolean {
  const [isAfterTransition, setIsAfterTransition] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsAfterTransition(true)),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isAfterTransition;
}
