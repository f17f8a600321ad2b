import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@handtrail/domain";
import { beforeEach, expect, test } from "vitest";
import { mailAfter } from "../../test/support/recipientMail";
import { ok, unique } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const { db } = server.context;
let acme, clerk, ann, bo;

beforeEach(async () => {
  server.mailbox.refuseWith = undefined;
  acme = await server.company();
  clerk = acme.clerk;
  ann = await acme.addEmployee("Ann Reed", { email: `${unique("ann")}@example.com` });
  bo = await acme.addEmployee("Bo Lund", { email: `${unique("bo")}@example.com` });
});

const arrive = async (employee) => clerk.assign(await clerk.receive(), employee);
const move = (parcel, type, fields?) => ok(clerk.event(parcel, type, fields));
const mailsTo = ({ email }) => server.mailbox.to(email);
const subjectsTo = (employee) => mailsTo(employee).map(({ subject }) => subject);
const waiting = () => db.rows("SELECT * FROM recipient_news WHERE company_id = $1", [acme.id]);
const allow = (kinds) =>
  db.rows("UPDATE companies SET recipient_mails = $2 WHERE id = $1", [acme.id, kinds]);

test("a long run makes one mail a person, though their parcels lie far apart in it", async () => {
  const first = await arrive(ann);
  for (let count = 0; count < 10; count++) {
    await mailAfter(server, 3 * MINUTE);
    await arrive(bo);
  }
  const last = await arrive(ann);
  expect(subjectsTo(ann)).toEqual([]);

  await mailAfter(server);
  await mailAfter(server, HOUR);
  expect(subjectsTo(bo)).toEqual(["10 parcels have arrived for you"]);
  expect(subjectsTo(ann)).toEqual(["2 parcels have arrived for you"]);
  expect(mailsTo(ann)[0].text).toMatch(new RegExp(`${first.trackingNo}.*\n.*${last.trackingNo}`));
  expect(await waiting()).toEqual([]);
});

test("a run that never ends does not hold a mail back for ever", async () => {
  await arrive(ann);
  for (let count = 0; count < 23; count++) {
    await arrive(bo);
    await mailAfter(server, 4 * MINUTE);
  }
  expect(subjectsTo(ann)).toEqual(["A parcel has arrived for you"]);
});

test("a run that syncs late, in several batches, makes one mail", async () => {
  const at = new Date(server.context.clock() - 4 * HOUR).toISOString();
  for (let batch = 0; batch < 3; batch++) {
    const id = randomUUID();
    const label = { module: "internal_ops", trackingNo: unique("PKG") };
    const actions = [
      clerk.action("package.created", id, label, { at }),
      clerk.action("package.assigned", id, { recipientEmployeeId: ann.id }, { at, version: 1 }),
    ];
    await clerk.sync(actions);
    await mailAfter(server, batch < 2 ? 2 * MINUTE : HOUR);
    await clerk.sync(actions);
  }
  await mailAfter(server, HOUR);
  expect(subjectsTo(ann)).toEqual(["3 parcels have arrived for you"]);
});

test("a plain receive, and an assignment that lost a conflict, queue nothing", async () => {
  const parcel = await clerk.receive();
  await move(parcel, "addressee_unknown", { addressee: "A. Reed" });
  expect((await clerk.event(parcel, "assigned", { recipientEmployeeId: ann.id })).status).toBe(409);
  expect(await waiting()).toEqual([]);
});

test("nobody hears of a parcel that was since undone, reassigned or handed to them", async () => {
  await move(await arrive(ann), "closed", { closedReason: "mis_scan" });
  await clerk.assign(await move(await arrive(ann), "held"), bo);
  await clerk.deliver(await move(await arrive(ann), "attempted"), "ann réed");
  const misdelivered = await clerk.deliver(await arrive(ann), "Cy Other");
  await clerk.deliver(
    await ok(acme.admin.event(misdelivered, "reopened", { note: "Wrong desk" })),
    "Ann Reed",
  );
  await mailAfter(server);
  await mailAfter(server, 3 * DAY);
  expect(subjectsTo(ann)).toEqual([]);
  expect(subjectsTo(bo)).toEqual(["A parcel has arrived for you"]);
});

test("one mail tells each parcel's latest news, and users' text stays text", async () => {
  const bin = await acme.addBin("7");
  const held = await move(await arrive(ann), "held", { locationId: bin.id });
  const attempted = await move(await arrive(ann), "attempted");
  const signed = await clerk.deliver(await arrive(ann), "<b>Bo</b>");
  await mailAfter(server);
  expect(subjectsTo(ann)).toEqual(["News of your 3 parcels"]);
  const [{ text, html }] = mailsTo(ann);
  expect(text).toContain(`${held.trackingNo} (UPS), at Main site, bin A-1-7`);
  expect(text).toMatch(new RegExp(`could not be delivered.*\n\n- ${attempted.trackingNo}`));
  expect(text).toContain(`${signed.trackingNo} (UPS), signed by <b>Bo</b>`);
  expect(text).not.toContain("arrived");
  expect(html).not.toContain("<b>Bo");
});

test("what stays held gets one reminder", async () => {
  const parcels = [];
  for (let count = 0; count < 3; count++) {
    parcels.push(await move(await arrive(ann), "held"));
    await mailAfter(server, MINUTE);
  }
  await mailAfter(server);
  await clerk.deliver(parcels[0], "Ann Reed");
  for (let day = 0; day < 10; day++) await mailAfter(server, DAY);
  expect(subjectsTo(ann)).toEqual([
    "3 parcels are held for you",
    "2 parcels are still held for you",
  ]);
});

test("a kind that the company turned off gives way to the next that is true", async () => {
  await allow(["arrived"]);
  await move(await arrive(ann), "held");
  await clerk.deliver(await arrive(bo), "Cy Other");
  await mailAfter(server);
  await mailAfter(server, 3 * DAY);
  await allow([]);
  await arrive(bo);
  await mailAfter(server);
  expect([subjectsTo(ann), subjectsTo(bo)]).toEqual([["A parcel has arrived for you"], []]);
});

test("those without an address, and those who have left, are passed over", async () => {
  await arrive(await acme.addEmployee("No Mail"));
  await arrive(ann);
  await ok(acme.admin.patch(`/employees/${ann.id}`, { active: false }));
  await mailAfter(server);
  expect([subjectsTo(ann), await waiting()]).toEqual([[], []]);
});

test("several processes at once send each mail once", async () => {
  for (const employee of [ann, bo, ann, bo]) await arrive(employee);
  server.travel(6 * MINUTE);
  await Promise.all([0, 0, 0, 0].map((wait) => mailAfter(server, wait)));
  for (const employee of [ann, bo])
    expect(subjectsTo(employee)).toEqual(["2 parcels have arrived for you"]);
});

test.for([
  [451, 1],
  [550, 0],
])("after the mail server's %i, %i mail follows", async ([code, count]) => {
  await arrive(ann);
  server.mailbox.refuseWith = code;
  await mailAfter(server);
  server.mailbox.refuseWith = undefined;
  await mailAfter(server, 11 * MINUTE);
  expect(mailsTo(ann)).toHaveLength(count);
  expect(await waiting()).toEqual([]);
  expect(server.logLines.join("")).not.toContain(ann.email);
});
