import { once } from "node:events";
import { createServer } from "node:http";
import { hostedPage } from "../backend/src/http/hostedPage";
import { html, Markup } from "../backend/src/http/html";
import type { Mail, Mailer } from "../backend/src/messaging/mailer";
import type { Texter } from "../backend/src/messaging/texter";

const KEPT = 100;

function withImages({ html: page, attachments = [] }: Mail): string {
  return attachments.reduce(
    (text, { cid, content }) =>
      text.replace(`cid:${cid}`, `data:image/png;base64,${content.toString("base64")}`),
    page,
  );
}

/** Stands in for the mail server and the SMS gateway: messages show in the terminal and on a page. */
export class Inbox {
  /** Off while the demo is seeded, whose messages would bury the logins. */
  echo = false;
  private messages: Markup[] = [];

  readonly mailer: Mailer = {
    send: async (mail) =>
      this.keep(`Mail to ${mail.to}: ${mail.subject}`, mail.text, new Markup(withImages(mail))),
  };

  readonly texter: Texter = {
    send: async (to, text) => this.keep(`Text to ${to}`, text, html`<p>${text}</p>`),
  };

  /** Always on loopback, since it shows sign-in codes. */
  async serve(port: number): Promise<string> {
    const server = createServer((_, response) => {
      response.setHeader("Content-Type", "text/html; charset=utf-8");
      response.end(
        hostedPage(
          "Dev inbox",
          html`<p>Newest first. Reload for more.</p>
            ${this.messages}`,
        ),
      );
    });
    await once(server.listen(port, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${port}`;
  }

  private keep(heading: string, text: string, body: Markup): void {
    this.messages = [
      html`<article>
        <h3>${heading}</h3>
        ${body}
      </article>`,
      ...this.messages,
    ].slice(0, KEPT);
    if (this.echo)
      console.log(`\n${heading}\n${text.replaceAll("\n\n", "\n").replace(/^/gm, "  ")}\n`);
  }
}
