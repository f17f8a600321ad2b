import {
  MINUTE,
  type Outcome,
  type Profile,
  type QueueableType,
  Refusal,
  refuse,
  type SyncReply,
} from "@handtrail/domain";
import { type Backend, type CallWatcher, statusOf, Unreachable } from "../api/backend";
import { lostWorkIn, planAgain, type RepeatedStep, type LostWork } from "./attention";
import { Courier } from "./courier";
import type { Device } from "./device";
import { Dispatcher } from "./dispatcher";
import { type Intent, Plan } from "./intents";
import { Observable } from "./observable";
import { Outbox } from "./outbox";
import { WorkingSet } from "./workingSet";
import { WorkView } from "./workView";

/** An image is stored just before its action, so another tab's must be given time to be claimed. */
const STRAY_GRACE = MINUTE;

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
  readonly dispatcher: Dispatcher;
  readonly courier: Courier;
  readonly profile: Observable<Profile>;
  readonly view: Observable<WorkView>;
  private saving: Promise<unknown> = Promise.resolve();
  private imageNamesAtOpen: string[] = [];
  private readonly onClose: (() => void)[] = [];

  constructor(private readonly start: ShiftStart) {
    const { device, server, profile } = start;
    this.device = device;
    this.server = server;
    this.backend = start.connect((error) => {
      if (statusOf(error) === 401) start.onLapsed();
      this.courier.hear(error);
    });
    this.outbox = new Outbox(device, server, profile.user.id);
    this.workingSet = new WorkingSet(device, profile.user.id);
    this.dispatcher = new Dispatcher(this);
    this.courier = new Courier(
      {
        sendQueue: () => this.dispatcher.sendQueue(),
        sendPhotos: () => this.dispatcher.sendPhotos(),
        refresh: () => this.refresh(),
      },
      device.later,
    );
    this.profile = new Observable(profile);

    const [{ holdings }, { items }] = [this.workingSet, this.outbox];
    this.view = new Observable(new WorkView(profile, holdings.get(), []));
    for (const source of [this.profile, holdings, items]) {
      source.subscribe(() =>
        this.view.set(
          new WorkView(this.profile.get(), holdings.get(), items.get(), this.view.get()),
        ),
      );
    }
  }

  /** Reads what the phone holds. It needs no signal. */
  async open(): Promise<void> {
    const { device, outbox, courier } = this;
    const [images] = await Promise.all([
      outbox.images.list(),
      outbox.load(),
      this.workingSet.load(),
    ]);
    this.imageNamesAtOpen = images;
    this.onClose.push(
      this.scheduleImageCleanup(),
      device.watchKeys(async (key) => {
        const change = await outbox.follow(key);
        // The other tab got through, so this one need not wait.
        if (change === "gone") courier.hear();
        if (change) courier.nudge();
      }),
    );
  }

  /** Schedules the deletion of images that an app kill orphaned. Returns a cancel function. */
  scheduleImageCleanup(): () => void {
    return this.device.later(STRAY_GRACE, () => {
      this.outbox.sweep(this.imageNamesAtOpen).catch(() => undefined);
    });
  }

  close(): void {
    this.courier.stop();
    for (const stop of this.onClose) stop();
  }

  /** Queues actions, all or none, and resolves once they are stored. The outcomes are the foreseen ones. */
  record(...intents: Intent<QueueableType>[]): Promise<Outcome[]> {
    return this.save(async () => {
      const plan = this.plan();
      const outcomes = intents.map((intent) => plan.add(intent));
      await this.outbox.add(plan.items, plan.imageUris);
      return outcomes;
    });
  }

  /** What applying lost work again would come to. Nothing is stored. */
  rehearse(work: LostWork): RepeatedStep[] {
    return planAgain(work, this.plan(), (actionId) => actionId);
  }

  /** Queues a record's lost work anew. Steps that the rules do not allow stay parked. */
  applyAgain(recordId: string): Promise<void> {
    return this.save(async () => {
      const work = this.lostWorkOn(recordId);
      if (!work.whole) refuse("not_whole", "Later steps on this record have yet to be sent.");
      const imageUris = await this.outbox.imageUrisOf(work.items);
      const plan = this.plan();
      const steps = planAgain(work, plan, (actionId) => imageUris.get(actionId));
      const repeated = steps.flatMap(({ item, obstacle }) => (obstacle ? [] : item));
      const obstacle = repeated.length === 0 && steps[0]?.obstacle;
      if (obstacle) refuse("not_allowed", obstacle);
      await this.outbox.add(plan.items, plan.imageUris, repeated);
    });
  }

  /** Gives up a record's lost work. */
  dismiss(recordId: string): Promise<void> {
    return this.save(() => this.outbox.add([], new Map(), this.lostWorkOn(recordId).items));
  }

  /** Runs work that cannot be queued, after what is queued. `what` names it: "Printing a label". */
  async online<T>(what: string, work: (backend: Backend) => Promise<T>): Promise<T> {
    try {
      await this.saving;
      await this.courier.flush();
      return await work(this.backend);
    } catch (error) {
      throw error instanceof Unreachable
        ? new Unreachable(`${what} needs a connection. Try again when you are back online.`)
        : error;
    }
  }

  /** Has the server do an action now. A refusal or a conflict is thrown. */
  async perform(what: string, intent: Intent): Promise<SyncReply & { outcome: Outcome }> {
    // Made before the queue is sent, so that it builds on what the user saw.
    const action = this.plan().actionFor(intent);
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

  private plan(): Plan {
    return new Plan(this.view.get(), this.device, this.outbox.nextPlace());
  }

  /** One save at a time, so that each is planned on the result of the last. */
  private save<T>(work: () => Promise<T>): Promise<T> {
    const saved = this.saving.then(work);
    this.saving = saved.then(
      () => this.courier.nudge(),
      () => undefined,
    );
    return saved;
  }

  private lostWorkOn(recordId: string): LostWork {
    return (
      lostWorkIn(this.view.get()).find(({ id }) => id === recordId) ??
      refuse("settled", "This has already been dealt with.")
    );
  }

  private async refresh(): Promise<void> {
    const profile = await this.backend.me();
    if (JSON.stringify(profile) !== JSON.stringify(this.profile.get())) {
      this.profile.set(profile);
      await this.start.onProfile(profile);
    }
    await this.workingSet.catchUp(this.backend);
  }
}
