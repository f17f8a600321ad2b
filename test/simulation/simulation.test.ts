import { beforeAll, expect, test, vi } from "vitest";
import { useServer } from "../support/useServer";
import { simulateSeed } from "./simulate";

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });
const server = await useServer();

let reports;
beforeAll(async () => {
  reports = await Promise.all([1, 2, 3].map((seed) => simulateSeed(server, seed, 500)));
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

test("the same seed produces the same report", async () => {
  const [first, second] = await Promise.all([
    simulateSeed(server, 7, 200),
    simulateSeed(server, 7, 200),
  ]);
  expect(second).toEqual(first);
});
