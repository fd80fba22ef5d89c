import sharp from "sharp";
import { RefusalError } from "../../http/refusal.ts";

const MAX_MEGAPIXELS = 50;
const MAX_EDGE_PIXELS = 1920;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

// The cache would retain the decoder of a 50-megapixel upload, and no input is read twice.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new RefusalError(400, {
    code: "invalid_image",
    message: "That file isn't a JPEG, PNG or WebP image, or it is damaged.",
  });
}

/** Returns `data` as an upright JPEG of at most MAX_EDGE_PIXELS a side, with no metadata. */
export async function convertImage(data: Buffer): Promise<Buffer> {
  if (data.length === 0) throwInvalidImage();
  // `metadata` reads the header only, so an oversized image is never decoded.
  const { format, width, height } = await sharp(data, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new RefusalError(413, {
      code: "image_too_large",
      message: `That image is over the ${MAX_MEGAPIXELS} megapixel limit.`,
    });
  }
  return sharp(data, { autoOrient: true, failOn: "error" })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: 85, progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer()
    .catch(throwInvalidImage);
}
