import {
  isClosed,
  mayMove,
  orderByNumber,
  parcelByNumber,
  parcelsOfOrder,
} from "@handtrail/domain";
import { lostWorkIn } from "../../frontend/src/services/attention";

const AT_HAND = 12;

// A move that is named twice is twice as likely.
const MOVES = [
  ...["assigned", "assigned", "assigned", "in_transit", "in_transit", "attempted", "held"],
  ...["delivered", "delivered", "desk_pickup", "transferred_mailroom", "received", "received"],
  ...["relocated", "other", "closed"],
];

/** Mostly a number that this phone has at hand, sometimes a new one, sometimes a colleague's. */
function nextNumber(world, phone, colleagues) {
  const { dice } = world;
  const holder = dice.chance(0.1) ? dice.pick(colleagues) : phone;
  if (holder.numbers.length > 0 && dice.chance(0.8)) return dice.pick(holder.numbers);
  phone.numbers = [world.newNumber(), ...phone.numbers.slice(0, AT_HAND)];
  return phone.numbers[0];
}

function photographs({ dice, photos }, { id: recordId }) {
  const photo = () => ({ type: "package.photo", recordId, imageUri: dice.pick(photos) });
  const damage = { type: "package.damaged", recordId, values: { damageType: "wet" } };
  return dice.pick([[photo()], [photo(), damage], [photo(), photo(), damage]]);
}

function mailroomWork(world, { ledger, profile }, trackingNo) {
  const { dice, employees, bins } = world;
  const parcel = parcelByNumber(ledger, trackingNo);
  if (!parcel || isClosed(parcel)) {
    const values = { module: "internal_ops", trackingNo, reuseNumber: !!parcel };
    return [{ type: "package.created", recordId: dice.id(), values }];
  }
  if (dice.chance(0.06)) return photographs(world, parcel);
  const move = dice.pick(MOVES.filter((each) => mayMove(parcel, each, profile.user)));
  const values = {
    assigned: { recipientEmployeeId: dice.pick(employees).id },
    held: { locationId: dice.pick(bins).id },
    relocated: { locationId: dice.pick(bins).id },
    delivered: { signedBy: "A. Recipient", recipientEmployeeId: parcel.recipientEmployeeId },
    closed: { closedReason: "lost" },
    other: { note: "Label is torn" },
  }[move];
  const imageUri = move === "delivered" ? world.signature : undefined;
  return [{ type: `package.${move}`, recordId: parcel.id, values, imageUri }];
}

function counterWork(world, { ledger }, orderNo) {
  const { dice, bins } = world;
  const order = orderByNumber(ledger, orderNo);
  if (!order) {
    const values = { orderNo, customerName: "Cam Customer" };
    return [{ type: "order.created", recordId: dice.id(), values }];
  }
  const parcels = parcelsOfOrder(ledger, order.id);
  if (dice.chance(0.04)) return photographs(world, dice.pick(parcels));
  if (dice.chance(0.15)) return [{ type: "order.parcel_added", recordId: order.id }];
  const type = parcels.every((parcel) => parcel.locationId) ? "order.relocated" : "order.shelved";
  return [{ type, recordId: order.id, values: { locationId: dice.pick(bins).id } }];
}

/** One thing that the phone's user does. Whatever the app confirms as saved is noted for the audit. */
export async function doSomeWork(world, phone, colleagues) {
  const { dice, saved, givenUp } = world;
  const { shift } = phone;
  const view = shift.view.get();
  const { user } = view.profile;
  const lost = dice.chance(0.04) && dice.pick(lostWorkIn(view));
  const intentsFor = user.role === "clerk" ? mailroomWork : counterWork;
  try {
    if (lost) await (dice.chance(0.6) ? shift.applyAgain(lost.id) : shift.dismiss(lost.id));
    else await shift.record(...intentsFor(world, view, nextNumber(world, phone, colleagues)));
  } catch (error) {
    // The app said no, so the user knows that nothing was saved.
    if (error.problem) return;
    throw error;
  }
  for (const { action, settled } of shift.outbox.items.get()) {
    if (settled) givenUp.add(action.id);
    if (saved.has(action.id)) continue;
    saved.set(action.id, {
      ...action,
      userId: user.id,
      image: await shift.outbox.images.open(action.id),
    });
    world.trace(action.type, action.id);
  }
}
