import type {
  LocalNotification,
  Notifications,
} from '@services/notifications/Notifications';
import {createEmitter} from '../../createEmitter';

/** A request turns `undetermined` into `granted`; `denied` stays denied. */
type Permission = 'undetermined' | 'granted' | 'denied';

interface NotificationState {
  permission: Permission;
  scheduled: LocalNotification[];
  settingsOpenCount: number;
}

export interface BrowserNotifications extends Notifications {
  getState(): NotificationState;
  setPermission(permission: Permission): void;
  pressNotification(fundId: string): void;
}

const INITIAL_STATE: NotificationState = {
  permission: 'undetermined',
  scheduled: [],
  settingsOpenCount: 0,
};

/** Records notifications in localStorage and never displays them. */
export function createBrowserNotifications(
  storageScope: string,
): BrowserNotifications {
  const storageKey = `${storageScope}/notifications`;
  const presses = createEmitter<string>();

  function getState(): NotificationState {
    const json = localStorage.getItem(storageKey);
    return json === null ? INITIAL_STATE : JSON.parse(json);
  }

  function updateState(changes: Partial<NotificationState>): void {
    localStorage.setItem(
      storageKey,
      JSON.stringify({...getState(), ...changes}),
    );
  }

  function getScheduledExcept(ids: string[]): LocalNotification[] {
    return getState().scheduled.filter(({id}) => !ids.includes(id));
  }

  return {
    hasPermission: async () => getState().permission === 'granted',
    async requestPermission() {
      if (getState().permission === 'denied') {
        return false;
      }
      updateState({permission: 'granted'});
      return true;
    },
    async openSettings() {
      updateState({settingsOpenCount: getState().settingsOpenCount + 1});
    },
    getScheduledIds: async () => getState().scheduled.map(({id}) => id),
    async schedule(notification) {
      // Notifee rejects a past timestamp too.
      if (notification.timestamp <= Date.now()) {
        throw new Error(
          `timestamp ${notification.timestamp} is not in the future.`,
        );
      }
      updateState({
        scheduled: [...getScheduledExcept([notification.id]), notification],
      });
    },
    async cancel(ids) {
      updateState({scheduled: getScheduledExcept(ids)});
    },
    onPress: presses.subscribe,
    getState,
    setPermission: permission => updateState({permission}),
    pressNotification: presses.emit,
  };
}
