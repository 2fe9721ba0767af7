import {randomUUID} from 'node:crypto';
import {fetchMail, fetchSignInCode} from '../../dev/inbox/mail';
import {ports} from './ports';

export function createUniqueAddress() {
  return `user-${randomUUID().slice(0, 13)}@example.test`;
}

/** Returns the mail sent to `address`, newest first. */
export function readMail(address: string) {
  return fetchMail(ports, address);
}

/** The mail is in the inbox by the time the callable that sends it replies. */
export function readSignInCode(address: string) {
  return fetchSignInCode(ports, address);
}
