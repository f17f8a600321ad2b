import { hash } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { fetchPublicKey, findBundleFaults } from "../../../test/support/custody";
import { useServer } from "../../../test/support/useServer";
import { detailDigests, eventHashOf } from "../../src/custody/chain";
import { withSignature } from "../../src/custody/signing";
import { verifyIndependently } from "./independentVerifier";
import {
  alterRandomLeaf,
  BYTE_MUTATIONS,
  createSealedParcels,
  pickDistinctPair,
  pickerArbitrary,
  pickIndex,
  SEED,
} from "./tampering";

const server = await useServer();
const publicKey = await fetchPublicKey(server);
const { acme, bundles } = await createSealedParcels(server);

const MUTATIONS = {
  "changing an event": ({ events }, pickItem) => alterRandomLeaf(events, pickItem),
  "removing an event": ({ events }, pickItem) => events.splice(pickIndex(events, pickItem), 1),
  "inserting an event"({ events }, pickItem) {
    const index = pickItem([...events.keys(), events.length]);
    events.splice(index, 0, structuredClone(pickItem(events)));
  },
  "reordering events"({ events }, pickItem) {
    const [first, second] = pickDistinctPair([...events.keys()], pickItem);
    [events[first], events[second]] = [events[second], events[first]];
  },
  "replacing a detail with its digest"({ events }, pickItem) {
    const { details } = pickItem(events);
    const field = pickItem(Object.keys(details).filter((key) => "value" in details[key]));
    details[field] = { digest: detailDigests(details)[field] };
  },
  "changing a detail and recomputing the chain"({ events }, pickItem) {
    pickItem(events).details.userName.value = "Someone Else";
    for (const [index, entry] of events.entries())
      entry.hash = eventHashOf(
        acme.id,
        entry.event,
        entry.details,
        events[index - 1]?.hash ?? null,
      );
  },
  "removing an image": ({ images }, pickItem) =>
    Reflect.deleteProperty(images, pickItem(Object.keys(images))),
  "inserting an image"({ images }) {
    const bytes = Buffer.from("an image that no event references");
    images[hash("sha256", bytes)] = bytes.toString("base64");
  },
  "changing a seal": ({ seals }, pickItem) => alterRandomLeaf(seals, pickItem),
};

function assertAlwaysRejected(mutateBundle, { renewSignature }) {
  const indexArbitrary = fc.nat(bundles.length - 1);
  const property = fc.property(indexArbitrary, pickerArbitrary, (index, pickItem) => {
    const bundle = structuredClone(bundles[index]);
    mutateBundle(bundle, pickItem);
    const { signature, ...content } = bundle;
    const tampered = renewSignature ? withSignature(server.context.keys, content) : bundle;

    expect(findBundleFaults(tampered, publicKey)).not.toEqual([]);
    expect(() => verifyIndependently(tampered, publicKey)).toThrow();
  });
  fc.assert(property, { seed: SEED, numRuns: 60, unbiased: true });
}

test("unmodified bundles pass both verifiers", () => {
  for (const bundle of bundles) {
    expect(findBundleFaults(bundle, publicKey)).toEqual([]);
    expect(() => verifyIndependently(bundle, publicKey)).not.toThrow();
  }
});

test("changing any value fails verification", () => {
  assertAlwaysRejected(alterRandomLeaf, { renewSignature: false });
});

// With a valid bundle signature, only the chain and the seals can reveal the change.
describe.each([false, true])("with renewSignature = %s", (renewSignature) => {
  test.each(Object.entries(MUTATIONS))("%s fails verification", (_, mutateBundle) => {
    assertAlwaysRejected(mutateBundle, { renewSignature });
  });

  test.each(Object.entries(BYTE_MUTATIONS))(
    "%s image bytes fails verification",
    (_, mutateBytes) => {
      function mutateImage({ images }, pickItem) {
        const digest = pickItem(Object.keys(images));
        const bytes = Buffer.from(images[digest], "base64");
        images[digest] = mutateBytes(bytes, pickItem).toString("base64");
      }
      assertAlwaysRejected(mutateImage, { renewSignature });
    },
  );
});
