import {
  bareScan,
  masterOnLabel,
  orderByNumber,
  orderNoField,
  overruledNumber,
  readPickupCode,
} from "@handtrail/domain";
import { masterCalls } from "../api/masters";
import { orderCalls } from "../api/orders";
import { heldParcelOn, withPatience } from "./lookUp";
import type { Shift } from "./shift";

/** What to search for. A 2D code may hold names or a pickup token, which must stay out of an address. */
export function queryIn(raw: string): string | undefined {
  if (readPickupCode(bareScan(raw))) return undefined;
  return overruledNumber(raw) ?? orderNoField.safeParse(bareScan(raw)).data;
}

/** The screen of the parcel, order or master that a barcode stands for. */
export async function screenOf(shift: Shift, raw: string): Promise<string | undefined> {
  const { backend, workingSet, courier } = shift;
  const { modules } = shift.profile.get();
  const orderNo = orderNoField.safeParse(bareScan(raw)).data;

  function held(): string | undefined {
    const { ledger } = shift.view.get();
    const parcel = heldParcelOn(ledger, raw);
    const order = orderNo ? orderByNumber(ledger, orderNo) : undefined;
    const master = masterOnLabel(ledger, raw);
    if (order && !(parcel && order.finishedAt)) return `/counter/orders/${order.id}`;
    return parcel ? `/packages/${parcel.id}` : master && `/dock/masters/${master.id}`;
  }

  const query = queryIn(raw);
  if (held() || !query || courier.link.get().offline) return held();
  await withPatience(async () => {
    const [packages, orders, masters] = await Promise.all([
      backend.searchParcels({ query }),
      modules.includes("click_collect")
        ? backend.call(orderCalls.list({ query: orderNo ?? query }))
        : undefined,
      modules.includes("crossdock")
        ? backend.call(masterCalls.search({ query, limit: 5 }))
        : undefined,
    ]);
    await workingSet.absorb({
      packages: packages.items.filter(({ trackingNo }) => trackingNo === query),
      orders: orders?.items.filter((order) => order.orderNo === orderNo),
      masters: masters?.items,
    });
  });
  return held();
}
