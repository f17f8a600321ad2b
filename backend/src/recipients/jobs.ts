import type { Job } from "../jobs/queue";

export const recipientJobs: Job[] = [];
