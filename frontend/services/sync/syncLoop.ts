import { retryDelayMs } from '@hyrox/domain/sync/backoff';
import { ApiError } from '../api/apiError';

/** How often an app left open looks for another device's changes. */
const IDLE_MS = 5 * 60_000;
/** A wrong `Retry-After` must not keep logs off the server for days. */
const MAX_HOLD_MS = 60 * 60_000;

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
  /** The server sent `Retry-After`, and that time has not passed. */
  private isHeld = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(sync: () => Promise<void>, report: SyncLoop['report']) {
    this.sync = sync;
    this.report = report;
  }

  /** Resolves, and never rejects, when a sync that began after this call has ended, or at once while held. */
  request(): Promise<void> {
    if (this.isHeld) return Promise.resolve();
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
    let holdMs = 0;
    while (this.askedAgain && !this.stopped && !holdMs) {
      this.askedAgain = false;
      this.report({ syncing: true });
      const error = await this.sync().then(
        () => undefined,
        (cause: Error) => cause,
      );
      this.failures = error ? this.failures + 1 : 0;
      holdMs = error instanceof ApiError ? Math.min(error.retryAfterMs ?? 0, MAX_HOLD_MS) : 0;
      if (!this.stopped) this.report({ syncing: this.askedAgain && !holdMs, error });
    }
    this.running = undefined;
    if (this.stopped) return;
    const delayMs = this.failures > 0 ? retryDelayMs(this.failures, Math.random()) : IDLE_MS;
    this.isHeld = holdMs > 0;
    // The backoff comes on top, so that the devices that were refused together do not return together.
    this.timer = setTimeout(() => {
      this.isHeld = false;
      void this.request();
    }, holdMs + delayMs);
  }
}
