import { expect, vi } from "vitest";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestStudio,
  createTestTier,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import {
  buyTickets,
  payOrder,
  placeOrder,
} from "../../../../test/support/ticketing.ts";
import { createUploadForm } from "../../../../test/support/upload.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { scheduleRemindersJob } from "../notifications/jobs.ts";

const EMAIL = "xanthe@example.com";
const NAME = "Xanthe Quillfeather";
const PERSONAL_TEXT_PATTERN =
  "xanthe|quillfeather|ottoline|peanuts|device-token";

/** Returns the number of rows that match `pattern` in each table that has any, pg-boss's included. */
async function countMatchingRows({ database }, pattern) {
  const { rows: tables } = await database.$client.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const { rowCount } = await database.$client.query(
      `select from ${name} record where record::text ~* $1`,
      [pattern],
    );
    if (rowCount > 0) rowCounts[name] = rowCount;
  }
  return rowCounts;
}

/** Creates a member who has used every feature, with failed and waiting jobs. */
async function createMemberHistory(server) {
  const admin = await createTestAdmin(server);
  const studio = await createTestStudio(server);
  const tier = await createTestTier(server, { doorIds: [studio.doorId] });
  const member = await createTestMember(server, {
    email: EMAIL,
    tierId: tier.id,
  });
  const event = await createTestEvent(server);
  async function sendAccepted(caller, route, payload?) {
    const { statusCode, body } = await server.sendRequest(
      caller,
      route,
      payload,
    );
    expect(statusCode, `${route}: ${body.message}`).toBeLessThan(300);
    return body;
  }

  await sendAccepted(null, "POST /auth/code", { email: EMAIL });
  await sendAccepted(
    admin,
    "POST /admin/users/import?dryRun=false",
    createUploadForm(`email,name\n${EMAIL},Xanthe Q\n`, "xanthe.csv"),
  );
  await sendAccepted(admin, `PATCH /admin/users/${member.id}`, {
    displayName: NAME,
    expiresAt: "2027-03-15",
  });
  await sendAccepted(member, "PATCH /me", { pushToken: "device-token" });
  await sendAccepted(member, `POST /doors/${studio.doorId}/unlock`);
  for (const visitDate of ["2027-03-10", "2027-03-11"]) {
    const { code } = await sendAccepted(member, "POST /guest-passes", {
      guestName: "Ottoline",
      visitDate,
      note: "No peanuts",
    });
    await sendAccepted(admin, "POST /scan", { code: `guest:${code}` });
  }
  for (const time of ["12:30", "18:00"]) {
    await sendAccepted(member, "POST /bookings", {
      studioId: studio.id,
      startsAt: toInstant(`2027-03-10 ${time}`),
      durationMinutes: 60,
    });
  }
  const [, laterBooking] = await server.database
    .select()
    .from(bookings)
    .orderBy(bookings.startsAt);
  await sendAccepted(admin, `POST /admin/bookings/${laterBooking.id}/cancel`, {
    reason: "Sorry Xanthe, the mixer broke",
  });
  await buyTickets(server, member, event, 2);
  await sendAccepted(admin, `POST /admin/events/${event.id}/free-tickets`, {
    email: EMAIL,
    displayName: NAME,
    quantity: 1,
  });
  const { items: tickets } = await sendAccepted(member, "GET /tickets");
  await sendAccepted(member, `POST /tickets/${tickets[0].id}/transfer`, {
    email: "friend@example.com",
  });

  await scheduleRemindersJob.run(server.context, {});
  server.pushSender.mode = "fail";
  const sendMail = vi
    .spyOn(server.mailer, "sendMail")
    .mockRejectedValue(new Error(`550 <${EMAIL}> rejected`));
  await server.drainJobs();
  sendMail.mockRestore();
  server.mailer.messages.length = 0;
  return {
    member,
    secrets: [member.qrSecret, ...tickets.map(({ secret }) => secret)],
  };
}

test("no table or log keeps the address, name, guests or secrets, and orders and logs stay", async ({
  server,
}) => {
  const { member, secrets } = await createMemberHistory(server);
  expect(
    (await server.sendRequest(member, "GET /me/deletion")).body.lostTickets,
  ).toMatchObject([{ title: "Open Decks Night", ticketCount: 2 }]);
  expect(await countMatchingRows(server, PERSONAL_TEXT_PATTERN)).toMatchObject({
    "public.users": 1,
    "public.guest_passes": 2,
  });

  expect((await server.sendRequest(member, "DELETE /me")).statusCode).toBe(204);

  expect(
    await countMatchingRows(
      server,
      [PERSONAL_TEXT_PATTERN, ...secrets].join("|"),
    ),
  ).toEqual({});
  expect(server.logLines.join()).not.toMatch(
    new RegExp(PERSONAL_TEXT_PATTERN, "i"),
  );
  expect(await countMatchingRows(server, member.id)).toMatchObject({
    "public.orders": 2,
    "public.scan_logs": 2,
    "public.unlock_logs": 1,
    "pgboss.job": expect.any(Number),
  });
  expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(401);
  expect(await server.database.select().from(bookings)).toMatchObject([
    { state: "cancelled" },
    { state: "cancelled" },
  ]);
  expect(
    await server.database
      .select()
      .from(guestPasses)
      .orderBy(guestPasses.visitDate),
  ).toMatchObject([{ state: "checked_in" }, { state: "revoked" }]);

  await server.drainJobs({ isDelayIgnored: true });
  expect(server.mailer.messages).toMatchObject([
    {
      to: { address: "friend@example.com" },
      text: expect.stringContaining("Someone sent you a ticket"),
    },
  ]);
});

test("signing in again creates a new pending account", async ({ server }) => {
  const member = await createTestMember(server, { email: EMAIL });
  await server.sendRequest(member, "DELETE /me");
  await server.sendRequest(null, "POST /auth/code", { email: EMAIL });
  const { body } = await server.sendRequest(null, "POST /auth/verify", {
    email: EMAIL,
    code: server.mailer.messages[0].subject.slice(0, 6),
  });
  expect(body.user).toMatchObject({ status: "pending", displayName: "" });
  expect(body.user.id).not.toBe(member.id);
});

test("a payment that arrives after deletion is refunded", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const { body: order } = await placeOrder(
    server,
    member,
    await createTestEvent(server),
  );
  await server.sendRequest(member, "DELETE /me");
  await payOrder(server, order);
  await server.drainJobs();
  expect(server.paymentGateway.listPayments()).toMatchObject([
    { refundedCents: 1500 },
  ]);
});

test("of two admins who delete their accounts at once, one remains", async ({
  server,
}) => {
  const admins = [await createTestAdmin(server), await createTestAdmin(server)];
  const responses = await Promise.all(
    admins.map((admin) => server.sendRequest(admin, "DELETE /me")),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    204, 409,
  ]);
});
