import { expect } from "@playwright/test";
import bwip from "bwip-js";
import { tap } from "./steps";

/** Runs in the page. The camera becomes a canvas that shows cardboard, and whatever is held up to it. */
export function installCamera() {
  if (!navigator.mediaDevices) return;
  const canvas = Object.assign(document.createElement("canvas"), { width: 1280, height: 720 });
  const pen = canvas.getContext("2d");
  let painting;
  navigator.mediaDevices.getUserMedia = async () => {
    painting ??= setInterval(() => {
      pen.fillStyle = "#b08a5b";
      pen.fillRect(0, 0, canvas.width, canvas.height);
      const label = window.heldUp;
      if (label)
        pen.drawImage(
          label,
          (canvas.width - label.width) >> 1,
          (canvas.height - label.height) >> 1,
        );
    }, 150);
    return canvas.captureStream();
  };
}

/** Holds a PNG up to the camera, or with none takes it away. */
export function holdUp(page, png?) {
  return page.evaluate(
    async (bytes) => {
      window.heldUp = bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)])));
    },
    png && [...png],
  );
}

export async function showBarcode(page, text, bcid = "code128") {
  await holdUp(
    page,
    await bwip.toBuffer({ bcid, text, scale: 3, padding: 16, backgroundcolor: "ffffff" }),
  );
}

export async function takePhoto(page) {
  // expo-camera reports that it is ready before the video has its first frame.
  const HAVE_ENOUGH_DATA = 4;
  await expect(page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await tap(page, "Take photo");
}
