import { overHttp } from "../../frontend/src/api/httpBackend";
import { Session } from "../../frontend/src/services/session";
import { memoryDevice, memoryDisk } from "../support/memoryDevice";

/** Only a name: the simulated network takes every request to the run's own server. */
const SERVER = "https://handtrail.example";

/** The app's real session, outbox and HTTP client, on a disk that outlives each kill. */
export class SimulatedPhone {
  disk = memoryDisk();
  hasSignal = true;
  clockError = 0;
  /** The app is killed at the write after this many. */
  writesLeft = Infinity;
  /** The numbers that it has handled lately. */
  numbers = [];

  constructor(world, network, users) {
    Object.assign(this, { world, network, users });
  }

  get shift() {
    return this.app.killed ? null : this.app.session.state.get().shift;
  }

  async launch() {
    const { dice, clock } = this.world;
    if (this.app) this.app.killed = true;
    this.disk.watchers.clear();
    this.writesLeft = Infinity;
    const app = (this.app = { killed: false, signingIn: false });
    const device = memoryDevice({
      disk: this.disk,
      newId: dice.id,
      now: () => clock.now() + this.clockError,
      later: (delay, work) => clock.later(delay, () => app.killed || work()),
      beforeWrite: () => {
        app.killed ||= this.writesLeft-- <= 0;
        if (app.killed) throw new Error("Killed");
      },
    });
    const fetch = (url, init) =>
      this.hasSignal && !app.killed
        ? this.network.fetch(url, init)
        : Promise.reject(new TypeError("No signal"));
    app.session = new Session(device, overHttp(fetch), SERVER);
    await app.session.restore();
  }

  /** Starts a sign-in, which goes on as the network moves, and may fail. */
  async signIn(user) {
    const { app } = this;
    if (app.signingIn) return;
    app.signingIn = true;
    app.session
      .adopt(SERVER, await this.world.tokenFor(user))
      .catch(() => undefined)
      .finally(() => (app.signingIn = false));
  }

  signOut() {
    return this.app.session.signOut().catch(() => undefined);
  }
}
