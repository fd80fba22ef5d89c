import { expect } from "vitest";
import { createTestUser } from "../support/factories.ts";
import {
  createTestSlot,
  createWeekendSlots,
  TEST_SLOT,
} from "../support/scheduleFactories.ts";
import { describeContract } from "./contractTest.ts";

async function sendAsPendingUser(server, route: string) {
  return server.sendRequest(await createTestUser(server), route);
}

describeContract((test) => {
  test("the range includes both dates, and a set of 23:00–02:00 sorts after 21:00", async ({
    server,
  }) => {
    await createWeekendSlots(server);
    await createTestSlot(server, { date: "2027-03-12" });
    await createTestSlot(server, { date: "2027-03-15" });

    const { body } = await sendAsPendingUser(
      server,
      "GET /schedule?from=2027-03-13&to=2027-03-14",
    );

    expect(body.items.map(({ performerName }) => performerName)).toEqual([
      "Opening set",
      "Closing set",
      "Sunday class",
    ]);
  });

  test("the default range runs from the venue's yesterday to 13 days ahead", async ({
    server,
  }) => {
    server.setTime("2027-03-11 23:30");
    const { id } = await createTestSlot(server, TEST_SLOT);

    expect(
      (await sendAsPendingUser(server, "GET /schedule")).body,
    ).toMatchObject({
      from: "2027-03-10",
      to: "2027-03-24",
      items: [{ ...TEST_SLOT, id, graphicUrl: null }],
    });
  });

  test.for([
    [
      "2027-03-09",
      "The end date is before the start date. Choose from 1 to 92 days.",
    ],
    ["2027-06-10", "That range has 93 days. Choose from 1 to 92 days."],
    ["tomorrow", "Choose a valid date."],
  ])(
    "a range from 2027-03-10 to %s is refused",
    async ([to, message], { server }) => {
      expect(
        await sendAsPendingUser(
          server,
          `GET /schedule?from=2027-03-10&to=${to}`,
        ),
      ).toMatchObject({ statusCode: 400, body: { message, field: "to" } });
    },
  );

  test("each date with a slot has a JPEG: the uploaded one, otherwise a generated one", async ({
    server,
  }) => {
    const { graphicId } = await createTestSlot(server, {
      graphicData: Buffer.from("uploaded"),
    });
    await createTestSlot(server, { date: "2027-03-12" });

    const { body } = await sendAsPendingUser(server, "GET /schedule");

    const paths = body.lineups.map(
      ({ graphicUrl }) => new URL(graphicUrl, "http://localhost").pathname,
    );
    expect(paths).toEqual([
      `/images/${graphicId}`,
      "/schedule/2027-03-12/graphic",
    ]);
    for (const path of paths)
      expect(
        (await sendAsPendingUser(server, `GET ${path}`)).headers[
          "content-type"
        ],
      ).toBe("image/jpeg");
    expect(
      await sendAsPendingUser(server, "GET /schedule/2027-03-11/graphic"),
    ).toMatchObject({ statusCode: 404 });
  });
});
