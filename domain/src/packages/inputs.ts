import { z } from "zod";
import { moduleSchema } from "../company/access";
import {
  idField,
  lineField,
  nameField,
  noteField,
  numberField,
  optionalField,
  reasonField,
} from "../fields";
import { carrierField } from "../scan/carriers";
import { SCAN_HINTS } from "../scan/reading";
import { readScan, readVerbatim, scanField } from "../scan/readScan";
import { imageUrlField, MIN_SIGNATURE_POINTS, NEEDS_SIGNATURE } from "./image";
import { closedReasonSchema, damageTypeSchema } from "./parcel";

/** The fields of any input that may bring a new parcel in. */
export const labelShape = {
  trackingNo: optionalField(scanField),
  carrier: optionalField(carrierField),
  /** Take the number as it stands, though it looks like a routing code or a typo. */
  verbatim: z.boolean().optional(),
  /** "New parcel, same number": a closed record with this number is not a duplicate. */
  reuseNumber: z.boolean().optional(),
};
export type LabelInput = z.infer<z.ZodObject<typeof labelShape>>;

/** Replaces a raw scan by its tracking number, so that a 2D code's names are never stored. */
export function readLabel<T extends LabelInput>(input: T, context: z.RefinementCtx): T {
  if (!input.trackingNo) return input;
  const reading = (input.verbatim ? readVerbatim : readScan)(input.trackingNo);
  if (!("reject" in reading)) {
    return { ...input, trackingNo: reading.trackingNo, carrier: input.carrier ?? reading.carrier };
  }
  context.addIssue({ code: "custom", path: ["trackingNo"], message: SCAN_HINTS[reading.reject] });
  return z.NEVER;
}

const BAD_WEIGHT = "Enter a weight from 0.001 to 10,000 kg.";
const BAD_PIECES = "Enter a whole number from 1 to 999.";

const measures = {
  weightKg: optionalField(numberField(z.number(BAD_WEIGHT).min(0.001).max(10_000))),
  pieces: optionalField(numberField(z.int(BAD_PIECES).min(1).max(999))),
};

const noted = z.object({ note: noteField });
const placed = noted.extend({ locationId: optionalField(idField) });
const fromDesk = noted.extend({ recipientEmployeeId: optionalField(idField) });

// Strict, so that a PATCH of a field that cannot be edited is refused rather than ignored.
const correction = z.strictObject({
  carrier: carrierField.optional(),
  ...measures,
  note: noteField,
});

export const parcelInputs = {
  "package.created": z
    .object({
      ...labelShape,
      module: moduleSchema,
      trackingNo: scanField,
      ...measures,
      note: noteField,
    })
    .transform(readLabel),
  "package.collected": fromDesk.extend(labelShape).transform(readLabel),
  "package.assigned": noted.extend({ recipientEmployeeId: idField }),
  "package.addressee_unknown": noted.extend({ addressee: nameField }),
  "package.in_transit": noted,
  "package.attempted": noted,
  "package.held": placed,
  "package.delivered": noted.extend({
    signatureUrl: imageUrlField(NEEDS_SIGNATURE),
    strokePoints: z.int().min(MIN_SIGNATURE_POINTS, NEEDS_SIGNATURE).optional(),
    signedBy: lineField(120).min(1, "Enter the name of the person who signed."),
    /** Whom the screen named. If the parcel is someone else's by now, the delivery conflicts. */
    recipientEmployeeId: optionalField(idField),
  }),
  "package.desk_pickup": fromDesk,
  "package.transferred_mailroom": placed,
  "package.received": noted,
  /** A null location says that the parcel is not in the bin on record. */
  "package.relocated": noted.extend({ locationId: idField.nullable() }),
  "package.other": z.object({ note: reasonField }),
  "package.photo": z.object({ photoUrl: imageUrlField("This is not a photo's address.") }),
  "package.damaged": correction.extend({
    damaged: z.boolean().default(true),
    damageType: optionalField(damageTypeSchema),
  }),
  "package.edited": correction,
  "package.closed": noted.extend({ closedReason: closedReasonSchema }),
  "package.reopened": z.object({ note: reasonField }),
  "package.moved_to_mailroom": noted,
};
