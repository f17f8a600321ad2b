import { actionEnvelopeSchema, type ImageKind, outcomeSchema } from "@handtrail/domain";
import { z } from "zod";

/** A release that changes what is stored raises this, and still reads every earlier format. */
const FORMAT = 1;

const bookkeepingSchema = z.object({
  /** Its place in the queue. */
  place: z.number(),
  /** Shared by the actions of one save on one record, which the user counts as one. */
  saveId: z.string(),
  /** The tracking or order number, to name it by when its record is not at hand. */
  label: z.string(),
  userName: z.string(),
  /** The deactivated user who did it, if an admin has taken it over from their outbox. */
  onBehalfOf: z.string().optional(),
  /** How often it was sent without getting a verdict. */
  attempts: z.int(),
  /** How many of those times the server failed on this very action. */
  faults: z.int(),
  /** Set once it lost a conflict or was refused. It then waits for a person. */
  parked: outcomeSchema.nullable(),
  /** A person has dismissed it or applied it again. It stays until the server knows. */
  settled: z.boolean(),
});

export interface OutboxItem extends z.infer<typeof bookkeepingSchema> {
  action: z.infer<typeof actionEnvelopeSchema>;
}

const { id, type: op, payload, at: createdAt, ...madeOn } = actionEnvelopeSchema.shape;

export const storedItemSchema = bookkeepingSchema
  .extend({ format: z.literal(FORMAT), id, op, payload, createdAt, madeOn: z.object(madeOn) })
  .transform(({ format, id, op, payload, createdAt, madeOn, ...bookkeeping }): OutboxItem => ({
    ...bookkeeping,
    action: { id, type: op, payload, at: createdAt, ...madeOn },
  }));

export function storedItem({
  action,
  ...bookkeeping
}: OutboxItem): z.input<typeof storedItemSchema> {
  const { id, type: op, payload, at: createdAt, ...madeOn } = action;
  return { format: FORMAT, id, op, payload, createdAt, madeOn, ...bookkeeping };
}

/** The kind of image that an action goes up with. The image's id and file name are the action's id. */
export function imageKindOf({ type }: Pick<OutboxItem["action"], "type">): ImageKind | undefined {
  if (type === "package.photo") return "photo";
  return type === "package.delivered" ? "signature" : undefined;
}

export const isPhoto = (item: OutboxItem): boolean => imageKindOf(item.action) === "photo";

export function countSaves(items: readonly OutboxItem[]): number {
  return new Set(items.map((item) => item.saveId)).size;
}

/** What the user did in one go to one record. */
export interface Save {
  id: string;
  items: [OutboxItem, ...OutboxItem[]];
}

export function pendingSaves(items: readonly OutboxItem[]): Save[] {
  const saves = new Map<string, Save>();
  for (const item of items.filter(({ parked }) => !parked)) {
    const save = saves.get(item.saveId);
    if (save) save.items.push(item);
    else saves.set(item.saveId, { id: item.saveId, items: [item] });
  }
  return [...saves.values()];
}

/** The ids of the parked actions, and of the unsent ones that build on them and so must lose too. */
export function lostIn(items: readonly OutboxItem[]): Set<string> {
  const lost = new Set<string>();
  for (const { action, parked } of items)
    if (parked || (action.after && lost.has(action.after))) lost.add(action.id);
  return lost;
}
