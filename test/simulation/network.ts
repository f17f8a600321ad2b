const lost = () => new TypeError("Network request failed");

const answerOf = ({ status, text }) => ({
  status,
  ok: status < 300,
  json: async () => JSON.parse(text),
});

function sumEventCounts({ text }) {
  const matches = [...text.matchAll(/"eventCount":(\d+)/g)];
  return matches.reduce((sum, [, eventCount]) => sum + Number(eventCount), 0);
}

/**
 * What lies between the phones and the server. Requests and replies wait here until the run moves
 * one of them on, so that they overtake each other, and the same seed gives the same order.
 */
export function faultyNetwork({ dice, clock, mishap, trace }, server) {
  const travelling = [];

  async function reachServer(request) {
    clock.advance(1);
    if (request.method === "POST" && mishap("server restarts", 0.004)) {
      server.die(dice.pick(["before the commit", "after the commit"]));
      await server.send(request);
      return server.restart();
    }
    // What a phone meets after a restore of the database.
    if (request.path.includes("cursor=") && mishap("cursors made void", 0.02))
      return server.send({ ...request, path: `${request.path}0` });
    if (request.method !== "POST" || !mishap("repeats", 0.04)) return server.send(request);
    if (dice.chance(0.5)) {
      clock.later(dice.below(60_000), () => travelling.push({ request }));
      return server.send(request);
    }
    const both = await Promise.all([server.send(request), server.send(request)]);
    // The request that loses the race may return an older record. The choice must not depend on it.
    return both.sort((a, b) => a.status - b.status || sumEventCounts(b) - sumEventCounts(a))[0];
  }

  async function forward({ request, caller }) {
    if (mishap("dropped requests", 0.02)) return caller?.reject(lost());
    const reply = await reachServer(request);
    trace(request.path.split("?")[0], reply?.status);
    if (!reply) caller?.reject(lost());
    else if (caller) travelling.push({ reply, caller });
  }

  function back({ reply, caller }) {
    if (mishap("dropped replies", 0.03)) caller.reject(lost());
    else if (mishap("Wi-Fi login pages", 0.005))
      caller.resolve(answerOf({ status: dice.pick([200, 401]), text: "<h1>Guest Wi-Fi</h1>" }));
    else caller.resolve(answerOf(reply));
  }

  return {
    isIdle: () => travelling.length === 0,
    fetch(url, init) {
      const { pathname, search } = new URL(url);
      return new Promise((resolve, reject) =>
        travelling.push({
          request: { ...init, path: pathname + search },
          caller: { resolve, reject },
        }),
      );
    },
    async moveOne() {
      const [next] = travelling.splice(dice.below(travelling.length), 1);
      await (next.reply ? back(next) : forward(next));
    },
  };
}
