import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  addPhoto,
  createDeliveredParcel,
  fetchBundle,
  fetchPublicKey,
  fetchReport,
  findDatabaseFaults,
  runCronJob,
} from "../../../test/support/custody";
import {
  connectPhone,
  countImageFiles,
  fetchEvent,
  searchStoredData,
  syncAndReadStorage,
} from "../../../test/support/erasure";
import { pdfText } from "../../../test/support/pdf";
import { mailAfter } from "../../../test/support/recipientMail";
import { ok } from "../../../test/support/staff";
import { useServer } from "../../../test/support/useServer";
import { verifyIndependently } from "./independentVerifier";

const server = await useServer();
const sealEvents = () => runCronJob(server, "seal_custody");

let acme, admin, clerk, ann, bo;
beforeEach(async () => {
  acme = await server.company();
  ({ admin, clerk } = acme);
  ann = await acme.addEmployee("Ann Reed");
  bo = await acme.addEmployee("Bo Lund");
});
// Every erasure must leave a database that verifies.
afterEach(async () => {
  await sealEvents();
  expect(await findDatabaseFaults(server)).toEqual([]);
});

const eraseEmployee = (employee) => ok(admin.post(`/employees/${employee.id}/erasure`));
const fetchParcel = ({ id }) => ok(admin.get(`/packages/${id}`));
const createAssignedParcel = async (employee, fields?) =>
  clerk.assign(await clerk.receive(fields), employee);

describe("erasing an employee with a delivered parcel", () => {
  const PERSONAL_DATA = /philippa|quarshie|pq@example|S-90817|Cryogenics/i;
  let employee, parcel;
  beforeEach(async () => {
    const fields = { email: "pq@example.com", staffNo: "S-90817", department: "Cryogenics" };
    employee = await acme.addEmployee("Philippa Quarshie", fields);
    parcel = await createDeliveredParcel(acme, employee, { note: "Ring Philippa first" });
    await sealEvents();
  });

  test("removes the personal data from every table, file and log", async () => {
    await ok(admin.post("/reports/packages/link", { query: "Quarshie" }));
    const locations = ["admin_log", "employees", "event_details", "export_links"];
    expect(await searchStoredData(server, PERSONAL_DATA)).toEqual(locations);

    await eraseEmployee(employee);

    expect(await searchStoredData(server, PERSONAL_DATA)).toEqual([]);
  });

  test("deletes photos and signatures, including a signature that no event uses", async () => {
    await clerk.sign(parcel);

    expect(await eraseEmployee(employee)).toEqual({ orders: 0, parcels: 1, images: 3 });
    expect(await countImageFiles(server, acme)).toBe(0);
  });

  test("retries a failed file deletion in a job", async () => {
    const removeSpy = vi.spyOn(server.context.media, "remove").mockRejectedValue(new Error("EIO"));
    await eraseEmployee(employee);
    removeSpy.mockRestore();
    expect(await countImageFiles(server, acme)).toBe(2);

    await server.drainJobs();

    expect(await countImageFiles(server, acme)).toBe(0);
  });

  test("removes the personal data from a phone's storage", async () => {
    const phone = await connectPhone(server, clerk);
    expect(await syncAndReadStorage(phone)).toMatch(PERSONAL_DATA);

    await eraseEmployee(employee);

    await expect
      .poll(() => syncAndReadStorage(phone), { timeout: 30_000 })
      .not.toMatch(PERSONAL_DATA);
  });

  test("keeps the staff name and a bundle that verifies", async () => {
    await eraseEmployee(employee);

    const delivery = await fetchEvent(admin, parcel, "delivered");
    expect(delivery).toMatchObject({ userName: clerk.name, erased: true });
    const [bundle, publicKey] = [await fetchBundle(admin, parcel), await fetchPublicKey(server)];
    expect(() => verifyIndependently(bundle, publicKey)).not.toThrow();
  });

  test("is recorded in the history, the report and the admin log", async () => {
    await eraseEmployee(employee);

    expect(await fetchEvent(admin, parcel, "erased")).toMatchObject({ userId: admin.id });
    expect(await pdfText(await fetchReport(admin, parcel))).toContain("Personal details erased");
    expect(await searchStoredData(server, /personal data of one employee/)).toEqual(["admin_log"]);
  });

  test("is idempotent", async () => {
    await eraseEmployee(employee);
    expect(await eraseEmployee(employee)).toEqual({ orders: 0, parcels: 0, images: 0 });
  });

  test("cancels a queued mail", async () => {
    await clerk.deliver(await createAssignedParcel(employee), bo.name);

    await eraseEmployee(employee);
    await mailAfter(server);

    expect(server.mailbox.to(employee.email)).toEqual([]);
  });
});

test("erasure is refused while the employee has an open parcel", async () => {
  const parcel = await createAssignedParcel(ann);

  await expect(eraseEmployee(ann)).rejects.toThrow(`Still open: ${parcel.trackingNo}`);
  expect((await fetchEvent(admin, parcel, "assigned")).recipientName).toBe("Ann Reed");
});

test.each(["Dr ANN Réed", "Reed, Ann"])(
  "the unmatched addressee %j is erased",
  async (addressee) => {
    const parcel = await ok(clerk.event(await clerk.receive(), "addressee_unknown", { addressee }));

    await eraseEmployee(ann);

    expect(JSON.stringify(await fetchParcel(parcel))).not.toContain(addressee);
  },
);

test("a note with the employee's former name is erased", async () => {
  const parcel = await createAssignedParcel(bo, { note: "Left with Ann Reed" });
  await ok(admin.patch(`/employees/${ann.id}`, { name: "Ann Moreau" }));

  await eraseEmployee(ann);

  expect((await fetchEvent(admin, parcel, "received")).note).toBeUndefined();
});

test("an open parcel that was collected from the employee's desk keeps its photo", async () => {
  const collected = await ok(clerk.event(await createAssignedParcel(ann), "desk_pickup"));
  await addPhoto(clerk, await ok(clerk.event(collected, "transferred_mailroom")));

  await eraseEmployee(ann);

  const { events, photos } = await fetchParcel(collected);
  expect(JSON.stringify(events)).not.toContain(ann.name);
  expect(photos).toHaveLength(1);
});

describe("on a reassigned parcel", () => {
  test("erasing the first recipient keeps the next recipient's evidence", async () => {
    let parcel = await addPhoto(clerk, await createAssignedParcel(ann, { note: "Heavy" }));
    parcel = await ok(clerk.event(parcel, "damaged", { damaged: true, note: "Soaked" }));
    parcel = await ok(clerk.event(parcel, "attempted", { note: "Off sick" }));
    parcel = await clerk.assign(parcel, bo);
    await ok(clerk.event(parcel, "other", { note: "It was never Ann's" }));
    await clerk.deliver(parcel, bo.name);

    await eraseEmployee(ann);

    const { events } = await fetchParcel(parcel);
    expect(JSON.stringify(events)).not.toContain("Ann");
    expect(events.flatMap(({ note }) => note ?? [])).toEqual(["Heavy", "Soaked"]);
    expect(events.flatMap(({ signedBy }) => signedBy ?? [])).toEqual([bo.name]);
    expect(await countImageFiles(server, acme)).toBe(2);
  });

  test("erasing the last recipient keeps the earlier recipient's signature", async () => {
    const delivered = await createDeliveredParcel(acme, bo);
    const parcel = await ok(admin.event(delivered, "reopened", { note: "Wrong desk" }));
    await clerk.deliver(await clerk.assign(parcel, ann), ann.name);

    await eraseEmployee(ann);

    const { events } = await fetchParcel(parcel);
    expect(events.flatMap(({ signedBy }) => signedBy ?? [])).toEqual([bo.name]);
  });
});

describe("a signature given for a colleague", () => {
  let parcel;
  beforeEach(async () => {
    parcel = await clerk.deliver(await createAssignedParcel(bo), "ann reed");
  });

  test("is erased, and the colleague's name is kept", async () => {
    await eraseEmployee(ann);

    const delivery = await fetchEvent(admin, parcel, "delivered");
    expect(delivery.signedBy).toBeUndefined();
    expect(delivery.recipientName).toBe(bo.name);
    expect(await countImageFiles(server, acme)).toBe(0);
  });

  test("is kept while another employee has the same name", async () => {
    await acme.addEmployee(ann.name);

    await eraseEmployee(ann);

    expect((await fetchEvent(admin, parcel, "delivered")).signedBy).toBe("ann reed");
  });
});

test("a signature that an offline phone sends after the erasure is erased at the next seal", async () => {
  const employee = await acme.addEmployee("Wren Latecomer");
  const staleParcel = await createAssignedParcel(employee);
  await clerk.assign(staleParcel, bo);
  await eraseEmployee(employee);
  await sealEvents();
  await clerk.event(staleParcel, "delivered", {
    signatureUrl: await clerk.sign(staleParcel),
    signedBy: employee.name,
    recipientEmployeeId: employee.id,
  });
  expect(await searchStoredData(server, /latecomer/i)).toEqual(["event_details"]);

  await sealEvents();

  expect(await searchStoredData(server, /latecomer/i)).toEqual([]);
  expect(await countImageFiles(server, acme)).toBe(0);
});
