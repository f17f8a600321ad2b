// A second implementation of "The format" in docs/custody.md. It imports no product code, so a
// format change that the documentation does not describe fails the tests.
import assert from "node:assert/strict";
import { createHash, verify } from "node:crypto";

function canonicalize(value) {
  if (Array.isArray(value)) return `[${value.map(canonicalize).join(",")}]`;
  if (value === null || typeof value !== "object") return JSON.stringify(value);
  const members = Object.keys(value)
    .sort()
    .map((key) => `${canonicalize(key)}:${canonicalize(value[key])}`);
  return `{${members.join(",")}}`;
}

const decodeHex = (hex) => Buffer.from(hex, "hex");
const hashBytes = (bytes) => createHash("sha256").update(bytes).digest("hex");
const hashJson = (value) => hashBytes(canonicalize(value));

function verifySignature({ signature, ...content }, trustedKeys) {
  assert(trustedKeys.includes(content.publicKey));
  const key = { kty: "OKP", crv: "Ed25519", x: decodeHex(content.publicKey).toString("base64url") };
  const message = Buffer.from(canonicalize(content));
  assert(verify(null, message, { key, format: "jwk" }, decodeHex(signature)));
}

function verifySeals({ company, seals }, trustedKey) {
  const lastSeal = seals.at(-1);
  const formerKeys = lastSeal?.interventions.flatMap(({ formerKey }) => formerKey ?? []);
  for (const [index, seal] of seals.entries()) {
    assert.equal(seal.format, "handtrail-seal-1");
    verifySignature(seal, seal === lastSeal ? [trustedKey] : [trustedKey, ...formerKeys]);
    assert.equal(seal.companyId, company.id);
    const previousSeal = seals[index - 1];
    if (!previousSeal) continue;
    assert(seal.number > previousSeal.number);
    if (seal.number === previousSeal.number + 1)
      assert.equal(seal.previous, hashJson(previousSeal));
  }
}

function verifyChain({ company, package: parcel, events: entries }) {
  assert(entries.length > 0);
  for (const [index, { event, details, hash }] of entries.entries()) {
    const previousEntry = entries[index - 1];
    assert.equal(event.packageId, parcel.id);
    assert.equal(event.seq, index + 1);
    assert.equal(event.statusBefore, previousEntry?.event.statusAfter ?? null);

    const digests = {};
    for (const [field, { salt, value, digest }] of Object.entries(details))
      digests[field] = value === undefined ? digest : hashJson([salt, value]);
    const previous = previousEntry?.hash ?? null;
    assert.equal(hash, hashJson({ companyId: company.id, event, details: digests, previous }));
  }
}

function computeRoot(entryHash, index, size, path) {
  assert(index < size);
  assert.equal(path.length === 0, size === 1);
  if (size === 1) return hashBytes(decodeHex(`00${entryHash}`));
  let leftSize = 1;
  while (leftSize * 2 < size) leftSize *= 2;
  const lowerPath = path.slice(0, -1);
  const sibling = path.at(-1);
  const children =
    index < leftSize
      ? computeRoot(entryHash, index, leftSize, lowerPath) + sibling
      : sibling + computeRoot(entryHash, index - leftSize, size - leftSize, lowerPath);
  return hashBytes(decodeHex(`01${children}`));
}

function verifyProofs({ events: entries, seals }) {
  for (const [index, { hash, proof }] of entries.entries()) {
    if (!proof) continue;
    const { root, size } = seals.find(({ number }) => number === proof.seal);
    assert.equal(computeRoot(hash, proof.index, size, proof.path), root);
    assert(index === 0 || entries[index - 1].proof);
  }
}

function verifyImages({ events: entries, images }) {
  const expectedDigests = entries.flatMap(({ details }) => details.imageSha256?.value ?? []);
  assert.deepEqual(new Set(Object.keys(images)), new Set(expectedDigests));
  for (const [digest, base64] of Object.entries(images))
    assert.equal(hashBytes(Buffer.from(base64, "base64")), digest);
}

function verifyErasures({ events: entries }) {
  const erasures = entries
    .filter(({ event }) => event.type === "erased")
    .flatMap(({ event }) => event.facts.erased);
  for (const { event, details } of entries) {
    const erasedFields = Object.keys(details).filter((field) => "digest" in details[field]);
    for (const field of erasedFields)
      assert(erasures.some(({ seq, fields }) => seq === event.seq && fields.includes(field)));
  }
}

function replayEvents(entries) {
  const record = {
    eventCount: entries.length,
    photoCount: entries.filter(({ details }) => details.photoUrl?.value).length,
    damaged: false,
    damageType: null,
    closedReason: null,
    locationId: null,
  };
  for (const { event } of entries) {
    if (!event.applied) continue;
    const { facts } = event;
    const time = event.clockSuspect ? event.recordedAt : event.at;
    record.status = event.statusAfter;
    record.recipientEmployeeId = event.recipientEmployeeId;
    for (const field of ["trackingNo", "carrier", "weightKg", "pieces", "damaged", "closedReason"])
      if (field in facts) record[field] = facts[field];
    if ("damaged" in facts)
      record.damageType = facts.damaged ? (facts.damageType ?? "other") : null;
    if (event.type === "reopened") record.closedReason = null;
    if (event.toLocationId || event.fromLocationId) record.locationId = event.toLocationId;
    record.createdAt ??= time;
    if (event.statusBefore !== event.statusAfter) record.statusAt = time;
  }
  return record;
}

function verifyRecord({ package: parcel, events: entries }) {
  for (const [field, expected] of Object.entries(replayEvents(entries)))
    assert.equal(parcel[field], expected);
}

/** Throws unless `bundle` passes the seven documented checks. */
export function verifyIndependently(bundle, trustedKey) {
  assert.equal(bundle.format, "handtrail-custody-1");
  verifySignature(bundle, [trustedKey]);
  verifySeals(bundle, trustedKey);
  verifyChain(bundle);
  verifyProofs(bundle);
  verifyImages(bundle);
  verifyErasures(bundle);
  verifyRecord(bundle);
}
