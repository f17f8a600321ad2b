import {
  type Channel,
  type CustomerNotification,
  found,
  type MessageFacts,
  type Order,
} from "@handtrail/domain";
import type { Sql } from "../db/database";
import { sha256 } from "../secrets";

/** One set of codes. */
export interface Notice {
  companyId: string;
  id: string;
  orderId: string;
  userId: string;
  pinMac: string;
  misaddressed: boolean;
  /** Whether its order names it. */
  live: boolean;
  /** The channels by which its codes have gone out. */
  sentBy: Channel[];
  /** How the messages of its order's later notices stand. */
  later: CustomerNotification["status"][];
}

const MESSAGES = `notices JOIN notifications
  ON notifications.company_id = notices.company_id AND notice_id = notices.id`;

const NOTICES = `
  SELECT company_id AS "companyId", id, order_id AS "orderId", user_id AS "userId", pin_mac AS "pinMac", misaddressed,
    EXISTS (SELECT FROM orders WHERE company_id = own.company_id AND id = own.order_id AND notice_id = own.id) AS live,
    ARRAY(SELECT channel FROM notifications
      WHERE company_id = own.company_id AND notice_id = own.id AND kind = 'pickup' AND status = 'sent') AS "sentBy",
    ARRAY(SELECT status FROM ${MESSAGES}
      WHERE notices.company_id = own.company_id AND order_id = own.order_id AND serial > own.serial) AS later
  FROM notices own`;

export async function findNotice(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<Notice | undefined> {
  return (
    await sql.rows<Notice>(`${NOTICES} WHERE company_id = $1 AND id = $2`, [companyId, id])
  )[0];
}

export async function noticeByToken(sql: Sql, token: string): Promise<Notice | undefined> {
  return (await sql.rows<Notice>(`${NOTICES} WHERE token_hash = $1`, [sha256(token)]))[0];
}

export async function insertNotice(
  tx: Sql,
  { companyId, id, orderId, userId }: Pick<Notice, "companyId" | "id" | "orderId" | "userId">,
  pinMac: Buffer,
  token: string,
): Promise<void> {
  await tx.rows(
    "INSERT INTO notices (company_id, id, order_id, user_id, pin_mac, token_hash) VALUES ($1, $2, $3, $4, $5, $6)",
    [companyId, id, orderId, userId, pinMac, sha256(token)],
  );
}

/** An order's messages, newest first, or only those that carried one notice's codes. */
export function notificationsOf(
  sql: Sql,
  order: Order,
  noticeId?: string,
): Promise<CustomerNotification[]> {
  return sql.rows(
    `SELECT notifications.id, order_id AS "orderId", channel, kind, status, reason, at FROM ${MESSAGES}
     WHERE notices.company_id = $1 AND order_id = $2 AND ($3::uuid IS NULL OR notice_id = $3 AND kind = 'pickup')
     ORDER BY serial DESC, kind DESC, channel`,
    [order.companyId, order.id, noticeId],
  );
}

/** Where an order waits, as its customer is told. */
export async function storeOf(
  sql: Sql,
  order: Order,
): Promise<Pick<MessageFacts, "company" | "site">> {
  const [store] = await sql.rows<Pick<MessageFacts, "company" | "site">>(
    `SELECT json_build_object('name', companies.name, 'timezone', companies.timezone) AS company,
       json_build_object('name', sites.name, 'address', sites.address) AS site
     FROM sites JOIN companies ON companies.id = company_id WHERE company_id = $1 AND sites.id = $2`,
    [order.companyId, order.siteId],
  );
  return found(store, "site");
}
