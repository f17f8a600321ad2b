import type { Job } from "../jobs/queue";

export const custodyJobs: Job[] = [];
