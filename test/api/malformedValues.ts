import fc from "fast-check";

const EDGE_CASE_STRINGS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "ab\udfffcd",
  "%",
  "%00",
  "%ff",
  "_\\",
  "'; DROP TABLE packages; --",
  '{"a",NULL}',
  "$1",
  "../../etc/passwd",
  "line\r\nBcc: other@example.com",
  "\u202e\u0301\u0301",
  "\ufdfa".repeat(100),
  "😀".repeat(40),
  "x".repeat(2001),
  "__proto__",
  "constructor",
  "NaN",
  "1e400",
  "-1",
  "99999999999999999999",
  "0000-00-00",
  "2999-12-31",
  "9999-12-31T23:59:59-23:59",
  "0001-01-01T00:00:00+23:59",
  "00000000-0000-0000-0000-000000000000",
  "ffffffff-ffff-ffff-ffff-fffffffffffg",
];

const EDGE_CASE_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308];

export const malformedString = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_CASE_STRINGS), weight: 4 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
);

export const malformedValue = fc.oneof(
  { arbitrary: malformedString, weight: 5 },
  { arbitrary: fc.constantFrom(...EDGE_CASE_NUMBERS), weight: 2 },
  { arbitrary: fc.constantFrom(null, undefined, true, [], {}, [null], { toString: 1 }), weight: 2 },
  { arbitrary: fc.array(malformedString, { maxLength: 3 }), weight: 1 },
  { arbitrary: fc.jsonValue({ maxDepth: 3 }), weight: 1 },
);

/** Valid base64url JSON, so that the cursor's contents reach the validation behind the decoder. */
export const malformedCursor = fc
  .tuple(malformedValue, fc.oneof(fc.uuid(), malformedValue))
  .map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));

const NESTING_DEPTH = 100_000;

/** As text, because JSON.stringify overflows the stack at this depth. */
export const DEEPLY_NESTED_JSON = "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH);
