import { execFile } from "node:child_process";
import { auditDatabase } from "../../backend/src/custody/audit";
import { bundleFaults } from "../../backend/src/custody/bundleCheck";
import { readBundle } from "../../backend/src/custody/bundleFile";
import { caughtBreak } from "../../backend/src/custody/notary";
import { photo } from "./images";
import { ok } from "./staff";

/** Returns the faults that `npm run admin -- verify` would print. */
export async function findDatabaseFaults({ context }) {
  const faults = [];
  await auditDatabase(context, { fault: (message) => faults.push(message) });
  return faults;
}

/** Returns the faults that `npm run verify-custody` would print for `bundle`. */
export function findBundleFaults(bundle, publicKey) {
  try {
    return bundleFaults(readBundle(Buffer.from(JSON.stringify(bundle))), publicKey);
  } catch (error) {
    return [caughtBreak(error).message];
  }
}

export function fetchBundle(user, parcel) {
  return ok(user.get(`/packages/${parcel.id}/custody`));
}

export function fetchReport(user, parcel) {
  return ok(user.get(`/packages/${parcel.id}/custody/report`));
}

export async function fetchPublicKey(server) {
  return (await ok(server.stranger.get("/custody/key"))).publicKey;
}

/** Runs the cron job `jobName` now, followed by every job that it enqueues. */
export async function runCronJob(server, jobName) {
  await server.context.db.rows("SELECT FROM graphile_worker.add_job($1)", [jobName]);
  await server.drainJobs();
}

/** `output` is stdout followed by stderr. */
export function runNpmScript(name, args, env = {}): Promise<{ exitCode: number; output: string }> {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...env } };
    execFile("npm", ["run", "-s", name, "--", ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

/** Drops the append-only triggers and the foreign keys, as the database's owner could. */
export async function dropIntegrityConstraints({ context: { db } }) {
  const rows = await db.rows(`
    SELECT format('DROP TRIGGER %I ON %s', tgname, tgrelid::regclass) AS statement
    FROM pg_trigger WHERE tgfoid = 'refuse_rewrite'::regproc
    UNION ALL
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname)
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);
  for (const { statement } of rows) await db.rows(statement);
}

/** Uploads a photo and returns the updated parcel. */
export async function addPhoto(user, parcel, photoOptions?) {
  const bytes = await photo({ width: 64, height: 48, ...photoOptions });
  return (await ok(user.upload(`/packages/${parcel.id}/photos`, bytes, { kind: "photo" }))).record;
}

/** Creates six events: received, assigned, photo, damaged, delivered, and attempted (not applied). */
export async function createDeliveredParcel({ clerk }, employee, fields = {}) {
  const assigned = await clerk.assign(await clerk.receive({ weightKg: 2.4, ...fields }), employee);
  await addPhoto(clerk, assigned);
  const damage = { damaged: true, damageType: "crushed", note: "Corner crushed on arrival" };
  const damaged = await ok(clerk.event(assigned, "damaged", damage));
  const delivered = await clerk.deliver(damaged, employee.name);
  await clerk.event(damaged, "attempted", { note: "Nobody at the desk" });
  return delivered;
}
