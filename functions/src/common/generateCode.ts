import {randomInt} from 'node:crypto';

/** Returns six random digits, never 000000. */
export function generateCode(): string {
  return String(randomInt(1, 1_000_000)).padStart(6, '0');
}
