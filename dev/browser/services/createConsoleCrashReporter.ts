import type {
  CrashReporter,
  ErrorContext,
} from '@services/crashReporter/CrashReporter';

interface CapturedError extends ErrorContext {
  message: string;
}

export interface ConsoleCrashReporter extends CrashReporter {
  /** Since the page loaded, oldest first. */
  getCapturedErrors(): CapturedError[];
}

export function createConsoleCrashReporter(): ConsoleCrashReporter {
  const capturedErrors: CapturedError[] = [];
  return {
    captureError(error, context) {
      capturedErrors.push({...context, message: String(error)});
      console.error(`Captured ${context.operation} error:`, error, context);
    },
    getCapturedErrors: () => capturedErrors,
  };
}
