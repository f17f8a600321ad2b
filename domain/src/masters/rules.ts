import type { Rules, Verdict } from "../actions/rule";
import type { Step } from "../actions/step";
import { LIMITS } from "../limits";
import { parcelByNumber, receivedHere, takeIn } from "../packages/intake";
import { found, refuse, refuseField } from "../refusal";
import { countOf } from "../words";
import { masterUnder, refuseAsTaken, scannedCarton } from "./cartons";
import type { NextLeg } from "./inputs";
import { masterOnLabel, paperUrl } from "./label";
import { cartonsOn, putOn, takeOff } from "./load";
import type { Master } from "./master";

export const SHIPPING_NEEDS_CARTON = "A master needs at least one carton to ship.";

// A master's actions need a connection and run one at a time under its lock, so none names a version.
const DONE: Verdict = { basis: null };
const ALREADY_DONE: Verdict = { basis: null, duplicate: true };

function masterInHand(step: Step): Master {
  step.requireModule("crossdock");
  return found(step.ledger.masters.get(step.recordId), "master shipment");
}

function onThisDock(step: Step): Master {
  const master = masterInHand(step);
  if (master.status === "shipped")
    refuse("master_shipped", `Master ${master.reference} has already shipped.`);
  if (master.siteId !== step.site.id)
    refuse("wrong_site", `Master ${master.reference} is at another site.`);
  return master;
}

function loading(step: Step): Master {
  const master = onThisDock(step);
  if (master.status === "closed")
    refuse(
      "master_closed",
      `Master ${master.reference} is closed. Reopen it to change its cartons.`,
    );
  return master;
}

function arriving(step: Step): Master {
  const master = masterInHand(step);
  if (master.status !== "shipped")
    refuse("master_not_shipped", `Master ${master.reference} has not shipped yet.`);
  if (master.siteId === step.site.id)
    refuse("wrong_site", `Master ${master.reference} was shipped from this site.`);
  return master;
}

function freeReference(step: Step, typed?: string | null): string {
  const fromId = (length: number): string => `M-${step.recordId.slice(-length).toUpperCase()}`;
  const choices = typed ? [typed] : [fromId(8), fromId(12)];
  return (
    choices.find((reference) => !masterOnLabel(step.ledger, reference)) ??
    refuseField("reference", `Another master has the reference ${choices[0]}.`)
  );
}

function setStatus(step: Step, status: "open" | "closed"): Verdict {
  const master = onThisDock(step);
  if (master.status === status) return ALREADY_DONE;
  step.changeMaster(master, { status, finishedAt: null });
  for (const carton of cartonsOn(step.ledger, master.id)) {
    step.remark(carton, status === "closed" ? "master_closed" : "master_reopened");
  }
  return DONE;
}

function destinationOf(step: Step, { destination, destinationSiteId }: NextLeg): string {
  if (!destinationSiteId)
    return destination ?? refuseField("destination", "Enter an address, or choose a site.");
  const site = found(step.ledger.sites.get(destinationSiteId), "site");
  if (site.id === step.site.id)
    refuseField("destinationSiteId", "Choose a site other than this one.");
  return [site.name, site.address].filter(Boolean).join("\n");
}

export const masterRules = {
  "master.created": (step, { reference }) => {
    step.requireModule("crossdock");
    const twin = step.ledger.masters.get(step.recordId);
    // The form was sent again, since its answer was lost.
    if (twin?.siteId === step.site.id && twin.reference === (reference ?? twin.reference))
      return ALREADY_DONE;
    if (twin) refuse("id_taken", `Master ${twin.reference} was already started with this id.`);
    step.changeMaster(
      {
        id: step.recordId,
        companyId: step.actor.companyId,
        siteId: step.site.id,
        reference: freeReference(step, reference),
        status: "open",
        childCount: 0,
        weightKg: 0,
        unweighedCount: 0,
        shortCount: 0,
        extraCount: 0,
        nextCarrier: null,
        destination: null,
        destinationSiteId: null,
        sscc: null,
        labelUrl: null,
        createdAt: step.at,
        updatedAt: step.at,
        shippedAt: null,
        arrivedAt: null,
        finishedAt: null,
        version: 0,
      },
      {},
    );
    return DONE;
  },

  "master.child_added": (step, label) => {
    const master = loading(step);
    let carton = scannedCarton(step, master, label);
    if (carton?.masterId === master.id) return ALREADY_DONE;
    if (carton?.status === "consolidated") refuseAsTaken(step, carton);
    if (master.childCount >= LIMITS.masterChildren)
      refuse("master_full", `A master holds at most ${countOf(LIMITS.masterChildren, "carton")}.`);
    if (carton?.status === "shipped" && carton.siteId === master.siteId && !label.stillHere) {
      const { reference } = masterUnder(step, carton);
      refuse(
        "carton_shipped",
        `${carton.trackingNo} was shipped from here on master ${reference}.`,
      );
    }
    if (carton && (carton.status === "shipped" || carton.siteId !== master.siteId))
      carton = step.move(carton, "received", receivedHere(step));
    putOn(step, master, carton ?? takeIn(step, label, { id: step.action.id, module: "crossdock" }));
    return DONE;
  },

  "master.child_removed": (step, { packageId }) => {
    const master = loading(step);
    const carton = found(step.ledger.packages.get(step.realId(packageId)), "package");
    if (carton.masterId !== master.id) return ALREADY_DONE;
    takeOff(step, master, carton);
    return DONE;
  },

  "master.closed": (step) => setStatus(step, "closed"),
  "master.reopened": (step) => setStatus(step, "open"),

  "master.discarded": (step) => {
    const master = onThisDock(step);
    if (master.finishedAt) return ALREADY_DONE;
    if (master.childCount > 0)
      refuse("master_not_empty", "Take the cartons off this master first.");
    step.changeMaster(master, { status: "closed", finishedAt: step.at });
    return DONE;
  },

  "master.shipped": (step, payload) => {
    const { nextCarrier, destinationSiteId = null, sscc = null } = payload;
    if (masterInHand(step).status === "shipped") return ALREADY_DONE;
    const master = onThisDock(step);
    if (master.status === "open") refuse("master_open", "Close this master before shipping it.");
    if (master.childCount === 0) refuse("master_empty", SHIPPING_NEEDS_CARTON);
    const destination = destinationOf(step, payload);
    step.changeMaster(master, {
      status: "shipped",
      nextCarrier,
      destination,
      destinationSiteId,
      sscc,
      labelUrl: paperUrl(master.id, "label"),
      shippedAt: step.at,
      finishedAt: destinationSiteId ? null : step.at,
    });
    // These events are the manifest: being events, they never change.
    for (const carton of cartonsOn(step.ledger, master.id)) {
      const { trackingNo, weightKg, pieces, damageType } = carton;
      const facts = { trackingNo, weightKg, pieces, damageType, nextCarrier };
      step.move(carton, "shipped", { status: "shipped" }, { facts, details: { destination } });
    }
    return DONE;
  },

  "master.unloaded": (step, label) => {
    const master = arriving(step);
    let carton = scannedCarton(step, master, label);
    if (carton?.masterId === master.id) {
      step.move(carton, "received", receivedHere(step));
      return DONE;
    }
    if (carton?.siteId === step.site.id && carton.status !== "shipped") return ALREADY_DONE;
    // It was scanned on to one pallet and put on another.
    if (carton?.status === "consolidated")
      carton = takeOff(step, masterUnder(step, carton), carton);
    if (carton) step.move(carton, "extra", receivedHere(step), { master });
    else takeIn(step, label, { id: step.action.id, module: "crossdock" }, { master }, "extra");
    step.changeMaster(master, { extraCount: master.extraCount + 1 });
    return DONE;
  },

  "master.arrived": (step, { whole }) => {
    const master = arriving(step);
    if (master.arrivedAt) return ALREADY_DONE;
    let shortCount = 0;
    for (const carton of cartonsOn(step.ledger, master.id)) {
      // On a long journey, its number may have passed to a newer parcel.
      if (whole && parcelByNumber(step.ledger, carton.trackingNo)?.id === carton.id) {
        step.move(carton, "received", receivedHere(step));
      } else {
        step.remark(carton, "short");
        shortCount++;
      }
    }
    step.changeMaster(master, { arrivedAt: step.at, finishedAt: step.at, shortCount });
    return DONE;
  },
} satisfies Partial<Rules>;
