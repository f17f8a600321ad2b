import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { createDeliveredParcel, fetchBundle } from "../../../test/support/custody";
import { ok } from "../../../test/support/staff";
import { sealCompany } from "../../src/custody/sealer";

export const SEED = 8785;

/** Creates three parcels in three seals. The first parcel's recipient is erased. */
export async function createSealedParcels(server) {
  const acme = await server.company();
  const parcels = [];
  for (const name of ["Ann Reed", "Bo Lund", "Cy Okafor"]) {
    const employee = await acme.addEmployee(name);
    parcels.push(await createDeliveredParcel(acme, employee));
    await sealCompany(server.context, acme.id);
    if (parcels.length === 1) await ok(acme.admin.post(`/employees/${employee.id}/erasure`));
  }
  const bundles = await Promise.all(parcels.map((parcel) => fetchBundle(acme.admin, parcel)));
  return { acme, parcels, bundles };
}

/** Generates `pickItem(items)`, which returns a seeded random element of `items`. */
export const pickerArbitrary = fc.gen().map((generate) => (items) => {
  fc.pre(items.length > 0);
  return items[generate(fc.nat, items.length - 1)];
});

export const pickIndex = (items, pickItem) => pickItem([...items.keys()]);

export function pickDistinctPair(items, pickItem) {
  const first = pickItem(items);
  return [first, pickItem(items.filter((item) => item !== first))];
}

/** Returns a different value in the same format, so that it passes schemas and column types. */
export function alterValue(value, pickItem) {
  if (typeof value === "boolean") return !value;
  if (typeof value === "number") return value + 1;
  if (value === null) return randomUUID();
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return new Date(Date.parse(value) + 1).toISOString();
  // Preserves the hyphens of a UUID and the \x prefix of a bytea.
  const { index } = pickItem([...value.matchAll(/[^-\\x]/g)]);
  return value.slice(0, index) + (value[index] === "a" ? "b" : "a") + value.slice(index + 1);
}

function listLeaves(parent) {
  return Object.entries(parent).flatMap(([key, value]) =>
    value && typeof value === "object" ? listLeaves(value) : [{ parent, key }],
  );
}

/** Mutates one primitive value at any depth of `root`. */
export function alterRandomLeaf(root, pickItem) {
  const { parent, key } = pickItem(listLeaves(root));
  parent[key] = alterValue(parent[key], pickItem);
}

function flipRandomBit(bytes, pickItem) {
  const copy = Buffer.from(bytes);
  copy[pickIndex(copy, pickItem)] ^= pickItem([1, 2, 4, 8, 16, 32, 64, 128]);
  return copy;
}

/** Each function returns a modified copy of `bytes`. */
export const BYTE_MUTATIONS = {
  changing: flipRandomBit,
  removing: (bytes, pickItem) => Buffer.from([...bytes].toSpliced(pickIndex(bytes, pickItem), 1)),
  inserting: (bytes, pickItem) =>
    Buffer.from([...bytes].toSpliced(pickIndex(bytes, pickItem) + 1, 0, pickItem(bytes))),
  reordering(bytes, pickItem) {
    const [first, second] = pickDistinctPair([...bytes.keys()], pickItem);
    fc.pre(bytes[first] !== bytes[second]);
    return Buffer.from(bytes.with(first, bytes[second]).with(second, bytes[first]));
  },
};
