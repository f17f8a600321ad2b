import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { overHttp } from "../../frontend/src/api/httpBackend";
import { memoryPhone } from "./memoryPhone";
import { ok } from "./staff";

async function listMediaPaths({ env }) {
  const entries = await readdir(env.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((file) => join(file.parentPath, file.name));
}

export async function countImageFiles(server, company) {
  return (await listMediaPaths(server)).filter((path) => path.includes(`${company.id}/`)).length;
}

/** Returns the sorted names of the tables (in any schema), media files and log that match `pattern`. */
export async function searchStoredData(server, pattern) {
  const { db } = server.context;
  const contents = { log: server.logLines.join() };
  const tables = await db.rows(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  for (const { name } of tables)
    contents[name] = JSON.stringify(await db.rows(`SELECT tuple::text FROM ${name} tuple`));
  for (const path of await listMediaPaths(server)) contents[path] = await readFile(path, "utf8");
  return Object.keys(contents)
    .filter((name) => pattern.test(contents[name]))
    .sort();
}

export function connectPhone(server, user) {
  return memoryPhone({ url: server.url, connect: overHttp(fetch) }, user);
}

/** Syncs `phone` and returns the contents of its files and key-value store as one string. */
export async function syncAndReadStorage(phone) {
  await phone.sync();
  return JSON.stringify([phone.disk.files(), [...phone.disk.values]]);
}

export async function fetchEvent(user, parcel, type) {
  const { events } = await ok(user.get(`/packages/${parcel.id}`));
  return events.find((event) => event.type === type);
}
