import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// The default downloads the WebAssembly file from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        "zxing-wasm/reader/zxing_reader.wasm",
      ),
    ),
  },
});

/** Returns the text of the QR code in the PNG `screenshot`, or undefined when none is readable. */
export async function decodeQrScreenshot(screenshot: Buffer) {
  const [barcode] = await readBarcodes(screenshot, {
    formats: ["QRCode"],
    tryInvert: false,
  });
  return barcode?.text;
}

/** Returns a readable screenshot of the QR code on `page`, for `showToCamera`, and its text. */
export async function captureQrCode(page: Page) {
  let screenshot: Buffer;
  let text: string;
  // A toast or a transition can cover the code for a moment.
  await expect
    .poll(async () => {
      screenshot = await page
        .getByRole("img", { name: /QR code/ })
        .screenshot();
      text = await decodeQrScreenshot(screenshot);
      return text;
    })
    .toBeDefined();
  return { screenshot, text };
}
