import { foldName } from "../words";

// The GSM 03.38 alphabet: printable ASCII but for the backtick, and these.
const GSM_7 = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const COUNTS_TWICE = /[\^{}\\[\]~|€]/g;

/** One character outside GSM-7 switches a whole text to UCS-2, which holds less than half as much. */
export function needsUnicode(text: string): boolean {
  return !GSM_7.test(text);
}

/** How many messages a network bills a text as. */
export function smsSegments(text: string): number {
  const [length, whole, part] = needsUnicode(text)
    ? [text.length, 70, 67]
    : [text.replace(COUNTS_TWICE, "..").length, 160, 153];
  return length <= whole ? 1 : Math.ceil(length / part);
}

function plainLetter(letter: string): string {
  if (!needsUnicode(letter)) return letter;
  return letter === letter.toLowerCase() ? foldName(letter) : foldName(letter).toUpperCase();
}

/** A text within GSM-7, if dropping typography and accents gets it there. Otherwise as it was. */
export function plainForSms(text: string): string {
  const plain = text
    .replace(/[‐-―]/g, "-")
    .replace(/[‘’`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[^ -~]/gu, plainLetter);
  return needsUnicode(plain) ? text : plain;
}
