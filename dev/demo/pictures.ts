import sharp from "sharp";

/** Something like handwriting, different for each seed. */
export function scribble(seed: number): Promise<Buffer> {
  const [width, height] = [480, 200];
  const pixels = Buffer.alloc(width * height, 255);
  for (let t = 0; t < 38; t += 0.005) {
    const x = Math.round(50 + t * 10 + 18 * Math.cos(t * 1.4));
    const y = Math.round(100 + (60 - t) * Math.sin(t * 1.4) * Math.cos(t / 3 + seed));
    for (const row of [y, y + 1, y + 2]) pixels.fill(30, row * width + x, row * width + x + 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

/** A taped carton with a dark patch, on a floor. */
export function cartonPhoto(): Promise<Buffer> {
  const shapes = [
    ["#b08a5b", 140, 110, 520, 390],
    ["#d6b98c", 370, 110, 60, 390],
    ["#f5f5f0", 170, 150, 160, 110],
    ["#6f5434", 520, 380, 140, 120],
  ] as const;
  return sharp({ create: { width: 800, height: 600, channels: 3, background: "#8b9299" } })
    .composite(
      shapes.map(([background, left, top, width, height]) => ({
        left,
        top,
        input: { create: { width, height, channels: 3, background } },
      })),
    )
    .jpeg()
    .toBuffer();
}
