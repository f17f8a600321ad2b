import { fork } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";
import { z } from "zod";

const USAGE =
  "Usage: npm run simulate -- [--seeds N] [--first-seed S] [--actions PER_SEED] [--workers N]";
const MAX_PRINTED_FAILURES = 10;

function parseOptions() {
  const stringOption = { type: "string" };
  const integer = z.coerce.number().int();
  try {
    const { values } = parseArgs({
      options: {
        seeds: stringOption,
        "first-seed": stringOption,
        actions: stringOption,
        workers: stringOption,
      },
    });
    return {
      seedCount: integer.min(1).parse(values.seeds ?? 3),
      firstSeed: integer.parse(values["first-seed"] ?? 1),
      actionCount: integer.min(1).parse(values.actions ?? 1000),
      workerCount: integer.min(1).parse(values.workers ?? 2),
    };
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

const { seedCount, firstSeed, actionCount, workerCount } = parseOptions();
const totals = {};

function printReport({ seed, failures, fingerprint, counts }) {
  if (failures.length === 0) {
    console.log(`Seed ${seed} passed: ${counts.actions} actions, fingerprint ${fingerprint}`);
    return;
  }
  console.error(`Seed ${seed} FAILED with ${failures.length} violations:`);
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURES)) console.error(`  ${failure}`);
  console.error(
    `Replay: npm run simulate -- --seeds 1 --first-seed ${seed} --actions ${actionCount}`,
  );
}

function handleReport(report) {
  printReport(report);
  if (report.failures.length > 0) process.exitCode = 1;
  for (const [name, count] of Object.entries(report.counts))
    totals[name] = (totals[name] ?? 0) + count;
}

async function runWorker(workerIndex) {
  const seeds = [];
  for (let offset = workerIndex; offset < seedCount; offset += workerCount)
    seeds.push(firstSeed + offset);
  const worker = fork(new URL("worker.ts", import.meta.url), [
    JSON.stringify({ seeds, actionCount }),
  ]);
  worker.on("message", handleReport);
  const [exitCode] = await once(worker, "close");
  if (exitCode !== 0) process.exitCode = 1;
}

await Promise.all(Array.from({ length: workerCount }, (_, index) => runWorker(index)));
console.table(totals);
