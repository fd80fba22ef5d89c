import { eq } from "drizzle-orm";
import { expect } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestBooking,
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestStaff,
  createTestStudio,
  createTestTicket,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { sessions } from "../../db/schema/auth.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { scheduleRemindersJob } from "./jobs.ts";

/** Runs the reminder job on four connections at once, and returns the new pushes as text. */
async function collectPushesAt(server, wallClockText) {
  server.setTime(wallClockText);
  await runConcurrently(4, () => scheduleRemindersJob.run(server.context, {}));
  await server.drainJobs();
  return server.pushSender.messages
    .splice(0)
    .map(({ title, body }) => `${title}: ${body}`);
}

async function createBookedMember(server, userValues = {}) {
  const member = await createTestMember(server, {
    pushToken: "device-1",
    ...userValues,
  });
  const booking = await createTestBooking(server, {
    userId: member.id,
    studioId: (await createTestStudio(server)).id,
    startsAt: toInstant("2027-03-10 18:00"),
  });
  return {
    member,
    updateBooking: (changes) =>
      server.database
        .update(bookings)
        .set(changes)
        .where(eq(bookings.id, booking.id)),
  };
}

test("a booking is announced once, an hour before, and again when its time changes", async ({
  server,
}) => {
  const { updateBooking } = await createBookedMember(server);
  expect(await collectPushesAt(server, "2027-03-10 16:59")).toEqual([]);
  expect(await collectPushesAt(server, "2027-03-10 17:00")).toEqual([
    "Your session starts at 18:00: Studio A is booked for you, 18:00 – 19:00.",
  ]);
  expect(await collectPushesAt(server, "2027-03-10 17:01")).toEqual([]);
  await updateBooking({ startsAt: toInstant("2027-03-10 18:30") });
  expect(await collectPushesAt(server, "2027-03-10 17:30")).toHaveLength(1);
  expect(server.mailer.messages).toEqual([]);
});

test("a booking that is cancelled after enqueueing is not announced", async ({
  server,
}) => {
  const { updateBooking } = await createBookedMember(server);
  server.setTime("2027-03-10 17:00");
  await scheduleRemindersJob.run(server.context, {});
  await updateBooking({ state: "cancelled" });
  expect(await collectPushesAt(server, "2027-03-10 17:01")).toEqual([]);
});

test("an event is announced on its morning, once for a holder of several tickets", async ({
  server,
}) => {
  const member = await createTestMember(server, { pushToken: "device-1" });
  const event = await createTestEvent(server, {
    startsAt: toInstant("2027-03-11 22:00"),
  });
  await runConcurrently(2, () =>
    createTestTicket(server, { eventId: event.id, ownerId: member.id }),
  );
  for (const time of ["2027-03-10 23:00", "2027-03-11 08:59"])
    expect(await collectPushesAt(server, time)).toEqual([]);
  expect(await collectPushesAt(server, "2027-03-11 09:00")).toEqual([
    expect.stringContaining("Open Decks Night starts at 22:00"),
  ]);
});

test("a membership is announced once, 7 days before its last day", async ({
  server,
}) => {
  await createTestMember(server, {
    pushToken: "device-1",
    expiresAt: "2027-03-18",
  });
  expect(await collectPushesAt(server, "2027-03-10 12:00")).toEqual([]);
  expect(await collectPushesAt(server, "2027-03-11 09:00")).toEqual([
    expect.stringContaining("Thursday 18 March"),
  ]);
  expect(await collectPushesAt(server, "2027-03-18 23:00")).toEqual([]);
});

test("a new account that has never signed in gets no membership reminder", async ({
  server,
}) => {
  await createTestMember(server, { expiresAt: "2027-03-12" });
  await server.database.delete(sessions);
  await collectPushesAt(server, "2027-03-10 12:01");
  expect(server.mailer.messages).toEqual([]);
});

test("a toggle that is off stops both push and e-mail", async ({ server }) => {
  await createBookedMember(server, {
    notificationSettings: { bookingReminder: false },
  });
  expect(await collectPushesAt(server, "2027-03-10 17:00")).toEqual([]);
  expect(server.mailer.messages).toEqual([]);
});

test.for([
  ["no device token", { pushToken: null }, () => undefined],
  ["no push settings", {}, (server) => (server.context.pushSender = null)],
  ["a failing sender", {}, (server) => (server.pushSender.mode = "fail")],
])(
  "with %s the message goes by e-mail",
  async ([, userValues, arrange], { server }) => {
    const { member } = await createBookedMember(server, userValues);
    arrange(server);
    await collectPushesAt(server, "2027-03-10 17:00");
    expect(server.mailer.messages).toMatchObject([
      {
        to: { address: member.email },
        subject: "Your session starts at 18:00",
      },
    ]);
  },
);

test("a scan does not wait for the sender, and the host is told once", async ({
  server,
}) => {
  const staff = await createTestStaff(server);
  const host = await createTestMember(server, { pushToken: "device-1" });
  const guestPass = await createTestGuestPass(server, { hostId: host.id });
  server.pushSender.mode = "hang";
  await runConcurrently(3, () =>
    server.sendRequest(staff, "POST /scan", {
      code: `guest:${guestPass.code}`,
    }),
  );
  server.pushSender.mode = "succeed";
  expect(await collectPushesAt(server, "2027-03-10 12:01")).toEqual([
    "Your guest has arrived: Noor Haddad checked in at 12:00.",
  ]);
});
