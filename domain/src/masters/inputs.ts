import { z } from "zod";
import { idField, lineField, optionalField, textField } from "../fields";
import { labelShape, readLabel } from "../packages/inputs";
import { carrierField } from "../scan/carriers";
import { scanField } from "../scan/readScan";

// At 203 dpi, Code 128 holds 31 letters across a four-inch label.
const referenceField = lineField(30)
  .toUpperCase()
  .regex(/^[A-Z0-9-]{4,}$/, "Use 4 to 30 letters, digits and hyphens.");

const carton = z.object({ ...labelShape, trackingNo: scanField }).transform(readLabel);

export const masterInputs = {
  "master.created": z.object({ reference: optionalField(referenceField) }),
  "master.child_added": carton,
  "master.child_removed": z.object({ packageId: idField }),
  "master.closed": z.object({}),
  "master.reopened": z.object({}),
  "master.discarded": z.object({}),
  "master.shipped": z.object({
    nextCarrier: carrierField,
    /** An address. Left out when the master goes to one of the company's sites. */
    destination: optionalField(textField(300)),
    destinationSiteId: optionalField(idField),
    sscc: z.string().optional(),
  }),
  "master.unloaded": carton,
  /** Cartons that were not scanned off are received if `whole`, and otherwise recorded as short. */
  "master.arrived": z.object({ whole: z.boolean() }),
};
