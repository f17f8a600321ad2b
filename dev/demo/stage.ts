import { randomUUID } from "node:crypto";
import {
  type ActionType,
  found,
  gs1CheckDigit,
  HOUR,
  type ImageKind,
  MINUTE,
  parsePayload,
  readScan,
} from "@handtrail/domain";
import type { Caller } from "../../backend/src/auth/caller";
import type { Context } from "../../backend/src/context";
import { addImage } from "../../backend/src/media/images";
import { perform, writing } from "../../backend/src/sync/writePath";
import { cartonPhoto, scribble } from "./pictures";

/** Plays past work through the product's own services, on a clock that it sets. */
export class Stage {
  readonly context: Context;
  private time = Date.now();
  private serial = 4_172_658;

  constructor(real: Context) {
    this.context = { ...real, clock: () => new Date(Math.min(this.time, Date.now())) };
  }

  rewind(hours: number): void {
    this.time = Date.now() - hours * HOUR;
  }

  wait(minutes: number): void {
    this.time += minutes * MINUTE;
  }

  /** Performs an action, on a new record unless `recordId` is given. Returns the record id. */
  async performAction(
    caller: Caller,
    type: ActionType,
    values: object = {},
    recordId: string = randomUUID(),
  ): Promise<string> {
    const action = {
      type,
      recordId,
      version: await this.getVersion(recordId),
      payload: parsePayload(type, values),
    };
    await writing(this.context.db, (tx) => perform(this.context, tx, caller, action));
    return recordId;
  }

  private async getVersion(recordId: string): Promise<number | undefined> {
    const [record] = await this.context.db.rows<{ version: number }>(
      "SELECT version FROM packages WHERE id = $1 UNION ALL SELECT version FROM orders WHERE id = $1",
      [recordId],
    );
    return record?.version;
  }

  async picture(caller: Caller, packageId: string, kind: ImageKind): Promise<string> {
    const bytes = await (kind === "photo" ? cartonPhoto() : scribble(this.serial));
    return (await addImage(this.context, caller, packageId, randomUUID(), bytes, { kind })).url;
  }

  /** A new number, valid for one of several carriers. */
  trackingNo(): string {
    const serial = (this.serial += 7919);
    const usps = `94001118992231${serial}`;
    const guesses = (shape: (check: number) => string): string[] =>
      Array.from({ length: 10 }, (_, check) => shape(check));
    const forms = [
      guesses((check) => `1Z7Q4W2X03${serial}${check}`),
      guesses((check) => `VB6${serial}${check}GB`),
      [`JD01460000739${serial}`],
      [`TBA38401${serial}`],
      [usps + gs1CheckDigit(usps)],
    ];
    return found(
      nth(forms, serial).find((number) => "trackingNo" in readScan(number)),
      "check digit",
    );
  }
}

/** Goes round a list. */
export function nth<T>(list: readonly T[], index: number): T {
  return found(list[index % list.length], "item");
}
