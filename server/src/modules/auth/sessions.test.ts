import { DAY_MS } from "@hotcue/core/time/units";
import { eq } from "drizzle-orm";
import { expect } from "vitest";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { sessions, signInAttempts, signInCodes } from "../../db/schema/auth.ts";
import { tickets } from "../../db/schema/ticketing.ts";
import { users } from "../../db/schema/users.ts";
import { updateUserRow } from "../users/repository.ts";
import { AUTH_JOBS } from "./jobs.ts";
import { createSession } from "./sessionService.ts";

async function createSecondDevice(server, user) {
  return {
    token: await createSession(
      server.database,
      user.id,
      server.clock.getCurrentTime(),
    ),
  };
}

async function getPushToken(server, user) {
  const [row] = await server.database
    .select()
    .from(users)
    .where(eq(users.id, user.id));
  return row.pushToken;
}

test("a session lasts 90 days from its last use", async ({ server }) => {
  const member = await createTestMember(server);
  for (const [dayCount, expectedStatusCode] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(
      expectedStatusCode,
    );
  }
});

test("role and status are read on every request", async ({ server }) => {
  const admin = await createTestAdmin(server);
  expect((await server.sendRequest(admin, "GET /admin/tiers")).statusCode).toBe(
    200,
  );
  await updateUserRow(server.database, admin.id, { role: "staff" });
  expect((await server.sendRequest(admin, "GET /admin/tiers")).statusCode).toBe(
    403,
  );
});

test("signing out ends one session and removes only that device's push token", async ({
  server,
}) => {
  const phone = await createTestMember(server);
  const browser = await createSecondDevice(server, phone);
  await server.sendRequest(phone, "PATCH /me", { pushToken: "device-1" });
  await server.sendRequest(browser, "PATCH /me", { pushToken: null });

  expect(
    (await server.sendRequest(browser, "DELETE /auth/session")).statusCode,
  ).toBe(204);
  expect((await server.sendRequest(browser, "GET /me")).statusCode).toBe(401);
  expect(await getPushToken(server, phone)).toBe("device-1");

  await server.sendRequest(phone, "DELETE /auth/session");
  expect(await getPushToken(server, phone)).toBeNull();
});

test("a push token belongs to the account that registered it last", async ({
  server,
}) => {
  const [firstUser, secondUser] = [
    await createTestMember(server),
    await createTestMember(server),
  ];
  for (const user of [firstUser, secondUser])
    await server.sendRequest(user, "PATCH /me", { pushToken: "device-1" });
  expect(await getPushToken(server, firstUser)).toBeNull();
  expect(await getPushToken(server, secondUser)).toBe("device-1");
});

test("signing out other devices ends their sessions and replaces the card and ticket secrets", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const lostPhone = await createSecondDevice(server, member);
  const ticket = await createTestTicket(server, {
    ownerId: member.id,
    eventId: (await createTestEvent(server)).id,
  });
  await server.sendRequest(lostPhone, "PATCH /me", {
    pushToken: "lost-device",
  });

  await server.sendRequest(member, "DELETE /auth/other-sessions");

  expect((await server.sendRequest(lostPhone, "GET /me")).statusCode).toBe(401);
  expect(
    (await server.sendRequest(member, "GET /me")).body.user.qrSecret,
  ).not.toBe(member.qrSecret);
  expect((await server.database.select().from(tickets))[0].secret).not.toBe(
    ticket.secret,
  );
  expect(await getPushToken(server, member)).toBeNull();
});

test("PATCH /me changes the name and toggles, and ignores privileged fields", async ({
  server,
}) => {
  const member = await createTestMember(server);
  await server.sendRequest(member, "PATCH /me", {
    notificationSettings: { eventToday: false },
  });
  const { body } = await server.sendRequest(member, "PATCH /me", {
    displayName: " Zoë ",
    role: "admin",
    notificationSettings: { guestArrived: false },
  });
  expect(body.user).toMatchObject({
    displayName: "Zoë",
    role: "member",
    notificationSettings: {
      eventToday: false,
      guestArrived: false,
      bookingReminder: true,
    },
  });
});

test("the clean-up job deletes expired rows only", async ({ server }) => {
  await createTestMember(server);
  await server.sendRequest(null, "POST /auth/code", {
    email: "old@example.com",
  });
  server.clock.advanceTime(90 * DAY_MS);
  await createTestMember(server);
  await server.sendRequest(null, "POST /auth/code", {
    email: "new@example.com",
  });

  await AUTH_JOBS[0].run(server.context, {});

  for (const table of [sessions, signInCodes, signInAttempts])
    expect(await server.database.$count(table)).toBe(1);
});
