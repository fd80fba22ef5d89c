import { expect } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import { createTestAdmin } from "../../../../test/support/factories.ts";
import {
  createTestSlot,
  createWeekendSlots,
  TEST_SLOT,
} from "../../../../test/support/scheduleFactories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { scheduleSlots } from "../../db/schema/schedule.ts";

function copyWeek(server, admin) {
  return server.sendRequest(admin, "POST /admin/schedule-slots/copy-week", {
    weekStart: "2027-03-08",
  });
}

async function listAuditDescriptions({ database }) {
  return (await database.select().from(auditLogs))
    .map(({ description }) => description)
    .sort();
}

test("adding, changing and removing a slot are audited, and an unchanged save is not", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);

  const { body: slot } = await server.sendRequest(
    admin,
    "POST /admin/schedule-slots",
    TEST_SLOT,
  );
  const path = `/admin/schedule-slots/${slot.id}`;
  expect(
    (await server.sendRequest(admin, `PATCH ${path}`, TEST_SLOT)).body,
  ).toEqual({ ...TEST_SLOT, id: slot.id, graphicUrl: null });
  await server.sendRequest(admin, `PATCH ${path}`, { end: "01:00" });
  expect(
    (await server.sendRequest(admin, "GET /admin/schedule-slots")).body,
  ).toEqual({ items: [{ ...slot, end: "01:00" }] });
  expect(await server.sendRequest(admin, `DELETE ${path}`)).toMatchObject({
    statusCode: 204,
  });
  expect(await server.sendRequest(admin, `DELETE ${path}`)).toMatchObject({
    statusCode: 404,
  });

  expect(await listAuditDescriptions(server)).toEqual([
    "Added schedule slot “Nadia Flux” (Wed 10 Mar, 21:00)",
    "Changed schedule slot “Nadia Flux” (Wed 10 Mar, 21:00): end",
    "Removed schedule slot “Nadia Flux” (Wed 10 Mar, 21:00)",
  ]);
});

test("a change keeps the graphic unless graphicUrl is null", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const slot = await createTestSlot(server, {
    graphicData: Buffer.from("uploaded"),
  });
  const route = `PATCH /admin/schedule-slots/${slot.id}`;

  expect(
    (await server.sendRequest(admin, route, { room: "Lab" })).body.graphicUrl,
  ).toContain(slot.graphicId);
  expect(
    (await server.sendRequest(admin, route, { graphicUrl: null })).body
      .graphicUrl,
  ).toBeNull();
});

test.for([
  [
    "performerName",
    "x".repeat(61),
    "Performer can have at most 60 characters.",
  ],
  ["start", "24:00", "Choose a time between 00:00 and 23:59."],
  ["role", "drummer", "Choose DJ or Instructor."],
  [
    "graphicUrl",
    "/flyer.jpg",
    "That image isn't stored in Hotcue. Upload it again.",
  ],
])(
  "%s %j is refused with its field",
  async ([field, value, message], { server }) => {
    const response = await server.sendRequest(
      await createTestAdmin(server),
      "POST /admin/schedule-slots",
      { ...TEST_SLOT, [field]: value },
    );

    expect(response).toMatchObject({
      statusCode: 400,
      body: { field, message },
    });
  },
);

test("copying a week keeps wall-clock times across a clock change, omits graphics and skips filled times", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  await createTestSlot(server, { date: "2027-03-07" });
  await createTestSlot(server, {
    date: "2027-03-08",
    graphicData: Buffer.from("uploaded"),
  });
  await createTestSlot(server, { date: "2027-03-14" });
  await createTestSlot(server, {
    date: "2027-03-21",
    performerName: "Substitute",
  });

  expect((await copyWeek(server, admin)).body).toEqual({
    copiedCount: 1,
    skippedCount: 1,
  });
  expect((await copyWeek(server, admin)).body).toEqual({
    copiedCount: 0,
    skippedCount: 2,
  });

  expect(
    (await server.sendRequest(admin, "GET /schedule?from=2027-03-15")).body
      .items,
  ).toMatchObject([
    { ...TEST_SLOT, date: "2027-03-15", graphicUrl: null },
    { date: "2027-03-21", performerName: "Substitute" },
  ]);
  expect(await listAuditDescriptions(server)).toEqual([
    "Copied 1 schedule slot to the week of 15 Mar 2027",
  ]);
});

test("20 concurrent copies of a week copy it once", async ({ server }) => {
  const admin = await createTestAdmin(server);
  await createWeekendSlots(server);

  const responses = await runConcurrently(20, () => copyWeek(server, admin));

  expect(
    countOccurrences(responses.map(({ body }) => body.copiedCount)),
  ).toEqual({ 3: 1, 0: 19 });
  expect(await server.database.$count(scheduleSlots)).toBe(6);
});
