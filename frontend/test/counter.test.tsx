import { randomUUID } from "node:crypto";
import { parcelsOfOrder, pickupCode, Refusal } from "@handtrail/domain";
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { localNotifier } from "../../test/support/localNotifier";
import { memoryBackend } from "../../test/support/memoryBackend";
import { ACTIVATION_DELAY_MS } from "../src/hooks/useActivationDelay";
import { NotifierContext } from "../src/store/notifier";
import { launch, settle, showBarcode, tap, type } from "./support/app";

async function tapWhenActive(name) {
  await settle(ACTIVATION_DELAY_MS);
  await tap(name);
}

/** A stand-in server with one order, whose answers a test completes. */
async function withOrder(standing = {}) {
  const backend = memoryBackend();
  const id = randomUUID();
  const payload = { orderNo: "WEB-1", customerName: "Maya Chen", customerPhone: "07400 123456" };
  const action = { id: randomUUID(), type: "order.created", recordId: id, payload };
  const stamp = { at: new Date().toISOString(), siteId: backend.siteId, revision: 1 };
  await backend.connect("", backend.associate.token).sync({ actions: [{ ...action, ...stamp }] });
  const order = { ...backend.ledger.orders.get(id), ...standing };
  backend.ledger.orders.put(order);
  return { backend, order: { ...order, packages: parcelsOfOrder(backend.ledger, id) } };
}

test("an order is received, shelved cold, and notified through the notifier that is handed in", async () => {
  const [backend, notifier] = [memoryBackend(), localNotifier()];
  backend.addBin("1");
  const fridge = backend.addBin("2", { chilled: true });
  const notifierFor = () => notifier;
  const wrapper = ({ children }) => (
    <NotifierContext value={notifierFor}>{children}</NotifierContext>
  );
  await launch(backend, backend.associate, { wrapper });

  await tap("Receive");
  await showBarcode("]C142012345");
  await type("Customer name", "Maya Chen");
  await type("Email", "maya@example.com");
  await type("Phone", "07400 123456");
  for (const step of ["Save", "Shelve"]) await tap(step);
  await tap("Chilled", "switch");
  await tapWhenActive("Shelve in A-1-2");
  await tap("Notify");
  expect(screen.getByText(/^Acme Ltd: PIN \d{6}. Collect order 42012345/)).toBeOnTheScreen();
  await tap(/Email/, "checkbox");
  await tapWhenActive("Send");

  const [parcel] = backend.ledger.packages.own();
  expect(parcel).toMatchObject({ locationId: fridge.id, chilled: true });
  expect(notifier.requests).toEqual([{ orderId: parcel.orderId, channels: ["sms"] }]);
  expect(screen.getByText("SMS sent")).toBeOnTheScreen();
});

test("a notify whose answer was lost is repeated under the same key", async () => {
  const { backend, order } = await withOrder();
  const [call, keys] = [`POST /orders/${order.id}/notify`, []];
  backend.answer(
    call,
    ({ idempotencyKey }) => (keys.push(idempotencyKey), { ...order, notifications: [] }),
  );
  await launch(backend, backend.associate, { path: `/counter/notify?id=${order.id}` });
  backend.fail({ only: call, afterWork: true, times: 1 });
  await tapWhenActive("Send");
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  await tapWhenActive("Send");
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("a wrong PIN shows its error, and the QR code then releases with its ticket", async () => {
  const { backend, order } = await withOrder({ status: "notified", noticeId: randomUUID() });
  backend.answer("POST /orders/verify", ({ body }) => {
    if (body.qrToken === "AB12") return { order, ticket: "the ticket" };
    throw new Refusal(422, "wrong_code", `${body.pin} is wrong.`);
  });
  const release = jest.fn(() => ({ ...order, status: "picked_up", finishedAt: order.createdAt }));
  backend.answer(`POST /orders/${order.id}/release`, release);
  await launch(backend, backend.associate);

  await tap("Pickup");
  await type("PIN", "111111");
  await settle(1000);
  expect(screen.getByText("111111 is wrong.")).toBeOnTheScreen();
  await showBarcode(pickupCode("AB12"), { type: "qr" });
  await tapWhenActive("Release");
  expect(release.mock.calls).toMatchObject([[{ body: { ticket: "the ticket" } }]]);
  expect(screen.getByText("Released to Maya Chen")).toBeOnTheScreen();
});

test("a tap that lands on Release as it appears does not release the order", async () => {
  const { backend, order } = await withOrder({ status: "notified", noticeId: randomUUID() });
  const releaseHandler = jest.fn();
  backend.answer("POST /orders/verify", () => ({ order, ticket: "the ticket" }));
  backend.answer(`POST /orders/${order.id}/release`, releaseHandler);
  await launch(backend, backend.associate, { path: "/counter/pickup" });

  await showBarcode(pickupCode("AB12"), { type: "qr" });
  await tap("Release");
  expect(releaseHandler).not.toHaveBeenCalled();
});

if (process.env.EXPO_OS === "android") {
  test("the hardware back button returns from a matched code to the scanner", async () => {
    const { backend, order } = await withOrder({ status: "notified", noticeId: randomUUID() });
    backend.answer("POST /orders/verify", () => ({ order, ticket: "the ticket" }));
    await launch(backend, backend.associate, { path: "/counter/pickup" });
    await showBarcode(pickupCode("AB12"), { type: "qr" });
    expect(screen.getByText("The code matches")).toBeOnTheScreen();

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(screen.getByText(/^Scan the QR code/)).toBeOnTheScreen();
  });
}
