import {
  changesSchema,
  MINUTE,
  pageOf,
  parcelDetailSchema,
  parcelSchema,
  problemSchema,
  profileSchema,
  Refusal,
  SECOND,
  syncReplySchema,
  uploadReplySchema,
} from "@handtrail/domain";
import { type Backend, type Connect, type Endpoint, Unreachable } from "./backend";

const DEFAULT_TIMEOUT = 20 * SECOND;
const FILE_TIMEOUT = 2 * MINUTE;

type Answer = Pick<Response, "ok" | "status" | "headers" | "json" | "arrayBuffer">;

/** The part of `fetch` that we use, which Expo's, a browser's and Node's all have. */
type Fetch = (
  url: string,
  init: {
    method?: string;
    headers: Record<string, string>;
    body?: string | FormData;
    signal: AbortSignal;
  },
) => Promise<Answer>;

export function queryString(query: Endpoint<unknown>["query"] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null || value === "" ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

async function refusalIn(answer: Answer): Promise<Refusal> {
  const problem = problemSchema.safeParse(await answer.json().catch(() => null)).data;
  if (problem) return Refusal.of(problem);
  // A proxy's size limit is as final as ours. Any other stranger's answer, even a 401, is not.
  if (answer.status === 413)
    return new Refusal(413, "too_large", "This is too large for the server to take.");
  throw new Unreachable();
}

/**
 * Aborts `request` and rejects after `timeout` milliseconds. The abort alone is not enough: on iOS,
 * expo/fetch never settles a body read once the connection has failed or been aborted.
 */
function withTimeout<T>(timeout: number, request: (signal: AbortSignal) => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Unreachable());
    }, timeout);
    request(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** On Android, expo/fetch resolves with a partial body if the connection drops during the read. */
async function readBytes(response: Answer): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { headers } = response;
  const isTruncated =
    !headers.has("Content-Encoding") && bytes.length < Number(headers.get("Content-Length"));
  if (isTruncated) throw new Unreachable();
  return bytes;
}

export function overHttp(fetch: Fetch): Connect {
  return (server, token, watch) => {
    const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

    async function exchange<T>(
      url: string,
      request: Partial<Endpoint<T>>,
      read: (answer: Answer) => Promise<T>,
    ): Promise<T> {
      const { method, body, idempotencyKey, timeout = DEFAULT_TIMEOUT } = request;
      const isForm = body instanceof FormData;
      const headers = { ...authorization };
      if (idempotencyKey) headers["Idempotency-Key"] = idempotencyKey;
      if (method && !isForm) headers["Content-Type"] = "application/json";
      try {
        const result = await withTimeout(timeout, async (signal) => {
          const response = await fetch(server + url, {
            method,
            headers,
            body: isForm ? body : method && JSON.stringify(body ?? {}),
            signal,
          });
          if (!response.ok) throw await refusalIn(response);
          return read(response);
        });
        watch?.();
        return result;
      } catch (cause) {
        const error = cause instanceof Refusal ? cause : new Unreachable();
        watch?.(error);
        throw error;
      }
    }

    const call: Backend["call"] = (endpoint) =>
      exchange(`/api${endpoint.path}${queryString(endpoint.query)}`, endpoint, async (answer) =>
        endpoint.reply.parse(answer.status === 204 ? undefined : await answer.json()),
      );

    return {
      call,
      me: () => call({ path: "/me", reply: profileSchema }),
      sync: (body) => call({ method: "POST", path: "/sync", body, reply: syncReplySchema }),
      changes: (cursor) =>
        call({ path: "/changes", query: { cursor }, reply: changesSchema, timeout: MINUTE }),
      parcel: (id) =>
        call({ path: `/packages/${encodeURIComponent(id)}`, reply: parcelDetailSchema }),
      searchParcels: (query) => call({ path: "/packages", query, reply: pageOf(parcelSchema) }),
      upload(packageId, idempotencyKey, file, fields) {
        const body = new FormData();
        for (const [name, value] of Object.entries(fields))
          if (value !== undefined) body.append(name, String(value));
        body.append("file", file);
        return call({
          method: "POST",
          path: `/packages/${packageId}/photos`,
          body,
          idempotencyKey,
          reply: uploadReplySchema,
          timeout: FILE_TIMEOUT,
        });
      },
      download: (url) => exchange(url, { timeout: FILE_TIMEOUT }, readBytes),
      imageSource: (url) => ({ uri: server + url, headers: authorization }),
    };
  };
}
