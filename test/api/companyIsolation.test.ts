import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../support/staff";
import { useCounter } from "../support/useCounter";
import { API_CASES } from "./cases";
import { createApiFixture } from "./fixture";
import { sendRequest, toSyncAction } from "./request";

const { server, gateway } = await useCounter();
const ownFixture = await createApiFixture(server, gateway);
const foreignFixture = await createApiFixture(server, gateway);
const { admin } = ownFixture.company;

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** One copy of `ownRequest` for each UUID in it, with that UUID taken from `foreignRequest`. */
function substituteEachId({ file, ...ownRequest }, foreignRequest) {
  const ownJson = JSON.stringify(ownRequest);
  const ownIds = ownJson.match(UUID_PATTERN) ?? [];
  const foreignIds = JSON.stringify(foreignRequest).match(UUID_PATTERN);
  return ownIds.map((ownId, index) => ({
    ...JSON.parse(ownJson.replace(ownId, foreignIds[index])),
    file,
  }));
}

const foreignIdCases = [];
for (const apiCase of API_CASES) {
  const { buildRequest } = apiCase;
  const requests = substituteEachId(
    await buildRequest(ownFixture),
    await buildRequest(foreignFixture),
  );
  foreignIdCases.push(...requests.map((request, idIndex) => ({ ...apiCase, request, idIndex })));
}

// An id in a filter matches no rows, which is not an error. Export links take filters in the body.
const isFilter = ({ route, request }) => "query" in request || route.endsWith("/link");
const referenceCases = foreignIdCases.filter((apiCase) => !isFilter(apiCase));
const NOT_FOUND_CODES = ["not_found", "image_missing"];

test.each(referenceCases)("$name rejects a foreign id at index $idIndex", async (apiCase) => {
  const { body } = await sendRequest(admin, apiCase.route, apiCase.request);
  expect(body.code).toBeOneOf(NOT_FOUND_CODES);
});

test.each(referenceCases.filter(({ actionType }) => actionType))(
  "/sync refuses $actionType with a foreign id at index $idIndex",
  async ({ actionType, request }) => {
    const { outcomes } = await admin.sync([toSyncAction(admin, actionType, request)]);
    expect(outcomes[0].problem.code).toBeOneOf(NOT_FOUND_CODES);
  },
);

test("/sync refuses an action with a foreign siteId", async () => {
  const { siteId } = foreignFixture.company;
  const { outcomes } = await admin.sync([
    admin.action("master.created", randomUUID(), {}, { siteId }),
  ]);
  expect(outcomes[0].problem.status).toBe(404);
});

test("/sync returns 404 for a foreign user in onBehalfOf", async () => {
  const user = await foreignFixture.createUser();
  await ok(foreignFixture.company.admin.patch(`/users/${user.id}`, { active: false }));
  const { status } = await admin.post("/sync", { actions: [], onBehalfOf: user.id });
  expect(status).toBe(404);
});

test("creating a package with a foreign package's id leaves that package unchanged", async () => {
  const { id } = await foreignFixture.createPackage();
  const readForeignPackage = () => ok(foreignFixture.company.admin.get(`/packages/${id}`));
  const expected = await readForeignPackage();
  await admin.receive({ id });
  expect(await readForeignPackage()).toEqual(expected);
});

const foreignKeyRows = await server.context.db.rows(
  `SELECT tracking_no::text COLLATE "C" AS key FROM packages WHERE company_id = $1
   UNION SELECT order_no FROM orders WHERE company_id = $1
   UNION SELECT reference FROM masters WHERE company_id = $1
   UNION SELECT id::text FROM employees WHERE company_id = $1
   UNION SELECT id::text FROM locations WHERE company_id = $1
   UNION SELECT id::text FROM sites WHERE company_id = $1
   UNION SELECT id::text FROM users WHERE company_id = $1`,
  [foreignFixture.company.id],
);

function findForeignKeys({ body }) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return foreignKeyRows.filter(({ key }) => text.includes(key));
}

test.each(API_CASES.filter(({ route }) => route.startsWith("GET") && !route.includes(":id")))(
  "$name without a site filter returns no foreign record",
  async ({ route, buildRequest }) => {
    const { siteId, ...query } = (await buildRequest(ownFixture)).query ?? {};
    const response = await sendRequest(admin, route, { query });
    expect(response.status).toBe(200);
    expect(findForeignKeys(response)).toEqual([]);
  },
);

test.each(foreignIdCases.filter(({ request }) => request.query))(
  "$name filtered by a foreign id at index $idIndex returns no foreign record",
  async ({ route, request }) => {
    expect(findForeignKeys(await sendRequest(admin, route, request))).toEqual([]);
  },
);
