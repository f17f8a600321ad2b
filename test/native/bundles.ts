import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LOGINS } from "../../dev/demo/cast";
import { runCommand, runExpo } from "./runCommand";

const DEV_ONLY_PATH = /(^|\/)(dev|test|bench)\//;

function listFiles(directory, extension) {
  const names = readdirSync(directory).filter((name) => name.endsWith(extension));
  assert(names.length > 0, `${directory} has no ${extension} file`);
  return names.map((name) => join(directory, name));
}

/** The paths of this project's own modules, from the source maps in `directory`. */
function listProjectSources(directory) {
  return listFiles(directory, ".map")
    .flatMap((path) => JSON.parse(readFileSync(path, "utf8")).sources)
    .filter((source) => !source.includes("node_modules/"))
    .map((source) => source.replace(process.cwd(), ""));
}

function checkBundle(name, directory, extension) {
  const sources = listProjectSources(directory);
  assert(
    sources.some((source) => source.includes("domain/src/")),
    `${name}: the source maps list no module of domain/src`,
  );
  const devSources = sources.filter((source) => DEV_ONLY_PATH.test(source));
  assert.deepEqual(devSources, [], `${name}: the bundle includes ${devSources.join(", ")}`);

  // Source maps miss a login that was copied rather than imported.
  const code = Buffer.concat(listFiles(directory, extension).map((path) => readFileSync(path)));
  for (const { email } of Object.values(LOGINS))
    assert(!code.includes(email), `${name}: the bundle contains the test login ${email}`);
  console.log(`${name}: ${sources.length} project modules, with no stand-in or test login.`);
}

/** Builds every production bundle, and fails if one holds development or test code. */
export function checkBundles(outputDirectory) {
  runExpo(["export", "--source-maps", "--output-dir", outputDirectory], "frontend");
  const scriptDirectory = join(outputDirectory, "_expo/static/js");
  checkBundle("ios", join(scriptDirectory, "ios"), ".hbc");
  checkBundle("android", join(scriptDirectory, "android"), ".hbc");
  checkBundle("web", join(scriptDirectory, "web"), ".js");

  runCommand("npm", ["run", "build"]);
  checkBundle("server", "backend/dist", ".js");
}
