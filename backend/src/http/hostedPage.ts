import { MARK_SVG, palette, tones } from "@handtrail/domain";
import { html, Markup } from "./html";

const STYLE = new Markup(`<style>
* { box-sizing: border-box; }
body { margin: 0; background: ${palette.card}; color: ${palette.text}; font: 15px/1.45 system-ui, Roboto, sans-serif; overflow-wrap: anywhere; }
header { position: relative; overflow: hidden; padding: 40px 16px 56px; background: ${palette.tealDark}; color: ${palette.card}; text-align: center; font-size: 20px; font-weight: 800; }
header::before, header::after { content: ""; position: absolute; border-radius: 50%; background: ${palette.sheen}; }
header::before { width: 220px; height: 220px; top: -80px; right: -60px; }
header::after { width: 160px; height: 160px; bottom: -50px; left: -50px; }
header svg { display: block; width: 96px; height: 96px; margin: 0 auto 12px; padding: 14px; border: 2px solid ${palette.tealLight}; border-radius: 50%; background: ${palette.sheen}; overflow: visible; }
main { position: relative; margin-top: -24px; padding: 32px max(24px, 50% - 200px); border-radius: 32px 32px 0 0; background: ${palette.card}; }
h1 { margin: 0 0 4px; font-size: 24px; font-weight: 800; }
p { margin: 0 0 24px; color: ${palette.secondary}; }
label { display: block; margin-bottom: 4px; font-size: 13px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; border-radius: 10px; font: inherit; }
input { padding: 12px; border: 2px solid ${palette.rule}; background: ${palette.muted}; color: inherit; font-size: 17px; }
input:focus { border-color: ${palette.teal}; outline: none; }
input[aria-invalid="true"] { border-color: ${tones.bad.text}; }
button { margin-top: 16px; padding: 14px; border: 0; background: ${palette.teal}; color: ${palette.card}; font-weight: 700; cursor: pointer; }
button:active { transform: scale(0.96); }
a { display: block; margin-top: 8px; padding: 14px; color: ${palette.teal}; font-weight: 700; text-align: center; text-decoration: none; }
img { display: block; max-width: 100%; height: auto; margin: -16px auto 0; image-rendering: pixelated; }
dl { margin: 0; padding: 4px 16px 16px; border-radius: 16px; background: ${palette.muted}; }
dt { margin-top: 12px; color: ${palette.secondary}; font-size: 12px; font-weight: 700; }
dd { margin: 0; }
dt + dd { font-weight: 700; }
[role="alert"] { margin: 4px 0 0; color: ${tones.bad.text}; font-size: 13px; font-weight: 600; }
</style>`);

/** The frame of the pages that the server shows by itself, outside the app. */
export function hostedPage(title: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Handtrail</title>
        ${STYLE}
      </head>
      <body>
        <header>${new Markup(MARK_SVG)}Handtrail</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.text;
}
