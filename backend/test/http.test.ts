import { expect, test } from "vitest";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";
import { ROUTES } from "../src/routes";
import { readSettings, settingsSchema } from "../src/settings";

const server = await useServer();
const { clerk } = await server.company();

test("the OpenAPI description has every call, with its body", async () => {
  const { paths } = await ok(server.stranger.get("/openapi.json"));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length - 1);
  const bodyOf = (path) => paths[path].post.requestBody.content["application/json"].schema;
  expect(bodyOf("/packages").required.sort()).toEqual(["module", "trackingNo"]);
  expect(bodyOf("/packages").properties.weightKg.anyOf[0]).toMatchObject({
    type: "number",
    maximum: 10_000,
  });
  expect(bodyOf("/packages/{id}/events").anyOf[0].required).toEqual([
    "type",
    "version",
    "recipientEmployeeId",
  ]);
});

test("a request is logged under its id, without its query or token", async () => {
  const { headers } = await clerk.get("/packages?query=Secretname");
  const line = server.logLines.find((each) => each.includes(headers.get("X-Request-Id")));
  expect(line).toContain("/api/packages");
  for (const secret of ["Secretname", clerk.token]) expect(line).not.toContain(secret);
  expect(headers.get("Content-Security-Policy")).toContain("default-src 'self'");
  expect(headers.get("Cache-Control")).toBe("no-store");
});

test("past a limit, the refusal names it", async () => {
  const refusals = await Promise.all([
    clerk.post("/packages", { note: "x".repeat(2 ** 20) }),
    clerk.post("/packages", {
      module: "internal_ops",
      trackingNo: "ABC-1234",
      note: "x".repeat(2001),
    }),
    clerk.post("/sync", { actions: Array(201).fill({ id: clerk.id }) }),
    clerk.get("/packages?limit=201"),
  ]);
  expect(refusals.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    "413 A request can be at most 1 MB.",
    "400 note: Use at most 2,000 characters.",
    "400 actions: A batch holds at most 200 actions.",
    "400 limit: A page holds at most 200 rows.",
  ]);
});

test("faulty settings are each named", () => {
  const read = () =>
    readSettings(settingsSchema, {
      ...server.env,
      SECRET_KEY: "short",
      PUBLIC_URL: "nowhere",
      SMTP_URL: undefined,
    });
  expect(read).toThrow(/PUBLIC_URL is missing or not valid.*\nSECRET_KEY must be 32.*\nSMTP_URL/);
});

test.for(["true", "proxy.example.com"])("TRUST_PROXY=%s is rejected by name", (TRUST_PROXY) => {
  expect(() => readSettings(settingsSchema, { ...server.env, TRUST_PROXY })).toThrow(
    /^TRUST_PROXY must be/,
  );
});

test.for(["1", "10.0.0.1", "loopback, 10.0.0.0/8,::1"])(
  "TRUST_PROXY=%s is accepted",
  (TRUST_PROXY) => {
    expect(readSettings(settingsSchema, { ...server.env, TRUST_PROXY })).toMatchObject({
      TRUST_PROXY,
    });
  },
);
