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
    /** The connection timed out or closed during the transfer, so a retry can send a duplicate. */
    readonly possiblyDelivered = false,
  ) {
    super(message);
  }
}

/** The server replied with an error. `message` adds `status`, such as "SMTP 550", to `summary`. */
export class ErrorReply extends NotSent {
  constructor(
    readonly summary: string,
    status: string,
    isTransient: boolean,
    code?: string,
  ) {
    super(`${summary} (${status})`, isTransient, code);
  }
}
