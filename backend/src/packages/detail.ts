import { found, imageIdIn, type Parcel, type ParcelDetail, requireModule } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Sql } from "../db/database";
import { eventsOf } from "./eventSql";
import { findParcel } from "./parcelSql";

/** A parcel that this caller may see. */
export async function readParcel(sql: Sql, caller: Caller, id: string): Promise<Parcel> {
  const parcel = found(await findParcel(sql, caller.company.id, id), "package");
  requireModule(caller, parcel.module);
  return parcel;
}

export async function parcelDetail(sql: Sql, caller: Caller, id: string): Promise<ParcelDetail> {
  const parcel = await readParcel(sql, caller, id);
  // An event that committed between the two reads is left for the next time.
  const events = (await eventsOf(sql, caller.company.id, [parcel.id])).filter(
    ({ seq }) => seq <= parcel.eventCount,
  );
  const photos = events.flatMap(({ photoUrl: url }) =>
    url ? [{ id: imageIdIn(url), packageId: parcel.id, url, uploaded: true }] : [],
  );
  return { ...parcel, events, photos };
}
