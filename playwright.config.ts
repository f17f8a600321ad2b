import { defineConfig } from "@playwright/test";
import { chromiumPath } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
