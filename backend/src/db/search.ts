/** Collects the values of a statement whose conditions depend on the request. */
export class Bindings {
  readonly values: unknown[] = [];

  /** Gives the placeholder that stands for a value. */
  readonly bind = (value: unknown): string => `$${this.values.push(value)}`;
}
export type Bind = Bindings["bind"];

export function allOf(...conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(" AND ") || "true";
}

// As in the SQL function `fragments`.
const FRAGMENT_LENGTH = 4;
const MOST_WORDS = 6;

function fragmentQuery(word: string): string[] {
  const quoted = (part: string[]): string => `'${part.join("").replace(/['\\]/g, "$&$&")}'`;
  const letters = [...word].slice(0, 40);
  if (letters.length < FRAGMENT_LENGTH) return [`${quoted(letters)}:*`];
  return letters
    .slice(FRAGMENT_LENGTH - 1)
    .map((_, start) => quoted(letters.slice(start, start + FRAGMENT_LENGTH)));
}

/** The condition that a column with a `fragments` index holds each of some words, anywhere. */
export function holdsWords(column: string, allWords: string[], bind: Bind): string {
  const words = allWords.slice(0, MOST_WORDS);
  if (words.length === 0) return "false";
  return allOf(
    ...words.map((word) => `${column} LIKE ${bind(`%${word.replace(/[\\%_]/g, "\\$&")}%`)}`),
    `fragments(${column}) @@ ${bind(words.flatMap(fragmentQuery).join(" & "))}::tsquery`,
  );
}
