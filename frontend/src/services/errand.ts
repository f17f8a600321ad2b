import { MINUTE, SECOND } from "@handtrail/domain";
import type { Device } from "./device";

const LEAST_REST = 5 * SECOND;
const RETRY_DELAYS = [LEAST_REST, 30 * SECOND, 2 * MINUTE];
const LAST_RETRY_DELAY = 10 * MINUTE;

/** Work that runs one at a time, and after a failure again on the retry schedule. */
export class Errand {
  private failures = 0;
  private cancelTimer?: () => void;
  private cancelRest?: () => void;
  private hurriedInRest = false;
  private current: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<void>;
  private stopped = false;

  constructor(
    private readonly later: Device["later"],
    private readonly work: () => Promise<void>,
    private readonly interval?: number,
  ) {}

  get isBackingOff(): boolean {
    return this.failures > 0 && !!this.cancelTimer;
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
    if (!this.isBackingOff || this.stopped) return;
    this.hurriedInRest = !!this.cancelRest;
    if (this.hurriedInRest) return;
    this.cancelRest = this.later(LEAST_REST, () => {
      this.cancelRest = undefined;
      if (this.hurriedInRest) this.hurry();
    });
    void this.run();
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
    this.cancelRest?.();
  }

  private async attempt(): Promise<void> {
    this.waiting = undefined;
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    if (this.stopped) return;
    let delay = this.interval;
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      delay = RETRY_DELAYS[this.failures++] ?? LAST_RETRY_DELAY;
      throw error;
    } finally {
      if (delay && !this.stopped) this.cancelTimer = this.later(delay, () => void this.run());
    }
  }
}
