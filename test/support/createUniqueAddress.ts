import {randomUUID} from 'node:crypto';

export function createUniqueAddress() {
  return `user-${randomUUID().slice(0, 13)}@example.test`;
}
