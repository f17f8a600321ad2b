import { z } from "zod";
import { idField, instantField, versionField } from "../fields";
import { masterInputs } from "../masters/inputs";
import { orderInputs } from "../orders/inputs";
import { parcelInputs } from "../packages/inputs";
import { parseInput } from "../refusal";

const inputs = { ...parcelInputs, ...orderInputs, ...masterInputs };

export type ActionType = keyof typeof inputs;
export type Payload<T extends ActionType> = z.output<(typeof inputs)[T]>;

/** Each type's payload. Forms and the server check input with these same schemas. */
export const ACTION_INPUTS: { [T in ActionType]: z.ZodType<Payload<T>> } = inputs;

export const actionTypeSchema = z.keyof(z.object(ACTION_INPUTS));

export const actionEnvelopeSchema = z.object({
  id: idField,
  type: actionTypeSchema,
  recordId: idField,
  /** The version of the record that the user saw. */
  version: versionField.nullish(),
  /** The phone's previous unsent action on this record. If set, its result replaces `version`. */
  after: idField.nullish(),
  at: instantField,
  siteId: idField,
  /** The company's revision when the action was made. */
  revision: versionField,
  payload: z.unknown(),
});

/** One change to one record. Everything that happens to a parcel, order or master is one. */
export type Action<T extends ActionType = ActionType> = Omit<
  z.infer<typeof actionEnvelopeSchema>,
  "type" | "payload"
> & {
  type: T;
  payload: Payload<T>;
};

export function parsePayload<T extends ActionType>(type: T, payload: unknown): Payload<T> {
  return parseInput(ACTION_INPUTS[type], payload);
}

export function parseAction(input: unknown): Action {
  const envelope = parseInput(actionEnvelopeSchema, input);
  return { ...envelope, payload: parsePayload(envelope.type, envelope.payload) };
}

export type RecordKind = "packages" | "orders" | "masters";

export function kindOf(type: ActionType): RecordKind {
  if (type.startsWith("package.")) return "packages";
  return type.startsWith("order.") ? "orders" : "masters";
}

const QUEUEABLE = [
  "package.created",
  "package.collected",
  "package.received",
  "package.assigned",
  "package.addressee_unknown",
  "package.in_transit",
  "package.attempted",
  "package.held",
  "package.delivered",
  "package.desk_pickup",
  "package.transferred_mailroom",
  "package.relocated",
  "package.other",
  "package.photo",
  "package.damaged",
  // For undoing a scan in a receiving run.
  "package.closed",
  "order.created",
  "order.parcel_added",
  "order.shelved",
  "order.relocated",
] as const satisfies ActionType[];

/** What a phone may do without signal. */
export type QueueableType = (typeof QUEUEABLE)[number];

export function isQueueable(type: ActionType): type is QueueableType {
  return QUEUEABLE.some((queueable) => queueable === type);
}

/** These rest on something that only the server can check: an upload, a sent code, a serial number. */
const SERVER_MADE = new Set<ActionType>([
  "package.photo",
  "order.notified",
  "order.code_missed",
  "order.picked_up",
  "master.shipped",
]);

export function isServerMade(type: ActionType): boolean {
  return SERVER_MADE.has(type);
}
