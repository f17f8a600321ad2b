import { needsUnicode, SECOND } from "@handtrail/domain";
import { faultCode } from "../db/faults";
import type { Settings } from "../settings";
import { ErrorReply, NotSent } from "./notSent";

const CONNECTION_CLOSED_CODES = ["UND_ERR_SOCKET", "ECONNRESET"];

export interface Texter {
  /** Resolves once the gateway has accepted the text, or throws `NotSent`. */
  send(to: string, text: string): Promise<void>;
}

function fieldsFor(settings: Settings, to: string, text: string): Record<string, string> {
  return Object.fromEntries([
    ...new URLSearchParams(settings.SMS_EXTRA_FIELDS),
    ...new URLSearchParams(needsUnicode(text) ? settings.SMS_UNICODE_FIELDS : ""),
    [settings.SMS_TO_FIELD, to],
    [settings.SMS_FROM_FIELD, settings.SMS_FROM],
    [settings.SMS_TEXT_FIELD, text],
  ]);
}

function requestFor(address: string, settings: Settings, fields: Record<string, string>): Request {
  const url = new URL(address);
  const headers = new Headers(settings.SMS_AUTH_HEADER);
  switch (settings.SMS_ENCODING) {
    case "json":
      headers.set("Content-Type", "application/json");
      return new Request(url, { method: "POST", headers, body: JSON.stringify(fields) });
    case "form":
      return new Request(url, { method: "POST", headers, body: new URLSearchParams(fields) });
    case "query":
      for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
      return new Request(url, { headers });
  }
}

function throwFetchError(error: Error): never {
  if (error.name === "TimeoutError")
    throw new NotSent("The SMS gateway did not answer in time.", true, "ETIMEDOUT", true);
  const code = faultCode(error.cause);
  if (CONNECTION_CLOSED_CODES.includes(code))
    throw new NotSent("The SMS gateway did not confirm the message.", true, code, true);
  throw new NotSent("The SMS gateway could not be reached.", true, code);
}

/** Sends through whatever HTTP gateway the operator names. Null if they name none. */
export function gatewayTexter(settings: Settings): Texter | null {
  const { SMS_URL, SMS_TIMEOUT_SECONDS } = settings;
  if (!SMS_URL) return null;
  return {
    async send(to, text) {
      const request = requestFor(SMS_URL, settings, fieldsFor(settings, to, text));
      const { ok, status, body } = await fetch(request, {
        // A redirect would hand the codes to another host, or end at a login page that says 200.
        redirect: "manual",
        signal: AbortSignal.timeout(SMS_TIMEOUT_SECONDS * SECOND),
      }).catch(throwFetchError);
      await body?.cancel().catch(() => undefined);
      if (ok) return;
      const passing = status >= 500 || status === 408 || status === 429;
      const what = passing ? "is busy or down" : "refused the message";
      throw new ErrorReply(`The SMS gateway ${what}.`, `HTTP ${status}`, passing);
    },
  };
}
