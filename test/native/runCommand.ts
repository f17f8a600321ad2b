import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs offline and prints only stderr. Throws on a non-zero exit code. */
export function runCommand(command, args, cwd = ".") {
  execFileSync(command, args, { cwd, env, stdio: ["ignore", "ignore", "inherit"] });
}

export function runExpo(args, cwd) {
  runCommand(resolve("node_modules/.bin/expo"), args, cwd);
}
