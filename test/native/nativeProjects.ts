import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { runExpo } from "./runCommand";

const readText = (...segments) => readFileSync(join(...segments), "utf8");
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

function checkAndroidProject(directory) {
  const manifest = readText(directory, "app/src/main/AndroidManifest.xml");
  const permissions = findCaptures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(permissions, ["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic/);
  // The sign-in link must reach the running activity.
  assert.match(manifest, /android:scheme="handtrail"/);
  assert.match(manifest, /android:launchMode="singleTask"/);
  // A Bluetooth scanner that connects must not restart the activity.
  assert.match(manifest, /android:configChanges="keyboard\|keyboardHidden\|[^"]*\|navigation"/);
  // useKeyboardOverlap assumes that the window does not pan.
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);

  const gradleProperties = readText(directory, "gradle.properties");
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=200$/m);
  assert.match(gradleProperties, /^edgeToEdgeEnabled=true$/m);

  const styles = readText(directory, "app/src/main/res/values/styles.xml");
  assert.match(styles, /name="AppTheme" parent="Theme\.AppCompat\.Light\.NoActionBar"/);
}

function checkIosProject(directory) {
  const plist = readText(directory, "Handtrail/Info.plist");
  assert.deepEqual(findCaptures(plist, /<key>(\w+UsageDescription|UIBackgroundModes)<\/key>/g), [
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
  assert.match(plist, /Handtrail uses the camera to scan labels/);
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>handtrail</);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Light</);

  assert.match(readText(directory, "Handtrail/AppDelegate.swift"), /isExcludedFromBackup = true/);
}

/** Generates both native projects in `directory` and checks their configuration. */
export function checkNativeProjects(directory) {
  // On a copy, since prebuild rewrites package.json.
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    cpSync(join("frontend", name), join(directory, name), { recursive: true });
  symlinkSync(resolve("node_modules"), join(directory, "node_modules"));
  runExpo(["prebuild", "--no-install"], directory);

  checkAndroidProject(join(directory, "android"));
  checkIosProject(join(directory, "ios"));
  console.log("The generated Android and iOS projects have the expected configuration.");
}
