import type { Caller } from "../../backend/src/auth/caller";
import { shipMaster } from "../../backend/src/masters/shipping";
import type { Stage } from "./stage";

type Reach = "open" | "closed" | "shipped" | "arrived";

const PALLETS: [hoursAgo: number, cartons: number, reach: Reach][] = [
  [125, 9, "arrived"],
  [53, 7, "arrived"],
  [20, 6, "shipped"],
  [4, 5, "closed"],
  [1, 3, "open"],
];
const LOOSE_CARTONS = 4;

export async function dockWeek(stage: Stage, dock: Caller, nextDock: Caller): Promise<void> {
  async function carton(n: number): Promise<{ trackingNo: string }> {
    const trackingNo = stage.trackingNo();
    await stage.performAction(dock, "package.created", {
      module: "crossdock",
      trackingNo,
      weightKg: 6 + n * 1.5,
    });
    stage.wait(1);
    return { trackingNo };
  }

  async function load(by: Caller, labels: object[]): Promise<string> {
    const id = await stage.performAction(by, "master.created");
    for (const label of labels) await stage.performAction(by, "master.child_added", label, id);
    return id;
  }

  for (const [hoursAgo, count, reach] of PALLETS) {
    stage.rewind(hoursAgo);
    const labels = [];
    for (let n = 0; n < count; n++) labels.push(await carton(n));
    const id = await load(dock, labels);
    if (reach === "open") continue;
    await stage.performAction(dock, "master.closed", {}, id);
    if (reach === "closed") continue;
    stage.wait(45);
    await shipMaster(stage.context, dock, id, {
      nextCarrier: "dpd",
      destinationSiteId: nextDock.site.id,
    });
    if (reach === "shipped") continue;

    stage.wait(240);
    await stage.performAction(nextDock, "master.arrived", { whole: true }, id);
    const onward = await load(nextDock, labels);
    await stage.performAction(nextDock, "master.closed", {}, onward);
    await shipMaster(stage.context, nextDock, onward, {
      nextCarrier: "dhl",
      destination: "Fell & Tarn\n2 Example Street\nKendal",
    });
  }
  for (let n = 0; n < LOOSE_CARTONS; n++) await carton(n);
}
