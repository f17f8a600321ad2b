import { existsSync } from "node:fs";
import { z } from "zod";

const required = (example: string): string => `is missing or not valid. Example: ${example}`;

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
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: required("smtps://user:password@mail.example.com"),
  }),
  MAIL_FROM: z.string(required("Handtrail <parcels@example.com>")).includes("@"),
  TRUST_PROXY: z.string().optional(),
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
