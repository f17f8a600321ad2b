import {
  detailsOfPerson,
  type ErasableKind,
  erasureObstacle,
  type ErasurePlan,
  type ErasureTally,
  found,
  isSameName,
  LIMITS,
  listDefaultOrderIds,
  listPhoneFormats,
  marksOf,
  refuse,
} from "@handtrail/domain";
import type { Caller } from "../../auth/caller";
import { writeAdminLog } from "../../company/adminLog";
import type { Context } from "../../context";
import type { Sql } from "../../db/database";
import { findEmployee } from "../../directory/employeeSql";
import { writing } from "../../sync/writePath";
import {
  listUniqueNames,
  openParcelsOf,
  ordersOfCustomer,
  parcelsEverFor,
  parcelsMentioning,
  parcelsOfOrders,
} from "./peopleSql";
import { Erasure } from "./records";

/** The transaction of an admin's erasure, with its line in the log. */
async function erasing(
  { db, keys, clock, media }: Context,
  { company, user }: Caller,
  kind: ErasableKind,
  work: (tx: Sql, erasure: Erasure) => Promise<void>,
): Promise<ErasureTally> {
  const companyId = company.id;
  const { tally, files } = await writing(db, async (tx) => {
    const at = clock();
    const erasure = new Erasure(tx, { companyId, keys, at, cause: "request", admin: user });
    await work(tx, erasure);
    // The filters of an unused export link can contain the person's name.
    await tx.rows("DELETE FROM export_links WHERE company_id = $1", [companyId]);
    const summary = `Erased the personal data of one ${kind}`;
    await writeAdminLog(tx, { companyId, userId: user.id, at, summary });
    return erasure;
  });
  // What fails here is left to the job.
  await Promise.allSettled(files.map((file) => media.remove(file)));
  return tally;
}

function requireNoneOpen(kind: ErasableKind, open: string[]): void {
  const obstacle = erasureObstacle(kind, open);
  if (obstacle) refuse("still_open", obstacle);
}

export async function employeePlan(sql: Sql, companyId: string, id: string): Promise<ErasurePlan> {
  found(await findEmployee(sql, companyId, id), "employee");
  return { orders: [], more: false, openParcels: await openParcelsOf(sql, companyId, id) };
}

export function eraseEmployee(context: Context, caller: Caller, id: string): Promise<ErasureTally> {
  const companyId = caller.company.id;
  return erasing(context, caller, "employee", async (tx, erasure) => {
    const employee = found(await findEmployee(tx, companyId, id, "FOR NO KEY UPDATE"), "employee");
    requireNoneOpen("employee", await openParcelsOf(tx, companyId, id));
    const names = await listUniqueNames(tx, employee);
    const known = { names, contacts: employee.email ? [employee.email] : [] };
    const mentions = await parcelsMentioning(tx, companyId, marksOf(known));
    await erasure.fromParcels(
      [...(await parcelsEverFor(tx, companyId, id)), ...mentions.keys()],
      detailsOfPerson({
        ...known,
        employeeId: id,
        orderIds: [],
        // At the counter, a name is a customer's.
        hasNamesake: (parcel) => parcel.module === "click_collect",
      }),
    );
    await erasure.fromEmployees([employee]);
  });
}

export async function customerPlan(
  sql: Sql,
  companyId: string,
  orderId: string,
  lock?: "FOR NO KEY UPDATE",
): Promise<ErasurePlan> {
  const orders = await ordersOfCustomer(sql, companyId, orderId, LIMITS.pageRows + 1, lock);
  const more = orders.length > LIMITS.pageRows;
  return { orders: orders.slice(0, LIMITS.pageRows), more, openParcels: [] };
}

export function eraseCustomer(
  context: Context,
  caller: Caller,
  orderId: string,
  otherOrderIds?: string[],
): Promise<ErasureTally> {
  const companyId = caller.company.id;
  return erasing(context, caller, "customer", async (tx, erasure) => {
    const plan = await customerPlan(tx, companyId, orderId, "FOR NO KEY UPDATE");
    const selectedIds = otherOrderIds ?? listDefaultOrderIds(plan.orders);
    const orders = plan.orders.filter(({ id }, index) => index === 0 || selectedIds.includes(id));
    const open = orders.flatMap(({ finishedAt, orderNo }) => (finishedAt ? [] : orderNo));
    requireNoneOpen("customer", open);

    const orderIds = orders.map(({ id }) => id);
    const emails = orders.flatMap(({ customerEmail }) => customerEmail ?? []);
    const phones = orders.flatMap(({ customerPhone }) => customerPhone ?? []);
    const known = {
      names: [...new Set(orders.map(({ customerName }) => customerName))],
      contacts: [...new Set([...emails, ...phones.flatMap(listPhoneFormats)])],
    };
    const mentions = await parcelsMentioning(tx, companyId, marksOf(known));
    await erasure.fromOrders(orders);
    await erasure.fromParcels(
      [...(await parcelsOfOrders(tx, companyId, orderIds)), ...mentions.keys()],
      detailsOfPerson({
        ...known,
        orderIds,
        hasNamesake: ({ id, module }) =>
          module !== "click_collect" ||
          known.names.some((name) => isSameName(name, mentions.get(id) ?? "")),
      }),
    );
  });
}
