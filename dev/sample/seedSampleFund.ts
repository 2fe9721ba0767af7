import {addDays} from 'date-fns/addDays';
import {sub} from 'date-fns/sub';
import {toCalendarDate} from '@ledger/calendar';
import {COLLECTIONS} from '@ledger/documents/collections';
import {clearRateLimits} from '../backend/clearRateLimits';
import {connectAdmin} from '../backend/connectAdmin';
import {commitDrafts} from '../client/commitDrafts';
import {openSessionByMail, type Session} from '../client/sessions';
import type {Ports} from '../ports';
import {
  getSampleClientId,
  listSampleEntries,
  SAMPLE_FUND,
  SAMPLE_MEMBERS,
  type MemberKey,
} from './sampleFund';

const DAYS_TO_DEADLINE = 24;
const MINUTES_BETWEEN_ENTRIES = 17;

async function commitSampleEntries(
  fundId: string,
  sessions: Record<MemberKey, Session>,
): Promise<void> {
  const entries = listSampleEntries(member => sessions[member].userId);
  for (const [index, [daysAgo, actor, draft]] of entries.entries()) {
    const seq = index + 1;
    const createdAt = sub(Date.now(), {
      days: daysAgo,
      minutes: (entries.length - seq) * MINUTES_BETWEEN_ENTRIES,
    }).getTime();
    await commitDrafts(sessions[actor], fundId, [
      {...draft, clientId: getSampleClientId(seq), createdAt},
    ]);
  }
}

/** Creates the sample members and their fund through the real callables. */
export async function seedSampleFund(ports: Ports): Promise<void> {
  const {adminFirestore} = connectAdmin(ports);

  async function signUpMember(member: MemberKey): Promise<Session> {
    const {email, displayName} = SAMPLE_MEMBERS[member];
    const session = await openSessionByMail(ports, email);
    await adminFirestore
      .collection(COLLECTIONS.users)
      .doc(session.userId)
      .update({displayName});
    return session;
  }

  const amara = await signUpMember('amara');
  const ben = await signUpMember('ben');
  const carmen = await signUpMember('carmen');

  const {fundId, inviteCode} = await amara.call('createFund', {
    ...SAMPLE_FUND,
    deadline: toCalendarDate(addDays(Date.now(), DAYS_TO_DEADLINE)),
  });
  await ben.call('joinFund', {code: inviteCode, step: 'confirm'});
  await carmen.call('joinFund', {code: inviteCode, step: 'confirm'});
  await commitSampleEntries(fundId, {amara, ben, carmen});

  // Otherwise the resend delay would refuse the developer's first sign-in.
  await clearRateLimits(adminFirestore);
}
