import {
  binName,
  newsToTell,
  type Parcel,
  type RecipientMail,
  signedBySomeoneElse,
  type StorageLocation,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { eventsOf } from "../packages/eventSql";
import { PARCEL_FIELDS } from "../packages/parcelSql";
import type { ClaimedNews, Reader } from "./newsSql";

export interface NewsItem {
  kind: RecipientMail;
  parcel: Parcel;
  siteName: string;
  bin?: string;
  signedBy?: string;
}

/** One message to one employee. */
export interface Bulletin {
  email: string;
  employeeName: string;
  companyName: string;
  items: NewsItem[];
}

type Heading = Omit<Bulletin, "items"> & { wanted: RecipientMail[] };
type Placed = Parcel & {
  siteName: string;
  place: Pick<StorageLocation, "zone" | "shelf" | "bin"> | null;
};

const HEADING = `
  SELECT email, employees.name AS "employeeName", companies.name AS "companyName", recipient_mails AS wanted
  FROM employees JOIN companies ON companies.id = company_id
  WHERE company_id = $1 AND employees.id = $2 AND email IS NOT NULL AND active AND NOT archived`;

const PLACED = `
  SELECT ${PARCEL_FIELDS},
    (SELECT name FROM sites WHERE company_id = $1 AND id = packages.site_id) AS "siteName",
    (SELECT json_build_object('zone', zone, 'shelf', shelf, 'bin', bin)
     FROM locations WHERE company_id = $1 AND id = packages.location_id) AS place
  FROM packages WHERE company_id = $1 AND id = ANY($2) ORDER BY created_at, id`;

/** Who signed, for each parcel whose standing delivery was to someone other than its recipient. */
async function proxySigners(
  sql: Sql,
  companyId: string,
  parcels: Parcel[],
): Promise<Map<string, string | undefined>> {
  const ids = parcels.filter(({ status }) => status === "delivered").map(({ id }) => id);
  const events = ids.length > 0 ? await eventsOf(sql, companyId, ids) : [];
  return new Map(
    events
      .filter(({ type, applied }) => type === "delivered" && applied)
      .map((event) => [event.packageId, signedBySomeoneElse(event) ? event.signedBy : undefined]),
  );
}

/** What of some news is true and wanted at this moment, if anything. */
export async function bulletinOf(
  sql: Sql,
  { companyId, employeeId }: Reader,
  news: ClaimedNews[],
): Promise<Bulletin | undefined> {
  const [heading] = await sql.rows<Heading>(HEADING, [companyId, employeeId]);
  if (!heading) return undefined;
  const waiting = new Map<string, RecipientMail[]>();
  for (const { packageId, kind } of news) {
    if (heading.wanted.includes(kind))
      waiting.set(packageId, [...(waiting.get(packageId) ?? []), kind]);
  }
  const parcels = await sql.rows<Placed>(PLACED, [companyId, [...waiting.keys()]]);
  const signers = await proxySigners(sql, companyId, parcels);
  const items = parcels.flatMap(({ siteName, place, ...parcel }) => {
    const kind = newsToTell(parcel, employeeId, waiting.get(parcel.id) ?? []);
    const signedBy = signers.get(parcel.id);
    if (!kind || (kind === "signed_for" && !signedBy)) return [];
    return { kind, parcel, siteName, signedBy, bin: place ? binName(place) : undefined };
  });
  return items.length > 0 ? { ...heading, items } : undefined;
}
