import type { Carrier } from "./carriers";

/** What to tell the person holding the scanner, for each way a scan can be turned away. */
export const SCAN_HINTS = {
  routing_code: "That is the routing barcode. Scan the main barcode, by the tracking number.",
  product_barcode: "That is a product barcode. Scan the shipping label instead.",
  scan_main_barcode: "That code holds only part of the number. Scan the main barcode.",
  no_tracking_number: "That code holds no tracking number. Scan the main barcode.",
  ambiguous: "That barcode can be read in two ways. Type the number printed under it.",
  bad_check_digit: "That number fails its check digit. Compare it with the label.",
  too_short: "A tracking number has at least 4 characters.",
  too_long: "A tracking number has at most 40 characters.",
  invalid_characters: "A tracking number has only letters, digits and hyphens.",
} as const;
export type ScanReject = keyof typeof SCAN_HINTS;

export type Reading = { trackingNo: string; carrier: Carrier | null } | { reject: ScanReject };

export const GROUP_SEPARATOR = "\u001d";
