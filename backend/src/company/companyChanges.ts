import {
  type Company,
  type CompanyChange,
  countOf,
  found,
  MODULE_NAMES,
  moduleSchema,
  RECIPIENT_MAIL_NAMES,
  recipientMailSchema,
  Refusal,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import type { Context } from "../context";
import { soleAdminChange } from "./adminLog";
import { COMPANY_FIELDS } from "./companies";

function switched<Key>(before: Key[], after: Key[], nameOf: (key: Key) => string): string[] {
  return [
    ...after.filter((key) => !before.includes(key)).map((key) => `Turned on ${nameOf(key)}`),
    ...before.filter((key) => !after.includes(key)).map((key) => `Turned off ${nameOf(key)}`),
  ];
}

const switchedModules = (before: Company, after: Company): string[] =>
  switched(before.modules, after.modules, (module) => MODULE_NAMES[module]);

function changesInWords(before: Company, after: Company): string[] {
  const { name, timezone, gs1Prefix, retentionDays } = after;
  return [
    before.name !== name && `Renamed the company to ${name}`,
    before.timezone !== timezone && `Set the time zone to ${timezone}`,
    before.gs1Prefix !== gs1Prefix &&
      (gs1Prefix ? `Set the GS1 prefix to ${gs1Prefix}` : "Removed the GS1 prefix"),
    before.retentionDays !== retentionDays &&
      (retentionDays
        ? `Set retention to ${countOf(retentionDays, "day")}`
        : "Removed the retention limit"),
    ...switchedModules(before, after),
    ...switched(
      before.recipientMails,
      after.recipientMails,
      (mail) => `the mail "${RECIPIENT_MAIL_NAMES[mail]}"`,
    ),
  ].filter((line) => line !== false);
}

/** Each once, and in the usual order. */
const tidy = <Key>(all: Key[], chosen: Key[]): Key[] => all.filter((key) => chosen.includes(key));

export function changeCompany(
  context: Context,
  caller: Caller,
  { revision, ...change }: CompanyChange,
): Promise<Company> {
  return soleAdminChange(context, caller, async (tx, log) => {
    const [row] = await tx.rows<Company>(`SELECT ${COMPANY_FIELDS} FROM companies WHERE id = $1`, [
      caller.company.id,
    ]);
    const before = found(row, "company");
    if (revision !== undefined && revision !== before.revision)
      throw new Refusal(
        409,
        "modules_changed",
        "Another admin has just changed the modules. Check them, then try again.",
      );

    const after = { ...before, ...change };
    after.modules = tidy(moduleSchema.options, after.modules);
    after.recipientMails = tidy(recipientMailSchema.options, after.recipientMails);
    const newRevisions = switchedModules(before, after).length > 0 ? [after.modules] : [];
    const [saved] = await tx.rows<Company>(
      `UPDATE companies SET name = $2, timezone = $3, gs1_prefix = $4, recipient_mails = $5, retention_days = $6,
         module_history = module_history || $7
       WHERE id = $1 RETURNING ${COMPANY_FIELDS}`,
      [
        after.id,
        after.name,
        after.timezone,
        after.gs1Prefix,
        after.recipientMails,
        after.retentionDays,
        JSON.stringify(newRevisions),
      ],
    );
    for (const line of changesInWords(before, after)) await log(line);
    return found(saved, "company");
  });
}
