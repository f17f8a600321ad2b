import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { found, idField, LIMITS, Refusal, refuseField, requireAccess } from "@handtrail/domain";
import express, { type Request, type RequestHandler, type Response, Router } from "express";
import { v5 as idFromName } from "uuid";
import { authenticate } from "../auth/sessions";
import type { Context } from "../context";
import { readInputs, type Route } from "./route";
import { uploadReader } from "./upload";

const NO_FILE = Buffer.alloc(0);

/** Action ids are UUIDs, but a caller may use any text as its key. */
function actionIdOf(request: Request, companyId: string): string {
  const key = request.get("Idempotency-Key");
  if (!key) return randomUUID();
  return idField.safeParse(key).data ?? idFromName(key, companyId);
}

function handlerFor(context: Context, route: Route): RequestHandler {
  const readBody = route.uploadLimit
    ? uploadReader(route.uploadLimit)
    : promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }));

  async function run(request: Request, response: Response): Promise<unknown> {
    if (route.access === "anyone") {
      await readBody(request, response);
      return route.handle({ context, response, ...readInputs(route, request) });
    }
    // A stranger's body is never read.
    const caller = await authenticate(context, request.get("Authorization"));
    requireAccess(caller, route.access);
    const id = request.params.id ? found(idField.safeParse(request.params.id).data, "record") : "";
    await readBody(request, response);
    const file =
      request.file?.buffer ??
      (route.uploadLimit ? refuseField("file", 'Attach a file in the field "file".') : NO_FILE);
    const actionId = actionIdOf(request, caller.company.id);
    return route.handle({
      context,
      response,
      caller,
      id,
      actionId,
      file,
      ...readInputs(route, request),
    });
  }

  return async (request, response) => {
    response.status(route.status ?? 200).set("Cache-Control", "no-store");
    const answer = await run(request, response);
    if (response.headersSent) return;
    if (answer === undefined) response.status(204).end();
    else response.json(answer);
  };
}

export function apiRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  // A fixed path, such as /orders/verify, comes before /orders/:id.
  const fixedFirst = routes.toSorted(
    (a, b) => Number(a.path.includes(":")) - Number(b.path.includes(":")),
  );
  for (const route of fixedFirst) router[route.method](route.path, handlerFor(context, route));
  return router.use(() => {
    throw new Refusal(404, "no_such_call", "The API has no such call.");
  });
}
