import { Refusal } from "@handtrail/domain";
import { databaseAdvice } from "./db/advice";
import { faultCode } from "./db/faults";
import { SetupError } from "./settings";

function plainWords(error: unknown): string | undefined {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (error instanceof Error && /^(EADDRINUSE|ERR_PARSE_ARGS)/.test(faultCode(error)))
    return error.message;
  return process.env.DATABASE_URL && databaseAdvice(error, process.env.DATABASE_URL);
}

/** Runs a program. A fault that its operator can fix is told in words, not as a stack. */
export function runCommand(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(plainWords(error) || error);
    process.exit(1);
  });
}
