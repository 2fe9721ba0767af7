export interface ErrorContext {
  operation: 'render' | 'commit' | 'sync' | 'storage' | 'reminders' | 'share';
  fundId?: string;
}

export interface CrashReporter {
  captureError(error: unknown, context: ErrorContext): void;
}
