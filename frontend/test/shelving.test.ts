import { expect, test } from "vitest";
import { orderTimeline } from "../src/services/orderBook";
import { binLoads, suggestBins } from "../src/services/shelving";

const bins = [
  { id: "small", size: "S", chilled: false },
  { id: "large", size: "L", chilled: false },
  { id: "busy", size: "M", chilled: false },
  { id: "empty", size: "M", chilled: false },
  { id: "fridge", size: "L", chilled: true },
];
const suggested = (placing) =>
  suggestBins(bins, binLoads([{ locationId: "busy" }]), {
    size: "M",
    chilled: false,
    moving: [{ locationId: null }],
    staying: [],
    ...placing,
  }).map(({ id }) => id);

test("bins that fit are suggested, the emptiest and then the snuggest first", () => {
  expect(suggested({})).toEqual(["empty", "large", "busy"]);
  expect(suggested({ chilled: true })).toEqual(["fridge"]);
});

test("a parcel is sent to the rest of its order, and never to where it is", () => {
  expect(
    suggested({ moving: [{ locationId: "empty" }], staying: [{ locationId: "busy" }] }),
  ).toEqual(["busy", "large"]);
});

test("an order's timeline tells a shared step once, and keeps the sequence against a slow clock", () => {
  const event = (packageId, actionId, type, minute) => ({
    packageId,
    actionId,
    type,
    at: `2027-01-07T10:0${minute}:00.000Z`,
    facts: {},
  });
  const timeline = orderTimeline([
    event("a", "1", "received", 1),
    event("a", "2", "order_changed", 3),
    event("a", "3", "shelved", 2),
    event("b", "2", "received", 3),
    event("b", "3", "shelved", 2),
  ]);
  expect(timeline.map(({ packageId, type }) => `${packageId} ${type}`)).toEqual([
    "a received",
    "b received",
    "a shelved",
  ]);
});
