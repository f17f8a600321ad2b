/**
 * Why a mail or a text did not go. The message is ours and safe to store, log and show: the other
 * server's own words may quote the address or the codes.
 */
export class NotSent extends Error {
  constructor(
    message: string,
    /** Whether trying again later may help, as opposed to a refusal. */
    readonly passing: boolean,
    /** The system's name for the fault, such as ECONNREFUSED, for the log. */
    readonly code?: string,
  ) {
    super(message);
  }

  /** After a time-out, the other server may have taken the message all the same. */
  get inDoubt(): boolean {
    return this.code === "ETIMEDOUT";
  }
}
