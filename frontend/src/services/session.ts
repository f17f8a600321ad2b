import { type Profile, profileSchema } from "@handtrail/domain";
import { z } from "zod";
import { sessionEnd, type SignInProof, tokenFor } from "../api/auth";
import type { Connect } from "../api/backend";
import type { Device } from "./device";
import { Observable } from "./observable";
import { Shift } from "./shift";
import { readStored } from "./stored";
import { WorkingSet } from "./workingSet";

const SERVER_KEY = "server";
const PROFILE_PREFIX = "profile|";
const profileKey = (userId: string): string => PROFILE_PREFIX + userId;

/** The token is kept with whose it is, so that it is never paired with another's outbox. */
const credentialSchema = z.object({ server: z.string(), userId: z.string(), token: z.string() });
type Credential = z.infer<typeof credentialSchema>;

export interface SessionState {
  /** False until storage has been read. */
  ready: boolean;
  /** Null on a phone that has not been told its server yet. */
  server: string | null;
  shift: Shift | null;
  /** The server ended the last session, not the user. */
  lapsed: boolean;
}

/** Who is signed in on this phone, and to which server. Nothing here ever clears an outbox. */
export class Session {
  readonly state: Observable<SessionState>;
  private credential?: Credential;
  private stopWatching?: () => void;

  constructor(
    readonly device: Device,
    readonly connect: Connect,
    /** Set where the build, or the page's origin, settles the server. */
    readonly fixedServer: string | null,
  ) {
    this.state = new Observable<SessionState>({
      ready: false,
      server: fixedServer,
      shift: null,
      lapsed: false,
    });
  }

  /** Opens on the cached profile, so that a cold start needs no signal. */
  async restore(): Promise<void> {
    try {
      const server = this.fixedServer ?? (await this.readKey(SERVER_KEY));
      this.change({ server });
      const credential = await this.storedCredential();
      await this.forgetAllBut(credential?.userId);
      if (credential?.server !== server || credential.token === this.credential?.token) return;
      const profile = readStored(profileSchema, await this.readKey(profileKey(credential.userId)));
      if (profile) await this.begin(credential, profile);
    } finally {
      this.change({ ready: true });
    }
  }

  async signIn(server: string, proof: SignInProof): Promise<void> {
    const { token } = await this.connect(server).call(tokenFor(proof));
    await this.adopt(server, token);
  }

  /** Starts a shift on a session token. */
  async adopt(server: string, token: string): Promise<void> {
    const profile = await this.connect(server, token).me();
    const credential = { server, userId: profile.user.id, token };
    await this.device.vault.write(JSON.stringify(credential));
    await this.cache(profile);
    await this.begin(credential, profile);
  }

  async signOut(): Promise<void> {
    // Without signal the token is only forgotten, and lapses on the server by itself.
    this.state
      .get()
      .shift?.backend.call(sessionEnd)
      .catch(() => undefined);
    await this.end(false);
  }

  async moveTo(server: string): Promise<void> {
    await this.signOut();
    await this.device.keyValues.multiSet([[SERVER_KEY, server]]);
    this.change({ server });
  }

  private async begin(credential: Credential, profile: Profile): Promise<void> {
    const endIfCurrent = (lapsed: boolean): void => {
      if (this.credential === credential) this.end(lapsed).catch(() => undefined);
    };
    const shift = new Shift({
      device: this.device,
      server: credential.server,
      profile,
      connect: (watch) => this.connect(credential.server, credential.token, watch),
      onProfile: async (fresh) => (this.credential === credential ? this.cache(fresh) : undefined),
      onLapsed: () => endIfCurrent(true),
    });
    await shift.open();
    this.closeShift();
    this.credential = credential;
    // A sign-out in one tab must leave no other open for the next person, also without signal.
    this.stopWatching = this.device.watchKeys(async () => {
      if ((await this.storedCredential())?.userId !== credential.userId) endIfCurrent(false);
    });
    this.change({ shift, lapsed: false });
    void shift.courier.syncNow();
  }

  private closeShift(): void {
    this.state.get().shift?.close();
    this.stopWatching?.();
  }

  private async end(lapsed: boolean): Promise<void> {
    const { credential } = this;
    const { shift } = this.state.get();
    if (!shift || !credential) return;
    this.credential = undefined;
    this.closeShift();
    // Closing cancelled the shift's own cleanup, and this user may never sign in here again.
    shift.scheduleImageCleanup();
    this.change({ shift: null, lapsed });
    // Another tab may have signed in again meanwhile.
    const stored = await this.storedCredential();
    if (stored?.token === credential.token) await this.device.vault.clear();
    else if (stored?.userId === credential.userId) return;
    await this.forget(credential.userId, shift.workingSet);
  }

  /** The profile goes last, and so marks a sign-out that a kill cut short. */
  private async forget(userId: string, workingSet: WorkingSet): Promise<void> {
    await workingSet.erase();
    await this.device.keyValues.multiRemove([profileKey(userId)]);
  }

  private async forgetAllBut(signedIn?: string): Promise<void> {
    for (const key of await this.device.keyValues.getAllKeys()) {
      const userId = key.startsWith(PROFILE_PREFIX) && key.slice(PROFILE_PREFIX.length);
      if (userId && userId !== signedIn)
        await this.forget(userId, new WorkingSet(this.device, userId));
    }
  }

  private async storedCredential(): Promise<Credential | undefined> {
    return readStored(credentialSchema, await this.device.vault.read());
  }

  private async readKey(key: string): Promise<string | null> {
    return (await this.device.keyValues.multiGet([key]))[0]?.[1] ?? null;
  }

  /** A full disk must not keep out the user whose sync would empty it. */
  private cache(profile: Profile): Promise<void> {
    return this.device.keyValues
      .multiSet([[profileKey(profile.user.id), JSON.stringify(profile)]])
      .catch(() => undefined);
  }

  private change(change: Partial<SessionState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }
}
