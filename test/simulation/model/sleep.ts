/** Uses the global `setTimeout`, which fake timers replace. */
export function sleep(durationMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, durationMs));
}
