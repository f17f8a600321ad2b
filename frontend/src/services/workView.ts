import {
  type Action,
  ACTION_INPUTS,
  type Actor,
  decide,
  type Decision,
  Draft,
  eventOf,
  kindOf,
  type LedgerView,
  type Master,
  moduleSchema,
  type Order,
  type Parcel,
  type ParcelEvent,
  type Profile,
  realId,
  type Table,
} from "@handtrail/domain";
import { imageKindOf, lostIn, type OutboxItem } from "./outboxItem";
import type { Holdings } from "./workingSet";

function merged<Row extends { id: string }, Key extends keyof Row>(
  held: Table<Row, Key>,
  drafted: Table<Row, Key>,
): Row[] {
  return [...held.own().filter(({ id }) => !drafted.holds(id)), ...drafted.own()];
}

/**
 * Decides an action on the phone, as the server will. Its own image counts as uploaded. Versions are
 * left to the server: a newer record may be this very action's result, whose answer was lost.
 */
export function foresee(
  action: Action,
  ledger: LedgerView,
  { user, company, sites }: Profile,
): Decision {
  const kind = imageKindOf(action);
  const actor: Actor = {
    companyId: company.id,
    userId: user.id,
    userName: user.name,
    role: user.role,
    now: action.at,
    subscribed: company.modules,
    subscribedAt: (revision) => (revision < company.revision ? moduleSchema.options : []),
  };
  const record = ledger[kindOf(action.type)].get(realId(ledger, action.recordId));
  return decide(
    { ...action, version: record?.version, after: null },
    {
      ...ledger,
      sites: { get: (id) => sites.find((site) => site.id === id), where: () => [] },
      images: { get: (id) => kind && { id, kind, packageId: action.recordId }, where: () => [] },
    },
    actor,
  );
}

/** A draft, and the outbox that is laid over the holdings in it. Successive views share one. */
interface Overlay {
  ledger: Draft;
  items: readonly OutboxItem[];
  /** Cache of `WorkView.parcels`, cleared when an action is added to `ledger`. */
  parcels?: Parcel[];
}

/** What screens show: the server's last state, with the pending actions laid over it. */
export class WorkView {
  private overlay?: Overlay;
  private currentOverlay?: Overlay;

  constructor(
    readonly profile: Profile,
    readonly holdings: Holdings,
    /** The outbox: pending and parked. */
    readonly items: readonly OutboxItem[],
    earlier?: WorkView,
  ) {
    if (earlier?.holdings === holdings && earlier.profile === profile)
      this.overlay = earlier.overlay;
  }

  get ledger(): Draft {
    return this.getOverlay().ledger;
  }

  parcel(id: string): Parcel | undefined {
    return this.ledger.packages.get(realId(this.ledger, id));
  }

  order(id: string): Order | undefined {
    return this.ledger.orders.get(realId(this.ledger, id));
  }

  /** This site's open and recently finished parcels, in no order. */
  parcels(): Parcel[] {
    const overlay = this.getOverlay();
    overlay.parcels ??= merged(this.holdings.ledger.packages, overlay.ledger.packages).filter(
      this.isHere,
    );
    return overlay.parcels;
  }

  orders(): Order[] {
    return merged(this.holdings.ledger.orders, this.ledger.orders).filter(this.isHere);
  }

  /** This site's masters, and those shipped to it. */
  masters(): Master[] {
    return this.holdings.ledger.masters
      .own()
      .filter(
        (master) => this.isHere(master) || master.destinationSiteId === this.profile.user.siteId,
      );
  }

  /** Whether a record has changes that the server has not heard of. */
  isPending(id: string): boolean {
    return this.ledger.packages.holds(id) || this.ledger.orders.holds(id);
  }

  pendingEvents(packageId: string): ParcelEvent[] {
    return this.ledger.events
      .filter(({ skeleton }) => skeleton.packageId === packageId)
      .map((entry) => eventOf(entry));
  }

  /** Computed lazily, because a long sync creates many views that no screen reads. */
  private getOverlay(): Overlay {
    return (this.currentOverlay ??= this.applyPendingActions());
  }

  private applyPendingActions(): Overlay {
    const { items } = this;
    // A new scan is laid on top, so that it costs the same however long the queue is.
    const grew = this.overlay?.items.every(
      ({ action, parked }, i) => action === items[i]?.action && parked === items[i].parked,
    );
    if (!this.overlay || !grew)
      this.overlay = { ledger: new Draft(this.holdings.ledger), items: [] };
    const { ledger } = this.overlay;
    const lost = lostIn(items);
    for (const { action } of items.slice(this.overlay.items.length)) {
      const payload =
        !lost.has(action.id) && ACTION_INPUTS[action.type].safeParse(action.payload).data;
      if (payload) ledger.absorb(foresee({ ...action, payload }, ledger, this.profile).writes);
    }
    if (items.length > this.overlay.items.length) this.overlay.parcels = undefined;
    this.overlay.items = items;
    return this.overlay;
  }

  private readonly isHere = ({ siteId }: { siteId: string }): boolean =>
    siteId === this.profile.user.siteId;
}
