import type { Payload } from "../actions/action";
import type { Rules, Verdict } from "../actions/rule";
import type { Step } from "../actions/step";
import type { LedgerView } from "../ledger/ledger";
import { LIMITS } from "../limits";
import { parcelOnLabel, receivedHere, takeIn } from "../packages/intake";
import { isClosed, type Parcel } from "../packages/parcel";
import { found, refuse, refuseField } from "../refusal";
import { countOf } from "../words";
import { addLoad } from "./load";
import type { Master } from "./master";

// A master's actions need a connection and run one at a time under its lock, so none names a version.
const DONE: Verdict = { basis: null };
const ALREADY_DONE: Verdict = { basis: null, duplicate: true };

/** The cartons that are on a master now: loaded, or shipped and not yet taken off. */
export function cartonsOn(ledger: LedgerView, masterId: string): Parcel[] {
  return ledger.packages.where("masterId", masterId).filter((carton) => !isClosed(carton));
}

function masterInHand(step: Step): Master {
  step.requireModule("crossdock");
  return found(step.ledger.masters.get(step.recordId), "master shipment");
}

function unshipped(step: Step): Master {
  const master = masterInHand(step);
  if (master.status === "shipped")
    refuse("master_shipped", `Master ${master.reference} has already shipped.`);
  return master;
}

function loading(step: Step): Master {
  const master = unshipped(step);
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

function refuseAsTaken(step: Step, carton: Parcel): never {
  refuse(
    "carton_taken",
    `${carton.trackingNo} is on master ${found(step.masterOf(carton), "master shipment").reference}.`,
  );
}

function setStatus(step: Step, status: "open" | "closed"): Verdict {
  const master = unshipped(step);
  if (master.status === status) return ALREADY_DONE;
  step.changeMaster(master, { status, finishedAt: null });
  for (const carton of cartonsOn(step.ledger, master.id)) {
    step.remark(carton, status === "closed" ? "master_closed" : "master_reopened");
  }
  return DONE;
}

function destinationOf(step: Step, master: Master, payload: Payload<"master.shipped">): string {
  if (!payload.destinationSiteId)
    return payload.destination ?? refuseField("destination", "Enter an address, or choose a site.");
  const site = found(step.ledger.sites.get(payload.destinationSiteId), "site");
  if (site.id === master.siteId)
    refuseField("destinationSiteId", "Choose a site other than this one.");
  return [site.name, site.address].filter(Boolean).join("\n");
}

export const masterRules = {
  "master.created": (step, payload) => {
    step.requireModule("crossdock");
    const reference = payload.reference ?? `M-${step.recordId.slice(-8).toUpperCase()}`;
    if (step.ledger.masters.where("reference", reference).length > 0) {
      refuseField("reference", `Another master has the reference ${reference}.`);
    }
    if (step.ledger.masters.get(step.recordId)) refuse("id_taken", "Another master has this id.");
    step.changeMaster(
      {
        id: step.recordId,
        companyId: step.actor.companyId,
        siteId: step.site.id,
        reference,
        status: "open",
        childCount: 0,
        weightKg: 0,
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
    let carton = parcelOnLabel(step.ledger, label, "crossdock");
    if (carton?.masterId === master.id) return ALREADY_DONE;
    if (master.childCount >= LIMITS.masterChildren) {
      refuse("master_full", `A master holds at most ${countOf(LIMITS.masterChildren, "carton")}.`);
    }
    if (carton && carton.status !== "consolidated" && carton.siteId !== master.siteId) {
      carton = step.move(carton, "received", receivedHere(step));
    }
    if (carton?.masterId) refuseAsTaken(step, carton);
    carton ??= takeIn(step, label, { id: step.action.id, module: "crossdock" });
    step.move(carton, "consolidated", {
      status: "consolidated",
      masterId: master.id,
      siteId: master.siteId,
      locationId: null,
    });
    addLoad(step, master, 1, carton.weightKg ?? 0);
    return DONE;
  },

  "master.child_removed": (step, { packageId }) => {
    const master = loading(step);
    const carton = found(step.ledger.packages.get(packageId), "package");
    if (carton.masterId !== master.id) return ALREADY_DONE;
    step.move(carton, "unconsolidated", { status: "received", masterId: null });
    addLoad(step, master, -1, -(carton.weightKg ?? 0));
    return DONE;
  },

  "master.closed": (step) => setStatus(step, "closed"),
  "master.reopened": (step) => setStatus(step, "open"),

  "master.discarded": (step) => {
    const master = unshipped(step);
    if (master.childCount > 0)
      refuse("master_not_empty", "Take the cartons off this master first.");
    step.changeMaster(master, { status: "closed", finishedAt: step.at });
    return DONE;
  },

  "master.shipped": (step, payload) => {
    const { nextCarrier, destinationSiteId = null, sscc = null } = payload;
    const master = masterInHand(step);
    if (master.status === "shipped") return ALREADY_DONE;
    if (master.status === "open") refuse("master_open", "Close this master before shipping it.");
    if (master.childCount === 0)
      refuse("master_empty", "A master needs at least one carton to ship.");
    const destination = destinationOf(step, master, payload);
    step.changeMaster(master, {
      status: "shipped",
      nextCarrier,
      destination,
      destinationSiteId,
      sscc,
      labelUrl: `/api/masters/${master.id}/label.pdf`,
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
    const carton = parcelOnLabel(step.ledger, label, "crossdock");
    if (!carton)
      takeIn(step, label, { id: step.action.id, module: "crossdock" }, { master }, "extra");
    else if (carton.status === "consolidated") refuseAsTaken(step, carton);
    else if (carton.status === "received" && carton.siteId === step.site.id) return ALREADY_DONE;
    else
      step.move(carton, carton.masterId === master.id ? "received" : "extra", receivedHere(step), {
        master,
      });
    return DONE;
  },

  "master.arrived": (step, { whole }) => {
    const master = arriving(step);
    if (master.arrivedAt) return ALREADY_DONE;
    step.changeMaster(master, { arrivedAt: step.at, finishedAt: step.at });
    for (const carton of cartonsOn(step.ledger, master.id)) {
      if (whole) step.move(carton, "received", receivedHere(step));
      else step.remark(carton, "short");
    }
    return DONE;
  },
} satisfies Partial<Rules>;
