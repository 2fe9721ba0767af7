import assert from 'node:assert/strict';
import {getReversedSeq} from '@ledger/recording/drafts';
import {isSameEntry, MONEY_TYPES, type Entry} from '@ledger/documents/entries';
import {
  selectFundDrafts,
  selectPendingDrafts,
} from '@store/drafts/draftSelectors';
import {selectReplica} from '@store/funds/fundSelectors';
import {selectChainStatus} from '@store/funds/integritySelectors';
import {selectTotalsWithPending} from '@store/funds/totalsSelectors';
import type {RootState} from '@store/types';
import type {SimulatedDevice} from '../model/SimulatedDevice';
import type {DraftRecord, Simulation} from './Simulation';

const isAscending = (values: number[]) =>
  values.every((value, index) => value > (values[index - 1] ?? -Infinity));

export function findCommittedEntry(
  {server}: Simulation,
  {fundId, clientId}: DraftRecord,
) {
  return server
    .getDocuments(fundId)
    .entries.find(entry => entry.clientId === clientId);
}

function checkServerEntries(simulation: Simulation, fundId: string) {
  const {fund, entries} = simulation.server.getDocuments(fundId);
  assert.equal(
    fund.alarm,
    null,
    `Fund ${fundId} has an alarm without tampering`,
  );
  const entriesByClientId = new Map(
    entries.map(entry => [entry.clientId, entry]),
  );
  assert.equal(
    entriesByClientId.size,
    entries.length,
    'A draft was committed twice',
  );

  const lastEntriesByQueue = new Map<string, Entry>();
  for (const {
    clientId,
    userId,
    device,
    status,
    wasRefused,
  } of simulation.drafts.values()) {
    const entry = entriesByClientId.get(clientId);
    if (!entry) {
      continue;
    }
    assert.equal(
      entry.actorId,
      userId,
      `Draft ${clientId} was committed as another user`,
    );
    assert.notEqual(
      status,
      'rejected',
      `Draft ${clientId} was committed after a failed save`,
    );
    // A refusal is not stored, so a repeated request can succeed after a role change.
    if (!wasRefused) {
      const queueKey = `${simulation.devices.indexOf(device)} ${userId}`;
      const previous = lastEntriesByQueue.get(queueKey);
      assert(
        !previous ||
          (entry.seq > previous.seq && entry.createdAt > previous.createdAt),
        `Draft ${clientId} was committed out of order`,
      );
      lastEntriesByQueue.set(queueKey, entry);
    }
  }
}

function checkQueue(
  simulation: Simulation,
  records: DraftRecord[],
  {drafts}: RootState,
) {
  assert(
    isAscending(drafts.map(({draft}) => draft.createdAt)),
    'The queue is not in createdAt order',
  );
  for (const {draft, state} of drafts) {
    const record = records.find(({clientId}) => clientId === draft.clientId);
    assert(record, `Draft ${draft.clientId} is queued for another user`);
    assert(
      state !== 'failed' || record.wasRefused,
      `Draft ${draft.clientId} is Failed without a refusal`,
    );
  }
  for (const record of records) {
    if (
      record.status === 'saved' &&
      record.fundId !== simulation.tamperedFundId
    ) {
      assert(
        drafts.some(({draft}) => draft.clientId === record.clientId) ||
          findCommittedEntry(simulation, record),
        `Draft ${record.clientId} is neither queued nor committed`,
      );
    }
  }
}

/** Sums the unreversed entries and drafts of each money type, without the app's totals code. */
function computeExpectedTotals(
  state: RootState,
  fundId: string,
  entries: readonly Entry[],
) {
  const reversedSeqs = new Set(
    entries.flatMap(({reversesSeq}) => reversesSeq ?? []),
  );
  const amounts: {type: string; amountMinor: number}[] = [];
  for (const {draft} of selectPendingDrafts(state, fundId)) {
    const reversedSeq = getReversedSeq(draft);
    if (
      'amountMinor' in draft &&
      (reversedSeq === null || !reversedSeqs.has(reversedSeq))
    ) {
      amounts.push(draft);
    }
    if (reversedSeq !== null) {
      reversedSeqs.add(reversedSeq);
    }
  }
  amounts.push(...entries.filter(({seq}) => !reversedSeqs.has(seq)));
  return MONEY_TYPES.map(moneyType =>
    amounts
      .filter(({type}) => type === moneyType)
      .reduce((sum, {amountMinor}) => sum + amountMinor, 0),
  );
}

function checkReplica(
  simulation: Simulation,
  device: SimulatedDevice,
  records: DraftRecord[],
  fundId: string,
) {
  const {state} = device;
  assert.notEqual(
    selectChainStatus(state, fundId),
    'broken',
    `Fund ${fundId} is Broken without tampering`,
  );
  const entries = selectReplica(state, fundId)?.entries;
  if (!entries) {
    return;
  }
  const shownIds = [
    ...entries.map(({clientId}) => clientId),
    ...selectFundDrafts(state, fundId).map(({draft}) => draft.clientId),
  ];
  assert.equal(
    new Set(shownIds).size,
    shownIds.length,
    'A draft is shown twice',
  );
  for (const record of records) {
    if (record.fundId === fundId && record.status === 'saved') {
      assert(
        shownIds.includes(record.clientId),
        `Draft ${record.clientId} is not shown`,
      );
    }
  }

  const serverEntries = simulation.server.getDocuments(fundId).entries;
  const isPrefix = entries.every((entry, index) => {
    const serverEntry = serverEntries[index];
    return serverEntry && isSameEntry(entry, serverEntry);
  });
  if (!isPrefix) {
    // Cached entries are shown while they are being rehashed.
    assert(
      simulation.devicesWithAlteredCache.has(device),
      `The entries of fund ${fundId} differ from the server's`,
    );
    return;
  }
  const {pledged, collected, spent} = selectTotalsWithPending(state, fundId);
  const actual = [pledged, collected, spent].join();
  const expected = computeExpectedTotals(state, fundId, entries).join();
  assert.equal(
    actual,
    expected,
    `Totals with pending drafts are ${actual}, expected ${expected}`,
  );
}

function watchStore(
  simulation: Simulation,
  device: SimulatedDevice,
  source: string,
) {
  let previous: RootState | null = null;
  device.storeChanges.subscribe(() => {
    const {state} = device;
    const previousState = previous;
    previous = state.session.status === 'signedIn' ? state : null;
    const isUnchanged =
      state.drafts === previousState?.drafts &&
      state.funds.byId === previousState.funds.byId;
    if (state.session.status !== 'signedIn' || isUnchanged) {
      return;
    }
    simulation.runCheck(source, () => {
      const records = simulation.listDraftRecords(device, state.session.userId);
      checkQueue(simulation, records, state);
      for (const fundId of Object.keys(state.funds.byId)) {
        if (fundId !== simulation.tamperedFundId) {
          checkReplica(simulation, device, records, fundId);
        } else if (
          previousState &&
          selectChainStatus(previousState, fundId) === 'broken'
        ) {
          assert.equal(
            selectChainStatus(state, fundId),
            'broken',
            `Fund ${fundId} cleared without a repair`,
          );
        }
      }
    });
  });
}

function watchCheckpoints(
  simulation: Simulation,
  {disk}: SimulatedDevice,
  source: string,
) {
  const seqsByKey = new Map<string, number>();
  disk.writes.subscribe(keys =>
    simulation.runCheck(source, () => {
      for (const key of keys.filter(name => name.includes('/checkpoints/'))) {
        const json = disk.items.get(key);
        assert(json, `Checkpoint ${key} was removed`);
        const {headSeq} = JSON.parse(json).value;
        assert(
          headSeq >= (seqsByKey.get(key) ?? 0),
          `Checkpoint ${key} moved back to ${headSeq}`,
        );
        seqsByKey.set(key, headSeq);
      }
    }),
  );
}

/** Checks what must hold at every moment: after each store change, storage write and server write. */
export function watchInvariants(simulation: Simulation) {
  const {server, devices} = simulation;
  devices.forEach((device, index) => {
    watchStore(simulation, device, `device ${index}`);
    watchCheckpoints(simulation, device, `device ${index}`);
  });
  server.changes.subscribe(() =>
    simulation.runCheck('server', () =>
      server
        .listFundIds()
        .filter(fundId => fundId !== simulation.tamperedFundId)
        .forEach(fundId => checkServerEntries(simulation, fundId)),
    ),
  );
  server.draftResults.subscribe(result => {
    const record = simulation.drafts.get(result.clientId);
    if (result.status === 'committed') {
      simulation.record(
        'server',
        'draftAccepted',
        `${result.clientId} seq ${result.entry.seq}`,
      );
    } else if (record) {
      record.wasRefused = true;
      simulation.record(
        'server',
        'draftRefused',
        `${result.clientId} ${result.reason}`,
      );
    }
  });
}
