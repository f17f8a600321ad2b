import { once } from "node:events";
import { createServer } from "node:http";
import { buildApp } from "../../backend/src/app";
import { openDatabase } from "../../backend/src/db/database";
import { createLog } from "../../backend/src/log";

const connectionLost = () => Object.assign(new Error("Killed"), { code: "ECONNRESET" });

/** One more server on a test server's database and media folder, with a listener and pool of its own. */
export async function serverProcess(shared, clock) {
  let db, listener, dying;

  async function transaction(work) {
    const result = await db.transaction(async (tx) => {
      const done = await work(tx);
      if (dying === "before the commit") throw connectionLost();
      return done;
    });
    if (dying) throw connectionLost();
    return result;
  }

  async function start() {
    db = openDatabase(shared.settings.DATABASE_URL, 2);
    const context = {
      ...shared,
      db: { ...db, transaction },
      log: createLog("silent"),
      clock: () => new Date(clock.now()),
    };
    listener = createServer({ keepAliveTimeout: 0 }, buildApp(context, {}));
    await once(listener.listen(0, "127.0.0.1"), "listening");
  }

  async function stop() {
    listener.close().closeAllConnections();
    await db.pool.end();
  }

  await start();
  return {
    stop,
    async send({ path, method, headers, body }) {
      const url = `http://127.0.0.1:${listener.address().port}${path}`;
      const answer = await fetch(url, { method, headers, body });
      return { status: answer.status, text: await answer.text() };
    },
    /** From now until the restart, a transaction is cut off before or after its commit. */
    die: (when) => void (dying = when),
    async restart() {
      await stop();
      dying = undefined;
      await start();
    },
  };
}
