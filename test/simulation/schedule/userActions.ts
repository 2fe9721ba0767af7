import type {NewDraft} from '@ledger/recording/drafts';
import {isMoneyType, type Entry} from '@ledger/documents/entries';
import {deleteFailedDrafts, saveDrafts} from '@store/drafts/draftThunks';
import {selectEntries, selectFunds} from '@store/funds/fundSelectors';
import {leaveFund, openFund, recheckFund} from '@store/funds/fundThunks';
import type {SimulatedDevice} from '../model/SimulatedDevice';
import {
  USER_IDS,
  type Action,
  type DraftRecord,
  type Simulation,
} from './Simulation';

const GUEST_IDS = ['guest-1', 'guest-2'];
const IMPORT_ROW_COUNT = 55;

function pickListedFund({random}: Simulation, {state}: SimulatedDevice) {
  const funds = state.session.status === 'signedIn' ? selectFunds(state) : [];
  return funds.length > 0 ? random.pickItem(funds) : null;
}

/** Ignores the user's role, as a device that has not heard of a role change would. */
function createDraft(
  simulation: Simulation,
  userId: string,
  entries: readonly Entry[],
): NewDraft {
  const {random} = simulation;
  const clientId = simulation.createUuid();
  const money = {clientId, amountMinor: random.getInteger(1, 100_000)};
  const guestId = random.pickItem(GUEST_IDS);
  const candidates: NewDraft[] = [
    {...money, type: 'pledge', memberId: userId},
    {...money, type: 'contribution', memberId: userId},
  ];
  if (random.getBoolean(0.6)) {
    candidates.push(
      {...money, type: 'spending', recipient: 'Hardware shop'},
      {...money, type: 'contribution', memberId: guestId, guestName: 'Dora'},
      {clientId, type: 'settings', change: {kind: 'terms', name: clientId}},
      {
        clientId,
        type: 'settings',
        change: {kind: 'rename', personId: guestId, displayName: 'Eva'},
      },
    );
    // The newest entries only, so that devices often reverse the same one.
    for (const {seq} of entries
      .filter(({type}) => isMoneyType(type))
      .slice(-2)) {
      candidates.push(
        {clientId, type: 'reversal', reversesSeq: seq},
        {...money, type: 'contribution', memberId: userId, correctsSeq: seq},
      );
    }
  }
  return random.pickItem(candidates);
}

export const saveNewDrafts: Action = (simulation, device) => {
  const {random} = simulation;
  const {userId} = device.state.session;
  const fund = pickListedFund(simulation, device);
  if (!fund || userId === null) {
    return;
  }
  const drafts = Array.from(
    {
      length: random.getBoolean(0.005)
        ? IMPORT_ROW_COUNT
        : random.pickItem([1, 1, 1, 3]),
    },
    () => createDraft(simulation, userId, selectEntries(device.state, fund.id)),
  );
  const records = drafts.map(draft => {
    const {clientId} = draft;
    const record: DraftRecord = {
      clientId,
      fundId: fund.id,
      userId,
      device,
      status: 'saving',
      wasRefused: false,
    };
    simulation.drafts.set(clientId, record);
    device.faults.record(
      'draftEntered',
      `${userId} ${fund.id} ${JSON.stringify(draft)}`,
    );
    return record;
  });
  const tapCount = random.pickItem([1, 1, 1, 3]);
  const saves = Array.from({length: tapCount}, () =>
    device.dispatch(saveDrafts(fund, drafts)),
  );
  const setStatus = (status: DraftRecord['status']) =>
    records.forEach(record => Object.assign(record, {status}));
  Promise.any(saves).then(
    () => setStatus('saved'),
    () => setStatus('rejected'),
  );
};

export const deleteFailedDraft: Action = (simulation, device) => {
  const failed = device.state.drafts.find(({state}) => state === 'failed');
  const record = failed && simulation.drafts.get(failed.draft.clientId);
  if (record) {
    record.status = 'deleted';
    device.faults.record('draftDeleted', record.clientId);
    void device.dispatch(deleteFailedDrafts([record.clientId]));
  }
};

export const changeUser: Action = ({random}, device) => {
  const userId = random.pickItem(
    [...USER_IDS, null].filter(id => id !== device.auth.userId),
  );
  device.faults.record('userChange', userId ?? 'signed out');
  device.auth.setUser(userId);
};

function createFundAction(
  event: string,
  run: (device: SimulatedDevice, fundId: string) => void,
): Action {
  return (simulation, device) => {
    const fund = pickListedFund(simulation, device);
    if (fund) {
      device.faults.record(event, fund.id);
      run(device, fund.id);
    }
  };
}

export const openListedFund = createFundAction('fundOpened', (device, fundId) =>
  device.dispatch(openFund(fundId)),
);

export const recheckListedFund = createFundAction('recheck', (device, fundId) =>
  device.dispatch(recheckFund(fundId)),
);

export const leaveListedFund = createFundAction(
  'leaveRequested',
  (device, fundId) =>
    device
      .dispatch(leaveFund(fundId))
      .catch(() => device.faults.record('leaveFailed')),
);

export const receivePushMessage = createFundAction(
  'pushMessage',
  (device, fundId) => device.app.services.push.emitMessage({fundId}),
);

export const enterForeground: Action = (_simulation, device) => {
  device.faults.record('foreground');
  device.app.services.enterForeground();
};
