import { z } from "zod";
import type { Job } from "../jobs/queue";

/**
 * A GIN index collects new entries in a pending list, which every search reads in full. Without
 * this job, the list would grow to its limit and the write that filled it would wait for the merge.
 */
export const mergeSearchIndexes: Job = {
  name: "merge_search_indexes",
  payload: z.unknown(),
  schedule: "* * * * *",
  async run({ db }) {
    for (const index of ["packages_search", "employees_search"])
      await db.rows("SELECT gin_clean_pending_list($1)", [index]);
  },
};
