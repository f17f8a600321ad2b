import { z } from "zod";
import { openRoute } from "./route";

const reply = z.object({ status: z.literal("ok") });

export const healthRoutes = [
  openRoute({
    method: "get",
    path: "/health",
    summary: "Whether the process answers",
    reply,
    handle: () => ({ status: "ok" }),
  }),
];
