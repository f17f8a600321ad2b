import type { Employee, StorageLocation } from "@handtrail/domain";
import type { Caller } from "../../backend/src/auth/caller";
import { nth, type Stage } from "./stage";

const PARCELS_BY_DAY = [9, 12, 7, 4, 11, 10, 12];

/** Seven days of post. Most of it is signed for; the rest is today's work, with a few mishaps. */
export async function mailroomWeek(
  stage: Stage,
  clerk: Caller,
  employees: Employee[],
  shelves: StorageLocation[],
): Promise<void> {
  let n = 0;
  for (const [day, count] of PARCELS_BY_DAY.entries()) {
    const daysAgo = PARCELS_BY_DAY.length - 1 - day;
    for (let place = 0; place < count; place++, n++) {
      stage.rewind(daysAgo * 24 + 4 - place / 5);
      const weightKg = n % 3 ? ((n * 7) % 60) / 10 + 0.5 : null;
      const id = await stage.performAction(clerk, "package.created", {
        module: "internal_ops",
        trackingNo: stage.trackingNo(),
        weightKg,
      });
      if (n % 14 === 5) {
        await stage.picture(clerk, id, "photo");
        await stage.performAction(
          clerk,
          "package.damaged",
          { damageType: nth(["wet", "crushed", "torn"], n), note: "Came off the van like this." },
          id,
        );
      }
      if (daysAgo === 0 && place === 8)
        await stage.performAction(
          clerk,
          "package.addressee_unknown",
          { addressee: "R. Vance, Studio 4" },
          id,
        );
      if (daysAgo === 0 && place >= 8) continue;

      const recipient = nth(employees, daysAgo === 0 ? place >> 1 : n * 5);
      stage.wait(4);
      await stage.performAction(
        clerk,
        "package.assigned",
        { recipientEmployeeId: recipient.id },
        id,
      );
      if (daysAgo === 0 && place >= 2) continue;

      stage.wait(20 + ((n * 13) % 70));
      await stage.performAction(clerk, "package.in_transit", {}, id);
      stage.wait(10 + (n % 25));
      if (n % 17 === 10) {
        await stage.performAction(
          clerk,
          "package.attempted",
          { note: "Away from their desk." },
          id,
        );
        await stage.performAction(clerk, "package.held", { locationId: nth(shelves, n).id }, id);
        continue;
      }
      const signedBy = (n % 9 ? recipient : nth(employees, n * 5 + 1)).name;
      await stage.performAction(
        clerk,
        "package.delivered",
        { signedBy, signatureUrl: await stage.picture(clerk, id, "signature") },
        id,
      );
    }
  }
  await stage.performAction(clerk, "package.collected", {
    recipientEmployeeId: nth(employees, 14).id,
    note: "Signed contract, for the evening courier.",
  });
}
