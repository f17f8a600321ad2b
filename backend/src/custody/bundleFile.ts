import { type CustodyBundle, custodyBundleSchema, Refusal, parseInput } from "@handtrail/domain";
import { decodeBuffer } from "encoding-sniffer";
import { canonicalText } from "./digest";
import { BrokenCustody } from "./notary";

const countStrings = (json: string): number => json.replace(/\\./g, "").split('"').length;

/** Reads a bundle as a browser or a shell saved it. All that the file says must be in the result. */
export function readBundle(bytes: Buffer): CustodyBundle {
  const text = decodeBuffer(bytes, { userEncoding: "utf-8" });
  try {
    const bundle = parseInput(custodyBundleSchema, JSON.parse(text));
    // Parsing drops unknown and repeated members. They would go unchecked, yet a reader sees them.
    if (countStrings(text) === countStrings(canonicalText(bundle))) return bundle;
  } catch (error) {
    const cause = error instanceof Refusal ? error.message : "It is not valid JSON.";
    throw new BrokenCustody(`This file is not a custody bundle. ${cause}`);
  }
  throw new BrokenCustody("This bundle was altered: it has unknown or repeated members.");
}
