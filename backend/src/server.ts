import { once } from "node:events";
import { createServer } from "node:http";
import { SECOND } from "@handtrail/domain";
import { buildApp, type Frontends } from "./app";
import type { Context } from "./context";

/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE = 65 * SECOND;
/** How long a stop waits for a slow request, such as an export. */
const GRACE = 20 * SECOND;

export interface Running {
  /** Finishes the work in hand, and takes no more. */
  stop(): Promise<void>;
}

export async function listen(context: Context, frontends: Frontends = {}): Promise<Running> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE }, buildApp(context, frontends));
  await once(server.listen(context.settings.PORT, context.settings.HOST), "listening");
  return {
    async stop() {
      // Closing ends only idle connections, and a busy phone's never is.
      server.prependListener("request", (_, response) => response.setHeader("Connection", "close"));
      const sweep = setInterval(() => server.closeIdleConnections(), SECOND / 10);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
