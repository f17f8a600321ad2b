import { foldName } from "@handtrail/domain";

/** A cell without what spreadsheets and pasting add: ="007", '007, stray quotes, invisible marks. */
export function cellText(cell: string): string {
  return cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, "")
    .replace(/\s+|\p{Cc}$/gu, " ")
    .trim()
    .replace(/^=?"([^"]*)"$/, "$1")
    .replace(/^'(?=[\d=+@-])/, "");
}

/** Enough of a cell to know it by. */
export function excerpt(cell: string): string {
  return cell.length > 60 ? `${cell.slice(0, 60)}…` : cell;
}

/** What exports and people write where there is no value. */
export function meansNone(text: string): boolean {
  return /^([-–—]*|#?n\/a|null|none|\\N)$/i.test(text);
}

/** An export that took the column for decimals writes 12001 as 12001.0. */
export function bareNumber(text: string): string {
  return text.replace(/^(\d+)\.0$/, "$1");
}

/** Removes number formatting: "12,001", "12 001", "12.001" and full-width digits all give "12001". */
export function stripNumberFormat(text: string): string {
  const normalized = text.normalize("NFKC");
  const hasDigitGroups = /^\d{1,3}([ ,.'’]\d{3})+$/.test(normalized);
  return hasDigitGroups ? normalized.replace(/\D/g, "") : normalized;
}

/** The address in "Ann Reed <ann@example.com>" or "mailto:ann@example.com". */
export function bareEmail(text: string): string {
  return text.replace(/^[^<>]*<([^<>]*)>$/, "$1").replace(/^mailto:/i, "");
}

const STILL_HERE =
  /^(y|yes|t|true|1|x|active|enabled|current|employed|on leave|ja|wahr|aktiv|oui|vrai|actif|si|activo)$/;
const GONE =
  /^(n|no|f|false|0|inactive|disabled|left|leaver|former|terminated|resigned|retired|nein|falsch|inaktiv|non|faux|inactif|inactivo)$/;

/** Undefined for a word that says neither. */
export function meansActive(text: string): boolean | undefined {
  const word = foldName(text);
  if (STILL_HERE.test(word)) return true;
  return GONE.test(word) ? false : undefined;
}

/** Why a cell no longer holds what was typed into it, if a program has spoilt it. */
export function damageTo(text: string): string | undefined {
  if (/^\d[.,]\d+E\+\d+$|^\dE\+\d+$/i.test(text))
    return "A spreadsheet has rounded this number. Format the column as text, and enter it again.";
  if (/[\ufffd\p{Cc}]|\p{Ll}Ã[\u0080-\u00bf]/u.test(text))
    return "Its letters were garbled when the file was saved. Export it again as .xlsx or CSV UTF-8.";
  return /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|#{2,})$/.test(text)
    ? "This is a formula's error, not a value."
    : undefined;
}
