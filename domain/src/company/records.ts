import { z } from "zod";
import {
  emailField,
  idField,
  lineField,
  nameField,
  optionalField,
  searchQuerySchema,
} from "../fields";
import { countryField, typedPhoneField } from "../phone";
import { moduleSchema, roleSchema } from "./access";

/** The mails that a company can send to its employees about their parcels. */
export const recipientMailSchema = z.enum([
  "arrived",
  "held",
  "attempted",
  "signed_for",
  "reminder",
]);
export type RecipientMail = z.infer<typeof recipientMailSchema>;

export const companySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    modules: z.array(moduleSchema),
    timezone: z.string(),
    /** Goes up whenever the modules change. Queued actions name the one they were made under. */
    revision: z.int(),
    gs1Prefix: z.string().nullable(),
    recipientMails: z.array(recipientMailSchema),
    retentionDays: z.int().nullable(),
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;

export const siteSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    country: z.string(),
    address: z.string().nullable(),
  })
  .meta({ id: "Site" });
export type Site = z.infer<typeof siteSchema>;

export const userSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    role: roleSchema,
    siteId: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    active: z.boolean(),
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  user: userSchema,
  company: companySchema,
  /** The company's modules in which this user's role works: their tabs. */
  modules: z.array(moduleSchema),
  sites: z.array(siteSchema),
});
export type Profile = z.infer<typeof profileSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // "+01:00" and "BST" pass Intl, but PostgreSQL takes them for other zones.
    return /^(UTC$|[A-Z]+\/)/i.test(timeZone);
  } catch {
    return false;
  }
}

export const timezoneField = lineField(60).refine(
  isTimeZone,
  "Use a time zone name such as Europe/London.",
);

export const newCompanySchema = z.object({
  name: nameField,
  timezone: timezoneField,
  country: countryField,
  adminName: nameField,
  adminEmail: emailField,
  modules: z.array(moduleSchema).default(moduleSchema.options),
});
export type NewCompany = z.infer<typeof newCompanySchema>;

export const siteInputSchema = z.object({
  name: nameField,
  country: countryField,
  address: optionalField(lineField(300)),
});
export type SiteInput = z.infer<typeof siteInputSchema>;

export const userInputSchema = z.object({
  name: nameField,
  role: roleSchema,
  siteId: idField,
  email: optionalField(emailField),
  phone: optionalField(typedPhoneField),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const userChangeSchema = userInputSchema.extend({ active: z.boolean() }).partial();
export type UserChange = z.infer<typeof userChangeSchema>;

export const userQuerySchema = searchQuerySchema.extend({
  role: roleSchema.optional(),
  siteId: idField.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const listedUserSchema = userSchema.extend({
  /** The phones and browsers on which they are signed in. */
  sessionCount: z.int(),
});
export type ListedUser = z.infer<typeof listedUserSchema>;
