import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startGateway } from "../../test/support/gateway";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const gateway = await startGateway();
afterAll(gateway.stop);
const server = await useServer({ env: { SMS_URL: gateway.url } });
const logOf = async (admin) => (await ok(admin.get("/company/log"))).items;

test("the revision goes up only when the modules change", async () => {
  const { admin, clerk } = await server.company({ modules: ["crossdock", "internal_ops"] });
  const change = (body) => ok(admin.patch("/company", body));
  expect(
    await change({ name: "Acme plc", modules: ["internal_ops", "crossdock", "crossdock"] }),
  ).toMatchObject({ name: "Acme plc", revision: 1 });
  expect(await change({ modules: [], revision: 1 })).toMatchObject({ modules: [], revision: 2 });
  expect((await ok(clerk.get("/me"))).modules).toEqual([]);
  expect((await admin.patch("/company", { modules: ["crossdock"], revision: 1 })).status).toBe(409);

  const queued = clerk.action("package.created", randomUUID(), {
    module: "internal_ops",
    trackingNo: "QUEUED-1",
    carrier: "ups",
  });
  expect((await clerk.sync([queued])).outcomes[0].result).toBe("applied");
  expect(await change({ modules: ["internal_ops"] })).toMatchObject({
    modules: ["internal_ops"],
    revision: 3,
  });
});

test("settings are checked, kept when left out, cleared when empty, and logged", async () => {
  const { admin } = await server.company();
  for (const bad of [
    { timezone: "BST" },
    { timezone: "Mars/Base" },
    { gs1Prefix: "12a45" },
    { gs1Prefix: 614141 },
    { retentionDays: 3 },
    { retentionDays: "90.5" },
    { name: " " },
  ])
    expect(Object.keys((await admin.patch("/company", bad)).body.details)).toEqual(
      Object.keys(bad),
    );

  await ok(admin.patch("/company", { gs1Prefix: "061 4141", retentionDays: "90" }));
  server.travel(1);
  await ok(
    admin.patch("/company", {
      retentionDays: "",
      recipientMails: ["reminder", "arrived", "held", "signed_for"],
    }),
  );
  expect(await ok(admin.get("/company"))).toMatchObject({
    gs1Prefix: "0614141",
    retentionDays: null,
    recipientMails: ["arrived", "held", "signed_for", "reminder"],
  });

  const summaries = ({ items }) =>
    items.map(({ userName, summary }) => `${userName}: ${summary}`).sort();
  const newest = await ok(admin.get("/company/log?limit=2"));
  expect(summaries(newest)).toEqual([
    "Ada Admin: Removed the retention limit",
    'Ada Admin: Turned off the mail "Delivery attempted"',
  ]);
  expect(summaries(await ok(admin.get(`/company/log?cursor=${newest.next}`)))).toEqual([
    "Ada Admin: Set retention to 90 days",
    "Ada Admin: Set the GS1 prefix to 0614141",
  ]);
});

test("a module's open work leaves out what is finished", async () => {
  const { admin, clerk, associate, dock, addEmployee } = await server.company();
  await clerk.receive();
  await clerk.deliver(await clerk.assign(await clerk.receive(), await addEmployee("Ann")));
  await ok(associate.post("/orders", { orderNo: "WEB-1", customerName: "Cy" }));
  await ok(dock.post("/masters", {}));
  const work = (module) => ok(admin.get(`/company/open-work?module=${module}`));
  expect(await work("internal_ops")).toEqual({ packages: 1, orders: 0, masters: 0, users: 1 });
  expect(await work("click_collect")).toEqual({ packages: 1, orders: 1, masters: 0, users: 1 });
  expect(await work("crossdock")).toEqual({ packages: 0, orders: 0, masters: 1, users: 1 });
});

test("the checklist follows what exists", async () => {
  const { admin, addBin, setModules } = await server.company({ modules: [] });
  const steps = {
    modules: false,
    employees: false,
    locations: false,
    users: true,
    packages: false,
  };
  expect(await ok(admin.get("/company/checklist"))).toEqual(steps);
  await setModules(["internal_ops"]);
  await Promise.all([addBin("1"), admin.receive()]);
  expect(await ok(admin.get("/company/checklist"))).toEqual({
    ...steps,
    modules: true,
    locations: true,
    packages: true,
  });
});

test("a site is deleted only once its users and open work are gone, and its name is then free", async () => {
  const { admin, hire, siteId } = await server.company();
  const [input, key] = [{ name: "Depot", country: "se" }, randomUUID()];
  const depot = await ok(admin.post("/sites", input, { key }));
  expect(await ok(admin.post("/sites", input, { key }))).toEqual({ ...depot, country: "SE" });
  expect((await admin.patch(`/sites/${siteId}`, { name: "DEPOT" })).body.details).toEqual({
    name: "Another site has this name.",
  });
  expect(await ok(admin.patch(`/sites/${depot.id}`, { address: "Kajen 1" }))).toEqual({
    ...depot,
    address: "Kajen 1",
  });

  const clerk = await hire("clerk", { siteId: depot.id });
  const parcel = await clerk.receive();
  expect((await admin.delete(`/sites/${depot.id}`)).body.message).toBe(
    "Depot cannot be deleted while it has 1 user, 1 open package.",
  );
  await ok(clerk.event(parcel, "closed", { closedReason: "lost", note: "Gone" }));
  await ok(admin.patch(`/users/${clerk.id}`, { siteId }));
  await ok(admin.delete(`/sites/${depot.id}`));

  expect((await ok(admin.get("/sites"))).items.map(({ id }) => id)).toEqual([siteId]);
  expect((await ok(admin.get("/reports/packages"))).items[0].siteName).toBe("Depot");
  const queuedThere = clerk.action("package.other", parcel.id, { note: "Looked again" });
  expect((await clerk.sync([queuedThere])).outcomes[0].result).toBe("applied");
  expect((await admin.post("/sites", input)).status).toBe(201);
});

test("a test message is sent, or says why not", async () => {
  const { admin } = await server.company();
  const send = async (channel, to) =>
    (await admin.post("/company/test-message", { channel, to })).body;
  await send("email", admin.email);
  expect(server.mailbox.to(admin.email)).toHaveLength(1);
  await send("sms", "07400 123456");
  expect(gateway.to("+447400123456")).toHaveLength(1);

  expect(await send("sms", "12")).toHaveProperty("details.to");
  [server.mailbox.refuseWith, gateway.answerWith] = [550, 401];
  expect((await send("email", admin.email)).message).toContain("SMTP 550");
  expect((await send("sms", "07400 123456")).message).toContain("HTTP 401");
  server.context.texter = null;
  expect((await send("sms", "07400 123456")).message).toContain("no SMS gateway");
  expect(await logOf(admin)).toHaveLength(2);
});
