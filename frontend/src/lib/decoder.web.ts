import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from "barcode-detector/ponyfill";

// expo-camera uses this global if it is set, and otherwise fetches a decoder from a CDN.
Object.assign(globalThis, { BarcodeDetector });

const overrides = { locateFile: (): string => "/zxing_reader.wasm" };

/** Loads the barcode decoder from our own server. Without signal it fails, and can be called again. */
export async function prepareDecoder(): Promise<void> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch {
    purgeZXingModule();
    prepareZXingModule({ overrides });
  }
}
