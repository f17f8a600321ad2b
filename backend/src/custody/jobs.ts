import { SEAL_MINUTES } from "@handtrail/domain";
import { z } from "zod";
import type { Context } from "../context";
import type { Job } from "../jobs/queue";
import { removeFiles } from "./erasure/files";
import { eraseAgain } from "./erasure/lateArrivals";
import { applyRetention } from "./erasure/retention";
import { everyCompany, type KeptCompany } from "./notary";
import { sealCompany } from "./sealer";

/** One company's failure is logged, and holds up no other. */
function companyByCompany(
  name: string,
  schedule: string,
  work: (context: Context, company: KeptCompany) => Promise<void>,
): Job {
  async function run(context: Context): Promise<void> {
    for (const company of await everyCompany(context.db)) {
      await work(context, company).catch((error: unknown) =>
        context.log.error({ err: error, job: name, companyId: company.id }, "job failed"),
      );
    }
  }
  return { name, schedule, payload: z.unknown(), run };
}

export const custodyJobs: Job[] = [
  companyByCompany("seal_custody", `*/${SEAL_MINUTES} * * * *`, async (context, { id }) => {
    const { doubted } = await sealCompany(context, id);
    if (doubted > 0)
      context.log.error({ companyId: id, doubted }, "found events that this server did not write");
  }),
  companyByCompany("apply_retention", "41 2 * * *", async (context, { id, retentionDays }) => {
    if (retentionDays) await applyRetention(context, id, retentionDays);
  }),
  removeFiles,
  eraseAgain,
];
