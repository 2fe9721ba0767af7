const SLICE_DURATION_MS = 12;

/**
 * Returns a function for long computations to await between steps. It yields to
 * the event loop only when the current time slice is used up.
 */
export function createPause(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  };
}
