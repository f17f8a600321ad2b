import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { waitUntil } from "./waitUntil";

/** A real SMTP server that keeps what it accepts. Set `refuseWith` to a reply code to turn mail away. */
export async function startMailbox() {
  const mails = [];
  const read = new Set();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(
        mailbox.refuseWith &&
          Object.assign(new Error("Refused"), { responseCode: mailbox.refuseWith }),
      ),
    onData: (stream, _session, done) =>
      simpleParser(stream, { keepCidLinks: true }).then(async (mail) => {
        mails.push(mail);
        await mailbox.beforeReply?.();
        done();
      }, done),
  });
  // A sender that is killed resets its connection.
  smtp.on("error", () => undefined);
  const sockets = new Set();
  smtp.server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const mailbox = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    refuseWith: undefined,
    /** If set, awaited after a mail is stored and before the reply to DATA. */
    beforeReply: undefined,
    closeConnections: () => sockets.forEach((socket) => socket.destroy()),
    to: (address) => mails.filter((mail) => mail.to.text === address),
    /** The next unread mail to an address. */
    async next(address) {
      const mail = await waitUntil(
        () => mailbox.to(address).find((m) => !read.has(m)),
        `a mail to ${address}`,
      );
      read.add(mail);
      return mail;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
