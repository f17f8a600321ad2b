import { describe, expect, test } from "vitest";
import { ROUTES } from "../../backend/src/routes";
import { useCounter } from "../support/useCounter";
import { API_CASES, MODULES, PUBLIC_ROUTES, ROLES } from "./cases";
import { createApiFixture } from "./fixture";
import { sendRequest, toSyncAction } from "./request";

const { server, gateway } = await useCounter();
const fixture = await createApiFixture(server, gateway);
const { company } = fixture;

test("every route and action type has a test case or is listed as public", () => {
  const declaredNames = ROUTES.flatMap(({ method, path, actions }) => {
    const route = `${method.toUpperCase()} ${path}`;
    return actions?.map((actionType) => `${route}, ${actionType}`) ?? route;
  });
  const testedNames = [...API_CASES.map(({ name }) => name), ...PUBLIC_ROUTES];
  expect(testedNames.sort()).toEqual(declaredNames.sort());
});

describe.each(API_CASES)("$name", ({ route, actionType, roles, module, buildRequest }) => {
  const forbiddenRoles = ROLES.filter((role) => !roles.includes(role));

  test.each(roles)("succeeds for the role %s", async (role) => {
    // A new user, because one route ends the session.
    const user = await company.hire(role);
    const { status, body } = await sendRequest(user, route, await buildRequest(fixture));
    expect(status, body.message).toBeOneOf([200, 201, 204]);
  });

  test("returns 401 without a token", async () => {
    const { status } = await sendRequest(server.stranger, route, await buildRequest(fixture));
    expect(status).toBe(401);
  });

  test.each(forbiddenRoles)("returns 403 for the role %s", async (role) => {
    const { body } = await sendRequest(company[role], route, await buildRequest(fixture));
    expect(body).toMatchObject({ status: 403, code: "wrong_role" });
  });

  if (actionType) {
    test.each(forbiddenRoles)("is refused in /sync for the role %s", async (role) => {
      const user = company[role];
      const action = toSyncAction(user, actionType, await buildRequest(fixture));
      expect(await user.sync([action])).toMatchObject({
        outcomes: [{ result: "refused", problem: { status: 403, code: "wrong_role" } }],
        orders: [],
        masters: [],
      });
    });
  }

  if (module) {
    test(`returns 403 while ${module} is disabled`, async ({ onTestFinished }) => {
      const request = await buildRequest(fixture);
      await company.setModules(MODULES.filter((other) => other !== module));
      onTestFinished(() => company.setModules(MODULES));
      const { body } = await sendRequest(company[roles[0]], route, request);
      expect(body).toMatchObject({ status: 403, code: "module_off" });
    });
  }
});
