import {sanitizeEvent} from '@services/crashReporter/sanitizeEvent';
import {RELEASE_VARIABLES} from './support/releaseVariables';
import {flushPromises, startNativeRuntime} from './support/startNativeRuntime';

const FUND_ID = '0123456789abcdef0123456789abcdef';
const PRIVATE_TEXT = 'Maria Lopez maria@example.com paid 1,234.56 for Roof';
const PRIVATE_PATTERN = /maria|lopez|example\.com|1,234|roof/i;
const BUNDLE_FRAME = {
  filename: 'app:///index.android.bundle',
  function: 'commitDrafts',
  lineno: 1,
  colno: 9000,
  in_app: true,
};

describe('sanitizeEvent', () => {
  const data = {memo: PRIVATE_TEXT};

  test.each(
    Object.entries({
      message: PRIVATE_TEXT,
      logentry: {message: PRIVATE_TEXT},
      transaction: PRIVATE_TEXT,
      server_name: PRIVATE_TEXT,
      fingerprint: [PRIVATE_TEXT],
      user: {email: 'maria@example.com', username: 'Maria'},
      request: {url: 'https://example.com/?name=Maria', data},
      breadcrumbs: [{message: PRIVATE_TEXT, data}],
      extra: data,
      contexts: {device: {name: "Maria's phone"}, state: data},
      tags: {
        ...data,
        fundId: 'Roof',
        operation: PRIVATE_TEXT,
        errorCode: PRIVATE_TEXT,
      },
      threads: {values: [{name: PRIVATE_TEXT}]},
      exception: {
        values: [
          {
            type: 'Maria',
            value: PRIVATE_TEXT,
            mechanism: {type: 'generic', data},
            stacktrace: {
              frames: [
                {...BUNDLE_FRAME, vars: data, context_line: PRIVATE_TEXT},
                {filename: '/Roof', function: 'maria'},
              ],
            },
          },
        ],
      },
      unknownField: PRIVATE_TEXT,
    }),
  )('leaves no name, address or amount in %s', (field, value) => {
    expect(JSON.stringify(sanitizeEvent({[field]: value}))).not.toMatch(
      PRIVATE_PATTERN,
    );
  });

  test('keeps the fields that locate an error', () => {
    const event = {
      release: 'app.tallypot@1.0.0+1',
      debug_meta: {images: [{type: 'sourcemap', debug_id: 'id'}]},
      tags: {fundId: FUND_ID},
      exception: {
        values: [
          {
            type: 'TypeError',
            mechanism: {type: 'onerror', handled: false},
            stacktrace: {frames: [BUNDLE_FRAME]},
          },
        ],
      },
    };

    expect(sanitizeEvent(event)).toMatchObject(event);
  });
});

describe('with the Sentry SDK', () => {
  let nativeModule;
  let crashReporter;

  async function readSentEnvelope() {
    await require('@sentry/react-native').flush();
    const [base64] = nativeModule.captureEnvelope.mock.lastCall;
    return Buffer.from(base64, 'base64').toString();
  }

  async function readSentEvent() {
    const [, , payload] = (await readSentEnvelope()).split('\n');
    return JSON.parse(payload);
  }

  // Sentry keeps global state, so it is initialized once.
  beforeAll(async () => {
    nativeModule = startNativeRuntime('android').RNSentry;
    global.__DEV__ = false;
    ErrorUtils.setGlobalHandler(jest.fn());
    const {
      createSentryCrashReporter,
    } = require('@services/crashReporter/createSentryCrashReporter');
    crashReporter = createSentryCrashReporter(RELEASE_VARIABLES.SENTRY_DSN);
    await flushPromises();
  });

  beforeEach(() => nativeModule.captureEnvelope.mockClear());

  test('a sync failure is sent with its fund id, operation and error code', async () => {
    const error = Object.assign(new Error('failed'), {
      code: 'functions/internal',
    });

    crashReporter.captureError(error, {operation: 'sync', fundId: FUND_ID});

    expect((await readSentEvent()).tags).toEqual({
      fundId: FUND_ID,
      operation: 'sync',
      errorCode: 'functions/internal',
    });
  });

  test('an unhandled error is sent', async () => {
    await ErrorUtils.getGlobalHandler()(new RangeError('failed'), true);

    expect((await readSentEvent()).exception.values).toMatchObject([
      {type: 'RangeError', mechanism: {handled: false}},
    ]);
  });

  test.each([
    ['an error', new Error(PRIVATE_TEXT)],
    [
      'an error with a cause',
      new Error('failed', {cause: new Error(PRIVATE_TEXT)}),
    ],
    [
      'a message that resembles a stack',
      new Error(`Invalid memo\n    at ${PRIVATE_TEXT} (Roof/Maria:12:30)`),
    ],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', {name: 'Maria', code: PRIVATE_TEXT, [PRIVATE_TEXT]: 1}],
  ])('%s is sent without its text', async (_description, error) => {
    crashReporter.captureError(error, {operation: 'commit', fundId: FUND_ID});

    expect(await readSentEnvelope()).not.toMatch(PRIVATE_PATTERN);
  });

  test('the native SDK collects nothing that would bypass the filter', () => {
    expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAppHangTracking: false,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      sendDefaultPii: false,
    });
  });
});
