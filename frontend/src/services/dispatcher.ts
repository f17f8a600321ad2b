import {
  failedOutcome,
  LIMITS,
  type Outcome,
  type Parcel,
  type Problem,
  realId,
  Refusal,
  type Sender,
  type SyncReply,
} from "@handtrail/domain";
import { type Backend, isFinal, Unreachable } from "../api/backend";
import type { Device } from "./device";
import type { Outbox } from "./outbox";
import { imageKindOf, isPhoto, type OutboxItem } from "./outboxItem";
import type { WorkingSet } from "./workingSet";

const MOST_FAULTS = 5;
/** A character takes at most three bytes, so a batch stays well within the limit on JSON. */
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;
/** So that a long queue of signed deliveries shows progress on a weak signal. */
const BATCH_UPLOADS = 20;

const IMAGE_GONE: Problem = {
  status: 410,
  code: "image_gone",
  message: "The photo is no longer on this phone.",
};

/** The server failed on an action, which is kept for the next try. */
class ServerFault extends Error {}

interface Route {
  device: Device;
  backend: Backend;
  outbox: Outbox;
  workingSet: WorkingSet;
  /** The deactivated user whose outbox this is, when an admin hands it in. */
  onBehalfOf?: string;
  onParked?(items: OutboxItem[]): void;
}

/** Sends an outbox. Whatever it throws means "try later", and leaves the rest queued. */
export class Dispatcher {
  private readonly uploads = new Map<string, Promise<void>>();

  constructor(private readonly route: Route) {}

  /** Sends everything but photos, in order. */
  async sendQueue(): Promise<void> {
    while (this.route.outbox.pending().some((item) => !isPhoto(item))) {
      const batch = await this.nextBatch();
      if (batch.length > 0) await this.sendBatch(batch);
    }
  }

  /** Sends the photos whose parcels the server has heard of. This runs beside the queue. */
  async sendPhotos(): Promise<void> {
    const { outbox } = this.route;
    for (let next = outbox.pending()[0]; next && isPhoto(next); next = outbox.pending()[0])
      await this.upload(next);
  }

  private sender(): Sender {
    return {
      sentAt: new Date(this.route.device.now()).toISOString(),
      onBehalfOf: this.route.onBehalfOf,
    };
  }

  private recordOf({ action }: OutboxItem): string {
    return realId(this.route.workingSet.holdings.get().ledger, action.recordId);
  }

  private onServer(item: OutboxItem): Parcel | undefined {
    return this.route.workingSet.holdings.get().ledger.packages.get(this.recordOf(item));
  }

  /** The images of which the server must have one before it accepts this action. */
  private evidenceFor(item: OutboxItem, queue: OutboxItem[]): OutboxItem[] {
    if (imageKindOf(item.action)) return [item];
    if (item.action.type !== "package.damaged" || this.onServer(item)?.photoCount) return [];
    return queue.filter((other) => isPhoto(other) && this.recordOf(other) === this.recordOf(item));
  }

  /** The head of the queue, once the images that it rests on are up. */
  private async nextBatch(): Promise<OutboxItem[]> {
    const queue = this.route.outbox.pending();
    const batch: OutboxItem[] = [];
    let [characters, uploads] = [0, 0];
    for (const item of queue.filter((queued) => !isPhoto(queued)).slice(0, LIMITS.batchActions)) {
      const evidence = this.evidenceFor(item, queue);
      characters += JSON.stringify(item.action).length;
      // An image needs its parcel on the server, and the batch so far may be what creates that.
      const mustWait = evidence.length > 0 && (!this.onServer(item) || uploads++ >= BATCH_UPLOADS);
      if (batch.length > 0 && (mustWait || characters > BATCH_CHARACTERS)) break;
      for (const image of evidence) {
        await this.upload(image);
        if (!this.isParked(image)) break;
      }
      if (evidence.length === 0 || !this.isParked(item)) batch.push(item);
    }
    return batch;
  }

  private isParked({ action }: OutboxItem): boolean {
    return this.route.outbox.items
      .get()
      .some((item) => item.parked && item.action.id === action.id);
  }

  /** Uploads an item's image once, though the queue and the photos may both ask for it. */
  private upload(item: OutboxItem): Promise<void> {
    const { id } = item.action;
    const upload =
      this.uploads.get(id) ??
      this.sendImage(item).catch((error: unknown) => {
        this.uploads.delete(id);
        throw error;
      });
    this.uploads.set(id, upload);
    return upload;
  }

  private async sendImage(item: OutboxItem): Promise<void> {
    const { backend, outbox, workingSet } = this.route;
    const { id, recordId, at, siteId, revision } = item.action;
    const file = await outbox.images.open(id);
    // Without its signature a delivery is still sent: another tab may have uploaded it.
    if (!file)
      return isPhoto(item)
        ? this.settle([item], [failedOutcome(id, "refused", IMAGE_GONE)])
        : undefined;
    try {
      const { record } = await backend.upload(recordId, id, file, {
        kind: isPhoto(item) ? "photo" : "signature",
        at,
        siteId,
        revision,
        ...this.sender(),
      });
      if (!isPhoto(item)) return;
      await Promise.all([workingSet.absorb({ packages: [record] }), outbox.remove([item])]);
    } catch (error) {
      if (isFinal(error)) return this.settle([item], [failedOutcome(id, "refused", error.problem)]);
      if (error instanceof Refusal && error.problem.status === 500)
        return this.settle([item], [failedOutcome(id, "fault", error.problem)]);
      throw error;
    }
  }

  private async sendBatch(batch: OutboxItem[]): Promise<void> {
    const { backend, workingSet } = this.route;
    let reply: SyncReply;
    try {
      reply = await backend.sync({ actions: batch.map(({ action }) => action), ...this.sender() });
    } catch (error) {
      if (!isFinal(error) || error.problem.status !== 413) throw error;
      // Something on the way takes less than our server does.
      if (batch.length === 1)
        return this.settle(
          batch,
          batch.map(({ action }) => failedOutcome(action.id, "refused", error.problem)),
        );
      return this.sendBatch(batch.slice(0, batch.length / 2));
    }
    const { outcomes, ...records } = reply;
    if (outcomes.length === 0 || outcomes.some(({ id }, i) => id !== batch[i]?.action.id))
      throw new Unreachable();
    const aliases = outcomes.flatMap(({ result, recordId }, i) => {
      const id = batch[i]?.action.recordId;
      return result === "applied" && id && recordId && id !== recordId ? [{ id, recordId }] : [];
    });
    // The results are stored before the actions go, so that a kill in between shows no old state.
    await workingSet.absorb({ ...records, aliases });
    await this.settle(batch, outcomes);
  }

  private async settle(batch: OutboxItem[], outcomes: Outcome[]): Promise<void> {
    const { outbox, onParked } = this.route;
    const changed = batch.flatMap((item, i) => {
      const outcome = outcomes[i];
      if (!outcome || outcome.result === "applied") return [];
      const faults = item.faults + Number(outcome.result === "fault");
      return {
        ...item,
        faults,
        parked: outcome.result === "fault" && faults < MOST_FAULTS ? null : outcome,
      };
    });
    await outbox.remove(batch.filter((_, i) => outcomes[i]?.result === "applied"));
    await outbox.update(changed);
    const parked = changed.filter((item) => item.parked);
    if (parked.length > 0) onParked?.(parked);
    if (parked.length < changed.length)
      throw new ServerFault("The server could not take an earlier scan. Try again later.");
  }
}
