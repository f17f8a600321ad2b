// Checks what can be checked of the phone builds without either platform's SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkBundles } from "./bundles";
import { checkNativeProjects } from "./nativeProjects";

const tempDirectory = mkdtempSync(join(tmpdir(), "handtrail-native-"));
try {
  checkNativeProjects(join(tempDirectory, "projects"));
  checkBundles(join(tempDirectory, "bundles"));
} finally {
  rmSync(tempDirectory, { recursive: true });
}
