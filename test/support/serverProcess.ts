import { spawn } from "node:child_process";
import { once } from "node:events";
import { waitUntil } from "./waitUntil";
import { findFreePort } from "./ports";

/** The production build as a process of its own, with its job runner, on a port of its own. */
export async function startProcess(env) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["backend/dist/main.js"], {
    env: { ...process.env, ...env, PORT: String(port) },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exit = once(child, "exit");
  await waitUntil(
    () =>
      fetch(`${url}/api/ready`).then(
        ({ ok }) => ok,
        () => false,
      ),
    "the server to start",
  );
  return {
    url,
    /** Gives the exit code. */
    async end(signal = "SIGTERM") {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
