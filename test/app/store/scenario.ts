import type {NewDraft} from '@ledger/recording/drafts';
import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {createUuid} from '@ledger/ids';
import {saveDrafts} from '@store/drafts/draftThunks';
import {buildChain, START_TIME} from '../../ledger/buildChain';
import {NO_FAULTS} from '../../simulation/model/FaultInjector';
import {MemoryServer} from '../../simulation/model/MemoryServer';
import {SimulatedDevice} from '../../simulation/model/SimulatedDevice';

beforeEach(() => jest.useFakeTimers({now: START_TIME}));
afterEach(() => jest.useRealTimers());

/** Long enough for any sequence of requests and writes, and shorter than the first retry delay. */
export function finishPendingWork() {
  return jest.advanceTimersByTimeAsync(1000);
}

export async function awaitWithTimers<Value>(promise: Promise<Value>) {
  await Promise.allSettled([promise, finishPendingWork()]);
  return promise;
}

export function createContribution(): NewDraft {
  return {
    clientId: createUuid(),
    type: 'contribution',
    memberId: 'ben',
    amountMinor: 4000,
  };
}

export function createContributions(count: number) {
  return Array.from({length: count}, createContribution);
}

/** Only an organizer may commit it. */
export function createSpending(): NewDraft {
  return {
    clientId: createUuid(),
    type: 'spending',
    recipient: 'Hardware shop',
    amountMinor: 500,
  };
}

/**
 * A fund of `entryCount` contributions of 100, organized by `ana`, which the
 * device of its member `ben` has verified.
 */
export async function startScenario(entryCount = 3) {
  const chain = buildChain(Array(entryCount).fill({amountMinor: 100}));
  const server = new MemoryServer();
  const fundId = server.addFund(chain, ['ben']);
  const device = new SimulatedDevice(server, 'ben', NO_FAULTS);

  async function restartApp({isOnline}: {isOnline: boolean}) {
    device.killApp();
    device.setOnline(isOnline);
    device.launchApp();
    await finishPendingWork();
  }

  await restartApp({isOnline: true});
  return {
    server,
    fundId,
    device,
    restartApp,
    saveOnDevice: (drafts: NewDraft[]) =>
      awaitWithTimers(device.dispatch(saveDrafts(chain.fund, drafts))),
    async commitAsOrganizer(drafts: NewDraft[]) {
      server.commitEntry({
        fundId,
        actorId: 'ana',
        drafts: drafts.map(draft => ({...draft, createdAt: START_TIME})),
      });
      await finishPendingWork();
    },
    listNewClientIds: () =>
      server
        .getDocuments(fundId)
        .entries.slice(entryCount)
        .map(({clientId}) => clientId),
    alterEntry(index: number, changes: Partial<Entry>) {
      const {entries} = server.getDocuments(fundId);
      server.updateDocuments(fundId, {
        entries: entries.map(entry =>
          entry === entries[index] ? {...entry, ...changes} : entry,
        ),
      });
    },
    alterFund(changes: Partial<Fund>) {
      const {fund} = server.getDocuments(fundId);
      server.updateDocuments(fundId, {fund: {...fund, ...changes}});
    },
  };
}
