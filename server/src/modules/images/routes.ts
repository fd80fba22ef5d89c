import { imageEndpoints } from "@hotcue/core/api/images";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { requireRecord } from "../../http/refusal.ts";
import { findImageData } from "./repository.ts";
import { getImageUrl, storeImage } from "./service.ts";

export function registerImageRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, imageEndpoints.upload, async ({ file }) => ({
    url: getImageUrl(context, await storeImage(context, file.data)),
  }));
  registerEndpoint(app, imageEndpoints.get, async ({ params, reply }) => {
    const data = requireRecord(
      await findImageData(context.database, params.id),
      "image",
    );
    reply
      .type(imageEndpoints.get.responseType)
      .header("cache-control", "public, max-age=31536000, immutable");
    return data;
  });
}
