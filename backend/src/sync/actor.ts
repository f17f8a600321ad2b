import {
  type Actor,
  found,
  requireAdmin,
  requireDeactivated,
  type Sender,
} from "@handtrail/domain";
import { type Caller, findCaller } from "../auth/caller";
import type { Context } from "../context";
import type { Keyring } from "../secrets";

export interface ServerActor extends Actor {
  /** With these the server vouches for the events that it writes. */
  keys: Keyring;
}

export function actorOf(
  { clock, keys }: Pick<Context, "clock" | "keys">,
  { company, user, role, subscribed }: Caller,
): ServerActor {
  return {
    companyId: company.id,
    userId: user.id,
    userName: user.name,
    role,
    subscribed,
    now: clock().toISOString(),
    keys,
  };
}

async function handingIn(context: Context, admin: Caller, userId: string): Promise<ServerActor> {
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
): Promise<ServerActor> {
  const actor = onBehalfOf
    ? await handingIn(context, caller, onBehalfOf)
    : actorOf(context, caller);
  return {
    ...actor,
    phoneNow: sentAt,
    subscribedAt: (revision) => caller.moduleHistory[revision - 1] ?? [],
  };
}
