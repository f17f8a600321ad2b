import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";

// The web scanner's decoder would come from a CDN. We serve the very build that its library uses.
const fromDetector = createRequire(import.meta.resolve("barcode-detector"));
mkdirSync("public", { recursive: true });
copyFileSync(
  fromDetector.resolve("zxing-wasm/reader/zxing_reader.wasm"),
  "public/zxing_reader.wasm",
);
