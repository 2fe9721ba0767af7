import type {CallableRequest} from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';
import {createRefusal} from './refusals';

const IPV6_PREFIX_GROUP_COUNT = 4;

export interface Caller {
  /** Null unless the session was opened with a mailed code. */
  userId: string | null;
  /** An IPv4 address or an IPv6 /64 prefix. */
  ipAddress: string;
}

/**
 * Google's front end appends the address of its peer to X-Forwarded-For. Every
 * earlier element is supplied by the client.
 */
export function parseForwardedFor(header: string = ''): string {
  const lastElement = header.slice(header.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(lastElement)) {
    return 'unknown';
  }
  const address = ipaddr.process(lastElement);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  // One subscriber controls a whole /64.
  const groups = address.toNormalizedString().split(':');
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

export function getCaller({
  auth,
  rawRequest,
}: CallableRequest<unknown>): Caller {
  return {
    // Only confirmSignInCode issues custom tokens.
    userId:
      auth?.token.firebase?.sign_in_provider === 'custom' ? auth.uid : null,
    ipAddress: parseForwardedFor(rawRequest.get('x-forwarded-for')),
  };
}

export function requireUserId({userId}: Caller): string {
  if (userId === null) {
    throw createRefusal('unauthenticated');
  }
  return userId;
}
