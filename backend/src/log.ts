import { type DestinationStream, type Logger, pino } from "pino";

/** A database or mail error quotes row values and addresses, so only its kind and stack are kept. */
export function withoutPersonalData(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(/[^\s<(/]+@[^\s>/]+/g, "[address]"),
  };
}

/** The default destination batches its writes to stdout, and flushes when the process exits. */
export function createLog(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
