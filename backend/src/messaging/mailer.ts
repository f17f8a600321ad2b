import { Readable } from "node:stream";
import { SECOND } from "@handtrail/domain";
import { createTransport } from "nodemailer";
import { faultCode } from "../db/faults";
import type { Settings } from "../settings";
import { ErrorReply, NotSent } from "./notSent";

const CONNECT_TIMEOUT = 10 * SECOND;
/** Longer, because a mail server may scan the message before it replies to DATA. */
const SOCKET_TIMEOUT = 30 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Images that the HTML shows by `cid:`. Mail clients drop data URIs. */
  attachments?: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail, or throws `NotSent`. */
  send(mail: Mail): Promise<void>;
}

/** In SMTP a 5xx reply is final. A 4xx reply, or none, is worth another try. */
function throwSmtpError(error: Error & { responseCode?: number }, transferStarted: boolean): never {
  const { responseCode } = error;
  const code = faultCode(error);
  if (responseCode) {
    const isTransient = responseCode < 500;
    const result = isTransient ? "asked us to try later" : "refused the message";
    throw new ErrorReply(`The mail server ${result}.`, `SMTP ${responseCode}`, isTransient, code);
  }
  if (transferStarted)
    throw new NotSent("The mail server did not confirm the message.", true, code, true);
  throw new NotSent("The mail server could not be reached.", true, code);
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: CONNECT_TIMEOUT,
    connectionTimeout: CONNECT_TIMEOUT,
    greetingTimeout: CONNECT_TIMEOUT,
    socketTimeout: SOCKET_TIMEOUT,
  });
  return {
    async send(mail) {
      // Nodemailer's error codes do not distinguish a failed connection from a failed transfer.
      // It reads a stream only after connecting, so `readableDidRead` does.
      const text = Readable.from(Buffer.from(mail.text));
      await transport
        .sendMail({ ...mail, text, from: MAIL_FROM })
        .catch((error: Error) => throwSmtpError(error, text.readableDidRead));
    },
  };
}
