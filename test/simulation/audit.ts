import { isDeepStrictEqual } from "node:util";
import { believedTime, MINUTE, parcelStatusSchema, RECENT } from "@handtrail/domain";
import { cleanImage } from "../../backend/src/media/cleanImage";
import { IMAGE_FIELDS, mediaKeyOf } from "../../backend/src/media/imageSql";
import { ORDER_FIELDS } from "../../backend/src/orders/orderSql";
import { SKELETON_FIELDS } from "../../backend/src/packages/eventSql";
import { PARCEL_FIELDS } from "../../backend/src/packages/parcelSql";
import { OUTCOME_FIELDS } from "../../backend/src/sync/outcomeSql";
import { Outbox } from "../../frontend/src/services/outbox";
import { imageKindOf } from "../../frontend/src/services/outboxItem";

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

function groups(rows, field) {
  const grouped = new Map();
  for (const row of rows) if (!grouped.get(row[field])?.push(row)) grouped.set(row[field], [row]);
  return grouped;
}

async function evidenceOf({ db }, { company }, phones) {
  const all = (table, fields, order = "id") =>
    db.rows(`SELECT ${fields} FROM ${table} WHERE company_id = $1 ORDER BY ${order}`, [company.id]);
  const events = await all("events", SKELETON_FIELDS, "package_id, seq");
  const outboxes = await Promise.all(phones.map(({ app }) => Outbox.allOn(app.session.device)));
  const left = outboxes.flat().flatMap(({ items }) => items.get());
  return {
    parcels: await all("packages", PARCEL_FIELDS),
    orders: await all("orders", ORDER_FIELDS),
    outcomes: byId(await all("outcomes", OUTCOME_FIELDS)),
    images: byId(await all("images", IMAGE_FIELDS)),
    openConflicts: byId(await all("open_conflicts", "id")),
    ofParcel: groups(events, "packageId"),
    ofAction: groups(events, "actionId"),
    onPhones: new Map(left.map((item) => [item.action.id, item])),
  };
}

function* onceOrParked({ saved, givenUp }, { outcomes, ofAction, onPhones, openConflicts }) {
  for (const id of ofAction.keys()) if (!saved.has(id)) yield `${id} was never saved on a phone`;
  for (const { id, type, userId } of saved.values()) {
    const [outcome, item, events = []] = [outcomes.get(id), onPhones.get(id), ofAction.get(id)];
    const { result = "unknown", duplicate } = outcome ?? {};
    const name = `${type} ${id} (${result})`;
    const distinct = new Set(events.map((event) => event.packageId + event.type));
    const isRecorded = result === "applied" || result === "conflict";
    if (distinct.size < events.length) yield `${name} is on the server twice`;
    if (isRecorded ? events.length === 0 && !duplicate : events.length > 0)
      yield `${name} has ${events.length} events`;
    if (events.some((event) => event.userId !== userId)) yield `${name} went as another user's`;
    if (item && (!item.parked || item.settled)) yield `${name} is still waiting to be sent`;
    if (item?.parked?.result === "fault") yield `${name} made the server fail`;
    if ((result === "applied") === (!!item || givenUp.has(id)))
      yield `${name} ${result === "applied" ? "was parked all the same" : "was lost unseen"}`;
    if (openConflicts.has(id) !== (result === "conflict" && !givenUp.has(id)))
      yield `${name} is wrongly ${openConflicts.has(id) ? "open" : "closed"} for admins`;
  }
}

function* inEachPhonesOrder({ saved }, { ofAction }) {
  const [lastTime, lastSeq] = [new Map(), new Map()];
  // Photos go beside the queue.
  for (const { id, type, userId } of saved.values()) {
    for (const { recordedAt, packageId, seq } of (type !== "package.photo" && ofAction.get(id)) ||
      []) {
      if (recordedAt < lastTime.get(userId) || seq < lastSeq.get(userId + packageId))
        yield `${type} ${id} overtook an earlier action`;
      lastTime.set(userId, recordedAt);
      lastSeq.set(userId + packageId, seq);
    }
  }
}

function replay(events) {
  const state = { status: null, version: 0, photoCount: 0, eventCount: events.length };
  for (const { type, facts, statusAfter } of events.filter(({ applied }) => applied)) {
    // An order's parcels mirror the order, whatever the event on one of them is called.
    if (facts.orderNo) state.status = statusAfter;
    else if (parcelStatusSchema.options.includes(type)) state.status = type;
    if (type === "photo") state.photoCount++;
    else if (type !== "other") state.version++;
  }
  return state;
}

function* equalToTheirHistory(_, { parcels, ofParcel }) {
  const ofOrder = groups(parcels, "orderId");
  for (const parcel of parcels) {
    const { id, trackingNo, orderId } = parcel;
    const events = ofParcel.get(id);
    if (!isDeepStrictEqual(parcel, { ...parcel, ...replay(events) }))
      yield `${trackingNo} differs from a replay of its events`;
    const related = (orderId ? ofOrder.get(orderId) : [parcel]).flatMap((p) => ofParcel.get(p.id));
    if (groups(related, "userId").size === 1 && events.some(({ applied }) => !applied))
      yield `${trackingNo} shows a phone in conflict with itself`;
    if (events.some((e) => Date.parse(believedTime(e)) > Date.parse(e.recordedAt) + 5 * MINUTE))
      yield `${trackingNo} shows a time in the future`;
  }
}

async function* withTheirImages({ saved, media }, { ofAction, images, onPhones }, phones) {
  const cleaned = new Map();
  for (const action of saved.values()) {
    const kind = imageKindOf(action);
    if (!kind || !ofAction.has(action.id)) continue;
    const taken = Buffer.from(await action.image.arrayBuffer());
    const key = taken.toString("base64");
    if (!cleaned.has(key)) cleaned.set(key, await cleanImage(taken, kind));
    const image = images.get(action.id);
    const stored = image && (await media.read(mediaKeyOf(image)).catch(() => undefined));
    if (!stored?.equals(cleaned.get(key))) yield `the ${kind} of ${action.id} did not arrive`;
  }
  const files = phones.flatMap(({ disk }) => disk.files("images-")).length;
  const needed = [...onPhones.values()].filter(({ action }) => imageKindOf(action)).length;
  if (files !== needed) yield `the phones hold ${files} images for ${needed} parked ones`;
}

function* agreedByAllPhones({ clock }, { parcels, orders }, phones) {
  const oldest = new Date(clock.now() - RECENT).toISOString();
  const recent = (rows) =>
    byId(rows.filter(({ finishedAt }) => !finishedAt || finishedAt > oldest));
  for (const [index, { shift }] of phones.entries()) {
    const view = shift.view.get();
    const { modules } = view.profile;
    const held = recent([...view.parcels(), ...view.orders()]);
    const due = recent(
      [...parcels, ...orders].filter((r) => modules.includes(r.module ?? "click_collect")),
    );
    for (const id of new Set([...held.keys(), ...due.keys()]))
      if (!isDeepStrictEqual(held.get(id), due.get(id)))
        yield `phone ${index + 1} disagrees with the server on ${id}`;
  }
}

const CHECKS = [
  onceOrParked,
  inEachPhonesOrder,
  equalToTheirHistory,
  withTheirImages,
  agreedByAllPhones,
];

/** What a healed run must show. Gives each broken promise in words, and how the actions ended. */
export async function audit(context, world, phones) {
  const evidence = await evidenceOf(context, world, phones);
  const failures = [];
  for (const check of CHECKS)
    for await (const failure of check({ ...world, media: context.media }, evidence, phones))
      failures.push(failure);
  const results = { applied: 0, conflict: 0, refused: 0 };
  for (const id of world.saved.keys()) results[evidence.outcomes.get(id)?.result ?? "refused"]++;
  return { failures, counts: { ...results, images: evidence.images.size } };
}
