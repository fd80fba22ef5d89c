import { DAY_MS } from "@hotcue/core/time/units";
import sharp from "sharp";
import { expect } from "vitest";
import {
  createTestAdmin,
  createTestEvent,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { createUploadForm } from "../../../../test/support/upload.ts";
import { images } from "../../db/schema/images.ts";
import { IMAGE_JOBS } from "./jobs.ts";
import { storeImage } from "./service.ts";

function createImage(width, height) {
  return sharp({
    create: { width, height, channels: 3, background: "orange" },
  });
}

async function uploadImage(server, data) {
  return server.sendRequest(
    await createTestAdmin(server),
    "POST /admin/images",
    createUploadForm(data, "poster.jpg"),
  );
}

test("an upload is rotated, resized, stripped of metadata and served with a long cache lifetime", async ({
  server,
}) => {
  const photo = await createImage(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Photographer" } })
    .jpeg()
    .toBuffer();
  const { body } = await uploadImage(server, photo);
  const response = await server.sendRequest(
    null,
    `GET ${new URL(body.url).pathname}`,
  );
  const { width, height, exif } = await sharp(response.rawBody).metadata();
  expect({ width, height, exif }).toEqual({
    width: 960,
    height: 1920,
    exif: undefined,
  });
  expect(response.headers["cache-control"]).toContain("immutable");
});

test.for([
  ["text", () => "not an image", "JPEG, PNG or WebP"],
  ["an empty file", () => "", "JPEG, PNG or WebP"],
  [
    "SVG",
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    "JPEG, PNG or WebP",
  ],
  [
    "a truncated image",
    async () =>
      (await createImage(900, 900).png().toBuffer()).subarray(0, 2000),
    "damaged",
  ],
  ["11 MB", () => Buffer.alloc(11_000_000), "10 MB"],
  [
    "56 megapixels",
    () => createImage(8000, 7000).jpeg().toBuffer(),
    "50 megapixel",
  ],
])(
  "refuses %s and names the problem",
  async ([, createData, expectedText], { server }) => {
    expect(
      (await uploadImage(server, await createData())).body.message,
    ).toContain(expectedText);
    expect(await server.database.$count(images)).toBe(0);
  },
);

test("the clean-up job keeps used and recent images", async ({ server }) => {
  const data = await createImage(10, 10).webp().toBuffer();
  const usedImageId = await storeImage(server.context, data);
  await createTestEvent(server, { imageId: usedImageId });
  await storeImage(server.context, data);
  server.clock.advanceTime(8 * DAY_MS);
  const recentImageId = await storeImage(server.context, data);

  await IMAGE_JOBS[0].run(server.context, {});

  expect(
    await server.database
      .select({ id: images.id })
      .from(images)
      .orderBy(images.createdAt),
  ).toEqual([{ id: usedImageId }, { id: recentImageId }]);
});
