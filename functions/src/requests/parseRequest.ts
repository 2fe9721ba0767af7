import * as v from 'valibot';
import {
  REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
} from '@ledger/api';
import {createRefusal} from './refusals';

export function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const result = v.safeParse(REQUEST_SCHEMAS[name], data, {abortEarly: true});
  if (!result.success) {
    throw createRefusal('invalid');
  }
  return result.output;
}
