import { expect, test } from "vitest";
import { createEmployeeSearch } from "../src/services/directorySearch";

const findEmployees = createEmployeeSearch([
  { name: "Zoë Müller", department: "Legal", archived: false },
  { name: "Ann Reed", department: "Finance", archived: false },
  { name: "Ann Deleted", department: "Finance", archived: true },
]);
const findNames = (query) => findEmployees(query).map(({ name }) => name);

test("an empty query lists all but archived employees, by name", () => {
  expect(findNames("")).toEqual(["Ann Reed", "Zoë Müller"]);
});

test("every word must match the name or the department", () => {
  expect(findNames("leg MULL")).toEqual(["Zoë Müller"]);
  expect(findNames("legal reed")).toEqual([]);
});
