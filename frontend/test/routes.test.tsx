// Renders every phone route. The list comes from the file system, so it includes new routes.
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { dirname } from "node:path";
import { screen } from "expo-router/testing-library";
import { memoryBackend } from "../../test/support/memoryBackend";
import { launch } from "./support/app";

const STAFF_DIRECTORY = dirname(require.resolve("../app/(staff)/_layout"));
const ROUTES = readdirSync(STAFF_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/^console|_layout|^\(tabs\)\/index/.test(file))
  .map((file) => `/${file.replace(/^\(tabs\)\/|(\/index)?\.tsx$/g, "")}`);

const SHARED_ROUTES = /^\/(search|settings|sync|packages\/(receive|run|scan|shelf))/;
const PARCEL = { module: "internal_ops", trackingNo: "ABC-1234" };
const ROLES = {
  clerk: {
    routes: /^\/(internal-ops|mailroom|packages)/,
    module: "internal_ops",
    seed: { type: "package.created", payload: PARCEL },
  },
  associate: {
    routes: /^\/(click-collect|counter)/,
    module: "click_collect",
    seed: { type: "order.created", payload: { orderNo: "WEB-1", customerName: "Maya Chen" } },
  },
  dock: {
    routes: /^\/(crossdock|dock)/,
    module: "crossdock",
    seed: { type: "master.created", payload: { reference: "PAL-1" } },
  },
  admin: {
    routes: /^\/manage/,
    module: "internal_ops",
    seed: { type: "package.created", payload: PARCEL },
  },
};

const CASES = Object.entries(ROLES).flatMap(([role, { routes }]) =>
  ROUTES.filter((route) => routes.test(route) || SHARED_ROUTES.test(route)).map((route) => ({
    role,
    route,
  })),
);

/** Creates the record that the role's routes take as a parameter, and returns its id. */
async function seedRecord(backend, role) {
  const action = {
    ...ROLES[role].seed,
    id: randomUUID(),
    recordId: randomUUID(),
    at: new Date().toISOString(),
    siteId: backend.siteId,
    revision: 1,
  };
  await backend.connect("", backend[role].token).sync({ actions: [action] });
  return action.recordId;
}

test("every route belongs to a role", () => {
  expect(new Set(CASES.map(({ route }) => route))).toEqual(new Set(ROUTES));
});

test.each(CASES)("$route renders for the $role role", async ({ role, route }) => {
  const consoleError = jest.spyOn(console, "error");
  const backend = memoryBackend();
  backend.addEmployee("Ann Reed");
  backend.addBin("1");
  const id = await seedRecord(backend, role);
  const pathname = route.replace("[id]", id);
  const idQuery = route.includes("[id]") ? "" : `&id=${id}&ids=${id}`;

  await launch(backend, backend[role], {
    path: `${pathname}?module=${ROLES[role].module}${idQuery}`,
  });

  expect(screen).toHavePathname(pathname);
  expect(screen.UNSAFE_getAllByProps({ role: "main" })).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
