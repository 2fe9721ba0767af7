import type {Fault} from '@ledger/integrity/faults';
import type {IntegrityStatus} from '@ledger/integrity/replica';
import {startApp} from '@store/app/startApp';
import {createAppStore, type AppStore} from '@store/createAppStore';
import {selectReplica, selectSyncActivity} from '@store/funds/fundSelectors';
import {openFund, recheckFund} from '@store/funds/fundThunks';
import {
  selectFault,
  selectIntegrityStatus,
} from '@store/funds/integritySelectors';
import {selectUserId} from '@store/session/sessionSlice';
import type {RootState} from '@store/types';
import {createSessionToken, type Account} from '../../support/accounts';
import {createMemoryServices} from '../../support/memoryServices';
import {waitForValue} from '../../support/waitForValue';
import {connectBackend, type BackendConnection} from './connectBackend';
import type {TestFund} from './testFund';

type FundSelector<Value> = (state: RootState, fundId: string) => Value;

interface PhoneOptions {
  account?: Account;
  isOnline?: boolean;
  /** False leaves the phone on the fund list. */
  isFundOpen?: boolean;
  storageItems?: Map<string, string>;
}

const runningPhones = new Set<Phone>();

/** The app's store on the Firebase client SDK, observed for one fund. */
export class Phone {
  /** The fund's status after every action that the store has dispatched. */
  readonly reportedStatuses = new Set<IntegrityStatus>();
  readonly store: AppStore;
  private readonly stopApp: () => void;

  constructor(
    private readonly fundId: string,
    readonly services: ReturnType<typeof createMemoryServices>,
    private readonly connection: BackendConnection,
  ) {
    this.store = createAppStore({...services, ...connection.backend});
    this.store.subscribe(() =>
      this.reportedStatuses.add(this.select(selectIntegrityStatus)),
    );
    this.stopApp = this.store.dispatch(startApp());
    runningPhones.add(this);
  }

  get database() {
    return this.connection.backend.database;
  }

  get isOnline() {
    return this.store.getState().app.isOnline;
  }

  select<Value>(selector: FundSelector<Value>) {
    return selector(this.store.getState(), this.fundId);
  }

  async setOnline(isOnline: boolean) {
    if (isOnline === this.isOnline) {
      return;
    }
    await this.connection.setReachable(isOnline);
    this.services.connectivity.setOnline(isOnline);
  }

  /** Presses Re-check and waits for the audit to end. */
  async recheckFund() {
    this.store.dispatch(recheckFund(this.fundId));
    await this.expectState(selectIsSettled, true);
  }

  expectState<Value>(selector: FundSelector<Value>, expected: Value) {
    return this.waitForState(() => this.select(selector), expected);
  }

  /** Waits for Verified at `headSeq`, with no check still running. */
  expectVerified(headSeq: number) {
    return this.waitForState(
      () => ({
        ...this.getIntegrity(),
        headSeq: this.select(selectReplica)?.fund.headSeq,
      }),
      {status: 'verified', fault: null, isSettled: true, headSeq},
    );
  }

  /** Waits for Broken with `fault`, with no check still running. */
  expectBroken(fault: Fault) {
    return this.waitForState(() => this.getIntegrity(), {
      status: 'broken',
      fault,
      isSettled: true,
    });
  }

  /** `startPhone` can make a cold start from the result. */
  copyStorage() {
    return new Map(this.services.storageItems);
  }

  /** Resolves to a copy of the storage. */
  async stop() {
    runningPhones.delete(this);
    this.stopApp();
    await this.connection.close();
    return this.copyStorage();
  }

  /** Also waits for new listeners, so that the test's next write reaches them. */
  private async waitForState(readState: () => unknown, expected: unknown) {
    await waitForValue(readState, expected);
    if (this.isOnline) {
      await waitForValue(this.connection.areListenersAttached, true);
    }
  }

  private getIntegrity() {
    const fault = this.select(selectFault);
    return {
      status: this.select(selectIntegrityStatus),
      fault: fault && {kind: fault.kind, firstBadSeq: fault.firstBadSeq},
      isSettled: this.select(selectIsSettled),
    };
  }
}

function selectIsSettled(state: RootState, fundId: string) {
  const {isAuditing, isConfirming, isMissing} = selectSyncActivity(
    state,
    fundId,
  );
  // A missing fund is requested again indefinitely.
  return isMissing || (!isAuditing && !isConfirming);
}

/** Starts the app, by default newly installed, signed in as the member and with the fund open. */
export async function startPhone(
  {fundId, member}: TestFund,
  {
    account = member,
    isOnline = true,
    isFundOpen = true,
    storageItems,
  }: PhoneOptions = {},
) {
  const connection = await connectBackend();
  await connection.backend.auth.signInWithToken(
    await createSessionToken(account.userId),
  );
  const services = createMemoryServices(storageItems);
  if (!isOnline) {
    await connection.setReachable(false);
    services.connectivity.setOnline(false);
  }
  const phone = new Phone(fundId, services, connection);
  await phone.expectState(selectUserId, account.userId);
  if (isFundOpen) {
    phone.store.dispatch(openFund(fundId));
  }
  return phone;
}

/** Starts a phone and waits until it has verified the fund's original entries. */
export async function startVerifiedPhone(
  fund: TestFund,
  options?: PhoneOptions,
) {
  const phone = await startPhone(fund, options);
  await phone.expectVerified(fund.entries.length);
  return phone;
}

/** Starts a phone that has verified the fund and has since been restarted offline. */
export async function startOfflinePhone(fund: TestFund) {
  const phone = await restartOffline(fund, await startVerifiedPhone(fund));
  await phone.expectVerified(fund.entries.length);
  return phone;
}

/** Stops the member's `phone` and starts another from its storage, without a network. */
export async function restartOffline(fund: TestFund, phone: Phone) {
  return startPhone(fund, {storageItems: await phone.stop(), isOnline: false});
}

export async function stopPhones() {
  await Promise.all([...runningPhones].map(phone => phone.stop()));
}
