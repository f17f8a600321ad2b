import { once } from "node:events";
import { createServer } from "node:http";
import { promisify } from "node:util";
import { buildApp, type Frontends } from "./app";
import type { Context } from "./context";

export interface Running {
  /** Finishes the work in hand, and takes no more. */
  stop(): Promise<void>;
}

export async function listen(context: Context, frontends: Frontends = {}): Promise<Running> {
  const server = createServer(buildApp(context, frontends));
  await once(server.listen(context.settings.PORT, context.settings.HOST), "listening");
  return { stop: promisify(server.close.bind(server)) };
}
