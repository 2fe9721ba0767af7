const MAX_RETRY_DELAY_MS = 60_000;

/** 2, 4, 8 s and so on, up to 60 s. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** Runs `work` one call at a time, and retries it with back-off until it resolves. */
export class RetryingTask {
  private isRunning = false;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly work: () => Promise<void>,
    /** Called once for each run of consecutive failures. */
    private readonly onFirstFailure: (error: unknown) => void,
  ) {}

  /** Runs now, or as soon as the current run ends. */
  run(): void {
    this.isRunRequested = true;
    if (!this.isRunning) {
      void this.runWhileRequested();
    }
  }

  restartBackOff(): void {
    this.failureCount = 0;
    this.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
    }
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      this.cancelRetry();
      try {
        await this.work();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => this.run(),
      getRetryDelayMs(this.failureCount),
    );
    if (this.failureCount === 1) {
      this.onFirstFailure(error);
    }
  }
}
