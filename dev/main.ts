import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { runCommand } from "../backend/src/command";
import { realContext } from "../backend/src/context";
import { migrate } from "../backend/src/db/migrate";
import { startJobs } from "../backend/src/jobs/runner";
import { listen } from "../backend/src/server";
import { environment, readSettings, settingsSchema, SetupError } from "../backend/src/settings";
import "../frontend/copyDecoder.mjs";
import { LOGINS } from "./demo/cast";
import { seedDemo, wasSeedInterrupted } from "./demo/seed";
import { Inbox } from "./inbox";
import { dropDatabase, ensureDatabase } from "./postgres";

const DATABASE_NAME = "handtrail_dev";
const EXPO_PORT = 8081;

function getLanAddress(): string {
  const { REACT_NATIVE_PACKAGER_HOSTNAME } = environment();
  if (REACT_NATIVE_PACKAGER_HOSTNAME) return REACT_NATIVE_PACKAGER_HOSTNAME;
  const network = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal);
  if (!network)
    throw new SetupError("--lan needs a network interface with an external IPv4 address.");
  return network.address;
}

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const host = lan ? getLanAddress() : "127.0.0.1";
  const { PORT = "3000" } = environment();
  if (wasSeedInterrupted()) await dropDatabase(DATABASE_NAME);
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: await ensureDatabase(DATABASE_NAME),
    HOST: host,
    PORT,
    PUBLIC_URL: `http://${host}:${PORT}`,
    SECRET_KEY: "for development only, and known to everybody",
    MEDIA_DIR: ".dev/media",
    // The inbox takes the place of this mail server.
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Handtrail <parcels@example.com>",
    LOG_LEVEL: "warn",
  });
  const inbox = new Inbox();
  const context = { ...realContext(settings), mailer: inbox.mailer, texter: inbox.texter };
  await migrate(settings.DATABASE_URL);
  await seedDemo(context);

  const app = `http://localhost:${EXPO_PORT}`;
  const origins = [app, `http://127.0.0.1:${EXPO_PORT}`];
  const expoGo = `exp://${host}:${EXPO_PORT}`;
  await listen(context, {
    origins,
    callbacks: [...origins, `${expoGo}/--`].map((base) => `${base}/auth/callback`),
  });
  const inboxUrl = await inbox.serve(settings.PORT + 1);
  inbox.echo = true;
  const jobs = await startJobs(context);

  const expoArgs = ["start", "--port", String(EXPO_PORT), lan ? "--lan" : "--localhost"];
  const expo = spawn(
    process.execPath,
    [fileURLToPath(import.meta.resolve("expo/bin/cli")), ...expoArgs],
    {
      cwd: "frontend",
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: settings.PUBLIC_URL,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // These three keep Expo off the internet.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );

  const lines = [
    ["App", app],
    ["Admin console", `${app}/console`],
    ["Mail and texts", inboxUrl],
    ["API", `${settings.PUBLIC_URL}/api`],
    ["A real phone", lan ? `${expoGo} (see docs/phone-apps.md)` : "npm run dev -- --lan"],
  ];
  console.log(`\nHandtrail is running.\n`);
  for (const [name = "", address] of lines) console.log(`  ${name.padEnd(16)}${address}`);
  console.log("\nTest logins. The code shows here and in the inbox.\n");
  for (const { email, about } of Object.values(LOGINS))
    console.log(`  ${email.padEnd(28)}${about}`);
  console.log();

  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
  await once(expo, "exit");
  await jobs.stop();
  process.exit(expo.exitCode ?? 0);
});
