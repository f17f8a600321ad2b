import { startServer } from "../support/server";
import { simulateSeed } from "./simulate";

// A child process of main.ts. Each seed runs on its own temporary database.
const { seeds, actionCount } = JSON.parse(process.argv[2]);

// On SIGINT the current seed runs to completion, so that its database is dropped.
let isInterrupted = false;
process.once("SIGINT", () => (isInterrupted = true));

for (const seed of seeds) {
  const server = await startServer();
  const report = await simulateSeed(server, seed, actionCount).catch((error) => ({
    seed,
    failures: [error.stack],
    counts: {},
  }));
  await server.stop();
  if (isInterrupted) break;
  process.send(report);
}
