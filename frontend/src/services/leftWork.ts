import type { Device } from "./device";
import { Outbox } from "./outbox";
import { countSaves } from "./outboxItem";

/** What one user has left on this phone: unsent, or parked and not dealt with. */
export interface LeftWork {
  server: string;
  userId: string;
  userName: string;
  count: number;
}

export async function workLeftOn(device: Device): Promise<LeftWork[]> {
  return (await Outbox.allOn(device)).flatMap(({ server, userId, items }) => {
    const waiting = items.get();
    const last = waiting.at(-1);
    return last ? { server, userId, userName: last.userName, count: countSaves(waiting) } : [];
  });
}
