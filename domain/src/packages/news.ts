import type { RecipientMail } from "../company/records";
import type { EventEntry } from "./event";
import { signedBySomeoneElse } from "./eventWords";
import { ON_ITS_WAY } from "./moves";
import type { Parcel, ParcelStatus } from "./parcel";

/** The statuses in which each kind of news is true. An earlier kind says all that a later one would. */
const TRUE_WHILE: [RecipientMail, ParcelStatus[]][] = [
  ["signed_for", ["delivered"]],
  ["held", ["held"]],
  ["reminder", ["held"]],
  ["attempted", ["attempted", "held"]],
  ["arrived", ON_ITS_WAY],
];

/** What an event gives the parcel's recipient to hear of. */
export function newsIn({ skeleton, details }: EventEntry): RecipientMail[] {
  if (!skeleton.applied) return [];
  switch (skeleton.type) {
    case "assigned":
      return ["arrived"];
    case "attempted":
      return ["attempted"];
    case "held":
      return ["held", "reminder"];
    case "delivered":
      return signedBySomeoneElse(details) ? ["signed_for"] : [];
    default:
      return [];
  }
}

/** Of the news that waits about a parcel, the one piece still worth telling an employee. */
export function newsToTell(
  parcel: Parcel,
  employeeId: string,
  waiting: RecipientMail[],
): RecipientMail | undefined {
  if (parcel.closedReason || parcel.recipientEmployeeId !== employeeId) return undefined;
  return TRUE_WHILE.find(
    ([kind, statuses]) => waiting.includes(kind) && statuses.includes(parcel.status),
  )?.[0];
}
