import { hash } from "node:crypto";
import canonicalize from "canonicalize";

/** The RFC 8785 form. */
export function canonicalText(value: object): string {
  return canonicalize(value) ?? "";
}

/** SHA-256 of the RFC 8785 form, as hex. */
export function digestOf(value: object): string {
  return hash("sha256", canonicalText(value));
}
