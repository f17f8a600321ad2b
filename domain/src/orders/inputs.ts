import { z } from "zod";
import { isBinCode, sizeSchema } from "../directory/location";
import { emailField, idField, lineField, nameField, optionalField, reasonField } from "../fields";
import { LIMITS } from "../limits";
import { labelShape, readLabel } from "../packages/inputs";
import { typedPhoneField } from "../phone";
import { bareScan } from "../scan/readScan";
import { channelSchema } from "./notices";
import { readPickupCode } from "./pickup";

const NEEDS_NUMBER = "Scan or type the order number.";

/** Shops number their orders as they like, so none of the rules for tracking numbers apply. */
export const orderNoField = z
  .string(NEEDS_NUMBER)
  .overwrite(bareScan)
  .refine((scan) => !readPickupCode(scan), "That is a customer's pickup code. Use it under Pickup.")
  .refine((scan) => !isBinCode(scan), "That is a bin's barcode. Scan the order number.")
  .pipe(lineField(40).toUpperCase().min(1, NEEDS_NUMBER));

const customer = z.object({
  customerName: nameField,
  customerEmail: optionalField(emailField),
  customerPhone: optionalField(typedPhoneField),
});

/** A label that is already logged attaches that parcel. No label makes a parcel with a house number. */
const parcel = z.object(labelShape);

const shelving = z.object({
  locationId: idField,
  /** Left out, this means every parcel that the action suits. */
  packageIds: z.array(idField).min(1).max(LIMITS.orderParcels).optional(),
  size: sizeSchema.optional(),
  chilled: z.boolean().optional(),
});

export const orderInputs = {
  "order.created": parcel.extend({ orderNo: orderNoField, ...customer.shape }).transform(readLabel),
  "order.parcel_added": parcel.transform(readLabel),
  "order.parcel_removed": z.object({ packageId: idField }),
  "order.shelved": shelving,
  "order.relocated": shelving,
  "order.edited": customer.partial().strict(),
  "order.returned": z.object({ note: reasonField }),
  "order.notified": z.object({ noticeId: idField, channels: z.array(channelSchema) }),
  "order.code_missed": z.object({}),
  "order.picked_up": z.object({}),
};
