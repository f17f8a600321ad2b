import { expect, test, vi } from "vitest";
import { useServer } from "../support/useServer";
import { simulateSeed } from "./simulate";

vi.setConfig({ testTimeout: 300_000 });
const server = await useServer();

// Hides the stored outcomes of a batch's own actions, so the server treats a repeat as new.
vi.mock("../../domain/src/actions/decide", async (importOriginal) => {
  const original = await importOriginal();
  function decideAll(actions, ledger, actor) {
    const batchIds = new Set(actions.map(({ id }) => id));
    const outcomes = { get: (id) => (batchIds.has(id) ? undefined : ledger.outcomes.get(id)) };
    return original.decideAll(actions, { ...ledger, outcomes }, actor);
  }
  return { ...original, decideAll };
});

test("the simulation fails when the server does not de-duplicate actions", async () => {
  // The primary key would otherwise reject the repeat.
  await server.context.db.rows("ALTER TABLE outcomes DROP CONSTRAINT outcomes_pkey");
  const { failures } = await simulateSeed(server, 1, 300);
  expect(failures).toContainEqual(expect.stringContaining("is on the server twice"));
});
