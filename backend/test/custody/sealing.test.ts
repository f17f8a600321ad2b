import { randomUUID } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeEach, describe, expect, test } from "vitest";
import {
  dropIntegrityConstraints,
  fetchBundle,
  fetchPublicKey,
  findBundleFaults,
  findDatabaseFaults,
  runNpmScript,
} from "../../../test/support/custody";
import { ok, unique } from "../../../test/support/staff";
import { useServer } from "../../../test/support/useServer";
import { findCaller } from "../../src/auth/caller";
import { changeKey, resumeSealing } from "../../src/custody/interventions";
import { addSeal, SEAL_SIZE, sealCompany, whileSealing } from "../../src/custody/sealer";
import { publicKeyOf } from "../../src/custody/signing";
import { Keyring } from "../../src/secrets";
import { perform } from "../../src/sync/writePath";
import { verifyIndependently } from "./independentVerifier";

const server = await useServer();
const { context } = server;
const { db, keys: originalKeys } = context;
const attackerContext = { ...context, keys: new Keyring("not the server's secret") };
const sealDirectory = join(server.env.MEDIA_DIR, "seals");
await dropIntegrityConstraints(server);

let acme;
// The audit covers every company, so each test removes those of earlier tests.
beforeEach(async () => {
  await db.rows("DELETE FROM companies");
  await rm(sealDirectory, { recursive: true, force: true });
  context.keys = originalKeys;
  acme = await server.company();
});

const sealEvents = () => sealCompany(context, acme.id);
const fetchSealStatus = () => ok(acme.admin.get("/custody/seal"));
const getSealFilePath = () => join(sealDirectory, `${acme.id}.json`);
const readSealFile = async () => JSON.parse(await readFile(getSealFilePath(), "utf8"));

async function createSealedParcel() {
  const parcel = await acme.clerk.receive();
  await sealEvents();
  return parcel;
}

function receiveBatch(length) {
  const actions = Array.from({ length }, () => {
    const payload = { module: "internal_ops", trackingNo: unique("BULK") };
    return acme.clerk.action("package.created", randomUUID(), payload);
  });
  return acme.clerk.sync(actions);
}

async function insertNoteEvent(writerContext, tx, parcel) {
  const caller = await findCaller(tx, acme.id, acme.clerk.id);
  const action = { type: "package.other", recordId: parcel.id, payload: { note: "Seen" } };
  await perform(writerContext, tx, caller, action);
}

test("GET /custody/seal returns the last seal and the unsealed event count", async () => {
  await createSealedParcel();
  await receiveBatch(2);

  expect(await fetchSealStatus()).toMatchObject({
    publicKey: await fetchPublicKey(server),
    lastSeal: { number: 1, size: 1 },
    waiting: 2,
    fault: null,
  });
});

test("the verify command reports progress and exits with 0 on valid data", async () => {
  await createSealedParcel();

  expect(await runNpmScript("admin", ["verify"], server.env)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/so far.*1 seal, 1 package, 1 event.*nothing is wrong/s),
  });
});

test("an event that commits after later events were sealed is in the next seal", async () => {
  const parcel = await createSealedParcel();
  await db.transaction(async (tx) => {
    await insertNoteEvent(context, tx, parcel);
    await createSealedParcel();
  });

  expect(await sealEvents()).toEqual({ sealed: 1, doubted: 0 });
  expect((await fetchBundle(acme.clerk, parcel)).events[1].proof.seal).toBe(3);
});

test("an open sealing transaction does not block writes", async () => {
  const parcel = await createSealedParcel();
  await whileSealing(context, acme.id, async (tx) => {
    await addSeal(context, tx, acme.id, await readSealFile(), {});
    await ok(acme.clerk.event(parcel, "other", { note: "Concurrent" }));
    await acme.clerk.receive();
  });

  expect(await sealEvents()).toEqual({ sealed: 2, doubted: 0 });
});

test("concurrent sealers and writers seal each event once, at most SEAL_SIZE per seal", async () => {
  for (let batchIndex = 0; batchIndex < 6; batchIndex++) await receiveBatch(200);
  await Promise.all([sealEvents(), sealEvents(), receiveBatch(100), receiveBatch(100)]);
  await sealEvents();

  const rows = await db.rows("SELECT body FROM seals WHERE company_id = $1", [acme.id]);
  const sizes = rows.map(({ body }) => body.size);
  expect(sizes.reduce((sum, size) => sum + size)).toBe(1400);
  expect(Math.max(...sizes)).toBe(SEAL_SIZE);
  expect(await findDatabaseFaults(server)).toEqual([]);
});

describe("after a crash between a seal's commit and the write of the seal file", () => {
  test("the next run creates the first seal's file", async () => {
    await createSealedParcel();
    await rm(getSealFilePath());

    await sealEvents();

    expect((await readSealFile()).number).toBe(1);
  });

  test("the next run updates an outdated file", async () => {
    await createSealedParcel();
    const firstSealFile = await readFile(getSealFilePath());
    await createSealedParcel();
    await writeFile(getSealFilePath(), firstSealFile);

    await sealEvents();

    expect((await readSealFile()).number).toBe(2);
  });
});

describe("an attacker with database access only", () => {
  test("cannot get a well-formed event sealed, even if a valid event follows it", async () => {
    const parcel = await createSealedParcel();
    await db.transaction((tx) => insertNoteEvent(attackerContext, tx, parcel));
    await ok(acme.clerk.event(parcel, "other", { note: "A valid event" }));

    expect(await sealEvents()).toEqual({ sealed: 1, doubted: 1 });
    expect(await fetchSealStatus()).toMatchObject({ doubted: 1 });
    await expect(fetchBundle(acme.clerk, parcel)).rejects.toThrow("custody_broken");
    expect(await findDatabaseFaults(server)).toContainEqual(
      expect.stringContaining("Event 2 was not written by this server"),
    );
  });

  test("cannot remove an event from the sealing queue undetected", async () => {
    await acme.clerk.receive();
    await db.rows("DELETE FROM unsealed");

    expect(await findDatabaseFaults(server)).toEqual([
      expect.stringContaining("neither sealed nor waiting"),
    ]);
  });

  test("cannot mark an event as sealed by inserting a leaf", async () => {
    await acme.clerk.receive();
    await db.rows(
      "INSERT INTO seal_leaves SELECT company_id, 9, 0, package_id, seq, hash FROM events WHERE company_id = $1",
      [acme.id],
    );

    expect(await findDatabaseFaults(server)).toEqual([
      expect.stringContaining("seal that does not exist"),
    ]);
  });

  test("cannot get a seal with another key accepted by any command", async () => {
    await createSealedParcel();
    await addSeal(attackerContext, db, acme.id, await readSealFile(), {});
    const expected = "Seal 2 was not signed with this server's key";

    await expect(sealEvents()).rejects.toThrow(expected);
    await expect(resumeSealing(context, acme.id, "Any reason")).rejects.toThrow(expected);
    await expect(changeKey(context, acme.id, new Keyring("former"))).rejects.toThrow("Seal 2");
    expect(await findDatabaseFaults(server)).toEqual([expect.stringContaining(expected)]);
  });

  test("cannot delete a company undetected", async () => {
    await createSealedParcel();
    await db.rows("DELETE FROM companies");

    expect(await findDatabaseFaults(server)).toEqual([expect.stringContaining(acme.id)]);
  });
});

test("resume-sealing changes nothing if no seal is missing", async () => {
  await createSealedParcel();
  expect(await resumeSealing(context, acme.id, "Not needed")).toBeUndefined();
});

describe("after the seal file is lost", () => {
  let parcel;
  beforeEach(async () => {
    parcel = await createSealedParcel();
    await createSealedParcel();
    await rm(getSealFilePath());
  });

  test("sealing stops and the console receives the reason", async () => {
    await expect(sealEvents()).rejects.toThrow("resume-sealing");
    expect((await fetchSealStatus()).fault).toContain("is missing");
  });

  test("resume-sealing restarts sealing and is recorded in later seals", async () => {
    await runNpmScript("admin", ["resume-sealing", "--reason", "New disk"], server.env);
    await createSealedParcel();

    expect(await findDatabaseFaults(server)).toEqual([]);
    expect((await fetchBundle(acme.clerk, parcel)).seals.at(-1)).toMatchObject({
      number: 4,
      interventions: [{ type: "resumed", reason: "New disk", fromSeal: 2, abandoned: null }],
    });
  });
});

describe("after SECRET_KEY changes", () => {
  const SECRET_KEY = "a new secret of thirty-two characters or more";
  const formerPublicKey = publicKeyOf(originalKeys);
  let parcel;
  beforeEach(async () => {
    parcel = await createSealedParcel();
    await createSealedParcel();
    await ok(acme.clerk.event(parcel, "other", { note: "Written with the former key" }));
    context.keys = new Keyring(SECRET_KEY);
    acme.admin = await acme.hire("admin");
    await ok(acme.admin.event(parcel, "other", { note: "Written with the new key" }));
  });

  test("sealing stops and names the command to run", async () => {
    await expect(sealEvents()).rejects.toThrow("change-key");
  });

  test("change-key makes earlier seals verifiable with the new public key", async () => {
    const env = { ...server.env, SECRET_KEY, FORMER_SECRET_KEY: server.env.SECRET_KEY };
    expect(await runNpmScript("admin", ["change-key"], env)).toEqual({
      exitCode: 0,
      output: expect.stringContaining("Sealed 2 events"),
    });

    const newPublicKey = await fetchPublicKey(server);
    const bundle = await fetchBundle(acme.admin, parcel);
    expect(bundle.seals.map(({ publicKey }) => publicKey)).toEqual([formerPublicKey, newPublicKey]);
    expect(findBundleFaults(bundle, newPublicKey)).toEqual([]);
    expect(() => verifyIndependently(bundle, newPublicKey)).not.toThrow();
    expect(await findDatabaseFaults(server)).toEqual([]);
  });

  test("change-key rejects a wrong former key and says so", async () => {
    await expect(changeKey(context, acme.id, attackerContext.keys)).rejects.toThrow(
      "Check FORMER_SECRET_KEY or --former-key",
    );
  });

  test("change-key with only the former public key records that the secret was lost", async () => {
    expect(await changeKey(context, acme.id, formerPublicKey)).toEqual({ sealed: 2, doubted: 0 });

    expect((await fetchSealStatus()).lastSeal.interventions).toMatchObject([{ secretLost: true }]);
    expect(await findDatabaseFaults(server)).toEqual([]);
  });

  test("the former secret cannot add a seal after change-key", async () => {
    await changeKey(context, acme.id, originalKeys);
    await addSeal({ ...context, keys: originalKeys }, db, acme.id, await readSealFile(), {});

    await expect(sealEvents()).rejects.toThrow("not signed with this server's key");
  });
});
