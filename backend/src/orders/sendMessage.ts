import {
  type Channel,
  customerMail,
  customerText,
  type MessageFacts,
  type Order,
  pickupLink,
  QR_IMAGE,
  requireAddress,
} from "@handtrail/domain";
import type { Context } from "../context";
import { letter } from "../messaging/letter";
import { ErrorReply, NotSent } from "../messaging/notSent";
import { decryptCodes, qrPicture } from "./codes";
import type { SendResult } from "./dispatchSql";

interface CustomerMessage extends Omit<MessageFacts, "codes"> {
  order: Order;
  encryptedCodes?: string;
}

async function handOver(
  { keys, mailer, texter, settings }: Context,
  channel: Channel,
  { encryptedCodes, ...message }: CustomerMessage,
): Promise<void> {
  const to = requireAddress(message.order, channel);
  const codes = encryptedCodes ? decryptCodes(keys, encryptedCodes) : undefined;
  const facts = {
    ...message,
    codes: codes && { pin: codes.pin, link: pickupLink(settings.PUBLIC_URL, codes.token) },
  };
  if (channel === "sms") {
    if (!texter) throw new NotSent("This server has no SMS gateway set up.", false);
    return texter.send(to, customerText(facts));
  }
  const { subject, blocks } = customerMail(facts);
  await mailer.send({
    ...letter(to, facts.company.name, subject, blocks),
    attachments: codes && [
      { cid: QR_IMAGE.cid, filename: "pickup-code.png", content: await qrPicture(codes.token) },
    ],
  });
}

/** One try on one channel. It never throws, so that one channel cannot lose another's result. */
export async function sendMessage(
  context: Context,
  channel: Channel,
  message: CustomerMessage,
  lastTry: boolean,
): Promise<SendResult> {
  try {
    await handOver(context, channel, message);
    return { channel, status: "sent", reason: null };
  } catch (error) {
    context.log.warn({ err: error, channel, orderId: message.order.id }, "message not sent");
    const failure =
      error instanceof NotSent ? error : new NotSent("The message could not be made.", true);
    const { passing, possiblyDelivered } = failure;
    // Associates read `reason`, so the protocol status goes only to the log.
    const reason = failure instanceof ErrorReply ? failure.summary : failure.message;
    // Codes had better arrive twice than never. For a reminder it is the other way round.
    const again = passing && !lastTry && (!possiblyDelivered || message.encryptedCodes);
    return { channel, status: again ? "queued" : "failed", reason };
  }
}
