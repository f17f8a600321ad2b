import { createHash, createHmac, hkdfSync, randomBytes, randomInt } from "node:crypto";

/** Makes the codes that people type. Tests hand in one whose results they know. */
export type CodeGenerator = () => string;

export const randomSixDigits: CodeGenerator = () => String(randomInt(1_000_000)).padStart(6, "0");

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function sha256(data: string | Uint8Array): Buffer {
  return createHash("sha256").update(data).digest();
}

/** Keys derived from SECRET_KEY, one for each purpose. None is in the database. */
export class Keyring {
  private readonly keys = new Map<string, Buffer>();

  constructor(private readonly secretKey: string) {}

  key(purpose: string): Buffer {
    const key =
      this.keys.get(purpose) ??
      Buffer.from(hkdfSync("sha256", this.secretKey, "handtrail", purpose, 32));
    this.keys.set(purpose, key);
    return key;
  }

  mac(purpose: string, ...parts: string[]): Buffer {
    return createHmac("sha256", this.key(purpose)).update(JSON.stringify(parts)).digest();
  }
}
