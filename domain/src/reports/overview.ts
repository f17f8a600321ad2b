import { z } from "zod";
import { moduleSchema } from "../company/access";
import { idField } from "../fields";
import { parcelLineSchema } from "./registers";

const MOST_DAYS = 92;

/** The spans into which waiting times are sorted. Each runs up to the next one's start. */
export const WAIT_BANDS = [
  { fromHours: 0, name: "Under 1 hour" },
  { fromHours: 1, name: "1–4 hours" },
  { fromHours: 4, name: "4–24 hours" },
  { fromHours: 24, name: "1–3 days" },
  { fromHours: 72, name: "3–7 days" },
  { fromHours: 168, name: "Over 7 days" },
] as const;

export const overviewQuerySchema = z.object({
  siteId: idField.optional(),
  module: moduleSchema.optional(),
  /** The period: this many of the company's days, of which today is the last. */
  days: z.coerce
    .number()
    .int()
    .min(1)
    .max(MOST_DAYS, `A period has at most ${MOST_DAYS} days.`)
    .default(30),
});
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

/** A handover is a delivery, a customer's pickup, or shipping on. */
const flow = { received: z.int(), handedOver: z.int() };
/** A count for each of `WAIT_BANDS`. */
const bands = z.array(z.int());

export const overviewSchema = z.object({
  today: z.array(z.object({ module: moduleSchema, ...flow, open: z.int() })),
  volume: z.array(z.object({ day: z.string(), ...flow })),
  handoverTimes: z.array(
    z.object({
      module: moduleSchema,
      count: z.int(),
      medianMinutes: z.int(),
      ninetiethMinutes: z.int(),
    }),
  ),
  handoverBands: bands,
  ageBands: bands,
  oldest: z.array(parcelLineSchema),
  damage: z.array(z.object({ carrier: z.string(), received: z.int(), damaged: z.int() })),
});
export type Overview = z.infer<typeof overviewSchema>;
