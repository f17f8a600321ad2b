import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { photo } from "../../test/support/images";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const acme = await server.company();
const { clerk, admin } = acme;
const ann = await acme.addEmployee("Ann Åkesson");
const bob = await acme.addEmployee("Bob Marsh", { department: "Legal" });
const receive = (fields, options?) =>
  clerk.post("/packages", { module: "internal_ops", carrier: "ups", ...fields }, options);
const detail = ({ id }) => ok(clerk.get(`/packages/${id}`));

test("a parcel's whole journey, mishap included", async () => {
  const bin = await acme.addBin("7");
  let parcel = await clerk.receive({ weightKg: 1.5, note: "Left at the gate" });
  expect((await clerk.event(parcel, "damaged", { damageType: "wet" })).body.code).toBe(
    "photo_needed",
  );
  await ok(clerk.upload(`/packages/${parcel.id}/photos`, await photo(), { kind: "photo" }));
  parcel = await ok(
    clerk.patch(`/packages/${parcel.id}`, {
      version: parcel.version,
      damaged: true,
      damageType: "wet",
    }),
  );
  parcel = await clerk.deliver(await clerk.assign(parcel, bob), "Bob Marsh");

  expect((await clerk.event(parcel, "transferred_mailroom")).body.code).toBe("wrong_status");
  expect((await clerk.event(parcel, "reopened", { note: "Wrong person" })).status).toBe(403);
  parcel = await clerk.assign(
    await ok(admin.event(parcel, "reopened", { note: "Wrong person" })),
    ann,
  );
  parcel = await ok(clerk.event(parcel, "attempted"));
  parcel = await ok(clerk.event(parcel, "held", { locationId: bin.id }));
  expect(parcel.locationId).toBe(bin.id);
  await clerk.deliver(parcel, "Ann Åkesson");

  const { events, photos, ...record } = await detail(parcel);
  expect(record).toMatchObject({
    status: "delivered",
    damaged: true,
    locationId: null,
    recipientEmployeeId: ann.id,
  });
  expect(photos).toHaveLength(1);
  expect(events.map(({ type }) => type).join(" ")).toBe(
    "received photo damaged assigned delivered reopened assigned attempted held delivered",
  );
  expect(events[0]).toMatchObject({
    seq: 1,
    note: "Left at the gate",
    userName: "Cleo Clerk",
    statusBefore: null,
  });
  expect(events.at(-1)).toMatchObject({
    signedBy: "Ann Åkesson",
    fromLocationId: bin.id,
    statusBefore: "held",
  });
  expect((await clerk.get(events[4].signatureUrl)).headers.get("Content-Type")).toBe("image/png");
});

test("a label and its typed number are one package, also when they race", async () => {
  const spellings = ["]C142012345\u001d9400111899223104726586", "9400 1118 9922 3104 7265 86"];
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, i) => receive({ trackingNo: spellings[i % 2] })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect((await detail(answers[0].body)).events).toHaveLength(1);
});

test("a doubtful number is refused with its hint, unless the clerk insists", async () => {
  const refused = await receive({ trackingNo: "42012345" });
  expect(refused).toMatchObject({
    status: 400,
    body: { details: { trackingNo: expect.stringContaining("routing barcode") } },
  });
  expect((await receive({ trackingNo: "42012345", verbatim: true })).status).toBe(201);
  expect((await receive({ trackingNo: "PO#1", verbatim: true })).status).toBe(400);
});

test("a closed number opens the old package until it is reused, and a mis-scan never does", async () => {
  const first = await clerk.deliver(await clerk.assign(await clerk.receive(), ann));
  const { trackingNo } = first;
  expect(await receive({ trackingNo })).toMatchObject({ status: 200, body: { id: first.id } });
  const second = await ok(receive({ trackingNo, reuseNumber: true }));
  expect(second.id).not.toBe(first.id);
  expect((await admin.event(first, "reopened", { note: "Oops" })).body.code).toBe("number_in_use");

  const misread = await ok(
    clerk.event(await clerk.receive(), "closed", { closedReason: "mis_scan" }),
  );
  expect((await receive({ trackingNo: misread.trackingNo })).status).toBe(201);
});

test("a stale action loses, is kept with its signature, and gives the same answer again", async () => {
  const assigned = await clerk.assign(await clerk.receive(), ann);
  await admin.assign(assigned, bob);
  const body = {
    type: "delivered",
    version: assigned.version,
    signedBy: "Ann",
    signatureUrl: await clerk.sign(assigned),
  };
  for (let i = 0; i < 2; i++) {
    const answer = await clerk.post(`/packages/${assigned.id}/events`, body, {
      key: "any text as a key",
    });
    expect(answer).toMatchObject({
      status: 409,
      body: { record: { status: "assigned", recipientEmployeeId: bob.id } },
    });
  }
  const lost = (await detail(assigned)).events.filter(({ applied }) => !applied);
  expect(lost).toMatchObject([
    { type: "delivered", signatureUrl: body.signatureUrl, statusAfter: "assigned" },
  ]);
});

test("a key that comes back with another action is refused, not taken for a repeat", async () => {
  const key = randomUUID();
  await ok(receive({ trackingNo: "KEY-0001" }, { key }));
  expect((await receive({ trackingNo: "KEY-0001" }, { key })).status).toBe(201);
  expect((await receive({ trackingNo: "KEY-0002" }, { key })).body.code).toBe("id_reused");
});

test("a delivery needs a name, and this parcel's own signature", async () => {
  const [parcel, other] = [await clerk.assign(await clerk.receive(), ann), await clerk.receive()];
  const deliver = (fields) => clerk.event(parcel, "delivered", { signedBy: "Ann", ...fields });
  const signatureUrl = await clerk.sign(parcel);
  expect((await deliver({})).body.details).toHaveProperty("signatureUrl");
  expect((await deliver({ signatureUrl, signedBy: " " })).body.details).toHaveProperty("signedBy");
  expect((await deliver({ signatureUrl, strokePoints: 9 })).status).toBe(400);
  expect((await deliver({ signatureUrl: await clerk.sign(other) })).body.code).toBe(
    "image_missing",
  );
});

test("PATCH needs the version, and cannot set the status", async () => {
  const { id, version } = await clerk.receive();
  expect((await clerk.patch(`/packages/${id}`, { pieces: 2 })).body.details).toHaveProperty(
    "version",
  );
  expect((await clerk.patch(`/packages/${id}`, { version, status: "delivered" })).status).toBe(400);
  expect(
    await ok(clerk.patch(`/packages/${id}`, { version, weightKg: "2,5", carrier: "Royal Mail" })),
  ).toMatchObject({
    weightKg: 2.5,
    carrier: "royal_mail",
    pieces: 1,
    version: 2,
  });
});

test("a PATCH that omits damageType keeps the stored one", async () => {
  const path = `/packages/${(await clerk.receive()).id}`;
  await ok(clerk.upload(`${path}/photos`, await photo()));
  const { version } = await ok(clerk.patch(path, { version: 1, damaged: true, damageType: "wet" }));
  const { damageType } = await ok(clerk.patch(path, { version, damaged: true, pieces: 2 }));
  expect(damageType).toBe("wet");
});

test("search finds any part of a number, an employee, and a status, a page at a time", async () => {
  const { clerk: finder, addEmployee } = await server.company();
  const numbers = ["1Z7Q4W2X0358204171", "ABC-1234", "1234-XYZ"];
  const parcels = [];
  for (const trackingNo of numbers) parcels.push(await finder.receive({ trackingNo }));
  await finder.assign(parcels[1], await addEmployee("Zoë O'Neill"));
  const find = async (query) =>
    (await ok(finder.get(`/packages?${new URLSearchParams(query)}`))).items.map(
      (p) => p.trackingNo,
    );

  for (const query of ["204171", "w2x", "]C01Z7Q4W2X0358204171", "1z 7q4"])
    expect(await find({ query })).toEqual([numbers[0]]);
  expect(await find({ query: "1234", status: "" })).toEqual(["1234-XYZ", "ABC-1234"]);
  expect(await find({ query: "1234", status: "received" })).toEqual(["1234-XYZ"]);
  expect(await find({ query: "o'neill zoe" })).toEqual(["ABC-1234"]);
  for (const query of ["%", "_", "\\", "' | !", ","]) expect(await find({ query })).toEqual([]);
  const { next } = await ok(finder.get("/packages?limit=2"));
  expect(await find({ cursor: next })).toEqual([numbers[0]]);
});

test("a deleted employee stays in old timelines, and takes no new parcels", async () => {
  const cy = await acme.addEmployee("Cy Leaver");
  const parcel = await clerk.assign(await clerk.receive(), cy);
  await ok(admin.delete(`/employees/${cy.id}`));
  expect((await ok(clerk.get("/employees?query=leaver"))).items).toEqual([]);
  expect((await detail(parcel)).events[1].recipientName).toBe("Cy Leaver");
  expect(
    (await clerk.event(await clerk.receive(), "assigned", { recipientEmployeeId: cy.id })).body
      .code,
  ).toBe("employee_left");
});

test("the database refuses to rewrite history", async () => {
  await clerk.receive();
  for (const statement of [
    "UPDATE events SET applied = false",
    "DELETE FROM events",
    "TRUNCATE events CASCADE",
  ]) {
    await expect(server.context.db.rows(statement)).rejects.toThrow("append-only");
  }
});
