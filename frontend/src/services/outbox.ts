import { Refusal } from "@handtrail/domain";
import type { Device, Folder } from "./device";
import { Observable } from "./observable";
import { imageKindOf, type OutboxItem, storedItem, storedItemSchema } from "./outboxItem";
import { readStored } from "./stored";

const KEY = /^outbox\|(.+)\|([^|]+)\|([^|]+)$/;

const notStored = (): Refusal =>
  new Refusal(
    507,
    "not_stored",
    "This was not saved: the phone's storage is full or failing. Free some space and try again.",
  );

/** One user's unsent and parked actions for one server: a key for each, and a file for each image. */
export class Outbox {
  /** In order. */
  readonly items = new Observable<readonly OutboxItem[]>([]);
  readonly images: Folder;
  private readonly prefix: string;

  constructor(
    private readonly device: Device,
    readonly server: string,
    readonly userId: string,
  ) {
    this.prefix = `outbox|${server}|${userId}|`;
    this.images = device.folder(`images-${userId}`);
  }

  /** Every user's outbox that holds something, loaded. */
  static async allOn(device: Device): Promise<Outbox[]> {
    const outboxes = new Map<string, Outbox>();
    for (const key of await device.keyValues.getAllKeys()) {
      const [, server, userId] = KEY.exec(key) ?? [];
      if (server && userId && !outboxes.has(server + userId))
        outboxes.set(server + userId, new Outbox(device, server, userId));
    }
    for (const outbox of outboxes.values()) await outbox.load();
    return [...outboxes.values()];
  }

  async load(): Promise<void> {
    const keys = (await this.device.keyValues.getAllKeys()).filter((key) =>
      key.startsWith(this.prefix),
    );
    this.show(await this.read(keys));
  }

  /**
   * Follows another tab's change. A waiting action that the other tab has sent stays here until
   * this tab has sent it too: that changes nothing on the server, and brings this tab the result.
   */
  async follow(key: string): Promise<"new" | "gone" | undefined> {
    if (!key.startsWith(this.prefix)) return undefined;
    const stored = await this.read([key]);
    this.show(
      stored,
      this.items.get().filter((item) => item.parked && this.keyOf(item) === key),
    );
    if (stored.length === 0) return "gone";
    return stored.some((item) => item.attempts === 0) ? "new" : undefined;
  }

  pending(): OutboxItem[] {
    return this.items.get().filter((item) => !item.parked);
  }

  /** After all that is queued, whatever the clock says. The clock orders the work of two tabs. */
  nextPlace(): number {
    return Math.max(this.device.now(), (this.items.get().at(-1)?.place ?? 0) + 1);
  }

  /**
   * Stores new actions, with the images at the given addresses by action id, and marks the parked
   * ones that they replace as settled: all of it or none.
   */
  async add(
    items: OutboxItem[],
    imageUris: Map<string, string>,
    replaced: OutboxItem[] = [],
  ): Promise<void> {
    const written = [...items, ...replaced.map((item) => ({ ...item, settled: true }))];
    try {
      for (const [id, uri] of imageUris) await this.images.keep(id, uri);
      await this.write(written);
    } catch {
      // A browser writes the keys one by one, and may have got some of the way.
      await this.remove(items).catch(() => undefined);
      await this.write(replaced).catch(() => undefined);
      throw notStored();
    }
    this.show(written);
  }

  /** Stores changed items, except those that another tab has dealt with meanwhile. Gives the rest. */
  async update(items: OutboxItem[]): Promise<OutboxItem[]> {
    if (items.length === 0) return [];
    const stored = await this.read(items.map(this.keyOf));
    const waiting = new Set(stored.flatMap((item) => (item.parked ? [] : item.action.id)));
    const kept = items.filter(({ action }) => waiting.has(action.id));
    // On a full disk the stored item stays as it was, and gets the same answer after a restart.
    await this.write(kept).catch(() => undefined);
    this.show([...kept, ...stored.filter((item) => item.parked)], items);
    return kept;
  }

  async remove(items: OutboxItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.device.keyValues.multiRemove(items.map(this.keyOf));
    this.show([], items);
    for (const { action } of items) if (imageKindOf(action)) await this.images.remove(action.id);
  }

  /** Where the items' images are, by action id. */
  async imageUrisOf(items: OutboxItem[]): Promise<Map<string, string>> {
    const uris = new Map<string, string>();
    for (const { action } of items)
      if (await this.images.open(action.id))
        uris.set(action.id, await this.images.uriOf(action.id));
    return uris;
  }

  /** Of the given images, removes those that no stored action names. A kill can leave them behind. */
  async sweep(names: string[]): Promise<void> {
    const keys = await this.device.keyValues.getAllKeys();
    const named = new Set(keys.map((key) => KEY.exec(key)?.[3]));
    for (const name of names) if (!named.has(name)) await this.images.remove(name);
  }

  private readonly keyOf = (item: OutboxItem): string => this.prefix + item.action.id;

  /** An item of a later format is left in storage, for the release that can send it. */
  private async read(keys: string[]): Promise<OutboxItem[]> {
    const pairs = await this.device.keyValues.multiGet(keys);
    return pairs.flatMap(([, text]) => readStored(storedItemSchema, text) ?? []);
  }

  private async write(items: OutboxItem[]): Promise<void> {
    if (items.length > 0)
      await this.device.keyValues.multiSet(
        items.map((item) => [this.keyOf(item), JSON.stringify(storedItem(item))]),
      );
  }

  private show(changed: OutboxItem[], gone: OutboxItem[] = []): void {
    const replaced = new Set([...changed, ...gone].map(({ action }) => action.id));
    const others = this.items.get().filter(({ action }) => !replaced.has(action.id));
    this.items.set([...others, ...changed].sort((a, b) => a.place - b.place));
  }
}
