import { type Access, type ActionType, parseInput } from "@handtrail/domain";
import type { Response } from "express";
import type { z } from "zod";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";

interface Description<Body, Query> {
  method: "get" | "post" | "patch" | "delete";
  /** Under /api. It may hold one parameter, `:id`. */
  path: string;
  summary: string;
  /** Of a success. 200 if left out. */
  status?: number;
  /** JSON, or the fields beside the file of an upload. */
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** The answer's schema, or the media type of a file. */
  reply?: z.ZodType | string;
  /** The actions whose payloads the body may hold. */
  actions?: ActionType[];
  /** Takes multipart with one `file`, of at most this many bytes. */
  uploadLimit?: number;
}

interface OpenCall<Body, Query> {
  context: Context;
  body: Body;
  query: Query;
  /** For sending a file. Anything that a handler returns goes as JSON. */
  response: Response;
}

interface Call<Body = unknown, Query = unknown> extends OpenCall<Body, Query> {
  caller: Caller;
  /** The id in the path. */
  id: string;
  /** The Idempotency-Key as an id, or a new id. */
  actionId: string;
  file: Buffer;
}

interface ClosedRoute<Body, Query> extends Description<Body, Query> {
  access: Access;
  handle(call: Call<Body, Query>): unknown;
}

interface OpenRoute<Body, Query> extends Description<Body, Query> {
  access: "anyone";
  handle(call: OpenCall<Body, Query>): unknown;
}

export type Route = ClosedRoute<unknown, unknown> | OpenRoute<unknown, unknown>;

/** A call that needs a token. */
export function route<Body, Query>(definition: ClosedRoute<Body, Query>): Route {
  return definition;
}

/** A call that needs none. */
export function openRoute<Body, Query>(definition: Omit<OpenRoute<Body, Query>, "access">): Route {
  return { ...definition, access: "anyone" };
}

export function readInputs(
  { body, query }: Route,
  request: { body?: unknown; query: unknown },
): { body: unknown; query: unknown } {
  // A filter left empty, as in `?status=`, is no filter.
  const filters =
    query &&
    Object.fromEntries(Object.entries(request.query ?? {}).filter(([, value]) => value !== ""));
  return {
    body: body && parseInput(body, request.body ?? {}),
    query: query && parseInput(query, filters),
  };
}
