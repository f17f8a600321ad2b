import {
  type BinLabelQuery,
  binRangeSchema,
  type Employee,
  employeeInputSchema,
  type EmployeeQuery,
  employeeSchema,
  type GeneratedBins,
  generatedBinsSchema,
  type ImportProgress,
  importProgressSchema,
  type ImportQuery,
  type ImportReport,
  importReportSchema,
  locationInputSchema,
  locationSchema,
  MINUTE,
  type Page,
  pageOf,
  parseInput,
} from "@handtrail/domain";
import type { Endpoint } from "./backend";
import { queryString } from "./httpBackend";
import { resource } from "./resource";

export const employeeCalls = resource("/employees", employeeSchema, employeeInputSchema);
export const locationCalls = resource("/locations", locationSchema, locationInputSchema);

export const employeePage = (query: Partial<EmployeeQuery>): Endpoint<Page<Employee>> => ({
  path: "/employees",
  query,
  reply: pageOf(employeeSchema),
});

export function employeeImport(
  file: Blob,
  { columns, ...query }: ImportQuery,
): Endpoint<ImportReport> {
  const body = new FormData();
  body.append("file", file);
  return {
    method: "POST",
    path: "/employees/import",
    query: { ...query, columns: columns?.map((field) => field ?? "-").join() },
    body,
    reply: importReportSchema,
    timeout: 5 * MINUTE,
  };
}

export const employeeImportProgress: Endpoint<ImportProgress> = {
  path: "/employees/import",
  reply: importProgressSchema,
};

export const binGeneration = (range: unknown): Endpoint<GeneratedBins> => ({
  method: "POST",
  path: "/locations/generate",
  body: parseInput(binRangeSchema, range),
  reply: generatedBinsSchema,
});

export const binLabelsUrl = (query: BinLabelQuery): string =>
  `/api/locations/labels${queryString(query)}`;
