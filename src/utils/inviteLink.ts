import {normalizeCode} from '@ledger/text';

export function createInviteLink(inviteCode: string): string {
  return `tallypot://join/${inviteCode}`;
}

/** Returns the digits of an invite link, or null for any other URL. */
export function parseInviteLink(url: string): string | null {
  const segment = /^tallypot:\/\/join\/([^/?#]*)/i.exec(url.trim())?.[1];
  return segment === undefined
    ? null
    : normalizeCode(segment.replaceAll('%20', ''));
}
