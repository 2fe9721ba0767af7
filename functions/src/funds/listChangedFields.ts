import {isDeepStrictEqual} from 'node:util';
import type {Fund} from '@ledger/documents/funds';

export function listChangedFields(before: Fund, after: Fund): (keyof Fund)[] {
  const fields = Object.keys({...before, ...after}) as (keyof Fund)[];
  return fields.filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  );
}
