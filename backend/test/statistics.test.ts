import { randomUUID } from "node:crypto";
import { LIMITS } from "@handtrail/domain";
import { expect, test } from "vitest";
import { unique } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();

test("a bulk receive into a new database queues an ANALYZE of the tables that grew", async () => {
  const { clerk } = await server.company();
  const buildReceive = () =>
    clerk.action("package.created", randomUUID(), {
      module: "internal_ops",
      trackingNo: unique("PKG"),
    });
  for (let batch = 0; batch < 3; batch++)
    await clerk.sync(Array.from({ length: LIMITS.batchActions }, buildReceive));

  await server.drainJobs();

  const rows = await server.context.db.rows("SELECT DISTINCT tablename FROM pg_stats");
  expect(rows.map(({ tablename }) => tablename)).toEqual(
    expect.arrayContaining(["packages", "events", "outcomes"]),
  );
});
