import type { Page } from "@playwright/test";

/** Runs in the page. Answers `getUserMedia` with the stream of a canvas that shows `window.cameraImage`. */
export function installFakeCamera() {
  const FRAME_SIZE = 720;
  const FRAME_INTERVAL_MS = 100;
  // about:blank is not a secure context and has no media devices.
  if (!navigator.mediaDevices) return;

  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: "camera" });
    if (state === "denied")
      throw new DOMException("Permission denied", "NotAllowedError");

    const canvas = Object.assign(document.createElement("canvas"), {
      width: FRAME_SIZE,
      height: FRAME_SIZE,
    });
    const context = canvas.getContext("2d");
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      context.fillStyle = "dimgray";
      context.fillRect(0, 0, FRAME_SIZE, FRAME_SIZE);
      const image = window.cameraImage;
      if (!image) return;
      const scale =
        FRAME_SIZE / Math.max(image.width, image.height, FRAME_SIZE);
      const [width, height] = [image.width * scale, image.height * scale];
      context.drawImage(
        image,
        (FRAME_SIZE - width) / 2,
        (FRAME_SIZE - height) / 2,
        width,
        height,
      );
    }, FRAME_INTERVAL_MS);
    return stream;
  };
}

/** Keeps the PNG `screenshot` in view of the camera of `page` until it is replaced or cleared. */
export async function showToCamera(page: Page, screenshot: Buffer) {
  await page.evaluate(async (base64Png) => {
    const bytes = Uint8Array.from(atob(base64Png), (character) =>
      character.charCodeAt(0),
    );
    window.cameraImage = await createImageBitmap(new Blob([bytes]));
  }, screenshot.toString("base64"));
}

export async function clearCamera(page: Page) {
  await page.evaluate(() => delete window.cameraImage);
}
