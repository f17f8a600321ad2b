import { test as base, expect } from "@playwright/test";
import { startServer } from "../support/server";
import { ok } from "../support/staff";
import { installCamera } from "./camera";

export { expect };

/** What a browser holds after a sign-in. */
async function storageOf(server, user) {
  if (!user) return undefined;
  const localStorage = [
    {
      name: "handtrail.session",
      value: JSON.stringify({ server: server.url, userId: user.id, token: user.token }),
    },
    { name: `profile|${user.id}`, value: JSON.stringify(await ok(user.get("/me"))) },
  ];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer({ webRoot: "frontend/dist" });
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** A new company with every module. */
  acme: async ({ server }, use) => use(await server.company()),

  /**
   * Opens the built app in a browser of its own, signed in if a user is given. The test fails if
   * the console shows a warning or an error, or a request leaves our origin.
   */
  phone: async ({ browser, server }, use) => {
    const [contexts, faults] = [[], []];
    await use(async (user?, { camera = true, path = "/", ...options } = {}) => {
      const storageState = await storageOf(server, user);
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        permissions: camera ? ["camera"] : [],
        ...options,
      });
      contexts.push(context);
      if (camera) await context.addInitScript(installCamera);
      context.on("weberror", (thrown) => faults.push(thrown.error().stack));
      context.on("console", (line) => {
        // The browser itself reports every refused or failed call.
        if (
          ["error", "warning"].includes(line.type()) &&
          !line.text().startsWith("Failed to load resource")
        )
          faults.push(line.text());
      });
      context.on("request", (request) => {
        if (request.url().startsWith("http") && !request.url().startsWith(server.url))
          faults.push(request.url());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});
