import {
  binName,
  type Employee,
  type EmployeeInput,
  found,
  type LocationInput,
  newEmployee,
  newLocation,
  refuseField,
  type StorageLocation,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { adminChange } from "../company/adminLog";
import { getSite } from "../company/sites";
import type { Context } from "../context";
import { findEmployee, saveEmployees } from "./employeeSql";
import { findLocation, saveLocations } from "./locationSql";

// Deleting always archives: history may name the entry, and so may work that is still on a phone.
const verbFor = ({ archived }: { archived?: boolean }): string =>
  archived ? "Deleted" : "Changed";

function unlessDeleted<T extends { archived: boolean }>(entry: T | undefined, what: string): T {
  return found(entry?.archived ? undefined : entry, what);
}

/** Adding again under the same id gives the first one back, so that a retry adds nobody. */
export function addEmployee(
  context: Context,
  caller: Caller,
  id: string,
  input: EmployeeInput,
): Promise<Employee> {
  const companyId = caller.company.id;
  return adminChange(context, caller, async (tx, log) => {
    const earlier = await findEmployee(tx, companyId, id);
    if (earlier) return earlier;
    const employee = newEmployee(companyId, id, input);
    await saveEmployees(tx, companyId, [employee]);
    await log("Added employee", employee);
    return employee;
  });
}

export function changeEmployee(
  context: Context,
  caller: Caller,
  id: string,
  change: Partial<Employee>,
): Promise<Employee> {
  const companyId = caller.company.id;
  return adminChange(context, caller, async (tx, log) => {
    const employee = {
      ...unlessDeleted(await findEmployee(tx, companyId, id, "FOR NO KEY UPDATE"), "employee"),
      ...change,
    };
    await saveEmployees(tx, companyId, [employee]);
    await log(`${verbFor(change)} employee`, employee);
    return employee;
  });
}

export function addLocation(
  context: Context,
  caller: Caller,
  id: string,
  input: LocationInput,
): Promise<StorageLocation> {
  const companyId = caller.company.id;
  return adminChange(context, caller, async (tx, log) => {
    const earlier = await findLocation(tx, companyId, id);
    if (earlier) return earlier;
    const site = await getSite(tx, companyId, input.siteId ?? caller.site.id);
    const location = newLocation(site.id, id, input);
    await saveLocations(tx, companyId, [location]);
    await log("Added location", { id, name: binName(location) });
    return location;
  });
}

export function changeLocation(
  context: Context,
  caller: Caller,
  id: string,
  change: Partial<StorageLocation>,
): Promise<StorageLocation> {
  const companyId = caller.company.id;
  return adminChange(context, caller, async (tx, log) => {
    const before = unlessDeleted(
      await findLocation(tx, companyId, id, "FOR NO KEY UPDATE"),
      "location",
    );
    const location = { ...before, ...change };
    const site = await getSite(tx, companyId, location.siteId);
    if (site.id !== before.siteId)
      refuseField("siteId", "A location stays at its site. Add one at the other site instead.");
    await saveLocations(tx, companyId, [location]);
    await log(`${verbFor(change)} location`, { id, name: binName(location) });
    return location;
  });
}
