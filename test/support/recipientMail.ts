import { MINUTE } from "@handtrail/domain";
import { mailRecipients } from "../../backend/src/recipients/jobs";

/** Lets time pass on the server, then does the job that it runs every minute. */
export function mailAfter(server, wait = 6 * MINUTE) {
  server.travel(wait);
  return mailRecipients.run(server.context, undefined, { last: true });
}
