// Draws the app's icons from the brand mark, and its scan sounds. Run: npx tsx dev/drawAssets.ts
import { writeFile } from "node:fs/promises";
import { MARK_SVG, palette } from "@handtrail/domain";
import sharp from "sharp";
import wavefile from "wavefile";

const ASSETS = "frontend/assets";
const SAMPLE_RATE = 22_050;

async function drawIcon(
  name: string,
  size: number,
  markShare: number,
  background = "transparent",
): Promise<void> {
  const mark = await sharp(Buffer.from(MARK_SVG))
    .resize(Math.round(size * markShare))
    .png()
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png()
    .toFile(`${ASSETS}/${name}.png`);
}

async function recordSound(name: string, notes: [hertz: number, seconds: number][]): Promise<void> {
  const samples = notes.flatMap(([hertz, seconds]) => {
    const length = Math.round(seconds * SAMPLE_RATE);
    // Each note fades in and out, or it would click.
    const loudness = (i: number): number => 24_000 * Math.min(1, i / 100, (length - i) / 100);
    return Array.from({ length }, (_, i) =>
      Math.round(loudness(i) * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_RATE)),
    );
  });
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, "16", samples);
  await writeFile(`${ASSETS}/sounds/${name}.wav`, wave.toBuffer());
}

await drawIcon("icon", 1024, 0.66, palette.tealDark);
await drawIcon("adaptive-icon", 1024, 0.48);
await drawIcon("mark", 512, 1);
await drawIcon("favicon", 64, 0.86, palette.tealDark);
await recordSound("good", [[1760, 0.08]]);
await recordSound("duplicate", [
  [988, 0.08],
  [0, 0.05],
  [988, 0.08],
]);
await recordSound("refused", [
  [494, 0.16],
  [330, 0.3],
]);
