import { LIMITS, MINUTE, Refusal, SECOND } from "@handtrail/domain";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { memoryBackend } from "../../test/support/memoryBackend";
import { dataUri } from "../../test/support/memoryDevice";
import { memoryPhone } from "../../test/support/memoryPhone";
import { Unreachable } from "../src/api/backend";
import { countSaves } from "../src/services/outboxItem";

let backend, ann;
beforeEach(() => {
  vi.useFakeTimers();
  backend = memoryBackend();
  ann = backend.addEmployee("Ann Reed");
});
afterEach(() => vi.useRealTimers());

const wait = (time = 0) => vi.advanceTimersByTimeAsync(time);
const tries = (name = "sync") => backend.calls.filter((call) => call === name).length;
const history = () => backend.events.map(({ type }) => type);
const storedOn = ({ disk }) => [...disk.values].filter(([key]) => key.startsWith("outbox|"));
const refusal = (status) => new Refusal(status, "no", `Answered ${status}.`);

/** The backend, with something standing in front of its `sync`. */
const behind = (gate) => ({
  ...backend,
  connect(...args) {
    const api = backend.connect(...args);
    return { ...api, sync: async (request) => gate(request, api.sync) };
  },
});

describe("retries", () => {
  test.each([new Unreachable(), refusal(429), refusal(500), refusal(503)])(
    "come after 5 s, 30 s, 2 min, then every 10 min for ever: %s",
    async (error) => {
      const phone = await memoryPhone(backend, backend.clerk);
      backend.fail({ error });
      await phone.receive();
      await wait();
      const delays = [5 * SECOND, 30 * SECOND, 2 * MINUTE, ...Array(8).fill(10 * MINUTE)];
      for (const [before, delay] of delays.entries()) {
        await wait(delay - 1);
        await phone.receive();
        expect(tries()).toBe(before + 1);
        await wait(1);
        expect(tries()).toBe(before + 2);
      }
      backend.heal();
      await wait(10 * MINUTE);
      expect([history().length, phone.pending(), phone.lost()]).toEqual([12, [], []]);
    },
  );

  test("start from 5 s again after a success", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail();
    await phone.receive();
    await wait(5 * MINUTE);
    backend.heal();
    expect(await phone.sync()).toBe(true);
    backend.fail({ only: "sync", times: 1 });
    await phone.receive();
    await wait(5 * SECOND);
    expect(history()).toHaveLength(2);
  });

  test("come at once when any other call gets through, but do not spin", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail({ error: refusal(503) });
    await phone.receive();
    await wait(5 * MINUTE);
    const before = tries();
    backend.fail({ error: refusal(503), only: "sync" });
    for (let second = 0; second < 9; second++) {
      await phone.shift.backend.searchParcels({});
      await wait(SECOND);
    }
    expect(tries() - before).toBe(2);
  });

  test("after a lost reply make no double, and show all pending work meanwhile", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    const id = await phone.receive();
    await phone.sync();
    backend.fail({ only: "sync", afterWork: true });
    await phone.assign(id, ann);
    await wait();
    backend.fail({ only: "sync" });
    await phone.record("package.in_transit", id);
    await phone.sync();
    expect(phone.parcel(id).status).toBe("in_transit");
    await phone.deliver(id);
    backend.heal();
    await phone.sync();
    expect(history()).toEqual(["received", "assigned", "in_transit", "delivered"]);
    expect(phone.lost()).toEqual([]);
  });
});

describe("batches", () => {
  async function drain(gate, count, note?) {
    const phone = await memoryPhone(behind(gate), backend.clerk);
    const id = await phone.receive();
    await phone.sync();
    const notes = Array.from({ length: count }, (_, i) => `${i} ${note ?? ""}`.trim());
    await phone.shift.record(
      ...notes.map((text) => ({ type: "package.other", recordId: id, values: { note: text } })),
    );
    await wait(20 * MINUTE);
    return { phone, notes, arrived: backend.events.slice(1).map((event) => event.note) };
  }

  test.each([
    [450, ""],
    [200, "語".repeat(1990)],
  ])("keep their order within the server's limits: %i actions", async (count, note) => {
    const gate = vi.fn((request, pass) => pass(request));
    const { notes, arrived } = await drain(gate, count, note);
    expect(arrived).toEqual(notes);
    const sizes = gate.mock.calls.map(([request]) => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...sizes)).toBeLessThan(LIMITS.jsonBytes);
    expect(sizes.length).toBeLessThan(6);
  });

  test.each([refusal(413), refusal(500), new Unreachable()])(
    "shrink until they get through: %s",
    async (error) => {
      const gate = (request, pass) =>
        request.actions.length > 20 ? Promise.reject(error) : pass(request);
      const { notes, arrived } = await drain(gate, 60);
      expect(arrived).toEqual(notes);
    },
  );

  test("go on past an action on which the server fails five times", async () => {
    let faults = 0;
    const { phone, arrived } = await drain(async ({ actions }, pass) => {
      const bad = actions.findIndex(({ payload }) => payload.note === "2");
      if (bad < 0) return pass({ actions });
      faults++;
      const reply = await pass({ actions: actions.slice(0, bad) });
      const nothing = { recordId: null, basis: null, duplicate: false };
      reply.outcomes.push({ id: actions[bad].id, result: "fault", ...nothing, ...refusal(500) });
      return reply;
    }, 3);
    expect([faults, arrived]).toEqual([5, ["0", "1"]]);
    expect(phone.lost()).toMatchObject([{ items: [{ attempts: 5, parked: { result: "fault" } }] }]);
    await phone.receive();
    await wait();
    expect(phone.pending()).toEqual([]);
  });
});

describe("images", () => {
  test("a photo that cannot go up holds up nothing, and outlives a restart", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail({ only: "upload" });
    const id = await phone.receive();
    await phone.photograph(id);
    await phone.assign(id, ann);
    expect(await phone.sync()).toBe(false);
    expect(history()).toEqual(["received", "assigned"]);
    backend.heal();
    await (await phone.restart()).sync();
    expect(history()).toEqual(["received", "assigned", "photo"]);
    expect(phone.disk.files("images")).toEqual([]);
  });

  test("damage waits for its first photo alone, and is one pending change", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail();
    const recordId = await phone.receive();
    const photo = { type: "package.photo", recordId, imageUri: dataUri("a photo") };
    await phone.shift.record(photo, photo, { type: "package.damaged", recordId });
    expect(countSaves(phone.pending())).toBe(2);
    backend.heal();
    await phone.sync();
    expect(history()).toEqual(["received", "photo", "damaged", "photo"]);
  });

  test("a refused photo parks nothing else", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail({ only: "upload", error: refusal(400) });
    const id = await phone.receive();
    await phone.photograph(id);
    await phone.assign(id, ann);
    await phone.sync();
    expect(history()).toEqual(["received", "assigned"]);
    expect(phone.lost()).toMatchObject([{ items: [{ action: { type: "package.photo" } }] }]);
  });

  test("those that a kill left without an action are swept, and no others", async () => {
    let writesLeft = Infinity;
    const beforeWrite = () => expect(writesLeft--).toBeGreaterThan(0);
    const phone = await memoryPhone(backend, backend.clerk, { beforeWrite });
    backend.fail();
    const id = await phone.receive();
    await phone.photograph(id, "kept");
    await wait();
    writesLeft = 1;
    await expect(phone.photograph(id, "stray")).rejects.toThrow("not saved");
    expect(phone.disk.files("images")).toHaveLength(2);
    writesLeft = Infinity;
    await phone.restart();
    await wait(MINUTE);
    expect(phone.disk.files("images").map(String)).toEqual(["kept"]);
  });

  test("an orphaned image is deleted even if its user signs out at once", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    await phone.shift.outbox.images.keep("orphan", dataUri("a signature"));
    const { session } = await phone.restart();
    await session.signOut();
    await wait(MINUTE);
    expect(phone.disk.files("images")).toEqual([]);
  });
});

describe("storage", () => {
  test("holds each action under a key of its own, with its format and attempts", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail();
    const createdAt = new Date().toISOString();
    await phone.receive("ABC-1234");
    await wait(5 * SECOND);
    const [[key, text]] = storedOn(phone);
    expect(JSON.parse(text)).toMatchObject({
      format: 1,
      id: key.replace(`outbox|${backend.url}|${backend.clerk.id}|`, ""),
      op: "package.created",
      payload: { trackingNo: "ABC-1234" },
      attempts: 2,
      createdAt,
    });
  });

  test("leaves an action of a later format, and its image, for the release that can send it", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail({ only: "upload" });
    await phone.photograph(await phone.receive());
    await phone.sync();
    const [[key, text]] = storedOn(phone);
    phone.disk.values.set(key, text.replace('"format":1', '"format":9'));
    backend.heal();
    await phone.restart();
    await wait(20 * MINUTE);
    expect([storedOn(phone).length, phone.disk.files("images").length]).toEqual([1, 1]);
  });

  test("that is full refuses a save whole, and still lets the user sign in and sync", async () => {
    const phone = await memoryPhone(backend, backend.clerk);
    backend.fail();
    const id = await phone.receive();
    phone.disk.full = true;
    await expect(phone.assign(id, ann)).rejects.toThrow("storage is full");
    expect(phone.parcel(id).status).toBe("received");
    await phone.session.signOut();
    backend.heal();
    await phone.signIn(backend.clerk);
    expect([history(), storedOn(phone)]).toEqual([["received"], []]);
  });
});

test("an action that needs a connection says so, and follows the record's queued ones", async () => {
  const phone = await memoryPhone(backend, backend.clerk);
  backend.fail();
  const recordId = await phone.receive();
  const edit = () =>
    phone.shift.perform("Editing", { type: "package.edited", recordId, values: { pieces: 2 } });
  await expect(edit()).rejects.toThrow("Editing needs a connection");
  backend.heal();
  await edit();
  expect(history()).toEqual(["received", "edited"]);
});
