import { expect } from "vitest";
import {
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../support/factories.ts";
import { describeContract } from "./contractTest.ts";

describeContract((test) => {
  test("the deletion preview counts only the usable tickets", async ({
    server,
  }) => {
    const member = await createTestMember(server);
    const { id: eventId, title, startsAt } = await createTestEvent(server);
    for (const state of ["valid", "valid", "refunded"] as const)
      await createTestTicket(server, { ownerId: member.id, eventId, state });

    const { body } = await server.sendRequest(member, "GET /me/deletion");

    expect(body).toEqual({
      lostTickets: [{ eventId, title, startsAt, ticketCount: 2 }],
      isLastAdmin: false,
    });
  });

  test("deletion ends the session", async ({ server }) => {
    const member = await createTestMember(server);

    const { statusCode } = await server.sendRequest(member, "DELETE /me");

    expect(statusCode).toBe(204);
    expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(401);
  });
});
