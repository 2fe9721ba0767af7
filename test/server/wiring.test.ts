import type {DocumentReference} from 'firebase-admin/firestore';
import {REQUEST_SCHEMAS, type CallableName} from '@ledger/api';
import {DEVELOPMENT_PARAMETERS} from '../../dev/backend/settings';
import {createCallableClient} from '../../dev/client/createCallableClient';
import {callAuthApi, openSessionByMail} from '../../dev/client/sessions';
import {fetchMail} from '../../dev/inbox/mail';
import {signedOutClient, type Account} from '../support/accounts';
import {adminFirestore} from '../support/admin';
import {createUniqueAddress} from '../support/createUniqueAddress';
import {
  commitDrafts,
  createSharedFund,
  getEntryReference,
  getFundReference,
  readEntries,
} from '../support/funds';
import {ports} from '../support/ports';
import {waitForValue} from '../support/waitForValue';
import {seedAttempts} from './support/attempts';
import {createDraft, createFundRequest} from './support/funds';
import {countOutcomes, createArray, getOutcome} from './support/outcomes';

const SESSION_CALLABLES = (
  Object.keys(REQUEST_SCHEMAS) as CallableName[]
).filter(name => !name.endsWith('SignInCode'));

async function waitForField(
  ref: DocumentReference,
  field: string,
  expected: unknown,
) {
  await waitForValue(async () => (await ref.get()).get(field), expected);
}

describe('sessions', () => {
  test('a code sent by SMTP opens a session that callables accept', async () => {
    const session = await openSessionByMail(ports, createUniqueAddress());
    expect(
      await getOutcome(session.call('createFund', createFundRequest())),
    ).toBe('ok');
  });

  test('the mail goes from MAIL_FROM to the one address', async () => {
    const email = createUniqueAddress();
    await signedOutClient.call('requestSignInCode', {email});
    const [mail] = await fetchMail(ports, email);
    expect(mail?.to).toEqual([email]);
    expect(mail?.from.replaceAll('"', '')).toBe(
      DEVELOPMENT_PARAMETERS.MAIL_FROM,
    );
  });

  test('every other callable refuses a caller with no session', async () => {
    const calls = SESSION_CALLABLES.map(name =>
      signedOutClient.callUnchecked(name, {}),
    );
    expect(await countOutcomes(calls)).toEqual({unauthenticated: calls.length});
  });

  test('every other callable refuses a password session', async () => {
    const {idToken} = await callAuthApi<{idToken: string}>(ports, 'signUp', {
      email: createUniqueAddress(),
      password: 'registered-first',
      returnSecureToken: true,
    });
    const client = createCallableClient(ports, idToken);
    const calls = SESSION_CALLABLES.map(name => client.callUnchecked(name, {}));
    expect(await countOutcomes(calls)).toEqual({unauthenticated: calls.length});
  });
});

test('client-supplied forwarding headers do not change whose limit is counted', async () => {
  await seedAttempts('codesPerIpAddress', '203.0.113.7', 300, {
    firestore: adminFirestore,
    time: Date.now(),
  });
  // The emulator has no front end, so the test appends the peer's address itself.
  const requestCode = (claimedAddress: string, peerAddress: string) =>
    getOutcome(
      signedOutClient.callUnchecked(
        'requestSignInCode',
        {email: createUniqueAddress()},
        {
          'X-Forwarded-For': `${claimedAddress}, ${peerAddress}`,
          'X-Real-IP': claimedAddress,
          Forwarded: `for=${claimedAddress}`,
        },
      ),
    );
  expect(await requestCode('198.51.100.1', '203.0.113.7')).toBe(
    'resource-exhausted',
  );
  expect(await requestCode('203.0.113.7', '198.51.100.1')).toBe('ok');
});

describe('in a fund', () => {
  let organizer: Account;
  let member: Account;
  let fundId: string;
  let fundRef: DocumentReference;
  let membershipRef: DocumentReference;

  beforeEach(async () => {
    ({fundId, organizer, member} = await createSharedFund());
    fundRef = getFundReference(fundId);
    membershipRef = fundRef.collection('memberships').doc(member.userId);
  });

  test('parallel requests commit a draft once', async () => {
    const draft = createDraft();
    await Promise.all(
      createArray(2, () => commitDrafts(organizer, fundId, [draft])),
    );
    expect(await readEntries(fundId)).toHaveLength(1);
  });

  test('two organizers in separate processes cannot both give up the role', async () => {
    await organizer.call('promoteMember', {fundId, userId: member.userId});
    expect(
      await countOutcomes([
        organizer.call('leaveFund', {fundId}),
        member.call('stepDown', {fundId}),
      ]),
    ).toEqual({ok: 1, 'last-organizer': 1});
  });

  test('onEntryUpdated raises the alarm and clears it after a restore', async () => {
    const [entry] = await commitDrafts(organizer, fundId, [createDraft()]);
    await getEntryReference(entry!).update({amountMinor: 1});
    await waitForField(fundRef, 'alarm.kind', 'content');
    await getEntryReference(entry!).set(entry!);
    await waitForField(fundRef, 'alarm', null);
  });

  test('onEntryDeleted raises the alarm', async () => {
    const [entry] = await commitDrafts(organizer, fundId, [createDraft()]);
    await getEntryReference(entry!).delete();
    await waitForField(fundRef, 'alarm.kind', 'headMismatch');
  });

  test('onFundWritten raises the alarm', async () => {
    await fundRef.update({targetMinor: 1});
    await waitForField(fundRef, 'alarm.kind', 'content');
  });

  test('onMembershipWritten raises the alarm', async () => {
    await membershipRef.delete();
    await waitForField(fundRef, 'alarm.kind', 'content');
  });

  test('onUserUpdated copies the display name', async () => {
    await adminFirestore
      .doc(`users/${member.userId}`)
      .update({displayName: 'Benito'});
    await waitForField(membershipRef, 'displayName', 'Benito');
  });
});
