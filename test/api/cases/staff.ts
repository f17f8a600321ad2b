import { buildRecordRequest } from "./builders";

export const STAFF_CASES = {
  "GET /me": () => ({}),
  "POST /auth/signout": () => ({}),
  "GET /company": () => ({}),
  "GET /changes": () => ({}),
  "POST /sync": () => ({ body: { actions: [] } }),
  "GET /packages": ({ company }) => ({ query: { siteId: company.siteId } }),
  "GET /sites": () => ({}),
  "GET /sites/:id": (fixture) => buildRecordRequest(fixture.createSite()),
  "GET /locations": ({ company }) => ({ query: { siteId: company.siteId } }),
  "GET /locations/:id": (fixture) => buildRecordRequest(fixture.createLocation()),
};
