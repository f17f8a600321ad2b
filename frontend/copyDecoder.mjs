import { cpSync } from "node:fs";
import { createRequire } from "node:module";

// The web scanner's decoder would come from a CDN. We serve the very build that its library uses.
const fromDetector = createRequire(import.meta.resolve("barcode-detector"));
cpSync(
  fromDetector.resolve("zxing-wasm/reader/zxing_reader.wasm"),
  new URL("public/zxing_reader.wasm", import.meta.url),
);
