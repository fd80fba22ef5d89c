import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestBooking } from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

describeContract((test) => {
  test("doors are listed by name with the caller's access", async ({
    server,
  }) => {
    const { member, studio, frontDoor, officeDoor } =
      await createDoorScenario(server);
    await createTestBooking(server, {
      userId: member.id,
      studioId: studio.id,
      startsAt: toInstant("2027-03-10 18:00"),
    });

    const { body } = await server.sendRequest(member, "GET /doors");

    expect(body.items).toEqual([
      {
        id: frontDoor.id,
        name: "Front door",
        isAllowed: true,
        reason: "Open to you at any hour",
        nextChangeAt: null,
      },
      {
        id: officeDoor.id,
        name: "Office",
        isAllowed: false,
        reason: "Not in your tier",
        nextChangeAt: null,
      },
      {
        id: studio.doorId,
        name: "Studio A",
        isAllowed: false,
        reason: "Opens at 17:45 for your booking",
        nextChangeAt: toInstant("2027-03-10 17:45"),
      },
    ]);
  });

  test.for([
    ["frontDoor", "succeed", "ok", "Front door unlocked", 1],
    [
      "frontDoor",
      "refuse",
      "lock_error",
      "Door did not respond, try again or ask staff",
      1,
    ],
    ["officeDoor", "succeed", "denied", "Not in your tier", 0],
  ] as const)(
    "unlocking %s in lock mode %s gives %s",
    async (
      [doorKey, lockMode, result, reason, expectedOpenCount],
      { server },
    ) => {
      const scenario = await createDoorScenario(server);
      server.lockGateway.mode = lockMode;

      const response = await server.sendRequest(
        scenario.member,
        `POST /doors/${scenario[doorKey].id}/unlock`,
      );

      expect(response).toMatchObject({
        statusCode: 200,
        body: { result, reason },
      });
      expect(server.lockGateway.openCount).toBe(expectedOpenCount);
    },
  );

  test("unlocking an unknown door is a 404", async ({ server }) => {
    const { member } = await createDoorScenario(server);

    const response = await server.sendRequest(
      member,
      `POST /doors/${randomUUID()}/unlock`,
    );

    expect(response).toMatchObject({
      statusCode: 404,
      body: { code: "not_found" },
    });
  });
});
