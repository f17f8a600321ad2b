import { z } from "zod";
import { masterSchema } from "../masters/master";
import { masterQuerySchema } from "../masters/search";
import { orderQuerySchema, orderSchema } from "../orders/order";
import { parcelSchema } from "../packages/parcel";
import { parcelQuerySchema } from "../packages/queries";

// A register is an admin's list of all records of one kind. Its lines carry names beside the ids.
export const registerNameSchema = z.enum(["packages", "orders", "masters"]);
export type RegisterName = z.infer<typeof registerNameSchema>;

const BAD_DAY = "Enter a date as year-month-day, such as 2026-03-31.";
const dayField = z.iso.date({ error: BAD_DAY, abort: true }).regex(/^2/, BAD_DAY);

/** The first and last day on which a record was made, in the company's time zone. */
export const daySpanSchema = z.object({ from: dayField.optional(), to: dayField.optional() });
export type DaySpan = z.infer<typeof daySpanSchema>;

export const parcelRegisterQuerySchema = parcelQuerySchema.extend(daySpanSchema.shape);
export const orderRegisterQuerySchema = orderQuerySchema.extend(daySpanSchema.shape);
export const masterRegisterQuerySchema = masterQuerySchema.extend(daySpanSchema.shape);

const name = z.string().nullable();

export const parcelLineSchema = parcelSchema.extend({
  siteName: name,
  /** The employee, the customer, or the name on the label. */
  personName: name,
  department: name,
  binName: name,
  orderNo: name,
  masterReference: name,
});
export type ParcelLine = z.infer<typeof parcelLineSchema>;

export const orderLineSchema = orderSchema.extend({ siteName: name });
export type OrderLine = z.infer<typeof orderLineSchema>;

export const masterLineSchema = masterSchema.extend({ siteName: name });
export type MasterLine = z.infer<typeof masterLineSchema>;

export const exportLinkSchema = z.object({ url: z.string() });
