import { hideFromPlanner } from "./database";

/** Collects the values of a statement whose conditions depend on the request. */
export class Bindings {
  readonly values: unknown[] = [];

  /** Gives the placeholder that stands for a value. */
  readonly bind = (value: unknown): string => `$${this.values.push(value)}`;

  /** Like `bind`, for a `prepared` statement whose plan must not depend on `value`. */
  readonly bindOpaque = (value: unknown, sqlType: string): string =>
    hideFromPlanner(this.bind(value), sqlType);
}
export type Bind = Bindings["bind"];
export type TypedBind = Bindings["bindOpaque"];

export function allOf(...conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(" AND ") || "true";
}

// As in the SQL function `fragments`.
const FRAGMENT_LENGTH = 4;
const MAX_WORDS = 6;
const MAX_INDEXED_CHARACTERS = 12;

function quoteLexeme(characters: string[]): string {
  return `'${characters.join("").replace(/['\\]/g, "$&$&")}'`;
}

/**
 * The fewest fragments that cover the distinctive part of `word`. A carrier's prefix and a mail
 * domain are left out: they exclude few rows, and their index entries grow with the history.
 */
function getFragmentTerms(word: string): string[] {
  const characters = [...word.replace(/(?<=.{4})@.*/u, "")].slice(-MAX_INDEXED_CHARACTERS);
  if (characters.length < FRAGMENT_LENGTH) return [`${quoteLexeme(characters)}:*`];
  const terms = [quoteLexeme(characters.slice(0, FRAGMENT_LENGTH))];
  for (let end = characters.length; end > FRAGMENT_LENGTH; end -= FRAGMENT_LENGTH)
    terms.push(quoteLexeme(characters.slice(end - FRAGMENT_LENGTH, end)));
  return terms;
}

/** A tsquery that `fragments(text)` matches if `text` contains all `words`. It has false positives. */
export function buildFragmentQuery(words: string[]): string {
  return words.slice(0, MAX_WORDS).flatMap(getFragmentTerms).join(" & ");
}

/** The condition that `column` contains each of `words`. It uses no index. */
export function containsWords(column: string, words: string[], bind: TypedBind): string {
  if (words.length === 0) return "false";
  const patterns = words.slice(0, MAX_WORDS).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  return `${column} LIKE ALL (${bind(patterns, "text[]")})`;
}

/** The same condition as `containsWords`, in a form that uses the column's `fragments` index. */
export function holdsWords(column: string, words: string[], bind: TypedBind): string {
  if (words.length === 0) return "false";
  return allOf(
    containsWords(column, words, bind),
    `fragments(${column}) @@ ${bind(buildFragmentQuery(words), "tsquery")}::tsquery`,
  );
}
