import { expect, test } from "vitest";
import { binCode, binsInRange, isBinCode, readBinCode, readScan, readServerAddress } from "../src";

const binsIn = (bins) => binsInRange({ zones: "A", shelves: "1", bins }).map(({ bin }) => bin);

test.each([
  ["9-11", "9 10 11"],
  ["08 – 10", "08 09 10"],
  ["a..c", "a b c"],
  ["S1 to S3", "S1 S2 S3"],
  ["S01-03", "S01 S02 S03"],
  ["1-2, 2-3; Top,", "1 2 3 Top"],
])("the range %s is %s", (typed, names) => expect(binsIn(typed).join(" ")).toBe(names));

test.each([
  ["", "Enter a name"],
  ["5-1", "runs upwards"],
  ["A-z", "is not a range"],
  ["A1-B3", "is not a range"],
  ["1-2-3", "is not a range"],
  ["1-999999999", "at most 2,000"],
  ["1-1500, A1-A1500", "That makes 3,000 bins"],
  ["x".repeat(21), "at most 20 characters"],
])("the range “%s” is refused", (typed, cause) => expect(() => binsIn(typed)).toThrow(cause));

test("a bin's code finds its bin however a scanner wraps it, and is never a tracking number", () => {
  // Ids that differ only at the front.
  const bins = ["1", "2"].map((first) => ({ id: `${first}0000000-0000-1000-8000-00000000abcd` }));
  const code = binCode(bins[1].id);
  expect(readBinCode(`]C0${code.toLowerCase()}\r\n`, bins)).toBe(bins[1]);
  expect(readBinCode(code, [bins[0]])).toBeUndefined();
  expect([isBinCode(code), isBinCode("BIN-12345")]).toEqual([true, false]);
  expect(readScan(code)).toHaveProperty("reject");
});

test.each([
  [" Parcels.Example.com ", "https://parcels.example.com"],
  ["HTTPS://parcels.example.com:443/console/phones?x", "https://parcels.example.com"],
  ["https://mailroom:8443/", "https://mailroom:8443"],
  ["192.0.2.7:8443", "https://192.0.2.7:8443"],
])("the address %s is %s", (typed, origin) => expect(readServerAddress(typed)).toBe(origin));

test.each([
  "",
  "http://parcels.example.com",
  "ftp://parcels.example.com",
  "https://parcels.example.com@other.example",
  "https://parcels.example.com\\.other.example",
  "https://p\u0430rcels.example.com",
  "https://parcels.example.com:99999",
  "1Z7Q4W2X0358204171",
])("“%s” is not a server's address", (typed) =>
  expect(() => readServerAddress(typed)).toThrow(/address/),
);
