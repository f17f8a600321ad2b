import {
  type Action,
  type ActionType,
  Draft,
  imageUrl,
  kindOf,
  type Outcome,
  parcelByNumber,
  parsePayload,
  type Payload,
  realId,
  Refusal,
  refuseNumberReuse,
} from "@handtrail/domain";
import type { Device } from "./device";
import { imageKindOf, isPhoto, lostIn, type OutboxItem } from "./outboxItem";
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

type AnyIntent = Omit<Intent, "values"> & { values?: object };

/** The actions of one save, each made on the result of those before it. */
export class Plan {
  readonly items: OutboxItem[] = [];
  readonly imageUris = new Map<string, string>();
  private readonly ledger: Draft;
  /** What a new action may build on. Photos stand outside every chain. */
  private readonly links: OutboxItem[];
  private readonly saveIds = new Map<string, string>();

  constructor(
    private readonly view: WorkView,
    private readonly device: Device,
    private readonly firstPlace: number,
  ) {
    const lost = lostIn(view.items);
    this.links = view.items.filter((item) => !lost.has(item.action.id) && !isPhoto(item));
    this.ledger = new Draft(view.ledger);
  }

  actionFor({ type, recordId, values, imageUri }: AnyIntent): Action {
    const { ledger, device } = this;
    const { user, company } = this.view.profile;
    const id = device.newId();
    const imageKind = imageKindOf({ type });
    const image = imageUri && { [`${imageKind}Url`]: imageUrl(id) };
    const record = ledger[kindOf(type)].get(realId(ledger, recordId));
    const payload = parsePayload(type, { ...values, ...image });
    // Reusing a number depends on the action that closed its previous parcel, which may be unsent.
    const reusedNumber = "reuseNumber" in payload && payload.reuseNumber && payload.trackingNo;
    const dependency = record ?? (reusedNumber && parcelByNumber(ledger, reusedNumber));
    return {
      id,
      type,
      recordId: record?.id ?? recordId,
      version: record?.version,
      after: dependency && imageKind !== "photo" ? this.lastOn(dependency.id) : undefined,
      at: new Date(device.now()).toISOString(),
      siteId: user.siteId,
      revision: company.revision,
      payload,
    };
  }

  /**
   * Adds an action, or throws the refusal that the phone can foresee. One that repeats a lost action
   * keeps its time and its author, and is added only if it would win this time.
   */
  add(intent: AnyIntent, lost?: OutboxItem): Outcome {
    const { ledger } = this;
    const { profile } = this.view;
    const action = { ...this.actionFor(intent), ...(lost && { at: lost.action.at }) };
    const { outcome, writes } = foresee(action, ledger, profile);
    if (outcome.problem && (lost || outcome.result === "refused"))
      throw Refusal.of(outcome.problem);
    // Only a reuse of a number both creates a record and depends on an earlier action.
    const isNumberReuse = !action.version && !!lost?.action.after;
    if (isNumberReuse && outcome.duplicate) refuseNumberReuse();
    ledger.absorb(writes);

    const recordId = outcome.recordId ?? action.recordId;
    const saveId = this.saveIds.get(recordId) ?? action.id;
    this.saveIds.set(recordId, saveId);
    const item: OutboxItem = {
      place: this.firstPlace + this.items.length,
      action,
      saveId,
      label:
        ledger.packages.get(recordId)?.trackingNo ??
        `Order ${ledger.orders.get(recordId)?.orderNo}`,
      userName: lost?.userName ?? profile.user.name,
      onBehalfOf: lost?.onBehalfOf,
      attempts: 0,
      faults: 0,
      parked: null,
      settled: false,
    };
    this.items.push(item);
    if (!isPhoto(item)) this.links.push(item);
    if (intent.imageUri) this.imageUris.set(action.id, intent.imageUri);
    return outcome;
  }

  /** The unsent action that a new one on this record builds on. */
  private lastOn(recordId: string): string | undefined {
    const orderId = this.ledger.packages.get(recordId)?.orderId;
    const recordOf = ({ action }: OutboxItem): string => realId(this.ledger, action.recordId);
    const last = this.links.findLast((item) => [recordId, orderId].includes(recordOf(item)));
    // An order's action moves its parcels' versions too, but its result speaks only of the order's.
    return last && recordOf(last) === recordId ? last.action.id : undefined;
  }
}
