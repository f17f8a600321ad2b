import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };
import { WEB_BUILD_DIR } from "./src/paths";

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // The domain is TypeScript source, so it alone goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@handtrail/domain"),
});

// Compressed once here, so that the server spends no time on it.
for (const name of await readdir(WEB_BUILD_DIR, { recursive: true })) {
  if (!/\.(js|css|ttf|wasm)$/.test(name)) continue;
  const path = join(WEB_BUILD_DIR, name);
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, gzipSync(bytes));
  await writeFile(
    `${path}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
