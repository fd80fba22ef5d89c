import { MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import { generateSecret } from "@hotcue/server/secrets";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  createTestBooking,
  createTestStaff,
  createTestStudio,
} from "../support/factories.ts";
import {
  createScanScenario,
  generateCodeText,
  sendScan,
} from "../support/scanning.ts";
import { DEFAULT_TEST_TIME, toInstant } from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

const SUSPENDED = { member: { status: "suspended" } };
const EARLY = { event: { startsAt: toInstant("2027-03-19 22:00") } };
const ENDED = { event: { startsAt: toInstant("2027-03-05 22:00") } };

// prettier-ignore
const RESULT_CASES = [
  ["member", {}, "ok", "green", "Membership is active"],
  ["pass", {}, "ok", "green", "Pass is valid today"],
  ["ticket", {}, "ok", "green", "Ticket is valid"],
  ["ticket", { member: { status: "pending" } }, "ok", "green", "Ticket is valid"],
  ["ticket", SUSPENDED, "not_allowed", "red", "The ticket holder is suspended"],
  ["ticket", EARLY, "not_allowed", "amber", "This ticket is for Open Decks Night on Fri 19 Mar at 22:00"],
  ["pass", { pass: { visitDate: "2027-03-11" } }, "not_allowed", "amber", "This pass is for Thu 11 Mar"],
  ["pass", { pass: { visitDate: "2027-03-09" } }, "expired", "red", "This pass was for Tue 9 Mar"],
  ["ticket", ENDED, "expired", "red", "Open Decks Night ended on Sat 6 Mar at 04:00"],
  ["member", { member: { status: "pending" } }, "not_allowed", "red", "No membership yet"],
  ["member", SUSPENDED, "not_allowed", "red", "Membership is suspended"],
  ["member", { member: { expiresAt: "2027-03-09" } }, "not_allowed", "red", "Membership has expired"],
  ["pass", { pass: { state: "revoked" } }, "not_allowed", "red", "This pass was revoked"],
  ["ticket", { ticket: { state: "refunded" } }, "not_allowed", "red", "This ticket was refunded"],
] as const;

describeContract((test) => {
  test.for(RESULT_CASES)(
    "a %s with %j gives %s in %s",
    async ([subjectKey, overrides, result, color, reason], { server }) => {
      const scenario = await createScanScenario(server, overrides);

      expect(
        await sendScan(server, scenario.staff, scenario[subjectKey]),
      ).toMatchObject({
        result,
        color,
        reason,
        kind: subjectKey === "pass" ? "guest" : subjectKey,
        displayName: subjectKey === "pass" ? "Noor Haddad" : "Maya Okafor",
        firstUsedAt: null,
      });
    },
  );

  test.for(["member", "ticket"])(
    "a %s code from 65 s ago is expired, and the live code then works",
    async (subjectKey, { server }) => {
      const { staff, [subjectKey]: subject } = await createScanScenario(server);
      const oldCode = await generateCodeText(server, subject);
      server.clock.advanceTime(65 * SECOND_MS);

      expect(await sendScan(server, staff, oldCode)).toMatchObject({
        result: "expired",
        color: "amber",
        reason: "Ask for the live code",
      });
      expect(await sendScan(server, staff, subject)).toMatchObject({
        result: "ok",
      });
    },
  );

  test.for([
    ["pass", "Guest already checked in at 12:00", { hostName: "Maya Okafor" }],
    ["ticket", "First used at 12:00", { event: { title: "Open Decks Night" } }],
  ])(
    "a second scan of a %s gives the first time",
    async ([subjectKey, reason, details], { server }) => {
      const { staff, [subjectKey]: subject } = await createScanScenario(server);
      await sendScan(server, staff, subject);
      server.clock.advanceTime(20 * MINUTE_MS);

      expect(await sendScan(server, staff, subject)).toMatchObject({
        result: "already_used",
        color: "red",
        reason,
        firstUsedAt: toInstant(DEFAULT_TEST_TIME),
        ...details,
      });
    },
  );

  test("any other code is logged as invalid, with no name", async ({
    server,
  }) => {
    const { staff, member, ticket } = await createScanScenario(server);
    const subjects = [
      "",
      "\0",
      "WIFI:T:WPA;S:Studio;P:secret;;",
      { code: "A".repeat(22) },
      { ...member, qrSecret: generateSecret() },
      { ...member, id: randomUUID() },
      { ...ticket, secret: generateSecret() },
      { ...ticket, id: randomUUID() },
    ];

    for (const subject of subjects) {
      const response = await sendScan(server, staff, subject);
      expect(response).toMatchObject({
        result: "invalid",
        color: "red",
        displayName: null,
      });
      expect(JSON.stringify(response)).not.toMatch(/Maya|Resident|Open Decks/);
    }
    const { body } = await server.sendRequest(staff, "GET /scan/recent");
    expect(body.items.map((log) => log.displayName)).toEqual(
      subjects.map(() => null),
    );
  });

  test("a member scan shows the tier and the current or next booking", async ({
    server,
  }) => {
    const { staff, member } = await createScanScenario(server);
    const studio = await createTestStudio(server);
    for (const [time, state] of [
      ["18:00"],
      ["14:00", "cancelled"],
      ["11:30"],
    ]) {
      const startsAt = toInstant(`2027-03-10 ${time}`);
      await createTestBooking(server, {
        userId: member.id,
        studioId: studio.id,
        startsAt,
        state,
      });
    }

    expect(await sendScan(server, staff, member)).toMatchObject({
      tierName: "Resident",
      booking: {
        studioName: "Studio A",
        startsAt: toInstant("2027-03-10 11:30"),
      },
    });
    server.setTime("2027-03-10 12:30");
    expect(await sendScan(server, staff, member)).toMatchObject({
      result: "ok",
      booking: { startsAt: toInstant("2027-03-10 18:00") },
    });
  });

  test.for(["member", "pass", "ticket"])(
    "a repeated idempotency key returns the first result for a %s",
    async (subjectKey, { server }) => {
      const { staff, [subjectKey]: subject } = await createScanScenario(server);
      const idempotencyKey = randomUUID();
      const firstResponse = await sendScan(
        server,
        staff,
        subject,
        idempotencyKey,
      );
      server.clock.advanceTime(50 * SECOND_MS);

      expect(firstResponse.result).toBe("ok");
      expect(await sendScan(server, staff, subject, idempotencyKey)).toEqual(
        firstResponse,
      );
      const { body } = await server.sendRequest(staff, "GET /scan/recent");
      expect(body.items).toHaveLength(1);
    },
  );

  test("an early ticket can be used anyway after its code has rotated", async ({
    server,
  }) => {
    const { staff, ticket } = await createScanScenario(server, EARLY);
    const { id } = await sendScan(server, staff, ticket);
    server.clock.advanceTime(2 * MINUTE_MS);

    const { body } = await server.sendRequest(
      staff,
      `POST /scan/${id}/override`,
    );

    expect(body).toMatchObject({
      result: "ok",
      method: "override",
      displayName: "Maya Okafor",
    });
    expect(await sendScan(server, staff, ticket)).toMatchObject({
      reason: "First used at 12:02",
    });
  });

  test.for([
    ["ticket", ENDED],
    ["ticket", { ...EARLY, ...SUSPENDED }],
    ["ticket", { ...EARLY, ticket: { state: "refunded" } }],
    ["pass", { pass: { visitDate: "2027-03-11" } }],
  ])(
    "a %s with %j cannot be used anyway",
    async ([subjectKey, overrides], { server }) => {
      const { staff, [subjectKey]: subject } = await createScanScenario(
        server,
        overrides,
      );
      const { id } = await sendScan(server, staff, subject);

      expect(
        await server.sendRequest(staff, `POST /scan/${id}/override`),
      ).toMatchObject({
        statusCode: 409,
        body: { code: "override_not_allowed" },
      });
    },
  );

  test("recent scans are the caller's own, newest first", async ({
    server,
  }) => {
    const { staff, member, pass, ticket } = await createScanScenario(server);
    await sendScan(server, await createTestStaff(server), member);
    await sendScan(server, staff, pass);
    server.clock.advanceTime(SECOND_MS);
    await sendScan(server, staff, ticket);

    const { body } = await server.sendRequest(staff, "GET /scan/recent");

    expect(body.items).toMatchObject([
      {
        kind: "ticket",
        displayName: "Maya Okafor",
        eventTitle: "Open Decks Night",
        staffName: "Sam Ortiz",
      },
      {
        kind: "guest",
        displayName: "Noor Haddad",
        hostName: "Maya Okafor",
        color: "green",
      },
    ]);
  });
});
