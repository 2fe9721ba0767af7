import type {Unsubscribe} from '@utils/unsubscribe';

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
}
