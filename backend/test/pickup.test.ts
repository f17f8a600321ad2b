import { DAY, MINUTE } from "@handtrail/domain";
import { describe, expect, test, vi } from "vitest";
import { openCounter, otherPin, someMobile } from "../../test/support/counter";
import { ok } from "../../test/support/staff";
import { useCounter } from "../../test/support/useCounter";

const { server, gateway, acme, counter } = await useCounter();
const { verify, release, notified } = counter;
const codeOf = async (call) => (await call).body.code;
const ticketFor = async (qrToken) => (await ok(verify({ qrToken }))).ticket;

describe("checking a code", () => {
  test("the PIN, the QR code as any scanner gives it, and the bare token all match", async () => {
    const { order, pin, token } = await notified();
    const proofs = [
      { orderId: order.id, pin: `${pin.slice(0, 3)} ${pin.slice(3)}` },
      { qrToken: `]Q1pickup:${token.toLowerCase()}\r\n` },
      { qrToken: token },
    ];
    for (const proof of proofs)
      expect((await ok(verify(proof))).order).toMatchObject({
        id: order.id,
        packages: [{ locationId: counter.bin.id }],
      });
  });

  test("a PIN opens only the picked order, while a QR code names its own", async () => {
    const [mine, theirs] = [await notified(), await notified()];
    expect((await verify({ pin: mine.pin })).status).toBe(400);
    expect((await verify({ orderId: theirs.order.id, pin: "12345" })).status).toBe(400);
    expect((await ok(verify({ orderId: theirs.order.id, qrToken: mine.token }))).order.id).toBe(
      mine.order.id,
    );
    expect((await verify({ orderId: theirs.order.id, pin: mine.pin })).body).toMatchObject({
      code: "wrong_code",
      message: "Wrong PIN. 4 attempts left.",
    });
  });

  test("a wrong QR code counts against the picked order, and a repeated request once", async () => {
    const { order } = await notified();
    expect(await codeOf(verify({ qrToken: "PICKUP:00" }))).toBe("wrong_code");
    const left = [];
    for (const qrToken of ["PICKUP:00", "PICKUP:00", "PICKUP:01"])
      left.push(
        (await verify({ orderId: order.id, qrToken }, { key: "same" })).body.details.attemptsLeft,
      );
    expect(left).toEqual([4, 4, 3]);
  });

  test("of 50 wrong PINs at once five are compared, and then nothing opens the order", async () => {
    const { order, pin, token } = await notified();
    const early = await ticketFor(token);
    const mac = vi.spyOn(server.context.keys, "mac");
    const codes = await Promise.all(
      Array.from({ length: 50 }, (_, i) =>
        codeOf(verify({ orderId: order.id, pin: otherPin(pin, i + 1) })),
      ),
    );
    expect(mac.mock.calls.filter(([purpose]) => purpose === "pickup PIN")).toHaveLength(5);
    mac.mockRestore();
    expect(codes.filter((code) => code === "order_locked")).toHaveLength(45);

    const locked = await counter.read(order);
    expect(locked.failedAttempts).toBe(5);
    expect(locked.events.filter(({ type }) => type === "pickup_locked")).toHaveLength(1);
    for (const call of [
      verify({ orderId: order.id, pin }),
      verify({ qrToken: token }),
      release(order, early),
    ])
      expect(await codeOf(call)).toBe("order_locked");

    expect((await ok(counter.notify(order))).failedAttempts).toBe(0);
    expect((await verify({ orderId: order.id, pin: counter.lastCodes(order).pin })).status).toBe(
      200,
    );
  });

  test("codes last 14 days, and the order then stays where it is", async () => {
    const { order, pin, token } = await notified();
    server.travel(14 * DAY - MINUTE);
    expect((await verify({ qrToken: token })).status).toBe(200);
    server.travel(MINUTE);
    expect(await codeOf(verify({ qrToken: token }))).toBe("codes_expired");
    expect(await codeOf(verify({ orderId: order.id, pin }))).toBe("codes_expired");
    expect(await counter.read(order)).toMatchObject({ status: "notified", failedAttempts: 0 });
  });

  test.each([
    ["re-notifying", (order) => ok(counter.notify(order))],
    ["returning", (order) => counter.event(order, "returned", { note: "Cancelled" })],
    [
      "a new phone number",
      ({ id, version }) =>
        ok(acme.associate.patch(`/orders/${id}`, { version, customerPhone: someMobile() })),
    ],
  ])("%s ends the PIN, the QR code and the ticket", async (_, change) => {
    const { order, pin, token } = await notified();
    const ticket = await ticketFor(token);
    await change(order);
    for (const call of [
      verify({ orderId: order.id, pin }),
      verify({ qrToken: token }),
      release(order, ticket),
    ])
      expect((await call).status).toBe(422);
  });

  test("relocating, and correcting the name, keep the codes", async () => {
    const { order, token } = await notified();
    const { id: locationId } = await acme.addBin("2");
    const { version } = await counter.event(order, "relocated", { locationId });
    await ok(acme.associate.patch(`/orders/${order.id}`, { version, customerName: "Maya Chén" }));
    expect((await ok(verify({ qrToken: token }))).order.packages).toMatchObject([{ locationId }]);
  });

  test("another site is told where the order is, and another company learns nothing", async () => {
    const { order, pin, token } = await notified();
    const elsewhere = await acme.hire("associate", { siteId: (await acme.addSite("Leeds")).id });
    expect((await elsewhere.post("/orders/verify", { qrToken: token })).body.message).toBe(
      "This order is waiting at Main site.",
    );
    const rival = await openCounter(await server.company(), gateway);
    expect((await rival.verify({ qrToken: token })).body).toEqual(
      (await rival.verify({ qrToken: "none" })).body,
    );
    expect((await rival.verify({ orderId: order.id, pin })).status).toBe(404);
  });
});

describe("releasing", () => {
  test("needs this order's own, fresh ticket", async () => {
    const [{ order, token }, other] = [await notified(), await notified()];
    const ticket = await ticketFor(token);
    expect((await release(order)).status).toBe(400);
    for (const wrong of ["made-up", `9${ticket}`, await ticketFor(other.token)])
      expect(await codeOf(release(order, wrong))).toBe("bad_ticket");
    const { outcomes } = await acme.associate.sync([
      acme.associate.action("order.picked_up", order.id),
    ]);
    expect(outcomes[0].result).toBe("refused");
    server.travel(10 * MINUTE);
    expect(await codeOf(release(order, ticket))).toBe("bad_ticket");
  });

  test("a parcel that the associate was not shown is never released", async () => {
    const { order, token } = await notified();
    const ticket = await ticketFor(token);
    await counter.event(order, "parcel_added");
    expect(await codeOf(release(order, ticket))).toBe("bad_ticket");
  });

  test("of two counters one wins, and only its own repeat succeeds", async () => {
    const { order, token } = await notified();
    const tickets = [await ticketFor(token), await ticketFor(token)];
    const both = () =>
      Promise.all(
        tickets.map(
          async (ticket, i) => (await release(order, ticket, { key: `counter ${i}` })).status,
        ),
      );
    const statuses = await both();
    expect(statuses.toSorted()).toEqual([200, 422]);
    expect(await both()).toEqual(statuses);

    const after = await counter.read(order);
    expect(after).toMatchObject({
      status: "picked_up",
      packages: [{ status: "picked_up", locationId: null }],
    });
    expect(after.events.filter(({ type }) => type === "picked_up")).toHaveLength(1);
    expect(await codeOf(verify({ qrToken: token }))).toBe("order_closed");
  });
});

test("the customer's page shows the store and no personal details, until the codes end", async () => {
  const { order, token } = await notified();
  const open = (body) => fetch(`${server.url}/p`, { method: "POST", body });
  const answer = await open(token);
  const page = await answer.text();
  expect(answer.headers.get("Cache-Control")).toBe("no-store");
  expect(page).toMatch(/<img.*Acme Ltd, Main site.*Collect by/s);
  for (const field of ["customerName", "customerEmail", "customerPhone", "orderNo"])
    expect(page).not.toContain(order[field]);

  await ok(counter.notify(order));
  server.travel(14 * DAY);
  for (const dead of [token, counter.lastCodes(order).token, "", "\0"])
    expect(await (await open(dead)).text()).toContain("no longer valid");
});
