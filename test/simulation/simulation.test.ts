import { beforeAll, expect, test, vi } from "vitest";
import { useServer } from "../support/useServer";
import { simulateSeed } from "./simulate";

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });
const server = await useServer();

// Seeds run sequentially, because the custody verification covers the whole database.
const reports = [];
beforeAll(async () => {
  for (const seed of [1, 2, 3]) reports.push(await simulateSeed(server, seed, 500));
});

test("the sync audit and the custody verification pass under injected faults", () => {
  expect(reports.flatMap(({ failures }) => failures)).toEqual([]);
});

test.each([
  "conflict",
  "refused",
  "images",
  "verified events",
  "dropped requests",
  "dropped replies",
  "repeats",
  "app kills",
  "server restarts",
  "lapsed logins",
  "clock changes",
])("the seeds cover %s", (counterName) => {
  expect(reports.some(({ counts }) => counts[counterName] > 0)).toBe(true);
});

test("the same seed produces the same actions and faults", async () => {
  const first = await simulateSeed(server, 7, 200);
  const second = await simulateSeed(server, 7, 200);
  expect(second.fingerprint).toBe(first.fingerprint);
});
