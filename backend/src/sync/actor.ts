import {
  type Actor,
  found,
  requireAdmin,
  requireDeactivated,
  type Sender,
} from "@handtrail/domain";
import { type Caller, findCaller } from "../auth/caller";
import type { Context } from "../context";

export function actorOf(
  { clock }: Pick<Context, "clock">,
  { company, user, role, subscribed }: Caller,
): Actor {
  return {
    companyId: company.id,
    userId: user.id,
    userName: user.name,
    role,
    subscribed,
    now: clock().toISOString(),
  };
}

async function handingIn(context: Context, admin: Caller, userId: string): Promise<Actor> {
  requireAdmin(admin);
  const author = found(await findCaller(context.db, admin.company.id, userId), "user");
  requireDeactivated(author.user);
  return { ...actorOf(context, author), handedInBy: admin.user };
}

/** The actor for work that comes out of a phone's outbox. */
export async function outboxActor(
  context: Context,
  caller: Caller,
  { sentAt, onBehalfOf }: Sender,
): Promise<Actor> {
  const actor = onBehalfOf
    ? await handingIn(context, caller, onBehalfOf)
    : actorOf(context, caller);
  return {
    ...actor,
    phoneNow: sentAt,
    subscribedAt: (revision) => caller.moduleHistory[revision - 1] ?? [],
  };
}
