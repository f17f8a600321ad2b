import { z } from "zod";
import type { Job } from "../jobs/queue";
import { SESSION_IDLE_LIMIT } from "./sessions";

export const sweepSignIns: Job = {
  name: "sweep_sign_ins",
  payload: z.unknown(),
  schedule: "17 * * * *",
  async run({ db, clock }) {
    const now = clock();
    await db.rows("DELETE FROM sign_in_codes WHERE expires_at < $1", [now]);
    await db.rows("DELETE FROM sign_in_grants WHERE expires_at < $1", [now]);
    await db.rows("DELETE FROM sessions WHERE used_at < $1", [
      new Date(now.getTime() - SESSION_IDLE_LIMIT),
    ]);
    await db.rows("DELETE FROM rate_limits WHERE expire < $1", [now.getTime()]);
  },
};
