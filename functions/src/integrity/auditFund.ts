import {isDeepStrictEqual} from 'node:util';
import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import type {Entry} from '@ledger/documents/entries';
import {
  HEAD_FAULT,
  TERMS_FAULT,
  type Alarm,
  type Checkpoint,
  type Fault,
} from '@ledger/integrity/faults';
import {findForbiddenEntry} from '@ledger/integrity/forbiddenEntries';
import type {Fund} from '@ledger/documents/funds';
import {listOrganizerIds} from '@ledger/recording/roles';
import {verifyFund} from '@ledger/integrity/verify';
import {toMembership} from '@ledger/documents/snapshots';
import {
  getEntriesRef,
  getGuestsRef,
  getMembershipsRef,
} from '../firestore/references';
import {toSortedEntries} from '../firestore/toSortedEntries';
import type {Dependencies} from '../dependencies';
import {
  readFundConsistently,
  readFundContext,
  type FundContext,
} from '../funds/fundTransaction';
import {KeyedMutex} from '../common/KeyedMutex';
import {listAlarmCheckpoints} from './checkpoints';
import {doMembershipsMatchChain, isAnyPersonMissing} from './memberships';
import {isHeadSealed, type SealKeys} from './seal';

const MAX_ATTEMPT_COUNT = 5;

interface FundState {
  fund: Fund;
  entries: Entry[];
  memberships: DocumentSnapshot[];
  guestCount: number;
}

// An alarm makes every member call at once, and each audit holds the whole chain in memory.
const auditMutex = new KeyedMutex();

async function readFundState({
  transaction,
  fundRef,
  fund,
}: FundContext): Promise<FundState> {
  const [entries, memberships, guests] = await Promise.all([
    transaction.get(getEntriesRef(fundRef)),
    transaction.get(getMembershipsRef(fundRef)),
    transaction.get(getGuestsRef(fundRef).count()),
  ]);
  return {
    fund,
    entries: toSortedEntries(entries.docs),
    memberships: memberships.docs,
    guestCount: guests.data().count,
  };
}

function findFault(
  sealKeys: SealKeys,
  {fund, entries, memberships, guestCount}: FundState,
  checkpoints: readonly Checkpoint[],
): Fault | null {
  const organizerIds = listOrganizerIds(memberships.map(toMembership));
  const chainFault = verifyFund({fund, entries, checkpoints, organizerIds});
  if (chainFault) {
    return chainFault;
  }
  if (!isHeadSealed(sealKeys, fund)) {
    return HEAD_FAULT;
  }
  const isConsistent =
    doMembershipsMatchChain(fund, entries, memberships) &&
    !isAnyPersonMissing(fund, entries, memberships, guestCount) &&
    !findForbiddenEntry(fund.founding, entries);
  return isConsistent ? null : TERMS_FAULT;
}

/** Deterministic for an unchanged fund, so the audit that an alarm write triggers writes nothing. */
function computeAlarm(
  {sealKeys, getTime}: Dependencies,
  state: FundState,
  reportedCheckpoints: readonly Checkpoint[],
): Alarm | null {
  const checkpoints = listAlarmCheckpoints(
    sealKeys,
    state,
    reportedCheckpoints,
  );
  const fault = findFault(sealKeys, state, checkpoints);
  const raisedAt = state.fund.alarm?.raisedAt ?? getTime();
  return fault && {...fault, raisedAt, checkpoints};
}

/** Returns false, and writes nothing, if the fund is gone or its alarm is no longer that of `auditedFund`. */
function compareAndSetAlarm(
  firestore: Firestore,
  auditedFund: Fund,
  alarm: Alarm | null,
): Promise<boolean> {
  return firestore.runTransaction(async transaction => {
    const context = await readFundContext(
      firestore,
      transaction,
      auditedFund.id,
    );
    if (!context || !isDeepStrictEqual(context.fund.alarm, auditedFund.alarm)) {
      return false;
    }
    transaction.update(context.fundRef, {alarm});
    return true;
  });
}

/**
 * Verifies the whole fund, then raises, updates or clears its alarm.
 *
 * The read takes no locks, so commits continue. If the data changes between the
 * read and the write, the write triggers another audit, which corrects it.
 */
export function auditFund(
  dependencies: Dependencies,
  fundId: string,
  reportedCheckpoints: readonly Checkpoint[] = [],
): Promise<Alarm | null> {
  const {firestore} = dependencies;
  return auditMutex.runExclusive(fundId, async () => {
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
      const state = await readFundConsistently(
        firestore,
        fundId,
        readFundState,
      );
      if (!state) {
        return null;
      }
      const alarm = computeAlarm(dependencies, state, reportedCheckpoints);
      if (
        isDeepStrictEqual(alarm, state.fund.alarm) ||
        (await compareAndSetAlarm(firestore, state.fund, alarm))
      ) {
        return alarm;
      }
    }
    throw new Error(
      `The alarm of fund ${fundId} changed during each of ${MAX_ATTEMPT_COUNT} audits.`,
    );
  });
}
