import { ok, unique } from "../../support/staff";
import { buildRecordRequest, buildVersionedRequest } from "./builders";

export const ORDER_CASES = {
  "GET /orders": ({ company }) => ({ query: { siteId: company.siteId } }),
  "GET /orders/:id": ({ counter }) => buildRecordRequest(counter.receive()),
  "POST /orders, order.created": () => ({
    body: { orderNo: unique("WEB"), customerName: "Maya Chen" },
  }),
  "PATCH /orders/:id, order.edited": ({ counter }) =>
    buildVersionedRequest(counter.receive(), { customerName: "Maya Li" }),
  "POST /orders/:id/events, order.shelved": async ({ counter }) => {
    const order = await counter.read(await counter.receive());
    return buildVersionedRequest(order, {
      type: "shelved",
      locationId: counter.bin.id,
      packageIds: [order.packages[0].id],
    });
  },
  "POST /orders/:id/events, order.relocated": async (fixture) =>
    buildVersionedRequest(fixture.counter.shelved(), {
      type: "relocated",
      locationId: (await fixture.createLocation()).id,
    }),
  "POST /orders/:id/events, order.returned": ({ counter }) =>
    buildVersionedRequest(counter.receive(), { type: "returned", note: "Cancelled" }),
  "POST /orders/:id/events, order.parcel_added": ({ counter }) =>
    buildVersionedRequest(counter.receive(), { type: "parcel_added" }),
  "POST /orders/:id/events, order.parcel_removed": async ({ counter }) => {
    const order = await counter.read(await counter.event(await counter.receive(), "parcel_added"));
    return buildVersionedRequest(order, {
      type: "parcel_removed",
      packageId: order.packages[1].id,
    });
  },
  "POST /orders/:id/notify": ({ counter }) =>
    buildRecordRequest(counter.shelved(), { channels: ["sms"] }),
  "POST /orders/verify": async ({ counter }) => {
    const { order, pin } = await counter.notified();
    return { body: { orderId: order.id, pin } };
  },
  "POST /orders/:id/release": async ({ counter }) => {
    const { order, token } = await counter.notified();
    const { ticket } = await ok(counter.verify({ qrToken: token }));
    return buildRecordRequest(order, { ticket });
  },
};
