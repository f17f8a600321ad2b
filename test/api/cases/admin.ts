import { unique } from "../../support/staff";
import { buildRecordRequest, buildVersionedRequest } from "./builders";

const buildSiteQuery = ({ company }) => ({ query: { siteId: company.siteId } });
const buildSiteBody = ({ company }) => ({ body: { siteId: company.siteId } });

export const ADMIN_CASES = {
  "POST /packages/:id/events, package.reopened": (fixture) =>
    buildVersionedRequest(fixture.createDeliveredPackage(), {
      type: "reopened",
      note: "Wrong recipient",
    }),

  "POST /employees": () => ({ body: { name: "Ann Lee" } }),
  "PATCH /employees/:id": (fixture) => buildRecordRequest(fixture.createEmployee(), { desk: "3" }),
  "DELETE /employees/:id": (fixture) => buildRecordRequest(fixture.createEmployee()),
  "GET /employees/import": () => ({}),
  "POST /employees/import": () => ({ file: `Name,Staff number\nAnn Lee,${unique("S")}\n` }),

  "POST /locations": ({ company }) => ({
    body: { siteId: company.siteId, zone: "A", shelf: "1", bin: unique("B") },
  }),
  "PATCH /locations/:id": (fixture) =>
    buildRecordRequest(fixture.createLocation(), { siteId: fixture.company.siteId, size: "L" }),
  "DELETE /locations/:id": (fixture) => buildRecordRequest(fixture.createLocation()),
  "POST /locations/generate": ({ company }) => ({
    body: { siteId: company.siteId, zones: "G", shelves: "1", bins: "1-2" },
  }),
  "GET /locations/labels": async (fixture) => ({
    query: { siteId: fixture.company.siteId, locationId: (await fixture.createLocation()).id },
  }),

  "POST /sites": () => ({ body: { name: unique("Site"), country: "GB" } }),
  "PATCH /sites/:id": (fixture) => buildRecordRequest(fixture.createSite(), { country: "IE" }),
  "DELETE /sites/:id": (fixture) => buildRecordRequest(fixture.createSite()),

  "GET /users": buildSiteQuery,
  "POST /users": ({ company }) => ({
    body: {
      name: "Sam Hill",
      role: "clerk",
      siteId: company.siteId,
      email: `${unique("sam")}@example.com`,
    },
  }),
  "GET /users/:id": (fixture) => buildRecordRequest(fixture.createUser()),
  "PATCH /users/:id": async (fixture) =>
    buildRecordRequest(fixture.createUser(), { siteId: (await fixture.createSite()).id }),
  "DELETE /users/:id": (fixture) => buildRecordRequest(fixture.createUser()),
  "POST /users/:id/invite": (fixture) => buildRecordRequest(fixture.createUser()),
  "POST /users/:id/signout": (fixture) => buildRecordRequest(fixture.createUser()),

  "PATCH /company": () => ({ body: { name: "Acme Group" } }),
  "GET /company/open-work": () => ({ query: { module: "crossdock" } }),
  "GET /company/checklist": () => ({}),
  "GET /company/log": () => ({}),
  "POST /company/test-message": () => ({ body: { channel: "email", to: "ops@example.com" } }),
  "GET /setup/phone": () => ({}),

  "GET /conflicts": buildSiteQuery,
  "POST /conflicts/:id/dismiss": (fixture) => buildRecordRequest(fixture.createConflict()),

  "GET /reports/overview": buildSiteQuery,
  "GET /reports/packages": buildSiteQuery,
  "GET /reports/packages.csv": buildSiteQuery,
  "POST /reports/packages/link": buildSiteBody,
  "GET /reports/orders": buildSiteQuery,
  "GET /reports/orders.csv": buildSiteQuery,
  "POST /reports/orders/link": buildSiteBody,
  "GET /reports/masters": buildSiteQuery,
  "GET /reports/masters.csv": buildSiteQuery,
  "POST /reports/masters/link": buildSiteBody,

  "GET /custody/seal": () => ({}),
  "GET /custody/employees": () => ({}),
  "GET /custody/orders": buildSiteQuery,
  "GET /employees/:id/erasure": (fixture) => buildRecordRequest(fixture.createEmployee()),
  "POST /employees/:id/erasure": (fixture) => buildRecordRequest(fixture.createEmployee()),
  "GET /orders/:id/erasure": (fixture) => buildRecordRequest(fixture.createReturnedOrder()),
  "POST /orders/:id/erasure": (fixture) => buildRecordRequest(fixture.createReturnedOrder(), {}),
};
