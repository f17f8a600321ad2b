import { ADMIN_CASES } from "./admin";
import { MASTER_CASES } from "./masters";
import { ORDER_CASES } from "./orders";
import { CARTON_CASES, DIRECTORY_CASES, PACKAGE_CASES } from "./packages";
import { STAFF_CASES } from "./staff";

export const ROLES = ["clerk", "associate", "dock", "admin"];
export const MODULES = ["internal_ops", "click_collect", "crossdock"];

export const PUBLIC_ROUTES = [
  "GET /health",
  "GET /ready",
  "GET /openapi.json",
  "GET /custody/key",
  "POST /auth/token",
  // A one-use ticket in the query replaces the bearer token.
  "GET /reports/packages/download",
  "GET /reports/orders/download",
  "GET /reports/masters/download",
];

/** A key is a route, then optionally ", " and the action type that the request performs. */
function listCases(requestBuilders, roles, module?) {
  return Object.entries(requestBuilders).map(([name, buildRequest]) => {
    const [route, actionType] = name.split(", ");
    return { name, route, actionType, roles, module, buildRequest };
  });
}

/**
 * A valid request for each authenticated route and action type. The expected roles and module are
 * listed here separately, so that the tests do not depend on the route definitions that they check.
 */
export const API_CASES = [
  ...listCases(STAFF_CASES, ROLES),
  ...listCases(DIRECTORY_CASES, ["clerk", "admin"], "internal_ops"),
  ...listCases(PACKAGE_CASES, ["clerk", "admin"], "internal_ops"),
  ...listCases(ORDER_CASES, ["associate", "admin"], "click_collect"),
  ...listCases(CARTON_CASES, ["dock", "admin"], "crossdock"),
  ...listCases(MASTER_CASES, ["dock", "admin"], "crossdock"),
  ...listCases(ADMIN_CASES, ["admin"]),
];
