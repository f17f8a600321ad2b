import { randomUUID } from "node:crypto";
import { startSession } from "../../backend/src/auth/sessions";
import { createCompany } from "../../backend/src/company/companies";
import { insertSite } from "../../backend/src/company/sites";
import { insertUser } from "../../backend/src/company/users";
import { signature } from "./images";

export const unique = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}`;

/** Speaks HTTP to the API. Every call gives `{status, headers, body}`. */
export function apiClient(url, token?) {
  async function call(method, path, body?, { key } = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + (path.startsWith("/api/") ? path : `/api${path}`), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(key && { "Idempotency-Key": key }),
        ...(body !== undefined && !isForm && { "Content-Type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const { status, headers } = response;
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    token,
    call,
    get: (path) => call("GET", path),
    post: (path, body?, options?) => call("POST", path, body, options),
    patch: (path, body, options?) => call("PATCH", path, body, options),
    delete: (path) => call("DELETE", path),
    upload(path, bytes, fields = {}, { filename = "upload", ...options } = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      form.set("file", new Blob([bytes]), filename);
      return call("POST", path, form, options);
    },
  };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

async function signedIn(context, user) {
  const client = apiClient(context.settings.PUBLIC_URL, await startSession(context, user));
  const event = (parcel, type, fields = {}) =>
    client.post(`/packages/${parcel.id}/events`, { type, version: parcel.version, ...fields });
  const sign = async (parcel) =>
    (
      await ok(
        client.upload(`/packages/${parcel.id}/photos`, await signature(), { kind: "signature" }),
      )
    ).url;
  return {
    ...user,
    ...client,
    event,
    sign,
    receive: (fields = {}) =>
      ok(
        client.post("/packages", {
          module: "internal_ops",
          trackingNo: unique("PKG"),
          carrier: "ups",
          ...fields,
        }),
      ),
    assign: (parcel, employee) =>
      ok(event(parcel, "assigned", { recipientEmployeeId: employee.id })),
    deliver: async (parcel, signedBy = "A. Recipient") =>
      ok(event(parcel, "delivered", { signatureUrl: await sign(parcel), signedBy })),
    /** An action as this user's phone would queue it. */
    action: (type, recordId, payload = {}, rest = {}) => ({
      id: randomUUID(),
      type,
      recordId,
      payload,
      at: context.clock().toISOString(),
      siteId: user.siteId,
      revision: 1,
      ...rest,
    }),
    sync: (actions, rest = {}) => ok(client.post("/sync", { actions, ...rest })),
  };
}

/** A new company, with a signed-in user of each role at its first site. */
export async function foundCompany(
  context,
  {
    modules = ["internal_ops", "click_collect", "crossdock"],
    name = "Acme Ltd",
    timezone = "Europe/London",
    country = "GB",
  } = {},
) {
  const adminEmail = `${unique("admin")}@example.com`;
  const admin = await signedIn(
    context,
    await createCompany(context.db, {
      name,
      timezone,
      country,
      modules,
      adminName: "Ada Admin",
      adminEmail,
    }),
  );
  const { companyId: id, siteId } = admin;
  const hire = async (role, fields = {}) =>
    signedIn(
      context,
      await insertUser(context.db, id, {
        name: `New ${role}`,
        role,
        siteId,
        email: `${unique(role)}@example.com`,
        ...fields,
      }),
    );
  return {
    id,
    siteId,
    admin,
    clerk: await hire("clerk", { name: "Cleo Clerk" }),
    associate: await hire("associate", { name: "Asha Associate" }),
    dock: await hire("dock", { name: "Dan Dock" }),
    hire,
    addSite: (siteName, fields = {}) =>
      insertSite(context.db, id, { name: siteName, country, ...fields }),
    addEmployee: (employeeName, fields = {}) =>
      ok(
        admin.post("/employees", {
          name: employeeName,
          department: "Finance",
          desk: "2.14",
          ...fields,
        }),
      ),
    addBin: (bin, fields = {}) =>
      ok(admin.post("/locations", { zone: "A", shelf: "1", bin, ...fields })),
    setModules: (now) =>
      context.db.rows("UPDATE companies SET module_history = module_history || $2 WHERE id = $1", [
        id,
        JSON.stringify([now]),
      ]),
  };
}
