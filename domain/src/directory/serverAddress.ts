import { z } from "zod";
import { refuseField } from "../refusal";
import { bareScan } from "../scan/readScan";

export const phoneSetupSchema = z.object({
  server: z.string(),
  /** A PNG as a `data:` address. Null if phones would refuse the server, since it is not HTTPS. */
  qrImage: z.string().nullable(),
});
export type PhoneSetup = z.infer<typeof phoneSetupSchema>;

// ASCII only and no "user@", so that the host that a person confirms cannot pose as another.
const ADDRESS =
  /^(?:https:\/\/|(?=[^/?#]*\.))((?:[a-z\d-]{1,63}\.){0,9}[a-z\d-]{1,63}|\[[a-f\d:]+\])(?::([1-9]\d{0,4}))?(?:[/?#]\S*)?$/;

/** The origin in a scanned or typed address. One without a scheme is taken as HTTPS. */
export function readServerAddress(raw: string): string {
  const address = bareScan(raw).toLowerCase();
  if (address.startsWith("http:"))
    refuseField("address", "The address must start with https://, so that sign-in stays private.");
  const [, host, port = "443"] = ADDRESS.exec(address) ?? [];
  if (!host || Number(port) > 65535)
    refuseField("address", "That is not a server's address. It looks like parcels.example.com.");
  return `https://${host}${port === "443" ? "" : `:${port}`}`;
}
