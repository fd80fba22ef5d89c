import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";
import { idParamsSchema } from "./fields.ts";

/** The `url` of an uploaded image; null removes the image. */
export const imageUrlSchema = z
  .string("Upload an image.")
  .max(2048, "Upload the image again.")
  .nullish();

export const imageEndpoints = {
  upload: {
    method: "POST",
    path: "/admin/images",
    role: "admin",
    summary: "Upload a JPEG, PNG or WebP image",
    upload: { maxBytes: 10 * 1024 * 1024 },
    response: z.object({ url: z.string() }),
  },
  get: {
    method: "GET",
    path: "/images/:id",
    role: "public",
    summary: "Get an uploaded image",
    params: idParamsSchema,
    responseType: "image/jpeg",
  },
} as const satisfies EndpointGroup;
