import { bareScan } from "../scan/readScan";
import { foldName, searchWords } from "../words";
import type { Order } from "./order";

type Searchable = Pick<Order, "orderNo" | "customerName" | "customerEmail" | "customerPhone">;

export function orderSearchText(order: Searchable): string {
  const { orderNo, customerName, customerEmail, customerPhone } = order;
  return foldName([orderNo, customerName, customerEmail, customerPhone].join(" "));
}

/** An order matches if its search text holds every word of any one of these readings of a query. */
export function orderQueryReadings(query: string): string[][] {
  const words = searchWords(bareScan(query));
  // People say a phone number with its trunk zero and in groups, and it is stored with neither.
  const digits = /^[\d\s()+.-]+$/.test(query) ? query.replace(/\D/g, "").replace(/^0+/, "") : "";
  return digits.length > 5 && digits !== words.join(" ") ? [words, [digits]] : [words];
}
