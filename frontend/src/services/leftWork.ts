import type { Device } from "./device";
import { Dispatcher } from "./dispatcher";
import { Outbox } from "./outbox";
import { countSaves } from "./outboxItem";
import type { Shift } from "./shift";

/** What one user has left on this phone: unsent, or parked and not dealt with. */
export interface LeftWork {
  server: string;
  userId: string;
  userName: string;
  count: number;
}

export async function workLeftOn(device: Device): Promise<LeftWork[]> {
  return (await Outbox.allOn(device)).flatMap(({ server, userId, items }) => {
    const waiting = items.get().filter((item) => !item.settled);
    const userName = (waiting.findLast((item) => !item.onBehalfOf) ?? waiting[0])?.userName;
    return userName ? { server, userId, userName, count: countSaves(waiting) } : [];
  });
}

/**
 * Sends a deactivated user's outbox under their name and the admin's. What is not applied moves to
 * the admin's "Needs attention". Gives how many changes that is.
 */
export function handIn(admin: Shift, onBehalfOf: string): Promise<number> {
  const { device, server, workingSet } = admin;
  return admin.online("Handing in work", async (backend) => {
    // Asked first, so that "still active" parks none of the user's photos.
    await backend.sync({ actions: [], onBehalfOf });
    const outbox = new Outbox(device, server, onBehalfOf);
    await outbox.load();
    const dispatcher = new Dispatcher({ device, backend, outbox, workingSet, onBehalfOf });
    await dispatcher.sendQueue();
    await dispatcher.sendPhotos();

    const parked = [...outbox.items.get()];
    await admin.outbox.add(
      parked.map((item) => ({ ...item, onBehalfOf: item.onBehalfOf ?? onBehalfOf })),
      await outbox.imageUrisOf(parked),
    );
    await outbox.remove(parked);
    // Orphaned images are otherwise deleted at sign-in, which this user can no longer do.
    await outbox.sweep(await outbox.images.list());
    return countSaves(parked);
  });
}
