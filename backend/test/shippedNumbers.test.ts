import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { cartonNumbers, dockAt, dockHand } from "../../test/support/dock";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const acme = await server.company();
const originDock = dockHand(acme.dock);
const destinationDock = await dockAt(acme, "Leeds");

async function shipCarton(nextLeg?) {
  return (await originDock.ship(cartonNumbers(1), nextLeg)).children[0];
}

describe("a carton that was shipped to an outside address", () => {
  test("is returned as the duplicate of its number", async () => {
    const { id, trackingNo } = await shipCarton();
    const response = await originDock.post("/packages", { module: "crossdock", trackingNo });
    expect(response).toMatchObject({ status: 200, body: { id } });
  });

  test.for([
    ["dock", "crossdock"],
    ["clerk", "internal_ops"],
  ])("lets the role %s reuse its number in %s", async ([role, module]) => {
    const { trackingNo } = await shipCarton();
    const response = await acme[role].post("/packages", { module, trackingNo, reuseNumber: true });
    expect(response).toMatchObject({ status: 201, body: { status: "received", eventCount: 1 } });
  });

  test("parks a queued receive of its number", async () => {
    const { trackingNo } = await shipCarton();
    const { outcomes } = await originDock.sync([
      originDock.action("package.created", randomUUID(), { module: "crossdock", trackingNo }),
    ]);
    expect(outcomes).toMatchObject([{ result: "refused", problem: { code: "duplicate_closed" } }]);
  });

  test("can still be received at another site", async () => {
    const carton = await originDock.carton(await shipCarton());
    expect(await ok(destinationDock.event(carton, "received"))).toMatchObject({
      id: carton.id,
      siteId: destinationDock.siteId,
    });
  });
});

test.for([
  ["dock", "crossdock", "number_in_use"],
  ["clerk", "internal_ops", "duplicate_elsewhere"],
])("a carton in transit to a site keeps its number: %s in %s", async ([role, module, code]) => {
  const { trackingNo } = await shipCarton({ destinationSiteId: destinationDock.siteId });
  const response = await acme[role].post("/packages", { module, trackingNo, reuseNumber: true });
  expect(response).toMatchObject({ status: 422, body: { code } });
});
