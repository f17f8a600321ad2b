import { Readable } from "node:stream";
import { expect, test } from "vitest";
import { exceedsGridLimit } from "../src/directory/import/gridSize";

test.each([
  ["a value in the last possible cell", ['<c r="XFD1048576"><v>1</v></c>'], true],
  ["a tag split across chunks", ['<c r="XFD10', '48576"><v>1</v></c>'], true],
  ["a row number beyond Excel's limit", ['<row r="1048577">'], true],
  ["a formatted but empty last cell", ['<row r="1048576"><c r="XFD1048576" s="1"/></row>'], false],
  ["100,000 rows of 52 columns", ['<c r="AZ100000" t="s"><v>1</v></c>'], false],
])("exceedsGridLimit: %s", async (_, chunks, expected) => {
  expect(await exceedsGridLimit(Readable.from(chunks))).toBe(expected);
});
