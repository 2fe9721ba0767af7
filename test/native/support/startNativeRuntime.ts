import {randomBytes} from 'node:crypto';

const createEventModule = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

function createStorageModule() {
  const databases = {};
  const openDatabase = name => (databases[name] ??= new Map());
  return {
    getKeys: jest.fn(async name => [...openDatabase(name).keys()]),
    getValues: jest.fn(async (name, keys) =>
      keys.map(key => ({key, value: openDatabase(name).get(key) ?? null})),
    ),
    setValues: jest.fn(async (name, items) =>
      items.forEach(({key, value}) => openDatabase(name).set(key, value)),
    ),
    removeValues: jest.fn(async (name, keys) =>
      keys.forEach(key => openDatabase(name).delete(key)),
    ),
  };
}

const createNativeModules = () => ({
  HtmlToPdf: {convert: jest.fn()},
  NotifeeApiModule: {
    ...createEventModule(),
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotificationsWithIds: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(async () => ({authorizationStatus: -1})),
    getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
  RNAsyncStorage: createStorageModule(),
  RNCClipboard: {...createEventModule(), setString: jest.fn()},
  RNCConfigModule: {getConfig: jest.fn(() => ({config: {}}))},
  RNCNetInfo: {
    ...createEventModule(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({type: 'wifi', isConnected: true})),
  },
  RNDocumentPicker: {pick: jest.fn()},
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNLocalize: {
    getCurrencies: jest.fn(() => ['USD']),
    getLocales: jest.fn(() => [{languageTag: 'en-US'}]),
  },
  RNSentry: {
    ...createEventModule(),
    captureEnvelope: jest.fn().mockResolvedValue(true),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: jest.fn(),
    fetchNativeDeviceContexts: jest.fn(),
    fetchNativeRelease: jest.fn(),
    fetchNativeSdkInfo: jest.fn(),
    initNativeSdk: jest.fn().mockResolvedValue(true),
    addBreadcrumb: jest.fn(),
    setContext: jest.fn(),
    setTag: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: jest.fn(),
    open: jest.fn().mockResolvedValue({success: true}),
  },
});

/**
 * Resets the module registry and mocks only the native side and the network,
 * so each library's own JavaScript runs. `require` the subject afterwards.
 */
export function startNativeRuntime(platform: 'android' | 'ios') {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  Platform.select = options =>
    options[platform] ?? options.native ?? options.default;
  global.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError('Network request failed'));

  const nativeModules = createNativeModules();
  Object.assign(NativeModules, nativeModules);
  return nativeModules;
}

export function emitNativeEvent(name: string, payload: unknown) {
  require('react-native').DeviceEventEmitter.emit(name, payload);
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
