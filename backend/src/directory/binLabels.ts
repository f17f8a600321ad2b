import { setImmediate as breathe } from "node:timers/promises";
import {
  binCode,
  type BinLabelQuery,
  binName,
  BINS_AT_ONCE,
  countOf,
  findBins,
  inShelfOrder,
  refuse,
  SIZE_NAMES,
  type StorageLocation,
} from "@handtrail/domain";
import type { Caller } from "../auth/caller";
import { getSite } from "../company/sites";
import type { Context } from "../context";
import { drawBars } from "../pdf/barcodes";
import { type Box, makePdf, paperIn, type Pdf } from "../pdf/document";
import { fitText } from "../pdf/text";
import { locationsAt } from "./locationSql";

/** The usual sheets of address labels, in points: 21 of 63.5 × 38.1 mm, and 30 of 2⅝ × 1 in. */
const LABEL_STOCK = {
  A4: { down: 7, left: 20.5, top: 43, width: 180, height: 108, pitch: 187.2 },
  LETTER: { down: 10, left: 13.5, top: 36, width: 189, height: 72, pitch: 198 },
};
const ACROSS = 3;
/** Office printers feed a sheet up to 2 mm off. */
const INSET = 6;

function drawLabel(pdf: Pdf, bin: StorageLocation, siteName: string, label: Box): void {
  const height = label.height - 2 * INSET;
  const band = (from: number, to: number): Box => ({
    x: label.x + INSET,
    y: label.y + INSET + from * height,
    width: label.width - 2 * INSET,
    height: (to - from) * height,
  });
  const facts = [SIZE_NAMES[bin.size], bin.chilled && "Chilled", siteName];
  const align = "center";
  fitText(pdf, binName(bin), band(0, 0.38), {
    font: "bold",
    size: Math.floor(height * 0.3),
    smallest: 6,
    align,
  });
  drawBars(pdf, "code128", binCode(bin.id), band(0.4, 0.82));
  fitText(pdf, facts.filter(Boolean).join(" · "), band(0.85, 1), { size: 7, align });
}

export async function binLabels(
  { db, clock }: Context,
  caller: Caller,
  { siteId = caller.site.id, zone, query = "", locationId }: BinLabelQuery,
): Promise<Buffer> {
  const site = await getSite(db, caller.company.id, siteId);
  const bins = findBins(await locationsAt(db, caller.company.id, site.id), query).filter(
    (bin) => (!zone || bin.zone === zone) && (!locationId || bin.id === locationId),
  );
  if (bins.length === 0) refuse("no_bins", "No location matches, so there is nothing to print.");
  if (bins.length > BINS_AT_ONCE)
    refuse(
      "too_many_bins",
      `Print at most ${countOf(BINS_AT_ONCE, "label")} at a time. Choose a zone first.`,
    );

  const size = paperIn(site.country);
  const { down, left, top, width, height, pitch } = LABEL_STOCK[size];
  const setup = { title: `Bin labels, ${site.name}`, size, margin: 0, date: clock() };
  return makePdf(setup, async (pdf) => {
    for (const [index, bin] of bins.sort(inShelfOrder).entries()) {
      const place = index % (ACROSS * down);
      if (index > 0 && place === 0) pdf.addPage();
      const [x, y] = [left + (place % ACROSS) * pitch, top + Math.floor(place / ACROSS) * height];
      drawLabel(pdf, bin, site.name, { x, y, width, height });
      await breathe();
    }
  });
}
