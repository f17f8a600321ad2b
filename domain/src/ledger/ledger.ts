import type { KeptOutcome } from "../actions/outcome";
import type { Site } from "../company/records";
import type { Employee } from "../directory/employee";
import type { StorageLocation } from "../directory/location";
import type { Master } from "../masters/master";
import type { Order } from "../orders/order";
import type { EventEntry } from "../packages/event";
import type { ParcelImage } from "../packages/image";
import type { Parcel } from "../packages/parcel";
import { type Lookup, Table } from "./table";

/** A second phone's id for a record that the first phone made. */
export interface Alias {
  id: string;
  recordId: string;
}

/** All that the rules may know about a company. */
export interface LedgerView {
  packages: Lookup<Parcel, "trackingNo" | "orderId" | "masterId">;
  orders: Lookup<Order, "orderNo">;
  masters: Lookup<Master, "reference" | "sscc">;
  aliases: Lookup<Alias, never>;
  employees: Lookup<Employee, never>;
  locations: Lookup<StorageLocation, never>;
  sites: Lookup<Site, never>;
  images: Lookup<ParcelImage, never>;
  outcomes: Lookup<KeptOutcome, never>;
}

/** The records and events that actions have written, laid over what was there before. */
export class Draft implements LedgerView {
  readonly packages;
  readonly orders;
  readonly masters;
  readonly aliases;
  readonly outcomes;
  readonly employees;
  readonly locations;
  readonly sites;
  readonly images;
  readonly events: EventEntry[] = [];

  constructor(beneath: LedgerView) {
    this.packages = parcelTable(beneath);
    this.orders = orderTable(beneath);
    this.masters = masterTable(beneath);
    this.aliases = new Table([], beneath.aliases);
    this.outcomes = new Table([], beneath.outcomes);
    this.employees = beneath.employees;
    this.locations = beneath.locations;
    this.sites = beneath.sites;
    this.images = beneath.images;
  }

  /** Takes over what a draft laid on top of this one wrote. */
  absorb(upper: Draft): void {
    postRecords(upper, this);
    for (const event of upper.events) this.events.push(event);
  }
}

const parcelTable = (beneath?: LedgerView): Table<Parcel, "trackingNo" | "orderId" | "masterId"> =>
  new Table(["trackingNo", "orderId", "masterId"], beneath?.packages);
const orderTable = (beneath?: LedgerView): Table<Order, "orderNo"> =>
  new Table(["orderNo"], beneath?.orders);
const masterTable = (beneath?: LedgerView): Table<Master, "reference" | "sscc"> =>
  new Table(["reference", "sscc"], beneath?.masters);

/** A ledger held wholly in memory, such as a phone's working set. */
export class Ledger implements LedgerView {
  readonly packages = parcelTable();
  readonly orders = orderTable();
  readonly masters = masterTable();
  readonly aliases = new Table<Alias>([]);
  readonly outcomes = new Table<KeptOutcome>([]);
  readonly employees = new Table<Employee>([]);
  readonly locations = new Table<StorageLocation>([]);
  readonly sites = new Table<Site>([]);
  readonly images = new Table<ParcelImage>([]);
}

export function postRecords(draft: Draft, onto: Draft | Ledger): void {
  for (const row of draft.packages.own()) onto.packages.put(row);
  for (const row of draft.orders.own()) onto.orders.put(row);
  for (const row of draft.masters.own()) onto.masters.put(row);
  for (const row of draft.aliases.own()) onto.aliases.put(row);
  for (const row of draft.outcomes.own()) onto.outcomes.put(row);
}

export function realId(ledger: LedgerView, id: string): string {
  return ledger.aliases.get(id)?.recordId ?? id;
}
