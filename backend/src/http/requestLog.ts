import { randomUUID } from "node:crypto";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { Logger } from "pino";
import { type HttpLogger, pinoHttp } from "pino-http";
import { withoutPersonalData } from "../log";

/** One line for each request. It has no query, header or body, since those hold names and codes. */
export function requestLog(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    genReqId(_, response) {
      const id = randomUUID();
      response.setHeader("X-Request-Id", id);
      return id;
    },
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({
        id,
        method,
        path: url?.split("?", 1)[0],
      }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      err: withoutPersonalData,
    },
  });
}
