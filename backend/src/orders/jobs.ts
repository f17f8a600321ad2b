import type { Job } from "../jobs/queue";

export const orderJobs: Job[] = [];
