import { idField, ROLE_NAMES, type User } from "@handtrail/domain";
import { z } from "zod";
import { findCaller } from "../auth/caller";
import type { Sql } from "../db/database";
import { enqueue, type Job } from "../jobs/queue";
import { letter } from "../messaging/letter";

/** An invitation holds no secret: it says where to ask for a sign-in code. */
const sendInvitation: Job<Pick<User, "id" | "companyId">> = {
  name: "send_invitation",
  payload: z.object({ id: idField, companyId: idField }),
  async run({ db, mailer, texter, settings: { PUBLIC_URL } }, { id, companyId }) {
    const invited = await findCaller(db, companyId, id);
    if (!invited?.user.active) return;
    const { user, company, site } = invited;
    const subject = `${company.name} has invited you to Handtrail`;
    if (user.email) {
      const blocks = [
        `Hello ${user.name},`,
        `${subject}, which records who has held each parcel. Your role is ${ROLE_NAMES[user.role]}, at ${site.name}.`,
        `Sign in with ${user.email}. There is no password: we mail you a code.`,
        { link: PUBLIC_URL, label: "Open Handtrail" },
        `If the phone app asks for a server address, enter ${PUBLIC_URL}`,
      ];
      await mailer.send(letter(user.email, company.name, subject, blocks));
    } else if (user.phone) {
      await texter?.send(user.phone, `${subject}. Sign in with ${user.phone} at ${PUBLIC_URL}`);
    }
  },
};

export function queueInvitation(tx: Sql, { id, companyId }: User): Promise<void> {
  return enqueue(tx, sendInvitation, { id, companyId }, { key: `invitation ${id}`, attempts: 12 });
}

export const companyJobs: Job[] = [sendInvitation];
