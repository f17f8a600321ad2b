import { photo } from "../../support/images";
import { unique } from "../../support/staff";
import { buildRecordRequest, buildVersionedRequest } from "./builders";

export const DIRECTORY_CASES = {
  "GET /employees": () => ({}),
  "GET /employees/:id": (fixture) => buildRecordRequest(fixture.createEmployee()),
};

export const CARTON_CASES = {
  "POST /packages/:id/events, package.moved_to_mailroom": (fixture) =>
    buildVersionedRequest(fixture.createCarton(), { type: "moved_to_mailroom" }),
};

export const PACKAGE_CASES = {
  "GET /packages/:id": (fixture) => buildRecordRequest(fixture.createPackage()),
  "GET /packages/:id/custody": (fixture) => buildRecordRequest(fixture.createPackage()),
  "GET /packages/:id/custody/report": (fixture) => buildRecordRequest(fixture.createPackage()),
  "GET /media/:id": async (fixture) => ({ id: (await fixture.uploadPhoto()).url.split("/").pop() }),
  "POST /packages/:id/photos": async (fixture) => ({
    id: (await fixture.createPackage()).id,
    body: { kind: "photo", siteId: fixture.company.siteId },
    file: await photo({ width: 64, height: 48 }),
  }),
  "POST /packages, package.created": () => ({
    body: { module: "internal_ops", trackingNo: unique("PKG") },
  }),
  "POST /packages/desk-pickup, package.collected": async (fixture) => ({
    body: { recipientEmployeeId: (await fixture.createEmployee()).id },
  }),
  "PATCH /packages/:id, package.edited": (fixture) =>
    buildVersionedRequest(fixture.createPackage(), { pieces: 2 }),
  "PATCH /packages/:id, package.damaged": async (fixture) =>
    buildVersionedRequest((await fixture.uploadPhoto()).record, { damaged: true }),
  "POST /packages/:id/events, package.damaged": async (fixture) =>
    buildVersionedRequest((await fixture.uploadPhoto()).record, { type: "damaged" }),
  "POST /packages/:id/events, package.assigned": async (fixture) =>
    buildVersionedRequest(fixture.createPackage(), {
      type: "assigned",
      recipientEmployeeId: (await fixture.createEmployee()).id,
    }),
  "POST /packages/:id/events, package.addressee_unknown": (fixture) =>
    buildVersionedRequest(fixture.createPackage(), {
      type: "addressee_unknown",
      addressee: "J. Doe",
    }),
  "POST /packages/:id/events, package.in_transit": (fixture) =>
    buildVersionedRequest(fixture.createAssignedPackage(), { type: "in_transit" }),
  "POST /packages/:id/events, package.attempted": (fixture) =>
    buildVersionedRequest(fixture.createAssignedPackage(), { type: "attempted" }),
  "POST /packages/:id/events, package.held": async (fixture) =>
    buildVersionedRequest(fixture.createAssignedPackage(), {
      type: "held",
      locationId: (await fixture.createLocation()).id,
    }),
  "POST /packages/:id/events, package.delivered": async (fixture) => {
    const parcel = await fixture.createAssignedPackage();
    return buildVersionedRequest(parcel, {
      type: "delivered",
      signatureUrl: await fixture.company.clerk.sign(parcel),
      signedBy: "J. Doe",
      recipientEmployeeId: parcel.recipientEmployeeId,
    });
  },
  "POST /packages/:id/events, package.desk_pickup": async (fixture) =>
    buildVersionedRequest(fixture.createPackage(), {
      type: "desk_pickup",
      recipientEmployeeId: (await fixture.createEmployee()).id,
    }),
  "POST /packages/:id/events, package.transferred_mailroom": async (fixture) =>
    buildVersionedRequest(fixture.createPackage(), {
      type: "transferred_mailroom",
      locationId: (await fixture.createLocation()).id,
    }),
  "POST /packages/:id/events, package.received": (fixture) =>
    buildVersionedRequest(fixture.createPackageWithStatus("desk_pickup"), { type: "received" }),
  "POST /packages/:id/events, package.relocated": async (fixture) =>
    buildVersionedRequest(fixture.createPackageWithStatus("held"), {
      type: "relocated",
      locationId: (await fixture.createLocation()).id,
    }),
  "POST /packages/:id/events, package.other": (fixture) =>
    buildVersionedRequest(fixture.createPackage(), { type: "other", note: "Heavy" }),
  "POST /packages/:id/events, package.closed": (fixture) =>
    buildVersionedRequest(fixture.createPackage(), { type: "closed", closedReason: "lost" }),
};
