import { retryDelayMs } from '@hyrox/domain/sync/backoff';

/** How often an app left open looks for another device's changes. */
const IDLE_MS = 5 * 60_000;

export interface SyncActivity {
  syncing: boolean;
  /** Why the last try failed. */
  error: Error | undefined;
}

/** Runs one sync at a time, and retries with backoff. */
export class SyncLoop {
  private readonly sync: () => Promise<void>;
  private readonly report: (activity: Partial<SyncActivity>) => void;
  private running: Promise<void> | undefined;
  private askedAgain = false;
  private stopped = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(sync: () => Promise<void>, report: SyncLoop['report']) {
    this.sync = sync;
    this.report = report;
  }

  /** Resolves, and never rejects, when a sync that began after this call has ended. */
  request(): Promise<void> {
    this.askedAgain = true;
    this.running ??= Promise.resolve().then(() => this.run());
    return this.running;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    while (this.askedAgain && !this.stopped) {
      this.askedAgain = false;
      this.report({ syncing: true });
      const error = await this.sync().then(
        () => undefined,
        (cause: Error) => cause,
      );
      this.failures = error ? this.failures + 1 : 0;
      if (!this.stopped) this.report({ syncing: this.askedAgain, error });
    }
    this.running = undefined;
    if (this.stopped) return;
    const delayMs = this.failures > 0 ? retryDelayMs(this.failures, Math.random()) : IDLE_MS;
    this.timer = setTimeout(() => void this.request(), delayMs);
  }
}
