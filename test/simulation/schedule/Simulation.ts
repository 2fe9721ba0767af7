import type {InstalledClock} from '@sinonjs/fake-timers';
import {buildChain} from '../../ledger/buildChain';
import {NETWORK_FAULTS, type FaultInjector} from '../model/FaultInjector';
import {MemoryServer, type CommitPlanner} from '../model/MemoryServer';
import {SimulatedDevice} from '../model/SimulatedDevice';
import {Random} from './Random';

export const USER_IDS = ['ana', 'ben', 'carla'];

const buildFund = (name: string, entryCount: number) =>
  buildChain(
    Array.from({length: entryCount}, (_, index) => ({amountMinor: index + 1})),
    {name},
  );

const EMPTY_FUND = buildFund('Empty fund', 0);
const SMALL_FUND = buildFund('Small fund', 3);
// Larger than the live window, and about to start its second cache chunk.
const LARGE_FUND = buildFund('Large fund', 245);

/** What the simulation knows of a draft, independently of the app. */
export interface DraftRecord {
  clientId: string;
  fundId: string;
  userId: string;
  device: SimulatedDevice;
  /** Stays `saving` if the process was killed before `saveDrafts` settled. */
  status: 'saving' | 'saved' | 'rejected' | 'deleted';
  /** Whether the server ever refused it, even in a reply that was lost. */
  wasRefused: boolean;
}

/** The server, devices and records of one schedule. */
export class Simulation {
  readonly random: Random;
  readonly server: MemoryServer;
  readonly devices: SimulatedDevice[];
  /** By clientId, in the order of saving. */
  readonly drafts = new Map<string, DraftRecord>();
  readonly trace: string[] = [];
  readonly eventCounts: Record<string, number> = {};
  /** The devices whose cache holds an altered entry that still parses. */
  readonly devicesWithAlteredCache = new Set<SimulatedDevice>();
  tamperedFundId: string | null = null;
  areNetworkFaultsEnabled = false;
  violation: string | null = null;

  private uuidCount = 0;

  constructor(
    seed: number,
    readonly clock: InstalledClock,
    commitPlanner?: CommitPlanner,
  ) {
    const random = new Random(seed);
    this.random = random;
    this.server = new MemoryServer(commitPlanner);
    this.server.addFund(random.getBoolean(0.03) ? LARGE_FUND : SMALL_FUND, [
      'ben',
      'carla',
    ]);
    if (random.getBoolean(0.3)) {
      this.server.addFund(EMPTY_FUND, ['ben']);
    }
    this.devices = ['ana', 'ben', random.pickItem(USER_IDS)].map(
      (userId, index) =>
        new SimulatedDevice(
          this.server,
          userId,
          this.createFaultInjector(`device ${index}`),
        ),
    );
  }

  createUuid() {
    this.uuidCount += 1;
    return `${String(this.uuidCount).padStart(8, '0')}-0000-4000-8000-000000000000`;
  }

  listDraftRecords(device: SimulatedDevice, userId: string | null) {
    return [...this.drafts.values()].filter(
      record => record.device === device && record.userId === userId,
    );
  }

  record(source: string, event: string, detail = '') {
    const seconds = (this.clock.performance.now() / 1000).toFixed(3);
    this.eventCounts[event] = (this.eventCounts[event] ?? 0) + 1;
    this.trace.push(
      `${seconds.padStart(9)} s  ${source.padEnd(8)}  ${event} ${detail}`,
    );
  }

  /** Catches what `check` throws, since the app would treat it as a failure to retry. */
  runCheck(source: string, check: () => void) {
    try {
      check();
    } catch (error) {
      if (this.violation === null) {
        this.violation = (error as Error).message.replace(/\n.*/s, '');
        this.record(source, 'violation', this.violation);
      }
    }
  }

  private createFaultInjector(source: string): FaultInjector {
    const {random} = this;
    const rates = new Map(
      NETWORK_FAULTS.map(fault => [fault, random.pickItem([0, 0, 0.02, 0.1])]),
    );
    // A stale snapshot is delivered only if a newer one overtakes it, which is rare.
    rates.set('reorderedSnapshot', random.pickItem([0, 0.5, 1]));
    const maxNetworkDelayMs = random.pickItem([100, 1000, 5000]);
    const maxStorageDelayMs = random.pickItem([5, 200]);
    return {
      shouldInject: fault =>
        this.areNetworkFaultsEnabled &&
        random.getBoolean(rates.get(fault) ?? 0),
      getNetworkDelayMs: () => random.getLogUniform(maxNetworkDelayMs),
      getStorageDelayMs: () => random.getLogUniform(maxStorageDelayMs),
      record: (event, detail) => this.record(source, event, detail),
    };
  }
}

export type Action = (simulation: Simulation, device: SimulatedDevice) => void;
