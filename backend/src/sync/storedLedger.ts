import type {
  Alias,
  Draft,
  Employee,
  KeptOutcome,
  LedgerView,
  Master,
  Order,
  Parcel,
  ParcelImage,
  Site,
  StorageLocation,
} from "@handtrail/domain";
import { SITE_FIELDS } from "../company/sites";
import { extendChains } from "../custody/chain";
import { trackTableGrowth } from "../db/analyzeGrownTables";
import type { Sql } from "../db/database";
import { EMPLOYEE_FIELDS } from "../directory/employeeSql";
import { LOCATION_FIELDS } from "../directory/locationSql";
import { MASTER_FIELDS, saveMasters } from "../masters/masterSql";
import { IMAGE_FIELDS } from "../media/imageSql";
import { ORDER_FIELDS, saveOrders } from "../orders/orderSql";
import { appendEvents } from "../packages/eventSql";
import { PARCEL_FIELDS, saveParcels } from "../packages/parcelSql";
import { queueNews } from "../recipients/newsSql";
import type { Keyring } from "../secrets";
import { ALIAS_FIELDS, keepAliases, keepOutcomes, OUTCOME_FIELDS } from "./outcomeSql";
import { rowSource, StoredRows } from "./storedRows";

const LOCKED = "ORDER BY id FOR NO KEY UPDATE";

const SOURCES = {
  packages: rowSource(
    "packages",
    `${PARCEL_FIELDS}, chain_head AS "chainHead"`,
    ["trackingNo", "orderId", "masterId"],
    LOCKED,
  ),
  orders: rowSource("orders", ORDER_FIELDS, ["orderNo"], LOCKED),
  masters: rowSource("masters", MASTER_FIELDS, ["reference", "sscc"], LOCKED),
  aliases: rowSource("aliases", ALIAS_FIELDS),
  outcomes: rowSource("outcomes", OUTCOME_FIELDS),
  employees: rowSource("employees", EMPLOYEE_FIELDS),
  locations: rowSource("locations", LOCATION_FIELDS),
  sites: rowSource("sites", SITE_FIELDS),
  images: rowSource("images", IMAGE_FIELDS),
};

/** A finished record must give up its number before the next one takes it. */
function finishedFirst<Row extends { finishedAt: string | null }>(rows: Row[]): Row[] {
  return rows.sort((a, b) => Number(!a.finishedAt) - Number(!b.finishedAt));
}

/** One company's ledger in PostgreSQL, within one transaction. Records that it reads stay locked. */
export class StoredLedger implements LedgerView {
  readonly packages = new StoredRows<
    Parcel & { chainHead: string },
    "trackingNo" | "orderId" | "masterId"
  >(SOURCES.packages);
  readonly orders = new StoredRows<Order, "orderNo">(SOURCES.orders);
  readonly masters = new StoredRows<Master, "reference" | "sscc">(SOURCES.masters);
  readonly aliases = new StoredRows<Alias>(SOURCES.aliases);
  readonly outcomes = new StoredRows<KeptOutcome>(SOURCES.outcomes);
  readonly employees = new StoredRows<Employee>(SOURCES.employees);
  readonly locations = new StoredRows<StorageLocation>(SOURCES.locations);
  readonly sites = new StoredRows<Site>(SOURCES.sites);
  readonly images = new StoredRows<ParcelImage>(SOURCES.images);

  constructor(
    private readonly tx: Sql,
    private readonly companyId: string,
  ) {}

  /**
   * Runs a pure decision, fetches the rows that it looked for, and runs it again until it misses
   * none. So no list of what each rule reads can fall out of step with the rules, and a batch of
   * 200 takes the same few round trips as one action.
   */
  async settle<T>(decision: (ledger: LedgerView) => T): Promise<T> {
    // Outcomes are read first, so that the records of every outcome found are visible too.
    // Masters and orders lock before their parcels.
    const tables = [
      this.outcomes,
      this.aliases,
      this.masters,
      this.orders,
      this.packages,
      this.employees,
      this.locations,
      this.sites,
      this.images,
    ];
    for (;;) {
      const result = decision(this);
      const fetches = tables.flatMap((table) => table.fetchPending(this.tx, this.companyId));
      // If no lookup found a row, a second run would see the same ledger and decide the same.
      if ((await Promise.all(fetches)).every((rowCount) => rowCount === 0)) return result;
    }
  }

  async save(writes: Draft, keys: Keyring): Promise<void> {
    const { tx, companyId } = this;
    const heads = new Map(this.packages.fetched.own().map(({ id, chainHead }) => [id, chainHead]));
    const links = extendChains(companyId, writes.events, heads);
    const parcels = writes.packages
      .own()
      .map((parcel) => ({ ...parcel, chainHead: heads.get(parcel.id) }));
    // Sent together and run in this order, which the foreign keys need.
    await Promise.all([
      keepOutcomes(tx, companyId, writes.outcomes.own()),
      keepAliases(tx, companyId, writes.aliases.own()),
      saveMasters(tx, companyId, writes.masters.own()),
      saveOrders(tx, companyId, finishedFirst(writes.orders.own())),
      saveParcels(tx, companyId, finishedFirst(parcels)),
      appendEvents(tx, companyId, links, keys),
      queueNews(tx, companyId, writes.events),
      trackTableGrowth(tx, writes.events.length),
    ]);
  }
}
