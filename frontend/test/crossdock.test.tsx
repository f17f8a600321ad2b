import { randomUUID } from "node:crypto";
import { decide, postRecords } from "@handtrail/domain";
import { printAsync } from "expo-print";
import { screen } from "expo-router/testing-library";
import { memoryBackend } from "../../test/support/memoryBackend";
import { fire, launch, showBarcode, tap, type } from "./support/app";
import { disk } from "./support/hardware";

const LABEL = "%PDF-1.3 the label";
const printed = () => printAsync.mock.calls.map(([{ uri }]) => [uri, disk.get(uri).toString()]);

/** The label call, by the server's own rule. */
function answerLabelCall(backend, { id, siteId }) {
  backend.answer(`GET /api/masters/${id}/label.pdf`, () => Buffer.from(LABEL));
  backend.answer(`POST /masters/${id}/label`, ({ body: payload }) => {
    const at = new Date().toISOString();
    const action = { id: randomUUID(), type: "master.shipped", recordId: id, siteId, at, payload };
    const actor = { role: "dock", subscribed: ["crossdock"], now: at };
    return decide(action, backend.ledger, actor).writes.masters.get(id);
  });
}

async function readyToShip() {
  const backend = memoryBackend();
  await launch(backend, backend.dock);
  await tap("New master");
  await type("Reference", "PAL-1");
  await tap("Create");
  for (const number of ["CTN-0001", "CTN-0002"]) await showBarcode(number);
  expect(screen.getByLabelText("2 cartons, Not weighed")).toBeOnTheScreen();
  for (const step of ["Close master", "Confirm close", "Ship next"]) await tap(step);
  if (process.env.EXPO_OS === "ios") await tap("Carrier: Choose a carrier");
  await fire(screen.getByLabelText("Carrier"), "valueChange", "dpd");
  await type("Destination", "Hull");
  answerLabelCall(backend, backend.ledger.masters.own()[0]);
  return backend;
}

test("ship next hands the downloaded label to the system's print dialog, and again on a reprint", async () => {
  const backend = await readyToShip();
  await tap("Ship and print label");
  const job = ["file:///cache/session/PAL-1-label.pdf", LABEL];
  expect(printed()).toEqual([job]);

  // What iOS answers when the dialog is cancelled.
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error("Printing did not complete"), { code: "ERR_PRINT_INCOMPLETE" }),
  );
  await tap("Print label");
  expect(printed()).toEqual([job, job]);
  expect(screen.queryByText(/went wrong|did not print/)).toBeNull();
  expect(backend.calls.filter((call) => call.endsWith("/label"))).toHaveLength(1);
});

test("a master ships although the printer fails, and the screen says how to print again", async () => {
  await readyToShip();
  printAsync.mockRejectedValueOnce(new Error("Printing job encountered an error"));
  await tap("Ship and print label");
  expect(screen.getByText(/has shipped, but its label did not print/)).toBeOnTheScreen();
  await tap("Print label");
  expect(printed()).toHaveLength(2);
});

async function shipCartonToAddress({ connect, url, dock, ledger, siteId }, trackingNo) {
  const envelope = { recordId: randomUUID(), siteId, at: new Date().toISOString(), revision: 1 };
  const actions = [
    { type: "master.created", payload: {} },
    { type: "master.child_added", payload: { trackingNo } },
    { type: "master.closed", payload: {} },
    { type: "master.shipped", payload: { nextCarrier: "dpd", destination: "Hull" } },
  ].map((action) => ({ id: randomUUID(), ...envelope, ...action }));
  // /sync does not accept master.shipped.
  const shipAction = actions.pop();
  await connect(url, dock.token).sync({ actions });
  const actor = { role: "dock", subscribed: ["crossdock"], now: envelope.at };
  postRecords(decide(shipAction, ledger, actor).writes, ledger);
}

test.each([
  ["Receive", ["New parcel, same number", "Save"]],
  ["Scan many", ["New parcel, same number"]],
])("%s creates a new parcel under a shipped carton's number", async (flow, buttons) => {
  const backend = memoryBackend();
  await shipCartonToAddress(backend, "CTN-0001");
  await launch(backend, backend.dock);
  await tap(flow);
  await showBarcode("CTN-0001");
  for (const button of buttons) await tap(button);
  expect(backend.ledger.packages.where("trackingNo", "CTN-0001")).toMatchObject([
    { status: "shipped" },
    { status: "received" },
  ]);
});

test.each([
  [["crossdock"], 0],
  [["crossdock", "internal_ops"], 1],
])(
  "with the modules %j, a carton has %i Move to mailroom buttons",
  async (modules, buttonCount) => {
    const backend = memoryBackend({ modules });
    await launch(backend, backend.dock);
    await tap("Receive");
    await showBarcode("CTN-0001");
    await tap("Save");
    expect(screen.queryAllByRole("button", { name: "Move to mailroom" })).toHaveLength(buttonCount);
  },
);
