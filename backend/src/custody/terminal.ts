import { hexField } from "@handtrail/domain";
import { SetupError } from "../settings";

/** Prints one line. Names in it are users' text, and must not steer the terminal. */
export function say(line: string): void {
  console.log(line.replace(/\p{Cc}/gu, " "));
}

export function readPublicKey(typed: string): string {
  // Also accepts the whole JSON response of GET /api/custody/key.
  const key = hexField(32).safeParse(typed.replace(/publicKey|[\s"{}:]/g, "").toLowerCase()).data;
  if (!key)
    throw new SetupError("A public key is 64 hex digits, as GET /api/custody/key gives it.");
  return key;
}
