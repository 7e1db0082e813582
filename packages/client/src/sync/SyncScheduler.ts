import { MS_PER_MINUTE, MS_PER_SECOND } from '@ride/core/time/durations';

const POLL_INTERVAL_MS = MS_PER_MINUTE;
const FIRST_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 45 * MS_PER_SECOND;

interface SyncSchedulerOptions {
  sync: () => Promise<void>;
  onResult: (result: PromiseSettledResult<void>) => void;
}

/** Decides when to sync: on request, once a minute, and after a failure with jittered exponential backoff. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;
  private isRunning = false;
  private requestCount = 0;

  constructor(private readonly options: SyncSchedulerOptions) {}

  /** Enabling syncs at once. A disabled scheduler starts nothing. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    this.requestSync();
  }

  /** Syncs now, or once more after the sync in progress. */
  requestSync(): void {
    clearTimeout(this.timer);
    this.requestCount += 1;
    if (this.isEnabled && !this.isRunning) void this.runSync();
  }

  private async runSync(): Promise<void> {
    const requestCountAtStart = this.requestCount;
    this.isRunning = true;
    const [result] = await Promise.allSettled([this.options.sync()]);
    this.isRunning = false;
    this.failureCount = result.status === 'fulfilled' ? 0 : this.failureCount + 1;
    this.options.onResult(result);
    if (!this.isEnabled) return;
    this.timer = setTimeout(
      () => this.requestSync(),
      this.requestCount === requestCountAtStart ? this.getDelayMs() : 0,
    );
  }

  private getDelayMs(): number {
    if (this.failureCount === 0) return POLL_INTERVAL_MS;
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1));
    return (maxDelayMs * (1 + Math.random())) / 2;
  }
}
