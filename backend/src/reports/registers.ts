import {
  carrierName,
  DAMAGE_NAMES,
  type Master,
  MASTER_STAGE_NAMES,
  type MasterLine,
  masterLineSchema,
  masterRegisterQuerySchema,
  masterStage,
  MODULE_NAMES,
  type Order,
  type OrderLine,
  orderLineSchema,
  orderRegisterQuerySchema,
  type Parcel,
  type ParcelLine,
  parcelLineSchema,
  parcelRegisterQuerySchema,
  standingName,
  STATUS_NAMES,
} from "@handtrail/domain";
import type { z } from "zod";
import { searchMasters } from "../masters/search";
import { searchOrders } from "../orders/reads";
import { searchParcels } from "../packages/search";
import { parcelLines, withSiteNames } from "./names";
import type { Register } from "./register";

const PAGING = { cursor: true, limit: true } as const;
const parcelFilters = parcelRegisterQuerySchema.omit(PAGING);
const orderFilters = orderRegisterQuerySchema.omit(PAGING);
const masterFilters = masterRegisterQuerySchema.omit(PAGING);

export const parcelRegister: Register<z.infer<typeof parcelFilters>, Parcel, ParcelLine> = {
  name: "packages",
  filters: parcelFilters,
  pageQuery: parcelRegisterQuerySchema,
  line: parcelLineSchema,
  search: searchParcels,
  describe: parcelLines,
  sheet: {
    cells: {
      "Tracking number": (line) => line.trackingNo,
      Module: (line) => MODULE_NAMES[line.module],
      Status: standingName,
      Carrier: (line) => carrierName(line.carrier),
      Site: (line) => line.siteName,
      Recipient: (line) => line.personName,
      Department: (line) => line.department,
      Location: (line) => line.binName,
      Order: (line) => line.orderNo,
      Master: (line) => line.masterReference,
      Pieces: (line) => line.pieces,
      "Weight (kg)": (line) => line.weightKg,
      Damage: (line) => (line.damaged ? DAMAGE_NAMES[line.damageType ?? "other"] : null),
      Photos: (line) => line.photoCount,
    },
    times: { Received: (line) => line.createdAt, Finished: (line) => line.finishedAt },
  },
};

export const orderRegister: Register<z.infer<typeof orderFilters>, Order, OrderLine> = {
  name: "orders",
  module: "click_collect",
  filters: orderFilters,
  pageQuery: orderRegisterQuerySchema,
  line: orderLineSchema,
  search: (sql, { company }, request) => searchOrders(sql, company.id, request),
  describe: withSiteNames,
  sheet: {
    cells: {
      "Order number": (line) => line.orderNo,
      Status: (line) => STATUS_NAMES[line.status],
      Site: (line) => line.siteName,
      Customer: (line) => line.customerName,
      Email: (line) => line.customerEmail,
      Phone: (line) => line.customerPhone,
      "Failed attempts": (line) => line.failedAttempts,
    },
    times: {
      Received: (line) => line.createdAt,
      "Codes expire": (line) => line.pinExpiresAt,
      Finished: (line) => line.finishedAt,
    },
  },
};

export const masterRegister: Register<z.infer<typeof masterFilters>, Master, MasterLine> = {
  name: "masters",
  module: "crossdock",
  filters: masterFilters,
  pageQuery: masterRegisterQuerySchema,
  line: masterLineSchema,
  search: (sql, { company }, request) => searchMasters(sql, company.id, request),
  describe: withSiteNames,
  sheet: {
    cells: {
      Reference: (line) => line.reference,
      Status: (line) => MASTER_STAGE_NAMES[masterStage(line)],
      Site: (line) => line.siteName,
      Cartons: (line) => line.childCount,
      "Weight (kg)": (line) => line.weightKg,
      "Cartons not weighed": (line) => line.unweighedCount,
      "Next carrier": (line) => line.nextCarrier && carrierName(line.nextCarrier),
      Destination: (line) => line.destination,
      SSCC: (line) => line.sscc,
      Short: (line) => line.shortCount,
      Extra: (line) => line.extraCount,
    },
    times: {
      Opened: (line) => line.createdAt,
      Shipped: (line) => line.shippedAt,
      Arrived: (line) => line.arrivedAt,
    },
  },
};
