import { setImmediate as nextTurn } from "node:timers/promises";
import { DAMAGE_NAMES, kilograms, type ManifestLine, palette } from "@handtrail/domain";
import { drawQr } from "../pdf/barcodes";
import { type Box, makePdf, numberPages, paperIn, type Pdf } from "../pdf/document";
import { drawCaptioned } from "./captioned";
import type { Consignment } from "./consignment";

const MARGIN = 42;
const ROW_HEIGHT = 18;
const TABLE_TOP = 262;
const SIGNING_HEIGHT = 70;

interface Column {
  heading: string;
  /** From the margin to the text's left edge, or to its right edge for figures. */
  x: number;
  figures?: boolean;
  text(line: ManifestLine, index: number): string;
}

const COLUMNS: Column[] = [
  { heading: "No.", x: 46, figures: true, text: (_, index) => String(index + 1) },
  { heading: "Tracking number", x: 58, text: ({ trackingNo }) => trackingNo },
  { heading: "Pieces", x: 376, figures: true, text: ({ pieces }) => String(pieces) },
  {
    heading: "Weight",
    x: 446,
    figures: true,
    text: ({ weightKg }) => (weightKg ? kilograms(weightKg) : "–"),
  },
  {
    heading: "Damage",
    x: 462,
    text: ({ damageType }) => (damageType ? DAMAGE_NAMES[damageType] : "None"),
  },
];
const NUMBER_WIDTH = 294;

const innerWidth = (pdf: Pdf): number => pdf.page.width - 2 * MARGIN;

/** Captioned values that share the page's width. */
function drawAcross(
  pdf: Pdf,
  values: Record<string, string>,
  { y, height }: Pick<Box, "y" | "height">,
): void {
  const entries = Object.entries(values);
  const pitch = innerWidth(pdf) / entries.length;
  entries.forEach(([caption, value], index) =>
    drawCaptioned(
      pdf,
      caption,
      value,
      { x: MARGIN + index * pitch, y, width: pitch - 10, height },
      11,
    ),
  );
}

function drawHead(pdf: Pdf, consignment: Consignment, damaged: number): void {
  const { reference, sscc, from, to, carrier, cartons, weight, date } = consignment;
  const width = innerWidth(pdf) - 80;
  drawCaptioned(pdf, "MANIFEST", reference, { x: MARGIN, y: MARGIN, width, height: 38 }, 22);
  if (sscc) pdf.font("regular").fontSize(10).text(`SSCC (00) ${sscc}`, MARGIN, 83);
  drawQr(pdf, reference, { x: MARGIN + width + 10, y: MARGIN - 10, width: 80, height: 80 });
  drawAcross(pdf, { FROM: from, TO: to }, { y: 116, height: 90 });
  drawAcross(
    pdf,
    { CARRIER: carrier, DATE: date, CARTONS: cartons, WEIGHT: weight, DAMAGED: String(damaged) },
    { y: 212, height: 44 },
  );
}

function drawCells(pdf: Pdf, y: number, textOf: (column: Column) => string): void {
  for (const column of COLUMNS) {
    const text = textOf(column);
    const width = pdf.fontSize(9).widthOfString(text);
    if (width > NUMBER_WIDTH) pdf.fontSize((9 * NUMBER_WIDTH) / width);
    pdf.text(text, MARGIN + column.x - (column.figures ? width : 0), y + 4, { lineBreak: false });
  }
}

/** Gives the top of the first row. */
function drawHeadings(pdf: Pdf, y: number): number {
  pdf.rect(MARGIN, y, innerWidth(pdf), ROW_HEIGHT).fill(palette.rule);
  drawCells(pdf.fillColor("black").font("bold"), y, ({ heading }) => heading);
  return y + ROW_HEIGHT;
}

function drawLine(pdf: Pdf, y: number, line: ManifestLine, index: number): void {
  drawCells(pdf.font(line.damageType ? "bold" : "regular"), y, ({ text }) => text(line, index));
  // A box to tick, for a receiver who works on paper.
  pdf.lineWidth(0.25).rect(MARGIN + 4, y + 5, 8, 8);
  pdf
    .moveTo(MARGIN, y + ROW_HEIGHT)
    .lineTo(MARGIN + innerWidth(pdf), y + ROW_HEIGHT)
    .stroke();
}

function drawSigning(pdf: Pdf, y: number): void {
  const captions = ["Loaded by", "Driver", "Received by, and date"];
  const pitch = innerWidth(pdf) / captions.length;
  pdf.font("regular").fontSize(8.5).lineWidth(0.5);
  captions.forEach((caption, index) => {
    const x = MARGIN + index * pitch;
    pdf
      .moveTo(x, y)
      .lineTo(x + pitch - 16, y)
      .stroke();
    pdf.text(caption, x, y + 4, { lineBreak: false });
  });
}

/** Every carton that a master left with, and the damage that it had then. */
export function manifestPdf(consignment: Consignment, lines: ManifestLine[]): Promise<Buffer> {
  const title = `Manifest ${consignment.reference}`;
  const size = paperIn(consignment.country);
  return makePdf({ title, size, margin: MARGIN, date: consignment.shippedAt }, async (pdf) => {
    drawHead(pdf, consignment, lines.filter(({ damageType }) => damageType).length);
    let y = drawHeadings(pdf, TABLE_TOP);
    for (const [index, line] of lines.entries()) {
      // The signatures never stand on a page of their own.
      const needed = ROW_HEIGHT + (index === lines.length - 1 ? SIGNING_HEIGHT : 0);
      if (y + needed > pdf.page.maxY()) {
        // Scans are served between the pages of a long manifest.
        await nextTurn();
        y = drawHeadings(pdf.addPage(), MARGIN);
      }
      drawLine(pdf, y, line, index);
      y += ROW_HEIGHT;
    }
    drawSigning(pdf, y + SIGNING_HEIGHT - ROW_HEIGHT);
    numberPages(pdf, title);
  });
}
