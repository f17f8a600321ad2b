import { randomUUID } from "node:crypto";
import { LIMITS } from "@handtrail/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";
import { mergeSearchIndexes } from "../src/db/mergeSearchIndexes";
import { enqueue } from "../src/jobs/queue";

// Exceeds the search's sample and, at a page size of 1 or 2, its scan limit. The queries below
// therefore reach the index lookup, the scan, and the index lookup after an incomplete scan.
const PACKAGE_COUNT = 700;
const NAMES = ["Zoe O'Hara", "Ivo Brandt", "Mei Tanaka", "Ruth Per%cent Back\\slash"];

const server = await useServer();
const acme = await server.company();
const { admin } = acme;
const employees = await Promise.all(NAMES.map((name) => acme.addEmployee(name)));

function getTrackingNo(index) {
  return `${index < 100 ? "OLD" : "PKG"}-${100_000 + index * 1237}`;
}

/** Returns a package's actions, and the texts in which a search must find it. */
function buildPackage(index) {
  const id = randomUUID();
  const trackingNo = getTrackingNo(index);
  const at = new Date(Date.now() - (PACKAGE_COUNT - index) * 1000).toISOString();
  const { name, id: recipientEmployeeId } = employees[Math.min(Math.floor(index / 12), 3)];
  if (index % 4 === 0) {
    const order = { orderNo: `W${index}000`, customerName: name, trackingNo };
    const actions = [admin.action("order.created", id, order, { at })];
    return { trackingNo, status: "received", texts: [order.orderNo, name], actions };
  }
  const actions = [
    admin.action("package.created", id, { module: "internal_ops", trackingNo }, { at }),
  ];
  if (index % 4 === 1) return { trackingNo, status: "received", texts: [], actions };
  if (index % 4 === 2) {
    actions.push(admin.action("package.assigned", id, { recipientEmployeeId }, { version: 1 }));
    return { trackingNo, status: "assigned", texts: [name, "Finance"], actions };
  }
  actions.push(admin.action("package.addressee_unknown", id, { addressee: name }, { version: 1 }));
  return { trackingNo, status: "received", texts: [name], actions };
}

const packages = Array.from({ length: PACKAGE_COUNT }, (_, index) => buildPackage(index));
const allActions = packages.flatMap(({ actions }) => actions);
while (allActions.length > 0) await admin.sync(allActions.splice(0, LIMITS.batchActions));

const otherCompany = await server.company();
await otherCompany.clerk.receive({ trackingNo: packages[30].trackingNo });
await server.context.db.rows("ANALYZE");

function findExpected({ query, status }) {
  const containsQuery = (text) => text.toLowerCase().includes(query.toLowerCase());
  return packages
    .filter((row) => [row.trackingNo, ...row.texts].some(containsQuery))
    .filter((row) => !status || row.status === status)
    .map(({ trackingNo }) => trackingNo)
    .reverse();
}

async function searchPages(filters, maxPages) {
  const trackingNos = [];
  let cursor = "";
  for (let pageCount = 0; pageCount < maxPages && cursor !== null; pageCount++) {
    const page = await ok(admin.get(`/packages?${new URLSearchParams({ ...filters, cursor })}`));
    trackingNos.push(...page.items.map(({ trackingNo }) => trackingNo));
    cursor = page.next;
  }
  return trackingNos;
}

test("any part of a number or name finds the same pages as a filter over all packages", async () => {
  const word = fc.oneof(
    fc.constantFrom(...packages.map(({ trackingNo }) => trackingNo)),
    fc.constantFrom(...NAMES.flatMap((name) => name.split(" "))),
  );
  const filtersArbitrary = fc.record({
    query: fc
      .tuple(word, fc.nat(), fc.integer({ min: 1, max: 12 }))
      .map(([text, offset, length]) => text.slice(offset % text.length).slice(0, length))
      .filter((query) => /\w/.test(query)),
    status: fc.constantFrom("", "received", "assigned"),
    limit: fc.constantFrom(1, 2, 50),
  });
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, async (filters) => {
      const expected = findExpected(filters).slice(0, 2 * filters.limit);
      expect(await searchPages(filters, 2)).toEqual(expected);
    }),
    { seed: 9, numRuns: 150 },
  );
});

test("a query that is frequent only among the oldest packages finds them", async () => {
  const trackingNos = await searchPages({ query: "OLD", limit: 2 }, 1);
  expect(trackingNos).toEqual([99, 98].map(getTrackingNo));
});

test("the index lookup excludes another company's package with the same number", async () => {
  const { items } = await ok(admin.get(`/packages?query=${packages[30].trackingNo}`));
  expect(items).toMatchObject([{ companyId: acme.id }]);
});

test("the index lookup excludes another company's order with the same id", async () => {
  const id = packages[0].actions[0].recordId;
  const order = { id, orderNo: "SECRET-7731", customerName: "Sam Other" };
  await ok(otherCompany.associate.post("/orders", order));
  expect(await searchPages({ query: order.orderNo }, 1)).toEqual([]);
});

test.each(["PKG", getTrackingNo(694)])(
  "a search for %s returns the list's fields",
  async (query) => {
    const [match] = (await ok(admin.get(`/packages?query=${query}`))).items;
    expect((await ok(admin.get("/packages"))).items).toContainEqual(match);
  },
);

test("a long number matches only in full, although the lookup uses its last characters", async () => {
  const { id } = await admin.receive({ trackingNo: "AAAA-555566667777" });
  await admin.receive({ trackingNo: "BBBB-555566667777" });
  const { items } = await ok(admin.get("/packages?query=AAAA-555566667777"));
  expect(items).toMatchObject([{ id }]);
});

test("the merge job empties the search index's pending list", async () => {
  const { db } = server.context;
  await otherCompany.clerk.receive();
  await enqueue(db, mergeSearchIndexes, {});
  await server.drainJobs();
  const rows = await db.rows("SELECT gin_clean_pending_list('packages_search')::int AS pages");
  expect(rows).toEqual([{ pages: 0 }]);
});
