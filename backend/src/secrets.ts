import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from "node:crypto";

/** Makes the codes that people type. Tests hand in one whose results they know. */
export type CodeGenerator = () => string;

export const randomSixDigits: CodeGenerator = () => String(randomInt(1_000_000)).padStart(6, "0");

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function sha256(data: string | Uint8Array): Buffer {
  return createHash("sha256").update(data).digest();
}

/** Takes the same time wherever two secrets differ. */
export function sameSecret(a: string, b: string): boolean {
  return timingSafeEqual(sha256(a), sha256(b));
}

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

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

  encrypt(purpose: string, text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key(purpose), nonce);
    const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString("base64url");
  }

  decrypt(purpose: string, encrypted: string): string {
    const bytes = Buffer.from(encrypted, "base64url");
    const cipher = createDecipheriv(CIPHER, this.key(purpose), bytes.subarray(0, NONCE_BYTES));
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([text, cipher.final()]).toString();
  }
}
