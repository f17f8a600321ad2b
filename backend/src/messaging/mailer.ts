import { SECOND } from "@handtrail/domain";
import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Images that the HTML shows by `cid:`. Mail clients drop data URIs. */
  attachments?: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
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
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
