import {deriveUuid, toGuestId} from '@ledger/ids';
import type {DraftInput} from '../client/commitDrafts';

export const SAMPLE_MEMBERS = {
  amara: {email: 'amara@example.test', displayName: 'Amara Okafor'},
  ben: {email: 'ben@example.test', displayName: 'Ben Lindqvist'},
  carmen: {email: 'carmen@example.test', displayName: 'Carmen Ruiz'},
};

export type MemberKey = keyof typeof SAMPLE_MEMBERS;

export const SAMPLE_FUND = {
  name: 'Community garden',
  description:
    'Six raised beds, a water tank and a tool shed for the empty plot behind the library.',
  targetMinor: 2400_00,
  currency: 'EUR',
  nonce: deriveUuid('sample fund'),
};

export function getSampleClientId(seq: number): string {
  return deriveUuid('sample entry', seq);
}

/** The spending that `npm run dev:tamper` alters. */
export const TAMPER_TARGET = {seq: 8, amountMinor: 320_00};

type SampleEntry = [daysAgo: number, actor: MemberKey, draft: DraftInput];

interface Person {
  memberId: string;
  guestName?: string;
}

function createGuest(guestName: string): Person {
  return {
    memberId: toGuestId(deriveUuid('sample guest', guestName)),
    guestName,
  };
}

function createPledge(
  person: Person,
  amountMinor: number,
  memo?: string,
): DraftInput {
  return {type: 'pledge', ...person, amountMinor, memo};
}

function createContribution(
  person: Person | null,
  amountMinor: number,
  memo?: string,
): DraftInput {
  return {type: 'contribution', memberId: null, ...person, amountMinor, memo};
}

function createSpending(
  recipient: string,
  amountMinor: number,
  category: string,
  receiptNote: string,
): DraftInput {
  return {type: 'spending', recipient, amountMinor, category, receiptNote};
}

/** In seq order, starting at 1. Amara is the organizer. */
export function listSampleEntries(
  getUserId: (member: MemberKey) => string,
): SampleEntry[] {
  const amara = {memberId: getUserId('amara')};
  const ben = {memberId: getUserId('ben')};
  const carmen = {memberId: getUserId('carmen')};
  const dolores = createGuest('Dolores Vega');
  const emeka = createGuest('Emeka Obi');
  const farah = createGuest('Farah Haddad');

  return [
    [14, 'amara', createPledge(amara, 400_00)],
    [14, 'ben', createPledge(ben, 500_00, 'Half now, half after payday')],
    [13, 'carmen', createPledge(carmen, 350_00)],
    [13, 'amara', createPledge(dolores, 200_00)],
    [12, 'amara', createContribution(amara, 400_00)],
    [11, 'ben', createContribution(ben, 250_00, 'First half')],
    [10, 'amara', createPledge(emeka, 300_00)],
    [
      9,
      'amara',
      createSpending(
        'Northside Timber',
        TAMPER_TARGET.amountMinor,
        'Materials',
        'Receipt 2041: boards for six beds',
      ),
    ],
    [8, 'amara', createContribution(dolores, 200_00, 'Cash at the meeting')],
    [7, 'carmen', createContribution(carmen, 350_00)],
    [7, 'amara', createContribution(carmen, 350_00)],
    [
      6,
      'amara',
      {
        type: 'reversal',
        reversesSeq: 11,
        memo: 'Carmen had already recorded it',
      },
    ],
    [
      5,
      'amara',
      createSpending(
        'Green Acre Nursery',
        186_40,
        'Plants and soil',
        'Compost, 24 bags',
      ),
    ],
    [4, 'amara', createContribution(null, 142_50, 'Bake sale')],
    [
      3,
      'amara',
      createSpending('City Van Hire', 65_00, 'Transport', 'Half a day'),
    ],
    [2, 'amara', createContribution(emeka, 100_00)],
    [
      1,
      'amara',
      createSpending(
        'Hardware shop',
        48_75,
        'Materials',
        'Screws and corner brackets',
      ),
    ],
    [0, 'amara', createContribution(farah, 80_00, 'Towards the water tank')],
  ];
}
