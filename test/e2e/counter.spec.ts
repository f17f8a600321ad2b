import { binCode, DAY, pickupCode } from "@handtrail/domain";
import { otherPin } from "../support/counter";
import { ok } from "../support/staff";
import { holdUp, showBarcode } from "./camera";
import { test } from "./counterFixtures";
import { expect } from "./fixtures";
import { button, field, tap, text, typeNumber } from "./steps";

const sees = (page, words) => expect(text(page, words, { exact: true })).toBeVisible();
const tile = (page, name) => page.getByRole("radio", { name });
const wedge = (page, code) => page.keyboard.type(`${code}\n`);

async function release(page) {
  await tap(page, "Release");
  await sees(page, /^Released to/);
}

test("Acceptance 7: notifying a shelved order sends one SMS", async ({
  counter,
  gateway,
  openOrder,
}) => {
  const order = await counter.shelved({ customerEmail: "" });
  const page = await openOrder(order);
  await tap(page, "Notify");
  await sees(page, /^\d{6} is an example/);
  const preview = await text(page, /^Acme Ltd: PIN/).textContent();
  await tap(page, "Send");
  await sees(page, "Notified");
  await sees(page, "Sent");

  expect(await counter.read(order)).toMatchObject({
    status: "notified",
    notifications: [{ channel: "sms", status: "sent" }],
  });
  const wording = (words) => words.replace(/PIN \d+|by .*?\.|#\w+/g, "");
  expect(gateway.to(order.customerPhone).map(wording)).toEqual([wording(preview)]);
});

test("Acceptance 8: the PIN 482913 releases its order", async ({
  server,
  acme,
  counter,
  phone,
}) => {
  server.context.sixDigits = () => "482913";
  const { order } = await counter.notified();
  const page = await phone(acme.associate);
  await tap(page, "Pickup");
  await field(page, "PIN").fill("482913");
  await sees(page, "A-1-1");
  await release(page);
  expect((await counter.read(order)).status).toBe("picked_up");
});

test("Acceptance 9: five wrong PINs lock the order, and a new PIN opens it", async ({
  counter,
  openOrder,
}) => {
  const { order, pin } = await counter.notified();
  const page = await openOrder(order);
  await tap(page, "Pickup");
  for (const outlook of [
    /PIN. 4 attempts left/,
    /PIN. 3 att/,
    /PIN. 2 att/,
    /PIN. 1 attempt left/,
    /locked after 5 wrong codes/,
  ]) {
    await field(page, "PIN").fill(otherPin(pin));
    await sees(page, outlook);
  }
  await tap(page, "Re-notify");
  await tap(page, "Send");
  await sees(page, /5 attempts left/);
  await typeNumber(page, counter.lastCodes(order).pin, "PIN");
  await release(page);
  await sees(page, "Picked up");
});

test("the QR code in the mail, and the one on the text's page, each take a scan and one tap", async ({
  server,
  acme,
  counter,
  phone,
}) => {
  const mailed = await ok(counter.notify(await counter.shelved(), ["email"]));
  const texted = await counter.notified({ customerName: "Tom Okafor" });
  const customer = await phone(undefined, { path: texted.link });
  const onPage = await customer.getByRole("img", { name: "Your pickup QR code" }).screenshot();

  const page = await phone(acme.associate);
  await tap(page, "Pickup");
  await holdUp(page, (await server.mailbox.next(mailed.customerEmail)).attachments[0].content);
  await release(page);
  await sees(page, "That order has just been released.");
  expect((await counter.read(texted.order)).failedAttempts).toBe(0);

  await holdUp(page, onPage);
  await tap(page, "Release");
  await sees(page, "Released to Tom Okafor");
  for (const order of [mailed, texted.order])
    expect((await counter.read(order)).status).toBe("picked_up");
  expect(server.logLines.join()).not.toContain(texted.token);
});

test("a wrong QR code is one attempt however often it is read, and a parcel's label is none", async ({
  counter,
  openOrder,
}) => {
  const { order, token } = await counter.notified();
  const page = await openOrder(order);
  await tap(page, "Pickup");
  await showBarcode(page, "1Z7Q4W2X0358204171");
  await sees(page, "That is not a pickup QR code.");
  const wrong = pickupCode("0".repeat(32));
  await showBarcode(page, wrong, "qrcode");
  await sees(page, "Wrong QR code. 4 attempts left.");
  await Promise.all([page.waitForResponse(/verify/), wedge(page, wrong)]);

  await field(page, "PIN").click();
  await wedge(page, pickupCode(token));
  await expect(button(page, "Release")).toBeVisible();
  expect((await counter.read(order)).failedAttempts).toBe(1);
});

test("with several waiting, the order is picked by the phone's last digits, and chilled parcels lead", async ({
  acme,
  counter,
  phone,
}) => {
  await counter.notified({ customerPhone: "07400 111111", orderNo: "WEB-1" });
  const { order, pin } = await counter.notified({
    customerName: "Tom Okafor",
    customerPhone: "07400 224466",
  });
  const fridge = await acme.addBin("1", { zone: "F", chilled: true });
  await counter.event(await counter.event(order, "parcel_added"), "shelved", {
    locationId: fridge.id,
  });

  const page = await phone(acme.associate);
  await tap(page, "Pickup");
  await tap(page, "Enter a PIN");
  await field(page, "Name, order number or phone").fill("4466");
  await expect(button(page, /^Maya Chen/)).toBeHidden();
  await tap(page, /^Tom Okafor/);
  await expect(field(page, "PIN")).toBeFocused();
  await page.keyboard.type(pin);
  await expect(page.getByText(/^[AF]-1-1$/)).toHaveText(["F-1-1", "A-1-1"]);
});

test("a hand scanner picks an order by its number, and reads a QR code into the open list", async ({
  acme,
  counter,
  phone,
}) => {
  const [{ order }, tom] = [
    await counter.notified(),
    await counter.notified({ customerName: "Tom Okafor" }),
  ];
  const page = await phone(acme.associate, { camera: false });
  await tile(page, "Waiting: 2").waitFor();
  await tap(page, "Pickup");
  await button(page, "Enter a PIN").waitFor();
  await wedge(page, order.orderNo);
  await tap(page, /^Maya Chen/);
  await field(page, "Name, order number or phone").click();
  await wedge(page, pickupCode(tom.token));
  await sees(page, "This code is for another order than the one you picked.");
  await sees(page, "Tom Okafor");
});

test("an order is received, given a second parcel, shelved and relocated", async ({
  acme,
  counter,
  phone,
}) => {
  await acme.addBin("1", { zone: "F", chilled: true });
  const page = await phone(acme.associate);
  await tap(page, "Receive");
  await typeNumber(page, "42012345", "Order number");
  await field(page, "Customer name").fill("Maya Chen");
  await field(page, "Phone").fill("0740");
  await tap(page, "Save");
  await sees(page, /^Enter a valid phone number/);
  await field(page, "Phone").fill("07400 123456");
  await tap(page, "Save");
  await sees(page, /\+447400123456/);

  await tap(page, "Receive another order");
  await typeNumber(page, "42012345", "Order number");
  await tap(page, "Add a parcel to it");
  await typeNumber(page, "ABC-1234");
  await sees(page, "2 parcels");

  await tap(page, "Shelve");
  await page.getByRole("switch", { name: "Chilled" }).click();
  await tap(page, "Shelve in F-1-1");
  await tap(page, "Relocate");
  await tap(page, "All locations");
  await tap(page, /^F-1-1/);
  await tap(page, "Move to F-1-1");
  await sees(page, /^It is there already/);
  await showBarcode(page, binCode(counter.bin.id));
  await tap(page, "Move to A-1-1");
  await tap(page, "Put them there");
  await sees(page, /From bin F-1-1 · Into bin A-1-1/);
});

test("a package received by itself joins its order", async ({ acme, counter, phone }) => {
  const order = await counter.receive();
  const loose = await acme.associate.receive({ module: "click_collect" });
  const page = await phone(acme.associate, { path: `/packages/${loose.id}` });
  await tap(page, "Add to order");
  await typeNumber(page, order.orderNo, "Order number");
  await sees(page, "2 parcels");
  await expect
    .poll(async () => (await counter.read(order)).packages.map(({ id }) => id))
    .toContain(loose.id);
});

test("Notify all reaches those it can, and each channel's result is told", async ({
  acme,
  counter,
  gateway,
  phone,
}) => {
  await counter.shelved();
  await counter.shelved({ customerName: "Tom Okafor", customerEmail: "" });
  gateway.answerWith = 403;
  const page = await phone(acme.associate);
  await tap(page, "Notify all");
  await tap(page, "Send");
  await sees(page, /^1 customer notified. 1 not reached/);
  await expect(tile(page, "Waiting: 1")).toBeVisible();

  await tap(page, /^Tom Okafor/);
  await tap(page, "Notify");
  await tap(page, "Send");
  await sees(page, /^Nothing was sent/);
  await sees(page, "The SMS gateway refused the message.");
});

test("an overdue order says so, and is returned with a reason", async ({
  server,
  acme,
  counter,
  phone,
}) => {
  server.travel(-15 * DAY);
  await counter.notified().finally(() => server.travel(15 * DAY));
  const page = await phone(acme.associate);
  await tile(page, "Overdue: 1").click();
  await tap(page, /^Maya Chen/);
  await sees(page, /^The codes expired after 14 days/);
  await tap(page, "Return");
  await field(page, "Reason").fill("Not collected");
  await tap(page, "Return order");
  await sees(page, "Returned");
});

test("offline, receiving and shelving queue, while notifying and releasing are blocked", async ({
  acme,
  counter,
  phone,
}) => {
  const { pin } = await counter.notified();
  const page = await phone(acme.associate);
  await tap(page, "Pickup");
  await field(page, "PIN").fill(pin);
  await button(page, "Release").waitFor();
  await page.context().setOffline(true);
  await tap(page, "Release");
  await sees(page, /^Releasing an order needs a connection/);
  await tap(page, "Back");
  await sees(page, /^Pickup needs a connection/);
  await tap(page, "Back");

  await tap(page, "Receive");
  await typeNumber(page, "WEB-OFF", "Order number");
  await field(page, "Customer name").fill("Tom Okafor");
  await field(page, "Email").fill("tom@example.com");
  await tap(page, "Save");
  await tap(page, "Shelve");
  await tap(page, "Shelve in A-1-1");
  await sees(page, /Offline – 2 pending/);
  await tap(page, "Notify");
  await tap(page, "Send");
  await sees(page, /^Notifying a customer needs a connection. Try again/);

  await page.context().setOffline(false);
  await tap(page, "Send");
  await sees(page, "Notified");
  await sees(page, /Into bin A-1-1/);
});

test("a parcel label scanned into the customer's name becomes the order's label", async ({
  acme,
  phone,
}) => {
  const page = await phone(acme.associate, { path: "/counter/receive" });
  await typeNumber(page, "WEB-4471", "Order number");
  await expect(field(page, "Customer name")).toBeFocused();
  await wedge(page, "1Z7Q4W2X0358204171");
  await expect(button(page, /^Parcel label.*1Z7Q4W2X0358204171/)).toBeVisible();
  await expect(field(page, "Customer name")).toHaveValue("");
});
