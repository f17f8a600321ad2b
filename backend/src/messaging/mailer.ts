import { SECOND } from "@handtrail/domain";
import { createTransport } from "nodemailer";
import { faultCode } from "../db/faults";
import type { Settings } from "../settings";
import { NotSent } from "./notSent";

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
function notAccepted(error: Error & { responseCode?: number }): never {
  const { responseCode: reply } = error;
  if (!reply) throw new NotSent("The mail server could not be reached.", true, faultCode(error));
  const what = reply < 500 ? "asked us to try later" : "refused the message";
  throw new NotSent(`The mail server ${what} (SMTP ${reply}).`, reply < 500, faultCode(error));
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const wait = 10 * SECOND;
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: wait,
    connectionTimeout: wait,
    greetingTimeout: wait,
    socketTimeout: wait,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM }).catch(notAccepted);
    },
  };
}
