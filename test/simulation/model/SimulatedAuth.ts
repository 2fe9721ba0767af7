import type {AuthGateway} from '@db/Backend';
import {createEmitter} from '../../../dev/createEmitter';
import type {FaultInjector} from './FaultInjector';

/** A device's session, which outlives the app's process. A token is its user's id. */
export class SimulatedAuth implements AuthGateway {
  isTokenExpired = false;

  private readonly userChanges = createEmitter<string | null>();

  constructor(
    public userId: string | null,
    private readonly faults: FaultInjector,
  ) {}

  onUserChange(listener: (userId: string | null) => void) {
    // The SDK restores a session only after a network request.
    const timer = setTimeout(
      () => listener(this.userId),
      this.faults.getNetworkDelayMs(),
    );
    const unsubscribe = this.userChanges.subscribe(listener);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  async signInWithToken(token: string) {
    this.setUser(token);
  }

  async signOut() {
    this.setUser(null);
  }

  setUser(userId: string | null) {
    this.userId = userId;
    this.isTokenExpired = false;
    this.userChanges.emit(userId);
  }
}
