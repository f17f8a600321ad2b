import {
  deadlineWords,
  isLocked,
  isOverdue,
  PICKUP_PAGE,
  QR_IMAGE,
  qrTokenField,
} from "@handtrail/domain";
import express, { Router } from "express";
import type { Context } from "../context";
import { hostedPage } from "../http/hostedPage";
import { html, type Markup } from "../http/html";
import { qrPicture } from "./codes";
import { noticeByToken, storeOf } from "./noticeSql";
import { getOrder } from "./orderSql";

const SCRIPT_PATH = `${PICKUP_PAGE}/show.js`;

// Takes the token from the fragment and sends it in a body, which is never logged.
const SCRIPT = `const pass = document.getElementById("pass");
async function show() {
  try {
    const answer = await fetch("${PICKUP_PAGE}", { method: "POST", body: location.hash.slice(1, 100) });
    if (!answer.ok) throw new Error(answer.statusText);
    pass.innerHTML = await answer.text();
  } catch {
    pass.textContent = "Your QR code could not be loaded. Reload this page, or give the PIN from your message.";
  }
}
addEventListener("hashchange", show);
show();
`;

const FRAME = hostedPage(
  "Your pickup code",
  html`<div id="pass" aria-live="polite">
      <p>If no QR code appears here, give the PIN from your message at the counter.</p>
    </div>
    <script src="${SCRIPT_PATH}"></script>`,
);

const NO_PASS = html`<p>
  This link is no longer valid. If your order is still waiting, open the newest message from the
  store, or ask at the counter for a new code.
</p>`;

/** Links get forwarded, so this names the store and nothing of the customer or the order. */
async function passFor({ db, clock }: Context, token: string): Promise<Markup> {
  const notice = await noticeByToken(db, token);
  if (!notice?.live) return NO_PASS;
  const order = await getOrder(db, notice.companyId, notice.orderId);
  if (!order.pinExpiresAt || isOverdue(order, clock().getTime())) return NO_PASS;
  const { company, site } = await storeOf(db, order);
  const picture = `data:image/png;base64,${(await qrPicture(token)).toString("base64")}`;
  const code = isLocked(order)
    ? html`<p>
        This code was locked after too many wrong tries. Ask at the counter for a new one.
      </p>`
    : html`<p>Show this at the counter, or give the PIN from your message.</p>
        <img src="${picture}" alt="${QR_IMAGE.alt}" width="264" height="264" />`;
  return html`${code}
    <dl>
      <dt>Collect from</dt>
      <dd>${company.name}, ${site.name}</dd>
      ${site.address && html`<dd>${site.address}</dd>`}
      <dt>Collect by</dt>
      <dd>${deadlineWords(order.pinExpiresAt, company.timezone, "long")}</dd>
    </dl>`;
}

/** The page that a text message links to, since a text cannot hold the QR code itself. */
export function pickupPage(context: Context): Router {
  return Router()
    .use(PICKUP_PAGE, (_, response, next) => {
      response.set("Cache-Control", "no-store");
      next();
    })
    .get(PICKUP_PAGE, (_, response) => void response.send(FRAME))
    .get(SCRIPT_PATH, (_, response) => void response.type("js").send(SCRIPT))
    .post(PICKUP_PAGE, express.text({ limit: "1kb" }), async (request, response) => {
      const token = qrTokenField.safeParse(request.body).data;
      response.send((token ? await passFor(context, token) : NO_PASS).text);
    });
}
