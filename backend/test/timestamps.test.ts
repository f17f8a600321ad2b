import { expect, test } from "vitest";
import { useServer } from "../../test/support/useServer";

const { db } = (await useServer()).context;

test.each([
  ["UTC", "2026-03-31T14:05:09Z", "2026-03-31T14:05:09.000Z"],
  ["UTC", "2026-03-31T14:05:09.07Z", "2026-03-31T14:05:09.070Z"],
  ["UTC", "2026-03-31T14:05:09.999999Z", "2026-03-31T14:05:09.999Z"],
  ["UTC", "0001-01-01T00:00:00Z", "0001-01-01T00:00:00.000Z"],
  ["Asia/Kolkata", "2026-03-31T23:05:09.07Z", "2026-03-31T23:05:09.070Z"],
])("with the session time zone %s, %s is read as %s", async (timeZone, input, expected) => {
  const [{ value }] = await db.transaction(async (tx) => {
    await tx.rows("SELECT set_config('TimeZone', $1, true)", [timeZone]);
    return tx.rows("SELECT $1::timestamptz AS value", [input]);
  });
  expect(value).toBe(expected);
});
