import { runCommand } from "../../backend/src/command";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { chromiumPath } from "./chromium";

// One plain message now, in place of a stack from every suite later.
runCommand(async () => {
  const probe = `handtrail_test_probe_${process.pid}`;
  await ensureDatabase(probe);
  await dropDatabase(probe);
  chromiumPath();
});
