import type {Backend} from '@db/Backend';
import {startApp} from '@store/app/startApp';
import {createAppStore, type AppStore} from '@store/createAppStore';
import {createEmitter} from '../../../dev/createEmitter';
import {createMemoryServices} from '../../support/memoryServices';
import {createMemoryBackend} from './createMemoryBackend';
import type {FaultInjector} from './FaultInjector';
import type {MemoryServer} from './MemoryServer';
import {SimulatedAuth} from './SimulatedAuth';
import {SimulatedDisk} from './SimulatedDisk';
import {SimulatedNetwork} from './SimulatedNetwork';

interface AppProcess {
  store: AppStore;
  services: ReturnType<typeof createMemoryServices>;
  backend: Backend;
  network: SimulatedNetwork;
  stop(): void;
}

/** A phone that runs the real store. Its disk and session outlive each process. */
export class SimulatedDevice {
  readonly disk: SimulatedDisk;
  readonly auth: SimulatedAuth;
  readonly storeChanges = createEmitter<void>();
  isOnline = true;

  private process: AppProcess | null = null;

  constructor(
    private readonly server: MemoryServer,
    userId: string,
    readonly faults: FaultInjector,
  ) {
    this.disk = new SimulatedDisk(faults);
    this.auth = new SimulatedAuth(userId, faults);
  }

  get app() {
    if (!this.process) {
      throw new Error('The app is not running');
    }
    return this.process;
  }

  get state() {
    return this.app.store.getState();
  }

  get dispatch() {
    return this.app.store.dispatch;
  }

  /** Kills the running process, if any, and starts a new one. */
  launchApp() {
    this.killApp();
    let isAlive = true;
    const services = createMemoryServices();
    const network = new SimulatedNetwork(this.server, this.faults);
    const backend = createMemoryBackend(
      this.server,
      network,
      this.auth,
      this.faults,
    );
    const storage = this.disk.openStorage(() => isAlive);
    const store = createAppStore({...services, ...backend, storage});
    const subscriptions = [store.subscribe(this.storeChanges.emit)];
    const stop = () => {
      // Storage and network are cut first, so that stopping can only release timers.
      isAlive = false;
      network.setOnline(false);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
    this.process = {store, services, backend, network, stop};
    this.setOnline(this.isOnline);
    subscriptions.push(store.dispatch(startApp()));
  }

  killApp() {
    this.process?.stop();
    this.process = null;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.process?.network.setOnline(isOnline);
    this.process?.services.connectivity.setOnline(isOnline);
  }
}
