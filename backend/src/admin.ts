import { parseArgs } from "node:util";
import { newCompanySchema, parseInput } from "@handtrail/domain";
import { issueOperatorCode } from "./auth/signIn";
import { runCommand } from "./command";
import { createCompany } from "./company/companies";
import { changeKeyCommand, resumeCommand, sealCommand, verifyCommand } from "./custody/commands";
import { type Database, openDatabase } from "./db/database";
import { migrate } from "./db/migrate";
import { Keyring, randomSixDigits } from "./secrets";
import { readSettings, settingsSchema, SetupError } from "./settings";

interface AdminCommand {
  usage: string;
  run(db: Database, options: Record<string, string | undefined>): Promise<void>;
}

const COMMANDS: Record<string, AdminCommand> = {
  "create-company": {
    usage: "--name N --timezone Z --country C --admin-name A --admin-email E [--modules a,b]",
    async run(db, options) {
      const company = parseInput(newCompanySchema, {
        ...options,
        adminName: options["admin-name"],
        adminEmail: options["admin-email"],
        modules: options.modules?.split(/[\s,]+/).filter(Boolean),
      });
      await createCompany(db, company);
      console.log(`Created ${company.name}. ${company.adminEmail} can sign in now.`);
    },
  },
  "sign-in-code": {
    usage: "--email E",
    async run(db, { email = "" }) {
      const keys = new Keyring(readSettings(settingsSchema.pick({ SECRET_KEY: true })).SECRET_KEY);
      const code = await issueOperatorCode(
        { db, keys, clock: () => new Date(), sixDigits: randomSixDigits },
        email,
      );
      console.log(`Sign-in code, good for ten minutes: ${code}`);
    },
  },
  verify: { usage: "", run: verifyCommand },
  seal: { usage: "", run: sealCommand },
  "resume-sealing": { usage: "--reason R [--former-key PUBLIC_KEY]", run: resumeCommand },
  "change-key": { usage: "[--former-key PUBLIC_KEY]", run: changeKeyCommand },
};

runCommand(async () => {
  const [name, ...args] = process.argv.slice(2);
  const commands = Object.entries(COMMANDS);
  const [, command] = commands.find(([known]) => known === name) ?? [];
  if (!command) {
    throw new SetupError(
      [
        "Usage:",
        ...commands.map(([known, { usage }]) => `  npm run admin -- ${known} ${usage}`),
      ].join("\n"),
    );
  }
  const flags = command.usage.match(/(?<=--)[a-z-]+/g) ?? [];
  const options = Object.fromEntries(flags.map((flag) => [flag, { type: "string" } as const]));
  const { values } = parseArgs({ args, options });

  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  await migrate(DATABASE_URL);
  const db = openDatabase(DATABASE_URL, 2);
  await command.run(db, values).finally(() => db.pool.end());
});
