import {addDays} from 'date-fns/addDays';
import {toCalendarDate} from '@ledger/calendar';
import {COLLECTIONS} from '@ledger/documents/collections';
import type {Entry} from '@ledger/documents/entries';
import type {Terms} from '@ledger/documents/funds';
import {createUuid} from '@ledger/ids';
import {commitDrafts} from '../../dev/client/commitDrafts';
import {createAccount, type Account} from './accounts';
import {adminFirestore} from './admin';

export {commitDrafts};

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

/** An empty fund that Ana organizes and Ben has joined. */
export async function createSharedFund(terms: Partial<Terms> = {}) {
  const [organizer, member] = await Promise.all([
    createAccount('Ana'),
    createAccount('Ben'),
  ]);
  const fund = await createFund(organizer, {members: [member], ...terms});
  return {...fund, organizer, member};
}

/** A shared fund in which Ben pledged 200 and gave 150, and Ana spent 100. */
export async function createFundWithEntries() {
  const fund = await createSharedFund();
  const {fundId, organizer, member} = fund;
  const memberEntries = await commitDrafts(member, fundId, [
    {type: 'pledge', memberId: member.userId, amountMinor: 200_00},
    {type: 'contribution', memberId: member.userId, amountMinor: 150_00},
  ]);
  const organizerEntries = await commitDrafts(organizer, fundId, [
    {type: 'spending', recipient: 'Hardware shop', amountMinor: 100_00},
  ]);
  return {...fund, entries: [...memberEntries, ...organizerEntries]};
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
