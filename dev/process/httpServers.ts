import {setTimeout as sleep} from 'node:timers/promises';
import {getLoopbackUrl} from '../ports';

const POLL_INTERVAL_MS = 100;

export function isHttpServerUp(port: number): Promise<boolean> {
  return fetch(getLoopbackUrl(port), {method: 'HEAD'}).then(
    () => true,
    () => false,
  );
}

export async function waitForHttpServer(port: number): Promise<void> {
  while (!(await isHttpServerUp(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}
