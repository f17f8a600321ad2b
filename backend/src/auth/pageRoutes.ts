import { Refusal } from "@handtrail/domain";
import express, { type ErrorRequestHandler, type Response, Router } from "express";
import { z } from "zod";
import type { Context } from "../context";
import { problemOf } from "../http/errors";
import { Allowance } from "../http/rateLimit";
import { codePage, faultPage, loginPage } from "./pages";
import { grantFor, requestCode } from "./signIn";

// Far above a hospital's change of shift. It only bounds what one address can make us store.
const fromOneAddress = new Allowance("sign-ins from this network", 10_000, 15);

const typedSchema = z.object({
  login: z.string().max(300).catch(""),
  code: z.string().max(20).catch(""),
});

/** For `.catch`: shows the form again, with the refusal beside its field. */
function showAgain(response: Response, page: (fault: string) => string): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof Refusal)) throw error;
    response.status(error.problem.status).send(page(error.message));
  };
}

const showFault: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { status, message } = problemOf(error);
  if (status >= 500) request.log.error({ err: error }, "sign-in failed");
  response.status(status).send(faultPage(message));
};

/** The hosted sign-in page: two plain forms, then a redirect to one of the app's exact addresses. */
export function signInPages(context: Context, returnAddresses: string[]): Router {
  const appSchema = z.object({
    redirect_uri: z.enum(returnAddresses),
    state: z.string().regex(/^[ -~]{1,256}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
  });
  function appRequest(fields: unknown, response: Response): z.infer<typeof appSchema> {
    response.set("Cache-Control", "no-store");
    const { data } = appSchema.safeParse(fields);
    if (!data)
      throw new Refusal(
        400,
        "bad_sign_in_link",
        "This sign-in link is not valid. Open Handtrail and tap Sign in.",
      );
    return data;
  }
  const readForm = Router().use(express.urlencoded({ limit: "8kb" }), async (request, _, next) => {
    await fromOneAddress.spend(context.db, request.ip?.slice(0, 64) ?? "");
    next();
  });

  return Router()
    .get("/signin", (request, response) => {
      response.send(loginPage(appRequest(request.query, response)));
    })
    .post("/signin", readForm, async (request, response) => {
      const app = appRequest(request.body, response);
      const { login } = typedSchema.parse(request.body);
      await requestCode(context, login)
        .then(() => response.send(codePage(app, login)))
        .catch(showAgain(response, (fault) => loginPage(app, login, fault)));
    })
    .post("/verify", readForm, async (request, response) => {
      const app = appRequest(request.body, response);
      const { login, code } = typedSchema.parse(request.body);
      await grantFor(context, login, code, app)
        .then((grant) =>
          response.redirect(
            303,
            `${app.redirect_uri}?${new URLSearchParams({ code: grant, state: app.state })}`,
          ),
        )
        .catch(showAgain(response, (fault) => codePage(app, login, fault)));
    })
    .use(showFault);
}
