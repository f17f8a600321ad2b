import { randomUUID } from "node:crypto";
import {
  foldName,
  found,
  type ListedUser,
  type Page,
  refuseField,
  requirePhone,
  searchWords,
  type User,
  type UserInput,
  type UserQuery,
} from "@handtrail/domain";
import { bulkWriter, type Columns, selectList } from "../db/columns";
import type { Sql } from "../db/database";
import { explainTaken } from "../db/faults";
import { alphabetical } from "../db/paging";
import { allOf, Bindings } from "../db/search";
import { getSite } from "./sites";

const COLUMNS: Columns<User> = {
  id: "uuid",
  companyId: "uuid",
  siteId: "uuid",
  name: "text",
  role: "text",
  email: "text",
  phone: "text",
  active: "boolean",
};
export const USER_FIELDS = selectList("users", COLUMNS);
const writeUsers = bulkWriter<User & { searchText: string }>(
  "users",
  { ...COLUMNS, searchText: "text" },
  "replace",
);

const loginTaken = explainTaken({
  users_email: ["email", "Another user signs in with this email."],
  users_phone: ["phone", "Another user signs in with this phone number."],
});

const searchTextOf = ({ name, email, phone }: User): string =>
  foldName([name, email, phone].filter(Boolean).join(" "));

/** Its phone number may be as typed: it is read in the country of the user's site. */
export async function saveUser(sql: Sql, typed: User): Promise<User> {
  if (!typed.email && !typed.phone)
    refuseField("email", "Enter an email or a phone number to sign in with.");
  const site = await getSite(sql, typed.companyId, typed.siteId);
  const user = { ...typed, phone: typed.phone && requirePhone("phone", typed.phone, site.country) };
  await writeUsers(sql, user.companyId, [{ ...user, searchText: searchTextOf(user) }]).catch(
    loginTaken,
  );
  return user;
}

export function insertUser(
  sql: Sql,
  companyId: string,
  { email = null, phone = null, ...input }: UserInput,
  id: string = randomUUID(),
): Promise<User> {
  return saveUser(sql, { ...input, id, companyId, email, phone, active: true });
}

/** The name stays for history. The email and phone are free for someone else. */
export async function archiveUser(sql: Sql, user: User): Promise<User> {
  await sql.rows(
    `UPDATE users SET archived = true, active = false, email = NULL, phone = NULL, search_text = ''
     WHERE company_id = $1 AND id = $2`,
    [user.companyId, user.id],
  );
  return { ...user, active: false, email: null, phone: null };
}

/** Never a deleted one. */
export async function getUser(sql: Sql, companyId: string, id: string): Promise<User> {
  const [user] = await sql.rows<User>(
    `SELECT ${USER_FIELDS} FROM users WHERE company_id = $1 AND id = $2 AND NOT archived`,
    [companyId, id],
  );
  return found(user, "user");
}

/** Sessions last used before `lapsedAt` are not counted. */
export async function listUsers(
  sql: Sql,
  companyId: string,
  request: UserQuery,
  lapsedAt: Date,
): Promise<Page<ListedUser>> {
  const { bind, values } = new Bindings();
  const keyset = alphabetical(request, bind, "search_text", searchTextOf);
  const filters = allOf(
    `company_id = ${bind(companyId)} AND NOT archived`,
    request.role && `role = ${bind(request.role)}`,
    request.siteId && `site_id = ${bind(request.siteId)}`,
    ...searchWords(request.query ?? "").map((word) => `strpos(search_text, ${bind(word)}) > 0`),
    keyset.beyond,
  );
  const users = await sql.rows<ListedUser>(
    `SELECT ${USER_FIELDS},
       (SELECT count(*)::int FROM sessions WHERE user_id = users.id AND used_at >= ${bind(lapsedAt)}) AS "sessionCount"
     FROM users WHERE ${filters} ${keyset.tail}`,
    values,
  );
  return keyset.page(users);
}
