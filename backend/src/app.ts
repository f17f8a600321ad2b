import type { RequestListener } from "node:http";
import cors from "cors";
import express from "express";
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
): RequestListener {
  const { PUBLIC_URL, TRUST_PROXY } = context.settings;
  const returnAddresses = [
    "handtrail://auth/callback",
    `${PUBLIC_URL}/auth/callback`,
    ...callbacks,
  ];

  const app = express();
  app.set("etag", false);
  app.disable("x-powered-by");
  // Express reads a number as a count of hops, and text as addresses.
  if (TRUST_PROXY)
    app.set("trust proxy", /^\d+$/.test(TRUST_PROXY) ? Number(TRUST_PROXY) : TRUST_PROXY);
  if (origins) app.use(cors({ origin: origins, maxAge: 600 }));
  app.use("/api/auth", signInPages(context, returnAddresses));
  app.use("/api", apiRouter(context, ROUTES));
  app.use(pickupPage(context));
  if (webRoot) app.use(webApp(webRoot));
  app.use(answerErrors);

  // Both run standalone: they cost far more once Express has extended the request and response.
  const logRequest = requestLog(context.log);
  const setSecurityHeaders = securityHeaders(PUBLIC_URL, returnAddresses);
  return (request, response) => {
    logRequest(request, response);
    setSecurityHeaders(request, response, () => app(request, response));
  };
}
