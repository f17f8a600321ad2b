import { ok, unique } from "./staff";

export const ADDRESS = "Northgate Depot\n4 Quay Road\nHull HU1 2AB";

export const cartonNumbers = (count) =>
  Array.from({ length: count }, () => unique("CTN").toUpperCase()).sort();

export const setGs1Prefix = (server, company, prefix) =>
  server.context.db.rows("UPDATE companies SET gs1_prefix = $2 WHERE id = $1", [
    company.id,
    prefix,
  ]);

/** A signed-in user's dock work, through the API. */
export function dockHand(user) {
  const act = ({ id }, verb, body?, options?) => user.post(`/masters/${id}/${verb}`, body, options);
  const read = ({ id }) => ok(user.get(`/masters/${id}`));

  async function load(numbers, fields = {}) {
    const master = await ok(user.post("/masters", fields));
    const scans = numbers.map((trackingNo) =>
      user.action("master.child_added", master.id, { trackingNo }),
    );
    while (scans.length > 0) await user.sync(scans.splice(0, 200));
    return read(master);
  }
  const loadAndClose = async (numbers, fields?) => ok(act(await load(numbers, fields), "close"));
  const label = (master, leg = {}, options?) =>
    act(master, "label", { nextCarrier: "dhl", destination: ADDRESS, ...leg }, options);

  return {
    ...user,
    act,
    read,
    load,
    loadAndClose,
    label,
    add: (master, trackingNo, fields = {}) => act(master, "children", { trackingNo, ...fields }),
    unload: (master, trackingNo, fields = {}) => act(master, "unload", { trackingNo, ...fields }),
    receive: (fields = {}) => user.receive({ module: "crossdock", ...fields }),
    async ship(numbers, { reference, ...leg } = {}) {
      return read(await ok(label(await loadAndClose(numbers, { reference }), leg)));
    },
    carton: ({ id }) => ok(user.get(`/packages/${id}`)),
    history: async ({ id }) =>
      (await ok(user.get(`/packages/${id}`))).events.map(({ type }) => type),
  };
}

/** Another site of a company, and a dock worker there. */
export async function dockAt(company, siteName, fields?) {
  const site = await company.addSite(siteName, fields);
  return dockHand(await company.hire("dock", { siteId: site.id }));
}
