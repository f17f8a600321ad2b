import { z } from "zod";
import { Refusal } from "../refusal";

export const moduleSchema = z.enum(["internal_ops", "click_collect", "crossdock"]);
export type Module = z.infer<typeof moduleSchema>;

export const roleSchema = z.enum(["clerk", "associate", "dock", "admin"]);
export type Role = z.infer<typeof roleSchema>;

export const MODULE_NAMES: Record<Module, string> = {
  internal_ops: "Internal Ops",
  click_collect: "Click & Collect",
  crossdock: "Crossdock",
};

export const ROLE_NAMES: Record<Role, string> = {
  clerk: "Mailroom clerk",
  associate: "Store associate",
  dock: "Dock worker",
  admin: "Company admin",
};

const ROLE_MODULES: Record<Role, readonly Module[]> = {
  clerk: ["internal_ops"],
  associate: ["click_collect"],
  dock: ["crossdock"],
  admin: moduleSchema.options,
};

/** A role, and the modules that its company subscribes to. */
export interface Clearance {
  role: Role;
  subscribed: readonly Module[];
}

export function workModules({ role, subscribed }: Clearance): Module[] {
  return ROLE_MODULES[role].filter((module) => subscribed.includes(module));
}

export function requireSubscription({ subscribed }: Clearance, module: Module): void {
  if (!subscribed.includes(module)) {
    throw new Refusal(
      403,
      "module_off",
      `${MODULE_NAMES[module]} is not enabled for your company.`,
    );
  }
}

export function requireModule(clearance: Clearance, module: Module): void {
  if (!ROLE_MODULES[clearance.role].includes(module)) {
    throw new Refusal(403, "wrong_role", `Your role does not work in ${MODULE_NAMES[module]}.`);
  }
  requireSubscription(clearance, module);
}

export function requireAdmin({ role }: Pick<Clearance, "role">): void {
  if (role !== "admin") throw new Refusal(403, "wrong_role", "Only an admin can do this.");
}

/** Admins keep the list of employees, and the mailroom delivers by it. Nobody else needs it. */
export function seesDirectory(clearance: Clearance): boolean {
  return clearance.role === "admin" || workModules(clearance).includes("internal_ops");
}

/** Any signed-in user, admins alone, those who see the directory, or those who work in a module. */
export type Access = "staff" | "admin" | "directory" | Module;

export function requireAccess(clearance: Clearance, access: Access): void {
  if (access === "staff" || (access === "directory" && seesDirectory(clearance))) return;
  if (access === "admin") requireAdmin(clearance);
  else requireModule(clearance, access === "directory" ? "internal_ops" : access);
}
