import {
  type Action,
  type ActionType,
  Draft,
  imageUrl,
  kindOf,
  type LedgerView,
  type Outcome,
  parsePayload,
  type Payload,
  type Profile,
  type QueueableType,
  realId,
  Refusal,
} from "@handtrail/domain";
import type { Device } from "./device";
import { imageKindOf, isPhoto, OUTBOX_FORMAT, type OutboxItem } from "./outboxItem";
import { foresee, type WorkView } from "./workView";

/** What a screen asks for. The values are as the form holds them, and are checked here. */
export type Intent<Types extends ActionType = ActionType> = {
  [T in Types]: {
    type: T;
    /** For a new record, a new id. */
    recordId: string;
    values?: Partial<Record<keyof Payload<T>, unknown>>;
    /** Where the photo or the signature is now. */
    imageUri?: string;
  };
}[Types];

export function actionFor(
  { type, recordId, values, imageUri }: Intent,
  ledger: LedgerView,
  profile: Profile,
  device: Device,
): Action {
  const id = device.newId();
  const image = imageUri && { [`${imageKindOf({ type })}Url`]: imageUrl(id) };
  const record = ledger[kindOf(type)].get(realId(ledger, recordId));
  return {
    id,
    type,
    recordId: record?.id ?? recordId,
    version: record?.version,
    at: new Date(device.now()).toISOString(),
    siteId: profile.user.siteId,
    revision: profile.company.revision,
    payload: parsePayload(type, { ...values, ...image }),
  };
}

/** The unsent action that a new one on this record builds on. Photos stand outside every chain. */
function predecessor(
  recordId: string,
  queue: readonly OutboxItem[],
  ledger: LedgerView,
): string | undefined {
  const orderId = ledger.packages.get(recordId)?.orderId;
  const recordOf = ({ action }: OutboxItem): string => realId(ledger, action.recordId);
  const last = queue.findLast(
    (item) => !item.parked && !isPhoto(item) && [recordId, orderId].includes(recordOf(item)),
  );
  // An order's action moves its parcels' versions too, but its result speaks only of the order's.
  return last && recordOf(last) === recordId ? last.action.id : undefined;
}

export interface Plan {
  items: OutboxItem[];
  imageUris: Map<string, string>;
  outcomes: Outcome[];
}

/** Turns intents into outbox items, or throws the first refusal that the phone can foresee. */
export function planIntents(
  intents: Intent<QueueableType>[],
  view: WorkView,
  device: Device,
  firstPlace: number,
): Plan {
  const { profile } = view;
  const ledger = new Draft(view.ledger);
  const plan: Plan = { items: [], imageUris: new Map(), outcomes: [] };
  const saveIds = new Map<string, string>();
  for (const intent of intents) {
    const action = actionFor(intent, ledger, profile, device);
    if (action.version && imageKindOf(action) !== "photo") {
      action.after = predecessor(action.recordId, [...view.items, ...plan.items], ledger);
    }
    const { outcome, writes } = foresee({ ...action, after: null }, ledger, profile);
    if (outcome.result === "refused" && outcome.problem) throw Refusal.of(outcome.problem);
    ledger.absorb(writes);

    const recordId = outcome.recordId ?? action.recordId;
    const saveId = saveIds.get(recordId) ?? action.id;
    saveIds.set(recordId, saveId);
    const label =
      ledger.packages.get(recordId)?.trackingNo ?? `Order ${ledger.orders.get(recordId)?.orderNo}`;
    const place = firstPlace + plan.items.length;
    plan.items.push({
      format: OUTBOX_FORMAT,
      place,
      action,
      saveId,
      label,
      userName: profile.user.name,
      faults: 0,
      parked: null,
    });
    plan.outcomes.push(outcome);
    if (intent.imageUri) plan.imageUris.set(action.id, intent.imageUri);
  }
  return plan;
}
