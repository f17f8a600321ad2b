import { SECOND } from "@handtrail/domain";
import { isFinal, Unreachable } from "../api/backend";
import type { Device } from "./device";
import { Errand } from "./errand";
import { Observable } from "./observable";

const POLL_INTERVAL = 20 * SECOND;

interface Link {
  /** Whether the last call failed to reach the API. */
  offline: boolean;
}

interface Errands {
  sendQueue(): Promise<void>;
  sendPhotos(): Promise<void>;
  /** The profile and the working set. */
  refresh(): Promise<void>;
}

/** Decides when the phone talks to the server. */
export class Courier {
  readonly link = new Observable<Link>({ offline: false });
  private readonly queue: Errand;
  private readonly photos: Errand;
  private readonly refresh: Errand;

  constructor(errands: Errands, later: Device["later"]) {
    this.photos = new Errand(later, errands.sendPhotos);
    this.queue = new Errand(later, async () => {
      await errands.sendQueue();
      if (!this.photos.isBackingOff) void this.photos.run();
    });
    this.refresh = new Errand(later, errands.refresh, POLL_INTERVAL);
  }

  /** Something was queued. It goes at once, unless the phone is waiting to try again. */
  nudge(): void {
    if (!this.queue.isBackingOff) void this.queue.run();
  }

  /** Sends what is queued, photos aside, or throws why it cannot. */
  flush(): Promise<void> {
    return this.queue.run();
  }

  /** Fetches the profile and what has changed, or throws why it cannot. */
  catchUp(): Promise<void> {
    return this.refresh.run();
  }

  /** Tries everything at once. Says whether all of it got through. */
  async syncNow(): Promise<boolean> {
    const sent = await Promise.allSettled([this.queue.run()]);
    const rest = await Promise.allSettled([this.refresh.run(), this.photos.run()]);
    return [...sent, ...rest].every(({ status }) => status === "fulfilled");
  }

  /** Told of every call's end. Any that gets through ends the wait for the others. */
  hear(error?: unknown): void {
    const offline = error instanceof Unreachable;
    if (offline !== this.link.get().offline) this.link.set({ offline });
    if (error && !isFinal(error)) return;
    for (const errand of [this.queue, this.refresh, this.photos]) errand.hurry();
  }

  stop(): void {
    for (const errand of [this.queue, this.refresh, this.photos]) errand.stop();
  }
}
