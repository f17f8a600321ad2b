import { z } from "zod";
import { openRoute } from "./route";

const reply = z.object({ status: z.literal("ok") });
const OK = { status: "ok" };

export const healthRoutes = [
  openRoute({
    method: "get",
    path: "/health",
    summary: "Whether the process answers",
    reply,
    handle: () => OK,
  }),
  openRoute({
    method: "get",
    path: "/ready",
    summary: "Whether the process can reach its database",
    reply,
    handle: ({ context }) => context.db.rows("SELECT").then(() => OK),
  }),
];
