import { defineConfig } from "vitest/config";

// Separate from `npm test`, because these tests require pg_dump and pg_restore.
export default defineConfig({
  test: { include: ["test/restore/*.test.ts"], testTimeout: 180_000, hookTimeout: 180_000 },
});
