import {install} from '@sinonjs/fake-timers';
import {START_TIME} from '../../ledger/buildChain';
import type {CommitPlanner} from '../model/MemoryServer';
import type {SimulatedDevice} from '../model/SimulatedDevice';
import * as deviceFaults from './deviceFaults';
import {checkConvergence, checkTamperingIsShown} from './finalChecks';
import {watchInvariants} from './invariants';
import * as serverActions from './serverActions';
import {Simulation, USER_IDS, type Action} from './Simulation';
import {tamperWithFund} from './tampering';
import * as userActions from './userActions';

const STEP_COUNT = 20;
const STEP_COUNT_AFTER_TAMPERING = 10;
const MAX_STEP_DELAY_MS = 20_000;
const TAMPERING_PROBABILITY = 0.2;

// Covers the longest outage, a late request, and consecutive 60 s back-offs.
const CONVERGENCE_TIMEOUT_MS = 300_000;

const repeatAction = (action: Action, weight: number) =>
  Array<Action>(weight).fill(action);

/** These leave every device its user, its membership and its evidence. */
const ACTIONS_AFTER_TAMPERING = [
  ...repeatAction(userActions.saveNewDrafts, 14),
  ...repeatAction(userActions.openListedFund, 2),
  ...repeatAction(deviceFaults.disconnectNetwork, 2),
  ...repeatAction(deviceFaults.killAfterWrite, 3),
  userActions.recheckListedFund,
  userActions.receivePushMessage,
  userActions.enterForeground,
  userActions.deleteFailedDraft,
  deviceFaults.restartApp,
  deviceFaults.fillDisk,
  deviceFaults.expireSession,
  deviceFaults.jumpClock,
];

const ACTIONS = [
  ...ACTIONS_AFTER_TAMPERING,
  ...repeatAction(serverActions.changeMembership, 5),
  serverActions.archiveFund,
  userActions.changeUser,
  userActions.leaveListedFund,
  deviceFaults.damageCache,
];

async function runSteps(
  simulation: Simulation,
  actions: Action[],
  stepCount: number,
) {
  const {random, clock, devices} = simulation;
  simulation.areNetworkFaultsEnabled = true;
  for (
    let step = 0;
    step < stepCount && simulation.violation === null;
    step += 1
  ) {
    random.pickItem(actions)(simulation, random.pickItem(devices));
    await clock.tickAsync(random.getLogUniform(MAX_STEP_DELAY_MS));
  }
  simulation.areNetworkFaultsEnabled = false;
}

async function waitAndCheck(
  simulation: Simulation,
  check: (device: SimulatedDevice) => void,
) {
  if (simulation.violation === null) {
    await simulation.clock.tickAsync(CONVERGENCE_TIMEOUT_MS);
    simulation.devices.forEach((device, index) =>
      simulation.runCheck(`device ${index}`, () => check(device)),
    );
  }
}

const waitForConvergence = (simulation: Simulation) =>
  waitAndCheck(simulation, device => checkConvergence(simulation, device));

/** Each user returns to the devices on which they saved drafts. */
async function drainOtherUsersDrafts(simulation: Simulation) {
  for (const userId of USER_IDS) {
    const devices = simulation.devices.filter(
      device =>
        device.auth.userId !== userId &&
        simulation.listDraftRecords(device, userId).length > 0,
    );
    for (const device of devices) {
      device.faults.record('userReturn', userId);
      device.auth.setUser(userId);
    }
    if (devices.length > 0) {
      await waitForConvergence(simulation);
    }
  }
}

async function runTamperingPhase(simulation: Simulation) {
  const {server} = simulation;
  const [fundId = ''] = server.listFundIds();
  const backup = server.getDocuments(fundId);
  if (backup.fund.status === 'archived') {
    return;
  }
  const organizer = backup.memberships.find(({role}) => role === 'organizer');
  // This entry changes no role; it gives a rollback something to remove.
  server.changeMembership(fundId, organizer?.userId ?? '', 'promote');
  await waitForConvergence(simulation);

  const original = server.getDocuments(fundId);
  tamperWithFund(simulation, backup);
  await runSteps(
    simulation,
    ACTIONS_AFTER_TAMPERING,
    STEP_COUNT_AFTER_TAMPERING,
  );
  await waitAndCheck(simulation, device =>
    checkTamperingIsShown(original, device),
  );
}

/** The same `seed` always gives the same result. */
export async function runSchedule(seed: number, commitPlanner?: CommitPlanner) {
  const clock = install({
    now: START_TIME,
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });
  try {
    const simulation = new Simulation(seed, clock, commitPlanner);
    const {devices, random} = simulation;
    watchInvariants(simulation);
    devices.forEach(device => device.launchApp());
    // Some schedules begin before the first download has finished.
    await clock.tickAsync(random.pickItem([0, 20_000, 20_000]));

    await runSteps(simulation, ACTIONS, STEP_COUNT);
    await waitForConvergence(simulation);
    await drainOtherUsersDrafts(simulation);
    if (
      simulation.violation === null &&
      random.getBoolean(TAMPERING_PROBABILITY)
    ) {
      await runTamperingPhase(simulation);
    }
    const {violation, trace, eventCounts} = simulation;
    return {violation, trace, eventCounts};
  } finally {
    clock.uninstall();
  }
}
