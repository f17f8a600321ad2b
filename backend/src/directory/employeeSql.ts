import {
  type Employee,
  type EmployeeQuery,
  foldName,
  type Page,
  searchWords,
} from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";
import { alphabetical } from "../db/paging";
import { allOf, Bindings, holdsWords } from "../db/search";

const COLUMNS: Columns<Employee> = {
  id: "uuid",
  companyId: "uuid",
  name: "text",
  department: "text",
  desk: "text",
  email: "text",
  staffNo: "text",
  active: "boolean",
  archived: "boolean",
};
export const EMPLOYEE_FIELDS = selectList("employees", COLUMNS);

const searchTextOf = ({ name, department }: Employee): string =>
  foldName(`${name} ${department}`).trim();
const write = bulkWriter<Employee & { searchText: string }>(
  "employees",
  { ...COLUMNS, searchText: "text" },
  "replace",
);

export function saveEmployees(sql: Sql, companyId: string, employees: Employee[]): Promise<void> {
  const rows = employees.map((employee) => ({ ...employee, searchText: searchTextOf(employee) }));
  return write(sql, companyId, rows).catch(
    explainTaken({ employees_staff_no: ["staffNo", "Another employee has this staff number."] }),
  );
}

export async function findEmployee(
  sql: Sql,
  companyId: string,
  id: string,
  lock?: "FOR NO KEY UPDATE",
): Promise<Employee | undefined> {
  const [employee] = await sql.rows<Employee>(
    `SELECT ${EMPLOYEE_FIELDS} FROM employees WHERE company_id = $1 AND id = $2 ${lock ?? ""}`,
    [companyId, id],
  );
  return employee;
}

/** Everyone who has not been deleted. */
export function wholeDirectory(
  sql: Sql,
  companyId: string,
  lock?: "FOR NO KEY UPDATE",
): Promise<Employee[]> {
  return sql.rows(
    `SELECT ${EMPLOYEE_FIELDS} FROM employees WHERE company_id = $1 AND NOT archived
     ORDER BY search_text, id ${lock ?? ""}`,
    [companyId],
  );
}

const STANDINGS = {
  listed: "NOT archived",
  active: "NOT archived AND active",
  inactive: "NOT archived AND NOT active",
  deleted: "archived AND NOT active AND NOT erased",
};

export async function listEmployees(
  sql: Sql,
  companyId: string,
  request: EmployeeQuery,
): Promise<Page<Employee>> {
  const { query, standing = "listed" } = request;
  const { bind, values } = new Bindings();
  const keyset = alphabetical(request, bind, "search_text", searchTextOf);
  const conditions = allOf(
    `company_id = ${bind(companyId)} AND ${STANDINGS[standing]}`,
    query &&
      `(${holdsWords("search_text", searchWords(query), bind)}
        OR staff_no = ${bind(query)} OR email = ${bind(query.toLowerCase())})`,
    keyset.beyond,
  );
  return keyset.page(
    await sql.rows<Employee>(
      `SELECT ${EMPLOYEE_FIELDS} FROM employees WHERE ${conditions} ${keyset.tail}`,
      values,
    ),
  );
}
