import {
  type Employee,
  found,
  isSameName,
  type Order,
  type Page,
  type searchQuerySchema,
  searchWords,
} from "@handtrail/domain";
import type { z } from "zod";
import type { Sql } from "../../db/database";
import { alphabetical } from "../../db/paging";
import { allOf, Bindings, holdsWords } from "../../db/search";
import { EMPLOYEE_FIELDS } from "../../directory/employeeSql";
import { ORDER_FIELDS } from "../../orders/orderSql";
import { REAL_ID } from "../../sync/outcomeSql";

const MOST_OPEN_NAMED = 10;

async function column(sql: Sql, statement: string, values: unknown[]): Promise<string[]> {
  return (await sql.rows<{ value: string }>(statement, values)).map(({ value }) => value);
}

export function openParcelsOf(sql: Sql, companyId: string, employeeId: string): Promise<string[]> {
  return column(
    sql,
    `SELECT tracking_no AS value FROM packages
     WHERE company_id = $1 AND recipient_employee_id = $2 AND finished_at IS NULL
     ORDER BY created_at LIMIT ${MOST_OPEN_NAMED}`,
    [companyId, employeeId],
  );
}

/** Also those that were since reassigned. */
export function parcelsEverFor(sql: Sql, companyId: string, employeeId: string): Promise<string[]> {
  return column(
    sql,
    "SELECT DISTINCT package_id AS value FROM events WHERE company_id = $1 AND recipient_employee_id = $2",
    [companyId, employeeId],
  );
}

export function parcelsOfOrders(sql: Sql, companyId: string, ids: string[]): Promise<string[]> {
  const statement = "SELECT id AS value FROM packages WHERE company_id = $1 AND order_id = ANY($2)";
  return column(sql, statement, [companyId, ids]);
}

/** The parcels on which staff typed all the words of some mark, each with its customer's name. */
export async function parcelsMentioning(
  sql: Sql,
  companyId: string,
  marks: string[],
): Promise<Map<string, string | null>> {
  const customers = new Map<string, string | null>();
  for (const mark of marks) {
    const rows = await sql.rows<{ id: string; customer: string | null }>(
      `SELECT id, (SELECT customer_name FROM orders WHERE company_id = $1 AND id = order_id) AS customer
       FROM packages WHERE company_id = $1 AND id = ANY(ARRAY(
         SELECT package_id FROM event_details
         WHERE company_id = $1 AND typed_words IS NOT NULL AND string_to_array(typed_words, ' ') @> $2))`,
      [companyId, mark.split(" ")],
    );
    for (const { id, customer } of rows) customers.set(id, customer);
  }
  return customers;
}

async function hasNamesake(sql: Sql, { companyId, id }: Employee, name: string): Promise<boolean> {
  const { bind, values } = new Bindings();
  const names = await column(
    sql,
    `SELECT name AS value FROM employees WHERE company_id = ${bind(companyId)} AND id <> ${bind(id)}
       AND ${holdsWords("search_text", searchWords(name), bind)}`,
    values,
  );
  return names.some((other) => isSameName(other, name));
}

/** Returns the employee's current and former names, except those that another employee has. */
export async function listUniqueNames(sql: Sql, employee: Employee): Promise<string[]> {
  const loggedNames = await column(
    sql,
    `SELECT subject_name AS value FROM admin_log
     WHERE company_id = $1 AND subject_id = $2 AND subject_name IS NOT NULL`,
    [employee.companyId, employee.id],
  );
  const uniqueNames: string[] = [];
  for (const name of new Set([employee.name, ...loggedNames]))
    if (!(await hasNamesake(sql, employee, name))) uniqueNames.push(name);
  return uniqueNames;
}

/** An order, followed by the others that have its email address or phone number. */
export async function ordersOfCustomer(
  sql: Sql,
  companyId: string,
  orderId: string,
  limit: number,
  lock = "",
): Promise<Order[]> {
  const [row] = await sql.rows<Order>(
    `SELECT ${ORDER_FIELDS} FROM orders WHERE company_id = $1 AND id = ${REAL_ID} ${lock}`,
    [companyId, orderId],
  );
  const order = found(row, "order");
  const { bind, values } = new Bindings();
  const contacts = { customer_email: order.customerEmail, customer_phone: order.customerPhone };
  const matches = Object.entries(contacts).flatMap(([name, contact]) =>
    contact
      ? allOf(`${name} = ${bind(contact)}`, holdsWords("search_text", searchWords(contact), bind))
      : [],
  );
  if (matches.length === 0) return [order];
  const others = await sql.rows<Order>(
    `SELECT ${ORDER_FIELDS} FROM orders
     WHERE company_id = ${bind(companyId)} AND id <> ${bind(order.id)} AND (${matches.join(" OR ")})
     ORDER BY updated_at DESC, id LIMIT ${limit - 1} ${lock}`,
    values,
  );
  return [order, ...others];
}

/** Unlike the directory, this finds deleted employees too: those who left are the ones who ask. */
export async function findErasableEmployees(
  sql: Sql,
  companyId: string,
  request: z.infer<typeof searchQuerySchema>,
): Promise<Page<Employee>> {
  const { bind, values } = new Bindings();
  type Row = Employee & { sortKey: string };
  const keyset = alphabetical<Row>(request, bind, "search_text", (row) => row.sortKey);
  const conditions = allOf(
    `company_id = ${bind(companyId)} AND NOT erased`,
    holdsWords("search_text", searchWords(request.query ?? ""), bind),
    keyset.beyond,
  );
  const { items, next } = keyset.page(
    await sql.rows<Row>(
      `SELECT ${EMPLOYEE_FIELDS}, search_text AS "sortKey" FROM employees WHERE ${conditions} ${keyset.tail}`,
      values,
    ),
  );
  return { items: items.map(({ sortKey, ...employee }) => employee), next };
}
