import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ErrorContext} from '@services/crashReporter/CrashReporter';
import {describeError} from '@utils/describeError';
import {RequestError, type RequestFailure} from '@utils/RequestError';
import {useServices} from './useServices';

export interface Action {
  /** Never rejects. Does nothing while an earlier call is still running. */
  run(work: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  errorMessage: string | undefined;
  /** Set when the error came from a server request. */
  errorReason: RequestFailure | undefined;
  clearError(): void;
}

/** Busy and error state for something that the user starts. Unexpected errors are reported under `operation`. */
export function useAction(
  operation: ErrorContext['operation'] = 'storage',
): Action {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const run = useCallback(
    async (work: () => Promise<unknown>) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      setError(null);
      try {
        await work();
      } catch (caught) {
        setError(caught);
        if (!(caught instanceof RequestError)) {
          crashReporter.captureError(caught, {operation});
        }
      } finally {
        isRunning.current = false;
        setIsBusy(false);
      }
    },
    [crashReporter, operation],
  );

  return {
    run,
    isBusy,
    errorMessage: error === null ? undefined : describeError(error, t),
    errorReason: error instanceof RequestError ? error.reason : undefined,
    clearError: useCallback(() => setError(null), []),
  };
}
