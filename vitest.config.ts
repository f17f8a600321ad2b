import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Screens' tests (.tsx) run under jest-expo.
    include: ["{domain,backend,frontend}/test/**/*.test.ts", "test/**/*.test.ts"],
    // That folder needs PostgreSQL's own tools, and has its own configuration.
    exclude: ["test/restore/**"],
    reporters: ["dot"],
    // Each worker holds a pool of database connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
