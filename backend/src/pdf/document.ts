import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { palette } from "@handtrail/domain";
import type { Response } from "express";
import { create as parseFont, type Font } from "fontkit";
import PDFDocument from "pdfkit";

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace PDFKit.Mixins {
    // pdfkit takes a parsed font, which its published types leave out.
    interface PDFFont {
      registerFont(name: string, font: Font): this;
    }
  }
}

export type Pdf = PDFKit.PDFDocument;

/** In points, from the top left of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function openFont(name: string): Font {
  const path = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
  const font = parseFont(readFileSync(path));
  if ("fonts" in font) throw new Error(`Expected a single font in ${path}, found a collection.`);
  return font;
}

// Parsing a font is most of the cost of a small PDF, so every document shares these.
const FONTS = { regular: openFont("DejaVuSans"), bold: openFont("DejaVuSans-Bold") };
export type FontName = keyof typeof FONTS;

// The fonts have these glyphs, but pdfkit lays words out from left to right.
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;

function isPrintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const hasGlyph = Object.values(FONTS).every((font) => font.hasGlyphForCodePoint(codePoint));
  return hasGlyph && !RIGHT_TO_LEFT_SCRIPT.test(character);
}

/** Returns the first visible character of `text` that a PDF would not show correctly. */
export function findUnprintableCharacter(text: string): string | undefined {
  return [...text.replace(/[\s\p{Cf}]/gu, "")].find((character) => !isPrintable(character));
}

interface PdfSetup {
  title: string;
  /** A paper's name, or its width and height in points. */
  size: "A4" | "LETTER" | [number, number];
  margin: number;
  /** The same content and date give the same bytes. */
  date: Date;
}

/** Makes a PDF in which `font("regular")` and `font("bold")` cover Latin, Greek and Cyrillic. */
export async function makePdf(
  { title, size, margin, date }: PdfSetup,
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size,
    margin,
    font: "",
    bufferPages: true,
    info: { Title: title, Creator: "Handtrail", CreationDate: date },
  });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
  await draw(pdf.font("regular"));
  pdf.end();
  return buffer(pdf);
}

/** The office paper of a site's country. */
export function paperIn(country: string): "A4" | "LETTER" {
  return ["US", "CA", "MX", "PH", "CL", "CO"].includes(country) ? "LETTER" : "A4";
}

/** Writes a short caption and "Page 1 of 3" in every bottom margin. Call it last. */
export function numberPages(pdf: Pdf, caption: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    const { margins, width, height } = pdf.page;
    const y = height - margins.bottom + 8;
    const place = `Page ${index + 1} of ${count}`;
    pdf.font("regular").fontSize(8).fillColor(palette.secondary);
    pdf.text(caption, margins.left, y, { lineBreak: false });
    pdf.text(place, width - margins.right - pdf.widthOfString(place), y, { lineBreak: false });
  }
}

export function sendPdf(response: Response, fileName: string, bytes: Buffer): void {
  response.attachment(fileName).type("application/pdf").send(bytes);
}
