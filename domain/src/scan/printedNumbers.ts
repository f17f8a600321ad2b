import type { Carrier } from "./carriers";
import * as check from "./checkDigits";

interface PrintedForm {
  shape: RegExp;
  carrier: Carrier | null;
  passes?: check.CheckRule;
  /** The shape is so particular that a failed check means a typo, not another carrier. */
  distinctive?: true;
  /** Wins over other forms of the same shape when the barcode was Interleaved 2 of 5. */
  interleaved?: true;
}

const sscc = (prefix: string, carrier: Carrier | null): PrintedForm => ({
  shape: new RegExp(`^(?=${prefix})\\d{20}$`),
  carrier,
  passes: check.gs1,
  distinctive: true,
});

const s10 = (country: string, carrier: Carrier): PrintedForm => ({
  shape: new RegExp(`^[A-Z]{2}\\d{9}${country}$`),
  carrier,
  passes: check.s10,
  distinctive: true,
});

/** Numbers as carriers print them, most specific first. */
const PRINTED_FORMS: PrintedForm[] = [
  { shape: /^1Z[A-Z0-9]{15}\d$/, carrier: "ups", passes: check.ups, distinctive: true },
  { shape: /^9[1-5](\d{20}|\d{24})$/, carrier: "usps", passes: check.gs1, distinctive: true },
  { shape: /^94\d{28}$/, carrier: "usps", passes: check.gs1 },
  sscc("00340434", "dhl"),
  sscc("003735", "postnord"),
  sscc("00370", "bring"),
  sscc("00", null),
  { shape: /^(0[1-9]|[127]\d|9[1-5])\d{18}$/, carrier: "usps", passes: check.gs1 },
  s10("GB", "royal_mail"),
  s10("NO", "bring"),
  s10("(SE|DK)", "postnord"),
  s10("NL", "postnl"),
  s10("DE", "dhl"),
  s10("US", "usps"),
  s10("CA", "canada_post"),
  s10("AU", "auspost"),
  { shape: /^[A-Z]{2}\d{9}[A-Z]{2}$/, carrier: null, passes: check.s10 },
  { shape: /^JD(\d{18}|\d{9,10})$/, carrier: "dhl" },
  { shape: /^JD\d{16}$/, carrier: "yodel" },
  { shape: /^\d{10}$/, carrier: "dhl", passes: check.dhlWaybill },
  { shape: /^\d{12}$/, carrier: "fedex", passes: check.fedex },
  { shape: /^\d{12}$/, carrier: "dhl", passes: check.identcode, interleaved: true },
  { shape: /^\d{12}$/, carrier: "gls", passes: check.glsGerman, interleaved: true },
  { shape: /^\d{12}$/, carrier: "purolator", passes: check.luhn },
  { shape: /^\d{12}$/, carrier: "gls", passes: check.gs1, interleaved: true },
  { shape: /^\d{15}$/, carrier: "fedex", passes: check.gs1 },
  { shape: /^\d{16}$/, carrier: "canada_post", passes: check.gs1 },
  { shape: /^(?!J?JD)(\d{2})?[A-Z][A-Z0-9]{2}\d{18}$/, carrier: "auspost", passes: check.gs1 },
  { shape: /^3S[A-Z]([A-Z0-9]{10}|[A-Z0-9]{12})$/, carrier: "postnl" },
  { shape: /^TB[ACM]\d{12}$/, carrier: "amazon" },
  { shape: /^[CD]\d{14}$/, carrier: "ontrac", passes: check.alternating },
  { shape: /^H0[A-Z0-9]{14}$/, carrier: "evri" },
];

/** The form that a number has and passes the check of. */
export function printedFormOf(number: string, symbology?: string): PrintedForm | undefined {
  const forms = PRINTED_FORMS.filter(
    ({ shape, passes }) => shape.test(number) && (passes?.(number) ?? true),
  );
  return forms.find((form) => symbology === "itf14" && form.interleaved) ?? forms[0];
}

export function looksMistyped(number: string): boolean {
  return (
    !printedFormOf(number) &&
    PRINTED_FORMS.some((form) => form.distinctive && form.shape.test(number))
  );
}
