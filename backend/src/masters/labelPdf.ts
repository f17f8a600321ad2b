import { drawBars, drawQr } from "../pdf/barcodes";
import { type Box, makePdf } from "../pdf/document";
import { fitText } from "../pdf/text";
import { drawCaptioned } from "./captioned";
import type { Consignment } from "./consignment";

// Four by six inches, in points.
const WIDTH = 288;
const HEIGHT = 432;
const MARGIN = 10;
/** Just over the 32 mm that GS1 asks for. */
const BAR_HEIGHT = 92;

const cell = (y: number, height: number, x = MARGIN, width = WIDTH - 2 * MARGIN): Box => ({
  x,
  y,
  width,
  height,
});

/** The next-leg label: black only, with the addresses at the top and the main barcode lowest. */
export function labelPdf(consignment: Consignment): Promise<Buffer> {
  const { reference, sscc, from, to, carrier, cartons, weight, date, shippedAt } = consignment;
  return makePdf(
    { title: `Label ${reference}`, size: [WIDTH, HEIGHT], margin: 0, date: shippedAt },
    (pdf) => {
      drawCaptioned(pdf, "FROM", from, cell(10, 64), 10, "regular");
      drawCaptioned(pdf, "TO", to, cell(81, 102), 18);
      drawCaptioned(pdf, "CARRIER", carrier, cell(190, 32, MARGIN, 118), 14);
      drawCaptioned(pdf, "DATE", date, cell(190, 26, 134, 80), 11);
      drawCaptioned(pdf, "WEIGHT", weight, cell(225, 28, MARGIN, 118), 14);
      drawCaptioned(pdf, "CARTONS", cartons, cell(225, 28, 134, 80), 14);
      // A phone's camera reads this more easily than a long reference's narrow bars.
      drawQr(pdf, reference, cell(187, 68, 214, 68));
      drawCaptioned(pdf, "MASTER", reference, cell(260, 37), 22);
      for (const y of [77, 186, 256, 300]) pdf.moveTo(MARGIN, y).lineTo(WIDTH - MARGIN, y);
      pdf.stroke();

      const bars = cell(310, BAR_HEIGHT, 0, WIDTH);
      if (sscc) drawBars(pdf, "gs1-128", `(00)${sscc}`, bars);
      else drawBars(pdf, "code128", reference, bars);
      const legend = sscc ? `SSCC (00) ${sscc}` : reference;
      fitText(pdf, legend, cell(406, 16), { size: 13, smallest: 8, align: "center" });
    },
  );
}
