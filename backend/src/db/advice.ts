import pg from "pg";
import { faultCode, isOutage } from "./faults";

/** The exact fix for a failure to connect or to create a database, or undefined for other faults. */
export function databaseAdvice(error: unknown, connectionString: string): string | undefined {
  const { user = "", host, port, database } = new pg.Client({ connectionString });
  const message = error instanceof Error ? error.message : "";
  const code = faultCode(error);
  if (isOutage(error)) {
    return `PostgreSQL does not answer at ${host}:${port}. Start it (sudo service postgresql start, or brew services start postgresql), or set DATABASE_URL to where it runs.`;
  }
  if (code === "28000" && message.includes("does not exist")) {
    return `PostgreSQL has no role "${user}". Create it: sudo -u postgres createuser --createdb ${user}`;
  }
  if (code.startsWith("28") || message.includes("password must be a")) {
    return `PostgreSQL wants a valid password for "${user}". Put it in .env: DATABASE_URL=postgresql://${user}:PASSWORD@localhost:${port}/${database}\nTo make a role with one: sudo -u postgres createuser --createdb --pwprompt NAME`;
  }
  if (code === "42501" && message.includes("create database")) {
    return `The role "${user}" may not create databases. Allow it: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  return code === "3D000"
    ? `The database "${database}" does not exist. Create it: createdb ${database}`
    : undefined;
}
