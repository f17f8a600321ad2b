import { parseArgs } from "node:util";
import { z } from "zod";
import { startServer } from "../support/server";
import { simulate } from "./simulate";

const USAGE = "Usage: npm run simulate -- [--seeds N] [--first-seed S] [--actions PER_SEED]";
const SHOWN_FAILURES = 10;

function readOptions() {
  const [text, whole] = [{ type: "string" }, z.coerce.number().int()];
  try {
    const { values } = parseArgs({ options: { seeds: text, "first-seed": text, actions: text } });
    return {
      seeds: whole.min(1).parse(values.seeds ?? 3),
      firstSeed: whole.parse(values["first-seed"] ?? 1),
      actions: whole.min(1).parse(values.actions ?? 1000),
    };
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

const options = readOptions();

function print({ seed, failures, fingerprint, counts }) {
  if (failures.length === 0)
    return console.log(
      `Seed ${seed}: ${counts.actions} actions, all accounted for (run ${fingerprint})`,
    );
  process.exitCode = 1;
  console.error(`Seed ${seed} FAILED, ${failures.length} times:`);
  for (const failure of failures.slice(0, SHOWN_FAILURES)) console.error(`  ${failure}`);
  console.error(
    `Replay: npm run simulate -- --seeds 1 --first-seed ${seed} --actions ${options.actions}`,
  );
}

const server = await startServer();
try {
  const totals = {};
  for (const { counts } of await simulate(server, { ...options, onReport: print }))
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  console.table(totals);
} finally {
  await server.stop();
}
