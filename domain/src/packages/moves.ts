import type { Role } from "../company/access";
import { isClosed, type Parcel, type ParcelStatus } from "./parcel";

/** Who holds the phone, and where. */
export interface Handler {
  role: Role;
  siteId: string;
}

type Permits = (parcel: Parcel, handler: Handler) => boolean;

const open: Permits = (parcel) => !isClosed(parcel);
const inMailroom = (parcel: Parcel): boolean =>
  parcel.module === "internal_ops" && !isClosed(parcel);
const onItsOwn = (parcel: Parcel): boolean =>
  !isClosed(parcel) && !parcel.orderId && parcel.status !== "consolidated";

function from(...statuses: ParcelStatus[]): Permits {
  return (parcel) => inMailroom(parcel) && statuses.includes(parcel.status);
}

/** From when a parcel has its recipient until it is signed for. */
export const ON_ITS_WAY: ParcelStatus[] = ["assigned", "in_transit", "held", "attempted"];

/** The status table: what may be done to a parcel as it stands. */
const MOVES = {
  assigned: from("received", ...ON_ITS_WAY),
  addressee_unknown: from("received"),
  delivered: from(...ON_ITS_WAY),
  in_transit: from(...ON_ITS_WAY),
  attempted: from(...ON_ITS_WAY),
  held: from(...ON_ITS_WAY),
  desk_pickup: inMailroom,
  transferred_mailroom: inMailroom,
  received: (parcel, handler) =>
    parcel.status === "shipped"
      ? !isClosed(parcel) && parcel.siteId !== handler.siteId
      : from("desk_pickup", "transferred_mailroom")(parcel, handler),
  moved_to_mailroom: (parcel) =>
    parcel.module === "crossdock" && parcel.status === "received" && !isClosed(parcel),
  relocated: (parcel) => onItsOwn(parcel) && parcel.status !== "shipped",
  other: open,
  photo: open,
  damaged: open,
  edited: open,
  closed: onItsOwn,
  reopened: (parcel, { role }) =>
    role === "admin" && (parcel.status === "delivered" || parcel.closedReason !== null),
} satisfies Record<string, Permits>;

export type Move = keyof typeof MOVES;

export function mayMove(parcel: Parcel, move: Move, handler: Handler): boolean {
  return MOVES[move](parcel, handler);
}

/** The step that a parcel is waiting for, which a screen offers as its main button. */
export function expectedMove(parcel: Parcel, handler: Handler): Move | undefined {
  const likely: Move[] = ["delivered", "received", "assigned"];
  return likely.find((move) => mayMove(parcel, move, handler));
}
