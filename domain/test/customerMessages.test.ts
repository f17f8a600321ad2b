import { expect, test } from "vitest";
import { customerMail, customerText, pickupLink, plainForSms, smsSegments } from "../src";

const codes = { pin: "482913", link: pickupLink("https://parcels.example.com", "AB".repeat(16)) };
const facts = ({ company = "Acme Ltd", site = "High Street", orderNo = "WEB-1001" } = {}) => ({
  company: { name: company, timezone: "America/New_York" },
  site: { name: site, address: "1 High Street" },
  order: { orderNo, customerName: "Łukasz Wałęsa" },
  deadline: "2027-01-22T02:05:00.000Z",
  codes,
});

test.each([
  ["a", 160, 1],
  ["a", 161, 2],
  ["a", 306, 2],
  ["a", 307, 3],
  ["åäöéøü", 26, 1],
  ["€", 80, 1],
  ["€", 81, 2],
  ["ł", 70, 1],
  ["á", 71, 2],
  ["–", 135, 3],
  ["`", 71, 2],
])("%s, %i times, is %i segments", (letters, times, segments) => {
  expect(smsSegments(letters.repeat(times))).toBe(segments);
});

test("a usual text is one segment, with the PIN early and the deadline in the company's time", () => {
  expect(customerText(facts())).toBe(
    `Acme Ltd: PIN 482913. Collect order WEB-1001 at High Street by 21 Jan 21:05. QR: ${codes.link}`,
  );
});

test("typography and accents do not cost a second segment", () => {
  const text = customerText(facts({ company: "Żabka – Łódź", site: "St John’s Café" }));
  expect(text).toMatch(/^Zabka - Lodz: .* at St John's Café by/);
  expect(smsSegments(text)).toBe(1);
});

test("another script is left as it is", () => {
  expect(plainForSms("Ёлка – й")).toBe("Ёлка – й");
});

test("the site and then the order number give way to keep one segment, but never a code", () => {
  expect(customerText(facts({ site: "S".repeat(60) }))).toContain("Collect order WEB-1001 by");
  expect(customerText(facts({ orderNo: "9".repeat(40), company: "Acme Superstores" }))).toContain(
    "Collect your order by",
  );
  expect(customerText(facts({ company: "N".repeat(120) }))).toMatch(
    /PIN 482913.*High Street.*#(AB){16}$/,
  );
});

test("a reminder gives the place and the deadline", () => {
  const { blocks } = customerMail({ ...facts(), codes: undefined });
  expect(blocks).toContain(
    "Your order WEB-1001 is still waiting at High Street, 1 High Street. Please collect it by Thursday 21 January, 21:05.",
  );
});
