import { DAY, HOUR, MINUTE } from "@handtrail/domain";
import { describe, expect, test } from "vitest";
import { codesIn, connectGateway, openCounter, someMobile } from "../../test/support/counter";
import { waitUntil } from "../../test/support/waitUntil";
import { findFreePort } from "../../test/support/ports";
import { apiClient, ok } from "../../test/support/staff";
import { useCounter } from "../../test/support/useCounter";
import { realContext } from "../src/context";
import { listen } from "../src/server";

const { server, gateway, acme, counter } = await useCounter();
const { mailbox } = server;
const BOTH = ["email", "sms"];
const fates = ({ notifications }) =>
  notifications.map(({ channel, status }) => `${channel} ${status}`);
const opens = async (qrToken) => (await counter.verify({ qrToken })).status === 200;
const textsTo = (order) => gateway.to(order.customerPhone);

/** Starts a notify, and returns once the gateway has it. `finish` lets the gateway answer. */
async function notifyInFlight(order) {
  let answer;
  gateway.hold = new Promise((resolve) => (answer = resolve));
  const call = counter.notify(order);
  await waitUntil(() => textsTo(order).length > 0);
  gateway.hold = undefined;
  return { finish: () => (answer(), ok(call)) };
}

describe("notifying", () => {
  test("sends one set of codes by both channels, and starts the 14 days", async () => {
    const order = await ok(counter.notify(await counter.shelved(), BOTH));
    expect([order.status, order.packages[0].status]).toEqual(["notified", "notified"]);
    expect(fates(order)).toEqual(["email sent", "sms sent"]);
    expect(Date.parse(order.pinExpiresAt) - Date.parse(order.updatedAt)).toBe(14 * DAY);

    const mail = await mailbox.next(order.customerEmail);
    expect(codesIn(mail.text)).toEqual(counter.lastCodes(order));
    expect(mail.html).toContain(`src="cid:${mail.attachments[0].cid}"`);
    expect(await opens(codesIn(mail.text).token)).toBe(true);
    const { events } = await counter.read(order);
    expect(events.map(({ type }) => type)).toEqual(["received", "shelved", "notified"]);
  });

  test("needs a channel that the customer has, and an open order", async () => {
    const order = await counter.shelved({ customerPhone: "" });
    expect((await counter.notify(order, [])).status).toBe(400);
    expect((await counter.notify(order, BOTH)).body.code).toBe("no_contact");
    await counter.event(order, "returned", { note: "Cancelled" });
    expect((await counter.notify(order, ["email"])).body.code).toBe("order_closed");
    expect(mailbox.to(order.customerEmail)).toEqual([]);
  });

  test("a request repeated at once to two servers sends once, and all get its answer", async () => {
    const order = await counter.shelved();
    const settings = {
      ...server.context.settings,
      PORT: await findFreePort(),
      SMS_URL: gateway.url,
      LOG_LEVEL: "silent",
      DATABASE_POOL_SIZE: 2,
    };
    const context = realContext(settings);
    const second = await listen(context);
    const clients = [
      acme.associate,
      apiClient(`http://127.0.0.1:${settings.PORT}`, acme.associate.token),
    ];
    const replies = await Promise.all(
      [...clients, ...clients].map((client) =>
        ok(client.post(`/orders/${order.id}/notify`, { channels: BOTH }, { key: "once" })),
      ),
    ).finally(() => second.stop().then(() => context.db.pool.end()));
    await server.drainJobs(HOUR);

    for (const reply of replies)
      expect([reply.status, ...fates(reply)]).toEqual(["notified", "email sent", "sms sent"]);
    expect([textsTo(order).length, mailbox.to(order.customerEmail).length]).toEqual([1, 1]);
    expect((await counter.notify(await counter.shelved(), BOTH, { key: "once" })).body.code).toBe(
      "id_reused",
    );
  });

  test.each([
    ["a refusing gateway", "sms", () => (gateway.answerWith = 403), /refused the message\.$/],
    ["a redirecting gateway", "sms", () => (gateway.answerWith = 302), /refused the message\.$/],
    ["no gateway", "sms", () => (server.context.texter = null), /no SMS gateway/],
    ["a refusing mail server", "email", () => (mailbox.refuseWith = 550), /refused the message\.$/],
  ])("%s reads failed, and the earlier codes stay", async (_, channel, spoil, reason) => {
    const { order, token } = await counter.notified();
    spoil();
    const reply = await ok(counter.notify(order, [channel]));
    expect(reply.notifications).toMatchObject([
      { status: "failed", reason: expect.stringMatching(reason) },
    ]);
    expect(reply.noticeId).toBe(order.noticeId);
    expect(await opens(token)).toBe(true);
  });

  test("markup and line breaks stay text in the mail, its headers and the page", async () => {
    const shop = await openCounter(
      await server.company({ name: "<i>Shop</i>\r\nX-Shop: 1" }),
      gateway,
    );
    const order = await shop.shelved({
      customerName: "<b>Eve</b>\r\nBcc: spy@example.com",
      orderNo: "<U>7\nX-Order: 1",
    });
    await ok(shop.notify(order, BOTH));
    const mail = await mailbox.next(order.customerEmail);
    expect(mail.html).toContain("&lt;b&gt;Eve&lt;/b&gt; Bcc: spy@example.com");
    expect(mail.html).not.toMatch(/<[ibu]>/i);
    expect([...mail.headers.keys()].filter((name) => /^(bcc|x-)/.test(name))).toEqual([]);
    const page = await fetch(`${server.url}/p`, {
      method: "POST",
      body: shop.lastCodes(order).token,
    });
    expect(await page.text()).toContain("&lt;i&gt;Shop&lt;/i&gt;");
  });

  test("no code is in a staff response, the log, the tables or a waiting job", async () => {
    gateway.answerWith = 503;
    const order = await ok(counter.notify(await counter.shelved(), BOTH));
    const { pin, token } = codesIn((await mailbox.next(order.customerEmail)).text);
    await fetch(`${server.url}/p`, { method: "POST", body: token });
    const rowsOf = (table) => server.context.db.rows(`SELECT * FROM ${table}`);
    const kept = JSON.stringify([
      server.logLines,
      ...(await Promise.all(
        ["notices", "notifications", "outcomes", "graphile_worker._private_jobs"].map(rowsOf),
      )),
    ]);
    const shown = JSON.stringify([
      order,
      await ok(counter.verify({ orderId: order.id, pin })),
      await counter.read(order),
      await ok(acme.associate.get("/changes")),
    ]);

    expect(kept).toContain("encryptedCodes");
    expect(kept + shown).not.toMatch(new RegExp(`\\b${pin}\\b|${token}`, "i"));
    for (const personal of [order.customerName, order.customerEmail, order.customerPhone])
      expect(kept).not.toContain(personal);
  });
});

describe("a passing failure", () => {
  async function queued() {
    gateway.answerWith = 503;
    const order = await ok(counter.notify(await counter.shelved()));
    gateway.answerWith = 202;
    return order;
  }

  test("is queued, and the order turns notified when the retry gets through", async () => {
    const order = await queued();
    expect([order.status, ...fates(order)]).toEqual(["shelved", "sms queued"]);
    await server.drainJobs(HOUR);
    const after = await counter.read(order);
    expect([after.status, ...fates(after)]).toEqual(["notified", "sms sent"]);
    expect(await opens(counter.lastCodes(order).token)).toBe(true);
  });

  test("on one channel is retried with the same codes, and leaves the misses counted", async () => {
    mailbox.refuseWith = 451;
    const order = await ok(counter.notify(await counter.shelved(), BOTH));
    expect([order.status, ...fates(order)]).toEqual(["notified", "email queued", "sms sent"]);
    await counter.verify({ orderId: order.id, qrToken: "wrong" });
    mailbox.refuseWith = undefined;
    await server.drainJobs(HOUR);
    expect(codesIn((await mailbox.next(order.customerEmail)).text)).toEqual(
      counter.lastCodes(order),
    );
    expect(await counter.read(order)).toMatchObject({ failedAttempts: 1, version: order.version });
    expect(textsTo(order)).toHaveLength(1);
  });

  test("is given up in the end", async () => {
    const order = await queued();
    gateway.answerWith = 503;
    for (let retry = 0; retry < 10; retry++) await server.drainJobs(DAY);
    expect(fates(await counter.read(order))).toEqual(["sms failed"]);
    expect(await server.context.db.rows("SELECT FROM graphile_worker.jobs")).toEqual([]);
  });

  test.each([
    ["the order is returned", (order) => counter.event(order, "returned", { note: "Cancelled" })],
    ["newer codes have gone", (order) => ok(counter.notify(order, ["email"]))],
    [
      "the number is corrected",
      ({ id, version }) =>
        ok(acme.associate.patch(`/orders/${id}`, { version, customerPhone: someMobile() })),
    ],
  ])("is dropped once %s", async (_, change) => {
    const order = await queued();
    await change(order);
    const calls = gateway.calls.length;
    await server.drainJobs(HOUR);
    expect(gateway.calls).toHaveLength(calls);
    expect(fates(await counter.read(order)).at(-1)).toBe("sms failed");
  });

  test("of two notices that wait, only the newer is sent", async () => {
    const order = await queued();
    gateway.answerWith = 503;
    await counter.notify(order);
    gateway.answerWith = 202;
    await server.drainJobs(HOUR);
    expect(fates(await counter.read(order))).toEqual(["sms sent", "sms failed"]);
    expect(await opens(counter.lastCodes(order).token)).toBe(true);
  });

  test("the codes go live though their author has changed roles meanwhile", async () => {
    const [order, author] = [await counter.shelved(), await acme.hire("associate")];
    gateway.answerWith = 503;
    await ok(author.post(`/orders/${order.id}/notify`, { channels: ["sms"] }));
    gateway.answerWith = 202;
    await server.context.db.rows("UPDATE users SET role = 'dock' WHERE id = $1", [author.id]);
    await server.drainJobs(HOUR);
    expect(await opens(counter.lastCodes(order).token)).toBe(true);
  });
});

describe("while a message is with the gateway", () => {
  test("the retry job leaves it alone", async () => {
    const order = await counter.shelved();
    const { finish } = await notifyInFlight(order);
    await server.drainJobs(HOUR);
    expect(fates(await finish())).toEqual(["sms sent"]);
    expect(textsTo(order)).toHaveLength(1);
  });

  test("the job takes over from a sender that never comes back, with the same codes", async () => {
    const order = await counter.shelved();
    const { finish } = await notifyInFlight(order);
    const first = counter.lastCodes(order);
    server.travel(3 * MINUTE);
    await server.drainJobs();
    expect(await opens(first.token)).toBe(true);
    expect((await finish()).version).toBe(order.version + 1);
  });

  test("a corrected number keeps its codes from going live", async () => {
    const order = await counter.shelved();
    const { finish } = await notifyInFlight(order);
    await ok(
      acme.associate.patch(`/orders/${order.id}`, {
        version: order.version,
        customerPhone: someMobile(),
      }),
    );
    expect((await finish()).status).toBe("shelved");
    expect(await opens(counter.lastCodes(order).token)).toBe(false);
  });
});

describe("the reminder", () => {
  test("goes once, three days before the deadline, and neither holds nor ends the codes", async () => {
    const { order, token } = await counter.notified();
    const counts = [];
    for (const days of [10, 1.1, 1]) {
      server.travel(days * DAY);
      await server.drainJobs();
      counts.push(textsTo(order).length);
    }
    expect(counts).toEqual([1, 2, 2]);
    expect(counter.lastCodes(order)).toEqual({});
    expect(mailbox.to(order.customerEmail)).toEqual([]);
    expect((await counter.read(order)).notifications[0]).toMatchObject({
      kind: "reminder",
      status: "sent",
    });
    expect(await opens(token)).toBe(true);
  });

  test("is tried again after a busy gateway, but not after one that may have taken it", async () => {
    const { order } = await counter.notified();
    server.travel(12 * DAY);
    gateway.answerWith = 503;
    await server.drainJobs();
    connectGateway(server, gateway, { SMS_TIMEOUT_SECONDS: 2 });
    Object.assign(gateway, { answerWith: 202, hold: new Promise(() => undefined) });
    await server.drainJobs();
    await server.drainJobs();
    expect(textsTo(order)).toHaveLength(2);
    expect(fates(await counter.read(order))).toEqual(["sms failed", "sms sent"]);
  });

  test("is given up if its sender died", async () => {
    const { order } = await counter.notified();
    await server.context.db.rows(
      `INSERT INTO notifications (company_id, notice_id, kind, channel, at, claimed_until)
       VALUES ($1, $2, 'reminder', 'sms', now(), now())`,
      [acme.id, order.noticeId],
    );
    server.travel(12 * DAY);
    await server.drainJobs();
    expect(fates(await counter.read(order))).toEqual(["sms failed", "sms sent"]);
  });

  test("is not sent after pickup, after the deadline, or for replaced codes", async () => {
    const collected = await counter.notified();
    await ok(
      counter.release(
        collected.order,
        (await ok(counter.verify({ qrToken: collected.token }))).ticket,
      ),
    );
    const { order: renotified } = await counter.notified();
    server.travel(5 * DAY);
    await ok(counter.notify(renotified));
    for (const days of [7, 8]) {
      server.travel(days * DAY);
      await server.drainJobs();
    }
    expect([textsTo(collected.order).length, textsTo(renotified).length]).toEqual([1, 2]);
  });
});
