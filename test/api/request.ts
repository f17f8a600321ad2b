/** The URL path and query string of a request to a route such as "GET /packages/:id". */
export function buildPath(route, { id, query }) {
  const path = route.split(" ")[1].replace(":id", () => id);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

/** Sends `{id, query, body, file}`. With a file, `body` holds the other multipart fields. */
export function sendRequest(client, route, request) {
  const method = route.split(" ")[0];
  const path = buildPath(route, request);
  return request.file
    ? client.upload(path, request.file, request.body)
    : client.call(method, path, request.body);
}

/** The `/sync` action that does the same as a REST request. */
export function toSyncAction(user, actionType, { id, body = {} }) {
  const { type, version, ...payload } = body;
  return user.action(actionType, id ?? crypto.randomUUID(), payload, { version });
}
