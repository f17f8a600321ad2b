import { distance } from "fastest-levenshtein";

/** A shorter word is one slip away from too many others. */
const SHORTEST_WITH_SLIP = 4;

/** Two words that are one slip apart have one of these in common. */
function slipKeys(word: string): string[] {
  const head = word.slice(0, SHORTEST_WITH_SLIP);
  return [0, 1, 2, 3].map((gap) => head.slice(0, gap) + head.slice(gap + 1));
}

/** Whether a word starts as typed, but for one letter that is wrong, missing, extra or swapped. */
export function startsNearly(word: string, typed: string): boolean {
  const { length } = typed;
  if (length < SHORTEST_WITH_SLIP) return word.startsWith(typed);
  let at = 0;
  while (at < length && word[at] === typed[at]) at++;
  const swapped =
    typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  return (
    word.startsWith(swapped) ||
    [length - 1, length, length + 1].some((end) => distance(word.slice(0, end), typed) <= 1)
  );
}

/** Adds a value to a key's list. */
export function fileUnder<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

/** A prefix index from words to entries. Add all entries and call `finalize` before any lookup. */
export class WordIndex<Entry> {
  private readonly entriesByWord = new Map<string, Entry[]>();
  private readonly alike = new Map<string, string[]>();
  private words: string[] = [];
  /** The number of entries before each of the sorted words. */
  private readonly totals = [0];

  add(word: string, entry: Entry): void {
    if (!this.entriesByWord.has(word))
      for (const key of slipKeys(word)) fileUnder(this.alike, key, word);
    fileUnder(this.entriesByWord, word, entry);
  }

  /** `compareEntries` orders the entries that share a word. */
  finalize(compareEntries: (a: Entry, b: Entry) => number): void {
    for (const entries of this.entriesByWord.values()) entries.sort(compareEntries);
    this.words = [...this.entriesByWord.keys()].sort();
    let total = 0;
    for (const word of this.words) this.totals.push((total += this.under(word).length));
  }

  countStarting(typed: string): number {
    const [from, to] = this.span(typed);
    return (this.totals[to] ?? 0) - (this.totals[from] ?? 0);
  }

  *starting(typed: string): Generator<Entry> {
    for (const word of this.words.slice(...this.span(typed))) yield* this.under(word);
  }

  *startingNearly(typed: string): Generator<Entry> {
    for (const word of new Set(slipKeys(typed).flatMap((key) => this.alike.get(key) ?? []))) {
      if (startsNearly(word, typed)) yield* this.under(word);
    }
  }

  private under(word: string): Entry[] {
    return this.entriesByWord.get(word) ?? [];
  }

  private span(typed: string): [number, number] {
    return [this.placeOf(typed), this.placeOf(`${typed}\uffff`)];
  }

  private placeOf(word: string): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.words[middle] ?? "") < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
