import type { Payload } from "../actions/action";
import { aliasOf, type Rules } from "../actions/rule";
import type { Step, Telling } from "../actions/step";
import { type Module, requireAdmin, requireSubscription } from "../company/access";
import { takesParcels } from "../directory/employee";
import { LIMITS } from "../limits";
import { reweigh } from "../masters/load";
import { found, refuse } from "../refusal";
import { imageIdIn, type ImageKind, NEEDS_SIGNATURE } from "./image";
import type { LabelInput } from "./inputs";
import { parcelByNumber, parcelOnLabel, receivedHere, takeIn } from "./intake";
import { mayMove, type Move } from "./moves";
import { type Parcel, type ParcelStatus, standingName } from "./parcel";

export const DAMAGE_NEEDS_PHOTO = "Add at least one photo to mark a package damaged.";

type MovePayload<M extends Move> = Payload<`package.${M}`>;
type Change<P> = (parcel: Parcel, payload: P, step: Step) => Partial<Parcel>;
type AnyPayload = Partial<
  MovePayload<"delivered"> &
    MovePayload<"damaged"> &
    MovePayload<"held"> &
    MovePayload<"closed"> &
    MovePayload<"photo"> &
    MovePayload<"addressee_unknown">
>;

function imageDigest(step: Step, parcel: Parcel, url: string, kind: ImageKind): string | undefined {
  const image = step.ledger.images.get(imageIdIn(url));
  if (image?.kind !== kind || step.realId(image.packageId) !== parcel.id) {
    refuse("image_missing", kind === "signature" ? NEEDS_SIGNATURE : "The photo was not uploaded.");
  }
  return image.sha256;
}

/** What the event says. It is the same whether the action is applied or loses a conflict. */
function tell(step: Step, parcel: Parcel, payload: AnyPayload): Telling {
  const { carrier, weightKg, pieces, damaged, damageType, closedReason } = payload;
  const { note, signedBy, signatureUrl, photoUrl, addressee } = payload;
  const url = signatureUrl ?? photoUrl;
  return {
    note,
    recipient: payload.recipientEmployeeId ? step.employee(payload.recipientEmployeeId) : undefined,
    into: payload.locationId ? step.location(payload.locationId) : undefined,
    facts: { carrier, weightKg, pieces: pieces ?? undefined, damaged, damageType, closedReason },
    details: {
      signedBy,
      signatureUrl,
      photoUrl,
      imageSha256: url && imageDigest(step, parcel, url, signatureUrl ? "signature" : "photo"),
      ...(addressee && { recipientName: addressee }),
    },
  };
}

function parcelInHand(step: Step): Parcel {
  const parcel = found(step.ledger.packages.get(step.recordId), "package");
  step.requireModule(parcel.module);
  return parcel;
}

function moving<M extends Move>(move: M, change: Change<MovePayload<M>>) {
  return (step: Step, payload: MovePayload<M> & AnyPayload) => {
    const parcel = parcelInHand(step);
    if (move === "reopened") requireAdmin(step.actor);
    const telling = tell(step, parcel, payload);
    const meantForAnother =
      move === "delivered" &&
      telling.recipient &&
      telling.recipient.id !== parcel.recipientEmployeeId;
    if (step.isStale(parcel) || meantForAnother) return step.lose([parcel], move, telling);
    if (!mayMove(parcel, move, { role: step.actor.role, siteId: step.site.id })) {
      refuse(
        "wrong_status",
        `That cannot be done while the parcel is marked "${standingName(parcel)}".`,
      );
    }
    return { basis: step.move(parcel, move, change(parcel, payload, step), telling).version };
  };
}

/** Notes and photos may arrive long after they were made, so no status or version stops them. */
function remarking<M extends Move>(move: M, change: Change<MovePayload<M>>) {
  return (step: Step, payload: MovePayload<M> & AnyPayload) => {
    const parcel = parcelInHand(step);
    step.remark(parcel, move, tell(step, parcel, payload), change(parcel, payload, step));
    return { basis: step.basis };
  };
}

function bringingIn(
  step: Step,
  label: LabelInput,
  module: Module,
  arrival: Partial<Parcel>,
  telling: Telling,
): ReturnType<Rules["package.created"]> {
  step.requireModule(module);
  const twin = parcelOnLabel(step.ledger, label, module);
  if (!twin)
    return {
      basis: takeIn(step, label, { id: step.recordId, module, ...arrival }, telling, arrival.status)
        .version,
    };
  if (arrival.status)
    refuse("duplicate_open", `${twin.trackingNo} is already logged. Open it to collect it.`, {
      recordId: twin.id,
    });
  if (telling.note) step.remark(twin, "other", telling);
  return aliasOf(step, twin);
}

/** A collected parcel names whose desk it came from, who is not its recipient. */
function leavingDesk(parcel: Parcel): Partial<Parcel> {
  return parcel.status === "desk_pickup" ? { recipientEmployeeId: null } : {};
}

function putIn(step: Step, locationId?: string | null): Partial<Parcel> {
  return locationId
    ? { locationId, siteId: step.usableLocation(locationId).siteId }
    : { locationId: null };
}

const inHand = (status: ParcelStatus) => (): Partial<Parcel> => ({ status, locationId: null });

const correct: Change<MovePayload<"edited">> = (parcel, payload, step) => {
  const { carrier = parcel.carrier, weightKg = parcel.weightKg } = payload;
  reweigh(step, parcel, weightKg);
  return { carrier, weightKg, pieces: payload.pieces ?? parcel.pieces };
};

/** A finished parcel can take up work again only if its number has not gone to another. */
function requireOwnNumber(step: Step, parcel: Parcel): void {
  const successor = parcel.finishedAt && parcelByNumber(step.ledger, parcel.trackingNo);
  if (successor && !successor.finishedAt)
    refuse("number_in_use", "Another open parcel has this number now.");
}

const close = moving("closed", (_, { closedReason }) => ({ closedReason, locationId: null }));

export const parcelRules = {
  "package.created": (step, { module, weightKg = null, pieces, note, ...label }) =>
    bringingIn(step, label, module, { weightKg, pieces: pieces ?? 1 }, { note }),

  "package.collected": (step, { recipientEmployeeId: sender, note, ...label }) => {
    const recipientEmployeeId = sender ? step.employee(sender).id : null;
    return bringingIn(
      step,
      label,
      "internal_ops",
      { status: "desk_pickup", recipientEmployeeId },
      { note },
    );
  },

  "package.assigned": moving("assigned", (_, { recipientEmployeeId }, step) => {
    if (!takesParcels(step.employee(recipientEmployeeId))) {
      refuse("employee_left", "That employee is no longer active. Choose someone else.");
    }
    return { status: "assigned", recipientEmployeeId, addressee: null };
  }),
  "package.addressee_unknown": moving("addressee_unknown", (_, { addressee }) => ({
    addressee,
    recipientEmployeeId: null,
  })),
  "package.in_transit": moving("in_transit", inHand("in_transit")),
  "package.attempted": moving("attempted", inHand("attempted")),
  "package.delivered": moving("delivered", inHand("delivered")),
  "package.held": moving("held", (_, { locationId }, step) => ({
    status: "held",
    ...putIn(step, locationId),
  })),
  "package.desk_pickup": moving("desk_pickup", (parcel, payload) => ({
    status: "desk_pickup",
    locationId: null,
    recipientEmployeeId: payload.recipientEmployeeId ?? parcel.recipientEmployeeId,
  })),
  "package.transferred_mailroom": moving(
    "transferred_mailroom",
    (parcel, { locationId }, step) => ({
      status: "transferred_mailroom",
      ...putIn(step, locationId),
      ...leavingDesk(parcel),
    }),
  ),
  "package.received": moving("received", (parcel, _, step) => {
    requireOwnNumber(step, parcel);
    return { ...receivedHere(step), ...leavingDesk(parcel) };
  }),
  "package.relocated": moving("relocated", (parcel, { locationId }, step) => {
    if (locationId) step.requireElsewhere([parcel], locationId);
    else if (!parcel.locationId) refuse("same_location", "It is in no bin already.");
    return putIn(step, locationId);
  }),
  "package.moved_to_mailroom": moving("moved_to_mailroom", (_parcel, _payload, step) => {
    requireSubscription(step.actor, "internal_ops");
    return { module: "internal_ops" };
  }),

  "package.edited": moving("edited", correct),
  "package.damaged": moving("damaged", (parcel, { damaged, damageType, ...rest }, step) => {
    if (damaged && parcel.photoCount === 0) refuse("photo_needed", DAMAGE_NEEDS_PHOTO);
    return {
      ...correct(parcel, rest, step),
      damaged,
      damageType: damaged ? (damageType ?? parcel.damageType ?? "other") : null,
    };
  }),
  "package.closed": (step, payload) => {
    // Undoing a scan that proved to be a duplicate must leave the first phone's parcel open.
    const undoesTwin =
      payload.closedReason === "mis_scan" && step.action.recordId !== step.recordId;
    if (!undoesTwin) return close(step, payload);
    step.remark(parcelInHand(step), "other", { note: "A second scan of this label was undone." });
    return { basis: step.basis };
  },
  "package.reopened": moving("reopened", (parcel, _, step) => {
    requireOwnNumber(step, parcel);
    return parcel.closedReason ? { closedReason: null } : { status: "assigned" };
  }),

  "package.other": remarking("other", () => ({})),
  "package.photo": remarking("photo", ({ photoCount }) => {
    if (photoCount >= LIMITS.photosPerPackage) {
      refuse("too_many_photos", `A package holds at most ${LIMITS.photosPerPackage} photos.`);
    }
    return { photoCount: photoCount + 1 };
  }),
} satisfies Partial<Rules>;
