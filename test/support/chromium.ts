import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { environment, SetupError } from "../../backend/src/settings";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const USUAL_PLACES = [
  "/usr/bin/chromium",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function chromiumPath() {
  const { CHROMIUM_PATH, PATH = "" } = environment();
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...USUAL_PLACES]).find(existsSync);
  if (!path)
    throw new SetupError(
      "Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.",
    );
  return path;
}
