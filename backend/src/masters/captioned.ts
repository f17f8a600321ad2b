import type { Box, FontName, Pdf } from "../pdf/document";
import { fitText, sizeThatFits } from "../pdf/text";

const CAPTION_HEIGHT = 11;
const EASY_SIZE = 8.5;
const SMALLEST_SIZE = 5;
const LEAST_SHRUNK = 2 / 3;

/** A caption over its value, which is as large as the box allows. */
export function drawCaptioned(
  pdf: Pdf,
  caption: string,
  value: string,
  box: Box,
  size: number,
  font: FontName = "bold",
): void {
  pdf.font("regular").fontSize(EASY_SIZE).text(caption, box.x, box.y, { lineBreak: false });
  const rest = { ...box, y: box.y + CAPTION_HEIGHT, height: box.height - CAPTION_HEIGHT };
  // An address of many lines gives up its line breaks before it becomes hard to read.
  const keepsLines = sizeThatFits(pdf, value, rest, { font, size: EASY_SIZE });
  const text = keepsLines ? value : value.replace(/,?\n/g, ", ");
  // Somewhat smaller type is better than a postcode broken in two.
  const widest = Math.max(...text.split("\n").map((line) => pdf.fontSize(1).widthOfString(line)));
  const unbroken = Math.floor(box.width / (widest + 1));
  const chosen = unbroken >= size * LEAST_SHRUNK ? Math.min(size, unbroken) : size;
  fitText(pdf, text, rest, { font, size: chosen, smallest: SMALLEST_SIZE });
}
