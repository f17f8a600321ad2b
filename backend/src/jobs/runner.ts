import { Logger, parseCronItems, run, type RunnerOptions, type Task } from "graphile-worker";
import { sweepSignIns } from "../auth/sweep";
import type { Context } from "../context";
import { analyzeGrownTables } from "../db/analyzeGrownTables";
import { mergeSearchIndexes } from "../db/mergeSearchIndexes";
import { orderJobs } from "../orders/jobs";
import { recipientJobs } from "../recipients/jobs";
import { custodyJobs } from "../custody/jobs";
import { companyJobs } from "../company/jobs";
import type { Running } from "../server";
import type { Job } from "./queue";

export const JOBS: Job[] = [
  sweepSignIns,
  analyzeGrownTables,
  mergeSearchIndexes,
  ...companyJobs,
  ...custodyJobs,
  ...recipientJobs,
  ...orderJobs,
];

export function workerOptions(context: Context): RunnerOptions {
  const taskOf =
    (job: Job): Task =>
    async (payload, { job: { attempts, max_attempts } }) => {
      try {
        await job.run(context, job.payload.parse(payload), { last: attempts >= max_attempts });
      } catch (error) {
        context.log.warn({ err: error, job: job.name, attempts }, "job failed");
        // The queue stores and logs the message, and the original may quote an address.
        throw new Error(`${job.name} failed`);
      }
    };
  return {
    connectionString: context.settings.DATABASE_URL,
    maxPoolSize: 3,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, taskOf(job)])),
    logger: new Logger(
      () => (level, message) => context.log[level === "error" ? "warn" : "debug"](message),
    ),
  };
}

export function startJobs(context: Context): Promise<Running> {
  const scheduled = JOBS.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { maxAttempts: 1, backfillPeriod: 0 } }]
      : [],
  );
  // graphile-worker does not await the query that saves a job's result. Without this listener, a
  // database outage at that moment terminates the process.
  process.on("unhandledRejection", (err) => context.log.error({ err }, "unhandled rejection"));
  return run({ ...workerOptions(context), parsedCronItems: parseCronItems(scheduled) });
}
