import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";

const DARK_BACKGROUND = "#0C0C1B";
const TRANSPARENT = "#00000000";

function getImagePath(fileName: string): string {
  return fileURLToPath(
    new URL(`../mobile/src/assets/images/${fileName}`, import.meta.url),
  );
}

/** Centres the mark, `markSize` pixels wide, on a transparent square of `canvasSize` pixels. */
async function renderMark(
  canvasSize: number,
  markSize: number,
): Promise<Sharp> {
  const margin = (canvasSize - markSize) / 2;
  const png = await sharp(getImagePath("mark.svg"))
    .resize(markSize)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: TRANSPARENT,
    })
    .toBuffer();
  return sharp(png);
}

/** Android tints these icons by their alpha channel, so the keyhole must be transparent. */
async function renderSilhouette(
  canvasSize: number,
  markSize: number,
): Promise<Sharp> {
  const mark = await renderMark(canvasSize, markSize);
  const alphaChannel = await mark
    .flatten({ background: "black" })
    .linear(1.1, -14)
    .extractChannel("red")
    .toBuffer();
  return sharp({
    create: {
      width: canvasSize,
      height: canvasSize,
      channels: 3,
      background: "white",
    },
  }).joinChannel(alphaChannel);
}

// Adaptive icons keep the mark inside Android's safe zone, the central 61% of the canvas.
const imagesByFileName = {
  "icon.png": (await renderMark(1024, 760)).flatten({
    background: DARK_BACKGROUND,
  }),
  "adaptiveIcon.png": await renderMark(1024, 540),
  "monochromeIcon.png": await renderSilhouette(1024, 540),
  "notificationIcon.png": await renderSilhouette(96, 84),
  "splashIcon.png": await renderMark(512, 512),
  "mark.png": await renderMark(192, 192),
  "favicon.png": await renderMark(48, 48),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(getImagePath(fileName));
}
