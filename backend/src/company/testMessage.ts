import { refuse, requirePhone, type TestMessage } from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { letter } from "../messaging/letter";
import { NotSent } from "../messaging/notSent";
import { adminChange } from "./adminLog";
import { adminRateLimits } from "./adminRateLimits";

async function deliver(
  { mailer, texter }: Context,
  sender: string,
  { channel, to }: TestMessage,
): Promise<void> {
  const words = `This is a test from Handtrail. Messages from ${sender} reach you here.`;
  if (channel === "email") return mailer.send(letter(to, sender, "Handtrail test mail", [words]));
  if (!texter)
    refuse("not_sent", "This server has no SMS gateway. Ask whoever runs it to set one up.");
  return texter.send(to, words);
}

/** Resolves once the mail server or the gateway has accepted it. */
export async function sendTestMessage(
  context: Context,
  caller: Caller,
  { channel, to }: TestMessage,
): Promise<TestMessage> {
  const message = {
    channel,
    to: channel === "sms" ? requirePhone("to", to, caller.site.country) : to,
  };
  await adminRateLimits.testMessage.spend(context.db, caller.user.id);
  try {
    await deliver(context, caller.company.name, message);
  } catch (error) {
    if (error instanceof NotSent) refuse("not_sent", error.message);
    throw error;
  }
  await adminChange(context, caller, (_, log) =>
    log(`Sent a test ${channel === "sms" ? "text" : "mail"}`),
  );
  return message;
}
