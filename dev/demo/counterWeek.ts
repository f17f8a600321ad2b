import { randomUUID } from "node:crypto";
import { PICKUP_ATTEMPTS, type StorageLocation } from "@handtrail/domain";
import type { Caller } from "../../backend/src/auth/caller";
import { notifyCustomer } from "../../backend/src/orders/notify";
import { releaseOrder, verifyPickup } from "../../backend/src/orders/pickup";
import { CUSTOMERS } from "./cast";
import { nth, type Stage } from "./stage";

type Fate = "received" | "shelved" | "waiting" | "locked" | "collected" | "returned";

/** The first is old enough to be overdue. The waiting customers' codes are in the inbox. */
const ORDERS: [hoursAgo: number, fate: Fate][] = [
  [360, "waiting"],
  [150, "collected"],
  [146, "collected"],
  [122, "returned"],
  [100, "collected"],
  [98, "collected"],
  [74, "collected"],
  [52, "locked"],
  [49, "collected"],
  [28, "waiting"],
  [26, "collected"],
  [24, "waiting"],
  [3, "shelved"],
  [2.5, "shelved"],
  [1, "received"],
  [0.5, "received"],
];

export async function counterWeek(
  stage: Stage,
  associate: Caller,
  bins: StorageLocation[],
): Promise<void> {
  for (const [n, [hoursAgo, fate]] of ORDERS.entries()) {
    stage.rewind(hoursAgo);
    const customerName = nth(CUSTOMERS, n);
    const orderId = await stage.performAction(associate, "order.created", {
      orderNo: `WEB-${48210 + n * 17}`,
      customerName,
      customerEmail: `${customerName.split(" ")[0]}@example.com`,
      // A range that is kept for fiction.
      customerPhone: `+1 202 555 01${10 + n}`,
    });
    if (n % 4 === 1)
      await stage.performAction(
        associate,
        "order.parcel_added",
        { trackingNo: stage.trackingNo() },
        orderId,
      );
    if (fate === "received") continue;

    stage.wait(12);
    const { id: locationId, size, chilled } = nth(bins, n * 5);
    await stage.performAction(associate, "order.shelved", { locationId, size, chilled }, orderId);
    if (fate === "shelved") continue;

    const pin = stage.context.sixDigits();
    const context = { ...stage.context, sixDigits: () => pin };
    await notifyCustomer(context, associate, {
      orderId,
      noticeId: randomUUID(),
      channels: ["email", "sms"],
    });
    stage.wait(60 * (4 + n * 2));
    if (fate === "returned")
      await stage.performAction(
        associate,
        "order.returned",
        { note: "Cancelled by phone." },
        orderId,
      );
    for (let miss = 0; fate === "locked" && miss < PICKUP_ATTEMPTS; miss++)
      await stage.performAction(associate, "order.code_missed", {}, orderId);
    if (fate !== "collected") continue;
    const { ticket } = await verifyPickup(context, associate, { orderId, pin }, randomUUID());
    await releaseOrder(context, associate, { orderId, ticket, actionId: randomUUID() });
  }
}
