import { runCommand } from "./command";
import { realContext } from "./context";
import { migrate } from "./db/migrate";
import { startJobs } from "./jobs/runner";
import { WEB_BUILD_DIR } from "./paths";
import { listen } from "./server";
import { readSettings, settingsSchema } from "./settings";

runCommand(async () => {
  const context = realContext(readSettings(settingsSchema));
  await migrate(context.settings.DATABASE_URL);
  const server = await listen(context, { webRoot: WEB_BUILD_DIR });
  const jobs = await startJobs(context);
  context.log.info({ url: context.settings.PUBLIC_URL }, "Handtrail is running");

  await new Promise((resolve) => process.once("SIGTERM", resolve).once("SIGINT", resolve));
  await Promise.all([server.stop(), jobs.stop()]);
  await context.db.pool.end();
});
