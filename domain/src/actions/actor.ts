import type { Clearance, Module, Role } from "../company/access";
import type { User } from "../company/records";
import { Refusal } from "../refusal";
import { DAY, MINUTE } from "../time";

/** Who sends a batch of actions, and when. */
export interface Actor {
  companyId: string;
  userId: string;
  userName: string;
  role: Role;
  /** The admin who hands in a deactivated user's outbox. */
  handedInBy?: { id: string; name: string };
  /** The company's modules now. */
  subscribed: readonly Module[];
  /** Its modules at an earlier revision. Given only for work that waited in an outbox. */
  subscribedAt?(revision: number): readonly Module[];
  now: string;
  /** What the phone's clock read as it sent the batch. */
  phoneNow?: string;
}

/** Queued work still counts in a module that the company has lost since it was done. */
export function clearanceUnder(
  { role, subscribed, subscribedAt }: Actor,
  revision: number,
): Clearance {
  return { role, subscribed: [...subscribed, ...(subscribedAt?.(revision) ?? [])] };
}

/** An admin hands in only the work of someone who can no longer sign in to send it. */
export function requireDeactivated({ name, active }: User): void {
  if (active)
    throw new Refusal(
      403,
      "user_active",
      `${name} is still active, and must sign in to send this work.`,
    );
}

const CLOCK_TOLERANCE = 5 * MINUTE;
const LONGEST_WAIT = 365 * DAY;

export function isImpossibleTime(at: string, { now, phoneNow = now }: Actor): boolean {
  const age = Date.parse(now) - Date.parse(at);
  const drift = Math.abs(Date.parse(now) - Date.parse(phoneNow));
  return age < -CLOCK_TOLERANCE || age > LONGEST_WAIT || drift > CLOCK_TOLERANCE;
}
