import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';

const FUND_ID = /^[0-9a-f]{32}$/;
const OPERATION = /^[a-z]+$/;
/** Matches Firebase codes such as `functions/permission-denied`. */
const ERROR_CODE = /^[a-z]+([/-][a-z]+)*$/;
const ERROR_TYPE = /^[A-Za-z.]*(Error|Exception)$/;
const BUNDLE_URL = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

function keepIfMatches(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  // Sentry can parse a line of a multi-line error message as a frame.
  return frames
    .filter(frame => BUNDLE_URL.test(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

/** Omits the message, because libraries quote their input in it. */
function sanitizeException({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: keepIfMatches(type, ERROR_TYPE) ?? 'Error',
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {frames: sanitizeFrames(stacktrace?.frames ?? [])},
  };
}

/** Copies only the fields that cannot hold a name, an address or an amount. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const {contexts, exception, tags} = event;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: {name: contexts?.os?.name, version: contexts?.os?.version},
      device: {model: contexts?.device?.model},
    },
    tags: {
      fundId: keepIfMatches(tags?.fundId, FUND_ID),
      operation: keepIfMatches(tags?.operation, OPERATION),
      errorCode: keepIfMatches(tags?.errorCode, ERROR_CODE),
    },
    exception: {values: exception?.values?.map(sanitizeException)},
  };
}
