import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  insertBooking,
  requestBooking,
  requestClosure,
} from "../../../../test/support/bookingRequests.ts";
import { createDoorScenario } from "../../../../test/support/doorScenario.ts";
import {
  createTestAdmin,
  createTestStudio,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";

async function createScenario(server) {
  return {
    ...(await createDoorScenario(server)),
    admin: await createTestAdmin(server),
  };
}

async function listItems(server, caller, path) {
  return (await server.sendRequest(caller, `GET ${path}`)).body.items;
}

async function listBookingStates(server, member) {
  const items = await listItems(server, member, "/bookings");
  return items
    .reverse()
    .map(({ state, cancellationReason }) => cancellationReason ?? state);
}

test("an admin adds and renames a studio, whose door must exist", async ({
  server,
}) => {
  const { admin, frontDoor } = await createScenario(server);

  const created = await server.sendRequest(admin, "POST /admin/studios", {
    name: " Lab ",
    doorId: frontDoor.id,
  });
  const route = `PATCH /admin/studios/${created.body.id}`;
  await server.sendRequest(admin, route, { name: "Booth" });
  const refused = await server.sendRequest(admin, route, {
    doorId: randomUUID(),
  });

  expect(created.body.name).toBe("Lab");
  expect(refused).toMatchObject({ statusCode: 400, body: { field: "doorId" } });
  expect(await listItems(server, admin, "/admin/studios")).toMatchObject([
    { name: "Booth", doorId: frontDoor.id },
    { name: "Studio A" },
  ]);
});

test("removing a studio cancels its unfinished bookings and keeps the past ones", async ({
  server,
}) => {
  const { admin, member, studio } = await createScenario(server);
  for (const time of ["09:00", "11:30", "18:00"])
    await insertBooking(server, member, studio, `2027-03-10 ${time}`);
  await insertBooking(
    server,
    member,
    await createTestStudio(server, { name: "Studio B" }),
    "2027-03-10 20:00",
  );

  await server.sendRequest(admin, `DELETE /admin/studios/${studio.id}`);
  await server.drainJobs();

  const reason = "This studio is no longer available.";
  expect(await listBookingStates(server, member)).toEqual([
    "completed",
    reason,
    reason,
    "confirmed",
  ]);
  expect(await listItems(server, member, "/studios")).toMatchObject([
    { name: "Studio B" },
  ]);
  expect(server.mailer.messages).toHaveLength(2);
});

test("a closure cancels the unfinished bookings that overlap it, as previewed", async ({
  server,
}) => {
  const { admin, member, studio } = await createScenario(server);
  for (const time of ["10:00", "11:30", "17:00", "18:00"])
    await insertBooking(server, member, studio, `2027-03-10 ${time}`);
  await insertBooking(server, member, studio, "2027-03-10 14:00", {
    state: "cancelled",
  });
  await insertBooking(
    server,
    member,
    await createTestStudio(server),
    "2027-03-10 15:00",
  );
  const [start, end] = ["2027-03-10 09:00", "2027-03-10 18:00"];

  const preview = await server.sendRequest(
    admin,
    `GET /admin/studio-closures/preview?studioId=${studio.id}&startsAt=${toInstant(start)}&endsAt=${toInstant(end)}`,
  );
  const closure = await requestClosure(server, admin, studio, start, end);
  await server.drainJobs();

  expect(preview.body).toEqual({ cancelledBookingCount: 2 });
  expect(closure.body).toMatchObject(preview.body);
  expect(await listBookingStates(server, member)).toEqual([
    "completed",
    "Water leak",
    "cancelled",
    "confirmed",
    "Water leak",
    "confirmed",
  ]);
  expect(server.mailer.messages.map(({ text }) => text)).toEqual(
    Array(2).fill(expect.stringContaining("Reason: Water leak")),
  );
});

test("a repeated closure is stored once, and reopening allows bookings again", async ({
  server,
}) => {
  const { admin, member, studio } = await createScenario(server);
  const closeStudio = () =>
    requestClosure(
      server,
      admin,
      studio,
      "2027-03-11 09:00",
      "2027-03-11 17:00",
    );
  await closeStudio();
  const { body: closure } = await closeStudio();
  const refused = await requestBooking(
    server,
    member,
    studio,
    "2027-03-11 10:00",
  );

  await server.sendRequest(
    admin,
    `DELETE /admin/studio-closures/${closure.id}`,
  );
  const accepted = await requestBooking(
    server,
    member,
    studio,
    "2027-03-11 10:00",
  );

  expect(refused.body.code).toBe("studio_closed");
  expect(accepted.body.state).toBe("confirmed");
  const entries = await server.database.select().from(auditLogs);
  expect(new Set(entries.map(({ description }) => description))).toEqual(
    new Set([
      "Closed “Studio A” for Thu 11 Mar, 09:00 – 17:00, cancelling 0 bookings",
      "Reopened “Studio A” for Thu 11 Mar, 09:00 – 17:00",
    ]),
  );
});

test("closures are listed by date, or while they have not ended", async ({
  server,
}) => {
  const { admin, studio } = await createScenario(server);
  const first = await requestClosure(
    server,
    admin,
    studio,
    "2027-03-10 13:00",
    "2027-03-11 00:00",
  );
  const second = await requestClosure(
    server,
    admin,
    studio,
    "2027-03-11 20:00",
    "2027-03-13 08:00",
  );
  server.setTime("2027-03-11 12:00");

  for (const [query, expected] of [
    ["", second],
    ["?date=2027-03-10", first],
    ["?date=2027-03-11", second],
    ["?date=2027-03-12", second],
  ])
    expect(
      await listItems(server, admin, `/admin/studio-closures${query}`),
    ).toMatchObject([{ id: expected.body.id, studioName: "Studio A" }]);
});

test.for([
  ["2027-03-11 17:00", "2027-03-11 17:00", "The end must be after the start."],
  ["2027-03-09 09:00", "2027-03-10 12:00", "The end must be in the future."],
])(
  "a closure from %s to %s is refused",
  async ([start, end, message], { server }) => {
    const { admin, studio } = await createScenario(server);

    expect(
      await requestClosure(server, admin, studio, start, end),
    ).toMatchObject({ statusCode: 400, body: { message, field: "endsAt" } });
  },
);
