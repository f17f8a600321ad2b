import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { changeKey, resumeSealing } from "../../backend/src/custody/interventions";
import { sealCompany } from "../../backend/src/custody/sealer";
import { Keyring } from "../../backend/src/secrets";
import {
  createDeliveredParcel,
  fetchBundle,
  fetchPublicKey,
  findBundleFaults,
  findDatabaseFaults,
  runNpmScript,
} from "../support/custody";
import { startServer } from "../support/server";
import { ok } from "../support/staff";
import { dumpDatabase, restoreIntoNewDatabase } from "./backup";

let server, acme, sealedParcel, dumpPath;
const sealEvents = () => sealCompany(server.context, acme.id);
const runAdminCommand = (...args) => runNpmScript("admin", args, server.env);

// The dump contains one seal, one erasure and one unsealed event.
beforeEach(async () => {
  server = await startServer();
  acme = await server.company();
  const erasedEmployee = await acme.addEmployee("Ann Reed");
  await createDeliveredParcel(acme, erasedEmployee);
  await ok(acme.admin.post(`/employees/${erasedEmployee.id}/erasure`));
  sealedParcel = await createDeliveredParcel(acme, await acme.addEmployee("Bo Lund"));
  await sealEvents();
  await acme.clerk.receive();
  dumpPath = await dumpDatabase(server);
});
afterEach(() => server.stop());

describe("after restoring a dump that contains the latest seal", () => {
  beforeEach(() => restoreIntoNewDatabase(server, dumpPath));

  test("verify passes", async () => {
    expect(await runAdminCommand("verify")).toEqual({
      exitCode: 0,
      output: expect.stringContaining("Checked 1 seal, 3 packages, 14 events, 2 images."),
    });
  });

  test("the next seal covers the dump's unsealed event and new events", async () => {
    await acme.clerk.receive();

    expect(await sealEvents()).toEqual({ sealed: 2, doubted: 0 });
    expect(await findDatabaseFaults(server)).toEqual([]);
  });
});

describe("after restoring a dump older than the latest seal", () => {
  beforeEach(async () => {
    await sealEvents();
    const companyNotInDump = await server.company();
    await companyNotInDump.clerk.receive();
    await sealCompany(server.context, companyNotInDump.id);
    await restoreIntoNewDatabase(server, dumpPath);
  });

  test("sealing and verify fail", async () => {
    await expect(sealEvents()).rejects.toThrow("The database lacks seal 2");
    expect(await runAdminCommand("verify")).toEqual({
      exitCode: 1,
      output: expect.stringContaining("The database lacks seal 2"),
    });
  });

  test("resume-sealing makes sealing and verification succeed again", async () => {
    const { exitCode } = await runAdminCommand("resume-sealing", "--reason", "Disk failure");

    expect(exitCode).toBe(0);
    expect(await sealEvents()).toEqual({ sealed: 1, doubted: 0 });
    expect(await findDatabaseFaults(server)).toEqual([]);
  });

  test("resume-sealing is recorded in bundles and in the admin log", async () => {
    await resumeSealing(server.context, acme.id, "Disk failure");

    const bundle = await fetchBundle(acme.clerk, sealedParcel);
    expect(findBundleFaults(bundle, await fetchPublicKey(server))).toEqual([]);
    expect(bundle.seals.at(-1).interventions).toMatchObject([
      { type: "resumed", reason: "Disk failure", fromSeal: 1, abandoned: { number: 2 } },
    ]);
    expect(await server.context.db.rows("SELECT summary FROM admin_log")).toContainEqual({
      summary: "Resumed custody sealing after a restore",
    });
  });
});

test("a dump older than a key change verifies after resume-sealing and change-key", async () => {
  const { context } = server;
  const formerKeys = context.keys;
  context.keys = new Keyring("the secret that was set after the dump");
  await changeKey(context, acme.id, formerKeys);
  await restoreIntoNewDatabase(server, dumpPath);

  await resumeSealing(context, acme.id, "Disk failure");

  expect(await changeKey(context, acme.id, formerKeys)).toEqual({ sealed: 1, doubted: 0 });
  expect(await findDatabaseFaults(server)).toEqual([]);
});
