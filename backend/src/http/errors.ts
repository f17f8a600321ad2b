import { LIMITS, type Problem, Refusal } from "@handtrail/domain";
import type { ErrorRequestHandler } from "express";
import { isOutage } from "../db/faults";
import { tooLarge } from "./upload";

export const SERVER_FAULT: Problem = {
  status: 500,
  code: "server_fault",
  message: "Something went wrong on the server. Try again.",
};
const OUTAGE: Problem = {
  status: 503,
  code: "unavailable",
  message: "The server is busy or restarting. Try again in a moment.",
};

export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  // Express and its body parsers mark a client's faults with a status.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return tooLarge("A request", LIMITS.jsonBytes).problem;
  if (status >= 400 && status < 500) {
    const message =
      error instanceof SyntaxError
        ? "The body is not valid JSON."
        : "The request could not be read.";
    return { status, code: "unreadable", message };
  }
  return isOutage(error) ? OUTAGE : SERVER_FAULT;
}

export const answerErrors: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const problem = problemOf(error);
  if (problem.status >= 500) request.log.error({ err: error }, "request failed");
  // A download that stops halfway must not look whole.
  if (response.headersSent) response.destroy();
  else response.status(problem.status).type("json").json(problem);
};
