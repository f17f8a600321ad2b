import { hash } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { MerkleTree, rootByPath } from "../../src/custody/merkle";

const PROPERTY_OPTIONS = { seed: 6962, numRuns: 100 };

const hashHex = (hex) => hash("sha256", Buffer.from(hex, "hex"));
const createEntries = (length) => Array.from({ length }, (_, index) => hash("sha256", `${index}`));

/** The recursive definition in RFC 6962, section 2.1. */
function computeReferenceRoot(entries) {
  if (entries.length === 0) return hashHex("");
  if (entries.length === 1) return hashHex(`00${entries[0]}`);
  const leftSize = 2 ** Math.ceil(Math.log2(entries.length) - 1);
  const left = computeReferenceRoot(entries.slice(0, leftSize));
  const right = computeReferenceRoot(entries.slice(leftSize));
  return hashHex(`01${left}${right}`);
}

const proofArbitrary = fc.integer({ min: 2, max: 300 }).chain((size) => {
  const entries = createEntries(size);
  const tree = new MerkleTree(entries);
  return fc
    .uniqueArray(fc.nat(size - 1), { minLength: 2, maxLength: 2 })
    .map(([index, otherIndex]) => ({
      size,
      index,
      otherIndex,
      entry: entries[index],
      otherEntry: entries[otherIndex],
      path: tree.pathOf(index),
      root: tree.root,
    }));
});
const assertForAllProofs = (check) =>
  fc.assert(fc.property(proofArbitrary, check), PROPERTY_OPTIONS);

test("the root matches RFC 6962 for 0 to 70 entries", () => {
  for (let size = 0; size <= 70; size++) {
    const entries = createEntries(size);
    expect(new MerkleTree(entries).root).toBe(computeReferenceRoot(entries));
  }
});

test("an audit path leads from its entry to the root", () => {
  assertForAllProofs(({ entry, index, size, path, root }) => {
    expect(rootByPath(entry, index, size, path)).toBe(root);
  });
});

test("an audit path proves no other entry or index", () => {
  assertForAllProofs(({ entry, otherEntry, index, otherIndex, size, path, root }) => {
    expect(rootByPath(otherEntry, index, size, path)).not.toBe(root);
    expect(rootByPath(entry, otherIndex, size, path)).not.toBe(root);
    expect(rootByPath(entry, index + size, size, path)).toBeUndefined();
  });
});

test("an audit path of the wrong length is rejected", () => {
  assertForAllProofs(({ entry, index, size, path }) => {
    expect(rootByPath(entry, index, size, path.slice(1))).toBeUndefined();
    expect(rootByPath(entry, index, size, [...path, path[0]])).toBeUndefined();
  });
});
