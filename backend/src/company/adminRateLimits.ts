import { Allowance } from "../http/rateLimit";

/** Limits on expensive admin calls, keyed by the caller's user id. */
export const adminRateLimits = {
  // A preview counts too, and the console requests one for each corrected column.
  import: new Allowance("imports and previews", 200, 15),
  export: new Allowance("exports", 60, 15),
  binGeneration: new Allowance("requests to generate bins", 100, 15),
  binLabels: new Allowance("requests to print labels", 300, 15),
  invitation: new Allowance("invitations", 500, 60),
  testMessage: new Allowance("test messages", 20, 15),
};
