import fc from "fast-check";
import { expect, test } from "vitest";
import { planImport } from "../src/directory/import/plan";
import { waitUntil } from "../../test/support/waitUntil";
import { csvOf, importingCompany, staffRows } from "../../test/support/spreadsheets";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();

const file = (...rows) => ["Staff no,Name,Email,Department", ...rows].join("\n");
const verdicts = ({ rows }) => rows.map(({ verdict }) => verdict).join();

test.each([
  [
    "a number finds someone whose name and email changed",
    ["1,Ann Reed,a@x.org,HR"],
    ["1,Ann Holt,h@x.org,HR"],
    "changed",
  ],
  [
    "an email does, where a number is missing",
    [",Ann Reed,a@x.org,HR"],
    ["1,Ann Holt,A@X.org,HR"],
    "changed",
  ],
  [
    "a new number, under the same name and email, is a renumbering",
    ["1,Ann,a@x.org,HR"],
    ["2,Ann,a@x.org,HR"],
    "changed",
  ],
  ["a newcomer may get a leaver's email", ["1,Ann,a@x.org,HR"], ["2,Al,a@x.org,HR"], "new,missing"],
  [
    "people with numbers may share a mailbox",
    ["1,Ann,desk@x.org,HR"],
    ["2,Bo,desk@x.org,HR", "1,Ann,desk@x.org,HR"],
    "new,unchanged",
  ],
  [
    "a shared mailbox alone finds nobody",
    ["1,Ann,desk@x.org,HR", "2,Bo,desk@x.org,HR"],
    [",Cy,desk@x.org,HR"],
    "faulty,missing,missing",
  ],
  [
    "one person's number with another's email is a fault",
    ["1,Ann,a@x.org,HR", "2,Bo,b@x.org,HR"],
    ["1,Bo,b@x.org,HR"],
    "faulty",
  ],
  ["zeros that a spreadsheet dropped change nothing", ["007,Ann,,HR"], ["7,Ann,,HR"], "unchanged"],
  ["but they never turn one person into another", ["007,Ann,,HR"], ["7,Bo,,HR"], "faulty,missing"],
  ["7 and 007 may be two people", ["007,Ann,,HR"], ["7,Bo,,HR", "007,Ann,,HR"], "new,unchanged"],
  ["a name alone follows a move", [",Ann,,HR"], [",ANN,,Legal"], "changed"],
  [
    "namesakes are told apart by department",
    [",Ann,,HR"],
    [",Ann,,Legal", ",Ann,,HR"],
    "new,unchanged",
  ],
  ["or else are a fault", [",Ann,,HR", ",Ann,,IT"], [",Ann,,Legal"], "faulty"],
  ["someone who was added by hand gets their number", [",Ann,,"], ["1,Ann,a@x.org,HR"], "changed"],
  ["a namesake with another number is new", ["1,Ann,,HR"], ["2,Ann,,HR"], "new,missing"],
])("%s", async (_, before, after, expected) => {
  const acme = await importingCompany(server);
  await acme.load(file(...before));
  expect(verdicts(await acme.preview(file(...after)))).toBe(expected);
});

test("whatever was imported before, importing a file again changes nothing", async () => {
  const row = fc.record({
    name: fc.constantFrom("Ann", "ANN", "Bo"),
    staffNo: fc.constantFrom(undefined, undefined, "1", "01", "2"),
    email: fc.constantFrom(undefined, undefined, "a@x.org", "b@x.org"),
    department: fc.constantFrom(undefined, "", "HR", "IT"),
  });
  const files = fc.array(fc.array(row, { minLength: 1, maxLength: 3 }), { maxLength: 4 });
  const holds = fc.asyncProperty(files, async (all) => {
    const directory = new Map();
    for (const rows of all) {
      const plan = () =>
        planImport(
          "acme",
          rows.map((it, line) => ({ ...it, line })),
          [...directory.values()],
          false,
        );
      const { counts, toSave } = await plan();
      if (counts.faulty > 0) continue;
      for (const employee of toSave) directory.set(employee.id, employee);
      const numbers = [...directory.values()].flatMap(({ staffNo }) => staffNo ?? []);
      expect(new Set(numbers).size).toBe(numbers.length);
      expect((await plan()).toSave).toEqual([]);
    }
  });
  await fc.assert(holds, { seed: 6, numRuns: 3000 });
});

test("a preview says what would change and changes nothing; columns that the file lacks are kept", async () => {
  const acme = await importingCompany(server);
  await acme.addEmployee("Ann Reed", { staffNo: "1", email: "a@x.org", active: false });
  const [before] = await acme.stored();
  const moves = "Staff no,Name,Desk,Email\n1,Ann Reed,3.01,";
  expect((await acme.preview(moves)).rows).toEqual([
    { verdict: "changed", line: 2, name: "Ann Reed", detail: "Desk: 2.14 → 3.01" },
  ]);
  expect(await acme.stored()).toEqual([before]);
  await acme.load(moves);
  expect(await acme.stored()).toEqual([{ ...before, desk: "3.01" }]);
});

test("those who left are deactivated only on request, and a full file brings them back", async () => {
  const [acme, other] = [await importingCompany(server), await importingCompany(server)];
  const [both, one] = [file("1,Ann", "2,Bo"), file("1,Ann")];
  const named = async (standing) =>
    (await ok(acme.admin.get(`/employees?standing=${standing}`))).items.map(({ name }) => name);
  await Promise.all([acme.load(both), other.load(both)]);
  await acme.load(one);
  expect(await named("inactive")).toEqual([]);
  await acme.load(one, "deactivateMissing=true");
  expect(await named("inactive")).toEqual(["Bo"]);
  expect(await other.stored()).toMatchObject([{ active: true }, { active: true }]);
  await acme.load(both, "deactivateMissing=true");
  expect(await named("active")).toEqual(["Ann", "Bo"]);
});

test("someone who was deleted stays so, and is listed apart", async () => {
  const acme = await importingCompany(server);
  const { id } = await acme.addEmployee("Ann", { staffNo: "1" });
  await ok(acme.admin.delete(`/employees/${id}`));
  expect(verdicts(await acme.load(file("1,Ann")))).toBe("new");
  expect((await ok(acme.admin.get("/employees?standing=deleted&query=1"))).items).toMatchObject([
    { id },
  ]);
});

test("a running import shows its progress and none of its rows, and one that is cut off leaves none", async () => {
  const [acme, other] = [await importingCompany(server), await server.company()];
  const progress = ({ admin }) => ok(admin.get("/employees/import"));
  await server.context.db.transaction(async (tx) => {
    // The line in the log is the last thing that an import writes.
    await tx.rows("LOCK admin_log");
    const importing = acme.send(csvOf(staffRows(1500)));
    await waitUntil(async () => (await progress(acme)).saved === 1500);
    expect(await progress(other)).toEqual({ saved: 0, total: 0 });
    expect(await acme.stored()).toEqual([]);
    await tx.rows(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE strpos(application_name, $1) > 0",
      [acme.id],
    );
    expect((await importing).status).toBe(503);
  });
  expect(await acme.stored()).toEqual([]);
  expect((await acme.load(csvOf(staffRows(1500)))).counts.new).toBe(1500);
  expect(await progress(acme)).toEqual({ saved: 0, total: 0 });
});

test.each(["12,001", "12 001", "12.001", "12’001", "１２００１"])(
  "the formatted staff number %s matches the stored 12001",
  async (staffNo) => {
    const acme = await importingCompany(server);
    await acme.load("Staff no;Name\n12001;Ann Reed");

    const { counts } = await acme.preview(`Staff no;Name\n${staffNo};Ann Reed`);

    expect(counts).toMatchObject({ new: 0, unchanged: 1 });
  },
);
