import { randomUUID } from "node:crypto";
import { admitAction } from "@handtrail/domain";
import { beforeEach, expect, test, vi } from "vitest";
import { installFailingInsertTrigger } from "../../test/support/failingInserts";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";
import { authenticate } from "../src/auth/sessions";
import { actorOf } from "../src/sync/actor";
import { commitRequest } from "../src/sync/groupCommit";
import { applyRequests } from "../src/sync/writePath";

// HTTP cannot guarantee that requests arrive in one turn of the event loop, so these tests call
// commitRequest and authenticate directly.
const server = await useServer();
const { context } = server;
const { db } = context;
let acme;
beforeEach(async () => {
  acme = await server.company();
});

await installFailingInsertTrigger(db);

async function buildRequest(user, ...actions) {
  const caller = await authenticate(context, `Bearer ${user.token}`);
  return { caller, actor: actorOf(context, caller), batch: actions.map(admitAction) };
}

function buildReceive(user, trackingNo) {
  const payload = { module: "internal_ops", trackingNo };
  return buildRequest(user, user.action("package.created", randomUUID(), payload));
}

function buildDeskPickup(user, { id, version }) {
  return buildRequest(user, user.action("package.desk_pickup", id, {}, { version }));
}

/** Submits the requests in one turn of the event loop. Returns a promise of each one's outcome. */
async function submitTogether(...requests) {
  return (await Promise.all(requests)).map(async (request) => {
    return (await commitRequest(db, request)).outcomes[0];
  });
}

async function commitTogether(...requests) {
  return Promise.all(await submitTogether(...requests));
}

async function countTransactions(outcomes) {
  const rows = await db.rows("SELECT DISTINCT changed_xid FROM packages WHERE id = ANY($1)", [
    outcomes.map(({ recordId }) => recordId),
  ]);
  return rows.length;
}

async function hasLockWait() {
  const sessions = await db.rows(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return sessions.length > 0;
}

async function getEvents({ recordId }) {
  return (await ok(acme.admin.get(`/packages/${recordId}`))).events;
}

test("a company's simultaneous requests share one transaction", async () => {
  const outcomes = await commitTogether(
    buildReceive(acme.clerk, "ABC-1"),
    buildReceive(acme.admin, "ABC-2"),
  );
  expect(await countTransactions(outcomes)).toBe(1);
});

test("two companies never share a transaction", async () => {
  const other = await server.company();
  const outcomes = await commitTogether(
    buildReceive(acme.clerk, "ABC-1"),
    buildReceive(other.clerk, "ABC-1"),
  );
  expect(await countTransactions(outcomes)).toBe(2);
});

test("each event in a group names its own user", async () => {
  const [first, second] = await commitTogether(
    buildReceive(acme.clerk, "ABC-1"),
    buildReceive(acme.admin, "ABC-2"),
  );
  expect(await getEvents(first)).toMatchObject([{ userId: acme.clerk.id }]);
  expect(await getEvents(second)).toMatchObject([{ userId: acme.admin.id }]);
});

test("each request in a group is checked against its own role", async () => {
  const outcomes = await commitTogether(
    buildReceive(acme.admin, "ABC-1"),
    buildReceive(acme.dock, "ABC-2"),
  );
  expect(outcomes).toMatchObject([{ result: "applied" }, { problem: { status: 403 } }]);
});

test("two receives of one number in a group create one package", async () => {
  const [first, second] = await commitTogether(
    buildReceive(acme.clerk, "ABC-1"),
    buildReceive(acme.admin, "ABC-1"),
  );
  expect(second).toMatchObject({ duplicate: true, recordId: first.recordId });
});

test("an action that is sent twice in a group is applied once", async () => {
  const request = buildDeskPickup(acme.clerk, await acme.clerk.receive());
  const [first, second] = await commitTogether(request, request);
  expect(second).toEqual(first);
  expect(await getEvents(first)).toHaveLength(2);
});

test("of two changes to one version in a group, the second is a conflict", async () => {
  const parcel = await acme.clerk.receive();
  const outcomes = await commitTogether(
    buildDeskPickup(acme.clerk, parcel),
    buildDeskPickup(acme.admin, parcel),
  );
  expect(outcomes).toMatchObject([{ result: "applied" }, { result: "conflict" }]);
});

test("events that a group appends to one package form a valid custody chain", async () => {
  const parcel = await acme.clerk.receive();
  await commitTogether(buildDeskPickup(acme.clerk, parcel), buildDeskPickup(acme.admin, parcel));
  const bundle = await ok(acme.admin.get(`/packages/${parcel.id}/custody`));
  expect(bundle.events).toHaveLength(3);
});

test("a request that raises an error does not fail the others in its group", async () => {
  const results = await Promise.allSettled(
    await submitTogether(buildReceive(acme.clerk, "FAIL-22000"), buildReceive(acme.admin, "ABC-1")),
  );
  expect(results).toMatchObject([{ reason: { code: "22000" } }, { value: { result: "applied" } }]);
});

test("an outage fails every request in the group and stores nothing", async () => {
  const results = await Promise.allSettled(
    await submitTogether(buildReceive(acme.admin, "ABC-1"), buildReceive(acme.clerk, "FAIL-53100")),
  );
  expect(results).toMatchObject([{ reason: { code: "53100" } }, { reason: { code: "53100" } }]);
  expect((await ok(acme.admin.get("/packages"))).items).toEqual([]);
});

test("a request that waits for a row lock does not block the others in its group", async () => {
  const parcel = await acme.clerk.receive();
  const { blocked } = await db.transaction(async (tx) => {
    await tx.rows("SELECT FROM packages WHERE id = $1 FOR UPDATE", [parcel.id]);
    const [blocked, independent] = await submitTogether(
      buildDeskPickup(acme.clerk, parcel),
      buildReceive(acme.admin, "ABC-1"),
    );
    expect(await independent).toMatchObject({ result: "applied" });
    return { blocked };
  });
  expect(await blocked).toMatchObject({ result: "applied" });
});

test("a batch that is resent while its first send commits builds on the first send's records", async () => {
  const { associate } = acme;
  const { id: locationId } = await acme.addBin("1");
  const lockedParcel = await associate.receive({ module: "click_collect" });
  const note = associate.action("package.other", lockedParcel.id, { note: "Dented" });
  const create = associate.action("order.created", randomUUID(), {
    orderNo: "W-1",
    customerName: "Cam",
  });
  const shelve = associate.action(
    "order.shelved",
    create.recordId,
    { locationId },
    { after: create.id },
  );

  const { resent } = await db.transaction(async (tx) => {
    await applyRequests(tx, [await buildRequest(associate, note, create)]);
    const resent = associate.sync([note, create, shelve]);
    await vi.waitUntil(hasLockWait, { timeout: 20_000 });
    return { resent };
  });
  expect((await resent).orders).toMatchObject([{ status: "shelved" }]);
});

test("tokens that share a session query each resolve to their own user", async () => {
  const other = await server.company();
  await ok(acme.dock.post("/auth/signout"));
  const users = [other.admin, acme.dock, acme.clerk, other.admin];
  const results = await Promise.allSettled(
    users.map(({ token }) => authenticate(context, `Bearer ${token}`)),
  );
  expect(results).toMatchObject([
    { value: { user: { id: other.admin.id }, company: { id: other.id } } },
    { reason: { problem: { status: 401 } } },
    { value: { user: { id: acme.clerk.id }, company: { id: acme.id } } },
    { value: { user: { id: other.admin.id }, company: { id: other.id } } },
  ]);
});
