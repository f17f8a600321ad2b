import cors from "cors";
import express, { type Express } from "express";
import { signInPages } from "./auth/pageRoutes";
import type { Context } from "./context";
import { answerErrors } from "./http/errors";
import { securityHeaders } from "./http/headers";
import { requestLog } from "./http/requestLog";
import { apiRouter } from "./http/router";
import { webApp } from "./http/webApp";
import { pickupPage } from "./orders/pickupPage";
import { ROUTES } from "./routes";

/** Where the app is, apart from phones. */
export interface Frontends {
  /** The web build to serve. */
  webRoot?: string;
  /** Other origins that serve it, such as a bundler's. */
  origins?: string[];
  /** Other addresses that a sign-in may return to. */
  callbacks?: string[];
}

export function buildApp(
  context: Context,
  { webRoot, origins, callbacks = [] }: Frontends,
): Express {
  const { PUBLIC_URL, TRUST_PROXY } = context.settings;
  const returnAddresses = [
    "handtrail://auth/callback",
    `${PUBLIC_URL}/auth/callback`,
    ...callbacks,
  ];

  const app = express();
  app.set("etag", false);
  // Express reads a number as a count of hops, and text as addresses.
  if (TRUST_PROXY)
    app.set("trust proxy", /^\d+$/.test(TRUST_PROXY) ? Number(TRUST_PROXY) : TRUST_PROXY);
  app.use(requestLog(context.log), securityHeaders(PUBLIC_URL, returnAddresses));
  if (origins) app.use(cors({ origin: origins, maxAge: 600 }));
  app.use("/api/auth", signInPages(context, returnAddresses));
  app.use("/api", apiRouter(context, ROUTES));
  app.use(pickupPage(context));
  if (webRoot) app.use(webApp(webRoot));
  app.use(answerErrors);
  return app;
}
