import { DAY, MINUTE } from "@handtrail/domain";
import { z } from "zod";
import type { Context } from "../context";
import type { Job } from "../jobs/queue";
import { NotSent } from "../messaging/notSent";
import { bulletinOf } from "./bulletin";
import { bulletinMail } from "./bulletinMail";
import { claimNews, dropNews, type Reader, readersDue } from "./newsSql";

/** News that could not be sent for this long is no longer news. */
const SHELF_LIFE = 3 * DAY;

async function writeTo({ db, mailer, clock, log }: Context, reader: Reader): Promise<void> {
  const now = clock();
  const claimed = await claimNews(db, reader, now);
  const news = claimed.filter(({ at }) => now.getTime() - Date.parse(at) < SHELF_LIFE);
  const bulletin = news.length > 0 && (await bulletinOf(db, reader, news));
  try {
    if (bulletin) await mailer.send(bulletinMail(bulletin));
  } catch (error) {
    if (!(error instanceof NotSent)) throw error;
    log.warn({ ...reader, reason: error.message }, "a recipient's mail was not sent");
    // Keeping the rows retries the mail when the claim expires.
    if (error.passing && !error.possiblyDelivered) return;
  }
  if (claimed.length > 0) await dropNews(db, reader, now);
}

export const mailRecipients: Job = {
  name: "mail_recipients",
  payload: z.unknown(),
  schedule: "* * * * *",
  async run(context) {
    const start = context.clock();
    for (const reader of await readersDue(context.db, start)) {
      // The next minute's job goes on, so that a slow mail server does not tie up every worker.
      if (context.clock().getTime() - start.getTime() > MINUTE) return;
      await writeTo(context, reader);
    }
  },
};

export const recipientJobs: Job[] = [mailRecipients];
