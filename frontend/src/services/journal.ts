import type { z } from "zod";
import type { Device, Folder } from "./device";
import { readStored } from "./stored";

/** Sorts after every page. */
const NOTE = "note";

/**
 * Pages in small files, in order, so that a change costs the same however much is held. It is for
 * what the server can send again: a write that fails is let go, so a full disk stops nothing else.
 */
export class Journal<Page> {
  private readonly folder: Folder;
  private names: string[] = [];
  private writing = Promise.resolve();
  private erased = false;

  constructor(
    private readonly device: Device,
    name: string,
    private readonly schema: z.ZodType<Page>,
  ) {
    this.folder = device.folder(name);
  }

  get length(): number {
    return this.names.length;
  }

  /** The pages that are whole, and last the note. */
  async read(): Promise<Page[]> {
    const names = (await this.folder.list()).sort();
    this.names = names.filter((name) => name !== NOTE);
    const texts = await Promise.all(
      names.map((name) => this.folder.readText(name).catch(() => null)),
    );
    return texts.flatMap((text) => readStored(this.schema, text) ?? []);
  }

  append(page: Page): Promise<void> {
    return this.write(this.nextName(), page);
  }

  /** A page that replaces the last note, for what changes too often to be appended. */
  note(page: Page): Promise<void> {
    return this.write(NOTE, page);
  }

  /** Writes a page, then removes every earlier one, another tab's too. */
  replaceAll(page: Page): Promise<void> {
    const name = this.nextName();
    this.names = [name];
    return this.write(name, page, () => this.removeWhere((other) => other < name));
  }

  async erase(): Promise<void> {
    this.erased = true;
    await this.writing;
    await this.removeWhere(() => true);
  }

  private nextName(): string {
    const place = Math.max(this.device.now(), parseInt(this.names.at(-1) ?? "0", 10) + 1);
    const name = `${String(place).padStart(16, "0")}-${this.device.newId()}.json`;
    this.names.push(name);
    return name;
  }

  private write(name: string, page: Page, then?: () => Promise<void>): Promise<void> {
    if (!this.erased)
      this.writing = this.writing
        .then(() => this.folder.writeText(name, JSON.stringify(page)))
        .then(then)
        .catch(() => undefined);
    return this.writing;
  }

  private async removeWhere(unwanted: (name: string) => boolean): Promise<void> {
    for (const name of (await this.folder.list()).filter(unwanted)) await this.folder.remove(name);
  }
}
