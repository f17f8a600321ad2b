import fc from "fast-check";
import { afterEach, describe, expect, test } from "vitest";
import {
  dropIntegrityConstraints,
  fetchReport,
  findDatabaseFaults,
  runNpmScript,
} from "../../../test/support/custody";
import { pdfText } from "../../../test/support/pdf";
import { useServer } from "../../../test/support/useServer";
import { detailDigests, eventHashOf } from "../../src/custody/chain";
import { imagesOf, mediaKeyOf } from "../../src/media/imageSql";
import {
  alterRandomLeaf,
  alterValue,
  BYTE_MUTATIONS,
  createSealedParcels,
  pickDistinctPair,
  pickerArbitrary,
  SEED,
} from "./tampering";

const EVENT_TABLES = ["events", "event_details", "seal_leaves"];
const ALL_TABLES = ["packages", ...EVENT_TABLES, "seals", "unsealed"];
const VERIFIED_PACKAGE_COLUMNS = [
  "tracking_no",
  "status",
  "carrier",
  "weight_kg",
  "pieces",
  "damaged",
  "recipient_employee_id",
  "location_id",
  "created_at",
  "chain_head",
];

const server = await useServer();
const { db, media } = server.context;
const { acme, parcels, bundles } = await createSealedParcels(server);
const [, parcel, lastParcel] = parcels;
const parcelIds = parcels.map(({ id }) => id);
const mediaKeys = (await imagesOf(db, acme.id, parcelIds)).map(mediaKeyOf);
await dropIntegrityConstraints(server);

const originalTables = {};
for (const table of ALL_TABLES) {
  const rows = await db.rows(`SELECT to_json(${table}) AS row FROM ${table}`);
  originalTables[table] = rows.map(({ row }) => row);
}

/** Rewrites the tables from a copy of `originalTables` that `mutateTables` has modified. */
function rewriteTables(mutateTables = (_tables) => {}) {
  const tables = structuredClone(originalTables);
  mutateTables(tables);
  return db.transaction(async (tx) => {
    for (const table of ALL_TABLES) {
      await tx.rows(`DELETE FROM ${table}`);
      await tx.rows(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
        [JSON.stringify(tables[table])],
      );
    }
  });
}
afterEach(() => rewriteTables());

/** Returns one event's row from each of EVENT_TABLES. */
function findEventRows(tables, { package_id, seq }) {
  return EVENT_TABLES.map((table) =>
    tables[table].find((row) => row.package_id === package_id && row.seq === seq),
  );
}

/** An attacker may or may not keep event_details and seal_leaves consistent with events. */
function pickEventRows(tables, event, pickItem) {
  return findEventRows(tables, event).slice(0, pickItem([1, 2, 3]));
}

function deleteRows(tables, tableNames, predicate) {
  for (const table of tableNames) tables[table] = tables[table].filter((row) => !predicate(row));
}

const getParcelId = (row) => row.package_id ?? row.id;
const findPackageRow = (tables, id) => tables.packages.find((row) => row.id === id);
const requestBundle = () => acme.admin.get(`/packages/${parcel.id}/custody`);

const MUTATIONS = {
  "changing an event"({ events }, pickItem) {
    const event = pickItem(events);
    // The voucher is unused after sealing, and "reordering events" covers seq.
    const { voucher, seq, ...columns } = event;
    alterRandomLeaf(columns, pickItem);
    Object.assign(event, columns);
  },
  "changing a detail"({ event_details }, pickItem) {
    const { details, kept_salts, erased_digests } = pickItem(event_details);
    alterRandomLeaf([details, kept_salts, erased_digests].filter(Boolean), pickItem);
  },
  "removing a detail"({ event_details }, pickItem) {
    const { details } = pickItem(event_details);
    Reflect.deleteProperty(details, pickItem(Object.keys(details)));
  },
  "removing an event"(tables, pickItem) {
    const rows = pickEventRows(tables, pickItem(tables.events), pickItem);
    deleteRows(tables, EVENT_TABLES, (row) => rows.includes(row));
  },
  "reordering events"(tables, pickItem) {
    const parcelId = pickItem(parcelIds);
    const events = tables.events.filter((row) => row.package_id === parcelId);
    const [first, second] = pickDistinctPair(events, pickItem);
    const secondRows = findEventRows(tables, second);
    for (const [index, row] of pickEventRows(tables, first, pickItem).entries())
      [row.seq, secondRows[index].seq] = [secondRows[index].seq, row.seq];
  },
  "inserting an event"(tables, pickItem) {
    const { package_id, seq } = pickItem(tables.events);
    const copies = structuredClone(pickEventRows(tables, { package_id, seq }, pickItem));
    for (const row of EVENT_TABLES.flatMap((table) => tables[table]))
      if (row.package_id === package_id && row.seq > seq) row.seq++;
    const unusedLeafIndex = tables.seal_leaves.length;
    for (const [index, row] of copies.entries())
      tables[EVENT_TABLES[index]].push({ ...row, seq: seq + 1, index: unusedLeafIndex });
    findPackageRow(tables, package_id).event_count++;
  },
  "changing a package record"({ packages }, pickItem) {
    const row = pickItem(packages);
    const column = pickItem(VERIFIED_PACKAGE_COLUMNS);
    row[column] = alterValue(row[column], pickItem);
  },
  "changing a seal": ({ seals }, pickItem) => alterRandomLeaf(pickItem(seals).body, pickItem),
  "removing any row"(tables, pickItem) {
    const target = pickItem(Object.values(tables).flat());
    deleteRows(tables, ALL_TABLES, (row) => row === target);
  },
};

function assertProperty(check) {
  const options = { seed: SEED, numRuns: 30, unbiased: true };
  return fc.assert(fc.asyncProperty(pickerArbitrary, check), options);
}

test("rows rewritten without changes pass verification", async () => {
  await rewriteTables();
  expect(await findDatabaseFaults(server)).toEqual([]);
});

test.each(Object.entries(MUTATIONS))("%s fails verification", (_, mutateTables) =>
  assertProperty(async (pickItem) => {
    await rewriteTables((tables) => mutateTables(tables, pickItem));
    expect(await findDatabaseFaults(server)).not.toEqual([]);
  }),
);

test.each(Object.entries(BYTE_MUTATIONS))("%s image bytes fails verification", (_, mutateBytes) =>
  assertProperty(async (pickItem) => {
    const mediaKey = pickItem(mediaKeys);
    const original = await media.read(mediaKey);
    await media.put(mediaKey, mutateBytes(original, pickItem));
    const faults = await findDatabaseFaults(server);
    await media.put(mediaKey, original);

    expect(faults).toEqual([expect.stringContaining("has an image that was altered")]);
  }),
);

test("a deleted image file fails verification", async () => {
  const original = await media.read(mediaKeys[0]);
  await media.remove(mediaKeys[0]);
  const faults = await findDatabaseFaults(server);
  await media.put(mediaKeys[0], original);

  expect(faults).toEqual([expect.stringContaining("lacks its image")]);
});

describe("a truncated chain with a matching package record", () => {
  function deleteLastEvent(tableNames) {
    return rewriteTables((tables) => {
      deleteRows(tables, tableNames, (row) => row.package_id === parcel.id && row.seq === 6);
      const [{ hash }] = findEventRows(tables, { package_id: parcel.id, seq: 5 });
      Object.assign(findPackageRow(tables, parcel.id), { event_count: 5, chain_head: hash });
    });
  }

  test("fails verification", async () => {
    await deleteLastEvent(EVENT_TABLES);
    expect(await findDatabaseFaults(server)).toEqual([expect.stringContaining("under seal 2")]);
  });

  test("gets no bundle while the event's leaf exists", async () => {
    await deleteLastEvent(["events"]);
    const { body } = await requestBundle();
    expect(body.message).toContain("Event 6 is in seal 2, but was removed.");
  });
});

test("the verify command names a deleted package and exits with 1", async () => {
  const tableNames = ["packages", "events", "event_details"];
  await rewriteTables((tables) =>
    deleteRows(tables, tableNames, (row) => getParcelId(row) === parcel.id),
  );

  expect(await runNpmScript("admin", ["verify"], server.env)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`Package ${parcel.id}: Event 1 is in seal 2, but was removed.`),
  });
});

test("deleting a package together with the latest seal fails verification", async () => {
  await rewriteTables((tables) =>
    deleteRows(tables, ALL_TABLES, (row) => getParcelId(row) === lastParcel.id || row.number === 3),
  );
  expect(await findDatabaseFaults(server)).toEqual([expect.stringContaining("lacks seal 3")]);
});

test("replacing a note with its digest fails verification without an erasure event", async () => {
  const { event, details } = bundles[1].events.find((entry) => entry.details.note);
  await rewriteTables((tables) => {
    const [, detailsRow] = findEventRows(tables, { package_id: parcel.id, seq: event.seq });
    delete detailsRow.details.note;
    detailsRow.erased_digests = { note: detailDigests(details).note };
  });

  expect(await findDatabaseFaults(server)).toEqual([
    expect.stringContaining("lost note without a recorded erasure"),
  ]);
});

describe("a changed event with a recomputed hash, leaf and chain head", () => {
  function rewriteLastEvent() {
    const [previous, { event, details }] = structuredClone(bundles[1].events.slice(-2));
    details.note.value = "A different note";
    const hash = `\\x${eventHashOf(acme.id, event, details, previous.hash)}`;
    return rewriteTables((tables) => {
      const key = { package_id: parcel.id, seq: event.seq };
      const [eventRow, detailsRow, leafRow] = findEventRows(tables, key);
      detailsRow.details.note = details.note.value;
      eventRow.hash = hash;
      leafRow.hash = hash;
      findPackageRow(tables, parcel.id).chain_head = hash;
    });
  }

  test("fails verification", async () => {
    await rewriteLastEvent();
    expect(await findDatabaseFaults(server)).toEqual([expect.stringContaining("under seal 2")]);
  });

  test("gets no bundle", async () => {
    await rewriteLastEvent();
    expect((await requestBundle()).body.code).toBe("custody_broken");
  });

  test("gets a report that states the failure", async () => {
    await rewriteLastEvent();
    expect(await pdfText(await fetchReport(acme.admin, parcel))).toContain("fails its check");
  });
});
