import sharp from "sharp";
import { expect } from "vitest";
import { createTestUser } from "../../../../test/support/factories.ts";
import {
  createTestSlot,
  TEST_SLOT,
} from "../../../../test/support/scheduleFactories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { renderLineupGraphic } from "./lineupGraphic.ts";

/** No pixel of the background has this much blue; the slots' and the venue's text does. */
const TEXT_BLUE_THRESHOLD = 160;

function renderGraphic(slotCount, overrides = {}) {
  return renderLineupGraphic({
    venue: { name: "Test Studio", address: "1 Example Street" },
    date: TEST_SLOT.date,
    slots: Array(slotCount).fill({ ...TEST_SLOT, ...overrides }),
  });
}

async function hasText(graphic, [left, top, width, height]) {
  const blueValues = await sharp(graphic)
    .extract({ left, top, width, height })
    .extractChannel("blue")
    .raw()
    .toBuffer();
  return blueValues.some((value) => value > TEXT_BLUE_THRESHOLD);
}

test.for([
  [1, "Lumen"],
  [3, "Kofi Static b2b Lumen"],
  [10, "The Magnificent Transcontinental Soundsystem feat. Ólafur Jr"],
  [20, "W".repeat(60)],
  [100, "W\u2028".repeat(30)],
] as const)(
  "%i slots named %j stay clear of the margins, the heading and the venue",
  async ([slotCount, name]) => {
    const graphic = await renderGraphic(slotCount, {
      performerName: name,
      room: name,
    });

    expect(await sharp(graphic).metadata()).toMatchObject({
      format: "jpeg",
      width: 1080,
      height: 1350,
    });
    expect(await hasText(graphic, [80, 190, 920, 940])).toBe(true);
    for (const region of [
      [0, 0, 70, 1350],
      [1010, 0, 70, 1350],
      [0, 145, 1080, 35],
      [0, 1140, 1080, 35],
    ])
      expect(await hasText(graphic, region)).toBe(false);
  },
);

test.for(["<span>Lumen</span>", "&#76;umen", "<b & '\"\uffff"])(
  "the name %j is drawn as text, not parsed as markup",
  async (performerName) => {
    const plainGraphic = await renderGraphic(8, { performerName: "Lumen" });

    expect(plainGraphic.equals(await renderGraphic(8, { performerName }))).toBe(
      false,
    );
  },
);

test("emoji are omitted from a name", async () => {
  const plainGraphic = await renderGraphic(1, { performerName: "Lumen" });

  expect(
    plainGraphic.equals(
      await renderGraphic(1, { performerName: "🎧 Lumen ❤️" }),
    ),
  ).toBe(true);
});

test("a graphic is cacheable until a slot of its date changes", async ({
  server,
}) => {
  const user = await createTestUser(server);
  await createTestSlot(server);
  async function getGraphicUrl() {
    return (await server.sendRequest(user, "GET /schedule")).body.lineups[0]
      .graphicUrl;
  }
  const graphicUrl = await getGraphicUrl();
  const original = await server.sendRequest(user, `GET ${graphicUrl}`);
  function revalidateGraphic() {
    return server.sendRequest(user, `GET ${graphicUrl}`, undefined, {
      headers: { "if-none-match": original.headers.etag },
    });
  }
  expect(original.headers["cache-control"]).toContain("immutable");
  expect(await revalidateGraphic()).toMatchObject({
    statusCode: 304,
    body: "",
  });

  await createTestSlot(server, { start: "23:00", end: "01:00" });

  const changed = await revalidateGraphic();
  expect(changed).toMatchObject({
    statusCode: 200,
    headers: { "cache-control": "private, no-cache" },
  });
  expect(changed.rawBody.equals(original.rawBody)).toBe(false);
  expect(await getGraphicUrl()).not.toBe(graphicUrl);
});
