import { buildPath } from "@hotcue/core/api/endpoint";
import { idSchema } from "@hotcue/core/api/fields";
import { imageEndpoints } from "@hotcue/core/api/images";
import type { AppContext } from "../../context.ts";
import type { Executor } from "../../db/database.ts";
import { RefusalError } from "../../http/refusal.ts";
import { convertImage } from "./convertImage.ts";
import { hasImage, insertImage } from "./repository.ts";

/** Rows store the id, so that images survive a change of PUBLIC_URL. */
export function getImageUrl({ config }: AppContext, imageId: string): string {
  return config.publicUrl + buildPath(imageEndpoints.get.path, { id: imageId });
}

/** Returns the id of the uploaded image at `imageUrl`, and refuses any other URL. Null and undefined pass through. */
export async function resolveImageId(
  executor: Executor,
  imageUrl: string | null | undefined,
  field: string,
): Promise<string | null | undefined> {
  if (imageUrl === null || imageUrl === undefined) return imageUrl;
  const { data: imageId } = idSchema.safeParse(
    imageUrl.split("/images/").at(-1),
  );
  if (imageId && (await hasImage(executor, imageId))) return imageId;
  throw new RefusalError(400, {
    code: "unknown_image",
    message: "That image isn't stored in Hotcue. Upload it again.",
    field,
  });
}

/** Validates, converts and stores `data`, and returns the image's id. */
export async function storeImage(
  { database, clock }: AppContext,
  data: Buffer,
): Promise<string> {
  return insertImage(database, {
    data: await convertImage(data),
    createdAt: clock.getCurrentTime().toISOString(),
  });
}
