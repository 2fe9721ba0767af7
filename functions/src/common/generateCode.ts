import {randomInt} from 'node:crypto';
import {CODE_LENGTH} from '@ledger/fields';

/** Returns six random digits, never 000000. */
export function generateCode(): string {
  return String(randomInt(1, 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
