import { randomUUID } from "node:crypto";
import {
  ERASED_NAMES,
  type ErasureTally,
  type EventEntry,
  keptDetails,
  type Order,
  type Parcel,
  type Sieve,
  typedWordsOf,
} from "@handtrail/domain";
import type { Sql } from "../../db/database";
import { enqueue } from "../../jobs/queue";
import { mediaKeyOf } from "../../media/imageSql";
import { saveOrders } from "../../orders/orderSql";
import { appendEvents } from "../../packages/eventSql";
import { saveParcels } from "../../packages/parcelSql";
import type { Keyring } from "../../secrets";
import { extendChains } from "../chain";
import { readDossiers } from "../dossier";
import { removeFiles } from "./files";
import { type Cut, redact } from "./redaction";

export const ERASURE_PAGE = 200;

interface Occasion {
  companyId: string;
  keys: Keyring;
  at: Date;
  cause: "request" | "retention";
  /** Absent where a job does it. */
  admin?: { id: string; name: string };
}

/** One transaction's erasing. Each parcel that loses details gains an event that lists them. */
export class Erasure {
  readonly tally: ErasureTally = { orders: 0, parcels: 0, images: 0 };
  /** To remove from the media store after the commit. A job does so too, in case we crash. */
  readonly files: string[] = [];
  private readonly id = randomUUID();

  constructor(
    private readonly tx: Sql,
    private readonly occasion: Occasion,
  ) {}

  async fromParcels(ids: string[], sieve: Sieve): Promise<void> {
    const inLockOrder = [...new Set(ids)].sort();
    for (let start = 0; start < inLockOrder.length; start += ERASURE_PAGE)
      await this.fromPage(inLockOrder.slice(start, start + ERASURE_PAGE), sieve);
  }

  /** The orders must be locked. */
  async fromOrders(orders: Order[]): Promise<void> {
    const { companyId, at } = this.occasion;
    const blanked = orders.map((order) => ({
      ...order,
      customerName: ERASED_NAMES.customer,
      customerEmail: null,
      customerPhone: null,
      updatedAt: at.toISOString(),
      version: order.version + 1,
    }));
    await saveOrders(this.tx, companyId, blanked);
    await this.onRows("UPDATE orders SET erased = true", orders);
    this.tally.orders += orders.length;
  }

  async fromEmployees(employees: { id: string }[]): Promise<void> {
    await this.onRows(
      `UPDATE employees SET name = '${ERASED_NAMES.employee}', department = '', desk = '', email = NULL,
         staff_no = NULL, search_text = '', active = false, archived = true, erased = true`,
      employees,
    );
    await this.onRows("UPDATE admin_log SET subject_name = NULL", employees, "subject_id");
  }

  private async onRows(change: string, rows: { id: string }[], column = "id"): Promise<void> {
    if (rows.length === 0) return;
    await this.tx.rows(`${change} WHERE company_id = $1 AND ${column} = ANY($2)`, [
      this.occasion.companyId,
      rows.map(({ id }) => id),
    ]);
  }

  private async fromPage(ids: string[], sieve: Sieve): Promise<void> {
    const { tx } = this;
    const { companyId, keys, at } = this.occasion;
    const dossiers = [...(await readDossiers(tx, companyId, ids, "FOR NO KEY UPDATE")).values()];
    const redactions = dossiers.map((dossier) => redact(dossier, sieve));
    const changed = redactions.filter(({ cuts }) => cuts.length > 0);

    const heads = new Map(dossiers.map(({ parcel, chainHead }) => [parcel.id, chainHead]));
    const entries = changed.map(({ parcel, cuts }) => this.eventFor(parcel, cuts));
    const links = extendChains(companyId, entries, heads);
    const parcels = changed.map(({ parcel }) => ({
      ...parcel,
      eventCount: parcel.eventCount + 1,
      updatedAt: at.toISOString(),
      chainHead: heads.get(parcel.id),
    }));
    await this.storeCuts(changed.flatMap(({ cuts }) => cuts));
    await saveParcels(tx, companyId, parcels);
    await appendEvents(tx, companyId, links, keys);

    const images = redactions.flatMap((redaction) => redaction.images);
    const files = images.map(mediaKeyOf);
    await this.onRows("DELETE FROM images", images);
    if (files.length > 0) await enqueue(tx, removeFiles, { files });
    this.files.push(...files);
    this.tally.parcels += changed.length;
    this.tally.images += images.length;
  }

  private async storeCuts(cuts: Cut[]): Promise<void> {
    if (cuts.length === 0) return;
    const rows = cuts.map(({ link }) => {
      const proven = Object.entries(link.details);
      const kept = keptDetails(link);
      const salts = proven.flatMap(([field, it]) => ("salt" in it ? [[field, it.salt]] : []));
      const digests = proven.flatMap(([field, it]) => ("digest" in it ? [[field, it.digest]] : []));
      return {
        parcel: link.event.packageId,
        place: link.event.seq,
        kept,
        salts: Object.fromEntries(salts),
        digests: Object.fromEntries(digests),
        words: typedWordsOf(link.event.type, kept),
      };
    });
    await this.tx.rows(
      `UPDATE event_details
       SET details = kept, seed = NULL, kept_salts = salts, erased_digests = digests, typed_words = words
       FROM json_to_recordset($3) AS cut (parcel uuid, place integer, kept jsonb, salts jsonb, digests jsonb, words text)
       WHERE company_id = $1 AND package_id = ANY($2) AND package_id = parcel AND seq = place`,
      [this.occasion.companyId, rows.map(({ parcel }) => parcel), JSON.stringify(rows)],
    );
  }

  private eventFor(parcel: Parcel, cuts: Cut[]): EventEntry {
    const { at, cause, admin } = this.occasion;
    const erased = cuts.map(({ link, fields }) => ({ seq: link.event.seq, fields }));
    return {
      skeleton: {
        packageId: parcel.id,
        seq: parcel.eventCount + 1,
        actionId: this.id,
        type: "erased",
        applied: true,
        userId: admin?.id ?? null,
        handedInBy: null,
        siteId: parcel.siteId,
        statusBefore: parcel.status,
        statusAfter: parcel.status,
        recipientEmployeeId: parcel.recipientEmployeeId,
        fromLocationId: null,
        toLocationId: null,
        masterId: null,
        at: at.toISOString(),
        recordedAt: at.toISOString(),
        clockSuspect: false,
        facts: { erased, erasedFor: cause },
      },
      details: { userName: admin?.name },
    };
  }
}
