import bwip from "bwip-js/node";
import type { Box, Pdf } from "./document";

/** One dot of a 203 dpi label printer. Bars made of whole dots print at even widths. */
const DOT = 72 / 203;
/** Half a millimetre, as GS1 asks of a pallet label. */
const WIDEST_MODULE_DOTS = 4;
const BAR_QUIET_MODULES = 10;
const QR_QUIET_MODULES = 4;

const onDot = (points: number): number => Math.round(points / DOT) * DOT;
const wholeDots = (points: number): number => Math.max(1, Math.floor(points / DOT + 1e-6));

/**
 * Draws a linear barcode in the middle of a box, which also holds its quiet zones.
 * GS1-128 text has its identifiers in brackets, as in "(00)3401…".
 */
export function drawBars(pdf: Pdf, kind: "code128" | "gs1-128", text: string, box: Box): void {
  const [symbol] = bwip.raw({ bcid: kind, text });
  if (!symbol || !("sbs" in symbol)) throw new Error(`No ${kind} symbol was made.`);
  const modules = symbol.sbs.reduce((sum, width) => sum + width, 0);
  const fitting = wholeDots(box.width / (modules + 2 * BAR_QUIET_MODULES));
  const module = Math.min(fitting, WIDEST_MODULE_DOTS) * DOT;
  let x = onDot(box.x + (box.width - modules * module) / 2);
  pdf.fillColor("black");
  // The widths alternate: a bar, a space, a bar.
  for (const [index, width] of symbol.sbs.entries()) {
    if (index % 2 === 0) pdf.rect(x, box.y, width * module, box.height);
    x += width * module;
  }
  pdf.fill();
}

/** Draws a QR code in the middle of a box, which also holds its quiet zone. */
export function drawQr(pdf: Pdf, text: string, box: Box): void {
  const [symbol] = bwip.raw({ bcid: "qrcode", text });
  if (!symbol || !("pixs" in symbol)) throw new Error("No QR symbol was made.");
  const { pixs: cells, pixx: side } = symbol;
  const module = wholeDots(Math.min(box.width, box.height) / (side + 2 * QR_QUIET_MODULES)) * DOT;
  const left = onDot(box.x + (box.width - side * module) / 2);
  const top = onDot(box.y + (box.height - side * module) / 2);
  pdf.fillColor("black");
  for (const [index, dark] of cells.entries()) {
    if (dark)
      pdf.rect(
        left + (index % side) * module,
        top + Math.floor(index / side) * module,
        module,
        module,
      );
  }
  pdf.fill();
}
