import { carrierName, loadWeight, type Master, refuse } from "@handtrail/domain";
import type { Sql } from "../db/database";
import { printedDate } from "../pdf/text";
import { consignorOf } from "./consignors";

/** What a shipped master's label and manifest both say, in words. None of it ever changes. */
export interface Consignment extends Pick<Master, "reference" | "sscc"> {
  from: string;
  to: string;
  carrier: string;
  cartons: string;
  weight: string;
  date: string;
  shippedAt: Date;
  country: string;
}

export async function consignmentOf(sql: Sql, master: Master): Promise<Consignment> {
  const { reference, sscc, destination, nextCarrier, shippedAt } = master;
  const consignor = await consignorOf(sql, master);
  if (!consignor || !destination || !nextCarrier || !shippedAt)
    refuse("master_not_shipped", `Master ${reference} gets its label and manifest when it ships.`);
  const [companyName] = consignor.address.split("\n");
  return {
    reference,
    sscc,
    from: consignor.address,
    // A site's name alone means nothing to a driver.
    to: master.destinationSiteId ? `${companyName}\n${destination}` : destination,
    carrier: carrierName(nextCarrier),
    cartons: master.childCount.toLocaleString("en"),
    weight: loadWeight(master),
    date: printedDate(shippedAt, consignor.timezone),
    shippedAt: new Date(shippedAt),
    country: consignor.country,
  };
}
