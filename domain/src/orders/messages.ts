import type { Company, Site } from "../company/records";
import type { Order } from "./order";
import { plainForSms, smsSegments } from "./sms";

/** What a message to a customer is made from. The app's preview and the server fill it alike. */
export interface MessageFacts {
  company: Pick<Company, "name" | "timezone">;
  site: Pick<Site, "name" | "address">;
  order: Pick<Order, "orderNo" | "customerName">;
  deadline: string;
  /** A reminder has none. */
  codes?: { pin: string; link: string };
}

export const QR_IMAGE = { cid: "pickup-qr", alt: "Your pickup QR code" };

export interface CustomerMail {
  subject: string;
  blocks: (string | { code: string } | typeof QR_IMAGE | { link: string; label: string })[];
}

/** With the hour, since the codes stop working then and not at closing time. */
export function deadlineWords(at: string, timeZone: string, length: "short" | "long"): string {
  const part = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat("en-GB", { timeZone, ...options }).format(new Date(at));
  const day = part({ day: "numeric", month: length });
  const time = part({ hour: "2-digit", minute: "2-digit" });
  return length === "short" ? `${day} ${time}` : `${part({ weekday: "long" })} ${day}, ${time}`;
}

export function customerMail(facts: MessageFacts): CustomerMail {
  const { company, site, order, codes } = facts;
  const hello = `Hello ${order.customerName},`;
  const place = [site.name, site.address].filter(Boolean).join(", ");
  const until = `Please collect it by ${deadlineWords(facts.deadline, company.timezone, "long")}.`;
  if (!codes) {
    return {
      subject: `Reminder: your ${company.name} order ${order.orderNo} is waiting`,
      blocks: [
        hello,
        `Your order ${order.orderNo} is still waiting at ${place}. ${until}`,
        "Bring the PIN or QR code from our earlier message. If you have lost it, ask at the counter.",
      ],
    };
  }
  return {
    subject: `Your ${company.name} order ${order.orderNo} is ready to collect`,
    blocks: [
      hello,
      "Your order is ready. At the counter, give this PIN or show the QR code.",
      { code: codes.pin },
      QR_IMAGE,
      `Order ${order.orderNo} is waiting at ${place}. ${until}`,
      "Whoever has these codes can collect the order, so share them only with someone you trust.",
      { link: codes.link, label: "Open your QR code" },
    ],
  };
}

/** The fullest wording that costs no more segments than the barest. */
export function customerText({ company, site, order, deadline, codes }: MessageFacts): string {
  const by = deadlineWords(deadline, company.timezone, "short");
  const worded = (what: string): string =>
    plainForSms(
      codes
        ? `${company.name}: PIN ${codes.pin}. Collect ${what} by ${by}. QR: ${codes.link}`
        : `${company.name}: please collect ${what} by ${by}. Bring the PIN that we sent you.`,
    );
  return [`order ${order.orderNo} at ${site.name}`, `order ${order.orderNo}`, "your order"]
    .map(worded)
    .reduce((best, barer) => (smsSegments(barer) < smsSegments(best) ? barer : best));
}
