import { LOCK_ERROR_MESSAGE } from "@hotcue/core/api/doors";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { describe, expect, vi } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestBooking,
  createTestDoor,
  createTestMember,
  createTestStudio,
  createTestTier,
  insertTestRow,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { unlockLogs } from "../../db/schema/doors.ts";

async function createScenario(
  server,
  { tierValues = {}, userValues = {}, isBookingRequired = false } = {},
) {
  const door = await createTestDoor(server);
  const tier = await createTestTier(server, {
    doorIds: [door.id],
    requiresBookingForDoorIds: isBookingRequired ? [door.id] : [],
    ...tierValues,
  });
  const member = await createTestMember(server, {
    tierId: tier.id,
    ...userValues,
  });
  return {
    door,
    tier,
    member,
    unlockDoor: async () =>
      (await server.sendRequest(member, `POST /doors/${door.id}/unlock`)).body,
  };
}

async function listLoggedResults(server) {
  const logs = await server.database
    .select()
    .from(unlockLogs)
    .orderBy(unlockLogs.at);
  return logs.map(({ result }) => result);
}

describe("unlocking", () => {
  test("a door that needs a booking opens 15 minutes before it, and denials are logged", async ({
    server,
  }) => {
    const { door, member, unlockDoor } = await createScenario(server, {
      isBookingRequired: true,
    });
    const studio = await createTestStudio(server, { doorId: door.id });
    const booking = { userId: member.id, studioId: studio.id };
    await createTestBooking(server, {
      ...booking,
      startsAt: toInstant("2027-03-10 12:00"),
      state: "cancelled",
    });
    expect(await unlockDoor()).toEqual({
      result: "denied",
      reason: "Needs a booking",
    });

    await createTestBooking(server, {
      ...booking,
      startsAt: toInstant("2027-03-10 18:00"),
    });
    expect((await server.sendRequest(member, "GET /doors")).body.items).toEqual(
      [
        {
          id: door.id,
          name: "Front door",
          isAllowed: false,
          reason: "Opens at 17:45 for your booking",
          nextChangeAt: toInstant("2027-03-10 17:45"),
        },
      ],
    );
    expect(server.lockGateway.openCount).toBe(0);

    server.setTime("2027-03-10 17:45");
    expect(await unlockDoor()).toEqual({
      result: "ok",
      reason: "Front door unlocked",
    });
    expect(await listLoggedResults(server)).toEqual(["denied", "ok"]);
  });

  test("Friday hours of 20:00–02:00 unlock on Saturday at 01:00 and not on Friday at 01:00", async ({
    server,
  }) => {
    const { unlockDoor } = await createScenario(server, {
      tierValues: {
        accessHours: [{ weekday: 5, start: "20:00", end: "02:00" }],
      },
    });
    server.setTime("2027-03-12 01:00");
    expect((await unlockDoor()).result).toBe("denied");
    server.setTime("2027-03-13 01:00");
    expect((await unlockDoor()).result).toBe("ok");
  });

  test("a lapsed member cannot unlock, with no background job", async ({
    server,
  }) => {
    const { member, unlockDoor } = await createScenario(server, {
      userValues: { expiresAt: "2027-03-10" },
    });
    server.setTime("2027-03-10 23:59");
    expect((await unlockDoor()).result).toBe("ok");
    server.setTime("2027-03-11 00:00");
    expect((await unlockDoor()).result).toBe("denied");
    expect((await server.sendRequest(member, "GET /me")).body.user.status).toBe(
      "expired",
    );
  });

  test("a refusal or a rejection by the lock is a lock_error", async ({
    server,
  }) => {
    const { unlockDoor } = await createScenario(server);
    server.lockGateway.mode = "refuse";
    expect(await unlockDoor()).toEqual({
      result: "lock_error",
      reason: LOCK_ERROR_MESSAGE,
    });
    vi.spyOn(server.lockGateway, "open").mockRejectedValue(
      new Error("ECONNREFUSED"),
    );
    expect((await unlockDoor()).result).toBe("lock_error");
    expect(await listLoggedResults(server)).toEqual([
      "lock_error",
      "lock_error",
    ]);
  });

  test("a reply after 11 s is one lock_error with no retry", async ({
    server,
  }) => {
    const { unlockDoor } = await createScenario(server);
    const open = vi
      .spyOn(server.lockGateway, "open")
      .mockImplementation(() => delay(11_000, "ok"));
    expect((await unlockDoor()).reason).toBe(LOCK_ERROR_MESSAGE);
    await open.mock.results[0].value;
    expect(open).toHaveBeenCalledOnce();
    expect(await listLoggedResults(server)).toEqual(["lock_error"]);
  });

  test("a double tap sends one command, and both requests get its result", async ({
    server,
  }) => {
    const { unlockDoor } = await createScenario(server);
    const open = vi
      .spyOn(server.lockGateway, "open")
      .mockImplementation(() => delay(2_000, "ok"));
    expect(await runConcurrently(2, unlockDoor)).toMatchObject([
      { result: "ok" },
      { result: "ok" },
    ]);
    expect(open).toHaveBeenCalledOnce();
    expect(await listLoggedResults(server)).toEqual(["ok"]);
  });

  test("a log left pending by a crash does not block the door", async ({
    server,
  }) => {
    const { door, member, unlockDoor } = await createScenario(server);
    await insertTestRow(server, unlockLogs, {
      userId: member.id,
      doorId: door.id,
      result: "lock_error",
      reason: LOCK_ERROR_MESSAGE,
      isPending: true,
      at: toInstant("2027-03-10 11:59"),
    });
    expect((await unlockDoor()).result).toBe("ok");
    expect(await listLoggedResults(server)).toEqual(["lock_error", "ok"]);
  });

  test("without lock settings the refusal says so", async ({ server }) => {
    const { unlockDoor } = await createScenario(server);
    server.context.lockGateway = null;
    expect(await unlockDoor()).toEqual({
      result: "lock_error",
      reason: expect.stringContaining("isn't set up"),
    });
  });
});

describe("admin", () => {
  test("a disabled door refuses everyone with its reason until it is enabled", async ({
    server,
  }) => {
    const {
      door,
      member: admin,
      unlockDoor,
    } = await createScenario(server, { userValues: { role: "admin" } });
    await server.sendRequest(admin, `PATCH /admin/doors/${door.id}`, {
      disabledReason: "Wet paint",
    });
    await server.sendRequest(admin, `PATCH /admin/doors/${door.id}`, {
      name: "Entrance",
    });
    expect(await unlockDoor()).toEqual({
      result: "denied",
      reason: "Closed: Wet paint",
    });
    await server.sendRequest(admin, `PATCH /admin/doors/${door.id}`, {
      disabledReason: null,
    });
    expect((await unlockDoor()).result).toBe("ok");
  });

  test("a removed door leaves tiers and lists, and keeps its logs", async ({
    server,
  }) => {
    const { door, member, unlockDoor } = await createScenario(server);
    await unlockDoor();
    expect(
      (
        await server.sendRequest(
          await createTestAdmin(server),
          `DELETE /admin/doors/${door.id}`,
        )
      ).statusCode,
    ).toBe(204);

    expect((await unlockDoor()).code).toBe("not_found");
    expect((await server.sendRequest(member, "GET /doors")).body.items).toEqual(
      [],
    );
    expect(
      (await server.sendRequest(member, "GET /me")).body.tier.doorIds,
    ).toEqual([]);
    expect(await listLoggedResults(server)).toEqual(["ok"]);
  });

  test("paging returns each door once, also with equal names", async ({
    server,
  }) => {
    const admin = await createTestAdmin(server);
    for (const name of ["C", "A", "B", "B", "B"])
      await createTestDoor(server, { name });
    const items = [];
    let cursorQuery = "";
    do {
      const { body } = await server.sendRequest(
        admin,
        `GET /admin/doors?limit=2${cursorQuery}`,
      );
      items.push(...body.items);
      cursorQuery = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursorQuery);
    expect(items.map(({ name }) => name)).toEqual(["A", "B", "B", "B", "C"]);
    expect(new Set(items.map(({ id }) => id)).size).toBe(5);
  });

  test("tier changes are validated and audited, and an unchanged save records nothing", async ({
    server,
  }) => {
    const admin = await createTestAdmin(server);
    const values = {
      name: "Student",
      privileges: [],
      guestPassesPerMonth: 1,
      doorIds: [],
      accessHours: [{ weekday: 1, start: "10:00", end: "18:00" }],
      requiresBookingForDoorIds: [],
    };
    expect(
      (
        await server.sendRequest(admin, "POST /admin/tiers", {
          ...values,
          doorIds: [randomUUID()],
        })
      ).body,
    ).toMatchObject({ code: "unknown_door", field: "doorIds" });
    expect(
      (
        await server.sendRequest(admin, "POST /admin/tiers", {
          ...values,
          name: "x".repeat(61),
        })
      ).body,
    ).toMatchObject({
      field: "name",
      message: "Name can have at most 60 characters.",
    });

    const { body: tier } = await server.sendRequest(
      admin,
      "POST /admin/tiers",
      values,
    );
    await server.sendRequest(admin, `PATCH /admin/tiers/${tier.id}`, values);
    expect(
      (
        await server.sendRequest(admin, `PATCH /admin/tiers/${tier.id}`, {
          guestPassesPerMonth: 3,
        })
      ).body,
    ).toEqual({ ...tier, guestPassesPerMonth: 3 });

    const entries = await server.database
      .select()
      .from(auditLogs)
      .orderBy(auditLogs.description);
    expect(entries.map(({ description }) => description)).toEqual([
      "Added tier “Student”",
      "Changed tier “Student”: guest passes",
    ]);
  });
});
