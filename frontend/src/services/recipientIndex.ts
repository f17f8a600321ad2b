import { type Employee, foldName, takesParcels } from "@handtrail/domain";
import { startsNearly, WordIndex } from "./wordIndex";

/** Past this many, another letter is quicker than scrolling. */
export const MOST_MATCHES = 50;
/** With this many true matches, what was typed is no slip. */
const PLENTY = 5;
const MOST_WORDS = 6;
const SLICE = 250;

interface Listing {
  employee: Employee;
  name: string[];
  /** Of the name and the department. */
  words: string[];
  sortKey: string;
}

function compareByName(a: Listing, b: Listing): number {
  if (a.sortKey === b.sortKey) return 0;
  return a.sortKey < b.sortKey ? -1 : 1;
}

/** Chinese and Japanese names have no spaces, so each of their characters is a word. */
function wordsIn(text: string): string[] {
  return foldName(text)
    .replace(/[\u3040-\u9fff]/g, " $& ")
    .split(/[\s!-/:-@[-`]+/)
    .filter(Boolean);
}

/** "O'Brien-Li" is found as "obrien", as "brien" and as "li". */
function spellingsOf(text: string): string[] {
  const joined = text.replace(/['’]/g, "");
  return joined === text ? wordsIn(text) : [...wordsIn(joined), ...wordsIn(text)];
}

const starts = (word: string, typed: string): boolean => word.startsWith(typed);

/** Those who take parcels, indexed so that a search costs by its matches and not by their number. */
export class RecipientIndex {
  private readonly listings = new Map<string, Listing>();
  private readonly firstWords = new WordIndex<Listing>();
  private readonly laterWords = new WordIndex<Listing>();
  private readonly departments = new WordIndex<Listing>();
  /** In the order in which their matches rank. */
  private readonly indexes = [this.firstWords, this.laterWords, this.departments];
  private readonly building: Generator<void>;

  /** It is built in slices, between which scans and keys get their turn. */
  constructor(employees: Employee[]) {
    this.building = this.build(employees);
    const goOn = (): unknown => this.building.next().done || setTimeout(goOn);
    goOn();
  }

  /** The best matches, whatever the accents and word order. `recent` ids come first, in order. */
  find(query: string, recent: readonly string[] = []): Employee[] {
    while (!this.building.next().done);
    const typed = wordsIn(query).slice(0, MOST_WORDS);
    const lately = recent.flatMap((id) => this.listings.get(id) ?? []);
    const found = new Set<Listing>();
    const gather = (listings: Iterable<Listing>, fits: typeof starts): void => {
      for (const listing of listings) {
        if (found.size === MOST_MATCHES) return;
        if (typed.every((part) => listing.words.some((word) => fits(word, part))))
          found.add(listing);
      }
    };

    const [rarest = ""] = [...typed].sort((a, b) => this.countOf(a) - this.countOf(b));
    gather(lately, starts);
    for (const index of this.indexes) gather(index.starting(rarest), starts);

    for (const slipped of found.size < PLENTY ? typed : []) {
      const fits: typeof starts = (word, part) =>
        (part === slipped ? startsNearly : starts)(word, part);
      gather(
        lately.filter(({ name }) => name.some((word) => fits(word, slipped))),
        fits,
      );
      for (const index of this.indexes) gather(index.startingNearly(slipped), fits);
    }
    return [...found].map(({ employee }) => employee);
  }

  private countOf(typed: string): number {
    return this.indexes.reduce((sum, index) => sum + index.countStarting(typed), 0);
  }

  private *build(employees: Employee[]): Generator<void> {
    for (const employee of employees.filter(takesParcels)) {
      const [name, department] = [spellingsOf(employee.name), spellingsOf(employee.department)];
      const listing = { employee, name, words: [...name, ...department], sortKey: name.join(" ") };
      this.listings.set(employee.id, listing);
      this.firstWords.add(name[0] ?? "", listing);
      for (const word of name.slice(1)) this.laterWords.add(word, listing);
      for (const word of department) this.departments.add(word, listing);
      if (this.listings.size % SLICE === 0) yield;
    }
    for (const index of this.indexes) index.finalize(compareByName);
  }
}

const built = new WeakMap<Employee[], RecipientIndex>();

/** The index of a list of employees. The first call starts building it. */
export function recipientIndexOf(employees: Employee[]): RecipientIndex {
  const index = built.get(employees) ?? new RecipientIndex(employees);
  built.set(employees, index);
  return index;
}
