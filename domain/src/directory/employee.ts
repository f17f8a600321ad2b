import { z } from "zod";
import { emailField, lineField, nameField, optionalField, searchQuerySchema } from "../fields";

export const employeeSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    department: z.string(),
    desk: z.string(),
    email: z.string().nullable(),
    staffNo: z.string().nullable(),
    active: z.boolean(),
    /** Deleted from the directory, but kept for the history that names them. */
    archived: z.boolean(),
  })
  .meta({ id: "Employee" });
export type Employee = z.infer<typeof employeeSchema>;

export const employeeInputSchema = z.object({
  name: nameField,
  department: lineField(120).optional(),
  desk: lineField(60).optional(),
  email: optionalField(emailField),
  staffNo: optionalField(lineField(40)),
  active: z.boolean().optional(),
});
export type EmployeeInput = z.infer<typeof employeeInputSchema>;

export const employeeQuerySchema = searchQuerySchema.extend({
  standing: z
    .enum(["active", "inactive", "deleted"])
    .optional()
    .describe("Everyone who is not deleted, if left out."),
});
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>;

export function newEmployee(companyId: string, id: string, input: EmployeeInput): Employee {
  const { name, department = "", desk = "", email = null, staffNo = null, active = true } = input;
  return { id, companyId, name, department, desk, email, staffNo, active, archived: false };
}

export function takesParcels(employee: Employee): boolean {
  return employee.active && !employee.archived;
}

/** What tells namesakes apart. */
export function whereabouts({ department, desk }: Pick<Employee, "department" | "desk">): string {
  return [department, desk && `Desk ${desk}`].filter(Boolean).join(" · ");
}
