import { randomUUID } from "node:crypto";
import { found, type Module, moduleSchema, type Role, type User } from "@handtrail/domain";
import { type Caller, findCaller } from "../../backend/src/auth/caller";
import { createCompany } from "../../backend/src/company/companies";
import { insertSite } from "../../backend/src/company/sites";
import { insertUser } from "../../backend/src/company/users";
import type { Context } from "../../backend/src/context";
import { addEmployee, addLocation } from "../../backend/src/directory/directory";
import { BINS, EMPLOYEES, LOGINS } from "./cast";
import { counterWeek } from "./counterWeek";
import { dockWeek } from "./dockWeek";
import { mailroomWeek } from "./mailroomWeek";
import { Stage } from "./stage";

type Person = { name: string; email: string };

/** Fills an empty database with three companies and a week's work. */
export async function seedDemo(real: Context): Promise<void> {
  const { db } = real;
  if ((await db.rows("SELECT FROM companies LIMIT 1")).length > 0) return;
  console.log("Seeding the demo companies…");
  const stage = new Stage(real);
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
