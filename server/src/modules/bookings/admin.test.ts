import { expect } from "vitest";
import { insertBooking } from "../../../../test/support/bookingRequests.ts";
import { createDoorScenario } from "../../../../test/support/doorScenario.ts";
import {
  createTestAdmin,
  createTestMember,
  createTestStudio,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";

function requestCancellation(
  server,
  admin,
  booking,
  reason = "Broken <monitor>",
) {
  return server.sendRequest(
    admin,
    `POST /admin/bookings/${booking.id}/cancel`,
    { reason },
  );
}

test("the list filters by venue date, studio and member, and pages", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const { member, studio } = await createDoorScenario(server);
  const otherMember = await createTestMember(server, {
    displayName: "Jonas Weber",
  });
  const studioB = await createTestStudio(server, { name: "Studio B" });
  const dayBefore = await insertBooking(
    server,
    member,
    studioB,
    "2027-03-09 23:00",
  );
  const overnight = await insertBooking(
    server,
    member,
    studio,
    "2027-03-09 23:30",
  );
  const evening = await insertBooking(
    server,
    otherMember,
    studioB,
    "2027-03-10 23:00",
  );
  const dayAfter = await insertBooking(
    server,
    member,
    studio,
    "2027-03-11 00:00",
  );
  const getPage = async (query) =>
    (await server.sendRequest(admin, `GET /admin/bookings?${query}`)).body;

  expect((await getPage("date=2027-03-10")).items).toMatchObject([
    {
      id: overnight.id,
      userName: "Maya Okafor",
      studioName: "Studio A",
      state: "completed",
    },
    {
      id: evening.id,
      userName: "Jonas Weber",
      studioName: "Studio B",
      state: "confirmed",
    },
  ]);
  expect(
    (await getPage(`date=2027-03-10&studioId=${studioB.id}`)).items,
  ).toMatchObject([{ id: evening.id }]);
  const firstPage = await getPage(`userId=${member.id}&limit=2`);
  expect(firstPage.items).toMatchObject([
    { id: dayAfter.id },
    { id: overnight.id },
  ]);
  expect(
    await getPage(`userId=${member.id}&limit=2&cursor=${firstPage.nextCursor}`),
  ).toEqual({ items: [expect.objectContaining({ id: dayBefore.id })] });
});

test("cancelling a booking in progress ends its door access, tells the member and is audited", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const { member, studio } = await createDoorScenario(server);
  const booking = await insertBooking(
    server,
    member,
    studio,
    "2027-03-10 11:30",
  );

  const { body } = await requestCancellation(server, admin, booking);
  await server.drainJobs();

  expect(body).toMatchObject({
    state: "cancelled",
    cancellationReason: "Broken <monitor>",
  });
  expect(
    (await server.sendRequest(member, "GET /bookings")).body.items,
  ).toEqual([body]);
  expect(
    (await server.sendRequest(member, `POST /doors/${studio.doorId}/unlock`))
      .body.result,
  ).toBe("denied");
  expect(server.mailer.messages).toMatchObject([
    {
      to: { address: member.email },
      subject: "Booking cancelled: Studio A, Wed 10 Mar, 11:30 – 12:30",
      text: expect.stringContaining("Reason: Broken <monitor>"),
      html: expect.stringContaining("Broken &lt;monitor&gt;"),
    },
  ]);
  expect(await server.database.select().from(auditLogs)).toMatchObject([
    {
      adminId: admin.id,
      userId: member.id,
      description:
        "Cancelled a booking of “Studio A” for Wed 10 Mar, 11:30 – 12:30",
    },
  ]);
});

test.for([
  ["confirmed", "09:00", "Repairs", "booking_ended"],
  ["cancelled", "18:00", "Repairs", "booking_cancelled"],
  ["confirmed", "18:00", " ", "invalid_request"],
])(
  "cancelling a %s booking at %s with the reason %j gives %s and no e-mail",
  async ([state, time, reason, expectedCode], { server }) => {
    const { member, studio } = await createDoorScenario(server);
    const booking = await insertBooking(
      server,
      member,
      studio,
      `2027-03-10 ${time}`,
      { state },
    );

    const { body } = await requestCancellation(
      server,
      await createTestAdmin(server),
      booking,
      reason,
    );
    await server.drainJobs();

    expect(body.code).toBe(expectedCode);
    expect(server.mailer.messages).toEqual([]);
  },
);
