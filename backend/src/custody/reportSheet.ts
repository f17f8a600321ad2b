import { palette, type Tone, tones } from "@handtrail/domain";
import type { FontName, Pdf } from "../pdf/document";

export interface Line {
  text: string;
  font?: FontName;
  size?: number;
  color?: string;
}

/** Lines under one another, so many points in from the left margin. */
export interface Cell {
  indent: number;
  lines: (Line | false | null | undefined | "")[];
}

export interface Picture {
  bytes: Buffer;
  caption: string;
}

const GUTTER = 10;
const LINE_GAP = 1.5;

/** Lays a report's parts out down the page, and starts a new page where one would not fit. */
export class ReportSheet {
  readonly left: number;
  readonly width: number;

  constructor(private readonly pdf: Pdf) {
    const { margins, width } = pdf.page;
    this.left = margins.left;
    this.width = width - margins.left - margins.right;
  }

  /** `following` is the height of what must stay on the same page. */
  heading(text: string, following = 50): void {
    this.pdf.y += 14;
    this.makeRoom(following + 20);
    this.row([{ indent: 0, lines: [{ text, font: "bold", size: 12, color: palette.tealDark }] }]);
    this.pdf.y += 2;
  }

  /** Only the last cell may be long enough to run on to another page. */
  row(cells: Cell[], { ruled = false } = {}): void {
    const { pdf } = this;
    const columns = cells.map(({ indent, lines }, index) => {
      const next = cells[index + 1];
      const width = (next ? next.indent - GUTTER : this.width) - indent;
      return { indent, width, lines: lines.filter((line) => !!line) };
    });
    const height = Math.max(...columns.map(({ lines, width }) => this.heightOf(lines, width)));
    this.makeRoom(Math.min(height + 12, pdf.page.height / 3));
    if (ruled) {
      pdf.rect(this.left, pdf.y + 2, this.width, 0.6).fill(palette.rule);
      pdf.y += 8;
    }
    const { y: top, page } = pdf;
    for (const { indent, width, lines } of columns) {
      pdf.y = top;
      this.write(lines, indent, width);
    }
    pdf.y = (pdf.page === page ? top + height : pdf.y) + 2;
  }

  banner(tone: Tone, title: string, words: string[]): void {
    const { pdf } = this;
    const { text: color, wash } = tones[tone];
    const lines: Line[] = [
      { text: title, font: "bold", color },
      ...words.map((text) => ({ text, color })),
    ];
    const width = this.width - 2 * GUTTER;
    const height = this.heightOf(lines, width) + 14;
    pdf.y += 6;
    this.makeRoom(height);
    pdf.roundedRect(this.left, pdf.y, this.width, height, 6).fill(wash);
    pdf.y += 8;
    this.write(lines, GUTTER, width);
    pdf.y += 6;
  }

  /** Two abreast, each in a frame of this height. */
  pictures(pictures: Picture[], height: number): void {
    const { pdf } = this;
    const step = (this.width + GUTTER) / 2;
    const width = step - GUTTER;
    for (let first = 0; first < pictures.length; first += 2) {
      const pair = pictures.slice(first, first + 2);
      this.makeRoom(height + 60);
      const top = pdf.y + 2;
      for (const [index, { bytes }] of pair.entries()) {
        const x = this.left + index * step;
        pdf.image(bytes, x, top, { fit: [width, height], align: "center", valign: "center" });
        pdf.rect(x, top, width, height).lineWidth(0.6).stroke(palette.rule);
      }
      pdf.y = top + height + 4;
      this.row(
        pair.map(({ caption }, index) => ({ indent: index * step, lines: [aside(caption)] })),
      );
      pdf.y += 4;
    }
  }

  private styled({ font = "regular", size = 9, color = palette.text }: Line): Pdf {
    return this.pdf.font(font).fontSize(size).fillColor(color);
  }

  private heightOf(lines: Line[], width: number): number {
    const options = { width, lineGap: LINE_GAP };
    return lines.reduce(
      (sum, line) => sum + this.styled(line).heightOfString(line.text, options),
      0,
    );
  }

  private write(lines: Line[], indent: number, width: number): void {
    for (const line of lines)
      this.styled(line).text(line.text, this.left + indent, this.pdf.y, {
        width,
        lineGap: LINE_GAP,
      });
  }

  private makeRoom(height: number): void {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
  }
}

export function aside(text: string): Line {
  return { text, size: 8, color: palette.secondary };
}
