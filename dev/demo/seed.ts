import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { found, type Module, moduleSchema, type Role, type User } from "@handtrail/domain";
import { runOnce } from "graphile-worker";
import { type Caller, findCaller } from "../../backend/src/auth/caller";
import { createCompany } from "../../backend/src/company/companies";
import { insertSite } from "../../backend/src/company/sites";
import { insertUser } from "../../backend/src/company/users";
import type { Context } from "../../backend/src/context";
import { addEmployee, addLocation } from "../../backend/src/directory/directory";
import { enqueue } from "../../backend/src/jobs/queue";
import { JOBS, workerOptions } from "../../backend/src/jobs/runner";
import { BINS, EMPLOYEES, LOGINS } from "./cast";
import { counterWeek } from "./counterWeek";
import { dockWeek } from "./dockWeek";
import { mailroomWeek } from "./mailroomWeek";
import { Stage } from "./stage";

type Person = { name: string; email: string };

// The seed spans many transactions. This file exists from the first until after the last.
const SEED_MARKER_PATH = ".dev/seed-in-progress";

export function wasSeedInterrupted(): boolean {
  return existsSync(SEED_MARKER_PATH);
}

/** Inserts the demo data if the database has no company. */
export async function seedDemo(context: Context): Promise<void> {
  if ((await context.db.rows("SELECT FROM companies LIMIT 1")).length > 0) return;
  console.log("Seeding the demo companies…");
  await mkdir(dirname(SEED_MARKER_PATH), { recursive: true });
  await writeFile(SEED_MARKER_PATH, "");
  await insertDemoData(context);
  // Sent now, or these messages would scroll the printed logins out of the terminal.
  for (const job of JOBS.filter(({ schedule }) => schedule)) await enqueue(context.db, job, {});
  await runOnce(workerOptions(context));
  await rm(SEED_MARKER_PATH);
}

/** Three companies and a week of activity. */
export async function insertDemoData(context: Context): Promise<void> {
  const { db } = context;
  const stage = new Stage(context);
  stage.rewind(21 * 24);

  const asCaller = async ({ companyId, id }: User): Promise<Caller> =>
    found(await findCaller(db, companyId, id), "user");
  async function company(name: string, modules: Module[], admin: Person): Promise<Caller> {
    const details = {
      name,
      modules,
      timezone: "Europe/London",
      country: "GB",
      adminName: admin.name,
      adminEmail: admin.email,
    };
    return asCaller(await createCompany(db, details, "Manchester"));
  }

  await company("Tate & Partners", ["internal_ops"], LOGINS.oneModule);
  await company("Karim Studio", [], LOGINS.noModules);
  const admin = await company("Larkfield Outfitters", moduleSchema.options, LOGINS.admin);
  const depot = await insertSite(db, admin.company.id, {
    name: "Leeds depot",
    country: "GB",
    address: "Unit 4, Example Way, Leeds",
  });
  const hire = async (person: Person, role: Role, siteId = admin.site.id): Promise<Caller> =>
    asCaller(await insertUser(db, admin.company.id, { ...person, role, siteId }));
  const clerk = await hire(LOGINS.clerk, "clerk");
  const associate = await hire(LOGINS.associate, "associate");
  const dock = await hire(LOGINS.dock, "dock");
  const nextDock = await hire(LOGINS.depot, "dock", depot.id);

  const employees = await Promise.all(
    EMPLOYEES.map((each) => addEmployee(stage.context, admin, randomUUID(), each)),
  );
  const bins = await Promise.all(
    BINS.map((each) => addLocation(stage.context, admin, randomUUID(), each)),
  );
  await mailroomWeek(
    stage,
    clerk,
    employees,
    bins.filter(({ zone }) => zone === "MAIL"),
  );
  await counterWeek(
    stage,
    associate,
    bins.filter(({ zone }) => zone !== "MAIL"),
  );
  await dockWeek(stage, dock, nextDock);
}
