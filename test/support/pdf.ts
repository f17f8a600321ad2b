import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Left to itself, the decoder would fetch this file from a CDN.
const decoder = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder) } });

let pdfium;

async function reading(pdf, read) {
  const document = await (await (pdfium ??= PDFiumLibrary.init())).loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** Each page's text, with every run of white space as one space. */
export function pdfPages(pdf): Promise<string[]> {
  return reading(pdf, (document) =>
    [...document.pages()].map((page) => page.getText().replace(/\s+/g, " ")),
  );
}

export async function pdfText(pdf) {
  return (await pdfPages(pdf)).join(" ");
}

/** A page as a PNG. */
export function pdfPicture(pdf, { page = 0, dpi = 203 } = {}): Promise<Buffer> {
  return reading(pdf, async (document) => {
    const sheet = document.getPage(page);
    const { originalWidth, originalHeight } = sheet.getOriginalSize();
    const [width, height] = [originalWidth, originalHeight].map((pt) =>
      Math.round((pt * dpi) / 72),
    );
    const { data } = await sheet.render({ width, height, render: "bitmap" });
    return sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
  });
}

/** A page's barcodes from the top down, read after a thermal printer has made it black and white. */
export async function pdfBarcodes(pdf, options?: { page?: number; dpi?: number }) {
  const printed = await sharp(await pdfPicture(pdf, options))
    .threshold()
    .png()
    .toBuffer();
  const codes = await readBarcodes(printed, { textMode: "Plain", tryDownscale: false });
  return codes
    .map(({ format, text, symbologyIdentifier, position }) => ({
      format,
      text,
      symbologyIdentifier,
      position,
    }))
    .sort((a, b) => a.position.topLeft.y - b.position.topLeft.y);
}
