import { randomUUID } from "node:crypto";
import { changesSchema, DAY, imageUrl, profileSchema } from "@handtrail/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { sessionEnd } from "../frontend/src/api/auth";
import { openConflicts } from "../frontend/src/api/conflicts";
import { overHttp } from "../frontend/src/api/httpBackend";
import { photo, signature } from "./support/images";
import { memoryBackend } from "./support/memoryBackend";
import { useServer } from "./support/useServer";

const server = await useServer();

async function realBackend() {
  return {
    ...(await server.company()),
    url: server.url,
    connect: overHttp(fetch),
    setActive: ({ id }, active) =>
      server.context.db.rows("UPDATE users SET active = $2 WHERE id = $1", [id, active]),
  };
}

const problemOf = (call) => call.then(expect.unreachable, (error) => error.problem);
const resultsOf = ({ outcomes }) => outcomes.map(({ result }) => result);

describe.each([
  ["the stand-in", memoryBackend],
  ["the server", realBackend],
])("%s", (_, start) => {
  let acme, clerk, admin, ann, bob;
  const as = ({ token }) => acme.connect(acme.url, token);
  beforeEach(async () => {
    acme = await start();
    [clerk, admin] = [as(acme.clerk), as(acme.admin)];
    [ann, bob] = [await acme.addEmployee("Ann Reed"), await acme.addEmployee("Bob Lund")];
  });

  const action = (type, recordId, payload = {}, rest = {}) => ({
    id: randomUUID(),
    type: `package.${type}`,
    recordId,
    payload,
    at: new Date().toISOString(),
    siteId: acme.siteId,
    revision: 1,
    ...rest,
  });
  const receive = (trackingNo = "ABC-1234", rest?) =>
    action("created", randomUUID(), { module: "internal_ops", trackingNo }, rest);
  const following = (earlier, type, payload?) =>
    action(type, earlier.recordId, payload, { after: earlier.id });
  const assign = (earlier, { id }) => following(earlier, "assigned", { recipientEmployeeId: id });
  const send = (...actions) => clerk.sync({ actions });
  const history = async ({ recordId }) =>
    (await admin.parcel(recordId)).events.map(({ type, applied }) =>
      applied ? type : `(${type})`,
    );
  const upload = async ({ recordId }, kind, id = randomUUID()) =>
    clerk.upload(recordId, id, new Blob([await (kind === "photo" ? photo() : signature())]), {
      kind,
    });

  test("gives the profile, and a 401 after sign-out", async () => {
    expect(profileSchema.parse(await clerk.me())).toMatchObject({
      user: { name: "Cleo Clerk" },
      company: { revision: 1 },
      modules: ["internal_ops"],
    });
    await clerk.call(sessionEnd);
    expect(await problemOf(clerk.me())).toMatchObject({ status: 401 });
  });

  test("applies a chain once, however often it is sent", async () => {
    const received = receive();
    const assigned = assign(received, ann);
    const reply = await send(received, assigned);
    expect(reply.packages).toMatchObject([{ status: "assigned", version: 2 }]);
    expect(await send(received, assigned)).toEqual(reply);
    await send(following(assigned, "held"));
    expect(await history(received)).toEqual(["received", "assigned", "held"]);
    expect((await clerk.searchParcels({ query: "1234" })).items).toMatchObject([
      { status: "held" },
    ]);
  });

  test("keeps a stale chain and its signature as not applied, and open until settled", async () => {
    const received = receive();
    await admin.sync({ actions: [received, assign(received, bob)] });
    const assigned = action(
      "assigned",
      received.recordId,
      { recipientEmployeeId: ann.id },
      { version: 1 },
    );
    const { url } = await upload(received, "signature");
    const delivered = following(assigned, "delivered", { signatureUrl: url, signedBy: "Ann" });
    const reply = await send(assigned, delivered);
    expect(reply.outcomes).toMatchObject(
      Array(2).fill({ result: "conflict", problem: { status: 409 } }),
    );
    expect(reply.packages).toMatchObject([
      { status: "assigned", recipientEmployeeId: bob.id, version: 2 },
    ]);
    expect(await history(received)).toEqual(["received", "assigned", "(assigned)", "(delivered)"]);
    expect((await clerk.download(url)).length).toBeGreaterThan(0);

    await as(acme.dock).sync({ actions: [], settled: [delivered.id] });
    await clerk.sync({ actions: [], settled: [assigned.id] });
    await send(assigned);
    expect((await admin.call(openConflicts({}))).items).toMatchObject([
      {
        id: delivered.id,
        event: { signatureUrl: url, userName: "Cleo Clerk" },
        package: { version: 2 },
      },
    ]);
    expect(await problemOf(clerk.call(openConflicts({})))).toMatchObject({ status: 403 });
  });

  test("checks the version before the status", async () => {
    const received = receive();
    await send(received, following(received, "closed", { closedReason: "lost" }));
    const hold = (version) => action("held", received.recordId, {}, { version });
    expect(resultsOf(await send(hold(1), hold(2)))).toEqual(["conflict", "refused"]);
  });

  test("refuses an action, what builds on it and what makes no sense, and goes on", async () => {
    const received = receive();
    const held = following(received, "held");
    const reply = await send(
      received,
      held,
      assign(held, ann),
      { id: randomUUID() },
      receive("NEXT-1"),
    );
    expect(reply.outcomes.map(({ problem }) => problem?.code)).toEqual([
      undefined,
      "wrong_status",
      "follows_refusal",
      "invalid_input",
      undefined,
    ]);
  });

  test("makes a second receive an alias, which builds on version 1", async () => {
    const [first, second, third] = [receive(), receive(), receive()];
    await send(first);
    const reply = await send(second, assign(second, ann), third, assign(third, bob));
    expect(resultsOf(reply)).toEqual(["applied", "applied", "applied", "conflict"]);
    expect(reply.outcomes[0]).toMatchObject({ recordId: first.recordId, duplicate: true });
    expect((await upload(second, "photo")).record).toMatchObject({
      id: first.recordId,
      photoCount: 1,
    });
  });

  test("refuses a receive whose twin is closed or in another module", async () => {
    const closed = receive("SHUT-1");
    const carton = action("created", randomUUID(), { module: "crossdock", trackingNo: "DOCK-1" });
    await admin.sync({
      actions: [closed, following(closed, "closed", { closedReason: "lost" }), carton],
    });
    expect((await send(receive("SHUT-1"), receive("DOCK-1"))).outcomes).toMatchObject([
      { result: "refused", recordId: closed.recordId, problem: { code: "duplicate_closed" } },
      { result: "refused", problem: { code: "duplicate_elsewhere" } },
    ]);
  });

  test("wants the signature before the delivery, and a photo before the damage", async () => {
    const received = receive();
    const assigned = assign(received, ann);
    const unsigned = following(assigned, "delivered", {
      signatureUrl: imageUrl(randomUUID()),
      signedBy: "Ann",
    });
    const reply = await send(received, assigned, unsigned, following(assigned, "damaged"));
    expect(resultsOf(reply)).toEqual(["applied", "applied", "refused", "refused"]);
  });

  test("takes a repeated photo once, no sixth, and none for an unknown parcel", async () => {
    const [received, id] = [receive(), randomUUID()];
    expect(await problemOf(upload(received, "photo", id))).toMatchObject({ status: 404 });
    await send(received);
    await upload(received, "photo", id);
    expect(await upload(received, "photo", id)).toMatchObject({
      record: { photoCount: 1, version: 1 },
    });
    for (let i = 0; i < 4; i++) await upload(received, "photo");
    expect(await problemOf(upload(received, "photo"))).toMatchObject({ code: "too_many_photos" });
  });

  test("feeds everything, then what changed, then everything when the modules change", async () => {
    const first = changesSchema.parse(await clerk.changes(null));
    expect([first.reset, first.employees.length]).toEqual([true, 2]);
    await send(receive());
    const second = await clerk.changes(first.cursor);
    expect(second).toMatchObject({
      reset: false,
      employees: [],
      packages: [{ trackingNo: "ABC-1234" }],
    });
    await acme.setModules([]);
    expect(await clerk.changes(second.cursor)).toMatchObject({ reset: true, packages: [] });
  });

  test("takes a lost module's queued work, and no new work", async () => {
    await acme.setModules([]);
    expect(
      (await send(receive("OLD-1"), receive("NEW-1", { revision: 2 }))).outcomes,
    ).toMatchObject([{ result: "applied" }, { result: "refused", problem: { status: 403 } }]);
  });

  test("flags the times of a phone whose clock is wrong", async () => {
    const at = new Date(Date.now() - DAY).toISOString();
    const [waited, wrong] = [receive("LATE-1", { at }), receive("WRONG-1", { at })];
    await clerk.sync({ actions: [waited], sentAt: new Date().toISOString() });
    await clerk.sync({ actions: [wrong], sentAt: at });
    expect(await clerk.parcel(waited.recordId)).toMatchObject({
      createdAt: at,
      events: [{ clockSuspect: false }],
    });
    const { createdAt, events } = await clerk.parcel(wrong.recordId);
    expect(events).toMatchObject([{ at, clockSuspect: true, recordedAt: createdAt }]);
  });

  test("lets only an admin hand in work, and only a deactivated user's", async () => {
    const received = receive();
    const request = { actions: [received], onBehalfOf: acme.clerk.id };
    expect(await problemOf(admin.sync(request))).toMatchObject({ code: "user_active" });
    await acme.setActive(acme.clerk, false);
    expect(await problemOf(as(acme.dock).sync(request))).toMatchObject({ code: "wrong_role" });
    await admin.sync(request);
    expect((await admin.parcel(received.recordId)).events).toMatchObject([
      { userName: "Cleo Clerk", handedInByName: "Ada Admin" },
    ]);
  });
});
