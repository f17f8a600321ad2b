import { once } from "node:events";
import { createServer } from "node:http";
import { text as readAll } from "node:stream/consumers";

/**
 * An HTTP SMS gateway that keeps what it accepts. Set `answerWith` to a status to turn texts away,
 * and `hold` to a promise to keep callers waiting for it.
 */
export async function startGateway() {
  const http = createServer(async (request, response) => {
    const { method, headers, url } = request;
    const body = await readAll(request);
    const fields = {
      ...Object.fromEntries(new URL(url, gateway.url).searchParams),
      ...(headers["content-type"]?.includes("json")
        ? JSON.parse(body)
        : Object.fromEntries(new URLSearchParams(body))),
    };
    const status = gateway.answerWith;
    gateway.calls.push({ method, headers, fields, status });
    await gateway.hold;
    // Real gateways quote the request in their answers, and none of that may be stored or logged.
    response.writeHead(status, { Location: gateway.url }).end(JSON.stringify(fields));
  });
  await once(http.listen(0, "127.0.0.1"), "listening");

  const gateway = {
    url: `http://127.0.0.1:${http.address().port}/send`,
    answerWith: 202,
    hold: undefined,
    calls: [],
    /** The accepted texts to a number, oldest first. */
    to: (phone) =>
      gateway.calls
        .filter(({ fields, status }) => fields.to === phone && status < 300)
        .map(({ fields }) => fields.text),
    closeConnections: () => http.closeAllConnections(),
    stop: () => new Promise((resolve) => http.close(resolve).closeAllConnections()),
  };
  return gateway;
}
