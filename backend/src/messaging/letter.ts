import { palette } from "@handtrail/domain";
import { html, type Markup } from "../http/html";
import type { Mail } from "./mailer";

/** A paragraph, a code to show large, a list, a link, or an attached image. */
export type Block =
  | string
  | { code: string }
  | { items: string[] }
  | { link: string; label: string }
  | { cid: string; alt: string };

function asText(block: Block): string {
  if (typeof block === "string") return block;
  if ("code" in block) return block.code;
  if ("items" in block) return block.items.map((item) => `- ${item}`).join("\n");
  return "link" in block ? `${block.label}: ${block.link}` : "";
}

function asHtml(block: Block): Markup {
  if (typeof block === "string") return html`<p>${block}</p>`;
  if ("items" in block)
    return html`<ul>
      ${block.items.map((item) => html`<li>${item}</li>`)}
    </ul>`;
  if ("cid" in block)
    return html`<p align="center">
      <img src="cid:${block.cid}" alt="${block.alt}" width="220" />
    </p>`;
  if ("link" in block)
    return html`<p>
      <a href="${block.link}" style="color: ${palette.teal}; font-weight: 700">${block.label}</a>
    </p>`;
  const look = `padding: 16px; border-radius: 10px; background: ${palette.tealWash}; color: ${palette.tealDark}; font-size: 32px; font-weight: 800; letter-spacing: 6px`;
  return html`<p align="center" style="${look}">${block.code}</p>`;
}

/** Sets one list of blocks as both the plain and the branded part of a mail. */
export function letter(to: string, sender: string, subject: string, blocks: Block[]): Mail {
  const page = `margin: 0; padding: 16px; background: ${palette.page}; color: ${palette.text}; font: 15px/1.5 system-ui, Roboto, sans-serif; word-break: break-word`;
  const band = `padding: 16px 24px; border-radius: 16px 16px 0 0; background: ${palette.tealDark}; color: ${palette.card}; font-size: 20px; font-weight: 800`;
  const card = `padding: 8px 24px 16px; border: 1px solid ${palette.rule}; border-radius: 0 0 16px 16px; background: ${palette.card}`;
  return {
    to,
    subject,
    text: blocks.map(asText).filter(Boolean).join("\n\n"),
    html: html`<!doctype html>
      <html lang="en">
        <head>
          <meta name="viewport" content="width=device-width, initial-scale=1" />
        </head>
        <body style="${page}">
          <div style="max-width: 480px; margin: 0 auto">
            <div style="${band}">${sender}</div>
            <div style="${card}">${blocks.map(asHtml)}</div>
          </div>
        </body>
      </html>`.text,
  };
}
