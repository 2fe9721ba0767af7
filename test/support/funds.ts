import {addDays} from 'date-fns/addDays';
import {toCalendarDate} from '@ledger/calendar';
import {COLLECTIONS} from '@ledger/collections';
import type {Entry} from '@ledger/entries';
import type {Terms} from '@ledger/funds';
import {createUuid} from '@ledger/ids';
import type {Account} from './accounts';
import {adminFirestore} from './admin';

export {commitDrafts} from '../../dev/client/commitDrafts';

/** Defaults to "Roof repair", 1,500.00 EUR, due in 30 days. `members` join it. */
export async function createFund(
  organizer: Account,
  {members = [], ...terms}: Partial<Terms> & {members?: Account[]} = {},
) {
  const fund = await organizer.call('createFund', {
    name: 'Roof repair',
    description: '',
    targetMinor: 1500_00,
    currency: 'EUR',
    deadline: toCalendarDate(addDays(Date.now(), 30)),
    nonce: createUuid(),
    ...terms,
  });
  for (const member of members) {
    await member.call('joinFund', {code: fund.inviteCode, step: 'confirm'});
  }
  return fund;
}

export function getFundReference(fundId: string) {
  return adminFirestore.collection(COLLECTIONS.funds).doc(fundId);
}

export function getEntryReference({fundId, clientId}: Entry) {
  return getFundReference(fundId).collection(COLLECTIONS.entries).doc(clientId);
}

/** Reads the stored entries in seq order. */
export async function readEntries(fundId: string) {
  const {docs} = await getFundReference(fundId)
    .collection(COLLECTIONS.entries)
    .orderBy('seq')
    .get();
  return docs.map(document => document.data() as Entry);
}
