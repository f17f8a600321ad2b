import { expect, test } from "vitest";
import { ok, unique } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();

const exportPackages = (admin) => admin.get("/reports/packages.csv");

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index++) await ok(sendRequest());
}

test.each([
  {
    name: "import previews",
    limit: 200,
    sendRequest: (admin) => admin.upload("/employees/import?dryRun=true", "Name\nAnn Reed"),
  },
  { name: "CSV exports", limit: 60, sendRequest: exportPackages },
  { name: "export links", limit: 60, sendRequest: (admin) => admin.post("/reports/orders/link") },
  {
    name: "bin generations",
    limit: 100,
    sendRequest: (admin) =>
      admin.post("/locations/generate", { zones: "A", shelves: "1", bins: "1" }),
  },
  {
    name: "invitations",
    limit: 500,
    sendRequest: (admin) =>
      admin.post("/users", {
        name: "Nina Berg",
        email: `${unique("nina")}@example.com`,
        role: "clerk",
        siteId: admin.siteId,
      }),
  },
  {
    name: "test messages",
    limit: 20,
    sendRequest: (admin) =>
      admin.post("/company/test-message", { channel: "email", to: admin.email }),
  },
])("an admin gets 429 after $limit $name", async ({ limit, sendRequest }) => {
  const { admin } = await server.company();
  await repeatRequest(limit, () => sendRequest(admin));

  expect((await sendRequest(admin)).status).toBe(429);
});

test("an admin gets 429 after 300 label requests", async () => {
  const { admin } = await server.company();
  // The company has no bins, so each request is counted and then refused without rendering a PDF.
  for (let index = 0; index < 300; index++)
    expect((await admin.get("/locations/labels")).status).toBe(422);

  expect((await admin.get("/locations/labels")).status).toBe(429);
});

test("one admin's rate limit does not affect another admin", async () => {
  const { admin, hire } = await server.company();
  await repeatRequest(60, () => exportPackages(admin));

  expect((await exportPackages(await hire("admin"))).status).toBe(200);
});

test("a ninth concurrent import gets 429", async () => {
  const { admin } = await server.company();
  let uploads;

  const firstResponse = await server.context.db.transaction(async (tx) => {
    // An import writes to admin_log, so none can finish until this transaction ends.
    await tx.rows("LOCK admin_log");
    uploads = Array.from({ length: 9 }, () => admin.upload("/employees/import", "Name\nAnn Reed"));
    return Promise.race(uploads);
  });
  await Promise.all(uploads);

  expect(firstResponse.status).toBe(429);
});
