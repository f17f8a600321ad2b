import { refuseField } from "@handtrail/domain";
import pg from "pg";

const UNIQUE_VIOLATION = "23505";
const DEADLOCK = "40P01";

export function faultCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** Another transaction got there first. Running the work again sees what that one did. */
export function lostRace(error: unknown): boolean {
  return [UNIQUE_VIOLATION, DEADLOCK].includes(faultCode(error));
}

/** The database is away or overloaded, as opposed to the request or our code being wrong. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return /^(08|53|57|55000|25006|25P03)/.test(faultCode(error));
  // pg gives its own connection faults no code.
  const dropped =
    error instanceof Error &&
    /connection terminated|not queryable|timeout exceeded/i.test(error.message);
  return (
    dropped ||
    /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/.test(faultCode(error)) ||
    (error instanceof Error && "syscall" in error && error.syscall === "connect")
  );
}

/** For `.catch`: turns the breach of a named unique index into a message beside its field. */
export function explainTaken(
  fieldsByIndex: Record<string, [field: string, message: string]>,
): (error: unknown) => never {
  return (error) => {
    const taken =
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION &&
      fieldsByIndex[error.constraint ?? ""];
    if (taken) refuseField(...taken);
    throw error;
  };
}
