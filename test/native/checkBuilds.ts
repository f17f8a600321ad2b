// Checks what can be checked of the phone builds without either platform's SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const scratch = mkdtempSync(join(tmpdir(), "handtrail-native-"));
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const expo = (cwd, ...args) =>
  execFileSync(resolve("node_modules/.bin/expo"), args, {
    cwd,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
const read = (path) => readFileSync(join(scratch, path), "latin1");
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

try {
  expo(
    "frontend",
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--output-dir",
    join(scratch, "bundles"),
  );
  for (const [platform, { bundle }] of Object.entries(
    JSON.parse(read("bundles/metadata.json")).fileMetadata,
  )) {
    assert.match(bundle, /\.hbc$/, `${platform} is not Hermes bytecode`);
    for (const devOnly of ["clerk@example.com", "Larkfield", "memoryBackend"]) {
      assert(!read(join("bundles", bundle)).includes(devOnly), `${platform} holds ${devOnly}`);
    }
    console.log(`${platform}: the Hermes bundle builds, and holds no stand-in or test login.`);
  }

  // On a copy, since prebuild rewrites package.json.
  for (const name of ["app.json", "package.json", "assets"])
    cpSync(join("frontend", name), join(scratch, name), { recursive: true });
  symlinkSync(resolve("node_modules"), join(scratch, "node_modules"));
  expo(scratch, "prebuild", "--no-install");

  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const granted = matches(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(granted, ["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  assert.match(manifest, /android:scheme="handtrail"/);
  assert.match(manifest, /android:allowBackup="false"/);

  const plist = read("ios/Handtrail/Info.plist");
  assert.deepEqual(matches(plist, /<key>(\w+UsageDescription|UIBackgroundModes)<\/key>/g), [
    "NSCameraUsageDescription",
  ]);
  assert.match(plist, /Handtrail uses the camera to scan labels/);
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>handtrail</);
  console.log(
    "The manifest and the plist have the scheme and the camera text, and no needless permission.",
  );
} finally {
  rmSync(scratch, { recursive: true });
}
