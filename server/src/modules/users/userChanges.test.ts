import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestBooking,
  createTestGuestPass,
  createTestMember,
  createTestStudio,
  createTestTier,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { runBehindLock } from "../../../../test/support/lockBarrier.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { assertAnotherAdminRemains } from "./lastAdmin.ts";
import { findUserWithTier, lockUser, updateUserRow } from "./repository.ts";

test("adding and editing a member is audited without the name or address", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const tier = await createTestTier(server);

  const { body: member } = await server.sendRequest(
    admin,
    "POST /admin/users",
    {
      email: " Zoe@Example.org",
      displayName: "Zoë",
      tierId: tier.id,
      expiresAt: "2027-04-09",
    },
  );
  server.clock.advanceTime(1000);
  const changes = {
    email: "decks@example.org",
    displayName: "Decks",
    role: "staff",
    tierId: null,
  };
  await server.sendRequest(admin, `PATCH /admin/users/${member.id}`, changes);
  const repeated = await server.sendRequest(
    admin,
    `PATCH /admin/users/${member.id}`,
    changes,
  );

  expect(member).toMatchObject({
    email: "zoe@example.org",
    status: "active",
    tierName: "Resident",
  });
  expect(repeated.body).toMatchObject({ ...changes, status: "pending" });
  expect(
    await server.database.select().from(auditLogs).orderBy(auditLogs.at),
  ).toMatchObject([
    {
      userId: member.id,
      description:
        "Added member: name, tier “Resident”, valid through 9 Apr 2027, status Active",
    },
    {
      userId: member.id,
      description:
        "Changed member: name, e-mail address, role Staff, no tier, status Pending",
    },
  ]);
});

test("a taken address, a removed tier and an unknown member are refused", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const user = await createTestUser(server);
  const tier = await createTestTier(server, {
    archivedAt: toInstant("2027-03-01 12:00"),
  });
  const route = `PATCH /admin/users/${user.id}`;

  for (const takenRoute of ["POST /admin/users", route])
    expect(
      await server.sendRequest(admin, takenRoute, {
        email: admin.email.toUpperCase(),
      }),
    ).toMatchObject({
      statusCode: 409,
      body: { code: "email_taken", field: "email" },
    });
  expect(
    (await server.sendRequest(admin, route, { tierId: tier.id })).body,
  ).toMatchObject({ code: "unknown_tier", field: "tierId" });
  expect(
    (await server.sendRequest(admin, `PATCH /admin/users/${randomUUID()}`, {}))
      .statusCode,
  ).toBe(404);
  expect((await server.sendRequest(user, "GET /me")).statusCode).toBe(200);
});

test.for([
  [
    "a new address",
    "PATCH /admin/users/:id",
    (id: string) => ({ email: `${id}@example.org` }),
  ],
  ["signing out devices", "DELETE /admin/users/:id/sessions", () => undefined],
] as const)(
  "%s ends every session but the admin's current one, and replaces the card secret",
  async ([, route, createBody], { server }) => {
    const admin = await createTestAdmin(server);
    const member = await createTestMember(server);

    for (const { id } of [member, admin])
      await server.sendRequest(admin, route.replace(":id", id), createBody(id));

    expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(401);
    expect((await server.sendRequest(admin, "GET /me")).statusCode).toBe(200);
    expect(
      (await findUserWithTier(server.database, member.id)).user.qrSecret,
    ).not.toBe(member.qrSecret);
  },
);

test("a suspension cancels the future bookings and revokes the active passes that were counted", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const member = await createTestMember(server);
  const studio = await createTestStudio(server);
  for (const [userId, start, visitDate] of [
    [member.id, "2027-03-10 11:30", "2027-03-09"],
    [member.id, "2027-03-10 18:00", "2027-03-10"],
    [admin.id, "2027-03-11 18:00", "2027-03-11"],
  ]) {
    await createTestBooking(server, {
      userId,
      studioId: studio.id,
      startsAt: toInstant(start),
    });
    await createTestGuestPass(server, { hostId: userId, visitDate });
  }

  const preview = await server.sendRequest(
    admin,
    `GET /admin/users/${member.id}`,
  );
  await server.sendRequest(admin, `PATCH /admin/users/${member.id}`, {
    status: "suspended",
  });

  expect(preview.body).toMatchObject({
    futureBookingCount: 1,
    activePassCount: 1,
  });
  expect(
    await server.database.select().from(bookings).orderBy(bookings.startsAt),
  ).toMatchObject([
    { state: "confirmed" },
    { state: "cancelled" },
    { state: "confirmed" },
  ]);
  expect(
    await server.database
      .select()
      .from(guestPasses)
      .orderBy(guestPasses.visitDate),
  ).toMatchObject([
    { state: "active" },
    { state: "revoked" },
    { state: "active" },
  ]);
});

test.for([{ role: "staff" }, { status: "suspended" }])(
  "the last admin is refused %o",
  async (changes, { server }) => {
    const admin = await createTestAdmin(server);
    await createTestAdmin(server, { status: "suspended" });
    const route = `PATCH /admin/users/${admin.id}`;

    expect(await server.sendRequest(admin, route, changes)).toMatchObject({
      statusCode: 409,
      body: { code: "last_admin" },
    });
    await createTestAdmin(server);
    expect(
      (await server.sendRequest(admin, route, changes)).body,
    ).toMatchObject(changes);
  },
);

test("of two admins who demote each other at once, one remains", async ({
  server,
}) => {
  const firstAdmin = await createTestAdmin(server);
  const secondAdmin = await createTestAdmin(server);

  const response = await runBehindLock(server, {
    blockedCount: 1,
    acquireLocks: async (transaction) => {
      await assertAnotherAdminRemains(
        transaction,
        await lockUser(transaction, firstAdmin.id),
      );
      await updateUserRow(transaction, firstAdmin.id, { role: "member" });
    },
    startRequests: () =>
      server.sendRequest(firstAdmin, `PATCH /admin/users/${secondAdmin.id}`, {
        role: "member",
      }),
  });

  expect(response.body.code).toBe("last_admin");
});

test("admins who change each other's address at once do not deadlock", async ({
  server,
}) => {
  const admins = await runConcurrently(8, () => createTestAdmin(server));

  const responses = await runConcurrently(8, (index) =>
    server.sendRequest(
      admins[index],
      `PATCH /admin/users/${admins[7 - index].id}`,
      { email: `admin${index}@example.org` },
    ),
  );

  for (const { statusCode } of responses)
    expect(statusCode).toBeOneOf([200, 401]);
});
