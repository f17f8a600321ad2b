import { createPrivateKey, createPublicKey, type KeyObject, sign, verify } from "node:crypto";
import type { Keyring } from "../secrets";
import { canonicalText } from "./digest";

// What RFC 8410 puts before the 32 bytes of an Ed25519 key.
const PRIVATE_PREFIX = "302e020100300506032b657004220420";
const PUBLIC_PREFIX = "302a300506032b6570032100";

interface Signed {
  publicKey: string;
  signature: string;
}

function privateKeyOf(keys: Keyring): KeyObject {
  const key = Buffer.from(PRIVATE_PREFIX + keys.key("custody signing").toString("hex"), "hex");
  return createPrivateKey({ key, format: "der", type: "pkcs8" });
}

export function publicKeyOf(keys: Keyring): string {
  return createPublicKey(privateKeyOf(keys))
    .export({ format: "der", type: "spki" })
    .toString("hex")
    .slice(PUBLIC_PREFIX.length);
}

/** Adds the public key, and a signature over that and all the rest. */
export function withSignature<T extends object>(keys: Keyring, content: T): T & Signed {
  const body = { ...content, publicKey: publicKeyOf(keys) };
  const signature = sign(null, Buffer.from(canonicalText(body)), privateKeyOf(keys));
  return { ...body, signature: signature.toString("hex") };
}

/** Whether the key that it names signed it. Whether to trust that key is another question. */
export function signatureHolds({ signature, ...body }: Signed): boolean {
  const key = Buffer.from(PUBLIC_PREFIX + body.publicKey, "hex");
  return verify(
    null,
    Buffer.from(canonicalText(body)),
    { key, format: "der", type: "spki" },
    Buffer.from(signature, "hex"),
  );
}
