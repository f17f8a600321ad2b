import {
  ACTION_INPUTS,
  type ActionType,
  idField,
  kindOf,
  problemSchema,
  versionField,
} from "@handtrail/domain";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";
import manifest from "../../package.json" with { type: "json" };
import { shortType } from "../sync/actionRoute";
import { openRoute, type Route } from "./route";

const bytes = z.string().meta({ format: "binary" });

function shapeOf(schema?: z.core.$ZodType): z.ZodRawShape {
  if (schema instanceof z.ZodPipe) return shapeOf(schema.in);
  return schema instanceof z.ZodObject ? schema.shape : {};
}

/** An action's payload, with the fields that its REST call takes beside it. */
function actionBody({ method, path, actions = [] }: Route, type: ActionType): z.ZodType {
  const onRecord = path.includes(":id");
  return z.object({
    ...(method === "post" && actions.length > 1 && { type: z.literal(shortType(type)) }),
    ...(!onRecord && { id: idField.optional() }),
    ...(onRecord && kindOf(type) !== "masters" && { version: versionField }),
    ...shapeOf(ACTION_INPUTS[type]),
  });
}

function requestContent(route: Route): ZodOpenApiContentObject | undefined {
  if (route.uploadLimit)
    return { "multipart/form-data": { schema: z.object({ file: bytes, ...shapeOf(route.body) }) } };
  const [schema = route.body, ...others] =
    route.actions?.map((type) => actionBody(route, type)) ?? [];
  return (
    schema && {
      "application/json": { schema: others.length > 0 ? z.union([schema, ...others]) : schema },
    }
  );
}

function operationOf(route: Route): ZodOpenApiOperationObject {
  const { method, path, summary, access, query, reply, status = 200 } = route;
  const content = requestContent(route);
  const answer =
    typeof reply === "string"
      ? { [reply]: { schema: bytes } }
      : { "application/json": { schema: reply } };
  return {
    summary,
    description: `Access: ${access}.`,
    tags: path.split("/").slice(1, 2),
    security: access === "anyone" ? [] : [{ session: [] }],
    requestParams: {
      path: z.object(path.includes(":id") ? { id: idField } : {}),
      query: z.object(shapeOf(query)),
      header: z.object(
        method === "get" || access === "anyone" ? {} : { "Idempotency-Key": z.string().optional() },
      ),
    },
    requestBody: content && { content },
    responses: {
      ...(reply
        ? { [status]: { description: "Done", content: answer } }
        : { 204: { description: "Done" } }),
      default: {
        description: "Refused. A version conflict is 409, and adds the server's `record`.",
        content: { "application/json": { schema: problemSchema } },
      },
    },
  };
}

function describe(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes)
    (paths[route.path.replace(":id", "{id}")] ??= {})[route.method] = operationOf(route);
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Handtrail", version: manifest.version },
    servers: [{ url: "/api" }],
    components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    paths,
  });
}

/** Serves a description made from the same schemas that check the requests. */
export function openApiRoute(routes: Route[]): Route {
  let document: object | undefined;
  return openRoute({
    method: "get",
    path: "/openapi.json",
    summary: "This description",
    handle: () => (document ??= describe(routes)),
  });
}
