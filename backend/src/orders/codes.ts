import { randomBytes } from "node:crypto";
import { pickupCode, TOKEN_BYTES } from "@handtrail/domain";
import bwip from "bwip-js/node";
import { z } from "zod";
import type { CodeGenerator, Keyring } from "../secrets";

const IN_A_JOB = "pickup codes in a job";

const codesSchema = z.object({ pin: z.string(), token: z.string() });
export type PickupCodes = z.infer<typeof codesSchema>;

export function drawCodes(sixDigits: CodeGenerator): PickupCodes {
  // Hex survives a hand scanner's Caps Lock, and a messaging app's idea of where a link ends.
  return { pin: sixDigits(), token: randomBytes(TOKEN_BYTES).toString("hex").toUpperCase() };
}

/** Keyed, since anyone could try a million PINs against a plain hash. */
export function pinMac(keys: Keyring, noticeId: string, pin: string): Buffer {
  return keys.mac("pickup PIN", noticeId, pin);
}

export function encryptCodes(keys: Keyring, codes: PickupCodes): string {
  return keys.encrypt(IN_A_JOB, JSON.stringify(codes));
}

export function decryptCodes(keys: Keyring, encrypted: string): PickupCodes {
  return codesSchema.parse(JSON.parse(keys.decrypt(IN_A_JOB, encrypted)));
}

/** A PNG with its own white margin, so that it still scans in a dark mail app. */
export function qrPicture(token: string): Promise<Buffer> {
  const text = pickupCode(token);
  return bwip.toBuffer({ bcid: "qrcode", text, scale: 6, padding: 8, backgroundcolor: "ffffff" });
}
