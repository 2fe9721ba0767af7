import {isDeepStrictEqual} from 'node:util';
import {RequestError} from '@utils/RequestError';
import type {Observer} from '@utils/subscribeWithRetry';
import {createEmitter} from '../../../dev/createEmitter';
import type {FaultInjector, NetworkFault} from './FaultInjector';
import type {MemoryServer} from './MemoryServer';
import {sleep} from './sleep';

const REQUEST_TIMEOUT_MS = 20_000;
const LATE_DELAY_FACTOR = 10;

/** Carries one device's requests and snapshots. */
export class SimulatedNetwork {
  isOnline = true;

  private readonly reconnections = createEmitter<void>();

  constructor(
    private readonly server: MemoryServer,
    private readonly faults: FaultInjector,
  ) {}

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
  }

  /** As on React Native, listeners do not detect that the network is back. */
  reconnectListeners() {
    this.reconnections.emit();
  }

  /** Runs `handle` on the server zero, one or two times. */
  async sendRequest<Response>(name: string, handle: () => Response) {
    // A request that has left still arrives if the device then goes offline or is killed.
    this.requireConnection();
    await sleep(this.faults.getNetworkDelayMs());
    if (this.tryInject('lostRequest', name)) {
      return this.rejectAfterTimeout();
    }
    if (this.tryInject('spuriousRefusal', name)) {
      throw new RequestError('permission-denied');
    }
    if (this.faults.shouldInject('lateRequest')) {
      this.deliverLater('lateRequest', name, handle, REQUEST_TIMEOUT_MS);
      return this.rejectAfterTimeout();
    }
    if (this.faults.shouldInject('duplicateRequest')) {
      this.deliverLater('duplicateRequest', name, handle, 0);
    }
    const response = handle();
    if (this.tryInject('lostReply', name)) {
      return this.rejectAfterTimeout();
    }
    await sleep(this.faults.getNetworkDelayMs());
    this.requireConnection();
    return response;
  }

  /** Delivers each new result of `query`. As in Firestore, the first error ends the listener. */
  watchQuery<Value>(
    name: string,
    query: () => Value,
    observer: Observer<Value>,
  ) {
    let isActive = true;
    let latest: {value: Value} | null = null;
    let deliveries = Promise.resolve();

    const enqueueDelivery = (deliver: () => void) => {
      const arrival = sleep(this.faults.getNetworkDelayMs());
      deliveries = Promise.all([deliveries, arrival]).then(() => {
        if (isActive) {
          deliver();
        }
      });
    };
    const redeliverAfterNewer = (stale: {value: Value}) => {
      const newest = latest;
      if (newest && newest !== stale) {
        enqueueDelivery(() => {
          this.faults.record('reorderedSnapshot', name);
          observer.next(stale.value);
        });
        enqueueDelivery(() => observer.next(newest.value));
      }
    };
    const sendSnapshot = () => {
      const current = {value: query()};
      if (isDeepStrictEqual(current, latest)) {
        return;
      }
      if (this.tryInject('listenerError', name)) {
        throw new RequestError('permission-denied');
      }
      latest = current;
      enqueueDelivery(() => observer.next(current.value));
      if (this.faults.shouldInject('reorderedSnapshot')) {
        setTimeout(() => redeliverAfterNewer(current), this.getLateDelayMs());
      }
    };
    const refreshSnapshot = () => {
      try {
        if (isActive && this.isOnline) {
          sendSnapshot();
        }
      } catch (error) {
        enqueueDelivery(() => {
          isActive = false;
          observer.error(error);
        });
      }
    };

    setTimeout(refreshSnapshot, this.faults.getNetworkDelayMs());
    const subscriptions = [
      this.server.changes.subscribe(refreshSnapshot),
      this.reconnections.subscribe(refreshSnapshot),
    ];
    return () => {
      isActive = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  private requireConnection() {
    if (!this.isOnline) {
      throw new RequestError('unreachable');
    }
  }

  private async rejectAfterTimeout(): Promise<never> {
    await sleep(REQUEST_TIMEOUT_MS);
    throw new RequestError('unreachable', {code: 'deadline-exceeded'});
  }

  private deliverLater(
    fault: NetworkFault,
    name: string,
    handle: () => unknown,
    minDelayMs: number,
  ) {
    setTimeout(() => {
      this.faults.record(fault, name);
      try {
        handle();
      } catch (error) {
        // No caller is waiting for a refusal.
        if (!(error instanceof RequestError)) {
          throw error;
        }
      }
    }, minDelayMs + this.getLateDelayMs());
  }

  private getLateDelayMs() {
    return this.faults.getNetworkDelayMs() * LATE_DELAY_FACTOR;
  }

  private tryInject(fault: NetworkFault, name: string) {
    const isInjected = this.faults.shouldInject(fault);
    if (isInjected) {
      this.faults.record(fault, name);
    }
    return isInjected;
  }
}
