import {
  employeeInputSchema,
  employeeSchema,
  locationInputSchema,
  locationSchema,
} from "@handtrail/domain";
import { resource } from "./resource";

export const employeeCalls = resource("/employees", employeeSchema, employeeInputSchema);
export const locationCalls = resource("/locations", locationSchema, locationInputSchema);
