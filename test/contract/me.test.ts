import { expect } from "vitest";
import { createTestMember } from "../support/factories.ts";
import {
  DEFAULT_TEST_TIME,
  TIME_ZONE,
  toInstant,
} from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

describeContract((test) => {
  test("the profile holds the card secret, the tier, the venue and the server time", async ({
    server,
  }) => {
    const member = await createTestMember(server);

    const { body } = await server.sendRequest(member, "GET /me");

    expect(body).toMatchObject({
      user: { id: member.id, status: "active", qrSecret: member.qrSecret },
      tier: { id: member.tierId, name: "Resident" },
      venue: { name: "Test Studio", timeZone: TIME_ZONE, currency: "USD" },
      serverTime: toInstant(DEFAULT_TEST_TIME),
    });
  });

  test("a membership reads as expired after its last day", async ({
    server,
  }) => {
    const member = await createTestMember(server, { expiresAt: "2027-03-10" });
    server.setTime("2027-03-11 00:00");

    const { body } = await server.sendRequest(member, "GET /me");

    expect(body.user.status).toBe("expired");
  });

  test("an update changes only the given fields", async ({ server }) => {
    const member = await createTestMember(server);
    await server.sendRequest(member, "PATCH /me", {
      displayName: " Zoë ",
      notificationSettings: { eventToday: false },
    });

    const { body } = await server.sendRequest(member, "PATCH /me", {
      notificationSettings: { guestArrived: false },
    });

    expect(body.user).toMatchObject({
      displayName: "Zoë",
      notificationSettings: {
        bookingReminder: true,
        eventToday: false,
        guestArrived: false,
      },
    });
  });
});
