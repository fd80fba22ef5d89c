import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { insertBooking, requestBooking } from "../support/bookingRequests.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestMember, createTestStudio } from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

async function listBookings(server, member, query = "") {
  return (await server.sendRequest(member, `GET /bookings${query}`)).body.items;
}

function patchBooking(server, member, booking, body) {
  return server.sendRequest(member, `PATCH /bookings/${booking.id}`, body);
}

describeContract((test) => {
  test("18:00 on 15 March, booked before the clock change, is stored as 22:00Z", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);

    const { body } = await requestBooking(
      server,
      member,
      studio,
      "2027-03-15 18:00",
      { durationMinutes: 90 },
    );

    expect(body).toEqual({
      id: expect.any(String),
      userId: member.id,
      studioId: studio.id,
      studioName: "Studio A",
      startsAt: "2027-03-15T22:00:00.000Z",
      endsAt: "2027-03-15T23:30:00.000Z",
      state: "confirmed",
      cancellationReason: null,
    });
    expect(await listBookings(server, member)).toEqual([body]);
  });

  test.for([
    ["2027-03-10 18:30", 60, 409, "booking_overlap"],
    ["2027-03-10 17:00", 180, 409, "booking_overlap"],
    ["2027-03-10 17:00", 60, 200, undefined],
    ["2027-03-10 19:00", 240, 200, undefined],
    ["2027-03-10 20:10", 60, 400, "start_off_boundary"],
    ["2027-03-10 11:30", 60, 400, "start_in_past"],
    ["2027-03-24 00:00", 60, 400, "start_too_far_ahead"],
    ["2027-03-10 20:00", 45, 400, "invalid_request"],
    ["2027-03-10 20:00", 270, 400, "invalid_request"],
  ] as const)(
    "beside 18:00–19:00, booking %s for %i minutes gives %i",
    async (
      [start, durationMinutes, expectedStatusCode, expectedCode],
      { server },
    ) => {
      const { member, studio } = await createDoorScenario(server);
      await insertBooking(server, member, studio, "2027-03-10 18:00");

      const { statusCode, body } = await requestBooking(
        server,
        member,
        studio,
        start,
        { durationMinutes },
      );

      expect([statusCode, body.code]).toEqual([
        expectedStatusCode,
        expectedCode,
      ]);
      expect(await listBookings(server, member)).toHaveLength(
        expectedCode ? 1 : 2,
      );
    },
  );

  test.for([
    { status: "pending" },
    { status: "suspended" },
    { expiresAt: "2027-03-09" },
  ] as const)(
    "a member with %j can cancel, but not book or change",
    async (overrides, { server }) => {
      const member = await createTestMember(server, overrides);
      const studio = await createTestStudio(server);
      const booking = await insertBooking(
        server,
        member,
        studio,
        "2027-03-11 18:00",
      );
      const expectedRefusal = {
        statusCode: 403,
        body: { code: "membership_inactive" },
      };

      expect(
        await requestBooking(server, member, studio, "2027-03-10 18:00"),
      ).toMatchObject(expectedRefusal);
      expect(
        await patchBooking(server, member, booking, { durationMinutes: 90 }),
      ).toMatchObject(expectedRefusal);
      expect(
        await patchBooking(server, member, booking, { state: "cancelled" }),
      ).toMatchObject({ statusCode: 200 });
    },
  );

  test("the limit counts confirmed bookings that have not started, and a change ignores its own", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    await insertBooking(server, member, studio, "2027-03-10 11:30");
    await insertBooking(server, member, studio, "2027-03-11 18:00", {
      state: "cancelled",
    });
    const responses = [];

    for (const day of [11, 12, 13, 14, 13])
      responses.push(
        await requestBooking(server, member, studio, `2027-03-${day} 18:00`),
      );
    const change = await patchBooking(server, member, responses[0].body, {
      startsAt: toInstant("2027-03-11 18:30"),
    });

    expect(responses.map(({ body }) => body.code ?? body.state)).toEqual([
      "confirmed",
      "confirmed",
      "confirmed",
      "booking_limit_reached",
      "booking_overlap",
    ]);
    expect(change.body).toMatchObject({
      startsAt: toInstant("2027-03-11 18:30"),
      endsAt: toInstant("2027-03-11 19:30"),
    });
  });

  test("a repeated idempotency key returns the caller's first booking, even after its start", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    const options = { idempotencyKey: randomUUID() };
    const first = await requestBooking(
      server,
      member,
      studio,
      "2027-03-10 12:30",
      options,
    );
    server.setTime("2027-03-10 12:31");

    const repeat = await requestBooking(
      server,
      member,
      studio,
      "2027-03-10 12:30",
      options,
    );
    const otherMember = await createTestMember(server);
    const other = await requestBooking(
      server,
      otherMember,
      studio,
      "2027-03-10 18:00",
      options,
    );

    expect(repeat.body).toEqual(first.body);
    expect(await listBookings(server, member)).toEqual([first.body]);
    expect(other.body.userId).toBe(otherMember.id);
  });

  test("a change moves the booking, and a refused change leaves it as it was", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    const studioB = await createTestStudio(server, { name: "Studio B" });
    await insertBooking(
      server,
      await createTestMember(server),
      studioB,
      "2027-03-10 18:30",
    );
    const { body: booking } = await requestBooking(
      server,
      member,
      studio,
      "2027-03-10 18:00",
    );

    const refused = await patchBooking(server, member, booking, {
      studioId: studioB.id,
    });
    expect(refused.body.message).toBe(
      "That time is already booked in Studio B.",
    );
    expect(await listBookings(server, member)).toEqual([booking]);

    const changed = await patchBooking(server, member, booking, {
      studioId: studioB.id,
      durationMinutes: 30,
    });
    expect(changed.body).toEqual({
      ...booking,
      studioId: studioB.id,
      studioName: "Studio B",
      endsAt: toInstant("2027-03-10 18:30"),
    });
    expect(await listBookings(server, member)).toEqual([changed.body]);
  });

  test.for([
    ["confirmed", "18:00", { state: "cancelled" }, 200, undefined],
    ["cancelled", "18:00", { state: "cancelled" }, 200, undefined],
    ["cancelled", "18:00", { durationMinutes: 90 }, 409, "booking_cancelled"],
    ["cancelled", "18:00", { state: "confirmed" }, 400, "invalid_request"],
    ["confirmed", "11:30", { state: "cancelled" }, 409, "booking_started"],
    [
      "confirmed",
      "11:30",
      { startsAt: toInstant("2027-03-11 18:00") },
      409,
      "booking_started",
    ],
    ["confirmed", "09:00", { state: "cancelled" }, 409, "booking_ended"],
    ["confirmed", "18:00", {}, 400, "invalid_request"],
    [
      "confirmed",
      "18:00",
      { state: "cancelled", durationMinutes: 90 },
      400,
      "invalid_request",
    ],
  ] as const)(
    "patching a %s booking at %s with %j gives %i",
    async (
      [state, time, changes, expectedStatusCode, expectedCode],
      { server },
    ) => {
      const { member, studio } = await createDoorScenario(server);
      const booking = await insertBooking(
        server,
        member,
        studio,
        `2027-03-10 ${time}`,
        { state },
      );

      const { statusCode, body } = await patchBooking(
        server,
        member,
        booking,
        changes,
      );

      expect([statusCode, body.code]).toEqual([
        expectedStatusCode,
        expectedCode,
      ]);
    },
  );

  test("another member's booking and an unknown or removed studio are a 404", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    const otherMember = await createTestMember(server);
    const removedStudio = await createTestStudio(server, {
      archivedAt: toInstant("2027-03-01 10:00"),
    });
    const booking = await insertBooking(
      server,
      member,
      studio,
      "2027-03-10 18:00",
    );

    const responses = [
      await patchBooking(server, otherMember, booking, { state: "cancelled" }),
      await patchBooking(server, otherMember, booking, { durationMinutes: 30 }),
      await patchBooking(server, member, booking, {
        studioId: removedStudio.id,
      }),
      await requestBooking(server, member, removedStudio, "2027-03-10 18:00"),
      await requestBooking(
        server,
        member,
        { id: randomUUID() },
        "2027-03-10 18:00",
      ),
      await server.sendRequest(
        member,
        `GET /studios/${removedStudio.id}/availability`,
      ),
    ];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(
      Array(6).fill(404),
    );
    expect(await listBookings(server, otherMember)).toEqual([]);
  });

  test("upcoming bookings include the venue's cancellations, and past ones the member's", async ({
    server,
  }) => {
    const { member, studio } = await createDoorScenario(server);
    await insertBooking(server, member, studio, "2027-03-12 18:00", {
      state: "cancelled",
      cancellationReason: "Water leak",
    });
    await insertBooking(server, member, studio, "2027-03-09 18:00");
    await insertBooking(server, member, studio, "2027-03-10 11:30");
    const booking = await insertBooking(
      server,
      member,
      studio,
      "2027-03-11 18:00",
    );
    await patchBooking(server, member, booking, { state: "cancelled" });

    expect(
      await listBookings(server, member, "?period=upcoming"),
    ).toMatchObject([
      { state: "confirmed" },
      { state: "cancelled", cancellationReason: "Water leak" },
    ]);
    expect(await listBookings(server, member, "?period=past")).toMatchObject([
      { id: booking.id, state: "cancelled" },
      { state: "completed" },
    ]);
  });
});
