import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { gs1CheckDigit, overruledNumber, readScan, readVerbatim, SCAN_HINTS } from "../src";
import { SCAN_CASES } from "./scanCases";

const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
const labelLike = fc.oneof(
  fc.string({ unit: "binary", maxLength: 60 }),
  fc.stringMatching(
    /^(420|421|00|01|96|10|3|370|1Z|JJD|%|\]C1|JGB |https:\/\/x\/)?[0-9A-Z]{0,4}\d{4,34}$/,
    { size: "large" },
  ),
  ...[10, 12, 15, 18, 20, 22, 28, 32, 34].map(digits),
);

describe("readScan", () => {
  test.each(SCAN_CASES)("%s", (_, raw, symbology, expected) => {
    expect(readScan(raw, symbology)).toEqual(expected);
    if (expected.trackingNo)
      expect(readScan(expected.trackingNo).trackingNo).toBe(expected.trackingNo);
  });

  test("any input gives a hint, or a valid number that reads as itself", () => {
    const property = fc.property(labelLike, (raw) => {
      const reading = readScan(raw);
      if (reading.reject) return void expect(SCAN_HINTS).toHaveProperty(reading.reject);
      expect(reading.trackingNo).toMatch(/^[A-Z0-9-]{4,40}$/);
      expect(readScan(reading.trackingNo).trackingNo).toBe(reading.trackingNo);
    });
    fc.assert(property, { seed: 7, numRuns: 20_000 });
  });

  test("a USPS code that splits in two valid ways is left to the clerk", () => {
    const short = "940011189922310472658";
    const payload = `420123459300${short}${gs1CheckDigit(short)}`;
    expect(readScan(payload)).toEqual({ reject: "ambiguous" });
    expect(readScan(`420123459300\u001d${payload.slice(12)}`).trackingNo).toBe(payload.slice(12));
  });

  test("a doubt can be overruled, but the rule for characters and length cannot", () => {
    expect(overruledNumber("1z 7q4 w2x 03 5820 4172")).toBe("1Z7Q4W2X0358204172");
    expect(readVerbatim("42012345")).toEqual({ trackingNo: "42012345", carrier: null });
    expect(overruledNumber("PO#48213")).toBeNull();
    expect(readVerbatim("straße")).toEqual({ reject: "invalid_characters" });
  });
});
