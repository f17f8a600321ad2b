import { existsSync } from "node:fs";
import { z } from "zod";

const required = (example: string): string => `is missing or not valid. Example: ${example}`;

const fieldList = (example: string): z.ZodOptional<z.ZodString> =>
  z.string(required(example)).includes("=").optional();

const gatewaySettings = {
  SMS_URL: z
    .url({ protocol: /^https?$/, abort: true, error: required("https://sms.example.com/send") })
    .refine(
      (url) => !new URL(url).username && !new URL(url).password,
      "must have no user or password before the host. Put them in SMS_AUTH_HEADER.",
    )
    .optional(),
  SMS_FROM: z.string().default("Handtrail"),
  SMS_AUTH_HEADER: z
    .string(required("Authorization: Bearer secret"))
    .regex(/^[\w-]+:[ -~]+$/)
    .transform((line) => ({ [line.replace(/:.*/, "")]: line.replace(/^.*?:/, "").trim() }))
    .optional(),
  SMS_ENCODING: z.enum(["json", "form", "query"], "must be json, form or query.").default("json"),
  SMS_TO_FIELD: z.string().default("to"),
  SMS_FROM_FIELD: z.string().default("from"),
  SMS_TEXT_FIELD: z.string().default("text"),
  SMS_EXTRA_FIELDS: fieldList("account=shop&route=2"),
  SMS_UNICODE_FIELDS: fieldList("coding=2"),
  SMS_TIMEOUT_SECONDS: z.coerce.number("must be from 1 to 30.").int().min(1).max(30).default(10),
};

const proxyAddressesSchema = z.array(
  z.union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(["loopback", "linklocal", "uniquelocal"]),
  ]),
);

function isTrustProxyValue(value: string): boolean {
  return /^\d+$/.test(value) || proxyAddressesSchema.safeParse(value.split(/\s*,\s*/)).success;
}

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string(required("postgresql://handtrail:secret@localhost/handtrail"))
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number(required("10")).int().min(2).default(10),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(required("3000")).int().min(1).max(65535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: required("https://parcels.example.com") })
    .refine(
      (url) => new URL(url).pathname === "/",
      "must have no path: Handtrail takes a whole host name.",
    )
    .transform((url) => new URL(url).origin),
  SECRET_KEY: z
    .string("must be 32 or more random characters. Make one: openssl rand -base64 32")
    .min(32),
  MEDIA_DIR: z.string(required("/var/lib/handtrail/media")),
  /** Where the latest seals are kept. By default, "seals" in MEDIA_DIR. */
  SEAL_DIR: z.string().optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: required("smtps://user:password@mail.example.com"),
  }),
  MAIL_FROM: z.string(required("Handtrail <parcels@example.com>")).includes("@"),
  ...gatewaySettings,
  TRUST_PROXY: z
    .string()
    .refine(
      isTrustProxyValue,
      "must be the number of proxies, or their comma-separated IP addresses. Example: 1",
    )
    .optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"], required("info")).default("info"),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A fault that the operator can fix. It is printed as it is, without a stack. */
export class SetupError extends Error {}

/** The environment, with `.env` filling in what that leaves unset. An empty value is unset. */
export function environment(): Record<string, string | undefined> {
  if (existsSync(".env")) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ""));
}

export function readSettings<T>(schema: z.ZodType<T>, source: unknown = environment()): T {
  const result = schema.safeParse(source);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("\n"),
  );
}
