import type { Job } from "../jobs/queue";
import { dispatchJob } from "./dispatch";

export const orderJobs: Job[] = [dispatchJob];
