import { expect, test } from "vitest";
import {
  createDeliveredParcel,
  fetchPublicKey,
  fetchReport,
  runCronJob,
} from "../../../test/support/custody";
import { pdfText } from "../../../test/support/pdf";
import { ok } from "../../../test/support/staff";
import { useServer } from "../../../test/support/useServer";

const server = await useServer();
const acme = await server.company();
const { clerk } = acme;
const readReport = async (parcel) => pdfText(await fetchReport(clerk, parcel));

const sealedParcel = await createDeliveredParcel(acme, await acme.addEmployee("Łucja Ζωή Жукова"));
await runCronJob(server, "seal_custody");
const reportText = await readReport(sealedParcel);

test.each([
  ["the verification result", "Every event is sealed"],
  ["the user and the site", "Cleo Clerk Main site"],
  ["the signature", "Event 5 · Signed by Łucja Ζωή Жукова"],
  ["the photo", "Event 3 · Taken by Cleo Clerk"],
  ["the damage note", "Corner crushed on arrival"],
  ["the event that was not applied", "Delivery attempted Not applied"],
  ["the public key", await fetchPublicKey(server)],
])("the report includes %s", (_, expectedText) => {
  expect(reportText).toContain(expectedText);
});

test("the report counts unsealed events", async () => {
  expect(await readReport(await clerk.receive())).toContain("Sealed so far: 0 of 1 event.");
});

test("the report flags an event with text that it cannot print", async () => {
  const warning = "do not print correctly";

  expect(await readReport(await clerk.receive({ note: "From 王小明" }))).toContain(warning);
  expect(reportText).not.toContain(warning);
});

test("page breaks drop no line of a long history", async () => {
  const parcel = await clerk.receive();
  const lines = Array.from({ length: 150 }, (_, index) => `line-${index}.`);
  await ok(clerk.event(parcel, "other", { note: lines.slice(0, 120).join("\n") }));
  await clerk.sync(
    lines.slice(120).map((note) => clerk.action("package.other", parcel.id, { note })),
  );

  expect((await readReport(parcel)).match(/line-\d+\./g)).toEqual(lines);
});
