import {setTimeout as sleep} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Polls `readValue` until it returns `expected`. At the timeout, fails with the difference. */
export async function waitForValue(
  readValue: () => unknown,
  expected: unknown,
) {
  const deadline = Date.now() + TIMEOUT_MS;
  let value = await readValue();
  while (!isDeepStrictEqual(value, expected) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  expect(value).toEqual(expected);
}
