import { retryAfterMsOf } from '../api/ApiFailure';
import { Observable } from '../Observable';
import { Wait } from '../Wait';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** Repeats some work while started, one run at a time, and backs off while it fails. */
export class RetryingLoop {
  /** Why the last run failed, or null. */
  readonly failure = new Observable<unknown>(null);
  /** Until this is over, a run fails as the last one did, without calling the server. */
  private askedWait = new Wait();
  private isStarted = false;
  private failures = 0;
  /** `runSoon` was called after the last run began. */
  private isWanted = false;
  private timer?: ReturnType<typeof setTimeout>;
  private lastRun: Promise<void> = Promise.resolve();
  private waitingRun: Promise<void> | null = null;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly intervalMs: () => number,
  ) {}

  start() {
    this.isStarted = true;
    this.failures = 0;
    this.runSoon();
  }

  /** A run that is under way finishes. */
  stop() {
    this.isStarted = false;
    clearTimeout(this.timer);
  }

  /** Runs without waiting for the interval, unless the loop is stopped or backing off. */
  runSoon() {
    this.isWanted = true;
    if (this.isStarted && this.failures === 0) void this.run();
  }

  /** Settles with a run that began after this call. Calls during a run share the next one. */
  run(): Promise<void> {
    if (this.waitingRun) return this.waitingRun;
    const run = this.lastRun.then(() => {
      this.waitingRun = null;
      this.isWanted = false;
      clearTimeout(this.timer);
      return this.attempt();
    });
    this.waitingRun = run;
    this.lastRun = run.then(
      () => this.scheduleAfter(0),
      () => this.scheduleAfter(this.failures + 1),
    );
    return run;
  }

  private async attempt() {
    if (!this.askedWait.isOver) throw this.failure.get();
    try {
      await this.work();
      this.failure.set(null);
    } catch (error) {
      this.askedWait = new Wait(retryAfterMsOf(error));
      this.failure.set(error);
      throw error;
    }
  }

  private scheduleAfter(failures: number) {
    this.failures = failures;
    if (!this.isStarted) return;
    const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    const retryMs = Math.max(backoffMs, this.askedWait.remainingMs);
    const restMs = this.isWanted ? 0 : this.intervalMs();
    this.timer = setTimeout(() => void this.run(), failures > 0 ? retryMs : restMs);
  }
}
