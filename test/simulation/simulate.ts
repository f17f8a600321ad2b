import { setImmediate as untilIdle } from "node:timers/promises";
import { DAY, HOUR, MINUTE, SECOND } from "@handtrail/domain";
import { sealCompany } from "../../backend/src/custody/sealer";
import { handIn } from "../../frontend/src/services/leftWork";
import { audit } from "./audit";
import { verifyCustody } from "./custody";
import { faultyNetwork } from "./network";
import { SimulatedPhone } from "./phone";
import { serverProcess } from "./serverProcess";
import { doSomeWork } from "./work";
import { createWorld } from "./world";

const PHONES = ["clerk", "clerk", "clerk", "associate", "associate"];
const CLOCK_ERRORS = [0, 0, 0, 3 * MINUTE, -HOUR, 2 * DAY, -3650 * DAY, 3650 * DAY];
/** Per step, so that late events arrive for packages that are already partly sealed. */
const SEAL_PROBABILITY = 0.001;

async function strike(world, phone) {
  const { dice, mishap } = world;
  if (phone.hasSignal) phone.hasSignal = !mishap("signal lost", 0.06);
  else if (dice.chance(1 / world.outageTurns)) {
    phone.hasSignal = true;
    // The system does not always tell the app.
    if (dice.chance(0.8)) void phone.shift?.courier.syncNow();
  }
  if (mishap("app kills", 0.015)) phone.writesLeft = dice.below(12);
  if (mishap("clock changes", 0.005)) phone.clockError = dice.pick(CLOCK_ERRORS);
  if (mishap("employees gone or back", 0.005)) await world.toggleEmployee();
  if (!phone.shift) return;
  if (mishap("lapsed logins", 0.003)) await world.endSessions(phone.shift.profile.get().user);
  if (mishap("sign-outs", 0.003)) await phone.signOut();
}

async function takeTurn(world, phones) {
  const { dice, clock } = world;
  clock.advance(dice.chance(0.002) ? 2 * DAY : dice.below(SECOND));
  await untilIdle();
  const phone = dice.pick(phones);
  await strike(world, phone);
  await untilIdle();
  if (phone.app.killed) await phone.launch();
  else if (!phone.shift) await phone.signIn(dice.pick(phone.users));
  else if (phone.shift.view.get().holdings.complete) {
    const colleagues = phones.filter(({ users }) => users[0].role === phone.users[0].role);
    await doSomeWork(world, phone, colleagues);
  }
}

/** Ends all faults. Waiting must be enough for whoever is signed in; the others come back in turn. */
async function heal(world, network, phones) {
  async function wait(time = 0) {
    world.clock.advance(time);
    for (await untilIdle(); !network.isIdle(); await untilIdle()) await network.moveOne();
  }
  async function switchTo(phone, user) {
    await phone.signOut();
    await phone.signIn(user);
    await wait();
  }
  world.healed = true;
  for (const phone of phones) {
    Object.assign(phone, { hasSignal: true, writesLeft: Infinity });
    if (phone.app.killed) await phone.launch();
  }
  await wait();
  await wait(10 * MINUTE);
  for (const phone of phones.filter(({ users, shift }) => users.length > 1 || !shift)) {
    const [regular, ...others] = phone.users;
    for (const user of others) {
      if (user.role === "clerk") {
        await world.deactivate(user);
        await switchTo(phone, world.company.admin);
        await Promise.all([handIn(phone.shift, user.id), wait()]);
      } else await switchTo(phone, user);
      await wait(MINUTE);
    }
    await switchTo(phone, regular);
  }
  await wait(10 * MINUTE);
  await wait(MINUTE);
}

/**
 * Runs the app's sync code on several phones under injected faults until `actionCount` actions are
 * saved, then audits the result. `server` comes from `startServer`, and is left running.
 */
export async function simulateSeed(server, seed, actionCount) {
  const world = await createWorld(server, seed);
  const process = await serverProcess(server.context, world.clock);
  try {
    const network = faultyNetwork(world, process);
    const phones = [];
    for (const [index, role] of PHONES.entries()) {
      // The first phone of each kind is shared between two people.
      const roles = PHONES.indexOf(role) === index ? [role, role] : [role];
      const users = await Promise.all(roles.map((each) => world.company.hire(each)));
      phones.push(new SimulatedPhone(world, network, users));
      await phones[index].launch();
    }
    while (world.saved.size < actionCount) {
      if (world.dice.chance(SEAL_PROBABILITY)) await sealCompany(server.context, world.company.id);
      if (!network.isIdle() && world.dice.chance(0.85)) await network.moveOne();
      else await takeTurn(world, phones);
      await untilIdle();
    }
    await heal(world, network, phones);
    const syncAudit = await audit(server.context, world, phones);
    const custodyAudit = await verifyCustody(server.context, world.company.id);
    return {
      seed,
      failures: [...syncAudit.failures, ...custodyAudit.failures],
      fingerprint: world.fingerprint(),
      counts: {
        actions: world.saved.size,
        ...syncAudit.counts,
        ...custodyAudit.counts,
        ...world.mishaps,
      },
    };
  } finally {
    await process.stop();
  }
}
