import { z } from "zod";
import { idField, lineField, optionalField, textField } from "../fields";
import { labelShape, readLabel } from "../packages/inputs";
import { carrierField } from "../scan/carriers";
import { scanField } from "../scan/readScan";

// At 203 dpi, Code 128 holds 31 letters across a four-inch label.
const referenceField = lineField(30)
  .toUpperCase()
  .regex(/^[A-Z0-9-]{4,}$/, "Use 4 to 30 letters, digits and hyphens.");

/** Keeps its lines, but not the tabs and blank lines that come with pasting. */
const addressField = textField(300).overwrite((text) =>
  text.replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " ")).normalize(),
);

const cartonShape = { ...labelShape, trackingNo: scanField };

export const nextLegSchema = z.object({
  nextCarrier: carrierField,
  /** An address. Left out when the master goes to one of the company's sites. */
  destination: optionalField(addressField),
  destinationSiteId: optionalField(idField),
});
export type NextLeg = z.infer<typeof nextLegSchema>;

export const masterInputs = {
  "master.created": z.object({ reference: optionalField(referenceField) }),
  "master.child_added": z
    .object({
      ...cartonShape,
      /** It was shipped from this site on record, but was left behind or has come back. */
      stillHere: z.boolean().optional(),
    })
    .transform(readLabel),
  "master.child_removed": z.object({ packageId: idField }),
  "master.closed": z.object({}),
  "master.reopened": z.object({}),
  "master.discarded": z.object({}),
  "master.shipped": nextLegSchema.extend({ sscc: z.string().optional() }),
  "master.unloaded": z.object(cartonShape).transform(readLabel),
  /** Cartons that were not scanned off are received if `whole`, and otherwise recorded as short. */
  "master.arrived": z.object({ whole: z.boolean("Say whether the pallet is accepted whole.") }),
};
