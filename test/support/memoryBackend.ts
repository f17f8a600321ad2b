import { Refusal } from "@handtrail/domain";
import { type Connect, Unreachable } from "../../frontend/src/api/backend";
import { memoryCompany } from "./memoryCompany";

const copyOf = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * A stand-in for the server, with one company in memory. Hand its `connect` to a `Session`, then
 * `session.adopt(backend.url, backend.clerk.token)`.
 */
export function memoryBackend(options?) {
  const { serve, bytesAt, ...company } = memoryCompany(options);
  const answers = new Map([["GET /health", () => ({ status: "ok" })]]);
  const calls = [];
  let failure;
  let delay = 0;

  function failureOf(name) {
    if (!failure || (failure.only && failure.only !== name) || failure.times-- <= 0) return;
    return failure;
  }

  const connect: Connect = (server, token, watch) => {
    async function exchange(name, work) {
      calls.push(name);
      const failing = failureOf(name);
      try {
        if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
        if (failing && !failing.afterWork) throw failing.error;
        const reply = await work();
        if (failing) throw failing.error;
        watch?.();
        return reply;
      } catch (error) {
        watch?.(error);
        throw error;
      }
    }
    const served =
      (name) =>
      (...args) =>
        exchange(name, async () => copyOf(await serve(token)[name](...args)));

    return {
      me: served("me"),
      sync: (request) => served("sync")(copyOf(request)),
      changes: served("changes"),
      upload: served("upload"),
      parcel: served("parcel"),
      searchParcels: served("searchParcels"),
      call(endpoint) {
        const name = `${endpoint.method ?? "GET"} ${endpoint.path}`;
        return exchange(name, async () => {
          const answer = answers.get(name) ?? serve(token)[name];
          if (!answer) throw new Refusal(404, "no_such_call", "The API has no such call.");
          return endpoint.reply.parse(copyOf(await answer(endpoint)));
        });
      },
      download: (url) =>
        exchange("download", () => answers.get(`GET ${url}`)?.() ?? (serve(token) && bytesAt(url))),
      imageSource: (url) => ({ uri: server + url, headers: { Authorization: `Bearer ${token}` } }),
    };
  };

  return {
    ...company,
    url: "https://handtrail.example",
    connect,
    /** The name of every call so far, failed or not. */
    calls,
    /** Answers a call that the stand-in does not know, such as "POST /auth/token". */
    answer: (name, reply) => void answers.set(name, reply),
    /** Fails calls, or `only` those of one name. With `afterWork`, it is the reply that is lost. */
    fail({ error = new Unreachable(), times = Infinity, only = "", afterWork = false } = {}) {
      failure = { error, times, only, afterWork };
    },
    delay: (milliseconds) => void (delay = milliseconds),
    heal: () => void ([failure, delay] = [undefined, 0]),
  };
}
