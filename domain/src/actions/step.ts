import { type Module, requireModule } from "../company/access";
import type { Site } from "../company/records";
import type { Employee } from "../directory/employee";
import { binName, type StorageLocation } from "../directory/location";
import { type Draft, realId } from "../ledger/ledger";
import type { Master } from "../masters/master";
import type { Order } from "../orders/order";
import {
  believedTime,
  type EventDetails,
  type EventFacts,
  type EventSkeleton,
  type EventType,
} from "../packages/event";
import { isClosed, type Parcel } from "../packages/parcel";
import { found, type Problem, refuse, refuseField } from "../refusal";
import { type Action, isQueueable } from "./action";
import { type Actor, clearanceUnder, isImpossibleTime } from "./actor";
import type { Verdict } from "./rule";

/** What an event should say beyond what the parcel's change shows. */
export interface Telling {
  note?: string | null;
  recipient?: Employee;
  into?: StorageLocation;
  master?: Master;
  facts?: EventFacts;
  details?: EventDetails;
}

const CONFLICT: Problem = {
  status: 409,
  code: "version_conflict",
  message:
    "Someone else changed this first. Their status stands, and your scan is kept in the history.",
};

/** One action being decided: what its rule may read, and the ways in which it may write. */
export class Step {
  readonly site: Site;
  readonly recordId: string;
  /** When it happened, as far as that can be believed. */
  readonly at: string;
  private readonly times: Pick<EventSkeleton, "at" | "recordedAt" | "clockSuspect">;

  constructor(
    readonly ledger: Draft,
    readonly actor: Actor,
    readonly action: Action,
    /** The version that the action builds on. Null after a lost action, or if it named none. */
    readonly basis: number | null,
  ) {
    this.recordId = this.realId(action.recordId);
    this.site = found(ledger.sites.get(action.siteId), "site");
    this.times = {
      at: action.at,
      recordedAt: actor.now,
      clockSuspect: isImpossibleTime(action.at, actor),
    };
    this.at = believedTime(this.times);
  }

  requireModule(module: Module): void {
    const { actor, action } = this;
    requireModule(
      isQueueable(action.type) ? clearanceUnder(actor, action.revision) : actor,
      module,
    );
  }

  isStale(record: { version: number }): boolean {
    if (!this.action.after && !this.action.version)
      refuseField("version", "Send the record's version number.");
    return this.basis !== record.version;
  }

  realId(id: string): string {
    return realId(this.ledger, id);
  }

  employee(id: string): Employee {
    return found(this.ledger.employees.get(id), "employee");
  }

  location(id: string): StorageLocation {
    return found(this.ledger.locations.get(id), "location");
  }

  usableLocation(id: string): StorageLocation {
    const location = this.location(id);
    if (location.archived)
      refuse("location_deleted", `Location ${binName(location)} was deleted. Choose another.`);
    return location;
  }

  requireElsewhere(parcels: Parcel[], locationId: string): void {
    if (parcels.every((parcel) => parcel.locationId === locationId)) {
      refuse("same_location", "It is there already. Choose a different location.");
    }
  }

  masterOf({ masterId }: Parcel): Master | undefined {
    return masterId ? this.ledger.masters.get(masterId) : undefined;
  }

  /** Changes a parcel: a new version, and its event. */
  move(parcel: Parcel, type: EventType, change: Partial<Parcel>, telling: Telling = {}): Parcel {
    const after = { ...parcel, ...change, version: parcel.version + 1 };
    if (after.status !== parcel.status) after.statusAt = this.at;
    after.finishedAt =
      isClosed(after) || after.status === "shipped" ? (parcel.finishedAt ?? this.at) : null;
    return this.append(parcel, after, type, telling, true);
  }

  /** Adds an event that leaves the version alone, so that it makes nobody's action stale. */
  remark(parcel: Parcel, type: EventType, telling: Telling = {}, change?: Partial<Parcel>): void {
    this.append(parcel, { ...parcel, ...change }, type, telling, true);
  }

  /** The server's status stands, and the event is kept all the same. */
  lose(parcels: Parcel[], type: EventType, telling: Telling): Verdict {
    for (const parcel of parcels) this.append(parcel, parcel, type, telling, false);
    return { result: "conflict", basis: null, problem: CONFLICT };
  }

  changeOrder(order: Order, change: Partial<Order>): Order {
    const after = { ...order, version: order.version + 1, updatedAt: this.actor.now, ...change };
    this.ledger.orders.put(after);
    return after;
  }

  changeMaster(master: Master, change: Partial<Master>): Master {
    const after = { ...master, version: master.version + 1, updatedAt: this.actor.now, ...change };
    this.ledger.masters.put(after);
    return after;
  }

  alias(id: string, recordId: string): void {
    if (this.realId(id) === recordId) return;
    // An alias must never hide a record, or another alias.
    const { aliases, packages, orders, masters } = this.ledger;
    if ([aliases, packages, orders, masters].map((table) => table.get(id)).some(Boolean)) {
      refuse("id_taken", "Another record has this id.");
    }
    aliases.put({ id, recordId });
  }

  private append(
    before: Parcel,
    changed: Parcel,
    type: EventType,
    telling: Telling,
    applied: boolean,
  ): Parcel {
    const { actor, ledger } = this;
    const after = { ...changed, eventCount: before.eventCount + 1, updatedAt: actor.now };
    const binOf = (parcel: Parcel): StorageLocation | undefined =>
      parcel.locationId && before.locationId !== after.locationId
        ? ledger.locations.get(parcel.locationId)
        : undefined;
    const from = binOf(before);
    const into = telling.into ?? binOf(after);
    const master = telling.master ?? this.masterOf(after) ?? this.masterOf(before);
    const recipientEmployeeId = telling.recipient?.id ?? after.recipientEmployeeId;

    ledger.packages.put(after);
    ledger.events.push({
      skeleton: {
        packageId: after.id,
        seq: after.eventCount,
        actionId: this.action.id,
        type,
        applied,
        userId: actor.userId,
        handedInBy: actor.handedInBy?.id ?? null,
        siteId: this.site.id,
        statusBefore: before.eventCount === 0 ? null : before.status,
        statusAfter: after.status,
        recipientEmployeeId,
        fromLocationId: from?.id ?? null,
        toLocationId: into?.id ?? null,
        masterId: master?.id ?? null,
        ...this.times,
        facts: {
          fromBin: from && binName(from),
          toBin: into && binName(into),
          masterReference: master?.reference,
          ...telling.facts,
        },
      },
      details: {
        userName: actor.userName,
        handedInByName: actor.handedInBy?.name,
        siteName: this.site.name,
        recipientName: recipientEmployeeId
          ? ledger.employees.get(recipientEmployeeId)?.name
          : undefined,
        note: telling.note ?? undefined,
        ...telling.details,
      },
    });
    return after;
  }
}
