import { z } from "zod";
import { emailField, nameField, numberField, optionalField } from "../fields";
import { typedPhoneField } from "../phone";
import { countOf } from "../words";
import { moduleSchema } from "./access";
import { type RecipientMail, recipientMailSchema, timezoneField } from "./records";

export const RECIPIENT_MAIL_NAMES: Record<RecipientMail, string> = {
  arrived: "Parcel arrived",
  held: "Held for pickup",
  attempted: "Delivery attempted",
  signed_for: "Signed for",
  reminder: "Reminder",
};

// The least keeps a slip of the finger from erasing last week's signatures.
export const RETENTION_DAYS = { least: 30, most: 3650 } as const;
const RETENTION_RANGE = `Enter a whole number of days from ${RETENTION_DAYS.least} to ${RETENTION_DAYS.most}.`;

export const companyChangeSchema = z
  .object({
    name: nameField,
    timezone: timezoneField,
    gs1Prefix: optionalField(
      z
        .string("Send the prefix as text, so that it keeps its leading zeros.")
        .overwrite((typed) => typed.replace(/\s/g, ""))
        .regex(/^\d{4,12}$/, "A GS1 company prefix has 4 to 12 digits."),
    ),
    modules: z.array(moduleSchema),
    /** The revision that `modules` was chosen on. If it has moved on, the answer is 409. */
    revision: z.int32(),
    recipientMails: z.array(recipientMailSchema),
    retentionDays: optionalField(
      numberField(
        z
          .number(RETENTION_RANGE)
          .int(RETENTION_RANGE)
          .min(RETENTION_DAYS.least, RETENTION_RANGE)
          .max(RETENTION_DAYS.most, RETENTION_RANGE),
      ),
    ),
  })
  .partial();
export type CompanyChange = z.infer<typeof companyChangeSchema>;

/** What is unfinished in one module or at one site, and how many work there. */
export const openWorkSchema = z.object({
  packages: z.int(),
  orders: z.int(),
  masters: z.int(),
  users: z.int(),
});
export type OpenWork = z.infer<typeof openWorkSchema>;

export function openWorkInWords({ packages, orders, masters }: OpenWork): string[] {
  return Object.entries({ package: packages, order: orders, master: masters })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, `open ${noun}`));
}

/** Which steps of setting up a company are done. */
export const checklistSchema = z.object({
  modules: z.boolean(),
  employees: z.boolean(),
  locations: z.boolean(),
  users: z.boolean(),
  packages: z.boolean(),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const testMessageSchema = z.discriminatedUnion("channel", [
  z.object({ channel: z.literal("email"), to: emailField }),
  z.object({ channel: z.literal("sms"), to: typedPhoneField }),
]);
export type TestMessage = z.infer<typeof testMessageSchema>;

export const logLineSchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    /** Null for the operator's command line and for jobs. */
    userName: z.string().nullable(),
    summary: z.string(),
    subjectName: z.string().nullable(),
  })
  .meta({ id: "AdminLogLine" });
export type LogLine = z.infer<typeof logLineSchema>;
