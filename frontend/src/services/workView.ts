import {
  type Action,
  ACTION_INPUTS,
  type Actor,
  decide,
  type Decision,
  Draft,
  eventOf,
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
import { imageKindOf, type OutboxItem } from "./outboxItem";
import type { Holdings } from "./workingSet";

function merged<Row extends { id: string }, Key extends keyof Row>(
  held: Table<Row, Key>,
  drafted: Table<Row, Key>,
): Row[] {
  return [...held.own().filter(({ id }) => !drafted.holds(id)), ...drafted.own()];
}

/** Decides an action on the phone, as the server will. Its own image counts as uploaded. */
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
  return decide(
    action,
    {
      ...ledger,
      sites: { get: (id) => sites.find((site) => site.id === id), where: () => [] },
      images: { get: (id) => kind && { id, kind, packageId: action.recordId }, where: () => [] },
    },
    actor,
  );
}

/** What screens show: the server's last state, with the pending actions laid over it. */
export class WorkView {
  readonly ledger: Draft;
  private parcelList?: Parcel[];

  constructor(
    readonly profile: Profile,
    readonly holdings: Holdings,
    /** The outbox: pending and parked. */
    readonly items: readonly OutboxItem[],
    earlier?: WorkView,
  ) {
    // A new scan is laid on top, so that it costs the same however long the queue is.
    const grew =
      earlier?.holdings === holdings &&
      earlier.profile === profile &&
      earlier.items.every((item, i) => item === items[i]);
    this.ledger = grew ? earlier.ledger : new Draft(holdings.ledger);
    const parked = new Set(items.flatMap((item) => (item.parked ? item.action.id : [])));
    for (const { action } of items.slice(grew ? earlier.items.length : 0)) {
      const payload = ACTION_INPUTS[action.type].safeParse(action.payload).data;
      if (!payload || parked.has(action.id)) continue;
      // An earlier action that has left the outbox was applied, and its result is in the holdings.
      const waits =
        action.after && (parked.has(action.after) || this.ledger.outcomes.get(action.after));
      this.ledger.absorb(
        foresee({ ...action, payload, after: waits ? action.after : null }, this.ledger, profile)
          .writes,
      );
    }
  }

  parcel(id: string): Parcel | undefined {
    return this.ledger.packages.get(realId(this.ledger, id));
  }

  order(id: string): Order | undefined {
    return this.ledger.orders.get(realId(this.ledger, id));
  }

  /** This site's open and recently finished parcels, in no order. */
  parcels(): Parcel[] {
    this.parcelList ??= merged(this.holdings.ledger.packages, this.ledger.packages).filter(
      this.isHere,
    );
    return this.parcelList;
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

  private readonly isHere = ({ siteId }: { siteId: string }): boolean =>
    siteId === this.profile.user.siteId;
}
