import { MINUTE, SECOND } from "@handtrail/domain";

const LEAST_REST = 5 * SECOND;
const RETRY_DELAYS = [LEAST_REST, 30 * SECOND, 2 * MINUTE];
const LAST_RETRY_DELAY = 10 * MINUTE;

/** Work that runs one at a time, and after a failure again on the retry schedule. */
export class Errand {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private current: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<void>;
  private hurriedAt = -Infinity;
  private stopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly interval?: number,
  ) {}

  get isBackingOff(): boolean {
    return this.failures > 0;
  }

  /** Resolves after a whole run that began after this call, and rejects as that run did. */
  run(): Promise<void> {
    if (this.waiting) return this.waiting;
    const run = this.current.then(() => this.attempt());
    [this.waiting, this.current] = [run, run.catch(() => undefined)];
    return run;
  }

  /** Cuts a wait short, with a rest in between: where only some calls fail, it would spin. */
  hurry(): void {
    if (!this.timer || !this.isBackingOff) return;
    this.runIn(Math.max(0, this.hurriedAt + LEAST_REST - performance.now()));
    this.hurriedAt = performance.now();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private runIn(delay: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.run(), delay);
  }

  private async attempt(): Promise<void> {
    this.waiting = undefined;
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.stopped) return;
    let delay = this.interval;
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      delay = RETRY_DELAYS[this.failures++] ?? LAST_RETRY_DELAY;
      throw error;
    } finally {
      if (delay) this.runIn(delay);
    }
  }
}
