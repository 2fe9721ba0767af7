import type {Unsubscribe} from '@utils/unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
