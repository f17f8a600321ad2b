import { DAY, MINUTE } from "@handtrail/domain";
import { afterEach, expect, test, vi } from "vitest";
import { fetchBundle, runCronJob } from "../../test/support/custody";
import { mailAfter } from "../../test/support/recipientMail";
import { findFreePort } from "../../test/support/ports";
import { ok, unique } from "../../test/support/staff";
import { useCounter } from "../../test/support/useCounter";
import { smtpMailer } from "../src/messaging/mailer";

const POLL_OPTIONS = { timeout: 25_000 };

const { server, gateway, acme, counter } = await useCounter();
const { context, mailbox } = server;
const { mailer } = context;

afterEach(() => {
  mailbox.beforeReply = undefined;
  context.mailer = mailer;
});

/** Assigns a parcel to a new employee, which queues a mail. Returns the email address. */
async function queueRecipientMail() {
  const employee = await acme.addEmployee("Ann Reed", { email: `${unique("ann")}@example.com` });
  await acme.clerk.assign(await acme.clerk.receive(), employee);
  return employee.email;
}

test("codes sent by SMS become valid while the mail server has not replied", async () => {
  const order = await counter.shelved();
  let sendReply;
  const replyAllowed = new Promise((resolve) => (sendReply = resolve));
  mailbox.beforeReply = () => replyAllowed;

  const response = counter.notify(order, ["email", "sms"]);
  await expect.poll(async () => (await counter.read(order)).status, POLL_OPTIONS).toBe("notified");
  await ok(counter.verify({ qrToken: counter.lastCodes(order).token }));
  sendReply();

  expect((await ok(response)).notifications).toMatchObject([
    { status: "sent" },
    { status: "sent" },
  ]);
});

test("sealing runs before a message retry that became due earlier", async () => {
  gateway.answerWith = 503;
  const order = await ok(counter.notify(await counter.shelved()));
  gateway.answerWith = 202;
  await context.db.rows("UPDATE graphile_worker._private_jobs SET run_at = now()");

  await runCronJob(server, "seal_custody");

  const { events } = await fetchBundle(acme.admin, order.packages[0]);
  expect(events.at(-1)).toMatchObject({ event: { type: "notified" }, proof: null });
});

test("an SMS reminder is not repeated if the connection closes before the response", async () => {
  const { order } = await counter.notified();
  server.travel(12 * DAY);
  gateway.hold = new Promise(() => {});

  const firstAttempt = server.drainJobs();
  await vi.waitUntil(() => gateway.to(order.customerPhone).length === 2, POLL_OPTIONS);
  gateway.hold = undefined;
  gateway.closeConnections();
  await firstAttempt;
  await server.drainJobs();

  expect(gateway.to(order.customerPhone)).toHaveLength(2);
});

test("an email reminder is not repeated if the connection closes before the reply", async () => {
  const order = await ok(counter.notify(await counter.shelved(), ["email"]));
  server.travel(12 * DAY);
  mailbox.beforeReply = mailbox.closeConnections;

  await server.drainJobs();
  await server.drainJobs();

  expect(mailbox.to(order.customerEmail)).toHaveLength(2);
});

test("a recipient mail is not repeated if the connection closes before the reply", async () => {
  const address = await queueRecipientMail();
  mailbox.beforeReply = mailbox.closeConnections;

  await mailAfter(server);
  await mailAfter(server, 11 * MINUTE);

  expect(mailbox.to(address)).toHaveLength(1);
});

test("a recipient mail is retried if the connection was refused", async () => {
  const address = await queueRecipientMail();
  const SMTP_URL = `smtp://127.0.0.1:${await findFreePort()}`;
  context.mailer = smtpMailer({ ...context.settings, SMTP_URL });
  await mailAfter(server);
  context.mailer = mailer;

  await mailAfter(server, 11 * MINUTE);

  expect(mailbox.to(address)).toHaveLength(1);
});
