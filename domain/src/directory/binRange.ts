import { z } from "zod";
import { idField, lineField } from "../fields";
import { refuseField } from "../refusal";
import { countOf } from "../words";
import { type BinPlace, locationInputSchema } from "./location";

/** How many bins are generated, or their labels printed, in one go. */
export const BINS_AT_ONCE = 2000;

export const binRangeSchema = locationInputSchema
  .pick({ siteId: true, size: true, chilled: true })
  .extend({ zones: lineField(200), shelves: lineField(200), bins: lineField(200) });
export type BinRange = z.infer<typeof binRangeSchema>;

export const generatedBinsSchema = z.object({ added: z.int(), existing: z.int() });
export type GeneratedBins = z.infer<typeof generatedBinsSchema>;

export const binLabelQuerySchema = z.object({
  /** The user's own site, if left out. */
  siteId: idField.optional(),
  zone: lineField(20).optional(),
  query: lineField(200).optional(),
  locationId: idField.optional(),
});
export type BinLabelQuery = z.infer<typeof binLabelQuerySchema>;

type Level = "zones" | "shelves" | "bins";

const THROUGH = /\s*(?:[-–—…]|\.{2,3}|\sto\s)\s*/i;
const NUMBERED = /^(\D*)(\d{1,9})$/;
const TOO_MANY = `Generate at most ${countOf(BINS_AT_ONCE, "bin")} at a time.`;

function stepsBetween(level: Level, first: number, last: number): number[] {
  if (last < first) refuseField(level, "A range runs upwards, as in 1-10 or A-F.");
  if (last - first >= BINS_AT_ONCE) refuseField(level, TOO_MANY);
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

/** "A-C", "01-12" or "S1-S4" in full. Anything without a dash is one name. */
function spellOut(level: Level, part: string): string[] {
  const [first = "", last, ...more] = part.split(THROUGH);
  if (last === undefined) return [part];
  const [, prefix, from] = NUMBERED.exec(first) ?? [];
  const [, lastPrefix, to] = NUMBERED.exec(last) ?? [];
  if (more.length === 0 && from && to && [prefix, ""].includes(lastPrefix)) {
    return stepsBetween(level, Number(from), Number(to)).map(
      (number) => prefix + String(number).padStart(from.length, "0"),
    );
  }
  if (more.length > 0 || !/^([A-Z] [A-Z]|[a-z] [a-z])$/.test(`${first} ${last}`))
    refuseField(level, `“${part}” is not a range. Write one like 1-10, A-F or S01-S12.`);
  return stepsBetween(level, first.charCodeAt(0), last.charCodeAt(0)).map((code) =>
    String.fromCharCode(code),
  );
}

function namesAt(level: Level, typed: string): string[] {
  const parts = typed.split(/[,;]/).map((part) => part.trim());
  const names = parts.filter(Boolean).flatMap((part) => spellOut(level, part));
  if (names.length === 0) refuseField(level, "Enter a name, a list or a range, such as 1-10.");
  const distinct = [...new Map(names.map((name) => [name.toLowerCase(), name])).values()];
  for (const name of distinct) {
    const fault = locationInputSchema.shape.bin.safeParse(name).error?.issues[0];
    if (fault) refuseField(level, fault.message);
  }
  return distinct;
}

/** Every bin on every shelf in every zone. */
export function binsInRange(range: Record<Level, string>): BinPlace[] {
  const zones = namesAt("zones", range.zones);
  const shelves = namesAt("shelves", range.shelves);
  const bins = namesAt("bins", range.bins);
  const count = zones.length * shelves.length * bins.length;
  if (count > BINS_AT_ONCE) refuseField("bins", `That makes ${countOf(count, "bin")}. ${TOO_MANY}`);
  return zones.flatMap((zone) =>
    shelves.flatMap((shelf) => bins.map((bin) => ({ zone, shelf, bin }))),
  );
}
