import type {ErrorContext} from '@services/crashReporter/CrashReporter';
import type {DeviceServices} from '@services/DeviceServices';
import type {
  LocalNotification,
  Notifications,
} from '@services/notifications/Notifications';
import type {KeyValueStorage} from '@services/storage/KeyValueStorage';
import {createLocalPushGateway} from '../../dev/browser/services/createLocalPushGateway';
import {createEmitter} from '../../dev/createEmitter';

export function createMemoryStorage(
  items = new Map<string, string>(),
): KeyValueStorage {
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) => items.set(key, value)),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

function createMemoryConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

function createMemoryNotifications(): Notifications {
  const scheduled = new Map<string, LocalNotification>();
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    openSettings: rejectUnsupported,
    getScheduledIds: async () => [...scheduled.keys()],
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    cancel: async ids => ids.forEach(id => scheduled.delete(id)),
    onPress: createEmitter<string>().subscribe,
  };
}

async function rejectUnsupported(): Promise<never> {
  throw new Error('The in-memory services have no user interface.');
}

/**
 * Device services for a store that runs in Node. Passing the same `storageItems`
 * again models a restart.
 */
export function createMemoryServices(storageItems = new Map<string, string>()) {
  const capturedErrors: {error: unknown; context: ErrorContext}[] = [];
  const foregroundEvents = createEmitter<void>();
  const connectivity = createMemoryConnectivity();
  const services = {
    clipboard: {copyText: rejectUnsupported},
    connectivity,
    crashReporter: {
      captureError: (error, context) => capturedErrors.push({error, context}),
    },
    filePicker: {pickSheet: rejectUnsupported},
    lifecycle: {onForeground: foregroundEvents.subscribe},
    links: {onOpen: createEmitter<string>().subscribe},
    locale: {getLanguageTags: () => ['en-US'], getCurrencies: () => ['EUR']},
    notifications: createMemoryNotifications(),
    pdf: {renderPdf: rejectUnsupported},
    push: createLocalPushGateway(),
    sharing: {
      shareText: rejectUnsupported,
      shareTextFile: rejectUnsupported,
      sharePdfFile: rejectUnsupported,
    },
    storage: createMemoryStorage(storageItems),
  } satisfies DeviceServices;
  return {
    ...services,
    storageItems,
    capturedErrors,
    enterForeground: foregroundEvents.emit,
  };
}
