import * as Sentry from '@sentry/react-native';
import * as v from 'valibot';
import type {CrashReporter} from './CrashReporter';
import {sanitizeEvent} from './sanitizeEvent';

const codedErrorSchema = v.object({code: v.string()});

/** Without a `dsn`, Sentry sends nothing. */
export function createSentryCrashReporter(dsn?: string): CrashReporter {
  Sentry.init({
    dsn,
    beforeSend: sanitizeEvent,
    sendDefaultPii: false,
    // Also applies to the breadcrumbs of the native SDKs.
    maxBreadcrumbs: 0,
    // Attachments, sessions and native events would bypass beforeSend.
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
  });

  return {
    captureError(error, {operation, fundId}) {
      const errorCode = v.is(codedErrorSchema, error) ? error.code : undefined;
      Sentry.captureException(error, {tags: {operation, fundId, errorCode}});
    },
  };
}
