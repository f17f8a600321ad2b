import { existsSync } from "node:fs";
import { join } from "node:path";
import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import { SetupError } from "../settings";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, and its one page for every address that the app routes itself. */
export function webApp(root: string): Router {
  if (!existsSync(join(root, "index.html")))
    throw new SetupError("The web app is not built. Run: npm run build");
  const files = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          "Cache-Control",
          HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    },
  });
  return Router()
    .use(files)
    .get(/^[^.]*$/, (_, response) =>
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root }),
    );
}
