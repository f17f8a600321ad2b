import {
  type Outcome,
  type Profile,
  type QueueableType,
  Refusal,
  type SyncReply,
} from "@handtrail/domain";
import { type Backend, type CallWatcher, statusOf, Unreachable } from "../api/backend";
import { Courier } from "./courier";
import type { Device } from "./device";
import { Dispatcher } from "./dispatcher";
import { actionFor, type Intent, planIntents } from "./intents";
import { Observable } from "./observable";
import { Outbox } from "./outbox";
import type { OutboxItem } from "./outboxItem";
import { WorkingSet } from "./workingSet";
import { WorkView } from "./workView";

interface ShiftStart {
  device: Device;
  server: string;
  profile: Profile;
  connect(watch: CallWatcher): Backend;
  onProfile(profile: Profile): Promise<void>;
  /** The server no longer accepts the token. */
  onLapsed(): void;
}

/** One signed-in user's time on this phone. Its outbox is only ever sent with their token. */
export class Shift {
  readonly device: Device;
  readonly server: string;
  readonly backend: Backend;
  readonly outbox: Outbox;
  readonly workingSet: WorkingSet;
  readonly courier: Courier;
  readonly profile: Observable<Profile>;
  readonly view: Observable<WorkView>;
  /** The actions that the last answer parked, for a toast. */
  readonly justParked = new Observable<OutboxItem[]>([]);
  private recording: Promise<unknown> = Promise.resolve();
  private stopWatching?: () => void;

  constructor(private readonly start: ShiftStart) {
    const { device, server, profile } = start;
    const backend = start.connect((error) => {
      if (statusOf(error) === 401) start.onLapsed();
      this.courier.hear(error);
    });
    const outbox = new Outbox(device, server, profile.user.id);
    const workingSet = new WorkingSet(device, profile.user.id);
    const dispatcher = new Dispatcher({
      device,
      backend,
      outbox,
      workingSet,
      onParked: (items) => this.justParked.set(items),
    });
    this.device = device;
    this.server = server;
    this.backend = backend;
    this.outbox = outbox;
    this.workingSet = workingSet;
    this.courier = new Courier(
      {
        sendQueue: () => dispatcher.sendQueue(),
        sendPhotos: () => dispatcher.sendPhotos(),
        refresh: () => this.refresh(),
      },
      device.now,
    );
    this.profile = new Observable(profile);
    this.view = new Observable(new WorkView(profile, workingSet.holdings.get(), []));
    for (const source of [this.profile, workingSet.holdings, outbox.items]) {
      source.subscribe(() =>
        this.view.set(
          new WorkView(
            this.profile.get(),
            workingSet.holdings.get(),
            outbox.items.get(),
            this.view.get(),
          ),
        ),
      );
    }
  }

  /** Reads what the phone holds. It needs no signal. */
  async open(): Promise<void> {
    await Promise.all([this.outbox.load(), this.workingSet.load()]);
    this.stopWatching = this.device.watchKeys(async (key) => {
      if (await this.outbox.follow(key)) this.courier.nudge();
    });
  }

  close(): void {
    this.courier.stop();
    this.stopWatching?.();
  }

  /** Queues actions, all or none, and resolves once they are stored. The outcomes are the foreseen ones. */
  record(...intents: Intent<QueueableType>[]): Promise<Outcome[]> {
    // One save at a time, so that each is planned on the result of the last.
    const saved = this.recording.then(async () => {
      const { items, imageUris, outcomes } = planIntents(
        intents,
        this.view.get(),
        this.device,
        this.outbox.nextPlace(),
      );
      await this.outbox.add(items, imageUris);
      this.courier.nudge();
      return outcomes;
    });
    this.recording = saved.catch(() => undefined);
    return saved;
  }

  /** Runs work that cannot be queued, after what is queued. `what` names it: "Printing a label". */
  async online<T>(what: string, work: (backend: Backend) => Promise<T>): Promise<T> {
    try {
      await this.courier.flush();
      return await work(this.backend);
    } catch (error) {
      throw error instanceof Unreachable
        ? new Unreachable(`${what} needs a connection. Try again when you are back online.`)
        : error;
    }
  }

  /** Has the server do an action now. A refusal or a conflict is thrown. */
  perform(what: string, intent: Intent): Promise<SyncReply & { outcome: Outcome }> {
    // Made before the queue is sent, so that it names the version that the user saw.
    const action = actionFor(intent, this.view.get().ledger, this.profile.get(), this.device);
    return this.online(what, async (backend) => {
      const { outcomes, ...records } = await backend.sync({
        actions: [action],
        sentAt: new Date(this.device.now()).toISOString(),
      });
      const [outcome] = outcomes;
      if (!outcome) throw new Unreachable();
      await this.workingSet.absorb(records);
      if (outcome.problem) throw Refusal.of(outcome.problem);
      return { ...records, outcomes, outcome };
    });
  }

  private async refresh(): Promise<void> {
    const profile = await this.backend.me();
    if (JSON.stringify(profile) !== JSON.stringify(this.profile.get())) {
      this.profile.set(profile);
      await this.start.onProfile(profile);
    }
    for (let more = true; more;) {
      const changes = await this.backend.changes(this.workingSet.cursor);
      await this.workingSet.advance(changes);
      more = changes.more;
    }
  }
}
