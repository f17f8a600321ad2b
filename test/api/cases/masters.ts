import { unique } from "../../support/staff";
import { buildRecordRequest } from "./builders";

export const MASTER_CASES = {
  "GET /masters": ({ company }) => ({ query: { siteId: company.siteId } }),
  "GET /masters/:id": (fixture) => buildRecordRequest(fixture.createOpenMaster()),
  "GET /masters/:id/label.pdf": (fixture) => buildRecordRequest(fixture.createInboundMaster()),
  "GET /masters/:id/manifest.pdf": (fixture) => buildRecordRequest(fixture.createInboundMaster()),
  "POST /masters, master.created": () => ({ body: {} }),
  "POST /masters/:id/children, master.child_added": (fixture) =>
    buildRecordRequest(fixture.createEmptyMaster(), { trackingNo: unique("CTN") }),
  "POST /masters/:id/remove, master.child_removed": async (fixture) => {
    const master = await fixture.createOpenMaster();
    return buildRecordRequest(master, { packageId: master.children[0].id });
  },
  "POST /masters/:id/close, master.closed": (fixture) =>
    buildRecordRequest(fixture.createOpenMaster()),
  "POST /masters/:id/reopen, master.reopened": (fixture) =>
    buildRecordRequest(fixture.createClosedMaster()),
  "POST /masters/:id/discard, master.discarded": (fixture) =>
    buildRecordRequest(fixture.createEmptyMaster()),
  "POST /masters/:id/label": async (fixture) =>
    buildRecordRequest(fixture.createClosedMaster(), {
      nextCarrier: "dhl",
      destinationSiteId: (await fixture.createSite()).id,
    }),
  "POST /masters/:id/unload, master.unloaded": async (fixture) => {
    const master = await fixture.createInboundMaster();
    return buildRecordRequest(master, { trackingNo: master.children[0].trackingNo });
  },
  "POST /masters/:id/arrive, master.arrived": (fixture) =>
    buildRecordRequest(fixture.createInboundMaster(), { whole: true }),
};
