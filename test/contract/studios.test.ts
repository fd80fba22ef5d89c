import { studioClosures } from "@hotcue/server/db/schema/bookings";
import { expect } from "vitest";
import { insertBooking, requestBooking } from "../support/bookingRequests.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import {
  createTestDoor,
  createTestStudio,
  insertTestRow,
} from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

async function getAvailability(server, member, studio) {
  return (
    await server.sendRequest(member, `GET /studios/${studio.id}/availability`)
  ).body;
}

describeContract((test) => {
  test("studios are listed by name, without removed ones", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    const door = await createTestDoor(server, {
      disabledReason: "Lock repair",
    });
    const lab = await createTestStudio(server, {
      name: "Lab",
      doorId: door.id,
    });
    await createTestStudio(server, {
      archivedAt: toInstant("2027-03-01 10:00"),
    });

    const { body } = await server.sendRequest(member, "GET /studios");

    expect(body.items).toEqual([
      {
        id: lab.id,
        name: "Lab",
        doorId: door.id,
        doorDisabledReason: "Lock repair",
      },
      {
        id: studio.id,
        name: "Studio A",
        doorId: studio.doorId,
        doorDisabledReason: null,
      },
    ]);
  });

  test("availability holds only the slot indexes of the studio's confirmed bookings", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    for (const start of [
      "09 18:00",
      "09 23:30",
      "10 18:00",
      "10 19:00",
      "23 23:30",
    ])
      await insertBooking(server, member, studio, `2027-03-${start}`);
    await insertBooking(server, member, studio, "2027-03-10 14:00", {
      state: "cancelled",
    });
    await insertBooking(
      server,
      member,
      await createTestStudio(server),
      "2027-03-10 15:00",
    );

    expect(await getAvailability(server, member, studio)).toEqual({
      startsAt: "2027-03-10T05:00:00.000Z",
      slotCount: 13 * 48 + 46,
      takenSlotRanges: [
        [0, 1],
        [36, 40],
        [669, 671],
      ],
      closures: [],
    });
  });

  test("23:30–01:30 blocks slots on both dates", async ({ server }) => {
    const { member, studio } = await createDoorScenario(server);
    await requestBooking(server, member, studio, "2027-03-10 23:30", {
      durationMinutes: 120,
    });

    const { takenSlotRanges } = await getAvailability(server, member, studio);
    const { body } = await requestBooking(
      server,
      member,
      studio,
      "2027-03-11 01:00",
    );

    expect(takenSlotRanges).toEqual([[47, 51]]);
    expect(body.code).toBe("booking_overlap");
  });

  test("both occurrences of 01:00 on 7 November can be booked", async ({
    server,
  }) => {
    server.setTime("2027-11-07 00:10");
    const { member, studio } = await createDoorScenario(server);

    for (const offset of ["-04:00", "-05:00"])
      await server.sendRequest(member, "POST /bookings", {
        studioId: studio.id,
        startsAt: `2027-11-07T01:00:00${offset}`,
        durationMinutes: 30,
      });

    expect(await getAvailability(server, member, studio)).toMatchObject({
      slotCount: 13 * 48 + 50,
      takenSlotRanges: [
        [2, 3],
        [4, 5],
      ],
    });
  });

  test("a closure is listed and refuses a booking that runs into it", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    const closure = {
      startsAt: toInstant("2027-03-11 09:15"),
      endsAt: toInstant("2027-03-11 17:00"),
      reason: "Water leak",
    };
    await insertTestRow(server, studioClosures, {
      ...closure,
      studioId: studio.id,
    });

    const { closures } = await getAvailability(server, member, studio);
    const overlapping = await requestBooking(
      server,
      member,
      studio,
      "2027-03-11 08:30",
    );
    const adjacent = await requestBooking(
      server,
      member,
      studio,
      "2027-03-11 17:00",
    );

    expect(closures).toEqual([closure]);
    expect(overlapping).toMatchObject({
      statusCode: 409,
      body: { message: "Studio A is closed at that time: Water leak" },
    });
    expect(adjacent.statusCode).toBe(200);
  });
});
