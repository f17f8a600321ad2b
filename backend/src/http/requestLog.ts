import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { withoutPersonalData } from "../log";

/** One line for each request. It has no query, header or body, since those hold names and codes. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_, response) {
      const id = randomUUID();
      response.setHeader("X-Request-Id", id);
      return id;
    },
    serializers: {
      req: ({ id, method, originalUrl }: Request) => ({
        id,
        method,
        path: originalUrl.split("?", 1)[0],
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: withoutPersonalData,
    },
  });
}
