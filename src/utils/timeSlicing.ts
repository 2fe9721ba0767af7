const SLICE_DURATION_MS = 12;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a function for long computations to await between steps. It yields to
 * the event loop only when the current time slice is used up.
 */
export function createPause(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  };
}

/** Lets a busy state be drawn before synchronous work blocks the thread. */
export function waitForPaint(): Promise<void> {
  // The first callback runs before the next frame is drawn, the second after it.
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}
