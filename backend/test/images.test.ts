import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photo, signature } from "../../test/support/images";
import { ok } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";
import { imagesOf, mediaKeyOf } from "../src/media/imageSql";

const server = await useServer();
const { clerk } = await server.company();
const upload = (parcel, bytes, kind = "photo", options?) =>
  clerk.upload(`/packages/${parcel.id}/photos`, bytes, { kind }, options);

test("a photo is turned upright, shrunk, and loses its location", async () => {
  const taken = await sharp(await photo({ width: 4000, height: 3000 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .toBuffer();
  const { url } = await ok(upload(await clerk.receive(), taken));
  const { width, height, exif } = await sharp(await ok(clerk.get(url))).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test("what is not an image, is too large, or is a blank signature is refused with the cause", async () => {
  const parcel = await clerk.receive();
  const cases = [
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      "photo",
      400,
      "not a whole JPEG",
    ],
    [Buffer.alloc(0), "photo", 400, "not a whole JPEG"],
    [(await photo()).subarray(0, 900), "photo", 400, "not a whole JPEG"],
    [Buffer.alloc(10 * 2 ** 20 + 1), "photo", 413, "10 MB"],
    [await photo({ width: 8000, height: 6300 }), "photo", 413, "50 megapixels"],
    [await signature({ blank: true }), "signature", 400, "signature is needed"],
  ];
  for (const [bytes, kind, status, cause] of cases) {
    expect((await upload(parcel, bytes, kind)).body).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  }
});

test("a package takes five photos, however many arrive at once, and a repeat counts once", async () => {
  const parcel = await clerk.receive();
  const bytes = await photo();
  const key = randomUUID();
  await Promise.all([1, 2, 3].map(() => ok(upload(parcel, bytes, "photo", { key }))));
  const answers = await Promise.all(Array.from({ length: 7 }, () => upload(parcel, bytes)));
  expect(answers.filter(({ body }) => body.code === "too_many_photos")).toHaveLength(3);
  const { photos, version } = await ok(clerk.get(`/packages/${parcel.id}`));
  expect([photos.length, version]).toEqual([5, 1]);
});

test("an image whose file is missing returns 404", async () => {
  const parcel = await clerk.receive();
  const { url } = await ok(upload(parcel, await photo()));
  const [image] = await imagesOf(server.context.db, parcel.companyId, [parcel.id]);
  await server.context.media.remove(mediaKeyOf(image));

  expect((await clerk.get(url)).status).toBe(404);
});
