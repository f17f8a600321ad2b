import type { Job } from "../jobs/queue";

export const companyJobs: Job[] = [];
