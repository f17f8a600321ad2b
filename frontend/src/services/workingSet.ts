import { type Changes, HOUR, Ledger, type Records } from "@handtrail/domain";
import type { Backend } from "../api/backend";
import type { Device } from "./device";
import {
  dropFinished,
  everythingIn,
  type Heard,
  heardSchema,
  post,
  withdrawsDetails,
} from "./heldRecords";
import { Journal } from "./journal";
import { Observable } from "./observable";

/** The journal is folded into one file when it has this many, or is this old. */
const LONGEST_JOURNAL = 200;
const OLDEST_JOURNAL = 12 * HOUR;

export interface Holdings {
  ledger: Ledger;
  /** False until the first load from the server is whole. */
  complete: boolean;
  /** These two lists keep their identity until they change, so that indexes on them can be kept. */
  employees: Changes["employees"];
  locations: Changes["locations"];
}

/**
 * The server's records as this phone last heard of them. A stored page that is lost, torn or from
 * another tab only leaves the cursor further back.
 */
export class WorkingSet {
  readonly holdings = new Observable<Holdings>({
    ledger: new Ledger(),
    complete: false,
    employees: [],
    locations: [],
  });
  /** When the phone last caught up, by the server's clock. */
  readonly asOf = new Observable<string | undefined>(undefined);
  private ledger = this.holdings.get().ledger;
  private cursor: string | null = null;
  /** Whether the cursor may stand inside a pass of the feed, where even an empty page moves it on. */
  private midPass = true;
  private foldedAsOf?: string;
  /** A fresh load under way. The old records serve until it is whole. */
  private incoming?: { ledger: Ledger; cursor: string };
  /** What answers brought while a page was on its way, which that page may be too old to hold. */
  private meanwhile?: Heard[];
  private readonly journal: Journal<Heard>;

  constructor(device: Device, userId: string) {
    this.journal = new Journal(device, `records-${userId}`, heardSchema);
  }

  async load(): Promise<void> {
    let holdsWithdrawn = false;
    for (const [index, page] of (await this.journal.read()).entries()) {
      // A kill in the middle of a fold leaves the pages that it was to remove.
      holdsWithdrawn ||= page.reset ? index > 0 : withdrawsDetails(page, this.ledger);
      this.replay(page);
      if (page.asOf && !page.more) this.asOf.set(page.asOf);
    }
    if (holdsWithdrawn) await this.fold();
    this.announce({ reset: true });
  }

  /** Reads the change feed to its end. */
  async catchUp(backend: Pick<Backend, "changes">): Promise<void> {
    for (;;) {
      const meanwhile: Heard[] = (this.meanwhile = []);
      let changes: Changes;
      try {
        changes = await backend.changes(this.incoming?.cursor ?? this.cursor);
      } finally {
        this.meanwhile = undefined;
      }
      const { asOf, more } = changes;
      if (!more) this.asOf.set(asOf);
      await this.advance(changes, meanwhile);
      if (more) continue;
      if (Date.parse(asOf) - Date.parse(this.foldedAsOf ?? asOf) > OLDEST_JOURNAL)
        await this.keep({}, true);
      return this.journal.note({ asOf });
    }
  }

  /** Takes in records that came with an answer. */
  async absorb(
    records: Pick<Heard, keyof Records | "employees" | "locations" | "aliases">,
  ): Promise<void> {
    this.meanwhile?.push(records);
    if (this.incoming) post(records, this.incoming.ledger);
    await this.keep(records);
  }

  erase(): Promise<void> {
    return this.journal.erase();
  }

  private async advance(changes: Changes, meanwhile: Heard[]): Promise<void> {
    if (changes.reset) {
      this.incoming = { ledger: new Ledger(), cursor: changes.cursor };
      for (const records of meanwhile) post(records, this.incoming.ledger);
    }
    if (!this.incoming) {
      // The cursor of an empty page is not worth a file: the one before it finds the same rows.
      const isEmpty = Object.values(changes).every(
        (part) => !Array.isArray(part) || part.length === 0,
      );
      if (!isEmpty || this.midPass) await this.keep({ ...changes, follows: this.cursor });
      this.midPass = changes.more;
      return;
    }
    post(changes, this.incoming.ledger);
    this.incoming.cursor = changes.cursor;
    if (changes.more) return;
    post({ aliases: this.ledger.aliases.own() }, this.incoming.ledger);
    ({ ledger: this.ledger, cursor: this.cursor } = this.incoming);
    this.incoming = undefined;
    const stored = this.fold();
    this.announce({ reset: true });
    await stored;
  }

  private replay(page: Heard): void {
    if (page.reset)
      [this.ledger, this.cursor, this.foldedAsOf] = [new Ledger(), page.cursor ?? null, page.asOf];
    else if (page.cursor && page.follows === this.cursor) this.cursor = page.cursor;
    post(page, this.ledger);
  }

  /** Only a fold takes a person's erased details off the disk, so it follows any that change. */
  private keep(page: Heard, mustFold = withdrawsDetails(page, this.ledger)): Promise<void> {
    this.replay(page);
    const folds = mustFold || this.journal.length >= LONGEST_JOURNAL;
    const stored = folds ? this.fold() : this.journal.append(page);
    this.announce(page);
    return stored;
  }

  private fold(): Promise<void> {
    const asOf = (this.foldedAsOf = this.asOf.get());
    if (asOf) dropFinished(this.ledger, asOf);
    const cursor = this.cursor ?? undefined;
    return this.journal.replaceAll({ ...everythingIn(this.ledger), reset: true, cursor, asOf });
  }

  private announce({ reset, employees, locations }: Heard): void {
    const { ledger } = this;
    const before = this.holdings.get();
    this.holdings.set({
      ledger,
      complete: this.cursor !== null,
      employees: reset || employees?.length ? ledger.employees.own() : before.employees,
      locations: reset || locations?.length ? ledger.locations.own() : before.locations,
    });
  }
}
