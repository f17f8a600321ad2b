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
import { type Backend, isFinal, statusOf, Unreachable } from "../api/backend";
import type { Device } from "./device";
import { Observable } from "./observable";
import type { Outbox } from "./outbox";
import { imageKindOf, isPhoto, type OutboxItem } from "./outboxItem";
import type { WorkingSet } from "./workingSet";

const MOST_FAULTS = 5;
/** A character takes at most three bytes, so a batch stays well within the limit on JSON. */
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;
/** So that a long queue of signed deliveries shows progress on a weak signal. */
const BATCH_UPLOADS = 20;
/** A batch of this many does not fail for its length. */
const SMALL_BATCH = 15;

const IMAGE_GONE: Problem = {
  status: 410,
  code: "image_gone",
  message: "The photo is no longer on this phone.",
};

const HELD_UP: Problem = {
  status: 500,
  code: "server_fault",
  message: "The server could not take an earlier scan. Try again later.",
};

interface Route {
  device: Device;
  backend: Backend;
  outbox: Outbox;
  workingSet: WorkingSet;
  /** The deactivated user whose outbox this is, when an admin hands it in. */
  onBehalfOf?: string;
}

/** Sends an outbox. Whatever it throws means "try later", and leaves the rest queued. */
export class Dispatcher {
  /** The actions that the last reply parked, except those that only follow a refused one. */
  readonly justParked = new Observable<OutboxItem[]>([]);
  /** The ids of the actions whose images are on their way up. */
  readonly uploading = new Observable<string[]>([]);
  private readonly uploads = new Map<string, Promise<void>>();
  private batchSize: number = LIMITS.batchActions;

  constructor(private readonly route: Route) {}

  /** Sends everything but photos, in order. */
  async sendQueue(): Promise<void> {
    const { backend, outbox } = this.route;
    for (;;) {
      while (outbox.pending().some((item) => !isPhoto(item))) {
        const batch = await this.nextBatch();
        if (batch.length > 0) await this.sendBatch(batch);
      }
      const settled = outbox.items
        .get()
        .filter((item) => item.settled)
        .slice(0, LIMITS.batchActions);
      if (settled.length === 0) return;
      await backend.sync({ actions: [], settled: settled.map(({ action }) => action.id) });
      await outbox.remove(settled);
    }
  }

  /** Sends the photos whose parcels the server has heard of. This runs beside the queue. */
  async sendPhotos(): Promise<void> {
    const { outbox } = this.route;
    for (let next = outbox.pending()[0]; next && isPhoto(next); next = outbox.pending()[0])
      await this.upload(next);
  }

  private senderOf(item?: OutboxItem): Sender {
    const onBehalfOf = item?.onBehalfOf ?? this.route.onBehalfOf;
    return { sentAt: new Date(this.route.device.now()).toISOString(), onBehalfOf };
  }

  private recordOf({ action }: OutboxItem): string {
    return realId(this.route.workingSet.holdings.get().ledger, action.recordId);
  }

  private onServer(item: OutboxItem): Parcel | undefined {
    return this.route.workingSet.holdings.get().ledger.packages.get(this.recordOf(item));
  }

  /** The item as the outbox holds it now. Undefined once it has been applied. */
  private latest({ action }: OutboxItem): OutboxItem | undefined {
    return this.route.outbox.items.get().find((item) => item.action.id === action.id);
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
    for (const item of queue.filter((queued) => !isPhoto(queued)).slice(0, this.batchSize)) {
      const evidence = this.evidenceFor(item, queue);
      characters += JSON.stringify(item.action).length;
      // An image needs its parcel on the server, and the batch so far may be what creates that.
      const mustWait = evidence.length > 0 && (!this.onServer(item) || uploads++ >= BATCH_UPLOADS);
      const isAnothers = item.onBehalfOf !== batch[0]?.onBehalfOf;
      if (batch.length > 0 && (mustWait || isAnothers || characters > BATCH_CHARACTERS)) break;
      for (const image of evidence) {
        await this.upload(image);
        if (!this.latest(image)?.parked) break;
      }
      if (evidence.length === 0 || !this.latest(item)?.parked) batch.push(item);
    }
    return batch;
  }

  /** Uploads an item's image once, though the queue and the photos may both ask for it. */
  private async upload(asked: OutboxItem): Promise<void> {
    const item = this.latest(asked);
    if (!item || item.parked) return;
    const { id } = item.action;
    const started = this.uploads.get(id);
    if (started) return started;
    const upload = this.sendImage(item);
    this.uploads.set(id, upload);
    this.uploading.set([...this.uploading.get(), id]);
    try {
      await upload;
    } catch (error) {
      this.uploads.delete(id);
      throw error;
    } finally {
      this.uploading.set(this.uploading.get().filter((other) => other !== id));
    }
  }

  private async sendImage(item: OutboxItem): Promise<void> {
    const { backend, outbox, workingSet } = this.route;
    const { id, recordId, at, siteId, revision } = item.action;
    const kind = isPhoto(item) ? "photo" : "signature";
    let record: Parcel;
    try {
      const file = await outbox.images.open(id);
      if (!file) throw Refusal.of(IMAGE_GONE);
      const fields = { kind, at, siteId, revision, ...this.senderOf(item) } as const;
      ({ record } = await backend.upload(recordId, id, file, fields));
    } catch (error) {
      if (error instanceof Refusal && statusOf(error) === 500)
        return this.conclude([item], [failedOutcome(id, "fault", error.problem)]);
      if (!isFinal(error)) return this.tryLater([item], error);
      // A delivery is sent all the same: its signature may have gone up before, and the server knows.
      if (kind === "photo")
        await this.conclude([item], [failedOutcome(id, "refused", error.problem)]);
      return;
    }
    if (kind === "signature") return;
    await workingSet.absorb({ packages: [record] });
    await outbox.remove([item]);
    this.uploads.delete(id);
  }

  private async sendBatch(batch: OutboxItem[]): Promise<void> {
    const { backend, workingSet } = this.route;
    const actions = batch.map(({ action }) => action);
    let reply: SyncReply;
    try {
      reply = await backend.sync({ actions, ...this.senderOf(batch[0]) });
    } catch (error) {
      return this.batchFailed(batch, error);
    }
    const { outcomes, ...records } = reply;
    if (outcomes.length === 0 || outcomes.some(({ id }, i) => id !== actions[i]?.id))
      throw new Unreachable();
    this.batchSize = Math.min(this.batchSize * 2, LIMITS.batchActions);
    const aliases = outcomes.flatMap(({ result, recordId }, i) => {
      const id = actions[i]?.recordId;
      return result === "applied" && id && recordId && id !== recordId ? [{ id, recordId }] : [];
    });
    // The results are stored before the actions go, so that a kill in between shows no old state.
    await workingSet.absorb({ ...records, aliases });
    await this.conclude(batch, outcomes);
  }

  private async batchFailed(batch: OutboxItem[], error: unknown): Promise<void> {
    const tooLarge = statusOf(error) === 413;
    // A weak signal, a busy server or a strict proxy may still take half of it.
    this.batchSize = Math.max(Math.ceil(batch.length / 2), tooLarge ? 1 : SMALL_BATCH);
    if (tooLarge && batch.length > 1) return;
    // Work taken over from a user who is active again must not hold up the admin's own.
    if (!isFinal(error) || !(tooLarge || batch[0]?.onBehalfOf)) return this.tryLater(batch, error);
    const refusals = batch.map(({ action }) => failedOutcome(action.id, "refused", error.problem));
    await this.conclude(batch, refusals);
  }

  private async tryLater(items: OutboxItem[], error: unknown): Promise<never> {
    await this.route.outbox.update(items.map((item) => ({ ...item, attempts: item.attempts + 1 })));
    throw error;
  }

  private async conclude(batch: OutboxItem[], outcomes: Outcome[]): Promise<void> {
    const { outbox } = this.route;
    const failed = batch.flatMap((item, i): OutboxItem[] => {
      const outcome = outcomes[i];
      if (!outcome || outcome.result === "applied") return [];
      if (outcome.result !== "fault") return [{ ...item, parked: outcome }];
      const [attempts, faults] = [item.attempts + 1, item.faults + 1];
      return [{ ...item, attempts, faults, parked: faults < MOST_FAULTS ? null : outcome }];
    });
    await outbox.remove(batch.filter((_, i) => outcomes[i]?.result === "applied"));
    const kept = await outbox.update(failed);
    for (const { id } of outcomes) this.uploads.delete(id);
    const parked = kept.filter((item) => item.parked);
    const rootFailures = parked.filter((item) => item.parked?.problem?.code !== "follows_refusal");
    if (rootFailures.length > 0) this.justParked.set(rootFailures);
    if (parked.length < kept.length) throw Refusal.of(HELD_UP);
  }
}
