import sharp from "sharp";

export function photo({ width = 640, height = 480, background = "#a87c4f" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A wavy line, or an untouched pad. */
export function signature({ blank = false } = {}) {
  const [width, height] = [300, 120];
  const pixels = Buffer.alloc(width * height, 255);
  for (let x = 20; x < 280 && !blank; x += 0.1) {
    const start = Math.round(60 + 35 * Math.sin(x / 9) * Math.cos(x / 70)) * width + Math.round(x);
    pixels.fill(0, start, start + 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}
