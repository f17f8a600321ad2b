import {
  type Alias,
  type Changes,
  changesSchema,
  Ledger,
  RECENT,
  type Records,
  type Table,
} from "@handtrail/domain";
import { z } from "zod";
import type { Device, Folder } from "./device";
import { Observable } from "./observable";
import { readStored } from "./stored";

/** Past this many files, the journal is folded into one. */
const LONGEST_JOURNAL = 200;

const journalPageSchema = changesSchema
  .extend({
    aliases: z.array(z.object({ id: z.string(), recordId: z.string() })),
    /** The cursor that the page follows. */
    follows: z.string().nullable(),
  })
  .partial();
type JournalPage = z.infer<typeof journalPageSchema>;

/** Answers arrive in any order, so a row replaces only one that is no newer. */
function putNewer<Row extends { id: string }, Key extends keyof Row>(
  table: Table<Row, Key>,
  rows: Row[] = [],
  age: (row: Row) => number,
): void {
  for (const row of rows) {
    const held = table.get(row.id);
    if (!held || age(held) <= age(row)) table.put(row);
  }
}

function post(page: JournalPage, ledger: Ledger): void {
  putNewer(ledger.packages, page.packages, (parcel) => parcel.eventCount);
  putNewer(ledger.orders, page.orders, (order) => order.version);
  putNewer(ledger.masters, page.masters, (master) => master.version);
  for (const employee of page.employees ?? []) ledger.employees.put(employee);
  for (const location of page.locations ?? []) ledger.locations.put(location);
  for (const alias of page.aliases ?? []) ledger.aliases.put(alias);
  for (const id of page.removed ?? []) ledger.packages.remove(id);
}

export interface Holdings {
  ledger: Ledger;
  /** False until the first load from the server is whole. */
  complete: boolean;
  /** These two lists keep their identity until they change, so that indexes on them can be kept. */
  employees: Changes["employees"];
  locations: Changes["locations"];
}

/**
 * The server's records as this phone last heard of them. It is stored as a journal of small files,
 * so that a change costs the same however much is held. A page that is lost, torn or from another
 * tab only leaves the cursor further back.
 */
export class WorkingSet {
  readonly holdings = new Observable<Holdings>({
    ledger: new Ledger(),
    complete: false,
    employees: [],
    locations: [],
  });
  private ledger = this.holdings.get().ledger;
  private settledCursor: string | null = null;
  /** A fresh load under way. The old records serve until it is whole. */
  private incoming?: { ledger: Ledger; cursor: string };
  private readonly journal: Folder;
  private names: string[] = [];
  private writing = Promise.resolve();
  private erased = false;
  /** Whether the cursor may stand inside a pass of the feed, where even an empty page moves it on. */
  private midPass = true;

  constructor(
    private readonly device: Device,
    userId: string,
  ) {
    this.journal = device.folder(`records-${userId}`);
  }

  get cursor(): string | null {
    return this.incoming?.cursor ?? this.settledCursor;
  }

  async load(): Promise<void> {
    this.names = (await this.journal.list()).sort();
    const texts = await Promise.all(
      this.names.map((name) => this.journal.readText(name).catch(() => null)),
    );
    for (const text of texts) this.replay(readStored(journalPageSchema, text) ?? {});
    this.dropOldRecords();
    this.announce({ reset: true });
  }

  /** Takes in a page of the change feed. */
  async advance(changes: Changes): Promise<void> {
    if (changes.reset) this.incoming = { ledger: new Ledger(), cursor: changes.cursor };
    if (!this.incoming) {
      // The cursor of an empty page is not worth a file: the one before it finds the same rows.
      const isEmpty = Object.values(changes).every(
        (part) => !Array.isArray(part) || part.length === 0,
      );
      if (!isEmpty || this.midPass) await this.append({ ...changes, follows: this.settledCursor });
      this.midPass = changes.more;
      return;
    }
    post(changes, this.incoming.ledger);
    this.incoming.cursor = changes.cursor;
    if (changes.more) return;
    post({ aliases: this.ledger.aliases.own() }, this.incoming.ledger);
    ({ ledger: this.ledger, cursor: this.settledCursor } = this.incoming);
    this.incoming = undefined;
    await this.fold();
  }

  /** Takes in records that came with an answer. */
  async absorb(
    records: Partial<Records & Pick<Changes, "employees" | "locations"> & { aliases: Alias[] }>,
  ): Promise<void> {
    if (this.incoming) post(records, this.incoming.ledger);
    await this.append(records);
  }

  /** Rewrites the journal as one file, which also removes what later pages replaced. */
  async fold(): Promise<void> {
    this.dropOldRecords();
    this.announce({ reset: true });
    const { packages, orders, masters, employees, locations, aliases } = this.ledger;
    const whole: JournalPage = {
      packages: packages.own(),
      orders: orders.own(),
      masters: masters.own(),
      employees: employees.own(),
      locations: locations.own(),
      aliases: aliases.own(),
      reset: true,
      cursor: this.settledCursor ?? undefined,
    };
    await this.store(whole, this.names.slice());
  }

  async erase(): Promise<void> {
    this.erased = true;
    await this.writing;
    for (const name of await this.journal.list()) await this.journal.remove(name);
  }

  private replay(page: JournalPage): void {
    if (page.reset) [this.ledger, this.settledCursor] = [new Ledger(), page.cursor ?? null];
    else if (page.cursor && page.follows === this.settledCursor) this.settledCursor = page.cursor;
    post(page, this.ledger);
  }

  private async append(page: JournalPage): Promise<void> {
    this.replay(page);
    this.announce(page);
    await (this.names.length < LONGEST_JOURNAL ? this.store(page) : this.fold());
  }

  private store(page: JournalPage, replaces: string[] = []): Promise<void> {
    if (this.erased) return this.writing;
    const place = Math.max(this.device.now(), parseInt(this.names.at(-1) ?? "0", 10) + 1);
    const name = `${String(place).padStart(16, "0")}-${this.device.newId()}.json`;
    this.names = [...this.names.slice(replaces.length), name];
    this.writing = this.writing
      .then(async () => {
        await this.journal.writeText(name, JSON.stringify(page));
        for (const old of replaces) await this.journal.remove(old);
      })
      // The server has all of this, so a full disk here must not stop the outbox from emptying.
      .catch(() => undefined);
    return this.writing;
  }

  private dropOldRecords(): void {
    const { packages, orders, masters, aliases } = this.ledger;
    const oldest = new Date(this.device.now() - RECENT).toISOString();
    for (const table of [packages, orders, masters]) {
      for (const { id, finishedAt } of table.own())
        if (finishedAt && finishedAt < oldest) table.remove(id);
    }
    for (const { id, recordId } of aliases.own())
      if (!packages.get(recordId) && !orders.get(recordId)) aliases.remove(id);
  }

  private announce({ reset, employees, locations }: JournalPage): void {
    const { ledger } = this;
    const before = this.holdings.get();
    this.holdings.set({
      ledger,
      complete: this.settledCursor !== null,
      employees: reset || employees?.length ? ledger.employees.own() : before.employees,
      locations: reset || locations?.length ? ledger.locations.own() : before.locations,
    });
  }
}
