import { afterEach, beforeEach, expect, test } from "vitest";
import { overHttp } from "../../frontend/src/api/httpBackend";
import { memoryPhone } from "../support/memoryPhone";
import { startServer } from "../support/server";
import { ok } from "../support/staff";
import { dumpDatabase, restoreIntoNewDatabase } from "./backup";

const TIMER_SPEEDUP = 100;
const POLL_OPTIONS = { timeout: 60_000 };

let server, clerk, phone, isOnline;

/** The tests never trigger a sync: only the app's own poll and retry timers do. */
function scheduleFastTimer(delay, callback) {
  const timer = setTimeout(callback, delay / TIMER_SPEEDUP);
  return () => clearTimeout(timer);
}

function fetchIfOnline(url, init) {
  return isOnline ? fetch(url, init) : Promise.reject(new TypeError("Network request failed"));
}

const listTrackingNumbers = (parcels) => parcels.map(({ trackingNo }) => trackingNo).sort();
const listNumbersOnPhone = () => listTrackingNumbers(phone.shift.view.get().parcels());
const listNumbersOnServer = async () =>
  listTrackingNumbers((await ok(clerk.get("/packages"))).items);

beforeEach(async () => {
  server = await startServer();
  ({ clerk } = await server.company());
  await clerk.receive({ trackingNo: "IN-DUMP" });
  isOnline = true;
  const backend = { url: server.url, connect: overHttp(fetchIfOnline) };
  phone = await memoryPhone(backend, clerk, { later: scheduleFastTimer });
});
afterEach(() => server.stop());

test("a phone receives changes made after a restore", async () => {
  await restoreIntoNewDatabase(server, await dumpDatabase(server));

  await clerk.receive({ trackingNo: "NEW-1" });
  await expect.poll(listNumbersOnPhone, POLL_OPTIONS).toEqual(["IN-DUMP", "NEW-1"]);
  // The first change can arrive with the full reload. The second needs the incremental feed.
  await clerk.receive({ trackingNo: "NEW-2" });
  await expect.poll(listNumbersOnPhone, POLL_OPTIONS).toEqual(["IN-DUMP", "NEW-1", "NEW-2"]);
});

test("a phone drops records that the restored dump does not contain", async () => {
  const dumpPath = await dumpDatabase(server);
  await clerk.receive({ trackingNo: "NOT-IN-DUMP" });
  await expect.poll(listNumbersOnPhone, POLL_OPTIONS).toContain("NOT-IN-DUMP");

  await restoreIntoNewDatabase(server, dumpPath);

  await expect.poll(listNumbersOnPhone, POLL_OPTIONS).toEqual(["IN-DUMP"]);
});

test("a phone sends the actions that it queued during a restore", async () => {
  isOnline = false;
  await phone.receive("QUEUED");

  await restoreIntoNewDatabase(server, await dumpDatabase(server));
  isOnline = true;

  await expect.poll(listNumbersOnServer, POLL_OPTIONS).toEqual(["IN-DUMP", "QUEUED"]);
  await expect.poll(phone.pending, POLL_OPTIONS).toHaveLength(0);
});
