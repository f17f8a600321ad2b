import { createHash } from "node:crypto";
import { startSession } from "../../backend/src/auth/sessions";
import { photo, signature } from "../support/images";
import { dataUri } from "../support/memoryDevice";
import { steppedClock } from "./clock";
import { diceFor } from "./dice";

/** One seed's company, its chance and time, and the record of what its users saved. */
export async function createWorld(server, seed) {
  const company = await server.company({ name: `Simulation ${seed}` });
  const { db } = server.context;
  const [dice, clock, steps] = [diceFor(seed), steppedClock(), createHash("sha256")];
  const small = async (background) => dataUri(await photo({ width: 32, height: 24, background }));
  let serial = 0;

  const world = {
    company,
    dice,
    clock,
    employees: await Promise.all(["Ann", "Bob", "Cyd"].map((name) => company.addEmployee(name))),
    bins: await Promise.all(["1", "2", "3", "4"].map((bin) => company.addBin(bin))),
    photos: await Promise.all(["red", "green", "blue", "tan"].map(small)),
    signature: dataUri(await signature()),
    /** By id, in the order in which they were saved. */
    saved: new Map(),
    /** The ids of parked actions that a user dismissed or applied again. */
    givenUp: new Set(),
    mishaps: {},
    /** How long a phone stays without signal, on average. Seeds differ in it. */
    outageTurns: dice.pick([15, 60, 200]),
    healed: false,
    newNumber: () => `SIM-${++serial}`,
    tokenFor: (user) => startSession({ db, clock: () => new Date(clock.now()) }, user),
    endSessions: (user) => db.rows("DELETE FROM sessions WHERE user_id = $1", [user.id]),
    deactivate: (user) =>
      db.rows("UPDATE users SET active = false WHERE company_id = $1 AND id = $2", [
        company.id,
        user.id,
      ]),
    toggleEmployee: () =>
      db.rows("UPDATE employees SET active = NOT active WHERE id = $1", [world.employees[0].id]),
    trace: (...facts) => void steps.update(`${facts}\n`),
    /** The same for two runs only if they took the same steps and met the same faults. */
    fingerprint: () => steps.digest("hex").slice(0, 12),
    /** Whether a fault strikes now. */
    mishap(name, odds) {
      if (world.healed || !dice.chance(odds)) return false;
      world.mishaps[name] = (world.mishaps[name] ?? 0) + 1;
      world.trace(name);
      return true;
    },
  };
  return world;
}
