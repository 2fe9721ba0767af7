import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {
  selectFundDrafts,
  selectOrphanedDrafts,
} from '@store/drafts/draftSelectors';
import {selectFundState, selectReplica} from '@store/funds/fundSelectors';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';
import type {FundDocuments} from '../model/MemoryServer';
import type {SimulatedDevice} from '../model/SimulatedDevice';
import {findCommittedEntry} from './invariants';
import type {Simulation} from './Simulation';

function checkFundsMatchServer(
  {server}: Simulation,
  {state, auth}: SimulatedDevice,
) {
  for (const fundId of server.listFundIds()) {
    if (!server.isActiveMember(fundId, auth.userId)) {
      assert(
        !selectFundState(state, fundId),
        `Fund ${fundId} is shown to a non-member`,
      );
      continue;
    }
    const status = selectIntegrityStatus(state, fundId);
    assert.equal(status, 'verified', `Fund ${fundId} ended ${status}`);
    const replica = selectReplica(state, fundId);
    const {fund, entries, memberships, guests} = server.getDocuments(fundId);
    assert(
      isDeepStrictEqual(
        [replica?.fund, replica?.entries, replica?.people],
        [fund, entries, {memberships, guests}],
      ),
      `The replica of fund ${fundId} differs from the server`,
    );
  }
}

function checkQueueIsDrained(simulation: Simulation, device: SimulatedDevice) {
  const {state, auth} = device;
  for (const queued of state.drafts) {
    assert.equal(
      queued.state,
      'failed',
      `Draft ${queued.draft.clientId} ended ${queued.state}`,
    );
  }
  for (const record of simulation.listDraftRecords(device, auth.userId)) {
    if (record.status === 'saved' && !findCommittedEntry(simulation, record)) {
      const shownDrafts = selectFundState(state, record.fundId)
        ? selectFundDrafts(state, record.fundId)
        : selectOrphanedDrafts(state);
      assert(
        shownDrafts.some(({draft}) => draft.clientId === record.clientId),
        `Draft ${record.clientId} is neither committed nor shown as Failed`,
      );
    }
  }
}

/** What must hold once the faults have stopped and every retry has had time to run. */
export function checkConvergence(
  simulation: Simulation,
  device: SimulatedDevice,
) {
  assert.equal(
    device.state.session.userId,
    device.auth.userId,
    'The store holds another user',
  );
  checkFundsMatchServer(simulation, device);
  checkQueueIsDrained(simulation, device);
}

/** `original` is the fund as every member had verified it before the tampering. */
export function checkTamperingIsShown(
  original: FundDocuments,
  {state, auth}: SimulatedDevice,
) {
  const {fund, entries, memberships} = original;
  if (
    !memberships.some(
      ({userId, status}) => userId === auth.userId && status === 'active',
    )
  ) {
    return;
  }
  const status = selectIntegrityStatus(state, fund.id);
  assert.equal(status, 'broken', `Tampered fund ${fund.id} ended ${status}`);
  const keptEntries = selectReplica(state, fund.id)?.verified?.entries;
  assert(
    isDeepStrictEqual(keptEntries?.slice(0, entries.length), entries),
    `The original entries of fund ${fund.id} were not kept`,
  );
}
